import { Semaphore } from 'async-mutex';
import { DAY_MS } from '../../rules/time.js';
import { anyOf, newId } from '../db/helpers.js';
import { againstRule, tooOften } from '../http/errors.js';
import { lockMember } from '../rewards/members.js';

const SIDES = { full: 1600, thumb: 400 };
export const SIZES = Object.keys(SIDES);
const MAX_MEGAPIXELS = 50;
export const MAX_DAILY_UPLOADS = 50;
const SWEEP_BATCH = 500;

// Photos only. SVG, which sharp also reads, is a program that can name other files.
const LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
  (format) => `VipsForeignLoad${format}Buffer`,
);

// A decoded photo can take hundreds of megabytes.
const decoders = new Semaphore(2);

export const fileName = (id, size) => `${size}-${id}`;

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  return sharp;
}

// Loaded on first use, as it would double the start-up time, and only once: a photo that is being
// read fails if the loaders are blocked again meanwhile.
let loadedSharp;

/** Upright, in each size, and with none of the original's metadata. */
export async function reencode(bytes) {
  const sharp = await (loadedSharp ??= loadSharp());
  const fitted = (input, side) =>
    sharp(input, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp({ effort: 2 })
      .toBuffer();
  try {
    const full = await fitted(bytes, SIDES.full);
    return { full, thumb: await fitted(full, SIDES.thumb) };
  } catch (error) {
    throw /pixel limit/.test(error.message)
      ? againstRule('photo_too_many_pixels', `A photo has at most ${MAX_MEGAPIXELS} megapixels.`, {
          limit: MAX_MEGAPIXELS,
        })
      : againstRule('not_an_image', 'Send a whole JPEG, PNG, WebP, GIF or AVIF picture.');
  }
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
export async function storePicture(services, bytes, user) {
  await requireAllowance(services.db, user, services.clock.wallTime());
  return storeEncoded(services, await decoders.runExclusive(() => reencode(bytes)), user);
}

/** As `storePicture`, for the `files` that `reencode` made. */
export async function storeEncoded({ db, clock, gateways }, files, user) {
  const createdAt = clock.wallTime();
  const id = newId();
  // The row comes first, so that the sweep finds whatever a crash leaves.
  await db.transaction().execute(async (trx) => {
    if (user) await lockMember(trx, clock, user.id);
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
