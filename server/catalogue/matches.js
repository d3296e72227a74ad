// Two ways to the first page of a match. Where matches are few, the index of words finds them all
// and they are sorted. Where they are many, a page of them is near the start of a word's products,
// which product_words has in order. Counts only choose the way: both give the same page.
import { sql } from 'kysely';
import { opaqueParam } from '../db/helpers.js';
import { PAGE_SIZE } from '../db/paging.js';
import { allOf, orderOf, pageLimit } from './keyset.js';

const FIRST_DEPTH = 100;
// One step of a walk takes as long as sorting this many matches.
const STEP_COST = 4;
// More than any title's bytes, so that a key tells its grade.
const GRADE_STEP = 1_000;

export const matches = ({ query }) => sql`p.words @@ ${opaqueParam(query, 'tsquery')}`;

const columns = ({ select, order }) => sql`${select}, ${order.key} as key, p.seq`;

/** What both products and product_words can be narrowed by. */
const bounds = ({ priceRange, order, cursor }) => [priceRange, cursor && order.after(cursor)];

async function sortAll(db, match, list) {
  const { conditions = [], order } = list;
  // The offset keeps a condition's own index from being walked in search of the words.
  const { rows } = await sql`
    select ${columns(list)} from (
      select * from (select * from products p where ${matches(match)} offset 0) p
      where ${allOf([...conditions, ...bounds(list)])} order by ${order.by} ${pageLimit}
    ) p order by ${order.by}`.execute(db);
  return rows;
}

/** The product with this `seq`, if it meets `conditions`. */
export const productAt = (seq, conditions) =>
  sql`(select * from (select * from products where -seq = -${seq} limit 1) p where ${allOf(conditions)})`;

/** The page among the first `depth` products that have one of the match's words. */
async function walk(db, match, list, depth) {
  const { conditions = [], order } = list;
  const first = sql`order by ${order.by} limit ${opaqueParam(depth, 'int')}`;
  const { rows } = await sql`
    select cardinality(ahead) as seen, ${columns(list)}
    from (
      select array(
        select p.seq from unnest(${opaqueParam(match.words, 'text[]')}) wanted, lateral (
          select ${order.columns} from product_words p
          where ${allOf([sql`p.word = wanted`, ...bounds(list)])} ${first}
        ) p group by ${order.columns} ${first}
      ) as ahead offset 0
    ) candidates
    left join lateral (
      select p.* from unnest(ahead) with ordinality next (seq, place),
        lateral ${productAt(sql`next.seq`, [matches(match), ...conditions])} p
      order by place ${pageLimit}
    ) p on true
    order by ${order.by}`.execute(db);
  const found = rows.filter(({ seq }) => seq != null);
  return { rows: found, isWhole: found.length > PAGE_SIZE || rows[0].seen < depth };
}

/**
 * A page of `match` and one row more. `list` is {select, order, cursor, conditions, priceRange},
 * over products as `p`.
 */
export async function firstMatches(db, match, list) {
  if (match.uses === 0) return [];
  for (let depth = FIRST_DEPTH; ;) {
    const { rows, isWhole } = await walk(db, match, list, depth);
    if (isWhole) return rows;
    const density = Math.max(rows.length, 0.5) / depth;
    depth = Math.ceil((2 * PAGE_SIZE) / density);
    // Sorting reads every match of the words, however few of them meet the conditions.
    const walkOn =
      depth < match.uses * density || (await isCommon(db, match, [], STEP_COST * depth));
    if (!walkOn) return sortAll(db, match, list);
  }
}

const SHORTEST = orderOf(sql`p.brevity`, 'desc', (value) => sql`${value}::int`);

/** The same by relevance: grade by grade and, within one, the titles with least else in them. */
export async function bestMatches(db, grades, { cursor, ...list }) {
  const page = [];
  for (const [at, grade] of grades.entries()) {
    const top = (grades.length - at) * GRADE_STEP;
    const from = cursor && [Math.trunc(cursor[0]) - top, cursor[1]];
    if (page.length > PAGE_SIZE || from?.[0] <= -GRADE_STEP) continue;
    const rows = await firstMatches(db, grade, { order: SHORTEST, cursor: from, ...list });
    page.push(...rows.map((row) => ({ ...row, key: top + row.key })));
  }
  return page;
}

/** Whether a match is so common among its words' products that reading all of it would be slow. */
export async function isCommon(db, match, conditions, many) {
  if (match.uses < many) return false;
  const list = { select: sql`p.id`, order: SHORTEST, conditions };
  const { rows } = await walk(db, match, list, FIRST_DEPTH);
  return rows.length > PAGE_SIZE || (match.uses * rows.length) / FIRST_DEPTH > many;
}
