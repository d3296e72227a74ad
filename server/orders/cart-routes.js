import { z } from 'zod';
import { additionForm } from '../../rules/forms/checkout.js';
import { flag, id, whole } from '../../rules/forms/fields.js';
import { MAX_QTY } from '../../rules/pricing.js';
import { count, money } from '../http/schemas.js';
import { commitAsMember, readMember } from '../rewards/members.js';
import { milestone, suspension, tierName } from '../rewards/schemas.js';
import { addToCart, setCartQty } from './cart.js';
import { describeCart } from './cart-quote.js';
import { line } from './schemas.js';

const quote = z.object({
  subtotal: money,
  welcomeDiscount: money,
  deliveryFee: money,
  walletUsed: money.describe('With the credit that `pointsUsed` buy'),
  pointsUsed: count,
  total: money,
  points: count,
  quoteId: z.string().describe('Sent with the order, it has the order refused if anything differs'),
  earningBase: money.describe('The part of the total that earns points'),
  nextTierPoints: count.nullable().describe('What this cart would earn at the next tier'),
  promotesTo: tierName
    .nullable()
    .describe("The tier that this order's points unlock when they clear"),
  milestone: z
    .object({
      counts: z.boolean(),
      lacksAed: money,
      position: count,
      reaches: milestone.nullable(),
      next: milestone.nullable(),
    })
    .nullable()
    .describe("What this order would do for a Scout's milestones"),
});

export const cart = quote.extend({
  items: z
    .array(line.extend({ userId: z.string(), stock: count }))
    .describe('A line with more than the stock counts in no total'),
  tier: tierName,
  tierMultiplier: z.number(),
  nextTier: tierName.nullable(),
  firstOrder: z.boolean().describe('The welcome discount is still to be had'),
  walletBalanceAed: money,
  cashObstacle: z.enum(['cash_off', 'cash_orders_open']).nullable(),
  suspension,
  withWallet: quote.nullable().describe('As with `useWallet`; null with no credit'),
  withPoints: quote.nullable().describe('As with `usePoints`; null if none would be used'),
});

const addition = z.object({
  items: z.array(
    z.object({ productId: z.string(), qty: count, added: count, inCart: count, stock: count }),
  ),
});

const cartQuery = z.object({ useWallet: flag.default(false), usePoints: flag.default(false) });

export function cartRoutes(app, services) {
  const { db, clock } = services;

  const showCart = async ({ user, query }) =>
    describeCart(db, await readMember(services, user.id), query);

  app.get('/cart', { schema: { querystring: cartQuery, response: { 200: cart } } }, showCart);

  app.put(
    '/cart/items/:productId',
    {
      config: { keyless: 'It sets a quantity, so a repeat changes nothing' },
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
    '/cart/items',
    {
      schema: {
        summary: 'Adds to what the cart holds, as far as stock allows. 409 if nothing can be added',
        body: additionForm,
        response: { 200: addition },
      },
    },
    (request) =>
      commitAsMember(request, clock, async (trx, { userId }) => ({
        items: await addToCart(trx, userId, request.body.items),
      })),
  );
}
