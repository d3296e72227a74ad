import { sql } from 'kysely';
import { conflict } from '../http/errors.js';

const LOCK_NOT_AVAILABLE = '55P03';

/** Replaces one shopper's rating of a product. Either may be 0, for none. */
export async function changeRating(trx, productId, before = 0, after = 0) {
  // An import holds its products until it ends, and waiting here would keep a connection from orders.
  await sql`set local lock_timeout = '500ms'`.execute(trx);
  try {
    await trx
      .updateTable('products')
      .set((product) => ({
        ratingTotal: product('ratingTotal', '+', after - before),
        reviewCount: product('reviewCount', '+', Math.sign(after) - Math.sign(before)),
      }))
      .where('id', '=', productId)
      .execute();
  } catch (error) {
    if (error.code !== LOCK_NOT_AVAILABLE) throw error;
    throw conflict('product_busy', 'This product is being updated. Try again in a moment.');
  }
}
