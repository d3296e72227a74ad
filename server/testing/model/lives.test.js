import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestShop } from '../shop.js';
import { live } from './lives.js';

const RARE_STATES = [
  'card order',
  'cod order',
  'wallet order',
  'paid with points',
  'partial refund',
  'unit taken off',
  'shortfall',
  'buy-back',
  'tier drop',
  'tier kept below its threshold',
  'milestone',
  'milestone lost',
  'referral reversal',
  'withdrawal waits',
  'withdrawal paid',
  'withdrawal rejected by a reversal',
  'terms withdrawn',
];

const shop = useTestShop();

test('random lives agree with an independent model, through the rare states', async (context) => {
  const seen = await live(shop, { lives: 4, seed: 1 });
  context.diagnostic(JSON.stringify(seen));
  for (const state of RARE_STATES) assert.ok(seen[state] > 0, `never reached: ${state}`);
});
