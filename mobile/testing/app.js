// Runs the whole app, as a phone would, against the server of shopEnvironment.mjs.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { t } from 'i18next';
import { format } from 'node:util';
import { I18nManager } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { withoutMarks } from '../../rules/typed.js';
import { nativeFaults } from './nativeFaults';
import { isQuiet } from './networking';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./networking'));
jest.mock('expo-crypto', () => require('node:crypto'));

// axios looks for it as it loads.
global.XMLHttpRequest = XMLHttpRequest;
const { App } = require('../App');
const { queryClient } = require('../api/cache');
const { navigationRef, openScreen } = require('../navigation/open');

// Compiled now, so that a first run on a slow machine spends none of a test's time on it.
const deferred = require.context('../screens', true, /(Screen|Overlay|Welcome|Promotion)\.js$/);
deferred.keys().forEach(deferred);

// The server may have closed its idle connections meanwhile, which Node learns at its next turn.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 10)));

// Only a failure waits this long. Nothing here waits for a fixed time.
configure({ asyncUtilTimeout: 90_000 });
jest.setTimeout(300_000);

let logged;

beforeEach(() => {
  logged = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...parts) => logged.push(format(...parts)));
});

afterEach(async () => {
  await closeApp();
  expect(logged).toEqual([]);
});

/** Ends the app, which keeps only what it saved on the device. */
export async function closeApp() {
  cleanup();
  await waitUntil(isQuiet);
  queryClient.clear();
}

/** Starts the app from what the device holds. */
export async function startApp() {
  // Replies arrive when they will, as on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  await waitUntil(navigationRef.isReady);
  await settle();
}

/** A fresh install in `language`, signed in `as` an API client that has seen its news. */
export async function installApp({ language = 'en', as } = {}) {
  await as?.post('/rewards/seen', { tier: (await as.get('/rewards')).tier });
  const save = (name, state) => AsyncStorage.setItem(name, JSON.stringify({ state, version: 0 }));
  await AsyncStorage.clear();
  await save('language', { language });
  await save('session', { token: as?.token ?? null });
  I18nManager.isRTL = language === 'ar';
  await startApp();
}

/** Waits until nothing is loading, and checks that a phone could draw what is shown. */
export async function settle() {
  await waitFor(() => {
    expect(isQuiet() && queryClient.isFetching() + queryClient.isMutating() === 0).toBe(true);
    expect(screen.UNSAFE_queryAllByProps({ 'aria-label': t('common.loading') }).length).toBe(0);
  });
  expect(nativeFaults(screen.toJSON())).toEqual([]);
}

export const onScreen = (name) =>
  waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(name)).then(settle);

export async function open(name, params) {
  openScreen(name, params);
  await onScreen(name);
}

const normalizer = (text) => withoutMarks(text).replace(/\s+/g, ' ').trim();

// Far quicker than a search by role and name, which reads every control's whole content.
const controlAround = (node) => node && (node.props.onClick ? node : controlAround(node.parent));

const isDisabled = ({ props }) => props.accessibilityState?.disabled;

export const seeText = (text) =>
  screen.findAllByText(normalizer(text), { normalizer, exact: false });

export const see = (key, values) => seeText(t(key, values));

/** Presses the topmost enabled control that has this among its words. */
export async function pressText(text, role = 'button') {
  await settle();
  const control = await waitFor(() => {
    const found = screen.getAllByText(normalizer(text), { normalizer }).map(controlAround);
    const enabled = found.filter((one) => one?.props.role === role && !isDisabled(one));
    expect(enabled.length).toBeGreaterThan(0);
    return enabled.at(-1);
  });
  fireEvent.press(control);
}

export const press = (key, values) => pressText(t(key, values));

export const pressTab = (name) =>
  pressText(t(`common.tabs.${name}`), 'tab').then(() => onScreen(name));

export const field = async (key) => (await screen.findAllByLabelText(t(key))).at(-1);

export const type = async (key, text) => fireEvent.changeText(await field(key), text);

export const waitUntil = (isSo) => waitFor(() => expect(isSo()).toBe(true));

export const choose = async (key, value) => fireEvent(await field(key), 'valueChange', value);
