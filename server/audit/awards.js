import { BONUS_POINTS, MAX_STAFF_GRANT, ONE_OFF_BONUSES } from '../../rules/points.js';
import { check, listed } from './check.js';
import { ORDER_LINES } from './orders.js';

const BONUS_TYPES = listed(Object.keys(BONUS_POINTS));
const BONUS = `case type ${Object.entries(BONUS_POINTS)
  .map(([type, points]) => `when '${type}' then ${points}`)
  .join(' ')} end`;

/** Entries of `types`, each with what is left of it after its reversals. */
const awards = (types) => `(
  select award.*, award.points + coalesce(reversed.points, 0) as standing
  from point_entries award
  left join (
    select user_id, reverses_id as id, sum(points) as points from point_entries
    where type = 'reversal' group by 1, 2
  ) reversed using (user_id, id)
  where type in (${types})) award`;

const amounts = check({
  record: `type || ' entry ' || id`,
  from: `(select * from point_entries where type in (${BONUS_TYPES}, 'campaign')) awards`,
  figures: {
    points: ['points', `coalesce(${BONUS}, greatest(1, least(points, ${MAX_STAFF_GRANT})))`],
  },
});

const oneOffs = check({
  record: `type || ' entry ' || award.id`,
  from: `${awards(listed(ONE_OFF_BONUSES))} join users on users.id = award.user_id`,
  figures: { 'points kept': ['standing', 'case when phone_reused then 0 else points end'] },
});

// Only an order's points are reversed in part, and orders.js checks those.
const reversals = check({
  record: `'reversal entry ' || reversal.id`,
  member: 'reversal.user_id',
  from: `(select * from point_entries where type = 'reversal') reversal
    left join point_entries original
      on (original.user_id, original.id) = (reversal.user_id, reversal.reverses_id)
      and original.status = 'cleared' and original.type in (${BONUS_TYPES}, 'campaign', 'order')`,
  figures: {
    points: [
      'reversal.points',
      `case when original.type = 'order' and reversal.reason = 'items_returned'
        then -abs(reversal.points) when original.type <> 'order' then -original.points end`,
    ],
    'is marked as the only one': [
      `coalesce(reversal.once_key = 'reversal:' || original.id, false)`,
      `coalesce(original.type <> 'order', false)`,
    ],
  },
});

const reviews = check({
  record: `'award for ' || once_key`,
  from: `(
      select reviews.user_id, 'review:' || order_id || ':' || product_id as once_key,
        (select "refundedQty" < qty and delivered_at is not null
          from ${ORDER_LINES} where "productId" = product_id) as is_kept
      from reviews join orders on orders.id = order_id
    ) reviews
    full join ${awards(`'review'`)} using (user_id, once_key)`,
  figures: {
    'points kept': [
      'standing',
      `case when is_kept then ${BONUS_POINTS.review} when not is_kept then 0 end`,
    ],
  },
});

const REFERRALS = `(
  select referrals.*, friend.phone_reused, referrer.deleted_at as referrer_left_at,
    earning.status as order_status, earning.delivered_at, first_delivery
  from referrals
  join users friend on friend.id = referrals.user_id
  join users referrer on referrer.id = referrer_id
  left join orders earning on (earning.user_id, earning.id) = (referrals.user_id, order_id)
  left join (
    select user_id, min(delivered_at) as first_delivery from orders group by user_id
  ) deliveries on deliveries.user_id = referrals.user_id) referral`;

const referrals = check({
  record: `'referral of ' || coalesce(referral.user_id::text, once_key)`,
  member: 'coalesce(referrer_id, award.user_id)',
  from: `${REFERRALS} full join ${awards(`'referral'`)}
    on (award.user_id, once_key) = (referrer_id, 'referral:' || referral.user_id)`,
  figures: {
    'delivery of its order': ['delivered_at', 'first_delivery'],
    status: [
      'referral.status',
      `case when referral.user_id is null then null
        when first_delivery is null then 'joined'
        when phone_reused or referrer_left_at < first_delivery then 'ineligible'
        when referrer_left_at = first_delivery and award.id is null then 'ineligible'
        when order_status = 'returned' then 'reversed' else 'awarded' end`,
    ],
    'points kept': [
      'standing',
      `case referral.status when 'awarded' then ${BONUS_POINTS.referral} when 'reversed' then 0 end`,
    ],
  },
});

export const awardChecks = [amounts, oneOffs, reversals, reviews, referrals];
