// A withdrawal is paid only to a shopper who would be a Queen without the points that a return could
// still take back. Otherwise a large order, returned, would turn the welcome gifts into cash.
import { sql } from 'kysely';
import { RETURN_WINDOW_DAYS, returnDeadline } from '../../rules/returns.js';
import { securedAt } from '../../rules/standing.js';
import { RETURN_STEPS, openStatuses } from '../../rules/statuses.js';
import { daysAfter } from '../../rules/time.js';
import { anyOf } from '../db/helpers.js';
import { entriesOf, pointsLeft } from './ledger.js';
import { countOrders, countedAmong, heldMilestones } from './milestones.js';

const openReturns = (db) =>
  db
    .selectFrom('returnRequests')
    .select('orderId')
    .where('returnRequests.status', 'in', openStatuses(RETURN_STEPS));

const windowStart = (now) => daysAfter(now, -RETURN_WINDOW_DAYS);

/** When an order can no longer go back, or null while a return of it is open. */
const riskEnd = ({ deliveredAt, hasOpenReturn }) =>
  hasOpenReturn ? null : returnDeadline(deliveredAt);

/** The shopper's orders that could still go back, as {id, until}, the first to be safe first. */
async function returnableOrders(db, { userId, now }) {
  const returning = await openReturns(db).distinct().where('userId', '=', userId).execute();
  const recent = await db
    .selectFrom('orders')
    .select(['id', 'deliveredAt'])
    .where('userId', '=', userId)
    .where('deliveredAt', '>', windowStart(now))
    .orderBy('deliveredAt')
    .execute();
  return [
    ...recent
      .filter(({ id }) => !returning.some(({ orderId }) => orderId === id))
      .map((order) => ({ id: order.id, until: riskEnd(order) })),
    ...returning.map(({ orderId }) => ({ id: orderId, until: null })),
  ];
}

async function orderAndReviewRisks(db, userId, orders) {
  const entries = await entriesOf(db, userId)
    .select(pointsLeft)
    .where('orderId', '=', anyOf(orders.map(({ id }) => id)))
    .where('type', 'in', ['order', 'review'])
    .where('status', '=', 'cleared')
    .execute();
  const ends = new Map(orders.map(({ id, until }) => [id, until]));
  return entries.map((entry) => ({ points: entry.pointsLeft, until: ends.get(entry.orderId) }));
}

/** Returning any counted order can cost a milestone, so each is safe once enough orders are. */
async function milestoneRisks(db, userId, orders) {
  const held = (await heldMilestones(db, userId)).filter(({ status }) => status === 'cleared');
  if (held.length === 0 || orders.length === 0) return [];
  const exceptIds = orders.map(({ id }) => id);
  const safeCount = await countOrders(db, userId, { upTo: held.at(-1).orders, exceptIds });
  const countedIds = await countedAmong(db, exceptIds);
  const counted = orders.filter(({ id }) => countedIds.includes(id));
  return held
    .filter((milestone) => milestone.orders > safeCount)
    .map(({ orders: needed, points }) => ({
      points,
      until: counted[needed - safeCount - 1]?.until ?? null,
    }));
}

async function referralRisks(db, { userId, now }) {
  const hasOpenReturn = (eb) =>
    eb.exists(openReturns(eb).whereRef('returnRequests.orderId', '=', 'orders.id'));
  const awards = await db
    .selectFrom('referrals')
    .innerJoin('orders', 'orders.id', 'referrals.orderId')
    .innerJoin('pointEntries as award', (join) =>
      join
        .onRef('award.userId', '=', 'referrerId')
        .on('award.onceKey', '=', sql`'referral:' || referrals.user_id`),
    )
    .select((eb) => ['award.points', 'deliveredAt', hasOpenReturn(eb).as('hasOpenReturn')])
    .where('referrerId', '=', userId)
    .where('referrals.status', '=', 'awarded')
    .where((eb) => eb.or([eb('deliveredAt', '>', windowStart(now)), hasOpenReturn(eb)]))
    .execute();
  return awards.map((award) => ({ points: award.points, until: riskEnd(award) }));
}

/** When this member's withdrawals can be paid, and what they wait for until then, if anything. */
export async function payoutWait(db, member) {
  const { userId, now } = member;
  if (member.suspension) return { payableAt: null, waitsFor: 'suspension' };
  const orders = await returnableOrders(db, member);
  const atRisk = [
    ...(await orderAndReviewRisks(db, userId, orders)),
    ...(await milestoneRisks(db, userId, orders)),
    ...(await referralRisks(db, member)),
  ];
  const payableAt = securedAt(member, 'queen', atRisk, now);
  if (!payableAt) return { payableAt, waitsFor: 'open_return' };
  return { payableAt, waitsFor: payableAt > now ? 'return_window' : null };
}
