import { reverseReview } from './bonuses.js';
import { unearnedMilestones, voidMilestone } from './milestones.js';
import { reduceOrderPoints } from './order-points.js';
import { reverseReferral } from './referrals.js';
import { reverseEntry } from './reversals.js';

async function takeBackMilestones(trx, member) {
  const lost = await unearnedMilestones(trx, member);
  for (const entry of lost) {
    if (entry.status === 'pending') await voidMilestone(trx, member, entry);
    else await reverseEntry(trx, member, entry, { reason: 'milestone_lost', facts: entry.facts });
  }
  return lost.map(({ orders, points }) => ({ orders, points }));
}

/**
 * Takes back all that a refund undoes, given the `order` as it is saved afterwards. `pointsLost` is
 * the order's and its reviews', and `pointsReversed` is whatever had cleared, milestones included.
 */
export async function takeBackPoints(trx, { member, referrer }, order, shares) {
  const lifetimeBefore = member.lifetimePoints;
  const refundedQtys = order.items.map(({ refundedQty }) => refundedQty);
  await reduceOrderPoints(trx, member, order, { ...shares, refundedQtys });
  let { pointsLost } = shares;
  for (const { productId, qty, refundedQty } of order.items) {
    if (refundedQty === qty) pointsLost += await reverseReview(trx, member, order.id, productId);
  }
  const milestonesLost = await takeBackMilestones(trx, member);
  if (order.status === 'returned') await reverseReferral(trx, referrer, order);
  return { pointsLost, milestonesLost, pointsReversed: lifetimeBefore - member.lifetimePoints };
}
