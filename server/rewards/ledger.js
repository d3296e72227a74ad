// Every function here takes a locked shopper, and keeps its totals in step with the entries.
import { json, newId } from '../db/helpers.js';
import { preparedRow, preparedWrite } from '../db/prepared.js';
import { Journal, saveShoppers } from './journal.js';
import { refreshNextClearing } from './shoppers.js';

const entryRow = ({ userId, now }, { facts = {}, ...entry }) => ({
  userId,
  id: newId(),
  multiplier: 1,
  ...entry,
  facts: json(facts),
  createdAt: now,
});

const inserting = (db, entry) => db.insertInto('pointEntries').values(entry);

const insertEntry = preparedWrite(inserting);

/** Returns nothing if the entry's `onceKey` has been posted before. */
const insertOnce = preparedRow((db, entry) =>
  inserting(db, entry)
    .$if(Boolean(entry.onceKey), (insert) =>
      insert.onConflict((conflict) =>
        conflict.columns(['userId', 'onceKey']).where('onceKey', 'is not', null).doNothing(),
      ),
    )
    .returningAll(),
);

/** Posts an entry that clears at once. `announceAs` is the code of a notification about it. */
export async function postCleared(trx, shopper, { announceAs, ...fields }) {
  const entry = await insertOnce(
    trx,
    entryRow(shopper, { ...fields, status: 'cleared', clearsAt: shopper.now }),
  );
  if (!entry) return undefined;
  const journal = new Journal();
  if (announceAs) journal.announce(announceAs, entry, { points: Math.abs(entry.points) });
  journal.clear(shopper, entry);
  await journal.save(trx, [shopper]);
  return entry;
}

export async function postPending(trx, shopper, fields) {
  await insertEntry(trx, entryRow(shopper, { status: 'pending', ...fields }));
  shopper.pendingPoints += fields.points;
  if (fields.clearsAt) await refreshNextClearing(trx, [shopper]);
  await saveShoppers(trx, [shopper]);
}

async function changePending(trx, shopper, entry, changes) {
  await trx
    .updateTable('pointEntries')
    .set(changes)
    .where('userId', '=', shopper.userId)
    .where('id', '=', entry.id)
    .execute();
  await refreshNextClearing(trx, [shopper]);
  await saveShoppers(trx, [shopper]);
}

export const scheduleClearing = (trx, shopper, entry, clearsAt) =>
  changePending(trx, shopper, entry, { clearsAt });

export function voidPending(trx, shopper, entry, voidReason) {
  shopper.pendingPoints -= entry.points;
  return changePending(trx, shopper, entry, { status: 'void', voidReason });
}

export const entriesOf = (db, userId) =>
  db.selectFrom('pointEntries').selectAll().where('userId', '=', userId);
