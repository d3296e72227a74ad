// A tier depends on the thresholds since it was reached, so the history is proved step by step:
// given the saved tier before each event, the saved tier after it must be the right one.
import { STARTING_TIER, TIER_NAMES } from '../../rules/tiers.js';
import { IS_EARNING, TERMS_HELD, check, ofTerms } from './check.js';

const HIGHER_TIERS = TIER_NAMES.slice(1);
const RANKS = `array['${TIER_NAMES.join(`', '`)}']`;
const each = (column) => HIGHER_TIERS.map(column).join(', ');

/** What can move a tier: joining, each earning that cleared, and each start of terms since joining. */
const EVENTS = `
  select id as user_id, 'joined' as cause, id as cause_id, 0 as points, created_at as at,
    -1 as mark, null::uuid as terms_id
  from users
  union all
  select user_id, type, id, points, clears_at, seq, null from point_entries where ${IS_EARNING}
  union all
  select account.user_id, 'terms', held.id, 0, held.since, held.entry_mark, held.id
  from reward_accounts account
  join ${TERMS_HELD} settled on settled.id = account.terms_id
  join ${TERMS_HELD} held on (held.since, held.entry_mark) <= (settled.since, settled.entry_mark)`;

const IN_ORDER = 'order by at, mark';

/** Each event with the lifetime points, the terms and the saved tier after it. */
const SAVED = `(
  select events.*, saved.from_tier, saved.to_tier, saved.cause as saved_cause,
    saved.lifetime_points as saved_lifetime, saved.created_at as saved_at,
    sum(points) over so_far as lifetime,
    count(events.terms_id) over so_far as terms_number,
    coalesce(max(saved.seq * 10 + array_position(${RANKS}, to_tier)) over so_far % 10, 1) as rank,
    row_number() over so_far = count(*) over (partition by events.user_id) as is_last
  from (${EVENTS}) events
  left join tier_changes saved on (saved.user_id, coalesce(entry_id, saved.terms_id, saved.user_id))
    = (events.user_id, cause_id)
  window so_far as (partition by events.user_id ${IN_ORDER} rows unbounded preceding))`;

// A spell in a tier ends with the first event after which it is not held.
const SPELLS = `(
  select saved.*, lag(rank, 1, 1::bigint) over so_far as rank_before,
    ${each((tier) => `${tier}_from`)},
    ${each((tier, index) => `count(*) filter (where rank <= ${index + 1}) over earlier as ${tier}_spell`)}
  from ${SAVED} saved
  join (
    select row_number() over (order by since, entry_mark) as terms_number,
      ${each((tier) => `${ofTerms('tiers', tier, 'fromPoints')}::bigint as ${tier}_from`)}
    from ${TERMS_HELD} held) thresholds using (terms_number)
  window so_far as (partition by user_id ${IN_ORDER}),
    earlier as (so_far rows between unbounded preceding and 1 preceding))`;

const WITH_THRESHOLDS = `(
  select *, ${each(
    (tier) =>
      `min(${tier}_from) over (partition by user_id, ${tier}_spell ${IN_ORDER}) as ${tier}_needed`,
  )}
  from ${SPELLS} spells)`;

const RIGHT_TIER = `case ${HIGHER_TIERS.toReversed()
  .map((tier) => `when lifetime >= ${tier}_needed then '${tier}'`)
  .join(' ')} else '${STARTING_TIER}' end`;

const KEPT_THRESHOLDS = `jsonb_strip_nulls(jsonb_build_object(${each(
  (tier) =>
    `'${tier}', case when ${tier}_needed <= lifetime and ${tier}_needed < ${tier}_from then ${tier}_needed end`,
)}))`;

const ifChanged = (value) =>
  `case when cause = 'joined' or right_tier <> tier_before then ${value} end`;

const atTheEnd = (...figures) => figures.map((figure) => `case when is_last then ${figure} end`);

const history = check({
  record: `'tier after ' || cause || ' ' || cause_id`,
  from: `(
      select *, ${RIGHT_TIER} as right_tier, (${RANKS})[rank_before] as tier_before
      from ${WITH_THRESHOLDS} events
    ) events
    join (select user_id, tier, kept_thresholds from reward_accounts) account using (user_id)`,
  figures: {
    from: ['from_tier', ifChanged(`case when cause <> 'joined' then tier_before end`)],
    to: ['to_tier', ifChanged('right_tier')],
    cause: ['saved_cause', ifChanged('cause')],
    'lifetime points': ['saved_lifetime', ifChanged('lifetime')],
    time: ['saved_at', ifChanged('at')],
    tier: atTheEnd('tier', 'right_tier'),
    'kept thresholds': atTheEnd('kept_thresholds', KEPT_THRESHOLDS),
  },
});

const causes = check({
  record: `'tier change ' || saved.id`,
  member: 'saved.user_id',
  from: `tier_changes saved left join (${EVENTS}) events
    on (events.user_id, cause_id) = (saved.user_id, coalesce(entry_id, saved.terms_id, saved.user_id))`,
  figures: { cause: ['saved.cause', 'events.cause'] },
});

export const tierChecks = [history, causes];
