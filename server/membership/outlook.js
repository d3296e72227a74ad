import { monthsUpTo } from '../../rules/months.js';
import { STARTING_TIER, tierAfter } from '../../rules/tiers.js';
import { dubaiMonth } from '../../rules/time.js';
import { anyRow } from '../db/helpers.js';
import { readMember } from '../rewards/members.js';
import { hasOrdered } from '../rewards/referrals.js';
import { firstSteps } from './first-steps.js';
import { keptOrders, pointsKept, totalOf } from './kept-orders.js';
import { clearingSchedule } from './pending.js';

const MONTHS_CHARTED = 6;
const ORDERS_COMPARED = 50;

async function recentMonths(db, { userId, now }) {
  const months = monthsUpTo(dubaiMonth(now), MONTHS_CHARTED);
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
async function nextTierComparison(db, { userId, tier, terms }) {
  if (tier !== STARTING_TIER) return null;
  const { orders } = await keptOrders(db, userId, ORDERS_COMPARED);
  const { multiplier } = terms.tiers[tierAfter(tier)];
  return {
    orders: orders.length,
    earnedPoints: totalOf(orders.map((order) => pointsKept(order))),
    nextTierPoints: totalOf(orders.map((order) => pointsKept(order, multiplier))),
  };
}

export async function describeOutlook(services, userId) {
  const { db } = services;
  const member = await readMember(services, userId);
  const [steps, schedule, months, comparison, ordered, hasWithdrawals] = await Promise.all([
    firstSteps(db, member),
    clearingSchedule(db, member),
    recentMonths(db, member),
    nextTierComparison(db, member),
    hasOrdered(db, userId),
    anyRow(db.selectFrom('withdrawals').where('userId', '=', userId)),
  ]);
  return { ...steps, ...schedule, months, comparison, hasOrdered: ordered, hasWithdrawals };
}
