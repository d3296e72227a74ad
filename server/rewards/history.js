import { literal, whereGiven } from '../db/helpers.js';
import { asPage, firstRows, pageOf } from '../db/paging.js';
import { readShopper } from './shoppers.js';

export async function listEntries(shop, userId, { type, status, cursor }) {
  await readShopper(shop, userId);
  // Only an order's points are ever pending or void.
  if (type && type !== 'order' && status && status !== 'cleared') return asPage([]);
  // As literals, which the partial indexes need.
  const entries = whereGiven(shop.db.selectFrom('pointEntries').selectAll(), {
    type: type && literal(type),
    status: status && literal(status),
  });
  return pageOf(entries, { cursor }, { userId });
}

const tierChanges = (db) => db.selectFrom('tierChanges').selectAll();

/** The last step down if `isDrop`, which only a reversal causes, or else the last step up. */
export const lastTierChange = (db, userId, isDrop) =>
  firstRows(tierChanges(db), { limit: 1 }, { userId })
    .where('cause', isDrop ? '=' : '<>', 'reversal')
    .executeTakeFirst();

export async function listTierChanges(shop, userId, page) {
  await readShopper(shop, userId);
  return pageOf(tierChanges(shop.db), page, { userId });
}
