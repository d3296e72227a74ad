import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { HOUR_MS } from '../../rules/time.js';
import { advance, buy, refund, signInByPhone } from '../demo/driver.js';
import { runCardActions } from '../payments/actions.js';
import { assertBooksAgree } from '../testing/books.js';
import { openUpgradedShop } from '../testing/upgraded-shop.js';

// What a migration replaces on purpose, as table or table.column. The tests below read each anew.
const REPLACED = [
  'card_payments.ordered',
  'products.rating_total',
  'products.review_count',
  'products.avg_rating',
  'product_words',
  'products.stock',
  'products.words',
  'categories.words',
  'search_words',
  'search_spellings',
  'stock_imports',
];

const rowsOf = async (db, query) => (await query.execute(db)).rows;

const storedColumns = (db) =>
  rowsOf(
    db,
    sql`select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%'
      and not array[table_name::text, table_name || '.' || column_name] && ${REPLACED}::text[]
    group by 1`,
  );

/** Every row of each of `tables`, {name, columns}, by the table's name. */
async function contents(db, tables) {
  const read = ({ name, columns }) =>
    rowsOf(db, sql.raw(`select ${columns} from ${name} t order by row(${columns})::text`));
  return Object.fromEntries(await Promise.all(tables.map(async (t) => [t.name, await read(t)])));
}

/** The upgraded shop, with its rows as they were `stored` and as they were `upgraded`. */
function useUpgradedShop(release) {
  const shop = {};
  async function compare(db, upgrade) {
    const tables = await storedColumns(db);
    shop.stored = await contents(db, tables);
    await upgrade();
    shop.upgraded = await contents(db, tables);
  }
  before(async () => Object.assign(shop, await openUpgradedShop(release, compare)));
  after(() => shop.close());
  return shop;
}

describe('a 1.0.0 shop', () => {
  const shop = useUpgradedShop('1.0.0');

  test("keeps every row, less a deleted account's card digits", async () => {
    const { stored, upgraded } = shop;
    const leaver = stored.users.find(({ deletedAt }) => deletedAt);
    const erased = (payment) =>
      payment.userId === leaver.id ? { ...payment, last4: '••••', requestHash: null } : payment;
    assert.ok(stored.card_payments.some(({ userId }) => userId === leaver.id));
    assert.deepEqual(upgraded, { ...stored, card_payments: stored.card_payments.map(erased) });
    await assertBooksAgree(shop.db);
  });

  test('trades on', async () => {
    const [found] = (await shop.staff.get('/staff/shoppers?q=noor')).items;
    const queen = await signInByPhone(shop.transport, found.phone);
    const { tier, pendingPoints } = await queen.get('/rewards');
    assert.deepEqual([tier, pendingPoints], ['queen', 4_400]);
    const [kettle] = (await queen.get('/products?q=غلاية')).items;
    await buy(queen, [[kettle]]);
    const [request] = (await shop.staff.get('/staff/returns?status=requested')).items;
    assert.equal((await refund(shop.staff, request)).refundAed, '533.33');
    shop.clock.advanceDays(3);
    assert.equal((await queen.get('/rewards')).pendingPoints, 2_400);
    await assertBooksAgree(shop.db);
  });
});

describe('a 1.1.0 shop', () => {
  const shop = useUpgradedShop('1.1.0');

  test('keeps every row, and its audit', async () => {
    assert.deepEqual(shop.upgraded, shop.stored);
    await assertBooksAgree(shop.db);
  });

  test('shows the figures that 1.1.0 showed', async () => {
    for (const [phone, shown] of Object.entries({
      '+971550000001': ['scout', 950, 950, 340, '25.00'],
      '+971550000002': ['guard', 6_438, 0, 612, '0.00'],
      '+971550000003': ['queen', 30_300, 14_300, 897, '0.00'],
    })) {
      const shopper = await signInByPhone(shop.transport, phone);
      const { tier, lifetimePoints, clearedPoints, pendingPoints } = await shopper.get('/rewards');
      const { balanceAed } = await shopper.get('/wallet');
      assert.deepEqual([tier, lifetimePoints, clearedPoints, pendingPoints, balanceAed], shown);
    }
    const [kettle] = (await shop.guest.get('/products?q=غلاية')).items;
    assert.deepEqual([kettle.stock, kettle.priceAed], [985, '120.00']);
    // One shopper gave it 5 and then 2, and now counts once.
    assert.deepEqual([kettle.avgRating, kettle.reviewCount], [2, 1]);
  });

  test('finishes its open card actions, orders, returns and withdrawals', async () => {
    const { staff, clock } = shop;
    const finish = async (kind, status, ...steps) => {
      const { items } = await staff.get(`/staff/${kind}?status=${status}`);
      assert.ok(items.length > 0, `${status} ${kind}`);
      for (const record of items) await advance(staff, kind, record, ...steps);
    };
    clock.advanceWallTime(HOUR_MS);
    await runCardActions(shop);
    assert.deepEqual((await staff.get('/staff/card-actions')).items, []);
    await finish('orders', 'placed', 'paid');
    await finish('orders', 'paid', 'shipped');
    await finish('orders', 'shipped', 'delivered');
    await finish('returns', 'requested', 'approved');
    await finish('returns', 'approved', 'refunded');
    await finish('withdrawals', 'requested', 'approved');
    await finish('withdrawals', 'approved', 'paid');
    clock.advanceDays(15);
    const { pendingPoints } = await staff.get('/staff/programme');
    assert.equal(pendingPoints, 0);
    await assertBooksAgree(shop.db);
  });
});
