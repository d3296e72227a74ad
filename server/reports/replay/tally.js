// Running totals of shoppers' outcomes. A tally is plain JSON, and does not grow with the shop.
import { aed, lineValue, sum } from '../../../rules/money.js';
import { BONUS_TYPES, pointsToAed } from '../../../rules/points.js';
import { TIER_NAMES } from '../../../rules/tiers.js';
import { thresholdsOf } from './scenario.js';
import { ordersToGuard } from './way-to-guard.js';

export const AWARD_KINDS = ['order', 'milestone', ...BONUS_TYPES, 'grant'];

const zeroFor = (names) => Object.fromEntries(names.map((name) => [name, 0]));

/** `bands` are the lifetime points at which each bar of the chart starts. */
export const newTally = (bands) => ({
  members: zeroFor(TIER_NAMES),
  lifetimePoints: 0,
  pendingPoints: 0,
  points: zeroFor(AWARD_KINDS),
  orders: 0,
  salesAed: '0',
  welcomeDiscountAed: '0',
  freeDeliveriesByFee: {},
  spread: bands.map((fromPoints) => ({ fromPoints, members: 0 })),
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
  tally.orders += orders.length;
  tally.salesAed = aed(salesAed.plus(tally.salesAed));
  for (const { welcomeDiscount, deliveryFee, usualFeeAed: fee } of orders) {
    if (+welcomeDiscount)
      tally.welcomeDiscountAed = aed(sum([tally.welcomeDiscountAed, welcomeDiscount]));
    if (!+deliveryFee) tally.freeDeliveriesByFee[fee] = 1 + (tally.freeDeliveriesByFee[fee] ?? 0);
  }
  if (closed) return;
  tally.members[tier]++;
  tally.spread.findLast(({ fromPoints }) => fromPoints <= lifetimePoints).members++;
}

/** One side of a replay's reply, from its tally and the `terms` that it ends under. */
export function summarise({ points, freeDeliveriesByFee, orders, ...totals }, terms) {
  const waived = Object.entries(freeDeliveriesByFee).map(([unitPrice, qty]) =>
    lineValue({ unitPrice, qty }),
  );
  const sales = sum([totals.salesAed]);
  const averageOrderAed = aed(sales.div(orders || 1));
  const withShare = (amount) => ({
    amountAed: aed(amount),
    percentOfSales: sales.isZero() ? null : +aed(sum([amount]).times(100).div(sales)),
  });
  const costs = [
    ...AWARD_KINDS.map((kind) => ({ kind, ...withShare(pointsToAed(points[kind])) })),
    { kind: 'welcome_discount', ...withShare(totals.welcomeDiscountAed) },
    { kind: 'free_delivery', ...withShare(sum(waived)) },
  ];
  return {
    ...totals,
    salesAed: aed(sales),
    welcomeDiscountAed: aed(totals.welcomeDiscountAed),
    averageOrderAed,
    ordersToGuard: +averageOrderAed ? ordersToGuard(terms, averageOrderAed) : null,
    thresholds: thresholdsOf(terms),
    costs,
    total: withShare(sum(costs.map(({ amountAed }) => amountAed))),
  };
}
