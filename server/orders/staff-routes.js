import { z } from 'zod';
import { oneOf, optional, text } from '../../rules/forms/fields.js';
import { refundSeenForm, unitsForm } from '../../rules/forms/orders.js';
import { ORDER_STATUSES, RETURN_STATUSES } from '../../rules/statuses.js';
import { compact, readPhone } from '../../rules/typed.js';
import { whereGiven } from '../db/helpers.js';
import { pageOf } from '../db/paging.js';
import { found, malformed } from '../http/errors.js';
import { count, idParams, listOf, mapItems } from '../http/schemas.js';
import { followUpPayment } from '../payments/actions.js';
import { contact, decision, queueQuery, withContact } from '../staff/schemas.js';
import { advanceOrder } from './lifecycle.js';
import { readOrder } from './store.js';
import { decideReturn, estimateOpenReturn } from './returns.js';
import { order, orderDetail, refundEstimate, returnRequest } from './schemas.js';
import { describeOrder, orderReply, returnReply } from './replies.js';

function orderSearch(db, typed) {
  if (!typed) return {};
  const { value: phone } = readPhone(typed);
  const owner = db.selectFrom('users').select('id').where('phone', '=', phone);
  if (phone) return { userId: owner };
  const number = /^#?(\d{1,15})$/.exec(compact(typed))?.[1];
  if (!number)
    throw malformed('order_search_invalid', 'Search by an order number or a phone number.');
  return { number };
}

export function staffOrderRoutes(app, services) {
  const orders = withContact(services.db, 'orders');

  app.get(
    '/staff/orders',
    {
      schema: {
        querystring: queueQuery(ORDER_STATUSES).extend({ q: optional(text(40)) }),
        response: { 200: listOf(order.extend(contact)) },
      },
    },
    async ({ query }) => {
      const { userId, number } = orderSearch(services.db, query.q);
      const numbered = whereGiven(orders, { 'orders.seq': number });
      const page = await pageOf(numbered, query, { userId, status: query.status }, 'orders');
      return mapItems(page, orderReply);
    },
  );

  app.get(
    '/staff/orders/:id',
    { schema: { params: idParams, response: { 200: orderDetail.extend(contact) } } },
    async ({ params }) =>
      describeOrder(
        services,
        found(await orders.where('orders.id', '=', params.id).executeTakeFirst(), 'order'),
      ),
  );

  app.post(
    '/staff/orders/:id/status',
    {
      config: { logAs: 'order_status' },
      schema: {
        params: idParams,
        body: z.object({ status: oneOf(ORDER_STATUSES) }),
        response: { 200: order },
      },
    },
    async (request) => {
      const moved = await request.commit(
        (trx) =>
          advanceOrder(
            trx,
            services.clock,
            request.user,
            request.params.id,
            request.body.status,
          ).then(orderReply),
        ({ status, number }) => ({ status, orderNumber: number }),
      );
      await followUpPayment(services, moved);
      return moved;
    },
  );
}

const queuedReturn = returnRequest.extend({ ...contact, orderNumber: count });

export function staffReturnRoutes(app, services) {
  const returns = withContact(services.db, 'returnRequests')
    .innerJoin('orders', 'orders.id', 'returnRequests.orderId')
    .select('orders.seq as orderNumber');

  app.get(
    '/staff/returns',
    {
      schema: { querystring: queueQuery(RETURN_STATUSES), response: { 200: listOf(queuedReturn) } },
    },
    async ({ query }) =>
      mapItems(
        await pageOf(returns, query, { status: query.status }, 'returnRequests'),
        returnReply,
      ),
  );

  app.get(
    '/staff/returns/:id',
    {
      schema: {
        params: idParams,
        response: { 200: queuedReturn.extend({ estimate: refundEstimate.nullable() }) },
      },
    },
    async ({ params }) => {
      const request = found(
        await returns.where('returnRequests.id', '=', params.id).executeTakeFirst(),
        'return',
      );
      return { ...returnReply(request), estimate: await estimateOpenReturn(services, request) };
    },
  );

  app.post(
    '/staff/returns/:id/status',
    {
      config: { logAs: 'return_status' },
      schema: {
        params: idParams,
        body: decision(RETURN_STATUSES).extend({
          unfit: unitsForm.default([]).describe('Units not to sell again'),
          expected: optional(refundSeenForm).describe('409 with the new figures if these differ'),
        }),
        response: { 200: returnRequest },
      },
    },
    async (request) => {
      const decided = await request.commit((trx) =>
        decideReturn(trx, services.clock, request.user, request.params.id, request.body).then(
          returnReply,
        ),
      );
      await followUpPayment(services, await readOrder(services.db, decided.orderId));
      return decided;
    },
  );
}
