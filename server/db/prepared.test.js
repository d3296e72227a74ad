import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { scratchDatabase, serverUrl } from '../testing/database.js';
import { openDatabase } from './connection.js';
import { newId } from './helpers.js';
import { prepared, preparedLookup, preparedWrite } from './prepared.js';

const scratch = serverUrl ? await scratchDatabase() : undefined;
const db = await openDatabase({ url: scratch?.url, poolSize: 1 });
after(async () => {
  await db.destroy();
  await scratch?.drop();
});

await sql`create table marks (id int primary key, worth int check (worth > 0), key uuid)`.execute(
  db,
);
beforeEach(() => sql`delete from marks`.execute(db));

const addMark = preparedWrite((db, mark) => db.insertInto('marks').values({ worth: 1, ...mark }));
const marksIn = async (db) =>
  (await db.selectFrom('marks').select('id').orderBy('id').execute()).map(({ id }) => id);
const commit = (work) => db.transaction().execute(work);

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

test('unread writes are seen by the next statement, and are all committed', async () => {
  await commit(async (trx) => {
    await addMark(trx, { id: 1 });
    await addMark(trx, { id: 2 });
    assert.deepEqual(await marksIn(trx), [1, 2]);
    await addMark(trx, { id: 3 });
  });
  assert.deepEqual(await marksIn(db), [1, 2, 3]);
});

test('an unread write that fails undoes its transaction, with its own error', async () => {
  const circle = {};
  circle.self = circle;
  const faults = [
    [{ id: 1 }, { code: '23505' }],
    [{ id: 2, worth: 0 }, { code: '23514' }],
    [{ id: 2, worth: circle }, Error],
  ];
  for (const [mark, expected] of faults) {
    for (const thenDo of [() => {}, marksIn, (trx) => addMark(trx, { id: 3 })]) {
      const failing = commit(async (trx) => {
        await addMark(trx, { id: 1 });
        await addMark(trx, mark);
        await thenDo(trx);
      });
      await assert.rejects(failing, expected);
      assert.deepEqual(await marksIn(db), []);
    }
  }
});

test('a rollback leaves no unread write for the next user of the connection', async () => {
  const refused = commit(async (trx) => {
    await addMark(trx, { id: 1 });
    throw new Error('refused');
  });
  await assert.rejects(refused, /refused/);
  await commit((trx) => addMark(trx, { id: 2 }));
  assert.deepEqual(await marksIn(db), [2]);
});

test('outside a transaction, an unread write is done or refused before it returns', async () => {
  await commit(async () => {});
  await addMark(db, { id: 1 });
  await assert.rejects(addMark(db, { id: 1 }), { code: '23505' });
});

test('lookups made together share a statement, and none is answered from an earlier one', async () => {
  const [first, second, unknown] = [newId(), newId(), newId()];
  await addMark(db, { id: 1, worth: 10, key: first });
  await addMark(db, { id: 2, worth: 20, key: second });
  const markByKey = preparedLookup(
    (_db, anyId) =>
      sql`select key as id, worth, count(*) over () as together from marks where key = ${anyId}`,
  );
  assert.deepEqual(await Promise.all([second, unknown, first].map((id) => markByKey(db, id))), [
    { id: second, worth: 20, together: 2 },
    undefined,
    { id: first, worth: 10, together: 2 },
  ]);
  await db.updateTable('marks').set({ worth: 5 }).execute();
  assert.deepEqual(await markByKey(db, first), { id: first, worth: 5, together: 1 });
});
