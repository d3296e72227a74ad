import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import { newestHost } from '../hooks/newestHost';
import { radius, shadow, size, space, themedStyles } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const SHOWN_FOR_MS = 4000;
const SHOWN_AT_ONCE = 3;
const NONE = [];

const useToasts = create(() => ({ queue: NONE }));
const deadlines = new WeakMap();
const useIsNewest = newestHost();

const change = (update) => useToasts.setState(({ queue }) => ({ queue: update(queue) }));
const dismiss = (message) => change((queue) => queue.filter((other) => other !== message));

/** A passing confirmation, with an optional {icon, action, onPress}. Errors belong in a Notice. */
export function toast(text, options) {
  change((queue) => [...queue.filter((other) => other.text !== text), { text, ...options }]);
  AccessibilityInfo.announceForAccessibility(text);
}

/**
 * Shows the toasts at the foot of its parent, or `inline`. The newest host does, and the screen in
 * view and each sheet have their own, so a toast covers no header, main button or tab.
 */
export function ToastHost({ inline }) {
  const styles = useStyles();
  const isNewest = useIsNewest();
  const queue = useToasts((state) => (isNewest ? state.queue : NONE));
  return (
    <View role="status" style={[styles.host, !inline && styles.floating]}>
      {queue.slice(0, SHOWN_AT_ONCE).map((message) => (
        <Toast key={message.text} message={message} />
      ))}
    </View>
  );
}

function Toast({ message }) {
  const styles = useStyles();

  useEffect(() => {
    // A change of screen moves the toast to another host, where its time runs on.
    if (!deadlines.has(message)) deadlines.set(message, Date.now() + SHOWN_FOR_MS);
    const timer = setTimeout(() => dismiss(message), deadlines.get(message) - Date.now());
    return () => clearTimeout(timer);
  }, [message]);

  function act() {
    dismiss(message);
    message.onPress();
  }

  return (
    <Row style={styles.toast}>
      <Icon name={message.icon ?? 'checkmark-circle'} color="page" />
      <Text color="page" style={styles.text}>
        {message.text}
      </Text>
      {Boolean(message.action) && (
        <Tappable style={styles.action} onPress={act}>
          <Text bold color="tint">
            {message.action}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { alignItems: 'center', paddingHorizontal: space.page, pointerEvents: 'box-none' },
  floating: { position: 'absolute', start: 0, end: 0, bottom: space.page },
  toast: {
    maxWidth: '100%',
    marginBottom: space.sm,
    paddingHorizontal: space.page,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
    ...shadow.raised,
  },
  text: { flexShrink: 1, paddingVertical: space.gap },
  action: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
}));
