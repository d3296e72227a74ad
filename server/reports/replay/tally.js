// Running totals of shoppers' outcomes. A tally is plain JSON, and does not grow with the shop.
import { aed, lineValue, sum } from '../../../rules/money.js';
import { BONUS_TYPES, pointsToAed } from '../../../rules/points.js';
import { STARTING_TIER, TIER_NAMES } from '../../../rules/tiers.js';

export const AWARD_KINDS = ['order', 'milestone', ...BONUS_TYPES, 'grant'];

const MOST_ORDERS_COUNTED = 200;

const zeroFor = (names) => Object.fromEntries(names.map((name) => [name, 0]));

/** `bands` are the lifetime points at which each bar of the chart starts. */
export const newTally = (bands) => ({
  members: zeroFor(TIER_NAMES),
  lifetimePoints: 0,
  pendingPoints: 0,
  points: zeroFor(AWARD_KINDS),
  salesAed: '0',
  welcomeDiscountAed: '0',
  freeDeliveries: 0,
  spread: bands.map((fromPoints) => ({ fromPoints, members: 0 })),
  // For each number of orders, how many members placed that many as a Scout and then rose.
  risenAfter: Array(MOST_ORDERS_COUNTED + 1).fill(0),
});

const keptValue = ({ unitPrice, qty, refundedQty }) =>
  lineValue({ unitPrice, qty: qty - refundedQty });

export const goodsKept = (orders) => sum(orders.flatMap(({ items }) => items.map(keptValue)));

export function addOutcome(tally, { tier, lifetimePoints, orders, awards }, { closed, salesAed }) {
  tally.lifetimePoints += lifetimePoints;
  for (const { kind, points, cleared } of awards) {
    tally.points[kind] += points;
    if (!cleared) tally.pendingPoints += points;
  }
  tally.salesAed = aed(salesAed.plus(tally.salesAed));
  for (const { welcomeDiscount, deliveryFee } of orders) {
    if (+welcomeDiscount)
      tally.welcomeDiscountAed = aed(sum([tally.welcomeDiscountAed, welcomeDiscount]));
    if (!+deliveryFee) tally.freeDeliveries++;
  }
  if (closed) return;
  tally.members[tier]++;
  tally.spread.findLast(({ fromPoints }) => fromPoints <= lifetimePoints).members++;
  const asScout = orders.filter((order) => order.tier === STARTING_TIER).length;
  if (tier !== STARTING_TIER && asScout > 0)
    tally.risenAfter[Math.min(asScout, MOST_ORDERS_COUNTED)]++;
}

function middleOf(counts) {
  const members = sum(counts).toNumber();
  let seen = 0;
  const median = members ? counts.findIndex((count) => (seen += count) * 2 >= members) : null;
  return { members, median };
}

/** One side of a replay's reply. */
export function summarise({ points, freeDeliveries, risenAfter, ...totals }, deliveryFeeAed) {
  const sales = sum([totals.salesAed]);
  const withShare = (amount) => ({
    amountAed: aed(amount),
    percentOfSales: sales.isZero() ? null : +aed(sum([amount]).times(100).div(sales)),
  });
  const costs = [
    ...AWARD_KINDS.map((kind) => ({ kind, ...withShare(pointsToAed(points[kind])) })),
    { kind: 'welcome_discount', ...withShare(totals.welcomeDiscountAed) },
    {
      kind: 'free_delivery',
      ...withShare(lineValue({ unitPrice: deliveryFeeAed, qty: freeDeliveries })),
    },
  ];
  return {
    ...totals,
    salesAed: aed(sales),
    welcomeDiscountAed: aed(totals.welcomeDiscountAed),
    ordersToGuard: middleOf(risenAfter),
    costs,
    total: withShare(sum(costs.map(({ amountAed }) => amountAed))),
  };
}
