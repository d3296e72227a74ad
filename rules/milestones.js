// A milestone is {orders, points}. Two with the same `orders` are the same one, whatever the terms.
import { Decimal, aed } from './money.js';
import { baseKept } from './returns.js';
import { STARTING_TIER } from './tiers.js';

export const MAX_MILESTONES = 6;
export const MAX_MILESTONE_ORDERS = 100;

/** Whether an order counts once it is delivered, by the `terms` that it was placed under. */
export const countsForMilestones = ({ milestoneMinimumAed }, order) =>
  order.items.some(({ qty, refundedQty }) => refundedQty < qty) &&
  new Decimal(baseKept(order)).gte(milestoneMinimumAed);

const notHeld = ({ milestones }, held) =>
  milestones.filter(({ orders }) => !held.some((one) => one.orders === orders));

/** The milestone that delivering a counted `order` earns, or null. `countedOrders` includes it. */
export const milestoneReached = (terms, { order, countedOrders, held }) =>
  (order.tier === STARTING_TIER &&
    notHeld(terms, held).find(({ orders }) => orders === countedOrders)) ||
  null;

export const milestonesLost = (held, countedOrders) =>
  held.filter(({ orders }) => orders > countedOrders);

export const nextMilestone = (terms, { countedOrders, held }) =>
  notHeld(terms, held).find(({ orders }) => orders > countedOrders) ?? null;

/**
 * What an order with this earning `base` would do for a Scout, after her orders on the way: its
 * `position` in the count, the milestone that it `reaches` if it counts, and the `next` after that.
 */
export function milestoneProspect(terms, progress, base) {
  if (!progress) return null;
  const { held } = progress;
  const before = progress.countedOrders + progress.ordersOnTheWay;
  const upcoming = nextMilestone(terms, { countedOrders: before, held });
  if (!upcoming) return null;
  const position = before + 1;
  const lacks = Decimal.max(0, new Decimal(terms.milestoneMinimumAed).minus(base));
  return {
    counts: lacks.isZero(),
    lacksAed: aed(lacks),
    position,
    reaches: upcoming.orders === position ? upcoming : null,
    next: nextMilestone(terms, { countedOrders: position, held }),
  };
}
