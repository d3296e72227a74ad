import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { savings, savingsSteps } from './savings.js';
import { daysAfter, dubaiDay } from './time.js';

const NONE = { referencePriceAed: null, savingsPercent: 0 };
const seen = (priceAed, checkedAt = '2027-01-01') => ({ priceAed, checkedAt });

test('a saving is against the lowest fresh price, rounded down', () => {
  const percent = (price, ...others) => savings(price, others, '2027-01-10').savingsPercent;
  assert.equal(percent('80.01', seen('200.00'), seen('100.00')), 19);
  assert.equal(percent('71.00', seen('100.00')), 29);
  assert.equal(percent('80.00', seen('50.00', '2026-11-01'), seen('100.00')), 20);
  assert.equal(percent('80.00', seen('80.00'), seen('500.00')), 0);
  assert.equal(percent('80.00', seen('79.99')), 0);
});

test('a price is fresh for 30 days, counting the day it was checked', () => {
  assert.equal(savings('50.00', [seen('100.00')], '2027-01-30').savingsPercent, 50);
  assert.deepEqual(savings('50.00', [seen('100.00')], '2027-01-31'), NONE);
});

test('the steps give the same saving as the rule, on every day', () => {
  const price = fc.integer({ min: 1, max: 50_000 }).map((fils) => (fils / 100).toFixed(2));
  const day = fc.nat(70).map((days) => dubaiDay(daysAfter('2027-01-01', days)));
  const references = fc.array(fc.record({ priceAed: price, checkedAt: day }), { maxLength: 5 });
  const agrees = (ours, others, today) => {
    const step = savingsSteps(ours, others).find(({ endsOn }) => today < endsOn) ?? NONE;
    assert.deepEqual({ ...step, ...savings(ours, others, today) }, step);
  };
  fc.assert(fc.property(price, references, day, agrees), { seed: 1 });
});
