import { optional } from '../../rules/forms/fields.js';
import { refundForm, refundSeenForm, staffRefundForm } from '../../rules/forms/orders.js';
import { RETURN_STATUSES } from '../../rules/statuses.js';
import { pageOf } from '../db/paging.js';
import { found } from '../http/errors.js';
import { count, idParams, listOf } from '../http/schemas.js';
import { contact, decision, queueQuery, withContact } from '../staff/schemas.js';
import { estimateOpenReturn } from './estimates.js';
import { afterReturnChange, returnReply, withRefundStates } from './replies.js';
import { decideReturn } from './return-decisions.js';
import { startReturn, takeUnitsOff } from './returns.js';
import { refundEstimate, returnRequest } from './schemas.js';

const queuedReturn = returnRequest.extend({ ...contact, orderNumber: count });

const returnDetail = queuedReturn.extend({
  estimate: refundEstimate.nullable().describe('Null once it is refunded or rejected'),
  estimateWithFee: refundEstimate.nullable().describe('If the delivery fee can go back too'),
});

export function staffReturnRoutes(app, services) {
  const { db, clock } = services;
  const returns = withContact(db, 'returnRequests')
    .innerJoin('orders', 'orders.id', 'returnRequests.orderId')
    .select(['orders.seq as orderNumber', 'orders.payMethod']);
  const describe = (requests) => withRefundStates(db, requests.map(returnReply));

  app.get(
    '/staff/returns',
    {
      schema: { querystring: queueQuery(RETURN_STATUSES), response: { 200: listOf(queuedReturn) } },
    },
    async ({ query }) => {
      const page = await pageOf(returns, query, { status: query.status }, 'returnRequests');
      return { ...page, items: await describe(page.items) };
    },
  );

  app.get(
    '/staff/returns/:id',
    { schema: { params: idParams, response: { 200: returnDetail } } },
    async ({ params }) => {
      const stored = await returns.where('returnRequests.id', '=', params.id).executeTakeFirst();
      const [request] = await describe([found(stored, 'return')]);
      return { ...request, ...(await estimateOpenReturn(services, request)) };
    },
  );

  function post(url, logAs, schema, change) {
    const response = { 200: returnRequest };
    const options = { config: { logAs }, schema: { params: idParams, response, ...schema } };
    app.post(url, options, async (request) => {
      const changed = await request.commit(
        (trx) =>
          change(trx, clock, request.user, request.params.id, request.body).then(returnReply),
        ({ status, refundAed }) => ({ status, refundAed }),
      );
      return afterReturnChange(services, changed);
    });
  }

  post(
    '/staff/returns/:id/status',
    'return_status',
    {
      body: decision(RETURN_STATUSES).extend({
        ...refundForm.shape,
        expected: optional(refundSeenForm).describe('409 with the new figures if these differ'),
      }),
    },
    decideReturn,
  );

  post(
    '/staff/orders/:id/returns',
    'order_return_started',
    { summary: 'Starts an approved return, at any time after delivery', body: staffRefundForm },
    startReturn,
  );

  post(
    '/staff/orders/:id/unsupplied',
    'order_reduced',
    {
      summary: 'Takes units off an order before it ships, and refunds them',
      body: staffRefundForm,
    },
    takeUnitsOff,
  );
}
