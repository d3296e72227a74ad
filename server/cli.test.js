import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { apiClient, fetchFrom, signInByPhone } from './demo/driver.js';
import { cashback, startServer } from './testing/command.js';

test('a command that cannot run says why', async () => {
  const cases = [
    [['serve'], /Set DATABASE_URL[^]*Set SMS_URL/],
    [['demo', '--port', 'eighty'], /A port is a whole number/],
    [['demo', '--prot', '80'], /Did you mean --port/],
    [['staff', 'add', '04 123 4567'], /UAE mobile number/],
    [['staff', 'add', '0501234567'], /Set DATABASE_URL/],
  ];
  for (const [args, reason] of cases) {
    const { status, output } = await cashback(args);
    assert.equal(status, 1);
    assert.match(output, reason);
  }
});

test('a data folder serves one process at a time, and keeps its data through kill -9', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'cashback-data-'));
  const demo = ['demo', '--bare', '--data-dir', folder];
  let server = await startServer(demo);
  t.after(async () => {
    await server.stop();
    rmSync(folder, { recursive: true });
  });
  const { token } = await signInByPhone(fetchFrom(server.origin), '+971551234567');

  // Suspended, as by Ctrl-Z, the first cannot refresh its lock.
  server.child.kill('SIGSTOP');
  const second = await cashback([...demo, '--port', '0']);
  server.child.kill('SIGCONT');
  assert.equal(second.status, 1);
  assert.match(second.output, /Another process is using/);
  assert.equal((await fetch(`${server.origin}/ready`)).status, 200);

  await server.stop('SIGKILL');
  assert.equal((await cashback(['staff', 'add', '055 123 4567', '--data-dir', folder])).status, 0);
  server = await startServer(demo);
  const { role, lifetimePoints } = await apiClient(fetchFrom(server.origin), token).get('/me');
  assert.deepEqual([role, lifetimePoints], ['staff', 5_300]);
});
