import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../api/connection';
import { renewIfOutdated } from '../device/updates';

/**
 * Turns `() => import(…)` into a hook that fetches the code once it is `wanted`, and gives
 * {code, error, retry}. A page from before a deploy, whose scripts are gone, reloads itself.
 */
export function onDemand(importCode) {
  const useCode = create(() => ({ code: null, error: null }));

  async function load() {
    useCode.setState({ error: null });
    try {
      useCode.setState({ code: await importCode() });
    } catch (failure) {
      console.warn(failure);
      useCode.setState({ error: { code: (await renewIfOutdated()) ? 'outdated' : 'network' } });
    }
  }

  return function useOnDemand(wanted = true) {
    const { code, error } = useCode();
    const online = useOnline();
    useEffect(() => {
      // Offline too, where the device may hold a copy; and again when the connection returns.
      if (wanted && !code) load();
    }, [wanted, code, online]);
    return { code, error, retry: load };
  };
}
