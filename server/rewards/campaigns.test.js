import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { daysAfter, dubaiDay, fromDubaiTime } from '../../rules/time.js';
import { askToReturn, buy, refund } from '../demo/driver.js';
import { inboxOf, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { sendAnnouncements } from './announcements.js';

const shop = useTestShop();
const inDays = (days) => daysAfter(shop.clock.now(), days);
const form = (fields) => ({
  name: 'Ramadan',
  bonusMultiplier: 2,
  startsAt: inDays(0),
  endsAt: inDays(5),
  ...fields,
});
const create = (fields) => shop.staff.post('/staff/campaigns', form(fields));

afterEach(() => shop.clock.advanceDays(10));

test('daily hours follow the Dubai clock across midnight, for the chosen tiers', async () => {
  const [scout, guard] = [await shop.signUp({ afterLaunch: true }), await shop.signUp()];
  const product = await shop.addProduct('200');
  for (const shopper of [scout, guard]) await shopper.put(`/cart/items/${product.id}`, { qty: 1 });
  const campaign = await create({ dailyFrom: '٢٢:٠٠', dailyUntil: '1:00', tiers: ['scout'] });
  assert.deepEqual([campaign.dailyFrom, campaign.dailyUntil], ['22:00', '01:00']);
  const [tonight, tomorrow] = [1, 2].map((days) => dubaiDay(inDays(days)));
  for (const [time, points] of [
    [`${tonight}T21:59:59.999`, 150],
    [`${tonight}T22:00`, 300],
    [`${tomorrow}T00:59:59.999`, 300],
    [`${tomorrow}T01:00`, 150],
  ]) {
    shop.clock.set(fromDubaiTime(time));
    assert.deepEqual(
      [(await scout.get('/cart')).points, (await guard.get('/cart')).points],
      [points, 225],
      time,
    );
  }
});

test('a campaign is refused in the past, with half its hours, or with its start moved on', async () => {
  for (const [fields, code] of [
    [{ startsAt: inDays(-2), endsAt: inDays(0) }, 'ends_in_past'],
    [{ dailyFrom: '22:00' }, 'required'],
    [{ dailyFrom: '0:00', dailyUntil: '24:00' }, 'daily_hours_empty'],
    [{ dailyFrom: '10 pm', dailyUntil: '23:00' }, 'time_invalid'],
  ])
    await assert.rejects(create(fields), { code });
  const { id } = await create();
  await assert.rejects(shop.staff.put(`/staff/campaigns/${id}`, form({ startsAt: inDays(1) })), {
    code: 'campaign_started',
  });
});

test('results count what was kept of its own goods, not of a namesake', async () => {
  const [category, other] = [await shop.addCategory(), await shop.addCategory()];
  const covered = await shop.addProduct('120', { categoryId: category.id });
  const outside = await shop.addProduct('80', { categoryId: other.id });
  const shopper = await shop.signUp();
  await buy(shopper, [[outside]]);
  const { id } = await create({ categoryIds: [category.id] });
  await create({ categoryIds: [other.id], bonusMultiplier: 3 });
  const results = () => shop.staff.get(`/staff/campaigns/${id}/results`);

  const order = await receive(shop, shopper, [[covered, 2], [outside]]);
  await shopper.post(`/orders/${(await buy(shopper, [[covered]])).id}/cancel`);
  assert.deepEqual(await results(), {
    orders: 1,
    salesAed: '240.00',
    extraPoints: 360,
    extraPointsAed: '3.60',
  });
  await refund(shop.staff, await askToReturn(shopper, order, [[covered]]));
  assert.deepEqual(await results(), {
    orders: 1,
    salesAed: '120.00',
    extraPoints: 180,
    extraPointsAed: '1.80',
  });
  await refund(shop.staff, await askToReturn(shopper, order, [[covered]]));
  assert.deepEqual(await results(), {
    orders: 0,
    salesAed: '0.00',
    extraPoints: 0,
    extraPointsAed: '0.00',
  });
});

test('followers of its tiers are told when it starts, once', async () => {
  const [guard, scout, stranger] = [
    await shop.signUp(),
    await shop.signUp({ afterLaunch: true }),
    await shop.signUp(),
  ];
  for (const follower of [guard, scout]) await follower.post('/rewards/follow');
  await create({ startsAt: inDays(1), tiers: ['guard', 'queen'] });
  const endedUnstarted = await create({ startsAt: inDays(1) });
  await shop.staff.post(`/staff/campaigns/${endedUnstarted.id}/end`);
  async function told() {
    await Promise.all([sendAnnouncements(shop), sendAnnouncements(shop)]);
    return Promise.all(
      [guard, scout, stranger].map(async (one) => (await inboxOf(one, 'campaign_')).length),
    );
  }
  assert.deepEqual(await told(), [0, 0, 0]);
  shop.clock.advanceDays(1);
  assert.deepEqual(await told(), [1, 0, 0]);
  shop.clock.advanceDays(1);
  assert.deepEqual(await told(), [1, 0, 0]);
});
