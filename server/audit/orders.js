import { MAX_CAMPAIGN_MULTIPLIER } from '../../rules/points.js';
import { TIERS_HELD, check, ofTerms, ofTier, withTerms } from './check.js';

export const ORDER_LINES = `jsonb_to_recordset(orders.items) as line (
  "productId" uuid, "unitPrice" numeric, qty integer, "refundedQty" integer, "campaignMultiplier" numeric)`;

export const BASE = 'greatest(0, total - delivery_fee)';

/** The one floor. `weighted` is the sum of line values, each times its campaign multiplier. */
export const pointsOn = (weighted) => `div(${BASE} * tier_multiplier * (${weighted}), subtotal)`;

const ORDERS_WITH_SUMS = `orders cross join lateral (
  select sum("unitPrice" * qty) as list_value,
    sum("unitPrice" * qty * "campaignMultiplier") as weighted,
    sum("unitPrice" * (qty - "refundedQty") * "campaignMultiplier") as weighted_kept,
    bool_and("refundedQty" = qty) as nothing_kept,
    max("campaignMultiplier") as best_campaign
  from ${ORDER_LINES}) lines`;

const record = `'order ' || orders.seq`;
const member = 'orders.user_id';

const totals = check({
  record,
  member,
  from: `${ORDERS_WITH_SUMS} join users on users.id = orders.user_id ${withTerms('orders')}`,
  figures: {
    subtotal: ['subtotal', 'list_value'],
    'welcome discount': [
      'welcome_discount',
      `case when holds_welcome and not phone_reused
        then least(round(subtotal * ${ofTerms('welcomeDiscount', 'percent')} * 0.01, 2),
          ${ofTerms('welcomeDiscount', 'capAed')})
        else 0.00 end`,
    ],
    'delivery fee': [
      'delivery_fee',
      `case when subtotal >= ${ofTier('freeDeliveryFromAed', 'tier')} then 0.00 else delivery_fee end`,
    ],
    total: ['total', 'subtotal - welcome_discount + delivery_fee - wallet_used'],
    'paid by wallet alone': [`pay_method = 'wallet'`, 'total = 0'],
    'tier multiplier': ['tier_multiplier', ofTier('multiplier', 'tier')],
    'campaign multiplier': ['best_campaign', `least(best_campaign, ${MAX_CAMPAIGN_MULTIPLIER})`],
    points: ['points', pointsOn('weighted')],
    returned: [`status = 'returned'`, 'nothing_kept'],
    'has a delivery time': ['delivered_at is not null', `status in ('delivered', 'returned')`],
  },
});

const tiers = check({
  record,
  member,
  from: `(
    select orders.user_id, orders.seq, orders.tier, array_agg(held.tier) as held
    from orders left join ${TIERS_HELD} held
      on held.user_id = orders.user_id and orders.created_at between since and until
    group by orders.id) orders`,
  figures: { tier: ['tier', 'case when tier = any(held) then tier else held[1] end'] },
});

// Points that a closing account gave up were rightly earned, so they still count here.
const ledger = check({
  record: `'order ' || coalesce(orders.seq::text, posted.order_id::text, 'unknown')`,
  member: 'coalesce(orders.user_id, posted.user_id)',
  from: `(${ORDERS_WITH_SUMS})
    full join (
      select user_id, order_id,
        sum(points) filter (where type = 'order' and reason is null) as at_checkout,
        sum(points) filter (where status <> 'void' or void_reason = 'account_closed') as standing,
        max(multiplier) as multiplier
      from point_entries
      where type = 'order' or (type = 'reversal' and reason = 'items_returned')
      group by user_id, order_id
    ) posted on (posted.user_id, posted.order_id) = (orders.user_id, orders.id)`,
  figures: {
    'points posted at checkout': ['coalesce(at_checkout, 0)', 'coalesce(orders.points, 0)'],
    'points in the ledger': [
      'coalesce(standing, 0)',
      `case when orders.status <> 'cancelled' then ${pointsOn('weighted_kept')} else 0 end`,
    ],
    'multiplier in the ledger': ['coalesce(posted.multiplier, tier_multiplier)', 'tier_multiplier'],
  },
});

const clearing = check({
  record: `'entry ' || id`,
  from: `(
    select entry.user_id, entry.id, entry.clears_at, array_agg(delivered_at + interval '24 hours'
      * least(${ofTier('clearingDays', 'orders.tier')}, ${ofTier('clearingDays', 'held.tier')})) as due
    from point_entries entry
    join orders on orders.id = entry.order_id
    left join ${TIERS_HELD} held
      on held.user_id = orders.user_id and delivered_at between since and until
    where entry.type = 'order' and void_reason is distinct from 'items_unsupplied'
    group by entry.user_id, entry.id) entries`,
  figures: {
    'clearing time': ['clears_at', 'case when clears_at = any(due) then clears_at else due[1] end'],
  },
});

export const orderChecks = [totals, tiers, ledger, clearing];
