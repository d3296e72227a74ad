import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Decimal } from '../../rules/money.js';
import {
  TEST_CARD,
  advance,
  askToReturn,
  deliver,
  prepareOrder,
  refund,
} from '../../server/demo/driver.js';
import { TEST_CARDS } from '../../server/demo/stand-ins.js';
import { until } from '../../server/testing/until.js';

const MAX_ORDERS_EACH = 2_000;
// Well within the hourly limit on card attempts that lead to no order.
const ORDERS_WITH_FAILED_ATTEMPTS = 12;
const BANK_WAIT_MS = 120_000;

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

/** Waits until the order, as its shopper reads it, passes `test`. */
const orderOnce = (shopper, { id }, test) =>
  until(
    'the bank has answered',
    async () => {
      const order = await shopper.get(`/orders/${id}`);
      return test(order) && order;
    },
    BANK_WAIT_MS,
  );

/** The fates of the cards whose capture or refund is declined. */
const DECLINES = {
  async captureDeclined(visit, seen) {
    const { shopper, staff, dice } = visit;
    const { id, total } = await advance(staff, 'orders', seen.order, 'paid');
    await orderOnce(shopper, { id }, ({ cardState }) => cardState === 'declined');
    seen.order = dice.percent(50)
      ? await shopper.post(`/orders/${id}/cancel`)
      : await shopper.post(`/orders/${id}/payment`, await authorise(visit, 'challenged', total));
  },

  async refundDeclined({ shopper, staff, dice }, seen) {
    await advance(staff, 'orders', seen.order, 'paid');
    await orderOnce(shopper, seen.order, ({ cardState }) => cardState === 'done');
    seen.order = await advance(staff, 'orders', seen.order, 'cancelled');
    const isDeclined = ({ cardRefund }) => cardRefund.cardState === 'declined';
    const { cardRefund } = await orderOnce(shopper, seen.order, isDeclined);
    const payout = { paidBy: dice.pick(['wallet', 'transfer']), transferReference: 'FT-1' };
    await staff.post(`/staff/card-actions/${cardRefund.id}/payout`, payout);
    seen.paidAnotherWay = true;
  },
};

/** Has a test card approved, or with `passes` false has its challenge failed. */
async function authorise({ shopper, bank }, card, amountAed, passes = true) {
  const { paymentRef, challengeUrl } = await shopper.post('/payments/card', {
    ...TEST_CARD,
    number: TEST_CARDS[card],
    amountAed,
  });
  if (challengeUrl) {
    bank.answerChallenge(paymentRef, passes);
    const status = await until('the challenge has ended', async () => {
      const attempt = await shopper.get(`/payments/card/${paymentRef}`);
      return attempt.status !== 'challenged' && attempt.status;
    });
    assert.equal(status, passes ? 'approved' : 'declined');
  }
  return { paymentRef };
}

async function failToPay(visit, amountAed) {
  if (visit.dice.percent(50)) await authorise(visit, 'challenged', amountAed, false);
  else await assert.rejects(authorise(visit, 'declined', amountAed), { code: 'card_declined' });
}

const CARDS = [...Array(4).fill('approved'), 'challenged', 'challenged', ...Object.keys(DECLINES)];

async function placeOrder(visit, qty, placedSoFar) {
  const { shopper, product, dice } = visit;
  const useWallet = placedSoFar < 40 && dice.percent(30);
  if (useWallet) await shopper.post('/wallet/convert', { points: 100 });
  const body = await prepareOrder(shopper, [[product, qty]], { payMethod: 'cod', useWallet });
  const { expectedTotal } = body;
  const place = (payment) => shopper.post('/orders', { ...body, ...payment });
  if (expectedTotal === '0.00') return { order: await place({ payMethod: 'wallet' }) };
  if (dice.percent(25) && !(await shopper.get('/cart')).cashObstacle)
    return { order: await place() };
  if (placedSoFar < ORDERS_WITH_FAILED_ATTEMPTS && dice.percent(30))
    await failToPay(visit, expectedTotal);
  const card = dice.pick(CARDS);
  const payment = await authorise(visit, card, expectedTotal);
  return { order: await place({ payMethod: 'card', ...payment }), card };
}

/** Orders, cancels, returns and converts while `isOpen()`. Returns all that was acknowledged. */
export async function keepShopping({ products, isOpen, ...people }) {
  const { dice } = people;
  const history = [];
  while (isOpen() && history.length < MAX_ORDERS_EACH) {
    const visit = { ...people, product: dice.pick(products) };
    const qty = 2 + dice.below(2);
    const placed = await placeOrder(visit, qty, history.length);
    const seen = { ...placed, productId: visit.product.id, qty, returnedQty: 0, refundedAed: '0' };
    history.push(seen);
    await (DECLINES[seen.card] ?? dice.pick(FATES))(visit, seen).catch((refusal) => {
      if (refusal.code !== 'capture_pending') throw refusal;
      seen.order = { ...placed.order, status: 'paid' };
    });
    await sleep(150);
  }
  return history;
}

export const unitsSold = ({ order, qty, returnedQty }) =>
  order.status === 'cancelled' ? 0 : qty - returnedQty;

/** What the card of this order should have paid in the end. */
export const netCharge = ({ order, refundedAed, paidAnotherWay }) =>
  ['placed', 'cancelled'].includes(order.status) && !paidAnotherWay
    ? '0.00'
    : new Decimal(order.total).minus(refundedAed).toFixed(2);
