// Reads the programme's dated terms. publishing.js writes them.
import { sql } from 'kysely';
import { found } from '../http/errors.js';

/** What the console suggests, and the demo has. */
export const SUGGESTED_MILESTONES = [
  { orders: 2, points: 300 },
  { orders: 3, points: 500 },
  { orders: 5, points: 1_000 },
  { orders: 8, points: 1_500 },
];

const AS_JSON = sql`terms.figures || jsonb_build_object(
  'id', terms.id, 'startsAt', terms.starts_at, 'entryMark', terms.entry_mark)`;

/** An expression for the list of terms from those that `idColumn` names onward, in order. */
export const termsFrom = (idColumn) => sql`(
  select jsonb_agg(${AS_JSON} order by terms.starts_at, terms.entry_mark)
  from terms
  where withdrawn_at is null
    and starts_at >= (select starts_at from terms named where named.id = ${sql.ref(idColumn)}))`;

export const withStartDates = (timeline) =>
  timeline.map((terms) => ({ ...terms, startsAt: new Date(terms.startsAt) }));

export const asTerms = ({ figures, ...row }) => ({ ...figures, ...row });

const selectTerms = (db) =>
  db.selectFrom('terms').select(['id', 'startsAt', 'entryMark', 'figures']);

/** All terms that were not withdrawn, in the order in which they apply. */
export async function termsTimeline(db) {
  const rows = await selectTerms(db)
    .where('withdrawnAt', 'is', null)
    .orderBy('startsAt')
    .orderBy('entryMark')
    .execute();
  return rows.map(asTerms);
}

export const hasStarted = ({ startsAt }, now) => startsAt <= now;

export async function currentTerms(db, now) {
  const timeline = await termsTimeline(db);
  const [terms, ...comingTerms] = timeline.slice(
    timeline.findLastIndex((one) => hasStarted(one, now)),
  );
  return { terms, comingTerms };
}

export const readTerms = async (db, id) =>
  asTerms(found(await selectTerms(db).where('id', '=', id).executeTakeFirst(), 'terms'));

export const termsOfOrder = async (db, { terms }, { termsId }) =>
  termsId === terms.id ? terms : readTerms(db, termsId);

/**
 * Publishing locks reward_accounts against everyone who holds a member, so nobody acts on old terms
 * after new ones have started. Locking a member waits for that anyway; this is for a new account.
 */
export const awaitPublishing = (trx) =>
  sql`lock table reward_accounts in row share mode`.execute(trx);
