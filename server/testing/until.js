import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for `holds` to return something true, and returns it. */
export async function until(what, holds, limitMs = 60_000) {
  for (const end = Date.now() + limitMs; Date.now() < end; await sleep(100)) {
    const result = await holds();
    if (result) return result;
  }
  throw new Error(`Gave up waiting until ${what}.`);
}
