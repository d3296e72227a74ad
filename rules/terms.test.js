import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldProblems } from './forms/fields.js';
import { termsChangesForm, termsForm } from './forms/terms.js';
import { milestoneProspect } from './milestones.js';
import { pointsToCover } from './points.js';
import { FIRST_TERMS } from './terms.fixture.js';
import { differencesFor, mergeTerms, termsDifferences } from './terms.js';

const changed = (changes) => mergeTerms(FIRST_TERMS, changes);
const problemsOf = (form, input) =>
  fieldProblems(form.safeParse(input).error?.issues ?? []).map(({ field, code }) => [field, code]);

test('a change replaces only what it names, a zero included', () => {
  const after = changed({ tiers: { guard: { multiplier: 1.75 } }, bonuses: { signup: 0 } });
  assert.deepEqual(termsDifferences(FIRST_TERMS, after), [
    { path: 'tiers.guard.multiplier', before: 1.5, after: 1.75 },
    { path: 'bonuses.signup', before: 5_000, after: 0 },
  ]);
});

test('thresholds rise from 0, and a higher tier is never worse', () => {
  const guard = (figures) => problemsOf(termsForm, changed({ tiers: { guard: figures } }));
  assert.deepEqual(problemsOf(termsForm, FIRST_TERMS), []);
  assert.deepEqual(guard({ fromPoints: 25_000 }), [
    ['tiers.queen.fromPoints', 'threshold_not_rising'],
  ]);
  assert.deepEqual(guard({ multiplier: 1, clearingDays: 14, freeDeliveryFromAed: '100' }), []);
  for (const [figure, worse] of [
    ['multiplier', 0.99],
    ['clearingDays', 15],
    ['freeDeliveryFromAed', '100.01'],
  ])
    assert.deepEqual(guard({ [figure]: worse }), [
      [`tiers.guard.${figure}`, 'worse_than_tier_below'],
    ]);
  assert.deepEqual(problemsOf(termsForm, changed({ tiers: { scout: { fromPoints: 1 } } })), [
    ['tiers.scout.fromPoints', 'first_tier_not_at_zero'],
  ]);
});

test('changes are read as people type them, and a misspelt name is refused', () => {
  assert.deepEqual(
    termsChangesForm.parse({ tiers: { guard: { fromPoints: '٣٬٠٠٠', multiplier: '1,75×' } } }),
    {
      tiers: { guard: { fromPoints: 3_000, multiplier: 1.75 } },
    },
  );
  assert.deepEqual(problemsOf(termsChangesForm, { tiers: { gaurd: {} } }), [['tiers', 'invalid']]);
  assert.equal(problemsOf(termsChangesForm, { milestone: [] }).length, 1);
});

test('a shopper is told only of what affects them', () => {
  const after = changed({
    tiers: { guard: { fromPoints: 3_000 }, queen: { multiplier: 3 } },
    bonuses: { signup: 0 },
    welcomeDiscount: { percent: 10 },
  });
  const told = (...shopper) =>
    differencesFor(shopper[0], FIRST_TERMS, after, shopper[1]).map(({ path }) => path);
  assert.deepEqual(told('scout'), ['tiers.guard.fromPoints']);
  assert.deepEqual(told('guard'), []);
  assert.deepEqual(told('guard', { hasOrdered: false }), ['welcomeDiscount.percent']);
  assert.deepEqual(told('queen'), ['tiers.queen.multiplier']);
});

test('a cart is placed after the orders on the way, and says what it lacks', () => {
  const [second, fifth] = [2, 5].map((orders) => ({ orders, points: orders * 100 }));
  const terms = changed({ milestones: [second, fifth] });
  const prospect = (countedOrders, ordersOnTheWay, base, held = []) =>
    milestoneProspect(terms, { countedOrders, ordersOnTheWay, held }, base);
  assert.deepEqual(prospect(0, 1, '49.99'), {
    counts: false,
    lacksAed: '0.01',
    position: 2,
    reaches: second,
    next: fifth,
  });
  assert.deepEqual([prospect(2, 0, '50').counts, prospect(2, 0, '50').reaches], [true, null]);
  assert.equal(prospect(5, 0, '50', [second, fifth]), null);
});

test('an amount takes the fewest hundreds of points that cover it', () => {
  assert.deepEqual(
    [
      [5_300, '12.01'],
      [5_300, '12.00'],
      [399, '12.00'],
      [5_300, '-1.00'],
      [-500, '12.00'],
    ].map((pair) => pointsToCover(...pair)),
    [1_300, 1_200, 300, 0, 0],
  );
});
