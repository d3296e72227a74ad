// Captures and refunds that are pending, declined, partial or made again.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE_MS } from '../../rules/time.js';
import { rehearse } from '../db/helpers.js';
import { TEST_CARD, advance, askToReturn, prepareOrder, refund } from '../demo/driver.js';
import { TEST_CARDS } from '../demo/stand-ins.js';
import { httpAcquirer } from '../gateways/acquirer.js';
import { assertBooksAgree } from '../testing/books.js';
import { buyWithCard, takeOff } from '../testing/orders.js';
import { PEER_TOKEN, acquirerPeer } from '../testing/peers.js';
import { inboxOf } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { until } from '../testing/until.js';
import { openUpgradedShop } from '../testing/upgraded-shop.js';
import { runCardActions } from './actions.js';
import { releaseAbandoned } from './holds.js';
import { refundPayment } from './payments.js';
import { isMoneyOwed } from './refunds.js';

const shop = useTestShop();
const [bank, plainBank] = await Promise.all([
  acquirerPeer(),
  acquirerPeer({ partialCapture: false }),
]);
after(() => [bank, plainBank].forEach((peer) => peer.close()));
beforeEach(() => (bank.isPending = () => false));

/** Gives the acquirer its turn, and waits until it has ended all that it is willing to. */
async function settle() {
  shop.clock.advanceWallTime(10 * MINUTE_MS);
  await runCardActions(shop);
  const pending = shop.db.selectFrom('cardActions').select('kind').where('status', '=', 'pending');
  await until('the acquirer has answered', async () =>
    (await pending.execute()).every(({ kind }) => bank.isPending(kind)),
  );
}

/** Two units at 100.00, which the welcome discount brings to 150.00, paid with a test card. */
async function orderWith(card, peer = bank) {
  shop.gateways.acquirer = httpAcquirer({ url: peer.url, token: PEER_TOKEN, timeoutMs: 30_000 });
  const [shopper, product] = [await shop.signUp(), await shop.addProduct('100')];
  const authorise = (kind, amountAed) =>
    shopper.post('/payments/card', { ...TEST_CARD, number: TEST_CARDS[kind], amountAed });
  const body = await prepareOrder(shopper, [[product, 2]], { payMethod: 'cod' });
  const order = await shopper.post('/orders', {
    ...body,
    payMethod: 'card',
    ...(await authorise(card, '150')),
  });
  const read = () => shopper.get(`/orders/${order.id}`);
  return {
    shopper,
    product,
    order,
    read,
    invoiced: async () => (await read()).invoice?.totalAed,
    async move(...statuses) {
      for (const status of statuses)
        await advance(shop.staff, 'orders', order, status).then(settle);
    },
    takeOneOff: () =>
      shop.staff.post(`/staff/orders/${order.id}/unsupplied`, {
        items: [{ productId: product.id, qty: 1 }],
        reason: 'Damaged in the store',
      }),
    payAgain: async (amountAed) =>
      shopper
        .post(`/orders/${order.id}/payment`, await authorise('approved', amountAed))
        .then(settle),
    charged: async () => peer.payments.get((await read()).paymentRef).charged,
    steps: () =>
      peer.requests
        .filter(({ paymentId }) => paymentId === order.paymentRef)
        .map(({ step, amountAed }) => `${step} ${amountAed}`),
    told: async () =>
      (await shopper.get('/notifications')).items
        .filter(({ orderId }) => orderId)
        .map(({ code }) => code),
  };
}

test('a pending capture is not called paid, and nothing ships until it is done', async () => {
  const { move, read, told, invoiced } = await orderWith('approved');
  bank.isPending = (step) => step === 'capture';
  await move('paid');
  assert.deepEqual([(await read()).cardState, await told()], ['pending', []]);
  assert.equal(await invoiced(), undefined);
  await assert.rejects(move('shipped'), { code: 'capture_pending' });
  assert.deepEqual((await shop.staff.get('/staff/card-actions')).items, []);
  bank.isPending = () => false;
  await settle();
  assert.deepEqual([(await read()).cardState, await told()], ['done', ['order_paid']]);
  assert.equal(await invoiced(), '150.00');
});

test('after a declined capture the shopper pays again, once', async () => {
  const { order, move, read, told, payAgain, charged, invoiced } =
    await orderWith('captureDeclined');
  await assert.rejects(payAgain('150'), { code: 'payment_not_needed' });
  await move('paid');
  assert.deepEqual(
    [(await read()).cardState, await told()],
    ['declined', ['card_charge_declined']],
  );
  assert.equal(bank.payments.get(order.paymentRef).state, 'released');
  await assert.rejects(move('shipped'), { code: 'capture_declined' });
  await assert.rejects(payAgain('149'), { code: 'payment_unusable' });
  assert.equal(await invoiced(), undefined);
  await payAgain('150');
  assert.equal(await invoiced(), '150.00');
  await assert.rejects(payAgain('150'), { code: 'payment_not_needed' });
  await move('shipped');
  assert.equal(await charged(), '150.00');
});

test('after a declined capture the shopper can cancel, and nothing is refunded', async () => {
  const { shopper, order, move, steps, payAgain } = await orderWith('captureDeclined');
  await move('paid');
  await shopper.post(`/orders/${order.id}/cancel`).then(settle);
  assert.deepEqual(steps(), ['authorise 150.00', 'capture 150.00', 'release 150.00']);
  await assert.rejects(payAgain('150'), { code: 'payment_not_needed' });
});

test('a hold lapses after 7 days, unless its capture is with the bank', async () => {
  const [waiting, capturing] = [await orderWith('approved'), await orderWith('approved')];
  bank.isPending = (step) => step === 'capture';
  await capturing.move('paid');
  const statesAfter = async (days) => {
    shop.clock.advanceDays(days);
    await releaseAbandoned(shop);
    return [(await waiting.read()).cardState, (await capturing.read()).cardState];
  };
  assert.deepEqual(await statesAfter(6), [null, 'pending']);
  assert.deepEqual(await statesAfter(1), ['declined', 'pending']);
  assert.deepEqual(await waiting.told(), ['card_hold_lapsed']);
  await assert.rejects(waiting.move('paid'), { code: 'capture_declined' });
  bank.isPending = () => false;
  await waiting.payAgain('150');
  await waiting.move('paid');
  assert.equal(await waiting.charged(), '150.00');
});

test('a unit taken off is never charged, or is refunded by an acquirer that cannot capture less', async () => {
  for (const [peer, expected] of [
    [bank, ['capture 75.00']],
    [plainBank, ['capture 150.00', 'refund 75.00']],
  ]) {
    const { takeOneOff, move, steps, charged } = await orderWith('approved', peer);
    await takeOneOff();
    await move('paid');
    assert.deepEqual([steps().slice(1), await charged()], [expected, '75.00']);
    await move('cancelled');
    assert.equal(await charged(), '0.00');
  }
});

test('a unit taken off during a capture that is then declined lowers what is paid again', async () => {
  const { takeOneOff, move, read, payAgain, charged } = await orderWith('captureDeclined');
  bank.isPending = (step) => step === 'capture';
  await move('paid');
  await takeOneOff();
  bank.isPending = () => false;
  await settle();
  assert.equal((await read()).card.dueAed, '75.00');
  await payAgain('75');
  assert.equal(await charged(), '75.00');
});

test('an order ships when its card failed and has nothing left to pay', async () => {
  const steps = {
    paid: (order) => advance(shop.staff, 'orders', order, 'paid').then(settle),
    lapse: async () => {
      shop.clock.advanceDays(7);
      await releaseAbandoned(shop);
    },
    refundFee: (order) => takeOff(shop.staff, order, [[product]], { withDeliveryFee: true }),
  };
  const product = await shop.addProduct('20');
  for (const [names, toldOfFailure] of [
    [['refundFee', 'paid'], false],
    [['refundFee', 'lapse', 'paid'], false],
    [['paid', 'refundFee'], true],
  ]) {
    const shopper = await shop.signUp();
    await shopper.post('/wallet/convert', { points: 3_000 });
    const order = await buyWithCard(shopper, [[product, 2]], TEST_CARDS.captureDeclined, {
      useWallet: true,
    });
    assert.equal(order.total, order.deliveryFee);
    for (const name of names) await steps[name](order);
    await advance(shop.staff, 'orders', order, 'shipped', 'delivered').then(settle);
    const { card, invoice } = await shopper.get(`/orders/${order.id}`);
    assert.deepEqual([card.dueAed, invoice.totalAed], ['0.00', '15.00']);
    assert.equal(bank.payments.get(order.paymentRef).state, 'released');
    assert.equal((await inboxOf(shopper, 'card_')).length > 0, toldOfFailure);
  }
});

test('a declined refund is not retried, and is owed until staff pay it another way', async () => {
  const { shopper, order, product, move, read, steps } = await orderWith('refundDeclined');
  await move('paid', 'shipped', 'delivered');
  for (const payout of [{ paidBy: 'wallet' }, { paidBy: 'transfer', transferReference: 'FT-1' }]) {
    await refund(shop.staff, await askToReturn(shopper, order, [[product, 1]])).then(settle);
    await settle();
    assert.equal((await read()).returns.at(-1).cardState, 'declined');
    assert.ok(await isMoneyOwed(shop.db, shopper.user.id));
    const [{ id }, ...others] = (await shop.staff.get('/staff/card-actions')).items;
    const pay = (body) => shop.staff.post(`/staff/card-actions/${id}/payout`, body);
    await assert.rejects(pay({ paidBy: 'transfer' }), { status: 400 });
    await pay(payout);
    await assert.rejects(pay({ paidBy: 'wallet' }), { code: 'refund_not_owed' });
    assert.deepEqual([others, await isMoneyOwed(shop.db, shopper.user.id)], [[], false]);
  }
  assert.deepEqual(steps().slice(2), ['refund 75.00', 'refund 75.00']);
  assert.equal((await shopper.get('/wallet')).balanceAed, '75.00');
});

test('a refund that a restore forgot is made again under the same id', async () => {
  const { shopper, order, product, move } = await orderWith('approved');
  await move('paid', 'shipped', 'delivered');
  const request = await askToReturn(shopper, order, [[product, 1]]);
  const forgottenId = await rehearse(shop.db, async (trx) => {
    await refundPayment(trx, order, '75.00', request.id);
    return (
      await trx
        .selectFrom('cardActions')
        .select('id')
        .where('causeId', '=', request.id)
        .executeTakeFirst()
    ).id;
  });
  await refund(shop.staff, request).then(settle);
  assert.equal(bank.requests.at(-1).id, forgottenId);
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));

test("an upgrade gives each of 1.1.0's refunds its cause", async (t) => {
  const upgraded = await openUpgradedShop('1.1.0');
  t.after(() => upgraded.close());
  const { rows } = await sql`select amount_aed as refunded, coalesce(payout_aed, total) as due
    from card_actions left join return_requests request on request.id = cause_id
      left join orders on orders.id = cause_id and orders.status = 'cancelled'
    where card_actions.kind = 'refund'`.execute(upgraded.db);
  assert.ok(rows.length > 0);
  for (const { refunded, due } of rows) assert.equal(refunded, due);
});
