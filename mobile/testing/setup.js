import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class MapView extends require('react').Component {
    animateToRegion() {}
    render = () => this.props.children;
  },
  Marker: 'Marker',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

// A phone's own, in place of Node's.
global.FormData = require('react-native/Libraries/Network/FormData').default;

global.requireContext = (from, folder, recursive, pattern) => {
  const keys = readdirSync(join(from, folder), { recursive })
    .map((file) => `./${file.replaceAll(sep, '/')}`)
    .filter((key) => pattern.test(key));
  return Object.assign((key) => require(join(from, folder, key)), { keys: () => keys });
};
