import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { aed, sum } from '../../rules/money.js';
import { TEST_IBAN, advance, askToReturn, buy, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { grant, receive } from '../testing/rewards.js';
import { openTestShop } from '../testing/shop.js';
import { openUpgradedShop } from '../testing/upgraded-shop.js';

const shop = await openTestShop();
after(shop.close);

const JANUARY = 'from=2027-01-01&to=2027-02-01';
const statement = (query = '') => shop.staff.get(`/staff/statement?${query}`);

async function download({ app, staff }, file, query) {
  const headers = { authorization: `Bearer ${staff.token}` };
  const { body } = await app.inject({ url: `/staff/statement/${file}?${query}`, headers });
  return parse(body, { columns: true, bom: true });
}

const totalOf = (rows) => aed(sum(rows.map((row) => row.total_aed)));

let january;

// January has a Scout's two orders and a Queen's withdrawal. February undoes some of it.
before(async () => {
  const { staff, clock } = shop;
  await staff.patch('/staff/settings', {
    legalName: 'Example Trading',
    legalAddress: 'Dubai',
    trn: '100000000000003',
  });
  await staff.post('/staff/terms', { milestones: [{ orders: 2, points: 300 }] });
  const [kettle, lamp] = [await shop.addProduct('420'), await shop.addProduct('213')];
  const scout = await shop.signUp({ afterLaunch: true });
  await receive(shop, scout, [[kettle]]);
  const queen = await shop.signUp();
  await grant(shop, queen, 20_000);
  const withdrawal = await queen.post('/withdrawals', { iban: TEST_IBAN, amountAed: '60' });
  await advance(staff, 'withdrawals', withdrawal, 'approved', 'paid');
  await queen.post('/wallet/convert', { points: 1_000 });

  clock.set('2027-01-31T23:59:59.999+04:00');
  await scout.post('/wallet/convert', { points: 300 });
  const second = await receive(shop, scout, [[lamp]], { useWallet: true });
  const unpaid = await buy(scout, [[lamp]]);
  clock.advance(1);
  january = await statement(JANUARY);

  await scout.post(`/orders/${unpaid.id}/cancel`);
  await refund(staff, await askToReturn(scout, second, [[lamp]]));
  await receive(shop, scout, [[lamp, 2]], { usePoints: true, useWallet: true });
  clock.advanceDays(20);
});

test('a month rolls points and credit forward, and adds up its trade', () => {
  assert.deepEqual(january, {
    from: '2026-12-31T20:00:00.000Z',
    to: '2027-01-31T20:00:00.000Z',
    ended: true,
    points: {
      opening: 0,
      movements: [
        { kind: 'order', points: 320 },
        { kind: 'signup', points: 5_000 },
        { kind: 'install', points: 200 },
        { kind: 'phone', points: 400 },
        { kind: 'grant', points: 20_000 },
        { kind: 'converted', points: -1_300 },
        { kind: 'withdraw', points: -6_000 },
      ],
      closing: 18_620,
    },
    pendingPoints: {
      opening: 0,
      movements: [
        { kind: 'earned', points: 320 + 210 + 300 + 213 },
        { kind: 'cleared', points: -320 },
      ],
      closing: 210 + 300 + 213,
    },
    wallet: {
      openingAed: '0.00',
      movements: [
        { kind: 'points', amountAed: '13.00' },
        { kind: 'order', amountAed: '-3.00' },
      ],
      closingAed: '10.00',
    },
    sales: {
      count: 2,
      totalAed: '533.00',
      vatAed: '25.38',
      welcomeDiscountAed: '100.00',
      deliveryFeeAed: '0.00',
    },
    refunds: { count: 0, totalAed: '0.00', vatAed: '0.00' },
    net: { totalAed: '533.00', vatAed: '25.38' },
    payouts: { count: 1, totalAed: '60.00' },
  });
});

test('a month that has ended does not change, whatever is undone later', async () => {
  assert.deepEqual(await statement(JANUARY), january);
  assert.deepEqual(await statement('to=2027-02-01'), january);
});

test('the present month opens where the last closed, and closes on the balances', async () => {
  const { ended, points, pendingPoints, wallet, refunds } = await statement();
  assert.deepEqual(
    [ended, points.opening, pendingPoints.opening, wallet.openingAed],
    [false, 18_620, 723, '10.00'],
  );
  assert.deepEqual(points.movements, [
    { kind: 'order', points: 420 },
    { kind: 'milestone', points: 300 },
    { kind: 'order_payment', points: -300 },
  ]);
  assert.deepEqual(pendingPoints.movements, [
    { kind: 'earned', points: 420 + 300 },
    { kind: 'cleared', points: -720 },
    { kind: 'void', points: -723 },
  ]);
  assert.deepEqual(refunds, { count: 1, totalAed: '213.00', vatAed: '10.14' });
  const owed = await shop.staff.get('/staff/programme');
  assert.deepEqual(
    [points.closing, pendingPoints.closing, wallet.closingAed],
    [owed.clearedPoints, owed.pendingPoints, owed.walletsAed],
  );
  await assertBooksAgree(shop.db);
});

test('the files hold the statement and the records behind it', async () => {
  const year = 'from=2026-06-01&to=2027-06-01';
  const { sales, refunds, payouts } = await statement(year);
  const [summary, orders, credits, withdrawals] = await Promise.all(
    ['summary', 'orders', 'refunds', 'withdrawals'].map((file) => download(shop, file, year)),
  );
  assert.deepEqual(
    [orders, credits, withdrawals].map((rows) => [rows.length, totalOf(rows)]),
    [sales, refunds, payouts].map(({ count, totalAed }) => [count, totalAed]),
  );
  assert.equal(credits[0].invoice, orders[1].invoice);
  assert.equal(orders[1].dubai_time, '2027-01-31 23:59');
  for (const name of ['cleared_points', 'pending_points']) {
    const lines = summary.filter(({ section }) => section === name).map((row) => row.points);
    assert.equal(String(sum(lines.slice(0, -1))), lines.at(-1));
  }
});

test('a period that ends before it starts, or on no real day, is refused', async () => {
  await assert.rejects(statement('from=2027-02-01&to=2027-01-01'), { code: 'ends_before_start' });
  await assert.rejects(statement('from=2027-04-31'), { code: 'date_invalid' });
});

test('the trends follow the same books', async () => {
  const [december, ...months] = (await shop.staff.get('/staff/trends')).months.slice(-3);
  assert.deepEqual(december.members, { scout: 0, guard: 0, queen: 0 });
  const members = { scout: 2, guard: 0, queen: 1 };
  assert.deepEqual(months, [
    {
      month: '2027-01',
      members,
      promotions: 1,
      newScouts: { ordered: 1, orderedAgain: 1 },
      liabilityAed: '203.43',
    },
    {
      month: '2027-02',
      members,
      promotions: 0,
      newScouts: { ordered: 0, orderedAgain: 0 },
      liabilityAed: '200.40',
    },
  ]);
});

test('forfeited credit has its own line, and a partial return voids only its share', async () => {
  shop.clock.set('2027-04-10T12:00:00+04:00');
  const [leaver, buyer] = [await shop.signUp(), await shop.signUp({ afterLaunch: true })];
  await leaver.post('/wallet/convert', { points: 700 });
  await leaver.delete('/me');
  const product = await shop.addProduct('100');
  const order = await receive(shop, buyer, [[product, 2]]);
  await refund(shop.staff, await askToReturn(buyer, order, [[product]]));
  const { wallet, pendingPoints } = await statement();
  assert.deepEqual(wallet.movements, [
    { kind: 'points', amountAed: '7.00' },
    { kind: 'account_closed', amountAed: '-7.00' },
  ]);
  assert.deepEqual(pendingPoints, {
    opening: 0,
    movements: [
      { kind: 'earned', points: 150 },
      { kind: 'void', points: -75 },
    ],
    closing: 75,
  });
});

test('an upgraded shop has its earlier sales, refunds and voided points', async (t) => {
  const old = await openUpgradedShop('1.1.0');
  t.after(old.close);
  const ever = 'from=2020-01-01&to=2100-01-01';
  const { sales, refunds, pendingPoints } = await old.staff.get(`/staff/statement?${ever}`);
  const orders = await old.db.selectFrom('orders').selectAll().execute();
  const returns = await old.db.selectFrom('returnRequests').selectAll().execute();
  const sold = orders.filter(({ timeline }) => /paid|shipped/.test(timeline[1]?.status));
  const dueOf = (some) => some.flatMap(({ total, walletUsed }) => [total, walletUsed]);
  const givenBack = [
    ...dueOf(sold.filter(({ status }) => status === 'cancelled')),
    ...returns.flatMap(({ toPaymentAed, toWalletAed }) => [toPaymentAed ?? 0, toWalletAed ?? 0]),
  ];
  assert.ok(sales.count > 0 && refunds.count > 0);
  assert.deepEqual(
    [sales.totalAed, refunds.totalAed, sales.vatAed],
    [aed(sum(dueOf(sold))), aed(sum(givenBack)), '0.00'],
  );
  assert.equal(totalOf(await download(old, 'orders', ever)), sales.totalAed);
  assert.equal(pendingPoints.closing, (await old.staff.get('/staff/programme')).pendingPoints);
  assert.equal(+sum(pendingPoints.movements.map(({ points }) => points)), pendingPoints.closing);
  const { actual, draft } = await old.staff.post('/staff/terms/replay', {});
  assert.deepEqual(draft, actual);
});
