import { returnDeadline } from '../../rules/returns.js';
import { readPayment } from '../payments/payments.js';
import { entriesOf } from '../rewards/ledger.js';
import { withMaskedIban } from '../rewards/schemas.js';
import { readMember } from '../rewards/members.js';
import { returnsOf } from './store.js';
import { returnableQtys, withRefundTotal } from './returns.js';
import { unreviewedItems } from './reviews.js';

export const orderReply = (order) => ({ number: order.seq, ...order });

export const returnReply = (request) => ({
  ...withRefundTotal(request),
  itemIds: request.items.map(({ productId }) => productId),
});

export const ownReturnReply = (request) => withMaskedIban(returnReply(request));

/** An order with its points, returns and payment, and what can still be done with each item. */
export async function describeOrder(services, order) {
  const { db } = services;
  const { id, userId, deliveredAt } = order;
  const { now } = await readMember(services, userId);
  const [pointEntries, returns, unreviewed, card] = await Promise.all([
    entriesOf(db, userId).where('orderId', '=', id).execute(),
    returnsOf(db, id),
    unreviewedItems(db, userId, [order]),
    order.paymentRef && readPayment(db, order),
  ]);
  const returnUntil =
    deliveredAt && now < returnDeadline(deliveredAt) ? returnDeadline(deliveredAt) : null;
  const returnable = returnableQtys(order, returns);
  const items = order.items.map((item, index) => ({
    ...item,
    returnableQty: returnUntil ? returnable[index] : 0,
    canReview: unreviewed.some(({ productId }) => productId === item.productId),
  }));
  return {
    ...orderReply(order),
    items,
    returnUntil,
    card,
    pointEntries: pointEntries.sort((a, b) => a.seq - b.seq),
    returns: returns.map(ownReturnReply),
  };
}
