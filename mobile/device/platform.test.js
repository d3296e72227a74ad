import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { loadAsync } from 'expo-font';
import { I18nManager } from 'react-native';
import { applyDirection } from './direction';
import { fontStack, loadFonts } from './fonts';
import { keepAppOffline } from './offlineCopy';
import * as web from './offlineCopy.web';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));

function asRelease(run) {
  global.__DEV__ = false;
  try {
    return run();
  } finally {
    global.__DEV__ = true;
  }
}

test('a change of direction reloads the app once, even if the reload does not help', async () => {
  jest.spyOn(I18nManager, 'forceRTL');
  await applyDirection('ltr');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await applyDirection('rtl');
  await applyDirection('rtl');
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);

  await applyDirection('ltr');
  await applyDirection('rtl');
  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});

test('in development the server is on the computer that serves the bundle', () => {
  Constants.expoConfig.hostUri = '192.0.2.7:8081';
  expect(require('./serverAddress').serverAddress).toBe('http://192.0.2.7:3000');
});

test('a phone loads the font files, and names one family at a time', () => {
  loadFonts({ Poppins: 1 });
  expect(loadAsync).toHaveBeenCalledWith({ Poppins: 1 });
  expect(fontStack('Poppins', 'Plex')).toBe('Poppins');
});

test('a release starts only with an https server', () => {
  function addressOfRelease(address) {
    jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: address });
    jest.resetModules();
    return asRelease(() => require('./serverAddress').serverAddress);
  }
  expect(addressOfRelease('https://shop.example/')).toBe('https://shop.example');
  expect(() => addressOfRelease('http://192.0.2.7:3000')).toThrow('https');
  expect(() => addressOfRelease('')).toThrow('https');
});

test('a release registers the service worker in a browser, and not on a phone', () => {
  const register = jest.fn(async () => {});
  global.navigator = { ...global.navigator, serviceWorker: { register } };
  asRelease(keepAppOffline);
  expect(register).not.toHaveBeenCalled();
  asRelease(web.keepAppOffline);
  expect(register).toHaveBeenCalledWith('/app/sw.js', { scope: '/app' });
});
