import { json, whereGiven } from '../db/helpers.js';
import { found } from '../http/errors.js';
import { notify } from '../notifications/notify.js';

/** With `userId`, someone else's order is missing. */
export const readOrder = async (db, id, userId) =>
  found(
    await whereGiven(db.selectFrom('orders').selectAll(), { id, userId }).executeTakeFirst(),
    'order',
  );

export const updateOrder = (trx, { id }, changes) =>
  trx
    .updateTable('orders')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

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
  await erase('orders', { addressSnapshot: null, note: null });
  await erase('returnRequests', { reason: '', iban: null, photoIds: [] });
  await erase('reviews', { text: null, photoIds: [] });
}
