import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advance, askToReturn, buy, deliver, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { IBAN, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();
const COD = { payMethod: 'cod' };

test('a unit is in one live request, from delivery until 14 days after', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('100');
  const order = await buy(shopper, [[product, 3]]);
  const ask = (qty) => askToReturn(shopper, order, [[product, qty]]);
  await assert.rejects(ask(1), { status: 422, code: 'not_delivered' });
  await deliver(shop.staff, order);
  const first = await ask(2);
  await assert.rejects(ask(2), { status: 422, code: 'not_returnable' });
  await assert.rejects(advance(shop.staff, 'returns', first, 'refunded'), { status: 409 });
  await advance(shop.staff, 'returns', first, 'approved', 'rejected');
  shop.clock.advanceDays(14);
  shop.clock.advance(-1);
  await ask(2);
  shop.clock.advance(1);
  await assert.rejects(ask(1), { status: 422, code: 'return_window_closed' });
});

test('the estimate is the refund, and cash goes to the wallet or to an IBAN', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('100');
  const order = await receive(shop, shopper, [[product, 2]], COD);
  const items = [{ productId: product.id, qty: 1 }];
  for (const [iban, destination, payoutAed] of [
    [undefined, 'wallet', '0.00'],
    [IBAN, 'bank', '75.00'],
  ]) {
    const estimate = await shopper.post(`/orders/${order.id}/returns/estimate`, { items, iban });
    const refunded = await refund(
      shop.staff,
      await askToReturn(shopper, order, [[product]], { iban }),
    );
    assert.deepEqual(
      { ...refunded, ...estimate },
      { ...refunded, destination, payoutAed, openReturns: 0 },
    );
    assert.equal((await shopper.get('/wallet')).balanceAed, '75.00');
  }
  assert.equal((await shopper.get(`/orders/${order.id}`)).status, 'returned');
  assert.equal((await shopper.get('/me')).firstOrderUsed, true);
});

test('units that are not fit to sell stay out of stock', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('100', { stock: 3 });
  const request = await askToReturn(shopper, await receive(shop, shopper, [[product, 3]]), [
    [product, 3],
  ]);
  await advance(shop.staff, 'returns', request, 'approved');
  const refundWith = (qty) =>
    shop.staff.post(`/staff/returns/${request.id}/status`, {
      status: 'refunded',
      unfit: [{ productId: product.id, qty }],
    });
  await assert.rejects(refundWith(4), { status: 422, code: 'unfit_not_returned' });
  await refundWith(1);
  assert.equal((await shop.guest.get(`/products/${product.id}`)).stock, 2);
});

test('an estimate counts the returns that are open, those of other orders too', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('700');
  const orders = [
    await receive(shop, shopper, [[product]]),
    await receive(shop, shopper, [[product, 2]]),
  ];
  await shopper.post('/reviews', { orderId: orders[1].id, productId: product.id, rating: 5 });
  shop.clock.advanceDays(7);
  await shopper.post('/wallet/convert', { points: 6_300 });
  await buy(shopper, [[product]], { ...COD, useWallet: true });
  const open = [];
  for (const order of orders) open.push(await askToReturn(shopper, order, [[product]]));

  const { openReturns, ...estimate } = await shopper.post(
    `/orders/${orders[1].id}/returns/estimate`,
    { items: [{ productId: product.id, qty: 1 }] },
  );
  assert.deepEqual([openReturns, estimate.pointsLost, estimate.payoutAed], [2, 1_100, '690.00']);
  const last = await askToReturn(shopper, orders[1], [[product]]);
  for (const request of open) await refund(shop.staff, request);
  const refunded = await refund(shop.staff, last);
  assert.deepEqual({ ...refunded, ...estimate }, refunded);
});

test('a refund keeps the note of its approval', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('100');
  const order = await receive(shop, shopper, [[product]], COD);
  const { id } = await askToReturn(shopper, order, [[product]], { iban: IBAN });
  const decide = (decision) => shop.staff.post(`/staff/returns/${id}/status`, decision);
  await shop.staff.patch('/staff/settings', { returnInstructionsEn: 'Our driver collects it.' });
  await decide({ status: 'approved', note: 'Keep the box' });
  const { returnInstructionsEn } = await shopper.get(`/orders/${order.id}`);
  assert.equal(returnInstructionsEn, 'Our driver collects it.');
  const refunded = await decide({ status: 'refunded', transferReference: 'FT-77' });
  assert.deepEqual([refunded.staffNote, refunded.transferReference], ['Keep the box', 'FT-77']);
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
