import assert from 'node:assert/strict';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { buy, deliver } from '../server/demo/driver.js';
import { startDaemon } from './harness/daemon.js';
import { freePort, unprivileged } from './harness/postgres.js';
import { requireAudit, serve, useSite } from './harness/site.js';

const site = useSite();

/** PgBouncer with only the settings that it cannot start without. */
async function startPgBouncer() {
  const port = await freePort();
  chmodSync(site.folder, 0o755);
  writeFileSync(join(site.folder, 'users.txt'), '"postgres" ""\n');
  writeFileSync(
    join(site.folder, 'pgbouncer.ini'),
    [
      '[databases]',
      `* = host=127.0.0.1 port=${new URL(site.env.DATABASE_URL).port}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${port}`,
      'unix_socket_dir =',
      'auth_type = trust',
      'auth_file = users.txt\n',
    ].join('\n'),
  );
  const options = { cwd: site.folder, ...unprivileged };
  const stop = await startDaemon('pgbouncer', ['pgbouncer.ini'], port, options);
  return { url: Object.assign(new URL(site.env.DATABASE_URL), { port }).href, stop };
}

test('the shop trades through a default PgBouncer, and again after a restart', async (t) => {
  const pooler = await startPgBouncer();
  t.after(pooler.stop);
  const env = { ...site.env, DATABASE_URL: pooler.url };
  const product = await site.addProduct();
  // The second pair of processes inherits the first pair's server connections.
  for (let round = 0; round < 2; round++) {
    await Promise.all(site.servers.map((server) => server.stop()));
    site.servers = await Promise.all([serve(env), serve(env)]);
    const shoppers = await Promise.all(Array.from({ length: 8 }, () => site.signIn()));
    await Promise.all(
      shoppers.map(async (one) => deliver(site.staff, await buy(one, [[product]]))),
    );
  }
  assert.equal((await site.staff.get('/staff/orders?status=delivered')).items.length, 16);
  await requireAudit(pooler.url);
});
