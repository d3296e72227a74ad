import { sql } from 'kysely';
import { hidden } from '../db/helpers.js';
import { prepared } from '../db/prepared.js';
import { categoryWord } from './words.js';

/** A prefix of more words than this is not followed word by word. */
export const MAX_COMPLETIONS = 24;

/** Adds these products' words to the counts, or with a `sign` of -1 takes them off. */
export const countWords = (trx, productIds, sign) =>
  sql`
    insert into search_words
    select word, ${sign}::int * count(*) from unnest(${productIds}::uuid[]) wanted,
      unnest((select tsvector_to_array(words) from products where id = wanted)) word
    group by word
    on conflict (word) do update set uses = search_words.uses + excluded.uses`.execute(trx);

const knownWords = prepared(
  (_db, { words, prefixes, names }) => sql`
    select 'word' as kind, asked, word, uses from unnest(${hidden(words, 'text[]')}) asked,
      lateral (select * from search_words where word = asked and uses > 0 limit 1) known
    union all
    select 'prefix', asked, word, uses from unnest(${hidden(prefixes, 'text[]')}) asked,
      lateral (
        select * from search_words
        where word > asked and word < asked || chr(1114111) and uses > 0
        order by word limit ${sql.lit(MAX_COMPLETIONS + 1)}
      ) known
    union all
    select 'name', asked, word, uses from unnest(${hidden(names, 'text[]')}) asked,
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
