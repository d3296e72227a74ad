import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FIRST_TERMS } from './terms.fixture.js';
import { daysAfter } from './time.js';
import { estimatePace, wayUpSteps } from './way-up.js';

const NOW = new Date('2027-03-01T08:00:00Z');
const MILESTONES = [
  { orders: 2, points: 300 },
  { orders: 3, points: 500 },
  { orders: 5, points: 1_000 },
  { orders: 8, points: 1_500 },
];
const WITH_MILESTONES = { ...FIRST_TERMS, milestones: MILESTONES };

const scoutWith = (facts) => ({
  lifetimePoints: 430,
  clearedPoints: 430,
  pendingPoints: 0,
  openBonuses: [],
  hasOrdered: true,
  usualOrderPoints: 130,
  milestones: null,
  ...facts,
});

const counted = (countedOrders, onTheWay = []) => ({
  countedOrders,
  onTheWay,
  held: MILESTONES.filter(({ orders }) => orders <= countedOrders),
});

const nextOf = (terms, facts) =>
  wayUpSteps(terms, scoutWith(facts)).find(({ state }) => state === 'next');

test('with no milestones, the next step is the nearest true one', () => {
  const clearing = { pendingPoints: 130, nextClearing: { points: 130, at: NOW } };
  for (const [facts, expected] of [
    [{ openBonuses: ['phone'], hasOrdered: false }, 'bonus'],
    [{ hasOrdered: false }, 'firstOrder'],
    [clearing, 'clearing'],
    [{ openBonuses: ['profile'] }, 'bonus'],
    [{}, 'spend'],
    [{ clearedPoints: 30 }, 'nextDirham'],
    [{ lifetimePoints: 40, clearedPoints: 40 }, 'firstDirham'],
    [{ lifetimePoints: 1_000 }, 'quarter'],
    [{ lifetimePoints: 4_800 }, 'tier'],
    [{ ...clearing, lifetimePoints: 4_900, promotion: { at: NOW } }, 'tier'],
  ])
    assert.equal(nextOf(FIRST_TERMS, facts).kind, expected, JSON.stringify(facts));
});

test('a milestone leads once it is within two orders, counting those on the way', () => {
  const next = (...count) => {
    const { kind, orders, ordersLeft } = nextOf(WITH_MILESTONES, { milestones: counted(...count) });
    return [kind, orders, ordersLeft].join();
  };
  assert.equal(next(1), 'milestone,2,1');
  assert.equal(next(1, ['second']), 'milestone,3,1');
  assert.equal(next(3), 'milestone,5,2');
  assert.equal(next(5), 'spend,,');
  assert.equal(next(6), 'milestone,8,2');
});

test('a milestone that the count passed before it was offered is not promised', () => {
  const milestones = { countedOrders: 4, onTheWay: [], held: [] };
  const steps = wayUpSteps(WITH_MILESTONES, scoutWith({ milestones }));
  assert.deepEqual(
    steps.filter(({ kind }) => kind === 'milestone').map(({ orders }) => orders),
    [5, 8],
  );
});

test('one step is next and never beyond two orders, and the track ends at Guard', () => {
  const points = fc.nat(2_400);
  const scouts = fc.record({
    lifetimePoints: points,
    clearedPoints: points,
    pendingPoints: points,
    usualOrderPoints: fc.integer({ min: 50, max: 400 }),
    hasOrdered: fc.boolean(),
    openBonuses: fc.subarray(['phone', 'follow', 'profile']),
    milestones: fc.option(fc.nat(10).map((count) => counted(count))),
  });
  const holds = (scout) => {
    const steps = wayUpSteps(WITH_MILESTONES, scout);
    const [next, ...others] = steps.filter(({ state }) => state === 'next');
    assert.deepEqual([others, steps.at(-1).tier], [[], 'guard']);
    assert.ok((next.ordersLeft ?? 0) <= 2 && (next.pointsLeft ?? 0) <= 2 * scout.usualOrderPoints);
  };
  fc.assert(fc.property(scouts, holds), { seed: 15, numRuns: 500 });
});

test('the pace needs three orders, counts the milestones ahead, and slows without orders', () => {
  function pace(terms, facts, ...daysAgo) {
    const scout = scoutWith({ lifetimePoints: 1_500, usualOrderPoints: 100, ...facts });
    const orderTimes = daysAgo.map((days) => daysAfter(NOW, -days));
    const history = { orderTimes, usualOrderCounts: true, now: NOW };
    return estimatePace(terms, scout, wayUpSteps(terms, scout), history);
  }
  const after = (ordersLeft, days) => ({ ordersLeft, at: daysAfter(NOW, days + 14) });
  assert.equal(pace(FIRST_TERMS, {}, 0, 10), null);
  assert.equal(pace(FIRST_TERMS, { usualOrderPoints: 0 }, 0, 10, 20), null);
  assert.deepEqual(pace(FIRST_TERMS, {}, 0, 10, 20), after(35, 350));
  assert.deepEqual(pace(FIRST_TERMS, {}, 70, 80, 90), after(35, 1_050));
  assert.deepEqual(pace(WITH_MILESTONES, { milestones: counted(3) }, 0, 10, 20), after(10, 100));
});
