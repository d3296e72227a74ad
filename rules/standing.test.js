import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  afterEarning,
  afterTermsStart,
  clearingTime,
  comingPromotions,
  newStanding,
  progressToNextTier,
  promotionByOrder,
  securedAt,
  spendToEarn,
  tierFor,
} from './standing.js';
import { FIRST_TERMS } from './terms.fixture.js';
import { mergeTerms } from './terms.js';

const at = (lifetimePoints) => afterEarning(newStanding(FIRST_TERMS), lifetimePoints);
const withThresholds = (guard, queen = 25_000) =>
  mergeTerms(FIRST_TERMS, {
    tiers: { guard: { fromPoints: guard }, queen: { fromPoints: queen } },
  });
const day = (number) => new Date(Date.UTC(2027, 2, number));

test('each threshold belongs to the higher tier', () => {
  assert.deepEqual(
    [-1, 0, 4_999, 5_000, 24_999, 25_000].map((points) => tierFor(FIRST_TERMS, points)),
    ['scout', 'scout', 'scout', 'guard', 'guard', 'queen'],
  );
});

test('a lower threshold promotes, and the way to the next tier follows', () => {
  const promoted = afterTermsStart(at(3_500), withThresholds(3_000));
  assert.equal(promoted.tier, 'guard');
  assert.deepEqual(progressToNextTier(promoted), { nextTier: 'queen', pointsToNextTier: 21_500 });
});

test('a tier is held down to the lowest threshold since it was reached, and then lost for good', () => {
  const held = [3_000, 8_000, 9_000].reduce(
    (standing, guard) => afterTermsStart(standing, withThresholds(guard)),
    at(5_300),
  );
  assert.equal(afterEarning(held, -2_300).tier, 'guard');
  const dropped = afterEarning(held, -2_301);
  assert.equal(dropped.tier, 'scout');
  assert.equal(afterEarning(dropped, 6_000).tier, 'scout');
  assert.equal(afterEarning(dropped, 6_001).tier, 'guard');
});

test('a Queen who drops lands on the Guard that she has kept', () => {
  const queen = afterTermsStart(at(25_000), withThresholds(30_000, 40_000));
  assert.deepEqual([queen.tier, afterEarning(queen, -1).tier], ['queen', 'guard']);
});

test('points clear by the better of the two tiers', () => {
  const clears = (...tiers) => clearingTime(FIRST_TERMS, day(1), ...tiers);
  assert.deepEqual(clears('scout', 'scout'), day(15));
  assert.deepEqual(clears('scout', 'guard'), day(8));
  assert.deepEqual(clears('queen', 'guard'), day(4));
});

test('a promotion is dated by the entry or the terms that bring it', () => {
  const pending = [
    { points: 300, clearsAt: day(1) },
    { points: 200, clearsAt: day(3) },
    { points: 900, clearsAt: null },
  ];
  const under = (guard, points) => ({
    ...at(points),
    comingTerms: [{ ...withThresholds(guard), startsAt: day(2) }],
  });
  assert.deepEqual(comingPromotions(at(4_500), pending), [{ tier: 'guard', at: day(3) }]);
  assert.deepEqual(comingPromotions(at(4_000), pending), [{ tier: 'guard', at: null }]);
  assert.deepEqual(comingPromotions(at(3_599), pending), []);
  assert.deepEqual(comingPromotions(under(4_800, 4_500), pending), [{ tier: 'guard', at: day(2) }]);
  assert.deepEqual(comingPromotions(under(9_000, 4_500), pending), []);
});

test('an order gets no credit for a promotion that is already pending', () => {
  assert.equal(promotionByOrder({ ...at(4_000), pendingPoints: 500 }, 500), 'guard');
  assert.equal(promotionByOrder({ ...at(4_000), pendingPoints: 1_000 }, 500), null);
});

test('the shopping needed is rounded up, so that it is enough', () => {
  assert.equal(spendToEarn(FIRST_TERMS, 'guard', 100), '67.00');
});

test('a tier is secure once enough of its points can no longer be taken back', () => {
  const atRisk = [
    { points: 600, until: day(9) },
    { points: 300, until: day(5) },
    { points: 100, until: null },
  ];
  assert.deepEqual(
    [26_000, 25_700, 25_100, 25_099].map((points) =>
      securedAt(at(points), 'queen', atRisk, day(1)),
    ),
    [day(1), day(5), day(9), null],
  );
});
