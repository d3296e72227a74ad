import { Semaphore, withTimeout } from 'async-mutex';
import { Outage } from '../outage.js';

/** How long a request waits for a connection before it is refused. */
export const CONNECT_TIMEOUT_MS = 10_000;
/** About a second's work. With more waiting, a quick refusal serves a shopper better. */
export const MAX_WAITING = 400;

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
  let unfinished = 0;
  return async (write) => {
    if (unfinished >= poolSize + MAX_WAITING) throw busy;
    unfinished += 1;
    return slots.runExclusive(write).finally(() => (unfinished -= 1));
  };
}
