import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { askToReturn, buy, deliver, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

test('sign up, buy, clear, convert, spend the credit, review and return', async () => {
  const shopper = await shop.signUp();
  assert.equal(shopper.user.tier, 'guard');
  assert.equal((await shopper.get('/rewards')).clearedPoints, 5_300);

  const kettle = await shop.addProduct('266.67');
  const order = await buy(shopper, [[kettle]]);
  assert.deepEqual([order.welcomeDiscount, order.total, order.points], ['66.67', '200.00', 300]);
  assert.deepEqual((await shopper.get('/cart')).items, []);

  const { deliveredAt } = await deliver(shop.staff, order);
  const [entry] = (await shopper.get('/points?status=pending')).items;
  assert.equal(new Date(entry.clearsAt) - new Date(deliveredAt), 7 * DAY_MS);
  assert.deepEqual((await shopper.get('/rewards/outlook')).clearing, [
    { points: 300, orders: 1, clearsAt: entry.clearsAt },
  ]);

  shop.clock.advance(7 * DAY_MS - 1);
  assert.equal((await shopper.get(`/points/${entry.id}`)).status, 'pending');
  shop.clock.advance(1);
  assert.equal((await shopper.get(`/points/${entry.id}`)).status, 'cleared');

  const converted = await shopper.post('/wallet/convert', { points: 5_600 });
  assert.deepEqual([converted.balanceAed, converted.clearedPoints], ['56.00', 0]);
  const second = await buy(shopper, [[kettle]], { payMethod: 'cod', useWallet: true });
  assert.deepEqual([second.walletUsed, second.total, second.points], ['56.00', '210.67', 316]);

  await shopper.post('/reviews', { orderId: order.id, productId: kettle.id, rating: 4 });
  const items = [{ productId: kettle.id, qty: 1 }];
  const { openReturns, ...estimate } = await shopper.post(`/orders/${order.id}/returns/estimate`, {
    items,
  });
  assert.equal(openReturns, 0);
  assert.deepEqual(estimate, {
    destination: 'card',
    refundAed: '200.00',
    deliveryFeeAed: '0.00',
    toPaymentAed: '200.00',
    toWalletAed: '0.00',
    shortfallAed: '3.00',
    payoutAed: '197.00',
    pointsLost: 350,
    milestonesLost: [],
  });
  const refunded = await refund(shop.staff, await askToReturn(shopper, order, [[kettle]]));
  assert.deepEqual({ ...refunded, ...estimate }, refunded);

  const { clearedPoints, lifetimePoints, pendingPoints } = await shopper.get('/rewards');
  assert.deepEqual([clearedPoints, lifetimePoints, pendingPoints], [0, 5_300, 316]);
  assert.equal((await shopper.get(`/orders/${order.id}`)).status, 'returned');
  await assertBooksAgree(shop.db);
});
