// The audit takes the programme's numbers from rules/ and none of its arithmetic, so that it is a
// second opinion. The database does the work, and only mismatches reach this process.
import { ENTRY_TYPES, countsTowardTier } from '../../rules/points.js';
import { TIERS } from '../../rules/tiers.js';

/** Our own constants as an SQL list. */
export const listed = (names) => names.map((name) => `'${name}'`).join(', ');

/**
 * A query for the rows of `from` whose `figures`, {name: [stored, right]}, differ.
 * `record` and `shopper` say which row it is. All are SQL.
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

/** A column of the tier table, for the tier that the SQL `tier` names. */
export const ofTier = (column, tier) =>
  `case ${tier} ${Object.entries(TIERS)
    .map(([name, terms]) => `when '${name}' then ${terms[column]}`)
    .join(' ')} end`;

export const tierAt = (lifetimePoints) =>
  `case ${Object.entries(TIERS)
    .reverse()
    .map(([name, { fromPoints }]) => `when ${lifetimePoints} >= ${fromPoints} then '${name}'`)
    .join(' ')} end`;

export const IS_EARNING = `status = 'cleared' and type in (${listed(ENTRY_TYPES.filter(countsTowardTier))})`;

/** Each tier with the instants between which it was held. A change counts on both of its sides. */
export const TIERS_HELD = `(
  select user_id, to_tier as tier, created_at as since,
    lead(created_at, 1, 'infinity') over (partition by user_id order by seq) as until
  from tier_changes)`;

/** An amount with 2 decimals, where nothing counts as zero. */
export const asAed = (amount) => `round(coalesce(${amount}, 0), 2)`;
