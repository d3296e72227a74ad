import { Semaphore, withTimeout } from 'async-mutex';
import { Outage } from '../outage.js';

/** How long a request waits for a connection before it is refused. */
export const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Returns a function that runs a write in its turn. Orders that wait for a locked product each hold
 * a connection, so writes leave a fifth of the pool to reads, and the shop can still be browsed.
 */
export function writeLimit(poolSize) {
  if (!poolSize) return (write) => write();
  const writers = new Semaphore(poolSize - Math.floor(poolSize / 5));
  const turns = withTimeout(writers, CONNECT_TIMEOUT_MS, new Outage('The database is busy.'));
  return (write) => turns.runExclusive(write);
}
