import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { pointsToAed } from '../../../rules/points.js';
import { useStanding } from '../../api/rewards';
import { openScreen } from '../../navigation/open';
import { radius, space, themedStyles, useColors } from '../../theme';
import { formatPoints } from '../../utils/format';
import { Tappable } from '../Button';
import { Icon } from '../Icon';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { TierBadge } from '../TierBadge';
import { TierProgress } from './TierProgress';

/** The badge, balance and progress, leading to Rewards. For a gradient. */
export function TierSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const query = useStanding();
  const standing = query.data;
  return (
    <Tappable onPress={() => openScreen('Rewards')} style={styles.card}>
      {standing ? (
        <Figures standing={standing} />
      ) : (
        <Row justify="center">
          {query.isFetching && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
          <Text bold color="onPrimary">
            {t('rewards.openRewards')}
          </Text>
        </Row>
      )}
    </Tappable>
  );
}

function Figures({ standing }) {
  const { t } = useTranslation();
  const { tier, clearedPoints, pendingPoints, nextTier, pointsToNextTier } = standing;
  return (
    <>
      <Row>
        <TierBadge tier={tier} size={48} />
        <Stack grow gap={0}>
          <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.3}>
            {formatPoints(clearedPoints)}
          </Text>
          <Text variant="caption" color="onPrimary">
            {t(`common.tiers.${tier}`)}
            {clearedPoints > 0 &&
              t('common.separator') + t('rewards.worth', { amount: pointsToAed(clearedPoints) })}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="onPrimary" />
      </Row>
      <Stack gap={6}>
        {nextTier && <TierProgress standing={standing} height={6} />}
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="caption" color="onPrimary" style={{ flexShrink: 1 }}>
            {nextTier
              ? t('rewards.progress.toGo', { points: pointsToNextTier, tier: nextTier })
              : t('rewards.progress.top')}
          </Text>
          {pendingPoints > 0 && (
            <Text variant="caption" bold color="onPrimary">
              {t('rewards.progress.pending', { points: pendingPoints })}
            </Text>
          )}
        </Row>
      </Stack>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: 120,
    justifyContent: 'center',
    gap: space.gap,
    padding: space.page,
    borderRadius: radius.lg,
    backgroundColor: colors.glass,
  },
}));
