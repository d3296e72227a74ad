import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Outage } from '../outage.js';
import { MAX_WAITING, writeLimit } from './write-limit.js';

test('writes leave connections to reads, are refused at once past the limit, and recover', async () => {
  const limited = writeLimit(10);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  let started = 0;
  const writes = Array.from({ length: 10 + MAX_WAITING }, () => limited(() => ++started && held));
  await assert.rejects(limited(assert.fail), Outage);
  assert.equal(started, 8);
  release();
  await Promise.all(writes);
  assert.equal(await limited(() => 'done'), 'done');
});
