import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';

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

global.requireContext = (from, folder, recursive, pattern) => {
  const keys = readdirSync(join(from, folder), { recursive })
    .map((file) => `./${file.replaceAll(sep, '/')}`)
    .filter((key) => pattern.test(key));
  return Object.assign((key) => require(join(from, folder, key)), { keys: () => keys });
};
