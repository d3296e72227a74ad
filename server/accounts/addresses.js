import { newId } from '../db/helpers.js';
import { againstRule, found } from '../http/errors.js';
import { requireFreshEdit } from '../http/stale-edits.js';

const MAX_ADDRESSES = 20;

/** The default first, then the newest. */
export const listAddresses = (db, userId) =>
  db
    .selectFrom('addresses')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('seq', 'desc')
    .execute();

const ownAddresses = (trx, userId) => trx.updateTable('addresses').where('userId', '=', userId);

const update = async (trx, userId, id, changes) =>
  found(
    await ownAddresses(trx, userId)
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
    'address',
  );

export async function makeDefault(trx, userId, id) {
  await ownAddresses(trx, userId).set({ isDefault: false }).execute();
  return update(trx, userId, id, { isDefault: true });
}

export async function addAddress(trx, userId, { isDefault, ...fields }) {
  const { length: saved } = await listAddresses(trx, userId);
  if (saved >= MAX_ADDRESSES)
    throw againstRule('too_many_addresses', `An account keeps at most ${MAX_ADDRESSES} addresses.`);
  const address = await trx
    .insertInto('addresses')
    .values({ ...fields, userId, id: newId(), isDefault: saved === 0 })
    .returningAll()
    .executeTakeFirstOrThrow();
  return isDefault ? makeDefault(trx, userId, address.id) : address;
}

export async function editAddress(trx, userId, id, edit) {
  const current = found(
    (await listAddresses(trx, userId)).find((one) => one.id === id),
    'address',
  );
  const { isDefault, ...fields } = requireFreshEdit(current, edit);
  const address = Object.keys(fields).length > 0 ? await update(trx, userId, id, fields) : current;
  return isDefault ? makeDefault(trx, userId, id) : address;
}

export const replaceAddress = (trx, userId, id, fields) =>
  editAddress(trx, userId, id, { recipient: null, lat: null, lng: null, ...fields });

export async function removeAddress(trx, userId, id) {
  const removed = await trx
    .deleteFrom('addresses')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('isDefault')
    .executeTakeFirst();
  if (!found(removed, 'address').isDefault) return;
  const [newest] = await listAddresses(trx, userId);
  if (newest) await makeDefault(trx, userId, newest.id);
}

export const eraseAddresses = (trx, userId) =>
  trx.deleteFrom('addresses').where('userId', '=', userId).execute();
