import { useEffect, useReducer } from 'react';
import { savedStore } from './saved';

const TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of this device's. */
export const useClock = savedStore('clock', { leadMs: 0 });

export function noteServerTime(now) {
  const leadMs = new Date(now) - Date.now();
  if (Math.abs(leadMs - useClock.getState().leadMs) > TOLERANCE_MS) useClock.setState({ leadMs });
}

export const serverNow = () => new Date(Date.now() + useClock.getState().leadMs);

/** The server's time, rendering again every `everyMs`. */
export function useNow(everyMs = 30_000) {
  const [, tick] = useReducer((count) => count + 1, 0);
  useClock();
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return serverNow();
}
