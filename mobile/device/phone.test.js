/** @jest-environment ./mobile/testing/shopEnvironment.mjs */
// The whole app against a real server, with stand-ins only for the native modules.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform, Share, StyleSheet } from 'react-native';
import * as app from '../testing/app';

const { refreshQueries } = require('../api/cache');

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const TINY_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

test('a ticket’s photo is uploaded, and shown with the token but kept off the disk', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.png', mimeType: 'image/png' }],
  });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ width: 1, height: 1, saveAsync: async () => ({ uri: TINY_PNG }) }),
  });
  const shopper = await shop.newShopper();
  await app.installApp({ as: shopper });
  await app.open('NewTicket');
  await app.pressText(t('support.topics.points'), 'radio');
  await app.type('support.message', 'Where are they?');
  fireEvent.press(await app.field('support.photos.add'));
  await app.waitUntil(() => screen.UNSAFE_queryAllByProps({ signedIn: true }).length > 0);
  await app.waitUntil(() => !screen.queryByLabelText(t('support.photos.sending')));
  await app.press('support.send');
  await app.onScreen('Ticket');

  const [{ props }] = screen.UNSAFE_getAllByProps({ cachePolicy: 'memory' });
  const { uri, headers } = props.source;
  expect((await shop.send({ url: uri, headers })).status).toBe(200);
  expect((await shop.send({ url: uri })).status).not.toBe(200);
});

test('a birthday from the system’s picker is saved as Dubai’s day', async () => {
  const shopper = await shop.newShopper();
  await app.installApp({ as: shopper });
  await app.open('Profile');
  fireEvent.press(await app.field('account.profile.birthday'));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : (await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'))).props;
  picker.onValueChange({}, new Date('1994-03-21T21:30:00Z'));
  await app.seeText('22 Mar 1994');
  await app.press('common.save');
  await app.see('common.saved');
  expect((await shopper.get('/me')).birthday).toBe('1994-03-22');
});

test('a shared link, opened on a friend’s phone, fills in the code', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const shopper = await shop.newShopper();
  await app.installApp({ as: shopper });
  await app.open('Referral');
  await app.press('rewards.referral.share');
  await app.waitUntil(() => share.mock.calls.length > 0);
  const [link] = /http\S+/.exec(share.mock.lastCall[0].message);
  await app.closeApp();

  Linking.getInitialURL.mockResolvedValueOnce(link);
  await app.installApp();
  await app.see('onboarding.invited');
  await app.press('onboarding.start');
  const { props } = await app.field('onboarding.referral.label');
  expect(props.value).toBe(shopper.user.referralCode);
});

test('a shipped order reaches the tray, and a tap there opens it', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  const shopper = await shop.newShopper();
  const lines = [[await arrange.addProduct(shop, '80.00')]];
  const order = await arrange.buy(shopper, lines, { payMethod: 'cod' });
  const listen = Notifications.addNotificationResponseReceivedListener.mockClear();
  await app.installApp({ as: shopper });
  await app.waitUntil(() => listen.mock.calls.length > 0);

  await shop.staff.post(`/staff/orders/${order.id}/status`, { status: 'shipped' });
  refreshQueries();
  const { mock } = Notifications.scheduleNotificationAsync;
  await app.waitUntil(() => mock.calls.length > 0);
  listen.mock.lastCall[0]({ notification: { request: mock.calls[0][0] } });
  await app.onScreen('Order');
  await app.see('orders.headline.shipped');
});

const directionOf = (node) =>
  node && (StyleSheet.flatten(node.props.style)?.direction ?? directionOf(node.parent));

test('in Arabic digits run left to right, even where forceRTL does nothing', async () => {
  await app.installApp({ language: 'ar' });
  await app.press('onboarding.start');
  await app.type('onboarding.signIn.phone', '050 765 4321');
  expect(directionOf(screen.getByText(t('onboarding.signIn.text')))).toBe('rtl');
  expect(directionOf(await app.field('onboarding.signIn.phone'))).toBe('ltr');
  await app.press('onboarding.signIn.send');
  await app.type('onboarding.code.label', '9');
  const box = await screen.findByText('9', { includeHiddenElements: true });
  expect(directionOf(box)).toBe('ltr');
});

test('the app is online while the server answers, whatever the system reports', async () => {
  await app.installApp({ as: await shop.newShopper() });
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const NO_NETWORK = { isConnected: false, isInternetReachable: false };
  const cutOff = jest.spyOn(shop, 'send').mockRejectedValue(new Error('Airplane mode'));
  report(NO_NETWORK);
  await app.see('common.offline');

  cutOff.mockRestore();
  report(NO_NETWORK);
  await app.waitUntil(() => onlineManager.isOnline());
  // Or the app would go on asking after the tests have ended.
  report({ isConnected: true, isInternetReachable: true });
});
