import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { pointsToAed } from '../../../../rules/points.js';
import { tierFor } from '../../../../rules/standing.js';
import { STARTING_TIER } from '../../../../rules/tiers.js';
import { useOutlook } from '../../../api/rewards';
import { useMe } from '../../../api/session';
import { Button, Icon, Row, Stack, Text } from '../../../components';
import { TYPE_ICONS, entryWords } from '../../../components/rewards/entries';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatNumber, formatPoints } from '../../../utils/format';
import { Crest } from './Crest';
import { Panel, Stage } from './Stage';
import { TierTrail } from './TierTrail';

const MS_PER_BONUS = 750;
// On a shorter phone the buttons would cut the trail in half.
const TRAIL_FROM_HEIGHT = 620;

/** Runs evenly from 0 to `steps`. With reduced motion it starts at the end. */
function useCount(steps) {
  const still = useReducedMotion();
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (still) return;
    const startedAt = Date.now();
    let frame = requestAnimationFrame(function advance() {
      const reached = Math.min(steps, (Date.now() - startedAt) / MS_PER_BONUS);
      setCount(reached);
      if (reached < steps) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [steps, still]);
  return still ? steps : count;
}

export function Welcome(props) {
  const { data: outlook } = useOutlook();
  const { data: me } = useMe();
  if (!outlook || !me) return null;
  // The largest comes last, so that a launch sign-up is seen as a Scout before it rises.
  const bonuses = [...outlook.bonuses].sort((one, other) => one.points - other.points);
  return <CountedWelcome {...{ bonuses, me }} {...props} />;
}

function CountedWelcome({ bonuses, me, standing, terms, onClose }) {
  const { t } = useTranslation();
  const count = useCount(bonuses.length);
  const trailFits = useWindowDimensions().height >= TRAIL_FROM_HEIGHT;
  const finished = count === bonuses.length;
  const shareOf = (index) => Math.min(1, Math.max(0, count - index));
  const counted = bonuses.map(({ points }, index) => Math.floor(points * shareOf(index)));
  const total = counted.reduce((sum, points) => sum + points, 0);
  const tier = finished ? standing.tier : tierFor(terms, total);
  const { multiplier } = terms.tiers[tier];
  const rose = tier !== STARTING_TIER;

  function showRewards() {
    onClose();
    openScreen('Rewards');
  }

  return (
    <Stage
      tier={tier}
      label={t('rewards.welcome.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            testID="close-news"
            kind="light"
            title={t('rewards.startShopping')}
            onPress={onClose}
          />
          <Button small kind="glass" title={t('rewards.openRewards')} onPress={showRewards} />
        </>
      }
    >
      <Crest key={tier} tier={tier} burst={rose} />
      <Stack gap={space.xs}>
        <Text variant="title" role="heading" color="onPrimary" align="center">
          {t(rose ? 'rewards.welcome.rose' : 'rewards.welcome.starts', { tier })}
        </Text>
        <Text color="onPrimary" align="center">
          {t(rose ? 'rewards.welcome.roseText' : 'rewards.welcome.startsText', {
            multiplier,
            points: multiplier,
          })}
        </Text>
      </Stack>
      {me.referredBy && (
        <FriendsInvitation points={me.firstOrderUsed ? 0 : terms.bonuses.referral} />
      )}
      <Panel>
        {bonuses.length === 0 ? (
          <Text color="onPrimary">
            {t(
              me.firstOrderUsed ? 'rewards.entries.phone_reused.text' : 'rewards.ledger.emptyText',
            )}
          </Text>
        ) : (
          <Stack gap={0}>
            <Text variant="figure" color="onPrimary" align="center">
              {formatPoints(total)}
            </Text>
            <Text variant="caption" color="onPrimary" align="center">
              {t('rewards.welcome.worth', { amount: pointsToAed(total) })}
            </Text>
          </Stack>
        )}
        {bonuses.map((bonus, index) => (
          <Row key={bonus.id} style={{ opacity: shareOf(index) > 0 ? 1 : 0.35 }}>
            <Icon
              name={shareOf(index) === 1 ? 'checkmark-circle' : TYPE_ICONS[bonus.type]}
              color="pointsFill"
            />
            <Text color="onPrimary" grow>
              {entryWords(t, bonus, 'title')}
            </Text>
            <Text bold color="onPrimary">
              {formatNumber(counted[index], { signed: true })}
            </Text>
          </Row>
        ))}
      </Panel>
      {trailFits && <TierTrail terms={terms} points={finished ? standing.lifetimePoints : total} />}
    </Stage>
  );
}

function FriendsInvitation({ points }) {
  const { t } = useTranslation();
  return (
    <Row justify="center" gap={space.sm}>
      <Icon name="people" color="onPrimary" />
      <Text variant="caption" bold color="onPrimary" style={{ flexShrink: 1 }}>
        {t(points > 0 ? 'rewards.referral.linked' : 'rewards.referral.linkedOnly', { points })}
      </Text>
    </Row>
  );
}
