import { savedStore } from './saved';

export const useSession = savedStore('session', { token: null });

export const useSignedIn = () => useSession(({ token }) => token !== null);
