import * as Location from 'expo-location';
import { currentLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const permit = (granted) =>
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test('gives the position as a pin', async () => {
  permit(true);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 25.1, longitude: 55.2 },
  });
  expect(await currentLocation()).toEqual({ pin: { lat: 25.1, lng: 55.2 } });
});

test('reads no position once permission is denied', async () => {
  permit(false);
  expect(await currentLocation()).toEqual({ problem: 'denied' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('says so when location services are off', async () => {
  permit(true);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await currentLocation()).toEqual({ problem: 'unavailable' });
});

test('gives up on a search that never ends', async () => {
  jest.useFakeTimers();
  permit(true);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const answer = currentLocation();
  await jest.runAllTimersAsync();
  expect(await answer).toEqual({ problem: 'unavailable' });
});
