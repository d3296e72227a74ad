import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { buy, refund, signInByPhone } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { openTestShop } from '../testing/shop.js';
import { migrate } from './migrate.js';

const LEAVERS = sql`select id from users where deleted_at is not null`;

let shop;
let stored;
let upgraded;

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** Every row of each of `tables`, {name, columns}, by the table's name. */
async function contents(db, tables) {
  const read = ({ name, columns }) =>
    rowsOf(db, sql.raw(`select ${columns} from ${name} t order by row(${columns})::text`));
  return Object.fromEntries(await Promise.all(tables.map(async (t) => [t.name, await read(t)])));
}

async function upgradeFirstRelease(db) {
  await migrate(db, '006-support.sql');
  const rows = await readFile(new URL('../testing/shop-1.0.0.sql', import.meta.url), 'utf8');
  await sql.raw(`delete from settings; ${rows}`).execute(db);
  const tables = await rowsOf(
    db,
    sql`select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%' group by 1`,
  );
  stored = await contents(db, tables);
  await migrate(db);
  upgraded = await contents(db, tables);
}

before(async () => (shop = await openTestShop({}, upgradeFirstRelease)));
after(() => shop.close());

test("every row of a 1.0.0 shop is kept, less a deleted account's card digits", async () => {
  const [leaver] = await rowsOf(shop.db, LEAVERS);
  const erased = (payment) =>
    payment.userId === leaver.id ? { ...payment, last4: '••••', requestHash: null } : payment;
  assert.ok(stored.card_payments.some(({ userId }) => userId === leaver.id));
  assert.deepEqual(upgraded, { ...stored, card_payments: stored.card_payments.map(erased) });
  await assertBooksAgree(shop.db);
});

test('the upgraded shop trades on', async () => {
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
