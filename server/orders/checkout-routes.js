import { z } from 'zod';
import { flag, id, whole } from '../../rules/forms/fields.js';
import { checkoutTermsForm, orderForm } from '../../rules/forms/orders.js';
import { MAX_QTY } from '../../rules/pricing.js';
import { requirePhone } from '../http/access.js';
import { followUpPayment } from '../payments/actions.js';
import { commitAsMember, readMember } from '../rewards/members.js';
import { quoteCart, setCartQty } from './cart.js';
import { confirmQuote, placeOrder, tidyAfterRefusal } from './checkout.js';
import { cart, order } from './schemas.js';
import { orderView } from './views.js';

const cartQuery = z.object({ useWallet: flag.default(false) });

export function checkoutRoutes(app, services) {
  const { db, clock } = services;

  const showCart = async ({ user, query }) =>
    quoteCart(db, await readMember(services, user.id), query.useWallet);

  const checkingOut = (work) => async (request) => {
    requirePhone(request.user);
    try {
      return await work(request);
    } catch (refusal) {
      await tidyAfterRefusal(db, request.user.id, request.body, refusal);
      await followUpPayment(services, request.body);
      throw refusal;
    }
  };

  app.get('/cart', { schema: { querystring: cartQuery, response: { 200: cart } } }, showCart);

  app.put(
    '/cart/items/:productId',
    {
      schema: {
        params: z.object({ productId: id }),
        querystring: cartQuery,
        body: z.object({ qty: whole(0, MAX_QTY) }),
        response: { 200: cart },
      },
    },
    async (request) => {
      await setCartQty(db, request.user.id, request.params.productId, request.body.qty);
      return showCart(request);
    },
  );

  app.post(
    '/cart/check',
    {
      schema: {
        summary: 'Checks stock and figures as an order would, before a card is authorised',
        body: checkoutTermsForm,
        response: { 200: cart },
      },
    },
    checkingOut(async ({ user, body }) =>
      confirmQuote(db, await readMember(services, user.id), body),
    ),
  );

  app.post(
    '/orders',
    { schema: { body: orderForm, response: { 200: order } } },
    checkingOut((request) =>
      commitAsMember(request, clock, (trx, member) =>
        placeOrder(trx, member, request.body).then(orderView),
      ),
    ),
  );
}
