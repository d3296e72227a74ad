import Constants from 'expo-constants';

const DEMO_PORT = 3000;

// In development, the computer that serves the bundle also runs the server.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverAddress = (
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${DEMO_PORT}`
).replace(/\/$/, '');

// iOS would let a release send tokens and cards in the clear to a local address.
if (!__DEV__ && !serverAddress.startsWith('https://'))
  throw new Error('Build the release with an https address in EXPO_PUBLIC_API_URL.');
