import Constants from 'expo-constants';

const DEMO_PORT = 3000;

// In development, the computer that serves the bundle also runs the server.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverAddress = (
  process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:${DEMO_PORT}`
).replace(/\/$/, '');
