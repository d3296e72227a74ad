import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Decimal } from '../../rules/money.js';
import { advance, askToReturn, buy, deliver, refund } from '../../server/demo/driver.js';
import { until } from '../../server/testing/until.js';

const MAX_ORDERS_EACH = 2_000;

/** Sends each request under one key until its outcome is known, as a patient shopper would. */
export const persistently = (transport, tally) => (request) => {
  const headers = { ...request.headers, 'idempotency-key': randomUUID() };
  return until(`${request.method} ${request.url} is answered`, async () => {
    const reply = await transport({ ...request, headers }).catch(() => null);
    assert.notEqual(reply?.status, 500, `${request.method} ${request.url}`);
    if (reply && reply.status !== 503) return reply;
    tally[reply ? 'unavailable' : 'unanswered'] += 1;
    return null;
  });
};

/** What may become of an order. Each notes in `seen` what the shop has acknowledged. */
const FATES = [
  async function staysPlaced() {},

  async function isCancelled({ shopper }, seen) {
    seen.order = await shopper.post(`/orders/${seen.order.id}/cancel`);
  },

  async function isCancelledOncePaid({ staff }, seen) {
    const steps = seen.order.payMethod === 'cod' ? ['shipped'] : ['paid'];
    seen.order = await advance(staff, 'orders', seen.order, ...steps, 'cancelled');
  },

  async function isDelivered({ staff }, seen) {
    seen.order = await deliver(staff, seen.order);
  },

  async function isPartlyReturned({ shopper, staff, product }, seen) {
    seen.order = await deliver(staff, seen.order);
    const refunded = await refund(staff, await askToReturn(shopper, seen.order, [[product, 1]]));
    seen.returnedQty = 1;
    seen.refundedAed = refunded.payoutAed;
  },
];

/** Orders, cancels, returns and converts while `isOpen()`. Returns all that was acknowledged. */
export async function keepShopping({ shopper, staff, products, dice, isOpen }) {
  const history = [];
  while (isOpen() && history.length < MAX_ORDERS_EACH) {
    const product = dice.pick(products);
    const qty = 2 + dice.below(2);
    const useWallet = history.length < 40 && dice.percent(30);
    const credit = useWallet && (await shopper.post('/wallet/convert', { points: 100 }));
    const method = dice.percent(75) ? 'card' : 'cod';
    const isCovered = credit && new Decimal(product.priceAed).times(qty).lte(credit.balanceAed);
    const payMethod = isCovered ? 'wallet' : method;
    const order = await buy(shopper, [[product, qty]], { payMethod, useWallet });
    const seen = { order, productId: product.id, qty, returnedQty: 0, refundedAed: '0' };
    history.push(seen);
    await dice
      .pick(FATES)({ shopper, staff, product }, seen)
      .catch((refusal) => {
        if (refusal.code !== 'capture_pending') throw refusal;
        seen.order = { ...order, status: 'paid' };
      });
    await sleep(150);
  }
  return history;
}

export const unitsSold = ({ order, qty, returnedQty }) =>
  order.status === 'cancelled' ? 0 : qty - returnedQty;

/** What the card of this order should have paid in the end. */
export const netCharge = ({ order, refundedAed }) =>
  ['placed', 'cancelled'].includes(order.status)
    ? '0.00'
    : new Decimal(order.total).minus(refundedAed).toFixed(2);
