// Orders and returns as the API gives them.
import {
  refundDestination,
  refundTotal,
  returnDeadline,
  unclaimedQtys,
} from '../../rules/returns.js';
import { readInvoice } from '../invoices/invoices.js';
import { followUpPayment } from '../payments/actions.js';
import { readPayment, withCardStates } from '../payments/payments.js';
import { withCardRefunds } from '../payments/refunds.js';
import { entriesOf } from '../rewards/ledger.js';
import { readMember } from '../rewards/members.js';
import { withMaskedIban } from '../rewards/schemas.js';
import { readSettings } from '../settings/settings.js';
import { unreviewedItems } from './reviews/writing.js';
import { readOrder, returnsOf } from './store.js';

export const orderReply = (order) => ({ number: order.seq, ...order });

export const returnReply = (request) => ({
  ...request,
  refundAed: request.toPaymentAed && refundTotal(request),
  itemIds: request.items.map(({ productId }) => productId),
});

export const ownReturnReply = (request) => withMaskedIban(returnReply(request));

/** Adds where the card stands: the charge, and the refund of an order that was cancelled. */
const withCards = async (db, orders) => withCardRefunds(db, await withCardStates(db, orders));

export const orderPage = async (db, page) => ({
  ...page,
  items: await withCards(db, page.items.map(orderReply)),
});

/** Adds where the refund of each request stands. They carry their order's `payMethod`. */
export const withRefundStates = async (db, requests) =>
  (await withCardRefunds(db, requests)).map((request) => ({
    ...request,
    destination: refundDestination(request, request),
    cardState: request.cardRefund?.cardState ?? null,
  }));

/** Tells the acquirer of a committed change, so that the reply can say how it answered. */
export async function afterOrderChange(services, order) {
  await followUpPayment(services, order);
  return (await withCards(services.db, [order]))[0];
}

export async function afterReturnChange(services, request) {
  const { payMethod, paymentRef } = await readOrder(services.db, request.orderId);
  await followUpPayment(services, { paymentRef });
  return (await withRefundStates(services.db, [{ ...request, payMethod }]))[0];
}

async function returnInstructions(db, requests) {
  if (!requests.some(({ status, items }) => status === 'approved' && items.length > 0)) return {};
  const { returnInstructionsEn, returnInstructionsAr } = await readSettings(db);
  return { returnInstructionsEn, returnInstructionsAr };
}

/** An order with its points, returns, payment and invoice, and what can be done with each item. */
export async function describeOrder(services, stored) {
  const { db } = services;
  const { id, userId, deliveredAt, payMethod } = stored;
  const { now } = await readMember(services, userId);
  const [[order], pointEntries, requests, unreviewed, card, invoice] = await Promise.all([
    withCards(db, [stored]),
    entriesOf(db, userId).where('orderId', '=', id).execute(),
    returnsOf(db, id),
    unreviewedItems(db, userId, [stored]),
    stored.paymentRef && readPayment(db, stored),
    readInvoice(db, id),
  ]);
  const returnUntil =
    deliveredAt && now < returnDeadline(deliveredAt) ? returnDeadline(deliveredAt) : null;
  const unclaimed = unclaimedQtys(order, requests);
  const items = order.items.map((item, index) => ({
    ...item,
    returnableQty: returnUntil ? unclaimed[index] : 0,
    canReview: unreviewed.some(({ productId }) => productId === item.productId),
  }));
  const returns = requests.map((request) => ownReturnReply({ ...request, payMethod }));
  return {
    ...orderReply(order),
    ...(await returnInstructions(db, requests)),
    items,
    returnUntil,
    card,
    invoice,
    pointEntries: pointEntries.sort((a, b) => a.seq - b.seq),
    returns: await withRefundStates(db, returns),
  };
}
