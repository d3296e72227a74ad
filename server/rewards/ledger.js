// Every function here takes a locked shopper, and keeps its totals in step with the entries.
import { json, newId } from '../db/helpers.js';
import { params, prepared } from '../db/prepared.js';
import { Journal, saveMembers } from './journal.js';
import { refreshNextClearing } from './members.js';

const entryRow = ({ userId, now }, { facts = {}, ...entry }) => ({
  userId,
  id: newId(),
  multiplier: 1,
  ...entry,
  facts: json(facts),
  createdAt: now,
});

const insertColumns = prepared((db, columns) =>
  db.insertInto('pointEntries').values(params(columns)),
);

const insertEntry = (db, entry) =>
  insertColumns(
    db,
    entry,
    Object.keys(entry).filter((column) => entry[column] !== undefined),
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

/** Posts an entry that clears at once. `announceAs` is the code of a notification about it. */
export async function postCleared(trx, member, { announceAs, ...fields }) {
  const entry = await insertOnce(
    trx,
    entryRow(member, { ...fields, status: 'cleared', clearsAt: member.now }),
  );
  if (!entry) return undefined;
  const journal = new Journal();
  if (announceAs) journal.announce(announceAs, entry, { points: Math.abs(entry.points) });
  journal.clear(member, entry);
  await journal.save(trx, [member]);
  return entry;
}

export async function postPending(trx, member, fields) {
  await insertEntry(trx, entryRow(member, { status: 'pending', ...fields }));
  member.pendingPoints += fields.points;
  if (fields.clearsAt) await refreshNextClearing(trx, [member]);
  await saveMembers(trx, [member]);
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

export function voidPending(trx, member, entry, voidReason) {
  member.pendingPoints -= entry.points;
  return changePending(trx, member, entry, { status: 'void', voidReason });
}

export const entriesOf = (db, userId) =>
  db.selectFrom('pointEntries').selectAll().where('userId', '=', userId);
