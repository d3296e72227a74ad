import { savedStore } from './saved';

/** `wasRefused` says that the server, and not the shopper, ended the last session. */
export const useSession = savedStore('session', { token: null, wasRefused: false });

export const useSignedIn = () => useSession(({ token }) => token !== null);
