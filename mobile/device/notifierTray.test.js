import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { queryClient } from '../api/cache';
import { ToastHost } from '../components';
import { showLanguage } from '../i18n';
import { openScreen } from '../navigation/open';
import NotifierOverlay from '../screens/account/inbox/NotifierOverlay';
import { answerWith } from '../testing/replies';
import { POLL_MS } from './notifier';

jest.mock('../navigation/open');
jest.useFakeTimers();

const SHIPPED = { seq: 1, code: 'order_shipped', facts: { orderNumber: 100001 }, orderId: 'o1' };
const TITLE = 'Order #100001 is on its way';
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

async function receive(message) {
  let items = [];
  answerWith(() => [200, { items }]);
  render(
    <>
      <NotifierOverlay />
      <ToastHost />
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  items = message ? [message] : [];
  await act(() => jest.advanceTimersByTimeAsync(POLL_MS));
}

beforeAll(() => showLanguage('en'));
afterEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
});

test('with permission a message goes to the tray, and a tap opens its order', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await receive(SHIPPED);
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;
  const [[{ content, trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect([content.title, trigger]).toEqual([TITLE, { channelId }]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(TITLE)).toBeNull();

  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  onTap(tapOn(content.data));
  expect(openScreen).toHaveBeenCalledWith('Order', { id: 'o1' });

  screen.unmount();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("with permission denied it shows in the app's own banner", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  await receive(SHIPPED);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('View'));
  expect(openScreen).toHaveBeenCalledWith('Order', { id: 'o1' });
});

test('the tap that started the app is followed, and then forgotten', async () => {
  const data = { screen: 'Ticket', params: { id: 't1' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(data));
  await receive();
  expect(openScreen).toHaveBeenCalledWith('Ticket', { id: 't1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
