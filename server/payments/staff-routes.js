import { z } from 'zod';
import { pageOf } from '../db/paging.js';
import { found } from '../http/errors.js';
import { count, idParams, listOf, money, pageQuery, time } from '../http/schemas.js';
import { contact, withContact } from '../staff/schemas.js';
import { followUpPayment, hurryAction, isFailing } from './actions.js';

const cardAction = z.object({
  id: z.string(),
  kind: z.enum(['capture', 'release', 'refund']),
  status: z.enum(['pending', 'done', 'dropped']),
  amountAed: money,
  attempts: count,
  lastError: z.string().nullable(),
  nextAttemptAt: time.nullable(),
  paymentRef: z.string(),
  last4: z.string(),
  orderId: z.string().nullable().describe('Null for a hold that no order took up'),
  orderNumber: count.nullable(),
  userId: z.string(),
  ...contact,
});

const cardActions = (db) =>
  withContact(db, 'cardActions')
    .innerJoin('cardPayments', 'cardPayments.id', 'cardActions.paymentId')
    .leftJoin('orders', (join) =>
      join
        .onRef('orders.userId', '=', 'cardActions.userId')
        .onRef('orders.paymentRef', '=', 'cardActions.paymentId'),
    )
    .select([
      'cardActions.paymentId as paymentRef',
      'last4',
      'orders.id as orderId',
      'orders.seq as orderNumber',
    ]);

async function readAction(db, id) {
  const action = found(
    await cardActions(db).where('cardActions.id', '=', id).executeTakeFirst(),
    'card action',
  );
  return action.status === 'pending' ? action : { ...action, nextAttemptAt: null };
}

export function staffCardRoutes(app, services) {
  const { db } = services;

  app.get(
    '/staff/card-actions',
    {
      schema: {
        summary: 'Captures, releases and refunds that have failed and are still being retried',
        querystring: pageQuery,
        response: { 200: listOf(cardAction) },
      },
    },
    ({ query }) => pageOf(cardActions(db).where(isFailing), query, {}, 'cardActions'),
  );

  app.post(
    '/staff/card-actions/:id/retry',
    {
      config: { logAs: 'card_action_retried' },
      schema: {
        summary: 'Tries again now. The status is done if the acquirer confirms within a second',
        params: idParams,
        response: { 200: cardAction },
      },
    },
    async (request) => {
      const { id } = request.params;
      const hurried = await request.commit(
        async (trx) => {
          const { paymentRef, kind, amountAed, orderNumber } = await readAction(trx, id);
          await hurryAction(trx, id);
          return { paymentRef, kind, amountAed, orderNumber };
        },
        ({ paymentRef, ...detail }) => detail,
      );
      await followUpPayment(services, hurried);
      return readAction(db, id);
    },
  );
}
