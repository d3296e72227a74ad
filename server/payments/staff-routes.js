import { z } from 'zod';
import { REFUND_PAYOUTS, refundPayoutForm } from '../../rules/forms/banking.js';
import { pageOf } from '../db/paging.js';
import { requireSomeoneElse } from '../http/access.js';
import { found } from '../http/errors.js';
import { count, idParams, listOf, money, pageQuery, time } from '../http/schemas.js';
import { lockMember } from '../rewards/members.js';
import { contact, withContact } from '../staff/schemas.js';
import { followUpPayment, hurryAction, needsStaff } from './actions.js';
import { payRefundAnotherWay } from './refunds.js';

const cardAction = z.object({
  id: z.string(),
  kind: z.enum(['capture', 'release', 'refund']),
  status: z.enum(['waiting', 'pending', 'done', 'declined', 'deducted', 'dropped']),
  paidBy: z.enum(REFUND_PAYOUTS).nullable().describe('How a declined refund was paid instead'),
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
    .leftJoin('orders', 'orders.id', 'cardPayments.orderId')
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
  const { db, clock } = services;

  app.get(
    '/staff/card-actions',
    {
      schema: {
        summary: 'Card actions that keep failing, and declined refunds that are still owed',
        querystring: pageQuery,
        response: { 200: listOf(cardAction) },
      },
    },
    ({ query }) => pageOf(cardActions(db).where(needsStaff), query, {}, 'cardActions'),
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

  app.post(
    '/staff/card-actions/:id/payout',
    {
      config: { logAs: 'card_refund_paid' },
      schema: {
        summary: 'Pays a declined refund to the wallet, or records that it was paid by transfer',
        params: idParams,
        body: refundPayoutForm,
        response: { 200: cardAction },
      },
    },
    (request) =>
      request.commit(
        async (trx) => {
          const { id, userId } = await readAction(trx, request.params.id);
          requireSomeoneElse(request.user, userId);
          await payRefundAnotherWay(trx, await lockMember(trx, clock, userId), id, request.body);
          return readAction(trx, id);
        },
        ({ amountAed, orderNumber, paidBy }) => ({ amountAed, orderNumber, paidBy }),
      ),
  );
}
