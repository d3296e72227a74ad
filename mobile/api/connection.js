import NetInfo from '@react-native-community/netinfo';
import { focusManager, noop, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverAddress } from '../device/serverAddress';

const HEALTH = `${serverAddress}/health`;
const ASK_AGAIN_MS = 5_000;

/** Tells `report` whether the server answers, again and again. Returns the way to stop. */
function keepAsking(report) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function ask() {
    const reply = await axios.get(HEALTH, { signal, timeout: ASK_AGAIN_MS }).catch(noop);
    if (signal.aborted) return;
    report(Boolean(reply));
    setTimeout(ask, ASK_AGAIN_MS);
  }
  ask();
  return () => stopping.abort();
}

/** NetInfo stops asking our server when the system reports no network, as Android can wrongly. */
function followNetwork(setOnline) {
  let stopAsking;
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    stopAsking?.();
    if (isConnected === false) stopAsking = keepAsking(setOnline);
    else setOnline(isInternetReachable !== false);
  });
  return () => {
    stopAsking?.();
    unsubscribe();
  };
}

/** Online means that our own server answers. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: HEALTH,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(followNetwork);
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}

const subscribe = (notify) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
