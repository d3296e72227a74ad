import { sql } from 'kysely';
import { correctionsOf } from './typos.js';
import { categoryWord, lettersAndDigits, withoutArticle, wordsOf } from './words.js';

const MAX_TERMS = 10;

// Words hold only letters and digits, so none can be read as an operator.
const either = (queries) => `(${[...new Set(queries)].join('|')})`;

function termQuery(term, suffix) {
  const parts = lettersAndDigits(term).map((part) => part + suffix);
  return either([term + suffix, withoutArticle(term) + suffix, parts.join('&')]);
}

/** A tsquery that needs each of `terms` in a product's own words or in its categories' names. */
const withCategories = (terms) => sql`(
  select string_agg('(' || concat_ws('|', term, (
    select string_agg(${sql.lit(categoryWord(''))} || id, '|')
    from categories where words @@ term::tsquery
  )) || ')', '&')::tsquery
  from unnest(${terms}::text[]) term
)`;

/**
 * What a text asks for, as tsqueries from the best match to the weakest. Each includes those before
 * it, so the last one finds them all. Null for a text with no words.
 */
export function readSearch(text, corrections = []) {
  const terms = [...new Set(wordsOf(text))].slice(0, MAX_TERMS);
  if (terms.length === 0) return null;
  const queries = (suffix) =>
    terms.map((term, at) => either([termQuery(term, suffix), ...(corrections[at] ?? [])]));
  const ownWords = (suffix) => sql`${queries(suffix).join('&')}::tsquery`;
  return { terms, grades: [ownWords(''), ownWords(':*'), withCategories(queries(':*'))] };
}

export const matches = ({ grades }) => sql`p.words @@ ${grades.at(-1)}`;

/** Higher for a better grade and, within a grade, for a title with less else in it. */
export const relevance = ({ grades: [whole, prefix] }) => sql`(
  case when p.words @@ ${whole} then 3000 when p.words @@ ${prefix} then 2000 else 1000 end
  - octet_length(p.title_en))`;

/** The search with its typos corrected; null if it finds something among `scope` as it is. */
async function corrected(db, text, scope) {
  const search = readSearch(text);
  const forms = search.terms.flatMap((term) => [term, withoutArticle(term)]);
  const near = await correctionsOf(db, forms);
  if (near.flat().length === 0) return null;
  // Counting keeps the plan on the index of words, where "exists" would scan for a first row.
  const { rows } =
    await sql`select count(*) from products p where ${scope} and ${matches(search)}`.execute(db);
  const corrections = search.terms.map((_, at) => [...near[2 * at], ...near[2 * at + 1]]);
  return rows[0].count > 0 ? null : readSearch(text, corrections);
}

/**
 * The rows that `find(search)` gives for `text`. Typos are corrected only when nothing in `scope`
 * matches as typed, so a filter that leaves no "case" never brings up "cake".
 */
export async function searching(db, text, scope, find) {
  if (!text) return find(null);
  const search = readSearch(text);
  if (!search) return [];
  const rows = await find(search);
  const retry = rows.length === 0 && (await corrected(db, text, scope));
  return retry ? find(retry) : rows;
}
