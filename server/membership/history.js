import { ENTRY_TYPES, countsTowardTier } from '../../rules/points.js';
import { literal, whereGiven } from '../db/helpers.js';
import { asPage, firstRows, pageOf } from '../db/paging.js';
import { readMember } from '../rewards/members.js';

const EVER_PENDING = ['order', 'campaign'];
const SPENDING = ENTRY_TYPES.filter((type) => !countsTowardTier(type));

// Constants are written as literals here, which the partial indexes need.
export const EFFECTS = {
  added: (entries) => entries.where('points', '>', literal(0)),
  deducted: (entries) => entries.where('points', '<', literal(0)),
  tier: (entries) => entries.where('type', 'not in', SPENDING),
};

export async function listEntries(services, userId, { type, status, effect, cursor }) {
  await readMember(services, userId);
  if (type && !EVER_PENDING.includes(type) && status && status !== 'cleared') return asPage([]);
  const entries = whereGiven(services.db.selectFrom('pointEntries').selectAll(), {
    type: type && literal(type),
    status: status && literal(status),
  });
  return pageOf(effect ? EFFECTS[effect](entries) : entries, { cursor }, { userId });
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
