import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { useTestShop } from '../testing/shop.js';
import { param, preparedLookup, preparedRow } from './prepared.js';

const shop = useTestShop();

test('a statement is built once for each variant, and runs with the values of each call', async () => {
  const built = [];
  const twice = preparedRow((_db, operator) => {
    built.push(operator);
    return sql`select ${param('n')}::int ${sql.raw(operator)} 2 as result`;
  });
  assert.deepEqual(await twice(shop.db, { n: 3 }, '*'), { result: 6 });
  assert.deepEqual(await twice(shop.db, { n: 4 }, '*'), { result: 8 });
  assert.deepEqual(await twice(shop.db, { n: 4 }, '+'), { result: 6 });
  assert.deepEqual(built, ['*', '+']);
});

test('a value that is left out is a fault, and null is a value', async () => {
  const echo = preparedRow(() => sql`select ${param('word')}::text as word`);
  await assert.rejects(echo(shop.db, { wrod: 'a' }), /No value is given for word/);
  assert.deepEqual(await echo(shop.db, { word: null }), { word: null });
});

test('a write fails where it is written', async () => {
  const divide = preparedRow(() => sql`update settings set delivery_fee_aed = 1 / ${param('by')}`);
  const reached = [];
  const failing = shop.db.transaction().execute(async (trx) => {
    await divide(trx, { by: 0 });
    reached.push('the next line');
  });
  await assert.rejects(failing, /division by zero/);
  assert.deepEqual(reached, []);
});

test('lookups made together share a statement, and none is answered from an earlier one', async () => {
  const [first, second] = [await shop.addProduct('1'), await shop.addProduct('2')];
  const lookUp = preparedLookup(
    (_db, anyId) =>
      sql`select id, title_en, count(*) over () as together from products where id = ${anyId}`,
  );
  const ids = [second.id, crypto.randomUUID(), first.id];
  assert.deepEqual(await Promise.all(ids.map((id) => lookUp(shop.db, id))), [
    { id: second.id, titleEn: 'Kettle', together: 2 },
    undefined,
    { id: first.id, titleEn: 'Kettle', together: 2 },
  ]);
  await shop.db.updateTable('products').set({ titleEn: 'Urn' }).execute();
  assert.deepEqual(await lookUp(shop.db, first.id), { id: first.id, titleEn: 'Urn', together: 1 });
});
