import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from './connection.js';
import { prepared } from './prepared.js';

const db = await openDatabase({ url: process.env.TEST_DATABASE_URL });
after(() => db.destroy());

test('a statement is built once for each shape, and runs with the values of each call', async () => {
  let builds = 0;
  const add = prepared((_db, { a, b }, sign) => {
    builds += 1;
    return sql`select ${a}::int ${sql.raw(sign)} ${b ?? 100}::int as ${sql.id('theSum')}`;
  });
  const sumOf = async (values, sign = '+') => (await add(db, values, sign))[0].theSum;

  assert.deepEqual(await Promise.all([sumOf({ a: 1, b: 2 }), sumOf({ a: 5, b: 0 })]), [3, 5]);
  assert.equal(await sumOf({ a: 1, b: null }), null);
  assert.equal(builds, 1);
  assert.equal(await sumOf({ a: 1, b: undefined }), 101);
  assert.equal(await sumOf({ a: 1, b: 2 }, '-'), -1);
  assert.equal(builds, 3);
});
