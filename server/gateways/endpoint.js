import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Outage } from '../outage.js';

const RETRY_PAUSE_MS = 100;

const mayPass = (status) => status >= 500 || status === 408 || status === 429;

// Node's own client follows no redirect, and takes less CPU time and memory than fetch.
async function post(url, options, text) {
  const client = new URL(url).protocol === 'https:' ? https : http;
  const request = client.request(url, { method: 'POST', ...options });
  // An error after the reply has begun also ends the reply, and is reported from there.
  request.on('error', () => {}).end(text);
  const [reply] = await once(request, 'response');
  return { status: reply.statusCode, text: await readText(reply) };
}

/**
 * Posts JSON to one of the operator's endpoints, and returns the text of a 2xx reply. `body.id` is
 * also the Idempotency-Key, which makes the one retry safe. An error never quotes the reply.
 */
export async function postTo(name, { url, token, timeoutMs }, body) {
  const headers = {
    'content-type': 'application/json',
    'idempotency-key': body.id,
    ...(token && { authorization: `Bearer ${token}` }),
  };

  async function attempt() {
    // AbortSignal.timeout cannot be cancelled, so a busy shop would hold thousands.
    const deadline = new AbortController();
    const { signal } = deadline;
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const { status, text } = await post(url, { headers, signal }, JSON.stringify(body));
      if (status >= 200 && status < 300) return { text };
      return { problem: `answered HTTP ${status}`, worthRetrying: mayPass(status) };
    } catch (error) {
      const problem = signal.aborted
        ? `did not answer in ${timeoutMs} ms`
        : `could not be reached (${error.code ?? error.name})`;
      return { problem, worthRetrying: true };
    } finally {
      clearTimeout(timer);
    }
  }

  let outcome = await attempt();
  if (outcome.worthRetrying) outcome = await sleep(RETRY_PAUSE_MS).then(attempt);
  if (outcome.problem) throw new Outage(`${name} ${outcome.problem}.`);
  return outcome.text;
}
