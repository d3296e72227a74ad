import { savedStore } from './saved';

/** A random key that outlives signing out. The server knows by it who has signed in here before. */
export const useDevice = savedStore('device', { deviceKey: null });
