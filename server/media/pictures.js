import { Mutex } from 'async-mutex';
import { DAY_MS } from '../../rules/time.js';
import { anyOf, newId } from '../db/helpers.js';
import { conflict, tooOften } from '../http/errors.js';
import { SIZES, reencodeUpload } from './encoding.js';

export const MAX_DAILY_UPLOADS = 50;
const SWEEP_BATCH = 500;

// One photo at a time, as one can take over a hundred megabytes to decode.
const decoder = new Mutex();

export const fileName = (id, size) => `${size}-${id}`;

async function requireAllowance(db, user, now) {
  if (!user || user.role === 'staff') return;
  const { uploads } = await db
    .selectFrom('media')
    .select(({ fn }) => fn.countAll().as('uploads'))
    .where('userId', '=', user.id)
    .where('createdAt', '>', new Date(now - DAY_MS))
    .executeTakeFirst();
  if (uploads >= MAX_DAILY_UPLOADS) {
    throw tooOften('too_many_photos', `At most ${MAX_DAILY_UPLOADS} photos a day.`);
  }
}

/**
 * Stores a picture and returns {id, url}. It is private to `user` until something takes it up; with
 * no user, any staff member may put it in the catalogue.
 */
export async function storePicture(services, receiveFile, user) {
  await requireAllowance(services.db, user, services.clock.wallTime());
  const file = await receiveFile();
  return storeEncoded(services, await decoder.runExclusive(() => reencodeUpload(file)), user);
}

/** Uploads are counted one at a time, and none slips in behind the account's deletion. */
async function lockOpenAccount(trx, user) {
  const account = trx.selectFrom('rewardAccounts').select('closed').where('userId', '=', user.id);
  const { closed } = await account.forNoKeyUpdate().executeTakeFirstOrThrow();
  if (closed) throw conflict('account_closed', 'This account has been deleted.');
}

/** As `storePicture`, for the `files` that `reencode` made. */
export async function storeEncoded({ db, clock, gateways }, files, user) {
  const createdAt = clock.wallTime();
  const id = newId();
  // The row comes first, so that the sweep finds whatever a crash leaves.
  await db.transaction().execute(async (trx) => {
    if (user) await lockOpenAccount(trx, user);
    await requireAllowance(trx, user, createdAt);
    await trx.insertInto('media').values({ id, userId: user?.id, createdAt }).execute();
  });
  await Promise.all(SIZES.map((size) => gateways.media.write(fileName(id, size), files[size])));
  return { id, url: `/media/${id}` };
}

/** Removes the files of erased photos, and of uploads that nothing took up within a day. */
export async function sweepMedia({ db, clock, gateways }) {
  await db
    .updateTable('media')
    .set({ state: 'erased' })
    .where('state', '=', 'loose')
    .where('createdAt', '<', new Date(clock.wallTime() - DAY_MS))
    .execute();
  const erased = db.selectFrom('media').select('id').where('state', '=', 'erased');
  for (;;) {
    const ids = (await erased.limit(SWEEP_BATCH).execute()).map(({ id }) => id);
    if (ids.length === 0) return;
    for (const id of ids) for (const size of SIZES) await gateways.media.remove(fileName(id, size));
    await db.deleteFrom('media').where('id', '=', anyOf(ids)).execute();
  }
}
