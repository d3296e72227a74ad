import { create } from 'zustand';
import { savedStore } from './saved';

/** `wasRefused` says that the server, and not the shopper, ended the last session. */
export const useSession = savedStore('session', { token: null, wasRefused: false });

export const useSignedIn = () => useSession(({ token }) => token !== null);

/** Counts the times that an account was left since the start. */
export const useSessionsEnded = create(() => 0);

useSession.subscribe(({ token }, before) => {
  if (before.token && token !== before.token) useSessionsEnded.setState((count) => count + 1);
});
