// Every change to an order is made under its shopper's lock.
import { orderSteps } from '../../rules/statuses.js';
import { restock } from '../catalogue/stock.js';
import { requireSomeoneElse } from '../http/access.js';
import { conflict, requireStep } from '../http/errors.js';
import { cancelPayment, capturePayment, readPayment } from '../payments/payments.js';
import { startClearing, voidOrderPoints } from '../rewards/order-points.js';
import { awardReferral, lockWithReferrer } from '../rewards/referrals.js';
import { creditWallet } from '../wallet/wallet.js';
import { notifyAboutOrder, readOrder, statusChange, updateOrder } from './store.js';

const EFFECTS = {
  async paid(trx, order) {
    if (order.paymentRef) await capturePayment(trx, order);
  },

  async shipped(trx, order) {
    if (order.paymentRef && (await readPayment(trx, order)).status !== 'captured') {
      throw conflict('capture_pending', 'The bank has not confirmed the payment yet.');
    }
  },

  async delivered(trx, order, { member, referrer }) {
    await startClearing(trx, member, order);
    await awardReferral(trx, referrer, order);
    return { deliveredAt: member.now };
  },

  async cancelled(trx, order, { member }) {
    await voidOrderPoints(trx, member, order);
    await creditWallet(trx, member, order.walletUsed, { reason: 'refund', refId: order.id });
    if (order.paymentRef) await cancelPayment(trx, order);
    await restock(trx, order.items);
  },
};

async function moveOrder(trx, order, status, locked, steps) {
  requireStep(steps, order.status, status);
  const { now } = locked.member;
  await notifyAboutOrder(trx, order, `order_${status}`, now);
  const changes = await EFFECTS[status](trx, order, locked);
  return updateOrder(trx, order, { ...changes, ...statusChange(order, status, now) });
}

const SHOPPER_STEPS = { placed: ['cancelled'] };

export async function cancelOwnOrder(trx, member, orderId) {
  return moveOrder(
    trx,
    await readOrder(trx, orderId, member.userId),
    'cancelled',
    { member },
    SHOPPER_STEPS,
  );
}

export async function advanceOrder(trx, clock, staff, orderId, status) {
  const { userId } = await readOrder(trx, orderId);
  requireSomeoneElse(staff, userId);
  const locked = await lockWithReferrer(trx, clock, userId);
  const order = await readOrder(trx, orderId);
  return moveOrder(trx, order, status, locked, orderSteps(order.payMethod));
}
