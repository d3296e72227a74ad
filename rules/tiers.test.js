import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clearingTime, comingPromotion, promotionByOrder, spendToEarn, tierFor } from './tiers.js';

test('each threshold belongs to the higher tier', () => {
  assert.deepEqual([-1, 0, 4_999, 5_000, 24_999, 25_000].map(tierFor), [
    'scout',
    'scout',
    'scout',
    'guard',
    'guard',
    'queen',
  ]);
});

test('points clear by the better of the two tiers', () => {
  const clears = (...tiers) => clearingTime('2027-03-01T10:00:00Z', ...tiers).toISOString();
  assert.equal(clears('scout', 'scout'), '2027-03-15T10:00:00.000Z');
  assert.equal(clears('scout', 'guard'), '2027-03-08T10:00:00.000Z');
  assert.equal(clears('queen', 'guard'), '2027-03-04T10:00:00.000Z');
});

test('a promotion is dated by the entry that crosses the threshold', () => {
  const pending = [
    { points: 300, clearsAt: 'first' },
    { points: 200, clearsAt: 'second' },
    { points: 900, clearsAt: null },
  ];
  assert.deepEqual(comingPromotion(4_500, pending), { tier: 'guard', at: 'second' });
  assert.deepEqual(comingPromotion(4_000, pending), { tier: 'guard', at: null });
  assert.equal(comingPromotion(3_599, pending), null);
});

test('an order gets no credit for a promotion that is already pending', () => {
  assert.equal(promotionByOrder({ lifetimePoints: 4_000, pendingPoints: 500 }, 500), 'guard');
  assert.equal(promotionByOrder({ lifetimePoints: 4_000, pendingPoints: 1_000 }, 500), null);
});

test('the shopping needed is rounded up, so that it is enough', () => {
  assert.equal(spendToEarn(100, 'guard'), '67.00');
});
