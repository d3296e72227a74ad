import { z } from 'zod';
import { id, oneOf } from '../../../rules/forms/fields.js';
import { REPORT_REASONS, reviewForm, reviewReportForm } from '../../../rules/forms/orders.js';
import { REVIEW_STATUSES } from '../../../rules/statuses.js';
import { PUBLIC } from '../../http/access.js';
import { count, done, idParams, listOf, pageQuery, time, wholeList } from '../../http/schemas.js';
import { commitAsMember } from '../../rewards/members.js';
import { contact, queueQuery } from '../../staff/schemas.js';
import { namedProduct } from '../schemas.js';
import { listForStaff, moderateReview } from './moderation.js';
import { blockAuthor, listReviews, reportReview, unblockAuthors } from './reading.js';
import { reviewsDue, writeReview } from './writing.js';

const review = z.object({
  id: z.string(),
  productId: z.string(),
  rating: count,
  text: z.string().nullable(),
  photoIds: z.array(z.string()),
  createdAt: time,
});

const fullReview = review.extend({
  userId: z.string(),
  orderId: z.string(),
  status: z.enum(REVIEW_STATUSES).default('shown'),
});

const productReviews = listOf(
  review.extend({ author: z.string().nullable(), isOwn: z.boolean() }),
).extend({
  hasBlockedAuthors: z.boolean().describe('The reader has blocked one of this product’s reviewers'),
});

const queuedReview = fullReview.extend({
  ...contact,
  ...namedProduct.pick({ titleEn: true, titleAr: true }).shape,
  reports: z.array(z.object({ reason: z.enum(REPORT_REASONS), count })),
});

export function reviewRoutes(app, { db, clock }) {
  const asMember = (work) => (request) =>
    commitAsMember(request, clock, (trx, member) =>
      work(trx, member, { ...request.params, ...request.body }),
    );
  const action = (summary, input) => ({ schema: { summary, ...input, response: { 200: done } } });

  app.post(
    '/reviews',
    {
      schema: {
        body: reviewForm,
        response: { 200: fullReview.extend({ points: count.optional() }) },
      },
    },
    asMember(writeReview),
  );

  app.get(
    '/reviews/due',
    {
      schema: {
        summary: 'Products of recent orders that the shopper can review',
        response: { 200: listOf(namedProduct.extend({ orderId: z.string() })) },
      },
    },
    async ({ user }) => wholeList(await reviewsDue(db, user.id)),
  );

  app.get(
    '/products/:id/reviews',
    {
      config: PUBLIC,
      schema: {
        summary: 'Each shopper’s latest review that is not hidden',
        params: idParams,
        querystring: pageQuery,
        response: { 200: productReviews },
      },
    },
    async (request) =>
      listReviews(db, request.params.id, request.query, (await request.userIfSignedIn())?.id),
  );

  app.post(
    '/review-reports',
    action('Puts a review before staff', { body: reviewReportForm }),
    asMember(reportReview),
  );

  app.post(
    '/blocked-authors',
    action('Stops showing the shopper any review by this one’s author', {
      body: z.object({ reviewId: id }),
    }),
    asMember(blockAuthor),
  );

  app.delete(
    '/products/:productId/blocked-authors',
    action('Shows the shopper this product’s blocked reviewers again', {
      params: z.object({ productId: id }),
    }),
    asMember(unblockAuthors),
  );

  app.get(
    '/staff/reviews',
    {
      schema: { querystring: queueQuery(REVIEW_STATUSES), response: { 200: listOf(queuedReview) } },
    },
    ({ query }) => listForStaff(db, query),
  );

  app.post(
    '/staff/reviews/:id/status',
    {
      config: { logAs: 'review_status' },
      schema: {
        params: idParams,
        body: z.object({ status: oneOf(['hidden', 'shown']) }),
        response: { 200: fullReview },
      },
    },
    (request) =>
      request.commit((trx) =>
        moderateReview(trx, clock, request.user, request.params.id, request.body.status),
      ),
  );
}
