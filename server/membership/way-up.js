import { countsForMilestones } from '../../rules/milestones.js';
import { STARTING_TIER } from '../../rules/tiers.js';
import { estimatePace, wayUpSteps } from '../../rules/way-up.js';
import { readMember } from '../rewards/members.js';
import { countedAmong, milestoneProgress } from '../rewards/milestones.js';
import { firstSteps } from './first-steps.js';
import { keptOrders, pointsKept, totalOf } from './kept-orders.js';
import { clearingSchedule } from './pending.js';

const ORDERS_READ = 24;

/** The ids of the undelivered orders that will count, oldest first. */
async function countingOnTheWay(db, orders) {
  const ids = orders.filter(({ deliveredAt }) => !deliveredAt).map(({ id }) => id);
  const counting = ids.length > 0 ? await countedAmong(db, ids) : [];
  return ids.filter((id) => counting.includes(id)).reverse();
}

/** A Scout's steps and pace. The higher tiers have neither. */
export async function describeWayUp(services, userId) {
  const { db } = services;
  const member = await readMember(services, userId);
  if (member.tier !== STARTING_TIER) return { steps: [], pace: null };

  const { terms, now } = member;
  const [{ orders }, { steps: tasks }, { clearing, promotions }, progress] = await Promise.all([
    keptOrders(db, userId, ORDERS_READ),
    firstSteps(db, member),
    clearingSchedule(db, member),
    milestoneProgress(db, member),
  ]);
  const open = tasks.filter(({ done }) => !done).map(({ key }) => key);
  const scout = {
    ...member,
    promotion: promotions[0],
    openBonuses: open,
    hasOrdered: orders.length > 0,
    hasWelcomeDiscount: open.includes('order'),
    usualOrderPoints: totalOf(orders.map((order) => pointsKept(order))) / (orders.length || 1),
    nextClearing: clearing[0] && { points: clearing[0].points, at: clearing[0].clearsAt },
    milestones: progress && { ...progress, onTheWay: await countingOnTheWay(db, orders) },
  };
  const steps = wayUpSteps(terms, scout);
  const counting = orders.filter((order) => countsForMilestones(terms, order));
  const pace = estimatePace(terms, scout, steps, {
    orderTimes: orders.map(({ createdAt }) => createdAt),
    usualOrderCounts: counting.length * 2 > orders.length,
    now,
  });
  return { steps, pace };
}
