import { sql } from 'kysely';
import { POINTS_KIND, rowsOf } from '../books.js';

const SHOPPERS_PER_BATCH = 100;

const ms = (time) => sql`floor(date_part('epoch', ${sql.ref(time)}) * 1000 + 0.5)::bigint`;

const listOf = (rows) => sql`coalesce((select json_agg(listed) from (${rows}) listed), '[]')`;

const REFUNDS = sql`
  select ${ms('refundedAt')} as at, entry_mark as mark, items from return_requests
  where order_id = orders.id and status = 'refunded' order by entry_mark`;

const ITEMS = sql`
  select * from jsonb_to_recordset(items) as item (
    "productId" text, "unitPrice" text, qty int, "refundedQty" int, "campaignMultiplier" numeric)`;

// A cancelled order leaves nothing behind: its points were void, and its discount went back.
// One from before waived fees were kept is taken to have saved today's `deliveryFeeAed`.
const ordersOf = (deliveryFeeAed) => sql`
  select ${ms('createdAt')} as "placedAt", placed_mark as "placedMark",
    ${ms('deliveredAt')} as "deliveredAt", delivered_mark as "deliveredMark",
    terms_id as "termsId", tier, holds_welcome as "holdsWelcome", wallet_used::text as "walletUsed",
    welcome_discount::text as "welcomeDiscount", delivery_fee::text as "deliveryFee",
    coalesce(nullif(delivery_fee, 0), waived_delivery_aed, ${deliveryFeeAed})::text as "usualFeeAed",
    ${listOf(ITEMS)} as items, ${listOf(REFUNDS)} as refunds
  from orders where user_id = account.user_id and status <> 'cancelled'`;

const EARNINGS = sql`(
  select entry.*, coalesce(original.kind, ${POINTS_KIND}) as kind, original.milestone_orders
  from point_entries entry left join lateral (
    select ${POINTS_KIND} as kind, facts -> 'orders' as milestone_orders from point_entries
    where (user_id, id) = (entry.user_id, entry.reverses_id) and entry.reverses_id is not null
    offset 0) original on true
  where user_id = account.user_id and status <> 'void' and type not in ('redeem', 'withdraw'))`;

// What follows from orders is worked out again, so only bonuses and their reversals are read.
const LEDGER = sql`
  select coalesce(json_agg(json_build_object('kind', kind, 'points', points,
      'cleared', status = 'cleared')), '[]') as awards,
    coalesce(json_agg(json_build_object('id', id, 'kind', kind, 'points', points,
      'at', ${ms('createdAt')}, 'mark', seq, 'reversesId', reverses_id,
      'milestoneOrders', milestone_orders))
      filter (where kind not in ('order', 'milestone') or reason = 'bonus_reversed'), '[]') as entries
  from ${EARNINGS} earnings`;

// Staff took these back while they were pending, at some point after the delivery that earned them.
const VOIDED_MILESTONES = sql`
  select ${ms('voidedAt')} as at, facts -> 'orders' as "milestoneOrders",
    (select delivered_mark + 0.5 from orders where id = order_id) as mark
  from point_entries
  where user_id = account.user_id and status = 'void' and void_reason = 'bonus_reversed'`;

/**
 * The histories of the shoppers that come `after` an id, as JSON text, with their `count` and the
 * `lastId`. It is one statement, so each history is whole.
 */
export async function readHistories(db, after, deliveryFeeAed) {
  const [batch] = await rowsOf(
    db,
    sql`select count(*), max(id::text) as last_id, json_agg(history)::text as json from (
      select account.user_id as id, tier, lifetime_points as "lifetimePoints",
        ${ms('nextClearsAt')} as "nextClearsAt", phone_reused as "phoneReused",
        ${ms('deletedAt')} as "closedAt", ${listOf(ordersOf(deliveryFeeAed))} as orders, ledger.*,
        ${listOf(VOIDED_MILESTONES)} as "voidedMilestones"
      from (
        select * from reward_accounts where user_id > ${after}
        order by user_id limit ${sql.lit(SHOPPERS_PER_BATCH)}) account
      join users on users.id = account.user_id
      cross join lateral (${LEDGER}) ledger) history`,
  );
  return { ...batch, isLast: batch.count < SHOPPERS_PER_BATCH };
}
