// A withdrawal is paid only to a shopper who would be a Queen without the points that a return could
// still take back. Otherwise a large order, returned, would turn the welcome gifts into cash.
import { sql } from 'kysely';
import { ONE_OFF_BONUSES } from '../../rules/points.js';
import { RETURN_WINDOW_DAYS, returnDeadline } from '../../rules/returns.js';
import { securedAt, thresholdFor } from '../../rules/standing.js';
import { RETURN_STEPS, openStatuses } from '../../rules/statuses.js';
import { daysAfter } from '../../rules/time.js';
import { probeEach } from '../db/helpers.js';
import { firstRows } from '../db/paging.js';
import { pointsLeft } from './ledger.js';
import { countOrders, countedAmong, heldMilestones } from './milestones.js';

const EARLY_ENTRIES = 200;

const openReturns = (db) =>
  db
    .selectFrom('returnRequests')
    .select('orderId')
    .where('returnRequests.status', 'in', openStatuses(RETURN_STEPS));

const windowStart = (now) => daysAfter(now, -RETURN_WINDOW_DAYS);

// Both are about a row of `orders`.
const hasOpenReturn = (eb) =>
  eb.exists(openReturns(eb).whereRef('returnRequests.orderId', '=', 'orders.id').offset(0));
const canGoBack = (now) => (eb) => eb('deliveredAt', '>', windowStart(now)).or(hasOpenReturn(eb));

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
  const ends = new Map(orders.map(({ id, until }) => [id, until]));
  const entries = await probeEach(db, [...ends.keys()], 'uuid', (orderId) =>
    db
      .selectFrom('pointEntries')
      .select(['orderId', pointsLeft])
      .where('userId', '=', userId)
      .where('orderId', '=', orderId)
      .where('type', 'in', ['order', 'review'])
      .where('status', '=', 'cleared'),
  ).execute();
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
    .where(canGoBack(now))
    .execute();
  return awards.map((award) => ({ points: award.points, until: riskEnd(award) }));
}

/** Every point that a return could still take back, as [{points, until}]. */
export async function pointsAtRisk(db, member) {
  const orders = await returnableOrders(db, member);
  return [
    ...(await orderAndReviewRisks(db, member.userId, orders)),
    ...(await milestoneRisks(db, member.userId, orders)),
    ...(await referralRisks(db, member)),
  ];
}

/** Some of the points that no return can take back: gifts and old orders early in the ledger. */
export async function earlySafePoints(db, { userId, now }) {
  const early = firstRows(
    db.selectFrom('pointEntries').selectAll(),
    { oldestFirst: true, limit: EARLY_ENTRIES },
    { userId },
  );
  const isOrderKept = (eb) =>
    eb
      .selectFrom('orders')
      .select((order) => order.not(canGoBack(now)(order)).as('kept'))
      .whereRef('orders.id', '=', 'pointEntries.orderId');
  const safe = await db
    .selectFrom(early.as('pointEntries'))
    .select(pointsLeft)
    .where('status', '=', 'cleared')
    .where((eb) =>
      eb.or([
        eb('type', 'in', ONE_OFF_BONUSES),
        eb('reason', '=', 'staff_grant'),
        eb('type', 'in', ['order', 'review']).and(isOrderKept(eb)),
      ]),
    )
    .execute();
  return safe.reduce((total, entry) => total + entry.pointsLeft, 0);
}

/** When this member's withdrawals can be paid, and what they wait for until then, if anything. */
export async function payoutWait(db, member) {
  const { now } = member;
  if (member.suspension) return { payableAt: null, waitsFor: 'suspension' };
  // A Queen of long standing is one on her early points alone, however much she has bought lately.
  const payableAt =
    (await earlySafePoints(db, member)) >= thresholdFor(member, 'queen')
      ? now
      : securedAt(member, 'queen', await pointsAtRisk(db, member), now);
  if (!payableAt) return { payableAt, waitsFor: 'open_return' };
  return { payableAt, waitsFor: payableAt > now ? 'return_window' : null };
}
