import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { aed, sum } from './money.js';
import { priceOrder } from './pricing.js';
import { refundShares } from './returns.js';
import { FIRST_TERMS as terms } from './terms.fixture.js';
import { TIER_NAMES } from './tiers.js';

const { cases } = JSON.parse(readFileSync(new URL('worked-cases.json', import.meta.url), 'utf8'));

function priceAndRefund(order, returns) {
  const price = priceOrder({ terms, ...order });
  const placed = {
    ...price,
    items: order.lines,
    tierMultiplier: terms.tiers[order.tier].multiplier,
  };
  let refunded = order.lines.map(() => 0);
  const refunds = returns.map((returning) => {
    const { toPayment, toWallet, pointsLost } = refundShares(placed, refunded, returning);
    refunded = refunded.map((qty, index) => qty + returning[index]);
    return { toPayment, toWallet, pointsLost };
  });
  return { ...price, refunds };
}

for (const { name, order, returns, expected } of cases) {
  test(name, () => assert.deepEqual(priceAndRefund(order, returns), expected));
}

test('returning unit by unit adds up to one full return', () => {
  const fils = (min) => fc.integer({ min, max: 300_000 }).map((count) => aed(count / 100));
  const line = fc.record({
    unitPrice: fils(1),
    qty: fc.integer({ min: 1, max: 4 }),
    campaignMultiplier: fc.constantFrom(1, 1.15, 2, 9.99),
  });
  const orders = fc.record({
    tier: fc.constantFrom(...TIER_NAMES),
    firstOrder: fc.boolean(),
    walletBalance: fils(0),
    lines: fc.array(line, { minLength: 1, maxLength: 4 }),
  });
  const addsUp = (order) => {
    const oneOfLine = (index) => order.lines.map((_, other) => Number(other === index));
    const singles = order.lines.flatMap(({ qty }, index) => Array(qty).fill(oneOfLine(index)));
    const { refunds, points } = priceAndRefund(order, singles);
    const [whole] = priceAndRefund(order, [order.lines.map(({ qty }) => qty)]).refunds;
    const added = (field) => sum(refunds.map((refund) => refund[field]));
    assert.equal(aed(added('toPayment')), whole.toPayment);
    assert.equal(aed(added('toWallet')), whole.toWallet);
    assert.equal(added('pointsLost').toNumber(), points);
  };
  fc.assert(fc.property(orders, addsUp), { seed: 7, numRuns: 200 });
});
