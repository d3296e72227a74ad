import { aed, sum } from '../../rules/money.js';
import { qtysByItem, refundDestination, refundOf } from '../../rules/returns.js';
import { json, nextSeqOf } from '../db/helpers.js';
import { issueCreditNote } from '../invoices/invoices.js';
import { refundPayment } from '../payments/payments.js';
import { settleShortfall } from '../rewards/redemption.js';
import { takeBackPoints } from '../rewards/refunds.js';
import { creditWallet } from '../wallet/wallet.js';
import { statusChange, updateOrder, updateReturn } from './store.js';

function markRefunded(trx, order, request, { toPaymentAed }, now) {
  const returning = qtysByItem(order, request.items);
  const items = order.items.map((item, index) => ({
    ...item,
    refundedQty: item.refundedQty + returning[index],
  }));
  const isNowReturned =
    order.status === 'delivered' && items.every(({ qty, refundedQty }) => refundedQty === qty);
  return updateOrder(trx, order, {
    items: json(items),
    ...(request.uncollected && { uncollectedAed: aed(sum([order.uncollectedAed, toPaymentAed])) }),
    ...(isNowReturned && statusChange(order, 'returned', now)),
  });
}

const NO_POINTS = { pointsLost: 0, pointsReversed: 0, milestonesLost: [] };

/**
 * Moves the units, points and wallet credit of a request, and returns its figures. Estimates run
 * this and roll it back, so it must not use up a document's number.
 */
export async function applyRefund(trx, locked, placed, request) {
  const { member } = locked;
  const shares = refundOf(placed, request);
  const { toPaymentAed, toWalletAed } = shares;
  const order = await markRefunded(trx, placed, request, shares, member.now);
  const points =
    request.items.length > 0 ? await takeBackPoints(trx, locked, order, shares) : NO_POINTS;

  const destination = refundDestination(order, request);
  const credit = sum([toWalletAed, destination === 'wallet' ? toPaymentAed : 0]);
  const payable = ['card', 'bank'].includes(destination) ? toPaymentAed : 0;
  await creditWallet(trx, member, credit, { reason: 'refund', refId: order.id });
  const payout = await settleShortfall(trx, member, order.id, payable, points.pointsReversed);
  return { toPaymentAed, toWalletAed, ...payout, ...points };
}

/** Refunds a stored request for good, with its card refund and credit note, and returns it. */
export async function refundRequest(trx, locked, order, request) {
  const { now } = locked.member;
  const figures = await applyRefund(trx, locked, order, request);
  const refunded = await updateReturn(trx, request, {
    ...figures,
    milestonesLost: json(figures.milestonesLost),
    status: 'refunded',
    refundedAt: now,
    entryMark: nextSeqOf('point_entries'),
    walletMark: nextSeqOf('wallet_transactions'),
  });
  if (order.paymentRef) await refundPayment(trx, order, refunded.payoutAed, refunded.id);
  await issueCreditNote(trx, order, refunded, now);
  return refunded;
}
