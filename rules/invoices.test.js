import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { creditNoteVat, documentFigures, vatIn } from './invoices.js';
import { aed, sum } from './money.js';
import { priceOrder } from './pricing.js';
import { orderValue, refundOf, remainderOf } from './returns.js';
import { FIRST_TERMS } from './terms.fixture.js';

test('VAT is 5 parts in 105, rounded half-up', () => {
  assert.deepEqual(['105', '0.10', '0.11', '61.75'].map(vatIn), ['5.00', '0.00', '0.01', '2.94']);
});

test('the credit notes of any refunds and a cancellation add up to the invoice', () => {
  const fils = (min) => fc.integer({ min, max: 12_000 }).map((count) => aed(count / 100));
  const cases = fc.record({
    firstOrder: fc.boolean(),
    walletBalance: fils(0),
    unitPrice: fils(1),
    qty: fc.integer({ min: 1, max: 7 }),
    refunds: fc.nat(7),
    feeWith: fc.nat(7),
  });
  const addsUp = ({ unitPrice, qty, refunds, feeWith, ...cart }) => {
    const item = { productId: 'p', unitPrice, qty, campaignMultiplier: 1, refundedQty: 0 };
    const price = priceOrder({ ...cart, terms: FIRST_TERMS, tier: 'scout', lines: [item] });
    const order = { ...price, tierMultiplier: 1, items: [item] };
    const invoice = documentFigures(order, remainderOf(order, []));
    const parts = [];
    for (; item.refundedQty < Math.min(refunds, qty); item.refundedQty++) {
      const deliveryFeeAed = item.refundedQty === feeWith ? order.deliveryFee : '0.00';
      const request = { status: 'refunded', items: [{ productId: 'p', qty: 1 }], deliveryFeeAed };
      parts.push({ ...request, ...refundOf(order, request) });
    }
    parts.push(remainderOf(order, parts));
    const totals = parts.map((part) => documentFigures(order, part).totalAed);
    const vats = totals.map((total, index) => creditNoteVat(sum(totals.slice(0, index)), total));
    assert.equal(invoice.totalAed, orderValue(order));
    assert.deepEqual(
      [aed(sum(totals)), aed(sum(vats))],
      [invoice.totalAed, vatIn(invoice.totalAed)],
    );
    assert.ok(parts.every((part) => part.toPaymentAed >= 0 && part.toWalletAed >= 0));
  };
  fc.assert(fc.property(cases, addsUp), { seed: 16, numRuns: 500 });
});
