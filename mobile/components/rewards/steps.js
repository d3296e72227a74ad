import { convertiblePoints, pointsToAed } from '../../../rules/points.js';
import { spendToEarn } from '../../../rules/standing.js';
import { STARTING_TIER } from '../../../rules/tiers.js';
import { formatNumber, formatPrice, formatShortDate } from '../../utils/format';
import { TYPE_ICONS } from './entries';

const plus = (points) => formatNumber(points, { signed: true });

/** What is left to a step that is reached by points. */
const distance = (say, { pointsLeft, state }, terms) =>
  pointsLeft > 0
    ? say('toGo', { points: pointsLeft, amount: spendToEarn(terms, STARTING_TIER, pointsLeft) })
    : say(state === 'done' ? 'reached' : 'oncePointsClear');

const byPoints = (name, icon, prize) => (say, step, terms) => ({
  icon,
  label: say(`${name}.label`),
  prize,
  title: say(`${name}.title`),
  detail: distance(say, step, terms),
});

function milestone(say, { state, orders, ordersLeft, points }, terms) {
  const values = { orders, points, amount: pointsToAed(points), least: terms.milestoneMinimumAed };
  return {
    icon: state === 'waiting' ? 'cube' : 'flag',
    label: say('milestone.label', values),
    prize: plus(points),
    title: say(state === 'next' ? 'milestone.next' : 'milestone.title', {
      ...values,
      count: ordersLeft,
    }),
    detail: say(`milestone.${ordersLeft ? 'open' : state}`, values),
  };
}

function firstOrder(say, { discounted, state }, { welcomeDiscount, tiers }) {
  const values = { ...welcomeDiscount, multiplier: tiers[STARTING_TIER].multiplier };
  const form = state === 'done' ? 'done' : discounted ? 'discounted' : 'plain';
  return {
    icon: form === 'discounted' ? 'gift' : 'bag-handle',
    label: say('milestone.label', { orders: 1 }),
    prize: form === 'discounted' && say('firstOrder.prize', values),
    title: say(`firstOrder.${form}.title`, values),
    detail: say(`firstOrder.${form}.detail`, values),
  };
}

function tier(say, step, terms) {
  const { at } = step;
  const values = { ...terms.tiers[step.tier], ...step };
  // Only a promotion that is on its way has an `at`, which is null until delivery.
  const form = at ? 'dated' : at === null ? 'afterDelivery' : 'open';
  // From afar, a sum of shopping would leave out the milestones on the way.
  const toGo = step.state === 'next' ? distance(say, step, terms) : say('tier.far', values);
  return {
    icon: 'shield-checkmark',
    label: say('tier.label', values),
    prize: at && formatShortDate(at),
    title: say(`tier.${form}`, values),
    detail: form === 'open' ? toGo : say('tier.perks', values),
    screen: form === 'open' ? undefined : 'Tiers',
  };
}

const KINDS = {
  joined: (say) => ({ label: say('joined.label'), title: say('joined.title') }),
  bonus: (say, { type, points }) => ({
    icon: TYPE_ICONS[type],
    label: say(`bonus.${type}.label`),
    prize: points > 0 && plus(points),
    title: say(`bonus.${type}.title`),
    detail: points > 0 && say('bonus.detail', { points, amount: pointsToAed(points) }),
  }),
  firstOrder,
  milestone,
  firstDirham: byPoints('firstDirham', 'wallet'),
  nextDirham: byPoints('nextDirham', 'wallet'),
  quarter: (say, step, terms) =>
    byPoints(`quarter.${step.quarter}`, 'flag', formatNumber(step.target))(say, step, terms),
  clearing(say, { points, at }) {
    const values = { points, at, amount: pointsToAed(points) };
    const form = at ? 'dated' : 'afterDelivery';
    return {
      icon: 'time',
      label: at ? formatShortDate(at) : say('clearing.label'),
      prize: plus(points),
      title: say(`clearing.${form}.title`, values),
      detail: say(`clearing.${form}.detail`, values),
      screen: 'Clearing',
    };
  },
  spend(say, step) {
    const points = convertiblePoints(step.points);
    const values = { points, amount: pointsToAed(points) };
    return {
      icon: 'wallet',
      label: say('spend.label'),
      prize: formatPrice(values.amount),
      title: say('spend.title', values),
      detail: say('spend.detail', values),
    };
  },
  tier,
};

/**
 * A step of the way up in words: `label` and `prize` for the track, `title` and `detail` for a row,
 * its `icon`, and the `screen` that it opens if it is not shopping.
 */
export const describeStep = (t, step, terms) =>
  KINDS[step.kind]((key, values) => t(`rewards.way.${key}`, values), step, terms);

export const nextStepOf = (wayUp) => wayUp?.steps.find(({ state }) => state === 'next');
