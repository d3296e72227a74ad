import { z } from 'zod';
import { cardForm } from '../../rules/forms/banking.js';
import { oneOf, positiveAmount } from '../../rules/forms/fields.js';
import { PUBLIC, requirePhone } from '../http/access.js';
import { idempotencyKeyOf } from '../http/idempotency.js';
import { done, idParams } from '../http/schemas.js';
import { followUpPayment } from './actions.js';
import { authoriseCard, checkAttempt, readAttempt } from './authorise.js';
import { releaseUntaken } from './holds.js';

// Acquirers take only web addresses to return to, so a phone comes back through this server.
const RETURN_PATHS = { web: '/app/payment', phone: '/payments/return' };
const PHONE_APP_URL = 'cashback://app/payment';

// A payment that an order has taken was approved, whatever became of it.
const OUTCOMES = {
  attempted: 'unanswered',
  challenged: 'challenged',
  declined: 'declined',
  released: 'expired',
};

const approval = z.object({ paymentRef: z.string() });
const challenge = approval.extend({
  challengeUrl: z.string().describe('Open it for the shopper, then ask GET /payments/card/:id'),
});

export function paymentRoutes(app, services) {
  app.post(
    '/payments/card',
    {
      config: { keyless: 'The attempt holds the key, so that nothing of the card is stored' },
      schema: {
        body: cardForm.extend({
          amountAed: positiveAmount,
          returnTo: oneOf(Object.keys(RETURN_PATHS)).default('web'),
        }),
        response: { 200: approval, 202: challenge },
      },
    },
    async (request, reply) => {
      const { user, ip, protocol, host } = request;
      requirePhone(user);
      const { amountAed, returnTo, ...card } = request.body;
      // Even a hash of the whole number or the CVC could be reversed by trying them all.
      const key = idempotencyKeyOf(request, [card.number.slice(-4), card.expiry, amountAed]);
      const shopper = { phone: user.phone, language: user.locale, ip };
      const returnUrl = `${protocol}://${host}${RETURN_PATHS[returnTo]}`;
      const payment = { amountAed, card, shopper, returnUrl };
      const { id, challengeUrl } = await authoriseCard(services, request, payment, key);
      reply.code(challengeUrl ? 202 : 200);
      return { paymentRef: id, challengeUrl };
    },
  );

  app.get(
    '/payments/card/:id',
    {
      schema: {
        summary: 'What became of a card attempt. During a challenge, the acquirer is asked',
        params: idParams,
        response: {
          200: approval.extend({ status: z.enum(['approved', ...Object.values(OUTCOMES)]) }),
        },
      },
    },
    async ({ user, params }) => {
      const { id, status } = await checkAttempt(services, user.id, params.id);
      return { paymentRef: id, status: OUTCOMES[status] ?? 'approved' };
    },
  );

  app.delete(
    '/payments/card/:id',
    {
      schema: {
        summary: 'Gives up a challenge or an approval that no order has taken',
        params: idParams,
        response: { 200: done },
      },
    },
    async (request) => {
      const payment = { userId: request.user.id, paymentRef: request.params.id };
      await request.commit(async (trx) => {
        await readAttempt(trx, { userId: payment.userId, id: payment.paymentRef });
        await releaseUntaken(trx, payment);
      });
      await followUpPayment(services, payment);
      return {};
    },
  );

  app.get(RETURN_PATHS.phone, { config: PUBLIC, schema: { hide: true } }, (_request, reply) =>
    reply.redirect(PHONE_APP_URL),
  );
}
