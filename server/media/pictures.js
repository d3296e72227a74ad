import { Mutex } from 'async-mutex';
import { DAY_MS } from '../../rules/time.js';
import { anyOf, newId } from '../db/helpers.js';
import { againstRule, conflict, tooOften } from '../http/errors.js';

const SIDES = { full: 1600, thumb: 400 };
export const SIZES = Object.keys(SIDES);
const MAX_SIDE = 16_384;
// An ordinary JPEG, as cameras write it, is shrunk while it is read. Others are held whole first.
const MAX_MEGAPIXELS = { streamed: 51, whole: 17 };
export const MAX_DAILY_UPLOADS = 50;
const SWEEP_BATCH = 500;

// Photos only. SVG, which sharp also reads, is a program that can name other files.
const LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
  (format) => `VipsForeignLoad${format}Buffer`,
);

// One photo at a time, as one can take over a hundred megabytes to decode.
const decoder = new Mutex();

export const fileName = (id, size) => `${size}-${id}`;

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
}

// Loaded on first use, as it would double the start-up time, and only once: a photo that is being
// read fails if the loaders are blocked again meanwhile.
let loadedSharp;

function requireAffordable({ format, width, height, isProgressive, depth }) {
  const isStreamed = format === 'jpeg' && !isProgressive;
  const share = depth === 'uchar' && format !== 'heif' ? 1 : 0.75;
  const limit = Math.ceil(MAX_MEGAPIXELS[isStreamed ? 'streamed' : 'whole'] * share);
  if (width * height > limit * 1e6 || Math.max(width, height) > MAX_SIDE) {
    const message = `A photo of this kind has at most ${limit} megapixels, and ${MAX_SIDE} pixels a side.`;
    throw againstRule('photo_too_many_pixels', message, { limit });
  }
}

const refuseUnreadable = () => {
  throw againstRule('not_an_image', 'Send a whole JPEG, PNG, WebP, GIF or AVIF picture.');
};

/** Upright, in each size, and with none of the original's metadata. */
export async function reencode(bytes) {
  const sharp = await (loadedSharp ??= loadSharp());
  if (bytes.length === 0) refuseUnreadable();
  requireAffordable(
    await sharp(bytes, { limitInputPixels: false }).metadata().catch(refuseUnreadable),
  );
  const fitted = (input, side) =>
    sharp(input, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ effort: 2 })
      .toBuffer()
      .catch(refuseUnreadable);
  const full = await fitted(bytes, SIDES.full);
  return { full, thumb: await fitted(full, SIDES.thumb) };
}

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
  return storeEncoded(
    services,
    await decoder.runExclusive(async () => reencode(await file.take())),
    user,
  );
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
