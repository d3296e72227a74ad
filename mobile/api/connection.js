import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverAddress } from '../device/serverAddress';

/** Online means that our own server answers. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}

const subscribe = (notify) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
