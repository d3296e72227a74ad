// An estimate is the real refund, run and rolled back, so the two cannot differ.
import { isPositive } from '../../rules/money.js';
import { refundDestination, refundTotal, refundableDeliveryFee } from '../../rules/returns.js';
import { RETURN_STEPS, openStatuses } from '../../rules/statuses.js';
import { rehearse } from '../db/helpers.js';
import { lockWithReferrer } from '../rewards/referrals.js';
import { applyRefund } from './refunds.js';
import { draftOwnReturn } from './returns.js';
import { readOrder, readReturn, returnsOf } from './store.js';

export function asEstimate(order, request, figures) {
  const { toPaymentAed, toWalletAed, shortfallAed, payoutAed, pointsLost, milestonesLost } =
    figures;
  return {
    refundAed: refundTotal(figures),
    deliveryFeeAed: request.deliveryFeeAed,
    destination: refundDestination(order, request),
    toPaymentAed,
    toWalletAed,
    shortfallAed,
    payoutAed,
    pointsLost,
    milestonesLost,
  };
}

const rehearseLocked = ({ db, clock }, userId, work) =>
  rehearse(db, async (trx) => work(trx, await lockWithReferrer(trx, clock, userId)));

async function tryRefund(trx, locked, request) {
  const order = await readOrder(trx, request.orderId);
  return asEstimate(order, request, await applyRefund(trx, locked, order, request));
}

// Those of other orders count too: they can take the points that this one would fall short of.
const openReturnsOf = (db, userId) =>
  db
    .selectFrom('returnRequests')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', 'in', openStatuses(RETURN_STEPS))
    .orderBy('seq')
    .execute();

/** What a new request would move, once the shopper's open returns have been refunded. */
export const estimateNewReturn = (services, userId, orderId, form) =>
  rehearseLocked(services, userId, async (trx, locked) => {
    const order = await readOrder(trx, orderId, userId);
    const draft = await draftOwnReturn(trx, locked.member, order, form);
    const earlier = await openReturnsOf(trx, userId);
    for (const request of earlier) await tryRefund(trx, locked, request);
    const estimate = await tryRefund(trx, locked, { ...draft, orderId });
    return { ...estimate, openReturns: earlier.length };
  });

/** What refunding an open request now would move: as it is, and with the delivery fee added. */
export async function estimateOpenReturn(services, { id, userId, orderId }) {
  const { db } = services;
  const estimateWith = (changes) =>
    rehearseLocked(services, userId, async (trx, locked) => {
      const request = await readReturn(trx, id);
      return request.status in RETURN_STEPS
        ? tryRefund(trx, locked, { ...request, ...changes })
        : null;
    });
  const fee = refundableDeliveryFee(await readOrder(db, orderId), await returnsOf(db, orderId));
  return {
    estimate: await estimateWith({}),
    estimateWithFee: isPositive(fee) ? await estimateWith({ deliveryFeeAed: fee }) : null,
  };
}
