import { useTranslation } from 'react-i18next';
import { countsForMilestones } from '../../../rules/milestones.js';
import { pointsToAed } from '../../../rules/points.js';
import { STARTING_TIER } from '../../../rules/tiers.js';
import { useWayUp } from '../../api/rewards';
import { useTermsById } from '../../api/terms';
import { space } from '../../theme';
import { Card } from '../Card';
import { Divider } from '../layout';
import { ListRow } from '../rows';
import { Text } from '../Text';
import { NextStep } from './NextStep';
import { openReceipt } from './open';
import { nextStepOf } from './steps';

/** The milestone that an order earned and still holds. */
const heldMilestone = ({ pointEntries }) =>
  pointEntries.find(
    ({ id, reason, status }) =>
      reason === 'milestone' &&
      status !== 'void' &&
      !pointEntries.some(({ reversesId }) => reversesId === id),
  );

const isAhead = ({ ordersLeft }) => ordersLeft > 0;

const isReachedBy = (order) => (step) => step.orderId === order.id && step.state === 'waiting';

function whatItReached(t, order, terms, steps) {
  const say = (key, values) => ({
    title: t(`rewards.way.order.${key}.title`, values),
    detail: t(`rewards.way.order.${key}.detail`, values),
  });
  const entry = heldMilestone(order);
  const milestone = entry ? { ...entry.facts, ...entry } : steps.find(isReachedBy(order));
  if (milestone) {
    const values = { ...milestone, amount: pointsToAed(milestone.points) };
    return {
      ...say(entry ? 'reached' : 'reaches', values),
      icon: 'flag',
      tone: 'points',
      onPress: entry && (() => openReceipt(entry)),
    };
  }
  const hasMilestonesAhead = steps.some(isAhead);
  if (!terms || !hasMilestonesAhead) return null;
  const least = terms.milestoneMinimumAed;
  if (!countsForMilestones(terms, order))
    return { ...say('tooSmall', { least }), icon: 'flag-outline', tone: 'neutral' };
  return { ...say(order.deliveredAt ? 'counted' : 'willCount'), icon: 'checkmark', tone: 'good' };
}

/** What a Scout's order reached, or will on delivery, and her next step. */
export function OrderProgress({ order }) {
  const { t } = useTranslation();
  // The Order screen reads it beside the order.
  const wayUp = useWayUp({ refetchOnMount: false }).data;
  const terms = useTermsById(order.pointEntries.find(({ type }) => type === 'order')?.termsId);
  if (order.tier !== STARTING_TIER || ['cancelled', 'returned'].includes(order.status)) return null;

  const reached = whatItReached(t, order, terms, wayUp?.steps ?? []);
  // The order shows its own points below, so the next milestone says more than when they clear.
  const lead = nextStepOf(wayUp);
  const next = (lead?.kind === 'clearing' && wayUp.steps.find(isAhead)) || lead;
  if (!reached && !next) return null;
  return (
    <Card gap={space.sm}>
      {reached && <ListRow {...reached} />}
      {reached && next && <Divider />}
      {next && (
        <>
          <Text variant="caption" bold color="quiet">
            {t('rewards.way.next')}
          </Text>
          <NextStep step={{ ...next, state: 'next' }} />
        </>
      )}
    </Card>
  );
}
