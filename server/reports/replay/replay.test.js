import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { createUser } from '../../accounts/users.js';
import { buildApp } from '../../app.js';
import { apiClient, askToReturn, buy, injectInto, refund } from '../../demo/driver.js';
import { termsTimeline } from '../../rewards/terms.js';
import { grant, receive } from '../../testing/rewards.js';
import { openTestShop } from '../../testing/shop.js';
import { readHistories } from './histories.js';
import { relive } from './relive.js';
import { scenarioFor } from './scenario.js';

const shop = await openTestShop();
after(shop.close);

const replay = (changes, { staff } = shop) => staff.post('/staff/terms/replay', changes);

const DRAFT = {
  tiers: {
    guard: { fromPoints: 900, multiplier: 1.75, clearingDays: 3, freeDeliveryFromAed: '0' },
  },
  bonuses: { signup: 500, referral: 700 },
  welcomeDiscount: { percent: 10 },
  milestones: [
    { orders: 2, points: 300 },
    { orders: 3, points: 500 },
  ],
};

/** The same shopping, whatever the terms are. */
async function trade(where) {
  const { staff, clock } = where;
  const [lamp, mug] = [await where.addProduct('333.33'), await where.addProduct('45')];
  const referrer = await where.signUp();
  const { referralCode } = referrer.user;
  const scout = await where.signUp({ afterLaunch: true, referralCode });
  await scout.post(`/orders/${(await buy(scout, [[lamp]])).id}/cancel`);
  await receive(where, scout, [[lamp]]);
  const second = await receive(where, scout, [[lamp], [mug]]);
  await scout.post('/reviews', { orderId: second.id, productId: lamp.id, rating: 4 });
  await refund(staff, await askToReturn(scout, second, [[lamp]]));
  await receive(where, scout, [[lamp, 2]]);
  clock.advanceDays(15);
  await receive(where, scout, [[mug]]);
  const late = await receive(where, scout, [[lamp, 3]]);
  clock.advanceDays(3);
  await refund(staff, await askToReturn(scout, late, [[lamp]]));
  await buy(referrer, [[mug]]);
  return { scout, lamp };
}

const traded = await trade(shop);

test('a draft gives what a shop that always had those terms really got', async (t) => {
  const twin = await openTestShop();
  t.after(twin.close);
  await twin.staff.post('/staff/terms', DRAFT);
  await trade(twin);
  const { actual, draft } = await replay(DRAFT);
  const figures = ({ spread, ...rest }) => rest;
  assert.deepEqual(figures(draft), figures((await replay({}, twin)).actual));
  assert.deepEqual(actual.members, { scout: 2, guard: 1, queen: 0 });
  assert.deepEqual(draft.members, { scout: 1, guard: 2, queen: 0 });
  assert.deepEqual([actual.welcomeDiscountAed, draft.welcomeDiscountAed], ['94.58', '37.83']);
  // 300 + 225 + 15 × 300 points, against 300 + 270 + 300 and a milestone.
  assert.deepEqual(
    [actual.averageOrderAed, actual.ordersToGuard, draft.ordersToGuard],
    ['300.28', 16, 2],
  );
});

test('it writes nothing, and refuses a draft that could not be published', async () => {
  const rows = () =>
    sql`select (select count(*) from replays) as replays, count(*) from staff_actions`.execute(
      shop.db,
    );
  const [written, standing] = [await rows(), await traded.scout.get('/rewards')];
  await replay(DRAFT);
  assert.deepEqual([await rows(), await traded.scout.get('/rewards')], [written, standing]);
  await assert.rejects(replay({ tiers: { guard: { fromPoints: 30_000 } } }), {
    code: 'threshold_not_rising',
  });
});

test('with no change it equals the ledger, across changes of terms and what staff took back', async () => {
  const { scout, lamp } = traded;
  const publish = (changes) => shop.staff.post('/staff/terms', changes);
  await publish({ milestones: [{ orders: 5, points: 900 }], bonuses: { review: 0 } });
  await receive(shop, scout, [[lamp]]);
  await receive(shop, scout, [[lamp]]);
  const [milestone] = (await scout.get('/points?type=campaign')).items;
  const gift = await grant(shop, scout, 400);
  await publish({ tiers: { guard: { fromPoints: 1_500 } } });
  await publish({ tiers: { guard: { fromPoints: 9_000 } } });
  for (const { id } of [milestone, gift])
    await shop.staff.post(`/staff/shoppers/${scout.user.id}/grants/${id}/reverse`, {
      reason: 'No',
    });
  await receive(shop, scout, [[lamp]]);
  await (await shop.signUp()).delete('/me');
  shop.clock.advanceDays(8);

  const { actual, draft } = await replay((await shop.guest.get('/shop')).terms);
  assert.deepEqual(draft, actual);
  const { tiers, pendingPoints } = await shop.staff.get('/staff/programme');
  assert.deepEqual(
    [Object.values(actual.members), actual.pendingPoints],
    [tiers.map(({ members }) => members), pendingPoints],
  );
  assert.deepEqual((await replay({ bonuses: { review: 80 } })).understatedBonuses, ['review']);
});

test('it survives an order under terms that started while it ran', async () => {
  const started = await termsTimeline(shop.db);
  await shop.staff.post('/staff/terms', { bonuses: { follow: 1 } });
  const shopper = await shop.signUp();
  const { points } = await buy(shopper, [[traded.lamp]]);
  const histories = JSON.parse((await readHistories(shop.db, NIL, '10.00')).json);
  const history = histories.find(({ id }) => id === shopper.user.id);
  const { orders } = relive(history, scenarioFor(started, started.at(-1)), +shop.clock.now());
  assert.equal(orders[0].points, points);
});

test('a large shop answers 202 with its progress, and any process carries on', async (t) => {
  await shop.db.transaction().execute(async (trx) => {
    for (let n = 0; n < 120; n++) await createUser(trx, shop, {});
  });
  const hurried = { ...shop, config: { ...shop.config, replayTurnMs: 0 } };
  const apps = [await buildApp(hurried), await buildApp(hurried)];
  t.after(() => Promise.all(apps.map((app) => app.close())));
  const replies = [];
  for (const app of apps) {
    const staff = apiClient(injectInto(app), shop.staff.token);
    replies.push(await staff.send('POST', '/staff/terms/replay', DRAFT));
  }
  const whole = await replay(DRAFT);
  assert.deepEqual(replies, [
    { status: 202, body: { percent: 80 } },
    { status: 200, body: whole },
  ]);
  assert.deepEqual(await shop.db.selectFrom('replays').selectAll().execute(), []);
});
