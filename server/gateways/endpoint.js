import { setTimeout as sleep } from 'node:timers/promises';
import { Outage } from '../outage.js';

const RETRY_PAUSE_MS = 100;

const mayPass = (status) => status >= 500 || status === 408 || status === 429;

/**
 * Posts JSON to one of the operator's endpoints, and returns the text of a 2xx reply. `body.id` is
 * also the Idempotency-Key, which makes the one retry safe. An error never quotes the reply.
 */
export async function postTo(name, { url, token, timeoutMs }, body) {
  async function attempt() {
    try {
      const reply = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': body.id,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await reply.text();
      if (reply.ok) return { text };
      return { problem: `answered HTTP ${reply.status}`, worthRetrying: mayPass(reply.status) };
    } catch (error) {
      const problem =
        error.name === 'TimeoutError'
          ? `did not answer in ${timeoutMs} ms`
          : `could not be reached (${error.cause?.code ?? error.name})`;
      return { problem, worthRetrying: true };
    }
  }

  let outcome = await attempt();
  if (outcome.worthRetrying) outcome = await sleep(RETRY_PAUSE_MS).then(attempt);
  if (outcome.problem) throw new Outage(`${name} ${outcome.problem}.`);
  return outcome.text;
}
