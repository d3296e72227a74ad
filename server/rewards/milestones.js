import {
  MAX_MILESTONE_ORDERS,
  countsForMilestones,
  milestoneReached,
  milestonesLost,
  nextMilestone,
} from '../../rules/milestones.js';
import { OPEN_ORDER_STATUSES } from '../../rules/statuses.js';
import { STARTING_TIER } from '../../rules/tiers.js';
import { anyOf, literal } from '../db/helpers.js';
import { asPage, firstRows } from '../db/paging.js';
import { param, prepared } from '../db/prepared.js';
import { notify } from '../notifications/notify.js';
import { pointsLeft, postPending, voidPending } from './ledger.js';
import { isPhoneReused } from './members.js';

const ordersWithTerms = (db) =>
  db
    .selectFrom('orders')
    .select([
      'id',
      'seq',
      'items',
      'subtotal',
      'welcomeDiscount',
      'total',
      'deliveryFee',
      'tierMultiplier',
    ])
    .select(({ selectFrom }) =>
      selectFrom('terms').select('figures').whereRef('terms.id', '=', 'termsId').as('terms'),
    );

// Every cart of a Scout reads these three while there are milestones.

const openOrders = prepared((db) =>
  ordersWithTerms(db)
    .where('userId', '=', param('userId'))
    .where('status', 'in', OPEN_ORDER_STATUSES.map(literal)),
);

const deliveredOrders = prepared((db) => {
  const within = { userId: param('userId'), status: 'delivered' };
  return firstRows(ordersWithTerms(db), { cursor: param('cursor') }, within);
});

const milestoneEntries = prepared((db) =>
  db
    .selectFrom('pointEntries')
    .select(['id', 'type', 'status', 'points', 'multiplier', 'orderId', 'facts', pointsLeft])
    .where('userId', '=', param('userId'))
    .where('type', '=', literal('campaign'))
    .where('reason', '=', 'milestone')
    .where('status', '<>', 'void'),
);

const counted = (orders) => orders.filter((order) => countsForMilestones(order.terms, order));

export const countedAmong = async (db, orderIds) =>
  counted(await ordersWithTerms(db).where('id', '=', anyOf(orderIds)).execute()).map(
    ({ id }) => id,
  );

/** The shopper's delivered orders that count, less those in `exceptIds`. It stops past `upTo`. */
export async function countOrders(
  db,
  userId,
  { upTo = MAX_MILESTONE_ORDERS, exceptIds = [] } = {},
) {
  let count = 0;
  let cursor = Number.MAX_SAFE_INTEGER;
  while (cursor && count <= upTo) {
    const page = asPage(await deliveredOrders(db, { userId, cursor }));
    count += counted(page.items).filter(({ id }) => !exceptIds.includes(id)).length;
    cursor = page.nextCursor;
  }
  return count;
}

/** The entries of the milestones that are neither void nor reversed, each with its `orders`. */
export async function heldMilestones(db, userId) {
  return (await milestoneEntries(db, { userId }))
    .filter((entry) => entry.pointsLeft > 0)
    .map((entry) => ({ ...entry, entryId: entry.id, orders: entry.facts.orders }))
    .sort((a, b) => a.orders - b.orders);
}

const mayEarn = async (db, { userId, terms }, tier) =>
  tier === STARTING_TIER && terms.milestones.length > 0 && !(await isPhoneReused(db, userId));

/** Where a Scout stands on the milestones. Null for a shopper who can earn none. */
export async function milestoneProgress(db, member) {
  const { userId, tier, terms } = member;
  if (!(await mayEarn(db, member, tier))) return null;
  const progress = {
    countedOrders: await countOrders(db, userId),
    ordersOnTheWay: counted(await openOrders(db, { userId })).length,
    held: await heldMilestones(db, userId),
  };
  return { ...progress, next: nextMilestone(terms, progress) };
}

const tell = (trx, { userId, now }, code, { orders, points }, entryId) =>
  notify(trx, [{ userId, code, facts: { orders, points }, entryId, createdAt: now }]);

/** For an order being delivered. Its own `terms` say whether it counts, and those in force what it earns. */
export async function awardMilestone(trx, member, order, { terms, clearsAt }) {
  if (!(await mayEarn(trx, member, order.tier)) || !countsForMilestones(terms, order)) return;
  const milestone = milestoneReached(member.terms, {
    order,
    countedOrders: 1 + (await countOrders(trx, member.userId, { exceptIds: [order.id] })),
    held: await heldMilestones(trx, member.userId),
  });
  if (!milestone) return;
  const entry = await postPending(trx, member, {
    type: 'campaign',
    points: milestone.points,
    orderId: order.id,
    clearsAt,
    reason: 'milestone',
    facts: { orders: milestone.orders, orderNumber: order.seq },
  });
  await tell(trx, member, 'milestone_reached', milestone, entry.id);
}

/** The held milestones that the count has fallen below, once a refund is saved on its order. */
export async function unearnedMilestones(trx, { userId }) {
  const held = await heldMilestones(trx, userId);
  if (held.length === 0) return [];
  return milestonesLost(held, await countOrders(trx, userId, { upTo: held.at(-1).orders }));
}

export async function voidMilestone(trx, member, entry) {
  await voidPending(trx, member, entry, 'milestone_lost');
  await tell(trx, member, 'milestone_lost', entry, entry.id);
}
