import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestShop } from '../shop.js';
import { live } from './lives.js';

const shop = useTestShop();

test('random lives agree with an independent model, through the rare states', async (context) => {
  const seen = await live(shop, { lives: 4, seed: 1 });
  context.diagnostic(JSON.stringify(seen));
  const rare = ['shortfall', 'tier drop', 'withdrawal rejected by a reversal', 'referral reversal'];
  for (const state of [...rare, 'partial refund', 'card order', 'cod order', 'wallet order'])
    assert.ok(seen[state] > 0, `never reached: ${state}`);
});
