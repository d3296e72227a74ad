import { BONUS_TYPES, MAX_STAFF_GRANT, ONE_OFF_BONUSES } from '../../rules/points.js';
import { TERMS_HELD, check, listed, ofTerms, withTerms } from './check.js';
import { ORDER_LINES } from './orders.js';

const BONUSES = listed(BONUS_TYPES);

/** Entries of `types`, each with what is left of it, and with what staff did not take back. */
export const awards = (types) => `(
  select award.*, award.points + coalesce(reversed.points, 0) as standing,
    case when by_staff or void_reason = 'bonus_reversed' then 0 else award.points end as allowed
  from point_entries award
  left join (
    select user_id, reverses_id as id, sum(points) as points,
      bool_or(reason = 'bonus_reversed') as by_staff
    from point_entries where type = 'reversal' group by 1, 2
  ) reversed using (user_id, id)
  where type in (${types})) award`;

/** The points of an award that is missing: none if terms that applied at that instant gave none. */
const owedAt = (type, instant) => `(
  select nullif(min(${ofTerms('bonuses', type)}), 0) from ${TERMS_HELD} held
  where ${instant} between since and until)`;

const amounts = check({
  record: `type || ' entry ' || id`,
  from: `(
      select * from point_entries where type in (${BONUSES}) or reason = 'staff_grant'
    ) awards ${withTerms('awards')}`,
  figures: {
    points: [
      'points',
      `coalesce((figures -> 'bonuses' ->> type)::bigint,
        greatest(1, least(points, ${MAX_STAFF_GRANT})))`,
    ],
  },
});

const datedTerms = check({
  record: 'record',
  from: `(
      select user_id, 'order ' || seq as record, terms_id, created_at from orders
      union all
      select user_id, type || ' entry ' || id, terms_id, created_at from point_entries
      where type <> 'order'
    ) dated left join ${TERMS_HELD} held on held.id = terms_id`,
  figures: { 'its terms applied': ['coalesce(created_at between since and until, false)', 'true'] },
});

const oneOffs = check({
  record: `type || ' entry ' || award.id`,
  from: `${awards(listed(ONE_OFF_BONUSES))} join users on users.id = award.user_id`,
  figures: { 'points kept': ['standing', 'case when phone_reused then 0 else allowed end'] },
});

// Only an order's points are reversed in part, and orders.js checks those.
const reversals = check({
  record: `'reversal entry ' || reversal.id`,
  member: 'reversal.user_id',
  from: `(select * from point_entries where type = 'reversal') reversal
    left join point_entries original
      on (original.user_id, original.id) = (reversal.user_id, reversal.reverses_id)
      and original.status = 'cleared' and original.type in (${BONUSES}, 'campaign', 'order')`,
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
        reviews.created_at as written_at,
        (select "refundedQty" < qty and delivered_at is not null
          from ${ORDER_LINES} where "productId" = product_id) as is_kept
      from reviews join orders on orders.id = order_id
    ) reviews
    full join ${awards(`'review'`)} using (user_id, once_key)`,
  figures: {
    'points kept': [
      'standing',
      `case when award.id is null then ${owedAt('review', 'written_at')}
        when is_kept then allowed when not is_kept then 0 end`,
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
        when phone_reused or referrer_suspended or referrer_left_at < first_delivery then 'ineligible'
        when referrer_left_at = first_delivery and award.id is null then 'ineligible'
        when order_status = 'returned' or allowed = 0 then 'reversed' else 'awarded' end`,
    ],
    'points kept': [
      'standing',
      `case when referral.status in ('awarded', 'reversed') and award.id is null
          then ${owedAt('referral', 'first_delivery')}
        when referral.status = 'awarded' then points when referral.status = 'reversed' then 0 end`,
    ],
  },
});

export const awardChecks = [amounts, datedTerms, oneOffs, reversals, reviews, referrals];
