import { sql } from 'kysely';
import { z } from 'zod';
import { PAGE_SIZE, asPage } from '../db/paging.js';

/** Where a page ended: the last product's sort key and seq. Rows select these as `key` and `seq`. */
export const cursorField = z
  .string()
  .regex(/^(?:-?\d{1,9}(?:\.\d{1,2})?_\d{1,15})?$/)
  .transform((cursor) => (cursor ? cursor.split('_') : undefined))
  .optional();

export const pageLimit = sql.raw(`limit ${PAGE_SIZE + 1}`);

export const allOf = (conditions) =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** An order by `key` and then seq; with no key, by seq alone. `bound` reads a cursor's key. */
export function orderOf(key, direction, bound = (value) => sql`${value}::numeric`) {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const way = sql.raw(direction);
  return {
    key: key ?? sql`0`,
    by: key ? sql`${key} ${way}, p.seq ${way}` : sql`p.seq ${way}`,
    after: ([value, seq]) =>
      key ? sql`(${key}, p.seq) ${beyond} (${bound(value)}, ${seq})` : sql`p.seq ${beyond} ${seq}`,
  };
}

export const NEWEST = orderOf(null, 'desc');

export const keysetPage = (rows) => asPage(rows, ({ key, seq }) => `${key}_${seq}`);
