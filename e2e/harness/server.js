import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { apiClient, signIn } from './api.js';

/** Starts the demo on a free port, in memory unless `options` give a --data-dir. */
async function startServer(options = []) {
  const { DATABASE_URL, ...env } = process.env;
  const storage = options.includes('--data-dir') ? [] : ['--memory'];
  const child = spawn(
    process.execPath,
    ['server/cli.js', 'demo', ...storage, '--port', '0', '--no-ip-limit', ...options],
    { cwd: new URL('../..', import.meta.url), env, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());

  const origin = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server stopped before it gave its address')));
  });

  async function stop() {
    child.kill();
    await exited;
  }

  return { origin, stop };
}

/** A server with its staff signed in, and the ways to other accounts and to a later day. */
export async function startDemo(options) {
  const { origin, stop } = await startServer(options);
  const api = apiClient(origin);
  const { demo } = await api.get('/shop');
  const accounts = {};

  const account = (role) =>
    (accounts[role] ??= signIn(origin, {
      phone: demo.accounts.find((one) => one.role === role).phone,
    }));
  const staff = await account('staff');

  return {
    origin,
    api,
    staff,
    account,
    newShopper: (extra) => signIn(origin, extra),
    advanceDays: (days) => staff.post('/demo/clock', { advanceSeconds: Math.round(days * 86_400) }),
    stop,
  };
}
