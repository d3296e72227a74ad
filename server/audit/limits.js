// The two limits on what staff hand out, each as it stood when they acted.
import { GRANT_PERIOD_DAYS, MAX_STAFF_GRANT } from '../../rules/points.js';
import { RETURN_WINDOW_DAYS } from '../../rules/returns.js';
import { IS_EARNING, TERMS_HELD, TIERS_HELD, check, ofTerms } from './check.js';

const daysBefore = (instant, days) => `${instant} - interval '${days * 24} hours'`;

const grants = check({
  record: `'grant ' || id`,
  from: `(select * from point_entries where reason = 'staff_grant' and uncapped is not true) latest
    cross join lateral (
      select sum(points) as granted from point_entries recent
      where user_id = latest.user_id and type = 'campaign' and reason = 'staff_grant'
        and seq <= latest.seq and created_at > ${daysBefore('latest.created_at', GRANT_PERIOD_DAYS)}
        and not exists (select from point_entries
          where user_id = recent.user_id and reverses_id = recent.id and seq < latest.seq)
    ) period`,
  figures: {
    [`granted in ${GRANT_PERIOD_DAYS} days`]: ['granted', `least(granted, ${MAX_STAFF_GRANT})`],
  },
});

// A return that was rejected later is left out: when that happened is not recorded.
const COULD_GO_BACK = `(orders.delivered_at > ${daysBefore('paid_at', RETURN_WINDOW_DAYS)}
  or exists (select from return_requests request
    where request.order_id = orders.id and request.created_at < paid_at
      and (request.status in ('requested', 'approved') or request.entry_mark > paid_mark)))`;

const SAFE_ORDERS = `(select count(*) from orders
  where user_id = paid.user_id and delivered_at is not null and not ${COULD_GO_BACK})`;

/** The lifetime points at the payment, without each award that could go back or its reversals. */
const SAFE_POINTS = `
  select coalesce(sum(entry.points), 0) as safe
  from (select * from point_entries
    where user_id = paid.user_id and ${IS_EARNING} and clears_at <= paid_at and seq < paid_mark) entry
  join point_entries award
    on (award.user_id, award.id) = (entry.user_id, coalesce(entry.reverses_id, entry.id))
  left join referrals on referrals.user_id =
    case when award.type = 'referral' then split_part(award.once_key, ':', 2)::uuid end
  left join orders on orders.id = coalesce(referrals.order_id, award.order_id)
  where case when award.reason = 'milestone' then (award.facts ->> 'orders')::integer <= ${SAFE_ORDERS}
    else ${COULD_GO_BACK} is not true end`;

/** The lowest threshold since the shopper last became a Queen. */
const QUEEN_FROM = `
  select min(${ofTerms('tiers', 'queen', 'fromPoints')}) as needed
  from ${TIERS_HELD} spell join ${TERMS_HELD} terms on terms.since <= paid_at and terms.until >= spell.since
  where spell.user_id = paid.user_id and tier = 'queen' and paid_at between spell.since and spell.until`;

const payouts = check({
  record: `'withdrawal ' || id`,
  from: `(select *, updated_at as paid_at from withdrawals where paid_mark is not null) paid,
    lateral (${SAFE_POINTS}) points, lateral (${QUEEN_FROM}) threshold`,
  figures: {
    'paid to a Queen': ['needed is not null', 'true'],
    'points safe from returns when paid': ['safe', 'greatest(safe, needed)'],
  },
});

export const limitChecks = [grants, payouts];
