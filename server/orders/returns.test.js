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
    assert.deepEqual({ ...refunded, ...estimate }, { ...refunded, destination, payoutAed });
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

test('a review is of a delivered, kept product, once, and outlives its award', async () => {
  const shopper = await shop.signUp();
  const [liked, unseen] = [await shop.addProduct('100'), await shop.addProduct('100')];
  const order = await buy(shopper, [[liked, 2], [unseen]]);
  const review = ({ id }, rating = 4) =>
    shopper.post('/reviews', { orderId: order.id, productId: id, rating, text: 'Good' });
  const sendBack = async (...lines) => refund(shop.staff, await askToReturn(shopper, order, lines));
  const cleared = async () => (await shopper.get('/rewards')).clearedPoints;
  await assert.rejects(review(liked), { status: 422, code: 'not_reviewable' });
  await deliver(shop.staff, order);
  await assert.rejects(review(liked, 6), { status: 400 });
  await review(liked);
  await assert.rejects(review(liked), { status: 409, code: 'already_reviewed' });
  await sendBack([liked], [unseen]);
  await assert.rejects(review(unseen), { status: 422, code: 'not_reviewable' });
  assert.equal(await cleared(), 5_350);
  await sendBack([liked]);
  assert.equal(await cleared(), 5_300);
  const { avgRating, reviewCount } = await shop.guest.get(`/products/${liked.id}`);
  assert.deepEqual([avgRating, reviewCount], [4, 1]);
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
