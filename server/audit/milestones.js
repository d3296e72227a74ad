import { STARTING_TIER } from '../../rules/tiers.js';
import { awards } from './awards.js';
import { TERMS_HELD, check, ofTerms, withTerms } from './check.js';
import { BASE, ORDER_LINES } from './orders.js';

const MILESTONES = `(
  select *, (facts ->> 'orders')::integer as number,
    status <> 'void' and standing > 0 as is_held
  from ${awards(`'campaign'`)} where reason = 'milestone')`;

const pointsIn = (figures, number) => `(
  select points from jsonb_to_recordset(${figures} -> 'milestones') as one (orders integer, points bigint)
  where orders = ${number})`;

/** Each delivered order that counts today. A shop that never had milestones skips the work. */
const COUNTED = `(
  select orders.user_id, orders.id, tier, delivered_at
  from orders ${withTerms('orders')}
  cross join lateral (select sum("unitPrice" * "refundedQty") as returned from ${ORDER_LINES}) lines
  where status = 'delivered' and ${BASE} - div(200 * ${BASE} * returned + subtotal, 2 * subtotal) * 0.01
    >= ${ofTerms('milestoneMinimumAed')}
    and exists (select from terms where figures -> 'milestones' <> '[]'))`;

const entries = check({
  record: `'milestone entry ' || milestone.id`,
  member: 'milestone.user_id',
  from: `${MILESTONES} milestone ${withTerms('milestone')}
    join users on users.id = milestone.user_id
    left join orders on (orders.user_id, orders.id) = (milestone.user_id, milestone.order_id)
    left join point_entries own on (own.user_id, own.order_id, own.type) = (orders.user_id, orders.id, 'order')
      and own.status <> 'void'`,
  figures: {
    points: ['milestone.points', pointsIn('figures', 'number')],
    'tier of its order': ['orders.tier', `'${STARTING_TIER}'`],
    'number was used before': ['phone_reused', 'false'],
    time: ['milestone.created_at', 'orders.delivered_at'],
    'clearing time': ['milestone.clears_at', 'coalesce(own.clears_at, milestone.clears_at)'],
  },
});

const held = check({
  record: `'milestone of order number ' || number`,
  from: `(
      select user_id, number, count(*) as times from ${MILESTONES} milestone where is_held group by 1, 2
    ) held
    left join (select user_id, count(*) as counted from ${COUNTED} counted group by 1) counts
    using (user_id)`,
  figures: { 'times held': ['times', 'case when counted >= number then 1 else 0 end'] },
});

// With no refund after a delivery, an order's place in the count is still the one that it had.
const missing = check({
  record: `'milestone of order ' || placed.id`,
  member: 'placed.user_id',
  from: `(
      select *, row_number() over (partition by user_id order by delivered_at) as place,
        count(*) over (partition by user_id, delivered_at) as at_that_instant
      from ${COUNTED} counted
      where not exists (select from return_requests where user_id = counted.user_id and status = 'refunded')
        and not exists (select from users where id = counted.user_id and phone_reused)
    ) placed
    join ${TERMS_HELD} terms on delivered_at > since and delivered_at < until
      and tier = '${STARTING_TIER}' and at_that_instant = 1
    left join ${MILESTONES} milestone
      on (milestone.user_id, milestone.order_id) = (placed.user_id, placed.id)`,
  figures: { points: ['milestone.points', pointsIn('terms.figures', 'place')] },
});

export const milestoneChecks = [entries, held, missing];
