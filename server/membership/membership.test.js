import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advance, askToReturn, buy, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { IBAN, grant, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

test("a Scout's outlook: first steps, what clears when, and what Guard would earn", async () => {
  const scout = await shop.signUp({ afterLaunch: true });
  const lines = [[await shop.addProduct('200')]];
  await receive(shop, scout, lines);
  await buy(scout, lines);
  const { steps, clearing, awaitingDelivery, months, comparison } =
    await scout.get('/rewards/outlook');
  assert.deepEqual(
    steps.filter(({ done }) => done).map(({ key }) => key),
    ['phone', 'order'],
  );
  assert.deepEqual(clearing, [{ points: 150, orders: 1, clearsAt: '2027-01-24T08:00:00.000Z' }]);
  assert.deepEqual(awaitingDelivery, { points: 200, orders: 1 });
  assert.deepEqual(
    [months[0].month, months.at(-1)],
    ['2026-08', { month: '2027-01', points: 300 }],
  );
  assert.deepEqual(comparison, { orders: 2, earnedPoints: 350, nextTierPoints: 525 });
});

test('a launch sign-up has both steps in its tier history', async () => {
  const { items } = await (await shop.signUp()).get('/rewards/tier-changes');
  assert.deepEqual(
    items.map(({ toTier, cause }) => `${toTier} ${cause}`),
    ['guard signup', 'scout joined'],
  );
});

test('a promotion is foretold, and announced as of the instant that its points clear', async () => {
  const scout = await shop.signUp({ afterLaunch: true });
  await scout.post('/rewards/seen', { tier: 'scout' });
  await receive(shop, scout, [[await shop.addProduct('4800')]]);
  const { promotion } = await scout.get('/rewards');
  assert.equal(promotion.tier, 'guard');
  const before = await scout.get('/notifications');
  assert.deepEqual(
    before.items.map(({ code }) => code),
    ['order_delivered', 'order_shipped', 'order_paid'],
  );
  shop.clock.advanceDays(20);
  await scout.post('/notifications/read', { upToSeq: before.items[0].seq }, 'a key');
  const { items, unread } = await scout.get('/notifications');
  assert.deepEqual(
    items.slice(0, unread).map(({ code, facts, createdAt }) => [code, facts, createdAt]),
    [
      ['tier_rose', { tier: 'guard' }, promotion.at],
      ['points_cleared', { points: 4_700 }, promotion.at],
    ],
  );
  assert.equal((await scout.get('/rewards')).news.kind, 'rise');
});

test('a receipt shows its order, and the entries that correct it', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('100');
  const order = await receive(shop, shopper, [[product, 2]]);
  shop.clock.advanceDays(7);
  await refund(shop.staff, await askToReturn(shopper, order, [[product]]));
  const [{ id }] = (await shopper.get('/points?type=order&status=cleared')).items;
  const receipt = await shopper.get(`/points/${id}`);
  assert.deepEqual([receipt.points, receipt.multiplier, receipt.order.id], [225, 1.5, order.id]);
  assert.deepEqual(
    receipt.related.map(({ points, reversesId }) => [points, reversesId]),
    [[-113, id]],
  );
});

test('a withdrawal is for a Queen, from 50 AED, to a valid UAE IBAN', async () => {
  const shopper = await shop.signUp();
  const withdraw = (fields) =>
    shopper.post('/withdrawals', { iban: IBAN, amountAed: '50', ...fields });
  await assert.rejects(withdraw(), { status: 403, code: 'queen_only' });
  await grant(shop, shopper, 19_700);
  for (const [fields, code] of [
    [{ amountAed: '49.99' }, 'withdrawal_too_small'],
    [{ amountAed: '250.01' }, 'not_enough_points'],
    [{ iban: IBAN.replace(/6$/, '7') }, 'iban_checksum'],
    [{ iban: 'GB82WEST12345698765432' }, 'iban_not_uae'],
  ])
    await assert.rejects(withdraw(fields), { code });
  await shopper.patch('/me', { name: 'Test Holder' });
  const withdrawal = await withdraw();
  assert.deepEqual([withdrawal.accountHolder, withdrawal.points], ['Test Holder', 5_000]);
  await assert.rejects(advance(shop.staff, 'withdrawals', withdrawal, 'paid'), { status: 409 });
  await advance(shop.staff, 'withdrawals', withdrawal, 'approved', 'rejected');
  const { items } = await shopper.get('/points?type=withdraw');
  assert.deepEqual(
    items.map(({ points }) => points),
    [5_000, -5_000],
  );
});

test('a grant is capped, needs a reason, and is reversed once, with unpaid withdrawals', async () => {
  const shopper = await shop.signUp();
  const grants = `/staff/shoppers/${shopper.user.id}/grants`;
  for (const body of [{ points: 5_001, reason: 'Goodwill' }, { points: 100 }])
    await assert.rejects(shop.staff.post(grants, body), { status: 400 });
  const entry = await grant(shop, shopper, 19_700);
  await shopper.post('/rewards/seen', { tier: 'queen' });
  await shopper.post('/withdrawals', { iban: IBAN, amountAed: '50' });
  const reverse = ({ id }) => shop.staff.post(`${grants}/${id}/reverse`, { reason: 'A slip' });
  await reverse(entry);
  await assert.rejects(reverse(entry), { status: 409, code: 'already_reversed' });
  const [spending] = (await shopper.get('/points?type=withdraw')).items;
  await assert.rejects(reverse(spending), { status: 422, code: 'not_a_grant' });
  const [{ rejectionReason }] = (await shopper.get('/withdrawals')).items;
  const { tier, clearedPoints, news } = await shopper.get('/rewards');
  assert.deepEqual([rejectionReason, tier, clearedPoints], ['points_reversed', 'guard', 20_300]);
  assert.deepEqual(news.stoppedWithdrawals, [{ amountAed: '50.00', points: 5_000 }]);
  assert.equal((await shopper.get(`/points/${spending.id}`)).withdrawal.status, 'rejected');
  assert.equal((await shopper.get('/rewards/outlook')).hasWithdrawals, true);
});

test('a drop names its reversal, even after a rise part of the way back', async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  await shopper.post('/rewards/seen', { tier: 'queen' });
  assert.equal((await shopper.get('/rewards')).news, null);
  const product = await shop.addProduct('25000');
  const order = await receive(shop, shopper, [[product]]);
  const request = await askToReturn(shopper, order, [[product]]);
  shop.clock.advanceDays(14);
  await refund(shop.staff, request);
  await grant(shop, shopper, 4_700);
  const { tier, news } = await shopper.get('/rewards');
  assert.deepEqual([tier, news.kind, news.change.cause], ['guard', 'drop', 'reversal']);
});

test('the clearing schedule names every tier that pending points reach', async () => {
  const scout = await shop.signUp({ afterLaunch: true });
  await receive(shop, scout, [[await shop.addProduct('5000')]]);
  shop.clock.advanceDays(1);
  await receive(shop, scout, [[await shop.addProduct('20000')]]);
  const { clearing, promotions } = await scout.get('/rewards/outlook');
  assert.deepEqual(promotions, [
    { tier: 'guard', at: clearing[0].clearsAt },
    { tier: 'queen', at: clearing[1].clearsAt },
  ]);
});

test('the ledger is filtered by effect, and wallet rows name their order', async () => {
  const scout = await shop.signUp({ afterLaunch: true });
  await scout.post('/wallet/convert', { points: 100 });
  const order = await buy(scout, [[await shop.addProduct('200')]], { useWallet: true });
  const points = async (query) =>
    (await scout.get(`/points?status=cleared&${query}`)).items.map((entry) => entry.points);
  assert.deepEqual(await points(''), [-100, 200, 100]);
  assert.deepEqual(await points('effect=added'), [200, 100]);
  assert.deepEqual(await points('effect=deducted'), [-100]);
  assert.deepEqual(await points('effect=tier'), [200, 100]);
  const { items } = await scout.get('/wallet');
  assert.deepEqual(
    items.map(({ orderNumber }) => orderNumber),
    [order.number, null],
  );
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
