// In development Expo serves the page, and the demo on the same computer serves the API.
export const serverAddress = __DEV__
  ? (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000')
  : window.location.origin;
