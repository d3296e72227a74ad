import { addRating } from '../catalogue/ratings.js';
import { newId, probeEach, whereGiven } from '../db/helpers.js';
import { firstRows, pageOf } from '../db/paging.js';
import { againstRule, conflict } from '../http/errors.js';
import { mapItems } from '../http/schemas.js';
import { attachPhotos } from '../media/photos.js';
import { awardReview } from '../rewards/bonuses.js';
import { readOrder } from './store.js';

const RECENT_ORDERS = 50;

const isKept = (order, item) => order.status === 'delivered' && item.refundedQty < item.qty;

export async function writeReview(trx, member, form) {
  const { userId, now } = member;
  const { orderId, productId, rating, photoIds } = form;
  const order = await readOrder(trx, orderId, userId);
  const item = order.items.find((line) => line.productId === productId);
  if (!item || !isKept(order, item)) {
    throw againstRule('not_reviewable', 'A review is for a product that was delivered and kept.');
  }
  const review = await trx
    .insertInto('reviews')
    .values({ ...form, userId, id: newId(), createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!review) throw conflict('already_reviewed', 'This product has a review from this order.');
  await attachPhotos(trx, userId, photoIds, { isPublic: true });
  await awardReview(trx, member, orderId, item);
  await addRating(trx, productId, rating);
  return review;
}

/** The items of one shopper's `orders` that can be reviewed, each with its `orderId`. */
export async function unreviewedItems(db, userId, orders) {
  const written = await probeEach(
    db,
    orders.map(({ id }) => id),
    'uuid',
    (orderId) =>
      whereGiven(db.selectFrom('reviews').select(['orderId', 'productId']), { userId, orderId }),
  ).execute();
  const reviewed = new Set(written.map(({ orderId, productId }) => orderId + productId));
  return orders.flatMap((order) =>
    order.items
      .filter((item) => isKept(order, item) && !reviewed.has(order.id + item.productId))
      .map((item) => ({ ...item, orderId: order.id })),
  );
}

export async function reviewsDue(db, userId) {
  const orders = await firstRows(db.selectFrom('orders'), { limit: RECENT_ORDERS }, { userId })
    .select(['id', 'status', 'items'])
    .execute();
  return unreviewedItems(db, userId, orders);
}

export async function listReviews(db, productId, page) {
  const reviews = db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select('users.name');
  const signed = (review) => ({ ...review, author: review.name?.split(/\s/)[0] ?? null });
  return mapItems(await pageOf(reviews, page, { productId }, 'reviews'), signed);
}
