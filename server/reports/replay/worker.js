// The replay's arithmetic has a thread of its own, so that no request waits behind it.
import { parentPort, workerData as scenario } from 'node:worker_threads';
import { relive } from './relive.js';
import { addOutcome, goodsKept } from './tally.js';

parentPort.on('message', ({ json, now, tallies }) => {
  for (const history of JSON.parse(json) ?? []) {
    const facts = { closed: Boolean(history.closedAt), salesAed: goodsKept(history.orders) };
    // Points that have just fallen due are not in the stored standing yet.
    const settledUpTo = Math.min(now, (history.nextClearsAt ?? Infinity) - 1);
    addOutcome(tallies.actual, history, facts);
    addOutcome(tallies.draft, relive(history, scenario, settledUpTo), facts);
  }
  parentPort.postMessage(tallies);
});
