import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the demo on a free port, in memory unless `options` give a --data-dir. */
export async function startServer(options = []) {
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
