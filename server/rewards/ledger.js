// Every function here takes a locked shopper, and keeps its totals in step with the entries.
import { sql } from 'kysely';
import { json, newId } from '../db/helpers.js';
import { param, params, prepared } from '../db/prepared.js';
import { Journal, saveMembers } from './journal.js';
import { refreshNextClearing } from './settling.js';

const entryRow = ({ userId, now, terms }, { facts = {}, ...entry }) => ({
  userId,
  id: newId(),
  multiplier: 1,
  termsId: terms.id,
  ...entry,
  facts: json(facts),
  createdAt: now,
});

// Every checkout runs this, so the entry and the account's totals go in one statement.
const insertPending = prepared((db, columns) =>
  db
    .with('posted', () => db.insertInto('pointEntries').values(params(columns)))
    .updateTable('rewardAccounts')
    .set(params(['pendingPoints', 'nextClearsAt']))
    .where('userId', '=', param('userId')),
);

/** Returns nothing if the entry's `onceKey` has been posted before. */
const insertOnce = (db, entry) =>
  db
    .insertInto('pointEntries')
    .values(entry)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'onceKey']).where('onceKey', 'is not', null).doNothing(),
    )
    .returningAll()
    .executeTakeFirst();

/** Posts an entry that clears at once, unless it is for no points. `announceAs` is a notification's code. */
export async function postCleared(trx, member, { announceAs, ...fields }) {
  if (fields.points === 0) return undefined;
  const entry = await insertOnce(
    trx,
    entryRow(member, { ...fields, status: 'cleared', clearsAt: member.now }),
  );
  if (!entry) return undefined;
  const journal = new Journal();
  const facts = { points: Math.abs(entry.points), amountAed: entry.facts.amountAed };
  if (announceAs) journal.announce(announceAs, entry, facts);
  journal.clear(member, entry);
  await journal.save(trx, [member]);
  return entry;
}

export async function postPending(trx, member, { clearsAt = null, reason = null, ...fields }) {
  const entry = entryRow(member, { status: 'pending', clearsAt, reason, ...fields });
  member.pendingPoints += entry.points;
  if (clearsAt && !(member.nextClearsAt && member.nextClearsAt < clearsAt))
    member.nextClearsAt = clearsAt;
  const { pendingPoints, nextClearsAt } = member;
  await insertPending(trx, { ...entry, pendingPoints, nextClearsAt }, Object.keys(entry));
  return entry;
}

async function changePending(trx, member, entry, changes) {
  await trx
    .updateTable('pointEntries')
    .set(changes)
    .where('userId', '=', member.userId)
    .where('id', '=', entry.id)
    .execute();
  await refreshNextClearing(trx, [member]);
  await saveMembers(trx, [member]);
}

export const scheduleClearing = (trx, member, entry, clearsAt) =>
  changePending(trx, member, entry, { clearsAt });

export function voidPending(trx, member, entry, voidReason, facts = entry.facts) {
  member.pendingPoints -= entry.points;
  return changePending(trx, member, entry, {
    status: 'void',
    voidReason,
    voidedAt: member.now,
    facts: json(facts),
  });
}

export const entriesOf = (db, userId) =>
  db.selectFrom('pointEntries').selectAll().where('userId', '=', userId);

/** Selects, for each entry, what is left of its points after its reversals. */
export const pointsLeft = sql`(point_entries.points + coalesce((
  select sum(reversal.points) from point_entries reversal
  where (reversal.user_id, reversal.reverses_id) = (point_entries.user_id, point_entries.id)
), 0))::bigint`.as('pointsLeft');
