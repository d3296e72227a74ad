import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { until } from '../../server/testing/until.js';

// Debian keeps these programs outside an ordinary user's PATH.
const PATH = `${process.env.PATH}:/usr/sbin`;

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(Boolean, () => false)
    .finally(() => socket.destroy());
}

/** Runs a server program in the foreground until `port` is open. Returns the way to stop it. */
export async function startDaemon(program, args, port, options) {
  const stdio = ['ignore', 'ignore', 'pipe'];
  const child = spawn(program, args, { env: { PATH }, stdio, ...options });
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));
  await once(child, 'spawn');
  process.once('exit', () => child.kill());
  const ended = once(child, 'exit');
  await until(`${program} listens`, () => {
    if (child.exitCode !== null) throw new Error(`${program} did not start: ${complaints}`);
    return isListening(port);
  });
  return () => child.kill() && ended;
}
