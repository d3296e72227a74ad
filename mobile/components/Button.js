import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { isSecondTap, noteCommittingTap, useTapGuard } from '../hooks/useTapGuard';
import { radius, shadow, size, space, useColors } from '../theme';
import { Icon } from './Icon';
import { CountBadge, badgeText } from './Pill';
import { Text } from './Text';

/**
 * Anything that can be tapped: it has a role, and shows that it was pressed. One that spends or
 * decides has `commits`: true, or what a tap agrees to, such as a total. It ignores taps for a moment
 * after it appears, after that value changes, and after any committing tap.
 */
export function Tappable({ commits, ...props }) {
  return commits ? <GuardedTappable meaning={commits} {...props} /> : <PlainTappable {...props} />;
}

function GuardedTappable({ meaning, disabled, onPress, ...rest }) {
  const isReady = useTapGuard(meaning);
  function press(event) {
    noteCommittingTap(event);
    onPress();
  }
  return <PlainTappable {...rest} disabled={disabled || !isReady} onPress={press} />;
}

function PlainTappable({ label, style, pressedStyle = styles.pressed, onPress, ...rest }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={(event) => isSecondTap(event) || onPress?.(event)}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...rest}
    />
  );
}

// The theme colours of each kind's fill and of its text.
const KINDS = {
  primary: ['primary', 'onPrimary'],
  secondary: ['tint', 'link'],
  plain: [null, 'link'],
  danger: ['badTint', 'bad'],
  glass: ['glass', 'onPrimary'],
  light: ['onPrimary', 'deep'],
};

export function Button({
  title,
  kind = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
  commits,
  onPress,
  style,
  ...rest
}) {
  const colors = useColors();
  const [fill, ink] = KINDS[kind];
  return (
    <Tappable
      disabled={Boolean(disabled || busy)}
      commits={commits && [commits, title, Boolean(busy)]}
      aria-busy={busy}
      onPress={() => onPress()}
      pressedStyle={kind === 'primary' ? { backgroundColor: colors.primaryPressed } : undefined}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: colors[fill] },
        grow && { flex: 1 },
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={small ? 'body' : 'large'}
        bold
        color={ink}
        align="center"
        maxFontSizeMultiplier={small ? 1.7 : 1.5}
        style={styles.title}
      >
        {title}
      </Text>
    </Tappable>
  );
}

/** An icon in a circle, as in a header. `glass` is for a gradient. */
export function RoundButton({ icon, label, glass, count, disabled, style, ...rest }) {
  const colors = useColors();
  const ground = glass
    ? { backgroundColor: colors.glass }
    : { backgroundColor: colors.card, ...shadow.card };
  return (
    <Tappable
      label={count ? `${label}, ${badgeText(count)}` : label}
      disabled={disabled}
      style={[styles.round, ground, disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} size={21} color={glass ? 'onPrimary' : 'text'} />
      <CountBadge count={count} style={styles.count} />
    </Tappable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill };

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  small: { minHeight: size.target, paddingHorizontal: space.page },
  title: { flexShrink: 1 },
  round: { ...centred, width: size.target, height: size.target },
  count: { top: -2, end: -2 },
});
