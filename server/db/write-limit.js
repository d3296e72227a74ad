import { Semaphore, withTimeout } from 'async-mutex';
import { Outage } from '../outage.js';
import { CONNECT_TIMEOUT_MS, WaitingLine } from './waiting-line.js';

/**
 * Returns a function that runs a write once a connection is free for it. Orders that wait for a
 * locked product each hold one, so writes leave a fifth of the pool to reads.
 */
export function writeLimit(poolSize) {
  if (!poolSize) return (write) => write();
  const busy = new Outage('The database is busy.');
  const slots = withTimeout(
    new Semaphore(poolSize - Math.floor(poolSize / 5)),
    CONNECT_TIMEOUT_MS,
    busy,
  );
  const line = new WaitingLine();
  return async (write) => {
    if (line.isFull()) throw busy;
    const [, release] = await line.waitFor(slots.acquire());
    try {
      return await write();
    } finally {
      release();
    }
  };
}
