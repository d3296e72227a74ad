import assert from 'node:assert/strict';
import { cpSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { buy, deliver } from '../server/demo/driver.js';
import { startServer } from '../server/testing/command.js';
import { until } from '../server/testing/until.js';
import { useSite } from './harness/site.js';

const site = useSite({}, { behindNginx: true });
const inCheckout = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** This release with one more migration, which adds a column to every table. Returns its command. */
async function nextRelease() {
  const root = join(site.folder, 'next');
  for (const part of ['server', 'rules', 'package.json'])
    cpSync(inCheckout(part), join(root, part), { recursive: true });
  symlinkSync(inCheckout('node_modules'), join(root, 'node_modules'));
  const tables = await site.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'",
  );
  writeFileSync(
    join(root, 'server/db/migrations/999-wider.sql'),
    tables.map(({ tablename }) => `alter table ${tablename} add column added text;`).join('\n'),
  );
  return [process.execPath, join(root, 'server/cli.js')];
}

test('restarting one process at a time, across a migration, loses no request', async () => {
  const [command, product] = [await nextRelease(), await site.addProduct({ stock: 100_000 })];
  let orders = 0;
  let isOpen = true;
  async function keepShopping(shopper) {
    while (isOpen) {
      for (const url of ['/products', '/products?q=kettle', `/products/${product.id}`, '/rewards'])
        await shopper.get(url);
      await deliver(site.staff, await buy(shopper, [[product]], { payMethod: 'cod' }));
      await shopper.post(`/orders/${(await buy(shopper, [[product]])).id}/cancel`);
      orders += 2;
      await sleep(100);
    }
  }
  const moreOrders = (from = orders) => until('orders are placed', () => orders >= from + 12);

  async function upgrade() {
    for (const [at, old] of site.servers.entries()) {
      await moreOrders();
      assert.equal((await old.stop()).status, 0);
      const { port } = new URL(old.origin);
      const options = { env: site.env, command, port };
      site.servers[at] = await startServer(['serve', '--no-ip-limit'], options);
      await moreOrders();
      // nginx passes over a process for this long after it refused a connection.
      await sleep(2_500);
    }
  }

  const shoppers = await Promise.all(Array.from({ length: 3 }, () => site.signIn()));
  await Promise.all([upgrade().finally(() => (isOpen = false)), ...shoppers.map(keepShopping)]);
  const [stored] = await site.query('select count(*), count(added) as added from orders');
  assert.equal(Number(stored.count), orders);
  await site.audit();
});
