import { literal, whereGiven } from '../db/helpers.js';
import { asPage, firstRows, pageOf } from '../db/paging.js';
import { readMember } from './members.js';

export async function listEntries(services, userId, { type, status, cursor }) {
  await readMember(services, userId);
  // Only an order's points are ever pending or void.
  if (type && type !== 'order' && status && status !== 'cleared') return asPage([]);
  // As literals, which the partial indexes need.
  const entries = whereGiven(services.db.selectFrom('pointEntries').selectAll(), {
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

export async function listTierChanges(services, userId, page) {
  await readMember(services, userId);
  return pageOf(tierChanges(services.db), page, { userId });
}
