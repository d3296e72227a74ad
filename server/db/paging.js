// Lists are paged by `seq`: a history newest first, and a queue `oldestFirst`. Left to its guesses,
// the planner may walk a whole table by seq in hope of early matches, or sort a long history that it
// takes for a short one. The conditions here leave it only the index that has the page in order.
import { sql } from 'kysely';
import { opaqueParam, literal } from './helpers.js';

export const PAGE_SIZE = 24;

/**
 * The first `limit` rows from `cursor` on, among those with the `status` and the ids given, such as
 * `userId`. The table needs an index of the ids, the status and `seq`. Name the `table` in a join.
 */
export function firstRows(query, page, { status, ...ids } = {}, table) {
  const { cursor, oldestFirst, limit = PAGE_SIZE + 1 } = page;
  const [way, beyond, upTo] = oldestFirst ? ['asc', '>', '<='] : ['desc', '<', '>='];
  const column = (name) => sql.ref(table ? `${table}.${name}` : name);
  const owners = Object.entries(ids).filter(([, id]) => id != null);
  // An unseen owner is taken for a usual one, and an unseen limit favours an index over a sort.
  const owned = owners
    .reduce((rest, [name, id]) => rest.where(column(name), '=', opaqueParam(id, 'uuid')), query)
    .limit(owners.length > 0 ? opaqueParam(limit, 'int') : literal(limit));
  if (status == null) {
    return owned
      .$if(cursor != null, (rest) => rest.where(column('seq'), beyond, cursor))
      .orderBy(column('seq'), way);
  }
  // As a range, the status becomes part of the order.
  const wanted = opaqueParam(status, 'text');
  const from = cursor ?? (oldestFirst ? 0 : Number.MAX_SAFE_INTEGER);
  return owned
    .where(sql`(${column('status')}, ${column('seq')})`, beyond, sql`(${wanted}, ${from}::bigint)`)
    .where(column('status'), upTo, wanted)
    .orderBy(column('status'), way)
    .orderBy(column('seq'), way);
}

/** `rows` are a page and, if there is another, one row more. */
export function asPage(rows, cursorOf = ({ seq }) => String(seq)) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? cursorOf(items.at(-1)) : null };
}

/** One page of `firstRows`. The query must select `seq`. */
export const pageOf = async (query, { cursor, oldestFirst }, within, table) =>
  asPage(await firstRows(query, { cursor, oldestFirst }, within, table).execute());
