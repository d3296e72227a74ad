import { POINTS_PER_AED } from '../../rules/points.js';
import { asAed, check, listed } from './check.js';
import { BASE, ORDER_LINES, pointsOn } from './orders.js';

const REQUEST_LINES = `jsonb_to_recordset(request.items) as back ("productId" uuid, qty integer)`;

/** round(amount × refunded / subtotal), half-up, in whole fils so that no digit is dropped. */
const shareOf = (amount, refunded) =>
  `div(200 * (${amount}) * (${refunded}) + subtotal, 2 * subtotal) * 0.01`;

const moved = (amount) =>
  `${shareOf(amount, 'value_so_far')} - ${shareOf(amount, 'value_so_far - value')}`;

/** What the request itself posted: the rows between the shopper's last refund and its own mark. */
const ownEntries = (...reasons) => `from point_entries entry
  where entry.user_id = refund.user_id and entry.reason in (${listed(reasons)})
    and entry.seq between entry_mark_before and refund.entry_mark`;

const FEE_TO_PAYMENT = 'least(delivery_fee_aed, total)';
const TO_PAYMENT = `${moved(BASE)} + ${FEE_TO_PAYMENT}`;

const REFUNDS = `(
  select request.*, subtotal, welcome_discount, delivery_fee, total, tier_multiplier, pay_method,
    value, weighted,
    (select sum("unitPrice" * qty * "campaignMultiplier") from ${ORDER_LINES})
      - sum(weighted) over so_far as weighted_kept,
    sum(value) over so_far as value_so_far,
    lag(entry_mark, 1, 0::bigint) over (partition by request.user_id order by entry_mark)
      as entry_mark_before
  from return_requests request
  join orders on orders.id = request.order_id
  cross join lateral (
    select coalesce(sum("unitPrice" * back.qty), 0) as value,
      coalesce(sum("unitPrice" * back.qty * "campaignMultiplier"), 0) as weighted
    from ${REQUEST_LINES} join ${ORDER_LINES} using ("productId")) returned
  where request.status = 'refunded'
  window so_far as (partition by order_id order by entry_mark)) refund`;

/** A ledger's running total at each refund, found by merging the refunds into it. */
const totalAtRefund = (rows, time, mark) => `(
  select id, amount from (
    select id, sum(amount) over (partition by user_id order by at, seq) as amount from (
      select null::uuid, ${rows}
      union all
      select id, user_id, 0, ${time}, ${mark} from return_requests where status = 'refunded'
    ) merged (id, user_id, amount, at, seq)
  ) totals where id is not null)`;

const HAS_REFUNDS = `user_id in (select user_id from return_requests where status = 'refunded')`;
const POINTS_AFTER = totalAtRefund(
  `user_id, points, clears_at, seq from point_entries where status = 'cleared' and ${HAS_REFUNDS}`,
  'refunded_at',
  'entry_mark',
);
const WALLET_AFTER = totalAtRefund(
  `user_id, amount_aed, 0, seq from wallet_transactions where ${HAS_REFUNDS}`,
  '0',
  'wallet_mark',
);

const figures = check({
  record: `'return ' || refund.id`,
  member: 'refund.user_id',
  from: `${REFUNDS}
    join ${POINTS_AFTER} points_after using (id)
    join ${WALLET_AFTER} wallet_after using (id)
    cross join lateral (
      select coalesce(sum(points), 0) as points,
        coalesce(sum((facts ->> 'fromWalletAed')::numeric), 0) as from_wallet
      ${ownEntries('shortfall')}) bought_back
    cross join lateral (
      select -coalesce(sum(points), 0) as points ${ownEntries('reviewed_item_returned')}) reviews
    cross join lateral (
      select -coalesce(sum(points), 0) as points
      ${ownEntries('items_returned', 'reviewed_item_returned', 'milestone_lost')}) reversed
    cross join lateral (
      select least(greatest(0, bought_back.points - points_after.amount), points_reversed)
          / ${POINTS_PER_AED} as owed,
        wallet_after.amount + from_wallet as wallet,
        case when pay_method = 'card' or to_bank then ${TO_PAYMENT} else 0 end as payable) before`,
  figures: {
    'share to the payment': ['to_payment_aed', TO_PAYMENT],
    'share to the wallet': [
      'to_wallet_aed',
      `${moved(`subtotal - welcome_discount - ${BASE}`)} + delivery_fee_aed - ${FEE_TO_PAYMENT}`,
    ],
    'delivery fee': [
      'delivery_fee_aed',
      'case when delivery_fee_aed > 0 then delivery_fee else 0 end',
    ],
    uncollected: ['uncollected', `kind = 'unsupplied' and pay_method = 'cod'`],
    'points reversed': [
      'points_reversed',
      'case when points_reversed is not null then reversed.points end',
    ],
    'points lost': [
      'points_lost',
      `${pointsOn('weighted_kept + weighted')} - ${pointsOn('weighted_kept')} + reviews.points`,
    ],
    shortfall: ['shortfall_aed', asAed('least(owed, wallet + payable)')],
    'shortfall from the wallet': [asAed('from_wallet'), asAed('least(owed, wallet)')],
    'points bought back': ['bought_back.points', `round(shortfall_aed * ${POINTS_PER_AED})`],
    payout: ['payout_aed', asAed('greatest(0, payable - greatest(0, owed - wallet))')],
  },
});

const units = check({
  record: `'order ' || seq || ', product ' || "productId"`,
  member: 'coalesce(ordered.user_id, claimed.user_id)',
  from: `(
      select user_id, seq, line.* from orders cross join ${ORDER_LINES}
      where "refundedQty" <> 0 or id in (select order_id from return_requests)
    ) ordered
    full join (
      select request.user_id, orders.seq, "productId", sum(qty) as units,
        sum(qty) filter (where request.status = 'refunded') as refunded
      from return_requests request
      join orders on orders.id = request.order_id
      cross join ${REQUEST_LINES}
      where request.status <> 'rejected' group by 1, 2, 3
    ) claimed using (seq, "productId")`,
  figures: {
    'units refunded': ['"refundedQty"', 'coalesce(refunded, 0)'],
    'units in returns': ['coalesce(units, 0)', 'least(coalesce(units, 0), coalesce(qty, 0))'],
  },
});

const boughtBack = check({
  record: `'shortfalls of order ' || coalesce(order_id::text, 'unknown')`,
  from: `(
      select user_id, order_id, sum(points) as points from point_entries
      where reason = 'shortfall' group by 1, 2
    ) posted
    left join (
      select user_id, order_id, sum(shortfall_aed) as aed from return_requests group by 1, 2
    ) kept_back using (user_id, order_id)`,
  figures: { points: ['points', `round(coalesce(aed, 0) * ${POINTS_PER_AED})`] },
});

const cash = check({
  record: `'order ' || seq`,
  from: `orders left join (
      select order_id as id, sum(to_payment_aed) as taken_off from return_requests
      where uncollected group by 1
    ) refunds using (id)`,
  figures: { 'cash not collected': ['uncollected_aed', asAed('taken_off')] },
});

/** The wallet credit that refunds and cancellations call for, as rows of (user_id, order_id, amount). */
export const WALLET_REFUNDS = `
  select user_id, id as order_id, wallet_used as amount from orders
  where wallet_used > 0 and status = 'cancelled'
  union all
  select request.user_id, order_id, to_wallet_aed
    + case when pay_method = 'card' or to_bank or uncollected then 0 else to_payment_aed end
  from return_requests request join orders on orders.id = order_id
  where request.status = 'refunded' and orders.status <> 'cancelled'`;

export const refundChecks = [figures, units, boughtBack, cash];
