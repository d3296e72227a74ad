import { aed, sum } from '../../rules/money.js';
import { RETURN_WINDOW_DAYS, returnDeadline } from '../../rules/returns.js';
import { RETURN_STEPS } from '../../rules/statuses.js';
import { json, newId, nextSeqOf, rehearse } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { againstRule, conflict, found, requireStep } from '../http/errors.js';
import { attachPhotos } from '../media/photos.js';
import { lockWithReferrer } from '../rewards/referrals.js';
import { notifyAboutOrder, readOrder, returnsOf } from './store.js';
import {
  namesOtherProduct,
  qtysByItem,
  refundDestination,
  refundRequest,
  restockReturn,
} from './refunds.js';

export const withRefundTotal = (figures) => ({
  ...figures,
  refundAed: figures.toPaymentAed && aed(sum([figures.toPaymentAed, figures.toWalletAed])),
});

/** The units of each item that no live request has claimed. */
export function returnableQtys(order, requests) {
  const claimed = requests
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ items }) => items);
  return qtysByItem(order, claimed).map((qty, index) => order.items[index].qty - qty);
}

async function draftRequest(trx, { now }, order, { items: asked, iban }) {
  if (!order.deliveredAt)
    throw againstRule('not_delivered', 'Only a delivered order can be returned.');
  if (now >= returnDeadline(order.deliveredAt)) {
    throw againstRule(
      'return_window_closed',
      `Returns close ${RETURN_WINDOW_DAYS} days after delivery.`,
    );
  }
  const returnable = returnableQtys(order, await returnsOf(trx, order.id));
  const qtys = qtysByItem(order, asked);
  if (namesOtherProduct(order, asked) || qtys.some((qty, index) => qty > returnable[index])) {
    throw againstRule(
      'not_returnable',
      'These units are not in the order, or are in another return.',
    );
  }
  const items = order.items
    .map(({ productId, titleEn, titleAr, imageId }, index) => ({
      productId,
      titleEn,
      titleAr,
      imageId,
      qty: qtys[index],
    }))
    .filter(({ qty }) => qty > 0);
  return { items, iban: order.payMethod === 'cod' ? iban : null };
}

export async function requestReturn(trx, member, orderId, form) {
  const { userId } = member;
  const { items, iban } = await draftRequest(
    trx,
    member,
    await readOrder(trx, orderId, userId),
    form,
  );
  const { reason, photoIds } = form;
  await attachPhotos(trx, userId, photoIds);
  return trx
    .insertInto('returnRequests')
    .values({
      userId,
      id: newId(),
      orderId,
      status: 'requested',
      items: json(items),
      reason,
      photoIds,
      iban,
      toBank: Boolean(iban),
      createdAt: member.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

const asEstimate = (figures, order, request) => ({
  ...withRefundTotal(figures),
  destination: refundDestination(order, request),
});

/** What refunding the request that `findRequest` gives would move now: the real refund, undone. */
const estimate = ({ db, clock }, userId, orderId, findRequest) =>
  rehearse(db, async (trx) => {
    const locked = await lockWithReferrer(trx, clock, userId);
    const order = await readOrder(trx, orderId, userId);
    const request = await findRequest(trx, locked.member, order);
    if (!request) return null;
    return asEstimate(await refundRequest(trx, locked, order, request), order, request);
  });

export const estimateNewReturn = (services, userId, orderId, form) =>
  estimate(services, userId, orderId, (trx, member, order) =>
    draftRequest(trx, member, order, form),
  );

const readReturn = async (db, id) =>
  found(
    await db.selectFrom('returnRequests').selectAll().where('id', '=', id).executeTakeFirst(),
    'return',
  );

/** Null once the request is refunded or rejected. */
export const estimateOpenReturn = (services, { id, userId, orderId }) =>
  estimate(services, userId, orderId, async (trx) => {
    const request = await readReturn(trx, id);
    return request.status in RETURN_STEPS && request;
  });

/** Staff make a bank transfer from the estimate, so the books must record that same amount. */
function requireAsSeen(figures, expected) {
  if (Object.entries(expected).some(([name, amount]) => figures[name] !== amount)) {
    const message = `The refund has changed: ${figures.payoutAed} AED is now due to the card or bank.`;
    throw conflict('refund_changed', message, figures);
  }
}

export async function decideReturn(trx, clock, staff, id, { status, note, unfit, expected }) {
  const { userId, orderId } = await readReturn(trx, id);
  requireSomeoneElse(staff, userId);
  const locked = await lockWithReferrer(trx, clock, userId);
  const { now } = locked.member;
  const request = await readReturn(trx, id);
  requireStep(RETURN_STEPS, request.status, status);
  const order = await readOrder(trx, orderId);
  await notifyAboutOrder(trx, order, `return_${status}`, now);

  const changes = { status, staffNote: note };
  if (status === 'refunded') {
    const figures = await refundRequest(trx, locked, order, request);
    if (expected) requireAsSeen(asEstimate(figures, order, request), expected);
    Object.assign(changes, figures, {
      refundedAt: now,
      entryMark: nextSeqOf('point_entries'),
      walletMark: nextSeqOf('wallet_transactions'),
    });
    await restockReturn(trx, request, unfit);
  }
  return trx
    .updateTable('returnRequests')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
