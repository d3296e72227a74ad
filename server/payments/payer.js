import { notify } from '../notifications/notify.js';

/** Tells the shopper about the payment of their order, and returns that order's id. */
export async function notifyPayer(trx, paymentId, code, createdAt, facts) {
  const { userId, orderId, orderNumber } = await trx
    .selectFrom('cardPayments')
    .innerJoin('orders', 'orders.id', 'cardPayments.orderId')
    .select(['orders.userId', 'orderId', 'orders.seq as orderNumber'])
    .where('cardPayments.id', '=', paymentId)
    .executeTakeFirstOrThrow();
  await notify(trx, [{ userId, orderId, code, facts: { orderNumber, ...facts }, createdAt }]);
  return orderId;
}
