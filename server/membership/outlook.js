import { BONUS_POINTS, ONE_OFF_BONUSES, orderPoints } from '../../rules/points.js';
import { keptEarning } from '../../rules/returns.js';
import { STARTING_TIER, TIERS, tierAfter } from '../../rules/tiers.js';
import { dubaiDay, dubaiMonth } from '../../rules/time.js';
import { findUser } from '../accounts/users.js';
import { anyRow, probeEach } from '../db/helpers.js';
import { firstRows } from '../db/paging.js';
import { isWelcomeUsed } from '../orders/cart.js';
import { entriesOf } from '../rewards/ledger.js';
import { hasOrdered } from '../rewards/referrals.js';
import { readMember } from '../rewards/members.js';
import { pendingInOrder } from './standing.js';

const MONTHS_CHARTED = 6;
const ORDERS_COMPARED = 50;

const total = (points) => points.reduce((sum, next) => sum + next, 0);

async function firstSteps(db, userId, bonuses) {
  const [user, welcomeUsed, reviewed, friends] = await Promise.all([
    findUser(db, { id: userId }),
    isWelcomeUsed(db, userId),
    anyRow(db.selectFrom('reviews').where('userId', '=', userId)),
    anyRow(
      db.selectFrom('referrals').where('referrerId', '=', userId).where('status', '=', 'awarded'),
    ),
  ]);
  const step = (key, done) => ({ key, done, points: BONUS_POINTS[key] ?? null });
  const oneOff = (key) =>
    step(
      key,
      bonuses.some(({ type }) => type === key),
    );
  const welcomeGifts = [...['phone', 'follow', 'profile'].map(oneOff), step('order', welcomeUsed)];
  return [
    ...(user.phoneReused ? [] : welcomeGifts),
    step('review', reviewed),
    step('referral', friends),
  ];
}

function clearingSchedule(pending) {
  const days = new Map();
  for (const { points, clearsAt } of pending.filter((entry) => entry.clearsAt)) {
    const day = days.get(dubaiDay(clearsAt)) ?? { points: 0, orders: 0 };
    days.set(dubaiDay(clearsAt), { clearsAt, points: day.points + points, orders: day.orders + 1 });
  }
  const waiting = pending.filter((entry) => !entry.clearsAt).map(({ points }) => points);
  return {
    clearing: [...days.values()],
    awaitingDelivery: { points: total(waiting), orders: waiting.length },
  };
}

async function recentMonths(db, { userId, now }) {
  const [year, month] = dubaiMonth(now).split('-').map(Number);
  const months = Array.from({ length: MONTHS_CHARTED }, (_, index) =>
    dubaiMonth(Date.UTC(year, month - MONTHS_CHARTED + index)),
  );
  const rows = await db
    .selectFrom('pointMonths')
    .select(['month', 'points'])
    .where('userId', '=', userId)
    .where('month', '>=', months[0])
    .execute();
  return months.map((name) => ({
    month: name,
    points: rows.find((row) => row.month === name)?.points ?? 0,
  }));
}

/** For a Scout: what the goods that they kept earned, and would have at the next tier. */
async function nextTierComparison(db, { userId, tier }) {
  if (tier !== STARTING_TIER) return null;
  const orders = await firstRows(db.selectFrom('orders'), { limit: ORDERS_COMPARED }, { userId })
    .select(['items', 'subtotal', 'total', 'deliveryFee', 'tierMultiplier'])
    .where('status', 'not in', ['cancelled', 'returned'])
    .execute();
  const kept = orders.map((order) =>
    keptEarning(
      order,
      order.items.map(({ refundedQty }) => refundedQty),
    ),
  );
  const tierMultiplier = TIERS[tierAfter(tier)].multiplier;
  return {
    orders: orders.length,
    earnedPoints: total(kept.map(orderPoints)),
    nextTierPoints: total(kept.map((earning) => orderPoints({ ...earning, tierMultiplier }))),
  };
}

export async function describeOutlook(services, userId) {
  const { db } = services;
  const member = await readMember(services, userId);
  const bonuses = await probeEach(db, ONE_OFF_BONUSES, 'text', (key) =>
    entriesOf(db, userId).where('onceKey', '=', key),
  )
    .orderBy('seq')
    .execute();
  const [steps, pending, months, comparison, ordered] = await Promise.all([
    firstSteps(db, userId, bonuses),
    pendingInOrder(db, member),
    recentMonths(db, member),
    nextTierComparison(db, member),
    hasOrdered(db, userId),
  ]);
  return { bonuses, steps, ...clearingSchedule(pending), months, comparison, hasOrdered: ordered };
}
