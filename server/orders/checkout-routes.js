import { z } from 'zod';
import { checkoutForm, orderForm } from '../../rules/forms/checkout.js';
import { id } from '../../rules/forms/fields.js';
import { requirePhone, requireSomeoneElse } from '../http/access.js';
import { done, idParams } from '../http/schemas.js';
import { followUpPayment } from '../payments/actions.js';
import { replacePayment, withCardStates } from '../payments/payments.js';
import { commitAsMember, lockMember, readMember } from '../rewards/members.js';
import { describeCart } from './cart-quote.js';
import { cart, cartRoutes } from './cart-routes.js';
import { turnCashOn } from './cash.js';
import { confirmQuote, placeOrder, tidyAfterRefusal } from './checkout.js';
import { orderReply } from './replies.js';
import { order } from './schemas.js';
import { readOrder, updateOrder } from './store.js';

const REFUSALS_TO_TIDY = ['out_of_stock', 'total_changed'];

export function checkoutRoutes(app, services) {
  const { db, clock } = services;
  cartRoutes(app, services);

  const checkingOut = (work) => async (request) => {
    requirePhone(request.user);
    try {
      return await work(request);
    } catch (refusal) {
      if (REFUSALS_TO_TIDY.includes(refusal.code)) {
        const payment = { userId: request.user.id, paymentRef: request.body.paymentRef };
        await request.transaction((trx) => tidyAfterRefusal(trx, payment, refusal.details));
        await followUpPayment(services, payment);
      }
      throw refusal;
    }
  };

  app.post(
    '/cart/check',
    {
      config: { keyless: 'It only checks, and removing a short line twice changes nothing' },
      schema: {
        summary: 'Checks stock and figures as an order would, before a card is authorised',
        body: checkoutForm,
        response: { 200: cart },
      },
    },
    checkingOut(async ({ user, body }) => {
      const member = await readMember(services, user.id);
      await confirmQuote(db, member, body);
      return describeCart(db, member, body);
    }),
  );

  app.post(
    '/orders',
    { schema: { body: orderForm, response: { 200: order } } },
    checkingOut((request) =>
      commitAsMember(request, clock, (trx, member) =>
        placeOrder(trx, member, request.body).then(orderReply),
      ),
    ),
  );

  app.post(
    '/orders/:id/payment',
    {
      schema: {
        summary: 'Pays again, after a declined capture or a lapsed hold',
        params: idParams,
        body: z.object({ paymentRef: id }),
        response: { 200: order },
      },
    },
    async (request) => {
      const { paymentRef } = request.body;
      const repaid = await commitAsMember(request, clock, async (trx, { userId }) => {
        const unpaid = await readOrder(trx, request.params.id, userId);
        await replacePayment(trx, unpaid, paymentRef);
        return orderReply(await updateOrder(trx, unpaid, { paymentRef }));
      });
      await followUpPayment(services, repaid);
      return (await withCardStates(db, [repaid]))[0];
    },
  );

  app.post(
    '/staff/shoppers/:id/cash',
    {
      config: { logAs: 'shopper_cash_turned_on' },
      schema: {
        summary: 'Turns cash on delivery on again, after refused parcels',
        params: idParams,
        response: { 200: done },
      },
    },
    (request) =>
      request.commit(async (trx) => {
        requireSomeoneElse(request.user, request.params.id);
        const { userId } = await lockMember(trx, clock, request.params.id);
        await turnCashOn(trx, userId);
      }),
  );
}
