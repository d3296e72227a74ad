import { z } from 'zod';
import { returnForm } from '../../rules/forms/orders.js';
import { pageOf } from '../db/paging.js';
import { found } from '../http/errors.js';
import { count, idParams, listOf, pageQuery } from '../http/schemas.js';
import { readInvoice } from '../invoices/invoices.js';
import { invoice } from '../invoices/schemas.js';
import { commitAsMember } from '../rewards/members.js';
import { estimateNewReturn } from './estimates.js';
import { cancelOwnOrder } from './lifecycle.js';
import {
  afterOrderChange,
  afterReturnChange,
  describeOrder,
  orderPage,
  orderReply,
  ownReturnReply,
} from './replies.js';
import { requestReturn } from './returns.js';
import { order, orderDetail, refundEstimate, returnRequest } from './schemas.js';
import { readOrder } from './store.js';

export function orderRoutes(app, services) {
  const { db, clock } = services;

  app.get(
    '/orders',
    { schema: { querystring: pageQuery, response: { 200: listOf(order) } } },
    async ({ user, query }) =>
      orderPage(db, await pageOf(db.selectFrom('orders').selectAll(), query, { userId: user.id })),
  );

  app.get(
    '/orders/:id',
    { schema: { params: idParams, response: { 200: orderDetail } } },
    async ({ user, params }) => describeOrder(services, await readOrder(db, params.id, user.id)),
  );

  async function showInvoice(orderId, userId) {
    const { seq } = await readOrder(db, orderId, userId);
    return { ...found(await readInvoice(db, orderId), 'invoice'), orderNumber: seq };
  }
  const invoiceSchema = {
    summary: 'The invoice and its credit notes. 404 until its payment is confirmed or it ships',
    params: idParams,
    response: { 200: invoice },
  };
  app.get('/orders/:id/invoice', { schema: invoiceSchema }, ({ user, params }) =>
    showInvoice(params.id, user.id),
  );
  app.get('/staff/orders/:id/invoice', { schema: invoiceSchema }, ({ params }) =>
    showInvoice(params.id),
  );

  app.post(
    '/orders/:id/cancel',
    { schema: { params: idParams, response: { 200: order } } },
    async (request) => {
      const cancelled = await commitAsMember(request, clock, (trx, member) =>
        cancelOwnOrder(trx, member, request.params.id).then(orderReply),
      );
      return afterOrderChange(services, cancelled);
    },
  );

  app.post(
    '/orders/:id/returns/estimate',
    {
      config: { keyless: 'It changes nothing.' },
      schema: {
        summary: 'What this return would move, once the returns already open are refunded',
        params: idParams,
        body: returnForm.pick({ items: true, iban: true }).extend({
          toBank: z.boolean().optional().describe('For cash to a bank, before the IBAN is known'),
        }),
        response: { 200: refundEstimate.extend({ openReturns: count }) },
      },
    },
    ({ user, params, body }) => estimateNewReturn(services, user.id, params.id, body),
  );

  app.post(
    '/orders/:id/returns',
    { schema: { params: idParams, body: returnForm, response: { 200: returnRequest } } },
    async (request) => {
      const { params, body } = request;
      const made = await commitAsMember(request, clock, (trx, member) =>
        requestReturn(trx, member, params.id, body).then(ownReturnReply),
      );
      return afterReturnChange(services, made);
    },
  );
}
