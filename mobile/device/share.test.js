import { Share, TurboModuleRegistry } from 'react-native';
import { openShareSheet } from './share';

const mockOpen = jest.fn();
const mockImported = jest.fn();
jest.mock('react-native-share', () => {
  mockImported();
  return { __esModule: true, default: { open: mockOpen } };
});

const withNativeModule = (module) =>
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'RNShare' ? module : null));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
});

test('without its native module, react-native-share is never imported', async () => {
  withNativeModule(null);
  expect(await openShareSheet('Join me')).toBe(true);
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join me' });
  expect(mockImported).not.toHaveBeenCalled();
});

test('with it, that sheet opens, and closing it is no failure', async () => {
  withNativeModule({});
  expect(await openShareSheet('Join me')).toBe(true);
  expect(mockOpen).toHaveBeenCalledWith({ message: 'Join me', failOnCancel: false });
  expect(Share.share).not.toHaveBeenCalled();
});
