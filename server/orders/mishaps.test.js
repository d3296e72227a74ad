import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { advance, askToReturn, buy, deliver, refund } from '../demo/driver.js';
import { TEST_CARDS } from '../demo/stand-ins.js';
import { assertBooksAgree } from '../testing/books.js';
import { buyWithCard, startReturn, takeOff } from '../testing/orders.js';
import { receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();
const COD = { payMethod: 'cod' };

const move = (order, status, details) =>
  shop.staff.post(`/staff/orders/${order.id}/status`, { status, ...details });
const stockOf = async ({ id }) => (await shop.staff.get(`/staff/products/${id}`)).stock;
const balanceOf = async (shopper) => (await shopper.get('/wallet')).balanceAed;

async function packingList() {
  const headers = { authorization: `Bearer ${shop.staff.token}` };
  const { body } = await shop.app.inject({ url: '/staff/orders/packing-list', headers });
  return parse(body, { columns: true, bom: true });
}

test('a missing unit comes off a cash order, which then collects and earns less', async () => {
  const shopper = await shop.signUp();
  const [mouse, lamp] = [await shop.addProduct('100', { stock: 2 }), await shop.addProduct('200')];
  await shopper.post('/wallet/convert', { points: 3_000 });
  const order = await buy(shopper, [[mouse, 2], [lamp]], { ...COD, useWallet: true });
  assert.deepEqual([order.total, order.points], ['270.00', 405]);

  const taken = await takeOff(shop.staff, order, [[mouse]]);
  assert.deepEqual(
    [taken.destination, taken.toPaymentAed, taken.toWalletAed, taken.payoutAed],
    ['uncollected', '67.50', '7.50', '0.00'],
  );
  assert.deepEqual([await balanceOf(shopper), await stockOf(mouse)], ['7.50', 0]);
  assert.equal((await shopper.get('/rewards')).pendingPoints, 303);
  const rows = (await packingList()).filter((row) => row.order === String(order.number));
  assert.deepEqual(
    rows.map(({ sku, qty, collect_aed }) => [sku, qty, collect_aed]),
    [
      [mouse.sku, '1', '202.50'],
      [lamp.sku, '1', ''],
    ],
  );

  await assert.rejects(takeOff(shop.staff, order, [[mouse, 2]]), { code: 'not_returnable' });
  await assert.rejects(takeOff(shop.staff, order, [[mouse], [lamp]]), { code: 'nothing_left' });
  await deliver(shop.staff, order);
  await assert.rejects(takeOff(shop.staff, order, [[mouse]]), { code: 'status_changed' });
  await refund(shop.staff, await askToReturn(shopper, order, [[mouse], [lamp]]));
  assert.equal(await balanceOf(shopper), '232.50');
  assert.equal((await shopper.get(`/orders/${order.id}`)).status, 'returned');
});

for (const steps of [[], ['paid']]) {
  test(`cancelling gives back only what taking off left (${steps[0] ?? 'placed'})`, async () => {
    const shopper = await shop.signUp();
    const mouse = await shop.addProduct('100', { stock: 4 });
    await shopper.post('/wallet/convert', { points: 4_000 });
    const order = await buy(shopper, [[mouse, 4]], { useWallet: true });
    await advance(shop.staff, 'orders', order, ...steps);
    await takeOff(shop.staff, order, [[mouse]]);
    const cancelled = await move(order, 'cancelled', { reason: 'unavailable', note: 'Sorry' });
    assert.deepEqual([cancelled.cancelReason, cancelled.staffNote], ['unavailable', 'Sorry']);
    assert.equal(cancelled.cardRefund?.amountAed, steps[0] && '195.00');
    assert.deepEqual([await balanceOf(shopper), await stockOf(mouse)], ['40.00', 3]);
  });
}

test('two staff who report the same missing unit at once take off only one', async () => {
  const shopper = await shop.signUp();
  const mouse = await shop.addProduct('100');
  const order = await buy(shopper, [[mouse, 3]]);
  const report = () => takeOff(shop.staff, order, [[mouse]], { returnsSeen: 0 });
  const outcomes = await Promise.allSettled([report(), report()]);
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), [
    'returns_changed',
    undefined,
  ]);
  assert.equal((await move(order, 'paid')).cardState, 'done');
  assert.equal((await shopper.get(`/orders/${order.id}`)).card.dueAed, '150.00');
});

test('a fault is refunded after the return window, with the delivery fee, once', async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  const order = await receive(shop, shopper, [[await shop.addProduct('69')]]);
  const mouse = { id: order.items[0].productId };
  assert.equal(order.total, '61.75');
  shop.clock.advanceDays(40);
  const request = await startReturn(shop.staff, order, [[mouse]]);
  const { estimate, estimateWithFee } = await shop.staff.get(`/staff/returns/${request.id}`);
  assert.deepEqual([estimate.refundAed, estimateWithFee.refundAed], ['51.75', '61.75']);
  const refunded = await shop.staff.post(`/staff/returns/${request.id}/status`, {
    status: 'refunded',
    withDeliveryFee: true,
  });
  assert.deepEqual([refunded.payoutAed, refunded.cardState], ['61.75', 'done']);
  await assert.rejects(startReturn(shop.staff, order, [], { withDeliveryFee: true }), {
    code: 'no_delivery_fee',
  });
});

test('the delivery fee can go back alone, to whatever paid it', async () => {
  const shopper = await shop.signUp();
  await shopper.post('/wallet/convert', { points: 3_400 });
  const order = await receive(shop, shopper, [[await shop.addProduct('40')]], { useWallet: true });
  assert.equal(order.total, '6.00');
  await assert.rejects(startReturn(shop.staff, order, []), { status: 400 });
  const request = await startReturn(shop.staff, order, [], { withDeliveryFee: true });
  const refunded = await advance(shop.staff, 'returns', request, 'refunded');
  assert.deepEqual([refunded.payoutAed, await balanceOf(shopper)], ['6.00', '4.00']);
  assert.equal((await shopper.get(`/orders/${order.id}`)).status, 'delivered');
});

test('a shopper cancels a confirmed order only if its charge was declined', async () => {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('100')]];
  const cancel = ({ id }) => shopper.post(`/orders/${id}/cancel`);
  const charged = await move(await buy(shopper, lines), 'paid');
  const declined = await move(
    await buyWithCard(shopper, lines, TEST_CARDS.captureDeclined),
    'paid',
  );
  const listed = (await shopper.get('/orders')).items;
  assert.deepEqual([charged.cardState, declined.cardState], ['done', 'declined']);
  assert.deepEqual([listed[1].cardState, listed[0].cardState], ['done', 'declined']);
  await assert.rejects(cancel(charged), { status: 409, code: 'status_changed' });
  assert.equal((await cancel(declined)).cardRefund, null);
  await assert.rejects(shopper.get(`/orders/${declined.id}/invoice`), { status: 404 });
});

test('a refund that the bank declines is never announced as made', async () => {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('100')]];
  const order = await buyWithCard(shopper, lines, TEST_CARDS.refundDeclined);
  await deliver(shop.staff, order);
  const { cardState } = await refund(shop.staff, await askToReturn(shopper, order, lines));
  assert.equal(cardState, 'declined');
  const codes = (await shopper.get('/notifications')).items.map(({ code }) => code);
  assert.deepEqual(
    codes.filter((code) => code.includes('refund')),
    ['card_refund_declined', 'return_refund_sent'],
  );
});

test('a return that a restore has lost gets the same id when it is made again', async () => {
  const shopper = await shop.signUp();
  const mouse = await shop.addProduct('100');
  const order = await receive(shop, shopper, [[mouse, 3]]);
  async function startAndLose(qty) {
    const { id } = await startReturn(shop.staff, order, [[mouse, qty]]);
    await shop.db.deleteFrom('returnRequests').where('id', '=', id).execute();
    return id;
  }
  const first = await startAndLose(1);
  assert.equal(await startAndLose(1), first);
  assert.notEqual(await startAndLose(2), first);
});

test('the shopper sees the courier and the tracking number, which staff can correct', async () => {
  const shopper = await shop.signUp();
  const order = await buy(shopper, [[await shop.addProduct('100')]], COD);
  const correct = () =>
    shop.staff.post(`/staff/orders/${order.id}/tracking`, { trackingNumber: 'SQ ٤٢' });
  await assert.rejects(correct(), { status: 409 });
  await assert.rejects(move(order, 'cancelled', { reason: 'refused' }), { status: 422 });
  await move(order, 'shipped', { courier: 'Saqr Express', trackingNumber: 'SQ 41' });
  await correct();
  const { courier, trackingNumber } = await shopper.get(`/orders/${order.id}`);
  assert.deepEqual([courier, trackingNumber], ['Saqr Express', 'SQ 42']);
  assert.equal((await move(order, 'cancelled')).cancelReason, 'refused');
});

test('a card order is packed once it is charged, and a note stays text', async () => {
  const shopper = await shop.signUp();
  const order = await buy(shopper, [[await shop.addProduct('100', { titleEn: '=1+1' })]]);
  const row = async () => (await packingList()).find((one) => one.order === String(order.number));
  assert.equal(await row(), undefined);
  await move(order, 'paid');
  const { title_en, collect_aed, phone } = await row();
  assert.deepEqual([title_en, collect_aed], ["'=1+1", '0.00']);
  assert.match(phone, /^055 \d{3} \d{4}$/);
});

test('staff find an order by its number, or by a name, a phone or its last digits', async () => {
  const shopper = await shop.signUp({ phone: '+971567654321' });
  await shopper.patch('/me', { name: 'Maryam Al Suwaidi' });
  const { id, number } = await buy(shopper, [[await shop.addProduct('100')]], COD);
  const find = async (q) =>
    (await shop.staff.get(`/staff/orders?q=${encodeURIComponent(q)}`)).items.map((one) => one.id);
  for (const q of [`#${number}`, 'suwaidi', 'Maryam al', '056 765 4321', '4321'])
    assert.deepEqual(await find(q), [id], q);
  assert.deepEqual(await find('Nobody'), []);
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
