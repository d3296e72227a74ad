import { z } from 'zod';
import { returnForm, reviewForm } from '../../rules/forms/orders.js';
import { pageOf } from '../db/paging.js';
import { PUBLIC } from '../http/access.js';
import { idParams, listOf, mapItems, pageQuery, wholeList } from '../http/schemas.js';
import { followUpPayment } from '../payments/actions.js';
import { commitAsMember } from '../rewards/members.js';
import { cancelOwnOrder } from './lifecycle.js';
import { readOrder } from './store.js';
import { estimateNewReturn, requestReturn } from './returns.js';
import { listReviews, reviewsDue, writeReview } from './reviews.js';
import {
  namedProduct,
  order,
  orderDetail,
  ownReview,
  publicReview,
  refundEstimate,
  returnRequest,
} from './schemas.js';
import { describeOrder, orderReply, ownReturnReply } from './replies.js';

export function orderRoutes(app, services) {
  const { db, clock } = services;

  app.get(
    '/orders',
    { schema: { querystring: pageQuery, response: { 200: listOf(order) } } },
    async ({ user, query }) =>
      mapItems(
        await pageOf(db.selectFrom('orders').selectAll(), query, { userId: user.id }),
        orderReply,
      ),
  );

  app.get(
    '/orders/:id',
    { schema: { params: idParams, response: { 200: orderDetail } } },
    async ({ user, params }) => describeOrder(services, await readOrder(db, params.id, user.id)),
  );

  app.post(
    '/orders/:id/cancel',
    { schema: { params: idParams, response: { 200: order } } },
    async (request) => {
      const cancelled = await commitAsMember(request, clock, (trx, member) =>
        cancelOwnOrder(trx, member, request.params.id).then(orderReply),
      );
      await followUpPayment(services, cancelled);
      return cancelled;
    },
  );

  app.post(
    '/orders/:id/returns/estimate',
    {
      schema: {
        summary: 'What this return would move if it were refunded now',
        params: idParams,
        body: returnForm.pick({ items: true, iban: true }),
        response: { 200: refundEstimate },
      },
    },
    ({ user, params, body }) => estimateNewReturn(services, user.id, params.id, body),
  );

  app.post(
    '/orders/:id/returns',
    { schema: { params: idParams, body: returnForm, response: { 200: returnRequest } } },
    (request) =>
      commitAsMember(request, clock, (trx, member) =>
        requestReturn(trx, member, request.params.id, request.body).then(ownReturnReply),
      ),
  );
}

export function reviewRoutes(app, { db, clock }) {
  app.post('/reviews', { schema: { body: reviewForm, response: { 200: ownReview } } }, (request) =>
    commitAsMember(request, clock, (trx, member) => writeReview(trx, member, request.body)),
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
      schema: { params: idParams, querystring: pageQuery, response: { 200: listOf(publicReview) } },
    },
    ({ params, query }) => listReviews(db, params.id, query),
  );
}
