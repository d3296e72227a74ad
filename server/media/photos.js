import { anyOf } from '../db/helpers.js';
import { againstRule } from '../http/errors.js';

/** Checks that a shopper attaches only their own photos, and publishes them if `isPublic`. */
export async function attachPhotos(trx, userId, photoIds, { isPublic = false } = {}) {
  if (photoIds.length === 0) return;
  const { numUpdatedRows } = await trx
    .updateTable('media')
    .set((photo) => ({ isPublic: isPublic || photo.ref('isPublic') }))
    .where('id', '=', anyOf(photoIds))
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (Number(numUpdatedRows) !== photoIds.length) {
    throw againstRule('photo_unknown', 'Upload the photo again.');
  }
}
