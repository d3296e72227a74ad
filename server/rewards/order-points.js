import { clearingTime } from '../../rules/standing.js';
import { literal } from '../db/helpers.js';
import { entriesOf, postPending, scheduleClearing, voidPending } from './ledger.js';
import { awardMilestone } from './milestones.js';
import { reverseEntry } from './reversals.js';
import { termsOfOrder } from './terms.js';

/** An order has at most one entry that is not void, and none if it earns nothing. */
const liveEntry = (trx, { userId, id }) =>
  entriesOf(trx, userId)
    .where('orderId', '=', id)
    .where('type', '=', literal('order'))
    .where('status', '<>', literal('void'))
    .executeTakeFirst();

const orderFacts = (order) => ({ orderNumber: order.seq });

async function postForOrder(trx, member, order, { points, facts, ...rest }) {
  if (points === 0) return;
  await postPending(trx, member, {
    type: 'order',
    points,
    multiplier: order.tierMultiplier,
    orderId: order.id,
    termsId: order.termsId,
    facts: { ...orderFacts(order), ...facts },
    ...rest,
  });
}

export const postOrderPoints = (trx, member, order) =>
  postForOrder(trx, member, order, { points: order.points });

/** For a delivery: dates the order's points, and posts the milestone that it reaches. */
export async function startClearing(trx, member, order) {
  const terms = await termsOfOrder(trx, member, order);
  const clearsAt = clearingTime(terms, member.now, order.tier, member.tier);
  const entry = await liveEntry(trx, order);
  if (entry) await scheduleClearing(trx, member, entry, clearsAt);
  await awardMilestone(trx, member, order, { terms, clearsAt });
}

export async function voidOrderPoints(trx, member, order) {
  const entry = await liveEntry(trx, order);
  if (entry) await voidPending(trx, member, entry, 'order_cancelled');
}

/** Leaves an order with `pointsKept` after a refund. `refundedQtys` goes on the receipt. */
export async function reduceOrderPoints(
  trx,
  member,
  order,
  { pointsKept, pointsLost, refundedQtys },
) {
  const entry = await liveEntry(trx, order);
  const facts = { ...orderFacts(order), refundedQtys };
  if (entry?.status === 'pending') {
    await voidPending(
      trx,
      member,
      entry,
      order.deliveredAt ? 'items_returned' : 'items_unsupplied',
    );
    const { clearsAt } = entry;
    await postForOrder(trx, member, order, {
      points: pointsKept,
      clearsAt,
      reason: 'kept_after_return',
      facts,
    });
  } else if (pointsLost > 0) {
    await reverseEntry(trx, member, entry, {
      points: pointsLost,
      reason: 'items_returned',
      facts,
    });
  }
}
