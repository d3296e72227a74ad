// Every change to an order is made under its shopper's lock.
import { remainderOf } from '../../rules/returns.js';
import { cancelReasons, orderSteps, shopperMayCancel } from '../../rules/statuses.js';
import { restock } from '../catalogue/stock.js';
import { nextSeqOf } from '../db/helpers.js';
import { againstRule, requireStep } from '../http/errors.js';
import { requireFreshEdit } from '../http/stale-edits.js';
import { issueCreditNote, issueInvoice } from '../invoices/invoices.js';
import {
  cancelPayment,
  capturePayment,
  requireCaptured,
  withCardStates,
} from '../payments/payments.js';
import { startClearing, voidOrderPoints } from '../rewards/order-points.js';
import { awardReferral } from '../rewards/referrals.js';
import { creditWallet } from '../wallet/wallet.js';
import { noteCashParcel } from './cash.js';
import {
  lockForStaff,
  notifyAboutOrder,
  readOrder,
  returnsOf,
  statusChange,
  updateOrder,
} from './store.js';

/** What each status does besides, given what staff entered. Each returns its changes to the order. */
const EFFECTS = {
  async paid(trx, order, { member }) {
    // A card order is invoiced when the bank confirms its capture.
    if (order.paymentRef) await capturePayment(trx, order);
    else await issueInvoice(trx, order.id, member.now);
  },

  async shipped(trx, order, { member }, { courier, trackingNumber }) {
    if (order.paymentRef) await requireCaptured(trx, order);
    await issueInvoice(trx, order.id, member.now);
    return { courier, trackingNumber };
  },

  async delivered(trx, order, { member, referrer }) {
    await startClearing(trx, member, order);
    await awardReferral(trx, referrer, order);
    await noteCashParcel(trx, order, { refused: false });
    return { deliveredAt: member.now, deliveredMark: nextSeqOf('point_entries') };
  },

  async cancelled(trx, order, { member }, { reason, note }) {
    const reasons = cancelReasons(order.status);
    const cancelReason = reason ?? reasons[0];
    if (!reasons.includes(cancelReason))
      throw againstRule('cancel_reason_invalid', `Give one of: ${reasons.join(', ')}.`);
    const remainder = remainderOf(order, await returnsOf(trx, order.id));
    await voidOrderPoints(trx, member, order);
    await creditWallet(trx, member, remainder.toWalletAed, { reason: 'refund', refId: order.id });
    if (order.paymentRef) await cancelPayment(trx, order);
    if (cancelReason === 'refused') await noteCashParcel(trx, order, { refused: true });
    await issueCreditNote(trx, order, remainder, member.now);
    await restock(trx, remainder.items);
    return { cancelReason, staffNote: note };
  },
};

async function moveOrder(trx, order, locked, { status, ...details }) {
  const { now } = locked.member;
  // The shopper hears that a card order is paid once the bank has confirmed it.
  const awaitsBank = status === 'paid' && order.paymentRef;
  if (!awaitsBank) await notifyAboutOrder(trx, order, `order_${status}`, now);
  const changes = await EFFECTS[status](trx, order, locked, details);
  return updateOrder(trx, order, { ...changes, ...statusChange(order, status, now) });
}

export async function cancelOwnOrder(trx, member, orderId) {
  const [order] = await withCardStates(trx, [await readOrder(trx, orderId, member.userId)]);
  const steps = shopperMayCancel(order) ? orderSteps(order.payMethod) : {};
  requireStep(steps, order.status, 'cancelled');
  return moveOrder(trx, order, { member }, { status: 'cancelled', reason: 'shopper' });
}

export async function advanceOrder(trx, clock, staff, orderId, change) {
  const { locked, order } = await lockForStaff(trx, clock, staff, orderId);
  requireStep(orderSteps(order.payMethod), order.status, change.status);
  return moveOrder(trx, order, locked, change);
}

/** Adds or corrects the courier and tracking number of an order that is on its way. */
export async function changeTracking(trx, clock, staff, orderId, edit) {
  const { order } = await lockForStaff(trx, clock, staff, orderId);
  requireStep({ shipped: ['shipped'] }, order.status, 'shipped');
  return updateOrder(trx, order, { status: order.status, ...requireFreshEdit(order, edit) });
}
