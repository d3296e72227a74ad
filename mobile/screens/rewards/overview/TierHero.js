import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pointsToAed } from '../../../../rules/points.js';
import { spendToEarn } from '../../../../rules/standing.js';
import { STARTING_TIER } from '../../../../rules/tiers.js';
import { Divider, Icon, Row, Stack, Tappable, Text, TierBadge } from '../../../components';
import { Balance } from '../../../components/rewards/Balance';
import { HeroPanel } from '../../../components/rewards/HeroPanel';
import { NextStep } from '../../../components/rewards/NextStep';
import { nextStepOf } from '../../../components/rewards/steps';
import { TierProgress } from '../../../components/rewards/TierProgress';
import { openScreen } from '../../../navigation/open';
import { radius, space, themedStyles, useLargeText } from '../../../theme';
import { formatNumber, formatShortDate } from '../../../utils/format';
import { perksOf } from '../perks';
import { WayTrack } from '../way-up/WayTrack';
import { HeroComb } from './HeroComb';

export function TierHero({ standing, wayUp, terms }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tier, clearedPoints, lifetimePoints, nextTier } = standing;
  const spent = lifetimePoints - clearedPoints;
  const [rate] = perksOf(t, terms, tier);
  const largeText = useLargeText();
  const next = nextStepOf(wayUp);
  const openWayUp = () => openScreen('WayUp');
  return (
    <>
      <Row wrap={largeText} style={styles.balance}>
        {!largeText && <HeroComb />}
        <Balance
          label={t('rewards.clearedPoints')}
          figure={formatNumber(clearedPoints)}
          detail={clearedPoints >= 0 && t('rewards.worth', { amount: pointsToAed(clearedPoints) })}
          note={spent > 0 && t('rewards.earnedLessSpent', { earned: lifetimePoints, spent })}
          style={largeText ? { width: '100%' } : { flex: 1 }}
        />
        <OwnTier tier={tier} rate={nextTier && rate.short} />
      </Row>
      <HeroPanel
        onPress={next ? openWayUp : () => openScreen('Tiers')}
        foot={
          next && (
            <>
              <NextStep step={next} />
              <Divider />
              <Tappable onPress={openWayUp} style={!largeText && styles.track}>
                <WayTrack steps={wayUp.steps} />
              </Tappable>
            </>
          )
        }
      >
        {nextTier ? (
          <Climb {...{ standing, terms }} pace={wayUp?.pace} />
        ) : (
          <Summit {...{ standing, terms }} />
        )}
      </HeroPanel>
    </>
  );
}

/** The badge stands over its name, or beside it when large text gives it a line of its own. */
function OwnTier({ tier, rate }) {
  const { t } = useTranslation();
  const isLine = useLargeText();
  const Frame = isLine ? Row : Stack;
  return (
    <Frame grow={isLine} align="center" gap={isLine ? space.gap : 2}>
      <TierBadge tier={tier} size={72} />
      <Stack grow={isLine} align={isLine ? undefined : 'center'} gap={2}>
        <Text variant="heading" color="onPrimary" role="heading" aria-level={2}>
          {t(`common.tiers.${tier}`)}
        </Text>
        {rate && (
          <Text variant="caption" color="onPrimary">
            {rate}
          </Text>
        )}
      </Stack>
    </Frame>
  );
}

function whatIsLeft(t, { standing, terms, pace }) {
  const { tier, nextTier, promotion, pointsToNextTier, pendingPoints } = standing;
  if (promotion?.at) {
    return t('rewards.progress.promotionOn', {
      tier: promotion.tier,
      date: formatShortDate(promotion.at),
    });
  }
  if (promotion) return t('rewards.progress.promotionAfterDelivery', { tier: promotion.tier });
  // A Scout's next step says what is near. The whole sum would only put her off.
  if (tier === STARTING_TIER)
    return pace && t('rewards.way.pace.short', { ...pace, tier: nextTier });
  return t(pendingPoints > 0 ? 'rewards.progress.spendMore' : 'rewards.progress.spend', {
    amount: spendToEarn(terms, tier, pointsToNextTier - pendingPoints),
  });
}

function Climb({ standing, terms, pace }) {
  const { t } = useTranslation();
  const { nextTier, pointsToNextTier, lifetimePoints, pendingPoints, promotion } = standing;
  const left = whatIsLeft(t, { standing, terms, pace });
  return (
    <>
      <Row>
        <Stack grow gap={0}>
          <Text variant="large" bold color="onPrimary">
            {t('rewards.progress.toGo', { points: pointsToNextTier, tier: nextTier })}
          </Text>
          {left && (
            <Text variant="caption" bold={Boolean(promotion)} color="onPrimary">
              {left}
            </Text>
          )}
        </Stack>
        {standing.tier === STARTING_TIER ? (
          <Icon name="chevron-forward" size={18} color="onPrimary" />
        ) : (
          <TierBadge tier={nextTier} size={36} />
        )}
      </Row>
      <TierProgress standing={standing} height={10} />
      <Row wrap style={{ rowGap: 0 }}>
        <Key
          text={t('rewards.progress.earnedOf', {
            points: lifetimePoints,
            goal: lifetimePoints + pointsToNextTier,
          })}
        />
        <Key pale text={t('rewards.progress.pending', { points: pendingPoints })} />
      </Row>
    </>
  );
}

function Key({ text, pale }) {
  const styles = useStyles();
  return (
    <Row gap={6} style={{ maxWidth: '100%' }}>
      <View style={[styles.dot, pale && styles.pale]} />
      <Text variant="caption" color="onPrimary" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

function Summit({ standing: { tier, pendingPoints }, terms }) {
  const { t } = useTranslation();
  const width = useLargeText() ? '100%' : '50%';
  return (
    <>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="large" bold color="onPrimary" style={{ flexShrink: 1 }}>
          {t('rewards.progress.top')}
        </Text>
        <Key pale text={t('rewards.progress.pending', { points: pendingPoints })} />
      </Row>
      <Row wrap gap={0} style={{ rowGap: 6 }}>
        {perksOf(t, terms, tier).map(({ icon, short }) => (
          <Row key={icon} gap={6} style={{ width, paddingEnd: space.xs }}>
            <Icon name={icon} size={15} color="onPrimary" />
            <Text variant="caption" color="onPrimary" grow>
              {short}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  balance: { paddingHorizontal: space.xs },
  track: { marginHorizontal: -space.sm, paddingVertical: space.xs },
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.pointsFill },
  pale: { backgroundColor: colors.pendingFill },
}));
