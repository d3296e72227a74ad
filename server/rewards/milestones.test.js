import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { askToReturn, buy, deliver, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { grant, inboxOf, receive, takeBack } from '../testing/rewards.js';
import { openTestShop } from '../testing/shop.js';
import { SUGGESTED_MILESTONES } from './terms.js';

const shop = await openTestShop();
const product = await shop.addProduct('130');
const giveBack = async (shopper, order, lines = [[product]]) =>
  refund(shop.staff, await askToReturn(shopper, order, lines));
const entriesOf = async (shopper) =>
  (await shopper.get('/points?type=campaign')).items.filter(({ reason }) => reason === 'milestone');
const milestonesOf = async (shopper) =>
  (await entriesOf(shopper)).map(({ points, status }) => `${points} ${status}`).reverse();

async function scoutAfter(count) {
  const shopper = await shop.signUp({ afterLaunch: true });
  const orders = [];
  while (orders.length < count) orders.push(await receive(shop, shopper, [[product]]));
  return [shopper, ...orders];
}

await shop.staff.post('/staff/terms', { milestones: SUGGESTED_MILESTONES.toReversed() });
after(shop.close);

test("a delivery that reaches a milestone posts it with the order's clearing time", async () => {
  const [shopper] = await scoutAfter(1);
  const second = await buy(shopper, [[product]]);
  assert.deepEqual(await milestonesOf(shopper), []);
  await deliver(shop.staff, second);
  const [milestone, earned] = (await shopper.get('/points')).items;
  assert.deepEqual(
    [milestone.points, milestone.status, milestone.clearsAt, milestone.orderId],
    [300, 'pending', earned.clearsAt, second.id],
  );
  assert.deepEqual((await inboxOf(shopper, 'milestone_'))[0].facts, { orders: 2, points: 300 });
  shop.clock.advanceDays(14);
  assert.equal((await shopper.get('/rewards')).lifetimePoints, 300 + 97 + 130 + 300);
});

test('an order counts by what was paid for goods and kept, from the minimum', async () => {
  const [shopper] = await scoutAfter(1);
  await receive(shop, shopper, [[await shop.addProduct('49.99')]]);
  assert.deepEqual(await milestonesOf(shopper), []);
  const small = await shop.addProduct('25');
  const order = await receive(shop, shopper, [[small, 3]]);
  await giveBack(shopper, order, [[small]]);
  assert.deepEqual(await milestonesOf(shopper), ['300 pending']);
  await giveBack(shopper, order, [[small]]);
  assert.deepEqual(await milestonesOf(shopper), ['300 void']);
});

test('returning an earlier order loses the last milestone, which can be earned again', async () => {
  const [shopper, first] = await scoutAfter(3);
  const request = await askToReturn(shopper, first, [[product]]);
  shop.clock.advanceDays(14);
  await refund(shop.staff, request);
  assert.equal((await shopper.get('/rewards')).lifetimePoints, 300 + 130 + 130 + 300);
  await receive(shop, shopper, [[product]]);
  assert.deepEqual(await milestonesOf(shopper), ['300 cleared', '500 cleared', '500 pending']);
});

test('only an order placed as a Scout earns one', async () => {
  const [shopper] = await scoutAfter(1);
  const asScout = await buy(shopper, [[product]]);
  await grant(shop, shopper, 5_000);
  await deliver(shop.staff, asScout);
  await receive(shop, shopper, [[product]]);
  assert.deepEqual(await milestonesOf(shopper), ['300 pending']);
});

test("a deleted account's number earns none", async () => {
  const first = await shop.signUp();
  await first.delete('/me');
  const again = await shop.signUp({ phone: first.user.phone });
  await receive(shop, again, [[product]]);
  await receive(shop, again, [[product]]);
  assert.deepEqual(await milestonesOf(again), []);
});

test('staff can void one that is pending, once', async () => {
  const [shopper] = await scoutAfter(2);
  const [entry] = await entriesOf(shopper);
  assert.equal((await takeBack(shop, shopper, entry)).status, 'void');
  await assert.rejects(takeBack(shop, shopper, entry), { code: 'already_reversed' });
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
