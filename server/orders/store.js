import { json, whereGiven } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { found } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { lockWithReferrer } from '../rewards/referrals.js';

const readRow = (table, what) => async (db, id, userId) =>
  found(
    await whereGiven(db.selectFrom(table).selectAll(), { id, userId }).executeTakeFirst(),
    what,
  );

const updateRow =
  (table) =>
  (trx, { id }, changes) =>
    trx
      .updateTable(table)
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();

// Each takes (db, id, userId?). With `userId`, someone else's record is missing.
export const readOrder = readRow('orders', 'order');
export const readReturn = readRow('returnRequests', 'return');
export const readReview = readRow('reviews', 'review');

export const updateOrder = updateRow('orders');
export const updateReturn = updateRow('returnRequests');
export const updateReview = updateRow('reviews');

/** Locks an order's shopper and their referrer for a member of staff, then reads the order. */
export async function lockForStaff(trx, clock, staff, orderId) {
  const { userId } = await readOrder(trx, orderId);
  requireSomeoneElse(staff, userId);
  const locked = await lockWithReferrer(trx, clock, userId);
  return { locked, order: await readOrder(trx, orderId) };
}

export const notifyAboutOrder = (trx, { userId, id, seq }, code, createdAt, facts) =>
  notify(trx, [{ userId, orderId: id, code, facts: { orderNumber: seq, ...facts }, createdAt }]);

export const statusChange = (order, status, at) => ({
  status,
  timeline: json([...order.timeline, { status, at }]),
});

export const returnsOf = (db, orderId) =>
  db
    .selectFrom('returnRequests')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('seq')
    .execute();

/** Leaves a deleted account's orders with their figures and nothing personal. */
export async function anonymiseOrders(trx, userId) {
  const erase = (table, changes) =>
    trx.updateTable(table).set(changes).where('userId', '=', userId).execute();
  await erase('orders', {
    addressSnapshot: null,
    note: null,
    staffNote: null,
    trackingNumber: null,
  });
  await erase('returnRequests', {
    reason: '',
    iban: null,
    photoIds: [],
    staffNote: null,
    transferReference: null,
  });
  await erase('reviews', { text: null, photoIds: [] });
  for (const table of ['reviewReports', 'blockedAuthors'])
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
}
