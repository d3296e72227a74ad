import { once } from 'node:events';
import { mkdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { lock } from 'proper-lockfile';
import { digest } from '../digest.js';

const RETRY_MS = 500;
const WAITS_FOR_OWNER = 6;

// A killed process leaves its lock behind, so a start waits until that lock has gone stale.
const LOCK_OPTIONS = {
  stale: 8_000,
  update: 1_000,
  retries: { retries: 20, factor: 1, minTimeout: RETRY_MS },
};

const isWindows = process.platform === 'win32';

/**
 * The lock of a suspended (Ctrl-Z) or busy process goes stale too. So its owner also holds a
 * socket, which the system answers for exactly as long as that process exists.
 */
const socketOf = async (folder) =>
  join(isWindows ? '//./pipe' : tmpdir(), `cashback-${digest(await realpath(folder)).slice(-20)}`);

async function answers(socket) {
  const probe = connect(socket);
  return once(probe, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => probe.destroy());
}

/** Takes `folder` for this process, and returns the function that frees it. */
export async function lockFolder(folder) {
  const inUse = () =>
    new Error(`Another process is using ${folder}. Stop it, or choose another --data-dir.`);
  await mkdir(folder, { recursive: true });
  const socket = await socketOf(folder);
  for (let waits = 0; await answers(socket); waits++) {
    if (waits === WAITS_FOR_OWNER) throw inUse();
    await sleep(RETRY_MS);
  }
  const lockfilePath = join(folder, 'database.lock');
  const unlock = await lock(folder, { ...LOCK_OPTIONS, lockfilePath }).catch((error) => {
    throw error.code === 'ELOCKED' ? inUse() : error;
  });
  if (!isWindows) await rm(socket, { force: true });
  const presence = createServer((caller) => caller.destroy()).unref();
  await once(presence.listen(socket), 'listening');
  return async () => {
    presence.close();
    await unlock();
  };
}
