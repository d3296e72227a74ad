import { changeRating } from '../../catalogue/ratings.js';
import { whereGiven } from '../../db/helpers.js';
import { updateReview } from '../store.js';

/** Counts a locked shopper's latest review of a product that is not hidden, and no other of theirs. */
export async function recountReviews(trx, { userId, productId }) {
  const reviews = await whereGiven(trx.selectFrom('reviews'), { userId, productId })
    .select(['id', 'rating', 'status', 'counted'])
    .orderBy('seq', 'desc')
    .execute();
  const before = reviews.find(({ counted }) => counted);
  const after = reviews.find(({ status }) => status !== 'hidden');
  if (before === after) return;
  if (before) await updateReview(trx, before, { counted: false });
  if (after) await updateReview(trx, after, { counted: true });
  await changeRating(trx, productId, before?.rating, after?.rating);
}
