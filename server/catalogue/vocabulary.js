import { sql } from 'kysely';
import { opaqueParam, insertRows } from '../db/helpers.js';
import { param, prepared } from '../db/prepared.js';
import { categoryWord } from './words.js';

/** A prefix of more words than this is not followed word by word. */
export const MAX_COMPLETIONS = 24;

/**
 * Counts the `words` of products that are about to be saved in place of those that they have now.
 * It returns the words that came into more use.
 */
export async function recountWords(trx, products) {
  const { rows: before } = await sql`
    select (select tsvector_to_array(words) from products where id = wanted) as words
    from unnest(${products.map(({ id }) => id)}::uuid[]) wanted`.execute(trx);
  const uses = new Map();
  const count =
    (sign) =>
    ({ words }) =>
      words?.forEach((word) => uses.set(word, (uses.get(word) ?? 0) + sign));
  before.forEach(count(-1));
  products.forEach(count(+1));
  const changes = [...uses]
    .map(([word, uses]) => ({ word, uses }))
    .filter(({ uses }) => uses !== 0);
  await insertRows(trx, 'searchWords', changes, (conflict) =>
    conflict.column('word').doUpdateSet({ uses: sql`search_words.uses + excluded.uses` }),
  );
  return changes.filter(({ uses }) => uses > 0).map(({ word }) => word);
}

const knownWords = prepared(
  () => sql`
    select 'word' as kind, asked, word, uses from unnest(${opaqueParam(param('words'), 'text[]')}) asked,
      lateral (select * from search_words where word = asked and uses > 0 limit 1) known
    union all
    select 'prefix', asked, word, uses from unnest(${opaqueParam(param('prefixes'), 'text[]')}) asked,
      lateral (
        select * from search_words
        where word > asked and word < asked || chr(1114111) and uses > 0
        order by word limit ${sql.lit(MAX_COMPLETIONS + 1)}
      ) known
    union all
    select 'name', asked, word, uses from unnest(${opaqueParam(param('names'), 'text[]')}) asked,
      lateral (select id from categories where words @@ (select asked::tsquery) offset 0) named,
      lateral (
        select * from search_words where word = ${sql.lit(categoryWord(''))} || id and uses > 0 limit 1
      ) known`,
);

/**
 * The words that products have, as {word, uses}. `exactly(word)` gives one or none;
 * `completing(prefix)` the longer ones, cut off one past MAX_COMPLETIONS; `naming(tsquery)` those
 * that mark the categories with such a name.
 */
export async function lookUp(db, { words, prefixes, names }) {
  const rows = await knownWords(db, { words, prefixes, names });
  const answers = (kind) => (asked) =>
    rows.filter((row) => row.kind === kind && row.asked === asked);
  return { exactly: answers('word'), completing: answers('prefix'), naming: answers('name') };
}
