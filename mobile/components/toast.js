import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { newestHost } from '../hooks/newestHost';
import { radius, shadow, size, space, themedStyles } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

const SHOWN_FOR_MS = 4000;

const useToast = create(() => ({ message: null }));
const useIsNewest = newestHost();
const dismiss = () => useToast.setState({ message: null });

/** A passing confirmation, with an optional {icon, action, onPress}. Errors belong in a Notice. */
export function toast(text, options) {
  useToast.setState({ message: { text, ...options } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Each sheet has a host of its own, since a modal covers everything outside it. */
export function ToastHost() {
  const styles = useStyles();
  const isNewest = useIsNewest();
  const message = useToast((state) => isNewest && state.message);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(dismiss, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View role="status" style={[styles.host, { top: top + size.target + space.lg }]}>
      {message && (
        <Row style={styles.toast}>
          <Icon name={message.icon ?? 'checkmark-circle'} color="page" />
          <Text color="page" style={styles.text}>
            {message.text}
          </Text>
          {Boolean(message.action) && (
            <Tappable
              style={styles.action}
              onPress={() => {
                dismiss();
                message.onPress();
              }}
            >
              <Text bold color="tint">
                {message.action}
              </Text>
            </Tappable>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    start: space.page,
    end: space.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.page,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
    ...shadow.raised,
  },
  text: { flexShrink: 1, paddingVertical: space.gap },
  action: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
}));
