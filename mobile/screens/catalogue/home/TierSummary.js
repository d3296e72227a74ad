import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { pointsToAed } from '../../../../rules/points.js';
import { STARTING_TIER } from '../../../../rules/tiers.js';
import { useStanding, useWayUp } from '../../../api/rewards';
import { Icon, Row, Stack, Text, TierBadge } from '../../../components';
import { HeroPanel } from '../../../components/rewards/HeroPanel';
import { NextStep } from '../../../components/rewards/NextStep';
import { nextStepOf } from '../../../components/rewards/steps';
import { TierProgress } from '../../../components/rewards/TierProgress';
import { openScreen } from '../../../navigation/open';
import { space, useColors } from '../../../theme';
import { formatPoints } from '../../../utils/format';

/** The badge, balance and progress, leading to Rewards, over a Scout's next step. */
export function TierSummary() {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: standing, isFetching } = useStanding();
  const next = nextStepOf(useWayUp().data);
  const leads = next && standing?.tier === STARTING_TIER && !standing.suspension;
  return (
    <HeroPanel
      onPress={() => openScreen('Rewards')}
      foot={leads && <NextStep step={next} />}
      style={{ minHeight: 108, justifyContent: 'center' }}
    >
      {standing ? (
        <Figures standing={standing} />
      ) : (
        <Row justify="center">
          {isFetching && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
          <Text bold color="onPrimary">
            {t('rewards.openRewards')}
          </Text>
        </Row>
      )}
    </HeroPanel>
  );
}

export function Headline({ tier, title, detail }) {
  return (
    <Row>
      <TierBadge tier={tier} size={48} />
      <Stack grow gap={0}>
        <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="onPrimary">
          {detail}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </Row>
  );
}

function Figures({ standing }) {
  const { t } = useTranslation();
  const { tier, clearedPoints, pendingPoints, nextTier, pointsToNextTier } = standing;
  const worth = clearedPoints > 0 && t('rewards.worth', { amount: pointsToAed(clearedPoints) });
  return (
    <>
      <Headline
        tier={tier}
        title={formatPoints(clearedPoints)}
        detail={[t(`common.tiers.${tier}`), worth].filter(Boolean).join(t('common.separator'))}
      />
      <Stack gap={space.xs}>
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
