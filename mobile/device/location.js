import * as Location from 'expo-location';

const GIVE_UP_AFTER_MS = 15_000;

async function locate() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { problem: 'denied' };
  let timer;
  // Indoors a phone can search for ever.
  const tooLate = new Promise((_, reject) => (timer = setTimeout(reject, GIVE_UP_AFTER_MS)));
  // A browser would otherwise answer with any position that it remembers.
  const found = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    maximumAge: 0,
  });
  const { coords } = await Promise.race([found, tooLate]).finally(() => clearTimeout(timer));
  return { pin: { lat: coords.latitude, lng: coords.longitude } };
}

/** Resolves to {pin: {lat, lng}}, or to {problem}: denied or unavailable. */
export const currentLocation = () => locate().catch(() => ({ problem: 'unavailable' }));
