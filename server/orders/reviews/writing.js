import { newId, probeEach, whereGiven } from '../../db/helpers.js';
import { firstRows } from '../../db/paging.js';
import { againstRule, conflict } from '../../http/errors.js';
import { attachPhotos } from '../../media/photos.js';
import { awardReview } from '../../rewards/bonuses.js';
import { requireNotSuspended } from '../../rewards/suspension.js';
import { readOrder } from '../store.js';
import { recountReviews } from './rating.js';

const RECENT_ORDERS = 50;

const isKept = (order, item) => order.status === 'delivered' && item.refundedQty < item.qty;

export async function writeReview(trx, member, form) {
  requireNotSuspended(member);
  const { userId, now } = member;
  const { orderId, productId, photoIds } = form;
  const order = await readOrder(trx, orderId, userId);
  const item = order.items.find((line) => line.productId === productId);
  if (!item || !isKept(order, item)) {
    throw againstRule('not_reviewable', 'A review is for a product that was delivered and kept.');
  }
  const review = await trx
    .insertInto('reviews')
    .values({ ...form, userId, id: newId(), counted: false, createdAt: now })
    .onConflict((duplicate) => duplicate.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!review) throw conflict('already_reviewed', 'This product has a review from this order.');
  await attachPhotos(trx, userId, photoIds, { isPublic: true });
  await awardReview(trx, member, orderId, item);
  await recountReviews(trx, review);
  return { ...review, points: member.terms.bonuses.review };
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
