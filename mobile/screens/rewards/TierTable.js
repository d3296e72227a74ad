import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPositive } from '../../../rules/money.js';
import { TIER_NAMES, canWithdraw } from '../../../rules/tiers.js';
import { Gradient, Row, Stack, Text, TierBadge } from '../../components';
import { radius, shadow, space, themedStyles, useLargeText } from '../../theme';
import { formatMultiplier, formatNumber } from '../../utils/format';

function figuresOf(t, terms, tier) {
  const { fromPoints, multiplier, clearingDays, freeDeliveryFromAed } = terms.tiers[tier];
  return {
    from: formatNumber(fromPoints),
    rate: formatMultiplier(multiplier),
    clearing: t('common.days', { count: clearingDays }),
    delivery: isPositive(freeDeliveryFromAed)
      ? t('rewards.tiers.fromAmount', { amount: freeDeliveryFromAed })
      : t('rewards.tiers.always'),
    withdraw: t(canWithdraw(tier) ? 'rewards.tiers.yes' : 'rewards.tiers.no'),
  };
}

/** The three tiers side by side. Each column names its own terms, so it reads alone. */
export function TierTable({ terms, current, currentLabel }) {
  const stacked = useLargeText();
  const Frame = stacked ? Stack : Row;
  return (
    <Frame gap={space.sm} align="stretch">
      {TIER_NAMES.map((tier) => (
        <TierColumn
          key={tier}
          {...{ terms, tier }}
          label={tier === current && currentLabel}
          stacked={stacked}
        />
      ))}
    </Frame>
  );
}

function TierColumn({ terms, tier, label, stacked }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrent = Boolean(label);
  const Ground = isCurrent ? Gradient : View;
  const [ink, quiet] = isCurrent ? ['onPrimary', 'onPrimary'] : ['text', 'quiet'];
  return (
    <Stack grow={!stacked} gap={space.xs}>
      {!stacked && (
        <Text variant="caption" bold color="link" align="center" numberOfLines={1}>
          {label || '\u00A0'}
        </Text>
      )}
      <Ground
        {...(isCurrent && { name: tier })}
        style={[styles.column, isCurrent ? shadow.raised : styles.plain]}
      >
        <Stack align="center" gap={space.xs} style={styles.head}>
          {/* Between two cards, it could be read as the label of either. */}
          {stacked && isCurrent && (
            <Text variant="caption" bold color={ink} align="center">
              {label}
            </Text>
          )}
          <TierBadge tier={tier} size={56} />
          <Text variant="heading" role="heading" aria-level={2} color={ink} align="center">
            {t(`common.tiers.${tier}`)}
          </Text>
        </Stack>
        {Object.entries(figuresOf(t, terms, tier)).map(([name, value]) => (
          <Stack key={name} gap={0} style={[styles.term, isCurrent && styles.onGradient]}>
            <Text variant="caption" color={quiet} align="center" style={styles.label}>
              {t(`rewards.tiers.terms.${name}`)}
            </Text>
            <Text bold color={ink} align="center">
              {value}
            </Text>
          </Stack>
        ))}
      </Ground>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.lg },
  plain: { backgroundColor: colors.card, ...shadow.card },
  head: { paddingTop: space.page, paddingBottom: space.gap },
  term: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.line },
  onGradient: { borderColor: colors.glass },
  label: { fontSize: 11 },
}));
