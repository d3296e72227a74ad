// The system's notification tray.
import * as Notifications from 'expo-notifications';

const CHANNEL = 'updates';

/** Asks for permission, and calls `onTap` with a tapped notice's data. Returns the way to stop. */
export function openTray({ channelName, onTap }) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notice.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android asks only once a channel exists. On iOS the first call does nothing.
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  })
    .then(() => Notifications.requestPermissionsAsync())
    .catch(console.warn);

  function handleTap({ notification }) {
    Notifications.clearLastNotificationResponse();
    onTap(notification.request.content.data);
  }

  const tapThatOpenedApp = Notifications.getLastNotificationResponse();
  if (tapThatOpenedApp) handleTap(tapThatOpenedApp);
  const taps = Notifications.addNotificationResponseReceivedListener(handleTap);
  return () => taps.remove();
}

/** Resolves to whether the system showed it. Permission can change at any time, in Settings. */
export async function showInTray({ title, text, data }) {
  if (!(await Notifications.getPermissionsAsync()).granted) return false;
  await Notifications.scheduleNotificationAsync({
    content: { title, body: text, data },
    trigger: { channelId: CHANNEL },
  });
  return true;
}

export const clearTray = () => Notifications.dismissAllNotificationsAsync();
