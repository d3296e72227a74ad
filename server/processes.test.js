// What only whole processes can show.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS } from '../rules/time.js';
import { openDatabase } from './db/connection.js';
import { anyRow } from './db/helpers.js';
import { fetchFrom, signInAsStaff, signInByPhone } from './demo/driver.js';
import { assertBooksAgree } from './testing/books.js';
import { cashback, startServer } from './testing/command.js';
import { onServerOnly, scratchDatabase } from './testing/database.js';
import { receive } from './testing/rewards.js';
import { until } from './testing/until.js';

function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'cashback-data-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs a demo just long enough to deliver an order to each of `count` new shoppers. */
async function deliverOrders(demo, options, count) {
  const server = await startServer(demo, options);
  try {
    const transport = fetchFrom(server.origin);
    const staff = await signInAsStaff(transport);
    const [{ id: categoryId }] = (await staff.get('/categories')).items;
    const product = await staff.post('/staff/products', {
      categoryId,
      titleEn: 'Kettle',
      priceAed: '200',
      stock: count,
    });
    for (let n = 0; n < count; n++)
      await receive({ staff }, await signInByPhone(transport, `+9715510000${10 + n}`), [[product]]);
  } finally {
    await server.stop();
  }
}

test('`cashback audit` passes a sound folder, and exits 1 once a balance is altered', async (t) => {
  const dataDir = scratchFolder(t);
  await deliverOrders(['demo', '--bare', '--data-dir', dataDir], {}, 1);
  const sound = await cashback(['audit', '--data-dir', dataDir]);
  assert.match(sound.output, /Orders: 1\.\nThe books agree\./);
  assert.equal(sound.status, 0);

  const db = await openDatabase({ dataDir });
  await sql`update reward_accounts set pending_points = 1 where pending_points > 0`.execute(db);
  await db.destroy();
  const altered = await cashback(['audit', '--data-dir', dataDir]);
  assert.match(altered.output, /stored 1, should be 225[^]*Mismatches: 1\./);
  assert.equal(altered.status, 1);
});

test(
  'the jobs of two processes clear each entry once, with no request',
  onServerOnly,
  async (t) => {
    const count = 12;
    const { url, drop } = await scratchDatabase();
    const db = await openDatabase({ url });
    const servers = [];
    t.after(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await db.destroy();
      await drop();
    });
    const demo = ['demo', '--bare', '--data-dir', scratchFolder(t)];
    const options = { env: { DATABASE_URL: url } };
    await deliverOrders(demo, options, count);
    await db
      .insertInto('demoClock')
      .values({ advanceMs: 7 * DAY_MS })
      .execute();

    // Held until both are up, so that neither can finish the work alone beforehand.
    await db.transaction().execute(async (trx) => {
      await trx.selectFrom('rewardAccounts').select('userId').forUpdate().execute();
      await Promise.all([1, 2].map(async () => servers.push(await startServer(demo, options))));
    });
    const pending = db.selectFrom('pointEntries').where('status', '=', 'pending');
    await until('every entry has cleared', async () => !(await anyRow(pending)));
    const told = db
      .selectFrom('notifications')
      .select('userId')
      .where('code', '=', 'points_cleared');
    assert.equal((await told.execute()).length, count);
    await assertBooksAgree(db);
  },
);
