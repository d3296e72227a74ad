// The audit takes the programme's figures from the terms table, and none of the arithmetic in
// rules/, so that it is a second opinion. The database does the work, and only mismatches reach this process.
import { ENTRY_TYPES, countsTowardTier } from '../../rules/points.js';

/** Our own constants as an SQL list. */
export const listed = (names) => names.map((name) => `'${name}'`).join(', ');

/**
 * A query for the rows of `from` whose `figures`, {name: [stored, right]}, differ.
 * `record` and `member` say which row it is. All are SQL.
 */
export function check({ record, member = 'user_id', from, figures }) {
  const compared = Object.entries(figures).map(([name, [stored, right]]) => ({
    differs: `(${stored}) is distinct from (${right})`,
    shown: `'${name}', (${stored})::text, (${right})::text`,
  }));
  return `
    select ${record} as record, ${member} as shopper, compared.figure, compared.stored, compared.expected
    from ${from}
    cross join lateral (values ${compared.map(({ shown, differs }) => `(${shown}, ${differs})`)})
      as compared (figure, stored, expected, differs)
    where (${compared.map(({ differs }) => differs).join(' or ')}) and compared.differs`;
}

/** Joins to `table`, which has a `terms_id`, the `figures` of its terms. */
export const withTerms = (table) =>
  `left join (select id as named_id, figures from terms) named on named_id = ${table}.terms_id`;

/** The number at this path in `figures`. */
export const ofTerms = (...path) => `(figures #>> '{${path}}')::numeric`;

/** A number of the tier that the SQL `tier` names, in the terms of a row of `orders`. */
export const ofTier = (figure, tier) =>
  `(select figures -> 'tiers' -> ${tier} ->> '${figure}' from terms where id = orders.terms_id)::numeric`;

/** All terms that ever applied, with the instants between which. A change counts on both sides. */
export const TERMS_HELD = `(
  select id, figures, entry_mark, starts_at as since,
    lead(starts_at, 1, 'infinity') over (order by starts_at, entry_mark) as until
  from terms where withdrawn_at is null)`;

export const IS_EARNING = `status = 'cleared' and type in (${listed(ENTRY_TYPES.filter(countsTowardTier))})`;

/** Each tier with the instants between which it was held. A change counts on both of its sides. */
export const TIERS_HELD = `(
  select user_id, to_tier as tier, created_at as since,
    lead(created_at, 1, 'infinity') over (partition by user_id order by seq) as until
  from tier_changes)`;

/** An amount with 2 decimals, where nothing counts as zero. */
export const asAed = (amount) => `round(coalesce(${amount}, 0), 2)`;
