import i18next from 'i18next';
import { useEffect } from 'react';
import { refreshQueries } from '../../../api/cache';
import { toast } from '../../../components';
import { Notifier } from '../../../device/notifier';
import { clearTray, openTray, showInTray } from '../../../device/notifierTray';
import { describeMessage, openTarget, targetOf } from './messages';

async function announce(message) {
  const { title, text, icon } = describeMessage(message);
  const data = targetOf(message);
  if (await showInTray({ title, text, data }).catch(() => false)) return;
  toast(title, { icon, action: i18next.t('inbox.view'), onPress: () => openTarget(data) });
}

/** Announces each new message, and reads again what it may have changed on screen. */
export default function NotifierOverlay() {
  useEffect(() => {
    let refresh;
    const stops = [
      openTray({ channelName: i18next.t('inbox.channel'), onTap: openTarget }),
      Notifier.register(),
      Notifier.onMessage((message) => {
        announce(message);
        // Once for all the messages of a reply.
        clearTimeout(refresh);
        refresh = setTimeout(refreshQueries);
      }),
      () => clearTimeout(refresh),
      clearTray,
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
  return null;
}
