import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { kindOf, settleNow, settleRestoredWrites } from '../api/writes';
import { useOnScreen } from '../hooks/useOnScreen';
import { holdTaps } from '../hooks/useTapGuard';
import { openScreen } from '../navigation/open';
import { forgetWrite, useWrites } from '../stores/writes';
import { space } from '../theme';
import { Button } from './Button';
import { Row } from './layout';
import { Notice } from './Notice';

const LOOKS = {
  unknown: { tone: 'brand', icon: 'help-circle' },
  abandoned: { tone: 'brand', icon: 'help-circle' },
  done: { tone: 'good' },
  notDone: { tone: 'bad' },
};

/** The screen that shows the record which a kind of write makes. */
const RECORD_SCREENS = {
  post_orders: 'Order',
  post_tickets: 'Ticket',
  post_staff_products: 'StaffProduct',
};

/** Each write whose result is unknown, or came after its screen was left. */
export function WriteNotices({ style }) {
  const writes = Object.values(useWrites()).filter(({ outcome }) => outcome in LOOKS);
  if (writes.length === 0) return null;
  return <ShownWrites writes={writes} style={style} />;
}

function ShownWrites({ writes, style }) {
  // Large text, or several notices, must leave room for the screen under them.
  const maxHeight = useWindowDimensions().height * 0.4;
  useEffect(settleRestoredWrites, []);
  if (!useOnScreen()) return null;
  return (
    <ScrollView
      style={{ maxHeight, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={[{ gap: space.sm }, style]}
    >
      {writes.map((write) => (
        <WriteNotice key={write.key} write={write} />
      ))}
    </ScrollView>
  );
}

function WriteNotice({ write }) {
  const { t } = useTranslation();
  const { key, id, label, outcome } = write;
  const screen = outcome === 'done' && id && RECORD_SCREENS[kindOf(write)];

  // The notice moves what is below it, as it comes and as it goes.
  useEffect(() => {
    holdTaps();
    return holdTaps;
  }, [outcome]);

  function view() {
    forgetWrite(key);
    openScreen(screen, { id });
  }

  const button = (name, onPress) => (
    <Button small kind="light" title={t(`common.writes.${name}`)} onPress={onPress} />
  );
  return (
    <Notice
      role="alert"
      testID={`write-${outcome}`}
      {...LOOKS[outcome]}
      title={label ?? t('common.writes.unnamed')}
      text={t(`common.writes.${outcome}`)}
    >
      <Row wrap gap={space.sm} style={{ marginTop: space.xs }}>
        {Boolean(screen) && button('view', view)}
        {outcome === 'unknown'
          ? button('check', settleNow)
          : button('dismiss', () => forgetWrite(key))}
      </Row>
    </Notice>
  );
}
