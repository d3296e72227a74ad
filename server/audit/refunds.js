import { POINTS_PER_AED } from '../../rules/points.js';
import { asAed, check } from './check.js';
import { BASE, ORDER_LINES, pointsOn } from './orders.js';

const REQUEST_LINES = `jsonb_to_recordset(request.items) as back ("productId" uuid, qty integer)`;

/** round(amount × refunded / subtotal), half-up, in whole fils so that no digit is dropped. */
const shareOf = (amount, refunded) =>
  `div(200 * (${amount}) * (${refunded}) + subtotal, 2 * subtotal) * 0.01`;

const moved = (amount) =>
  `${shareOf(amount, 'value_so_far')} - ${shareOf(amount, 'value_so_far - value')}`;

/** What the request itself posted: the rows between the order's last refund and its own marks. */
const ownEntries = (reason) => `from point_entries entry
  where (entry.user_id, entry.order_id, entry.reason) = (refund.user_id, refund.order_id, '${reason}')
    and entry.seq between entry_mark_before and refund.entry_mark`;

const REFUNDS = `(
  select request.*, subtotal, welcome_discount, delivery_fee, total, tier_multiplier, pay_method,
    value, weighted,
    (select sum("unitPrice" * qty * "campaignMultiplier") from ${ORDER_LINES})
      - sum(weighted) over so_far as weighted_kept,
    sum(value) over so_far as value_so_far,
    lag(entry_mark, 1, 0::bigint) over so_far as entry_mark_before
  from return_requests request
  join orders on orders.id = request.order_id
  cross join lateral (
    select sum("unitPrice" * back.qty) as value,
      sum("unitPrice" * back.qty * "campaignMultiplier") as weighted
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
      select greatest(0, bought_back.points - points_after.amount) / ${POINTS_PER_AED} as owed,
        wallet_after.amount + from_wallet as wallet,
        case when pay_method = 'card' or to_bank then ${moved(BASE)} else 0 end as payable) before`,
  figures: {
    'share to the payment': ['to_payment_aed', moved(BASE)],
    'share to the wallet': ['to_wallet_aed', moved(`subtotal - welcome_discount - ${BASE}`)],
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

export const refundChecks = [figures, units, boughtBack];
