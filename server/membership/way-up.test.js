import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dubaiDay } from '../../rules/time.js';
import { askToReturn, buy, deliver, refund } from '../demo/driver.js';
import { SUGGESTED_MILESTONES } from '../rewards/terms.js';
import { receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

const publishMilestones = () =>
  shop.staff.post('/staff/terms', { milestones: SUGGESTED_MILESTONES });

const trackOf = async (scout) =>
  (await scout.get('/rewards/way-up')).steps
    .map(({ kind, orders, state }) => `${orders ?? kind} ${state}`)
    .join(', ');

test('the track follows orders that are placed, delivered, too small and returned', async () => {
  await publishMilestones();
  const scout = await shop.signUp({ afterLaunch: true });
  const [usual, small] = [await shop.addProduct('150'), await shop.addProduct('49')];
  const ahead = '5 todo, 8 todo, tier todo';
  assert.equal(await trackOf(scout), `joined done, firstOrder next, 2 todo, 3 todo, ${ahead}`);

  await receive(shop, scout, [[usual]]);
  await buy(scout, [[small]]);
  const started = 'joined done, firstOrder done';
  assert.equal(await trackOf(scout), `${started}, 2 next, 3 todo, ${ahead}`);

  const second = await buy(scout, [[usual]]);
  assert.equal(await trackOf(scout), `${started}, 2 waiting, 3 next, ${ahead}`);
  const { steps, pace } = await scout.get('/rewards/way-up');
  assert.equal(steps[2].orderId, second.id);
  assert.equal(pace.ordersLeft, 11);

  await deliver(shop.staff, second);
  assert.equal(await trackOf(scout), `${started}, 2 done, 3 next, ${ahead}`);
  await refund(shop.staff, await askToReturn(scout, second, [[usual]]));
  assert.equal(await trackOf(scout), `${started}, 2 next, 3 todo, ${ahead}`);
});

test('a Guard has no track', async () => {
  assert.deepEqual(await (await shop.signUp()).get('/rewards/way-up'), { steps: [], pace: null });
});

test("marking as seen reads a milestone's notification, and no other", async () => {
  await publishMilestones();
  const scout = await shop.signUp({ afterLaunch: true });
  const lines = [[await shop.addProduct('150')]];
  await receive(shop, scout, lines);
  await receive(shop, scout, lines);
  await scout.post('/rewards/seen', { tier: 'scout' }, 'a key, as the app sends');
  const { items } = await scout.get('/notifications');
  assert.deepEqual(
    items.filter(({ isRead }) => isRead).map(({ code }) => code),
    ['milestone_reached'],
  );
});

test('gains are net of returns, at the prices and the fee of the day of each order', async () => {
  const scout = await shop.signUp({ afterLaunch: true });
  const checkedAt = dubaiDay(shop.clock.now());
  const product = await shop.addProduct('100', {
    referencePrices: [{ sourceName: 'Elsewhere', priceAed: '130', checkedAt }],
  });
  const first = await receive(shop, scout, [[product, 3]]);
  const returned = await receive(shop, scout, [[product]]);
  await scout.post(`/orders/${(await buy(scout, [[product]])).id}/cancel`, {});
  for (const order of [first, returned])
    await refund(shop.staff, await askToReturn(scout, order, [[product]]));
  await shop.staff.patch('/staff/settings', { deliveryFeeAed: '25' });
  shop.clock.advanceDays(40);
  await scout.post('/wallet/convert', { points: 300 });

  const { orders, ...totals } = await scout.get('/rewards/gains');
  const parts = {
    welcomeDiscountAed: '50.00',
    freeDeliveryAed: '10.00',
    savedElsewhereAed: '60.00',
  };
  assert.deepEqual(totals, {
    ...parts,
    pointsAed: '4.50',
    totalAed: '64.50',
    pendingPoints: 0,
    limitedToOrders: null,
  });
  assert.deepEqual(orders, [
    { id: first.id, number: first.number, createdAt: first.createdAt, ...parts },
  ]);
});

test("Buy again offers what was kept and is on sale, at today's price", async () => {
  const shopper = await shop.signUp();
  const add = (fields) => shop.addProduct('20', fields);
  const [older, newer, returned, soldOut, withdrawn, undelivered] = await Promise.all(
    [{}, {}, {}, { stock: 1 }, {}, {}].map(add),
  );
  const order = await receive(shop, shopper, [[older], [returned], [soldOut], [withdrawn]]);
  await refund(shop.staff, await askToReturn(shopper, order, [[returned]]));
  await receive(shop, shopper, [[newer]]);
  await buy(shopper, [[undelivered]]);
  await shop.staff.patch(`/staff/products/${older.id}`, { priceAed: '25' });
  await shop.staff.patch(`/staff/products/${withdrawn.id}`, { active: false });
  const { items } = await shopper.get('/rewards/buy-again');
  assert.deepEqual(
    items.map(({ id, priceAed }) => [id, priceAed]),
    [
      [newer.id, '20.00'],
      [older.id, '25.00'],
    ],
  );
});
