import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../api/connection';
import { isFetchFailure, loadSharedCode, renewIfOutdated } from '../device/chunks';

/** Why a chunk did not load, as an error's code. A page from before a deploy renews itself. */
async function causeOf(failure) {
  if (!isFetchFailure(failure)) {
    console.error(failure);
    return 'unknown';
  }
  return (await renewIfOutdated()) ? 'outdated' : 'network';
}

/**
 * Turns `() => import(…)` into a hook that fetches the chunk once it is `wanted`, and gives
 * {code, error, retry}. Screens never call import() alone, as a chunk needs the shared code first.
 */
export function onDemand(importChunk) {
  const useChunk = create(() => ({ code: null, error: null }));

  function load() {
    useChunk.setState({ error: null });
    loadSharedCode()
      .then(importChunk)
      .then(
        (code) => useChunk.setState({ code }),
        async (failure) => useChunk.setState({ error: { code: await causeOf(failure) } }),
      );
  }

  return function useOnDemand(wanted = true) {
    const { code, error } = useChunk();
    const online = useOnline();
    useEffect(() => {
      // Offline too, where the device may hold a copy; and again when the connection returns.
      if (wanted && !code) load();
    }, [wanted, code, online]);
    return { code, error, retry: load };
  };
}
