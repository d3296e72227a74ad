import { literal, ownPageOf } from '../db/helpers.js';
import { entriesOf } from './ledger.js';
import { readShopper } from './shoppers.js';

export async function listEntries(shop, userId, { type, status, cursor }) {
  await readShopper(shop, userId);
  const entries = entriesOf(shop.db, userId)
    .$if(Boolean(type), (query) => query.where('type', '=', literal(type)))
    .$if(Boolean(status), (query) => query.where('status', '=', literal(status)));
  return ownPageOf(entries, { cursor });
}

export const tierChangesOf = (db, userId) =>
  db.selectFrom('tierChanges').selectAll().where('userId', '=', userId);

export async function listTierChanges(shop, userId, page) {
  await readShopper(shop, userId);
  return ownPageOf(tierChangesOf(shop.db, userId), page);
}
