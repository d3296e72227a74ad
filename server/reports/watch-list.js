// Accounts that staff may want to look at. Nothing here acts on anyone.
import { sql } from 'kysely';
import { ONE_OFF_BONUSES, POINTS_PER_AED } from '../../rules/points.js';
import { inSnapshot, rowsOf } from './books.js';

const MAX_FINDINGS = 50;
const MAX_ACCOUNTS_NAMED = 12;

// Two accounts at one address are a household.
const FROM = { sharers: 3, referrals: 5, tiersLost: 2, returnedOrders: 3, reviews: 10 };

/** The entries of `types` that have not been reversed. */
const awards = (types) => sql`(
  select user_id, once_key, points from point_entries award
  where type in (${sql.join(types.map(sql.lit))}) and type <> 'order' and not exists (
    select from point_entries reversal
    where (reversal.user_id, reversal.reverses_id) = (award.user_id, award.id)))`;

const inAed = (points) => sql`coalesce(${points}, 0) / ${sql.lit(POINTS_PER_AED)}.0`;

/** The welcome gifts of the accounts in `user_ids`, and what their referrers got for them. */
const GIFTS = sql`(
  select sum(aed) from unnest(user_ids) member (id), lateral (
    select ${inAed(sql`points`)} as aed from ${awards(ONE_OFF_BONUSES)} gift where user_id = member.id
    union all
    select welcome_discount from orders
    where user_id = member.id and holds_welcome and status <> 'cancelled'
    union all
    select ${inAed(sql`points`)} from referrals join ${awards(['referral'])} award
      on (award.user_id, once_key) = (referrer_id, 'referral:' || referrals.user_id)
    where referrals.user_id = member.id) gifts)`;

// Saved addresses, and where each welcome discount was delivered, in case that one was deleted.
const PLACES = sql`
  select user_id, emirate, area, street, building, phone from addresses
  union all
  select user_id, place.* from orders, jsonb_to_record(address_snapshot)
    as place (emirate text, area text, street text, building text, phone text)
  where holds_welcome and status <> 'cancelled' and address_snapshot is not null`;

const ADDRESS = sql`translate(lower(emirate || area || street || building),
  '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹ ,.-/#،', '01234567890123456789')`;

const TRANSFERS = sql`(
  select user_id, iban, amount_aed from withdrawals where status <> 'rejected'
  union all
  select user_id, iban, payout_aed from return_requests where status <> 'rejected')`;

const sharing = (key) => sql`
  select user_ids, cardinality(user_ids), ${GIFTS} from (
    select array_agg(user_id order by user_id) as user_ids
    from (select distinct ${key} collate "C" as key, user_id from places) held
    where key is not null group by key having count(*) >= ${FROM.sharers}) sharers`;

/** For each reason, the rows (accounts, how many of whatever it counts, AED at stake). */
const FINDINGS = {
  shared_address: sharing(ADDRESS),
  shared_phone: sharing(sql`phone`),
  shared_iban: sql`
    select array_agg(distinct user_id), count(distinct user_id), sum(amount_aed)
    from ${TRANSFERS} transfers where iban is not null
    group by iban having count(distinct user_id) > 1`,
  many_referrals: sql`
    select array[referrer_id], count(*),
      (select ${inAed(sql`sum(points)`)} from ${awards(['referral'])} award where user_id = referrer_id)
    from referrals group by referrer_id having count(*) >= ${FROM.referrals}`,
  tier_lost: sql`
    select array[change.user_id], count(*), (
      select ${inAed(sql`-sum(points)`)} from point_entries
      where user_id = change.user_id and reason = 'items_returned' and type = 'reversal')
    from tier_changes change
    join point_entries entry on (entry.user_id, entry.id) = (change.user_id, entry_id)
    where cause = 'reversal' and entry.order_id is not null
    group by change.user_id having count(*) >= ${FROM.tiersLost}`,
  mostly_returns: sql`
    select array[user_id], returned, refunded from (
      select user_id, count(distinct order_id) as returned,
        sum(to_payment_aed + to_wallet_aed) as refunded
      from return_requests where status = 'refunded' and kind = 'shopper'
      group by user_id having count(distinct order_id) >= ${FROM.returnedOrders}) refunds
    where refunded * 2 > (
      select sum(total + wallet_used) from orders
      where user_id = refunds.user_id and delivered_at is not null)`,
  mostly_reviews: sql`
    select array[user_id], reviews, ${inAed(sql`earned`)} from (
      select user_id, count(*) as reviews, sum(points) as earned from ${awards(['review'])} award
      group by user_id having count(*) >= ${FROM.reviews}) reviewers
    where earned > (
      select coalesce(sum(points), 0) from orders
      where user_id = reviewers.user_id and status = 'delivered')`,
};

export const WATCH_REASONS = Object.keys(FINDINGS);

const everyFinding = Object.entries(FINDINGS).map(
  ([reason, rows]) =>
    sql`select ${sql.lit(reason)} as reason, * from (${rows}) found (user_ids, count, aed)`,
);

/** One item for each account or group, with most at stake first. Reasons may overlap, so it is their largest. */
const WATCH_LIST = sql`
  with places as (${PLACES})
  select md5(user_ids::text) as id, stake_aed, reasons, cardinality(user_ids) as account_count, (
    select jsonb_agg(account) from (
      select id, name, phone, email, suspension is not null as suspended
      from users join reward_accounts on user_id = id
      where id = any(user_ids) and not closed order by id limit ${MAX_ACCOUNTS_NAMED}) account
  ) as accounts
  from (
    select user_ids, round(coalesce(max(aed), 0), 2) as stake_aed,
      jsonb_agg(distinct jsonb_build_object('reason', reason, 'count', count)) as reasons
    from (${sql.join(everyFinding, sql` union all `)}) findings
    where exists (select from users where id = any(user_ids) and deleted_at is null)
    group by user_ids order by stake_aed desc, user_ids limit ${MAX_FINDINGS}) listed
  order by stake_aed desc, user_ids`;

export const listAccountsToWatch = (db) => inSnapshot(db, (trx) => rowsOf(trx, WATCH_LIST));
