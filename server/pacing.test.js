import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inBatches, restFor } from './pacing.js';

test('bulk work rests only for other requests, and keeps a third of the time', () => {
  assert.equal(restFor({ workedMs: 30, arrivals: 0 }), 0);
  assert.equal(restFor({ workedMs: 30, arrivals: 2 }), 20);
  assert.equal(restFor({ workedMs: 30, arrivals: 5_000 }), 60);
});

test('batches run until none is left, or the shop stops', async () => {
  let done = 0;
  await inBatches(undefined, () => ++done < 3);
  assert.equal(done, 3);

  const stopping = new AbortController();
  await inBatches(stopping.signal, () => {
    if (++done === 5) stopping.abort();
    return true;
  });
  assert.equal(done, 5);
});
