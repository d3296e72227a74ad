import { StyleSheet, View } from 'react-native';
import { radius, space, toneColors, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status or a tag. Besides the theme's tones there is `glass`, for a gradient. */
export function Pill({ label, tone = 'neutral', icon, style }) {
  const colors = useColors();
  const { ink, wash } =
    tone === 'glass' ? { ink: colors.onPrimary, wash: colors.glass } : toneColors(colors, tone);
  return (
    <View style={[styles.holder, style]}>
      <View style={[styles.pill, { backgroundColor: wash }]}>
        {icon && <Icon name={icon} size={13} color={ink} />}
        <Text variant="caption" bold color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A count on the corner of an icon. Zero shows nothing. */
export function CountBadge({ count, style }) {
  const colors = useColors();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.dangerFill }, style]}>
      <Text
        variant="caption"
        bold
        color="onPrimary"
        align="center"
        allowFontScaling={false}
        style={styles.count}
      >
        {badgeText(count)}
      </Text>
    </View>
  );
}

export const badgeText = (count) => (count > 99 ? '99+' : String(count));

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  badge: {
    position: 'absolute',
    top: -6,
    end: -11,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  count: { fontSize: 10, lineHeight: 18 },
});
