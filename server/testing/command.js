import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = [process.execPath, fileURLToPath(new URL('../cli.js', import.meta.url))];

const running = new Set();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Starts `cashback` with no settings but those in `env`. `ended` gives {status, output}. */
function launch(args, { env, cwd, command: [file, ...before] = CLI } = {}) {
  const child = spawn(file, [...before, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => {
    running.delete(child);
    return { status, output };
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { child, ended, stop, output: () => output };
}

export const cashback = (args, options) => launch(args, options).ended;

/** Starts `serve` or `demo` on `options.port` or a free one, and waits for its address. */
export async function startServer(args, options) {
  const server = launch([...args, '--port', options?.port ?? '0'], options);
  const origin = await new Promise((resolve, reject) => {
    server.child.stdout.on('data', function findAddress() {
      const [address] = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(server.output()) ?? [];
      if (!address) return;
      server.child.stdout.off('data', findAddress);
      resolve(address);
    });
    server.ended.then(({ output }) => reject(new Error(`The server did not start: ${output}`)));
  });
  return { ...server, origin };
}
