// A Scout's way to the next tier, as steps. A step is {kind, state, …}, and its state is `done`,
// `waiting` (on a delivery or on points clearing, with nothing to do), `next` or `todo`.
import { POINTS_PER_AED } from './points.js';
import { STARTING_TIER, tierAfter } from './tiers.js';
import { DAY_MS, daysAfter } from './time.js';

const GOAL = tierAfter(STARTING_TIER);
const NEAR_ORDERS = 2;
const QUARTERS = [1, 2, 3];
const STATE_ORDER = ['done', 'waiting', 'next', 'todo'];

const ORDERS_FOR_PACE = 3;
// Three orders in one afternoon are no sign of three more by the evening.
const LEAST_OBSERVED_DAYS = 7;

function milestoneSteps(terms, { countedOrders, onTheWay, held }) {
  const earned = held.map(({ orders, points, orderId }) => ({ orders, points, orderId }));
  const ahead = terms.milestones
    .filter(({ orders }) => orders > countedOrders && !held.some((one) => one.orders === orders))
    .map(({ orders, points }) => {
      const orderId = onTheWay[orders - countedOrders - 1];
      return orderId
        ? { orders, points, state: 'waiting', orderId }
        : { orders, points, state: 'todo', ordersLeft: orders - countedOrders - onTheWay.length };
    });
  return [...earned, ...ahead]
    .map((milestone) => ({ kind: 'milestone', state: 'done', ...milestone }))
    .sort((one, other) => one.orders - other.orders);
}

/** A step that is reached at so many lifetime points. */
function stepAt(target, { lifetimePoints, pendingPoints }, step) {
  const pointsLeft = Math.max(0, target - lifetimePoints - pendingPoints);
  const state = lifetimePoints >= target ? 'done' : pointsLeft === 0 ? 'waiting' : 'todo';
  return { ...step, state, target, pointsLeft };
}

/** The steps that always stand on the track. Quarters mark the way where no milestone is left. */
function fixedSteps(terms, scout) {
  const goal = terms.tiers[GOAL].fromPoints;
  const milestones = scout.milestones ? milestoneSteps(terms, scout.milestones) : [];
  const quarters = QUARTERS.map((quarter) =>
    stepAt(Math.ceil((goal * quarter) / 4), scout, { kind: 'quarter', quarter }),
  );
  const isOpen = ({ state }) => state === 'todo';
  const marks =
    milestones.length === 0 ? quarters : milestones.some(isOpen) ? [] : quarters.filter(isOpen);
  const firstOrder = {
    kind: 'firstOrder',
    state: scout.hasOrdered ? 'done' : 'todo',
    discounted: scout.hasWelcomeDiscount && terms.welcomeDiscount.percent > 0,
  };
  // The welcome bonuses usually make the first dirham, before any order.
  const firstDirham = stepAt(POINTS_PER_AED, scout, { kind: 'firstDirham' });
  const firsts =
    firstDirham.state === 'done' ? [firstDirham, firstOrder] : [firstOrder, firstDirham];
  return [
    { kind: 'joined', state: 'done' },
    ...(milestones.length > 0 ? [firstOrder, ...milestones] : firsts),
    ...marks,
    { ...stepAt(goal, scout, { kind: 'tier', tier: GOAL }), at: scout.promotion?.at },
  ];
}

/** The one thing to do or to wait for. It is never more than two of her usual orders away. */
function chooseNext(terms, scout, steps) {
  const { openBonuses, nextClearing, clearedPoints, pendingPoints, usualOrderPoints } = scout;
  const bonus = (type) =>
    openBonuses.includes(type) && { kind: 'bonus', type, points: terms.bonuses[type] };
  const paying = (type) => terms.bonuses[type] > 0 && bonus(type);
  const isNear = ({ kind, state, ordersLeft, pointsLeft }) =>
    state === 'todo' &&
    (kind === 'firstOrder' ||
      ordersLeft <= NEAR_ORDERS ||
      pointsLeft <= NEAR_ORDERS * usualOrderPoints);
  const goal = steps.at(-1);
  return (
    bonus('phone') ||
    (scout.promotion && goal) ||
    (scout.hasOrdered && isNear(goal) && goal) ||
    steps.find(isNear) ||
    (pendingPoints > 0 && { kind: 'clearing', points: pendingPoints, ...nextClearing }) ||
    paying('profile') ||
    paying('follow') ||
    (clearedPoints >= POINTS_PER_AED && { kind: 'spend', points: clearedPoints }) || {
      kind: 'nextDirham',
      pointsLeft: POINTS_PER_AED - clearedPoints,
    }
  );
}

/**
 * The track, with exactly one step whose state is `next`. `scout` has the balances, `promotion`,
 * `openBonuses`, `hasOrdered`, `hasWelcomeDiscount`, `usualOrderPoints`, `nextClearing` ({points, at}
 * or null) and `milestones` ({countedOrders, onTheWay: [order ids], held} or null).
 */
export function wayUpSteps(terms, scout) {
  const steps = fixedSteps(terms, scout);
  const next = chooseNext(terms, scout, steps);
  const rank = ({ kind, state }) => (kind === 'tier' ? Infinity : STATE_ORDER.indexOf(state));
  return [...steps.filter((step) => step !== next), { ...next, state: 'next' }].sort(
    (one, other) => rank(one) - rank(other),
  );
}

/**
 * When the goal is reached if orders go on as they have, as {at, ordersLeft}, or null while there
 * is too little to go by. `orderTimes` are those of the orders kept, newest first.
 */
export function estimatePace(terms, scout, steps, { orderTimes, usualOrderCounts, now }) {
  const { usualOrderPoints } = scout;
  if (orderTimes.length < ORDERS_FOR_PACE || usualOrderPoints <= 0 || scout.promotion) return null;

  const milestones = steps.filter(({ kind }) => kind === 'milestone');
  const pointsOf = (some) => some.reduce((total, { points }) => total + points, 0);
  const lacking =
    steps.at(-1).pointsLeft - pointsOf(milestones.filter(({ state }) => state === 'waiting'));
  const ahead = usualOrderCounts ? milestones.filter(({ ordersLeft }) => ordersLeft) : [];
  const ordersIfReaching = (reached) =>
    Math.max(
      reached.at(-1)?.ordersLeft ?? 0,
      Math.ceil((lacking - pointsOf(reached)) / usualOrderPoints),
    );
  const ordersLeft = Math.min(
    ordersIfReaching([]),
    ...ahead.map((_, index) => ordersIfReaching(ahead.slice(0, index + 1))),
  );

  const [last, first] = [orderTimes[0], orderTimes.at(-1)];
  // Time without an order slows the pace, as it should.
  const daysPerOrder = Math.max(
    (last - first) / DAY_MS / (orderTimes.length - 1),
    Math.max(LEAST_OBSERVED_DAYS, (now - first) / DAY_MS) / orderTimes.length,
  );
  const days = ordersLeft * daysPerOrder + terms.tiers[STARTING_TIER].clearingDays;
  return { at: daysAfter(now, days), ordersLeft };
}
