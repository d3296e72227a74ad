import { anyOf } from '../db/helpers.js';
import { againstRule } from '../http/errors.js';

async function attach(trx, photoIds, isAllowed, changes) {
  if (photoIds.length === 0) return;
  const { numUpdatedRows } = await trx
    .updateTable('media')
    .set({ state: 'attached', ...changes })
    .where('id', '=', anyOf(photoIds))
    .where('state', '<>', 'erased')
    .where(isAllowed)
    .executeTakeFirst();
  if (Number(numUpdatedRows) !== photoIds.length) {
    throw againstRule('photo_unknown', 'Upload the photo again.');
  }
}

/**
 * Checks that someone attaches only their own photos, and keeps them from the sweep. `isPublic`
 * publishes them; `shownTo` lets one more shopper see them, as when staff answer a ticket.
 */
export const attachPhotos = (trx, userId, photoIds, { isPublic, shownTo } = {}) =>
  attach(trx, photoIds, (photo) => photo('userId', '=', userId), {
    isPublic: isPublic || undefined,
    shownTo,
  });

/** Makes a staff member's uploads the catalogue's. A shopper's photo can never become one. */
export const publishPictures = (trx, staffId, pictureIds) =>
  attach(trx, pictureIds, (photo) => photo('userId', '=', staffId).or('userId', 'is', null), {
    isPublic: true,
    userId: null,
  });

/** Publishes a picture under its file's name, and gives the id of its namesake among `otherIds`. */
export async function publishNamedPicture(trx, staffId, id, fileName, otherIds) {
  await publishPictures(trx, staffId, [id]);
  await trx.updateTable('media').set({ fileName }).where('id', '=', id).execute();
  const others = trx.selectFrom('media').select('id').where('id', '=', anyOf(otherIds));
  return (await others.where('fileName', '=', fileName).executeTakeFirst())?.id;
}

/** Withdraws or restores the photos of a review. */
export const setPhotosPublic = (trx, photoIds, isPublic) =>
  trx.updateTable('media').set({ isPublic }).where('id', '=', anyOf(photoIds)).execute();

/** Stops serving a deleted account's photos at once. The sweep then removes their files. */
export const erasePhotos = (trx, userId) =>
  trx
    .updateTable('media')
    .set({ state: 'erased' })
    .where((photo) => photo('userId', '=', userId).or('shownTo', '=', userId))
    .execute();
