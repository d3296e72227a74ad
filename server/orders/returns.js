// The three ways in which a return request starts.
import { v5 as idFromName } from 'uuid';
import { isPositive } from '../../rules/money.js';
import {
  RETURN_WINDOW_DAYS,
  qtysByItem,
  refundTotal,
  refundableDeliveryFee,
  returnDeadline,
  unclaimedQtys,
} from '../../rules/returns.js';
import { UNSHIPPED_STATUSES } from '../../rules/statuses.js';
import { json } from '../db/helpers.js';
import { againstRule, conflict } from '../http/errors.js';
import { attachPhotos } from '../media/photos.js';
import { refundRequest } from './refunds.js';
import { lockForStaff, notifyAboutOrder, readOrder, returnsOf } from './store.js';

/** Whether `lines` name only `record.items`, and no more of each than `limits` allow. */
export const fitsWithin = (record, lines, limits) =>
  lines.every((line) => record.items.some(({ productId }) => productId === line.productId)) &&
  qtysByItem(record, lines).every((qty, index) => qty <= limits[index]);

export function claimDeliveryFee(order, requests) {
  const fee = refundableDeliveryFee(order, requests);
  if (!isPositive(fee))
    throw againstRule('no_delivery_fee', 'This order has no delivery fee left to give back.');
  return fee;
}

/** A request that is not stored yet, for units and a fee that no other request has claimed. */
async function draftRequest(trx, order, form) {
  const { items: lines, iban, withDeliveryFee } = form;
  const requests = await returnsOf(trx, order.id);
  if (requests.length > (form.returnsSeen ?? Infinity))
    throw conflict('returns_changed', 'This order has a return that you have not seen.');
  if (!fitsWithin(order, lines, unclaimedQtys(order, requests))) {
    throw againstRule(
      'not_returnable',
      'These units are not in the order, or are in another return.',
    );
  }
  const qtys = qtysByItem(order, lines);
  const items = order.items
    .map(({ productId, titleEn, titleAr, imageId }, index) => ({
      productId,
      titleEn,
      titleAr,
      imageId,
      qty: qtys[index],
    }))
    .filter(({ qty }) => qty > 0);
  const isCash = order.payMethod === 'cod';
  const toBank = Boolean(isCash && order.deliveredAt && (iban || form.toBank));
  const deliveryFeeAed = withDeliveryFee ? claimDeliveryFee(order, requests) : '0.00';
  return {
    // A card refund is known by this id, so the same request made again after a restore pays once.
    id: idFromName(`${requests.length} ${qtys} ${deliveryFeeAed}`, order.id),
    items,
    deliveryFeeAed,
    iban: toBank ? iban : null,
    toBank,
    uncollected: isCash && !order.deliveredAt,
  };
}

const insertRequest = (trx, { userId, now }, order, { items, ...fields }) =>
  trx
    .insertInto('returnRequests')
    .values({
      userId,
      orderId: order.id,
      items: json(items),
      photoIds: [],
      createdAt: now,
      ...fields,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

function requireDelivered(order) {
  if (!order.deliveredAt)
    throw againstRule('not_delivered', 'Only a delivered order can be returned.');
}

export function draftOwnReturn(trx, { now }, order, form) {
  requireDelivered(order);
  if (now >= returnDeadline(order.deliveredAt)) {
    throw againstRule(
      'return_window_closed',
      `Returns close ${RETURN_WINDOW_DAYS} days after delivery.`,
    );
  }
  return draftRequest(trx, order, form);
}

export async function requestReturn(trx, member, orderId, form) {
  const { reason, photoIds } = form;
  const order = await readOrder(trx, orderId, member.userId);
  const draft = await draftOwnReturn(trx, member, order, form);
  await attachPhotos(trx, member.userId, photoIds);
  return insertRequest(trx, member, order, { ...draft, status: 'requested', reason, photoIds });
}

async function insertStaffRequest(trx, member, order, kind, form) {
  const draft = await draftRequest(trx, order, form);
  const fields = { ...draft, kind, status: 'approved', reason: form.reason };
  return insertRequest(trx, member, order, fields);
}

/** A return that staff start, at any time after delivery. It needs no approval. */
export async function startReturn(trx, clock, staff, orderId, form) {
  const { locked, order } = await lockForStaff(trx, clock, staff, orderId);
  const { member } = locked;
  if (member.closed) throw conflict('account_closed', 'This account has been deleted.');
  requireDelivered(order);
  const request = await insertStaffRequest(trx, member, order, 'staff', form);
  await notifyAboutOrder(trx, order, 'return_started', member.now);
  return request;
}

/** Takes units off an order that has not shipped. They were not on the shelf, so none is restocked. */
export async function takeUnitsOff(trx, clock, staff, orderId, form) {
  const { locked, order } = await lockForStaff(trx, clock, staff, orderId);
  const { status } = order;
  if (!UNSHIPPED_STATUSES.includes(status))
    throw conflict('status_changed', `It is ${status} now, and keeps its units.`, { status });
  if (form.items.length === 0)
    throw againstRule('no_units_chosen', 'Choose the units that cannot be supplied.');
  const request = await insertStaffRequest(trx, locked.member, order, 'unsupplied', form);
  if (unclaimedQtys(order, await returnsOf(trx, orderId)).every((qty) => qty === 0))
    throw againstRule('nothing_left', 'Nothing would be left to ship: cancel the order instead.');
  const refunded = await refundRequest(trx, locked, order, request);
  const facts = { amountAed: refundTotal(refunded) };
  await notifyAboutOrder(trx, order, 'order_reduced', locked.member.now, facts);
  return refunded;
}
