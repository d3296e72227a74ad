import { sql } from 'kysely';
import { REVIEW_STEPS } from '../../../rules/statuses.js';
import { pageOf } from '../../db/paging.js';
import { requireSomeoneElse } from '../../http/access.js';
import { requireStep } from '../../http/errors.js';
import { setPhotosPublic } from '../../media/photos.js';
import { lockMembers } from '../../rewards/members.js';
import { withContact } from '../../staff/schemas.js';
import { notifyAboutOrder, readOrder, readReview, updateReview } from '../store.js';
import { recountReviews } from './rating.js';

const REPORTS = sql`(
  select coalesce(jsonb_agg(reasons order by count desc), '[]') from (
    select reason, count(*) from review_reports where review_id = reviews.id group by reason
  ) reasons)`;

export function listForStaff(db, query) {
  const reviews = withContact(db, 'reviews')
    .innerJoin('products', 'products.id', 'reviews.productId')
    .select(['titleEn', 'titleAr', REPORTS.as('reports')]);
  return pageOf(reviews, query, { status: query.status }, 'reviews');
}

/** Hides a review with its photos and its rating, or shows it. Showing settles its reports. */
export async function moderateReview(trx, clock, staff, id, status) {
  const { userId } = await readReview(trx, id);
  requireSomeoneElse(staff, userId);
  const [author] = await lockMembers(trx, clock, [userId]);
  const review = await readReview(trx, id);
  requireStep(REVIEW_STEPS, review.status, status);
  const moderated = await updateReview(trx, review, { status });
  await setPhotosPublic(trx, review.photoIds, status === 'shown');
  await recountReviews(trx, review);
  if (status === 'hidden' && !author.closed)
    await notifyAboutOrder(trx, await readOrder(trx, review.orderId), 'review_hidden', author.now);
  return moderated;
}
