// Bulk work, such as an import or settling, rests between its batches while requests are arriving,
// and runs flat out when none is. The count is the process's, as its processor is.
import { setTimeout as sleep } from 'node:timers/promises';

const REST_PER_REQUEST_MS = 10;
/** So that bulk work keeps a third of the time, however busy the shop is. */
const MOST_REST_PER_WORK = 2;

let requests = 0;

export const countRequest = () => (requests += 1);

export const restFor = ({ workedMs, arrivals }) =>
  Math.min(arrivals * REST_PER_REQUEST_MS, workedMs * MOST_REST_PER_WORK);

/** Returns a function to await after each batch of one piece of work. */
export function pacer() {
  let [resumedAt, counted] = [performance.now(), requests];
  return async () => {
    const rest = restFor({ workedMs: performance.now() - resumedAt, arrivals: requests - counted });
    counted = requests;
    if (rest > 0) await sleep(rest);
    resumedAt = performance.now();
  };
}

/** Runs `batch` until it says that no more is left, or `signal` is aborted. */
export async function inBatches(signal, batch) {
  const pace = pacer();
  while (!signal?.aborted && (await batch())) await pace();
}
