import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from '@tanstack/react-query';
import { create } from 'zustand';
import { IDEMPOTENCY_KEY_LIFETIME_MS } from '../../rules/idempotency.js';

// One storage key for each write, so that two browser tabs never overwrite each other's.
const PREFIX = 'write:';

/**
 * The writes whose result the user has not yet seen, by Idempotency-Key. Each is {key, method, url,
 * label, sentAt, outcome}, and `outcome` is sending, unknown, done or notDone. No body is kept.
 */
export const useWrites = create(() => ({}));

export const isOpen = ({ outcome }) => outcome === 'sending' || outcome === 'unknown';

export const findOpenWrite = (writes, method, url) =>
  Object.values(writes).find((one) => isOpen(one) && one.method === method && one.url === url);

/** Whether an earlier write to `url` has no known result yet. */
export const useHasOpenWrite = (url, method = 'post') =>
  useWrites((writes) => Boolean(findOpenWrite(writes, method, url)));

export const setWrite = (write) => useWrites.setState({ [write.key]: write });

/** A full device does not stop the write, which is then remembered only until the app closes. */
export function saveWrite(write) {
  setWrite(write);
  return AsyncStorage.setItem(PREFIX + write.key, JSON.stringify(write)).catch(noop);
}

export function forgetWrite(key) {
  useWrites.setState(({ [key]: _, ...others }) => others, true);
  return AsyncStorage.removeItem(PREFIX + key).catch(noop);
}

export const forgetWrites = () => Promise.all(Object.keys(useWrites.getState()).map(forgetWrite));

/** Reads the writes that the last run left, but for those whose key the server has dropped. */
export async function restoreWrites() {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  for (const [, text] of await AsyncStorage.multiGet(names)) {
    const write = JSON.parse(text);
    if (Date.now() - write.sentAt > IDEMPOTENCY_KEY_LIFETIME_MS) forgetWrite(write.key);
    else setWrite({ ...write, outcome: 'unknown', isRestored: true });
  }
}
