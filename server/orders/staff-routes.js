import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { z } from 'zod';
import { oneOf, optional, text } from '../../rules/forms/fields.js';
import { cancellationForm, shippingForm } from '../../rules/forms/orders.js';
import { ORDER_STATUSES } from '../../rules/statuses.js';
import { compact } from '../../rules/typed.js';
import { sendCsv } from '../csv.js';
import { probeEach } from '../db/helpers.js';
import { firstRows, pageOf } from '../db/paging.js';
import { againstRule, found } from '../http/errors.js';
import { idParams, listOf } from '../http/schemas.js';
import { withSeen } from '../http/stale-edits.js';
import { contact, queueQuery, withContact } from '../staff/schemas.js';
import { idsOfShoppers } from '../staff/shopper-match.js';
import { advanceOrder, changeTracking } from './lifecycle.js';
import { packingList, withSkus } from './packing.js';
import { afterOrderChange, describeOrder, orderPage, orderReply } from './replies.js';
import { order, orderDetail } from './schemas.js';

const MAX_SHOPPERS_SEARCHED = 500;

/** `q` is an order's number, or else whatever finds a shopper: a name, a phone or its last digits. */
async function findOrders(db, orders, { q, status, ...page }) {
  const pageWithin = (query) => pageOf(query, page, { status }, 'orders');
  if (!q) return pageWithin(orders);
  const number = /^#?(\d{1,15})$/.exec(compact(q))?.[1];
  const numbered = number && (await pageWithin(orders.where('orders.seq', '=', number)));
  if (numbered?.items.length) return numbered;

  const ids = await idsOfShoppers(db, q, MAX_SHOPPERS_SEARCHED + 1);
  if (ids.length > MAX_SHOPPERS_SEARCHED)
    throw againstRule('order_search_too_wide', 'Too many shoppers match. Type more of the name.');
  // The page is among each shopper's first rows, which an index gives in order.
  const firstOfEach = probeEach(db, ids, 'uuid', (userId) =>
    firstRows(db.selectFrom('orders').select('seq'), page, { userId, status }),
  );
  const numbers = firstRows(firstOfEach, page);
  return pageOf(orders.where('orders.seq', '=', sql`any(array(${numbers}))`), page, {}, 'orders');
}

export function staffOrderRoutes(app, services) {
  const { db, clock } = services;
  const orders = withContact(db, 'orders');

  app.get(
    '/staff/orders',
    {
      schema: {
        querystring: queueQuery(ORDER_STATUSES).extend({ q: optional(text(80)) }),
        response: { 200: listOf(order.extend(contact)) },
      },
    },
    async ({ query }) => orderPage(db, await findOrders(db, orders, query)),
  );

  app.get(
    '/staff/orders/packing-list',
    { schema: { summary: 'The orders that can ship now, as CSV with a row for each line' } },
    (_request, reply) => sendCsv(reply, 'orders-to-pack', Readable.from(packingList(db, orders))),
  );

  app.get(
    '/staff/orders/:id',
    { schema: { params: idParams, response: { 200: orderDetail.extend(contact) } } },
    async ({ params }) => {
      const stored = await orders.where('orders.id', '=', params.id).executeTakeFirst();
      const [withSku] = await withSkus(db, [found(stored, 'order')]);
      return describeOrder(services, withSku);
    },
  );

  const changing = (change) => async (request) => {
    const { user, params, body } = request;
    const changed = await request.commit(
      (trx) => change(trx, clock, user, params.id, body).then(orderReply),
      ({ status, number }) => ({ status, orderNumber: number }),
    );
    return afterOrderChange(services, changed);
  };

  app.post(
    '/staff/orders/:id/status',
    {
      config: { logAs: 'order_status' },
      schema: {
        summary: 'Shipping takes a courier and a tracking number; cancelling, a reason and a note',
        params: idParams,
        body: z.object({
          status: oneOf(ORDER_STATUSES),
          ...shippingForm.shape,
          ...cancellationForm.partial().shape,
        }),
        response: { 200: order },
      },
    },
    changing(advanceOrder),
  );

  app.post(
    '/staff/orders/:id/tracking',
    {
      config: { logAs: 'order_tracking' },
      schema: { params: idParams, body: withSeen(shippingForm), response: { 200: order } },
    },
    changing(changeTracking),
  );
}
