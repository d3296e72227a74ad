import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that is true in only the latest mounted of its callers: the one in the top sheet. */
export function newestHost() {
  const useHosts = create(() => ({ ids: [] }));
  return function useIsNewest() {
    const id = useId();
    useEffect(() => {
      useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useHosts(({ ids }) => ids.at(-1) === id);
  };
}
