import { z } from 'zod';
import { cardForm } from '../../rules/forms/banking.js';
import { positiveAmount } from '../../rules/forms/fields.js';
import { requirePhone } from '../http/access.js';
import { idempotencyKeyOf } from '../http/commit.js';
import { authoriseCard } from './authorise.js';

export function paymentRoutes(app, services) {
  app.post(
    '/payments/card',
    {
      schema: {
        body: cardForm.extend({ amountAed: positiveAmount }),
        response: { 200: z.object({ paymentRef: z.string() }) },
      },
    },
    async (request) => {
      requirePhone(request.user);
      const { number, expiry, amountAed } = request.body;
      // Even a hash of the whole number or the CVC could be reversed by trying them all.
      const key = idempotencyKeyOf(request, [number.slice(-4), expiry, amountAed]);
      return { paymentRef: await authoriseCard(services, request.user.id, request.body, key) };
    },
  );
}
