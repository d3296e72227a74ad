import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BURST_MS, MAX_BURST, MAX_STANDING, WaitingLine } from './waiting-line.js';

test('a line takes a burst, is kept short while it stands, and takes a burst again once empty', async () => {
  let now = 0;
  const line = new WaitingLine(() => now);
  const turns = [];
  function fill() {
    while (!line.isFull()) line.waitFor(new Promise((serve) => turns.push(serve)));
    return turns.length;
  }
  async function serveAllBut(left) {
    for (const serve of turns.splice(left)) serve();
    await new Promise(setImmediate);
  }

  assert.equal(fill(), MAX_BURST);
  now += BURST_MS;
  await serveAllBut(1);
  assert.equal(fill(), MAX_STANDING);
  await serveAllBut(0);
  assert.equal(fill(), MAX_BURST);
});
