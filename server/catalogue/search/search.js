// A search needs all of its words. One that finds little is read again, with typos corrected and
// words dropped. That looks at the whole shop, so a filter that leaves no "case" never brings "cake".
import { sql } from 'kysely';
import { param, preparedRow } from '../../db/prepared.js';
import { dictionaryOf } from './dictionary.js';
import { wordsNear } from './spelling.js';
import { isAmong, matching, namedBy, termsOf } from './terms.js';
import { isListed, isNoun, tokensOf } from './words.js';

const MAX_TOKENS = 12;
const FEW = 10;

const isPraise = isListed('praise');
const namesSomething = (terms) => terms.some(({ token, isModel }) => isModel || isNoun(token));

// Materialized, the matches come from the index: the limit alone would tempt a scan of the table.
const countUpTo100 = preparedRow(
  () => sql`with found as materialized (
      select from products where ${isAmong(param('query'))} and (active or ${param('offSaleToo')})
    ) select count(*)::int from (select from found limit 100) counted`,
);

const bestOf = (options) => options.sort((one, other) => other.score - one.score)[0];

/** The word that `term` was meant as. A word that some products have needs stronger evidence. */
async function correctionOf({ token, uses }, others, { db, dictionary, count }) {
  const options = [];
  for (const word of await wordsNear(db, dictionary, token)) {
    const terms = termsOf([word], dictionary);
    const alone = await count(terms);
    const fits = (await count([...terms, ...others.filter((other) => other.uses >= FEW)])) > 0;
    const isLikely = word.soundsAlike || (fits && others.length > 0 && token.word.length > 4);
    if (alone <= 10 * uses || (uses > 0 && !isLikely)) continue;
    options.push({ word, score: (fits ? 3 : 0) - word.distance + alone / 1_000 });
  }
  return bestOf(options)?.word;
}

/** Drops terms until something is found. Three or more `mayWiden`, by one, to find more than a few. */
async function withoutExtras(terms, count, mayWiden) {
  const found = await count(terms);
  if (found >= (mayWiden && terms.length > 2 ? FEW : 1)) return terms;
  const options = [];
  for (const extra of terms.filter(({ token }) => found === 0 || isNoun(token))) {
    const kept = terms.filter((term) => term !== extra);
    const gain = namesSomething(kept) ? (await count(kept)) - found : -1;
    if (gain < Math.sign(found)) continue;
    // A word that often says what a product is, or whose, tells more than one that describes it.
    extra.named ??= isNoun(extra.token) ? await count([], [namedBy([extra], 'AC')]) : -10;
    const telling = (extra.named * (extra.isHead ? 1.5 : 1)) / ((extra.uses || 100) + 5);
    options.push({ kept, score: (gain > 0 ? 5 : 0) - 2 * telling + gain / 1_000 });
  }
  const { kept } = bestOf(options) ?? {};
  if (!kept) return found > 0 ? terms : [];
  return found > 0 ? kept : withoutExtras(kept, count);
}

/** The terms to search for in place of `typed`, whose tokens gain what they were `meant` as. */
async function readAgain(typed, tokens, context, mayWiden) {
  const { count, dictionary } = context;
  const found = await count(typed);
  if (found >= (mayWiden ? FEW : 1)) return { terms: typed, dropped: [] };
  for (const term of typed) term.uses = await count([term]);
  for (const term of typed) {
    const { token, uses, isModel } = term;
    const isKnown = uses >= FEW || isPraise(token) || dictionary.has(token.base);
    // A model number that is one letter off is another product.
    if (isKnown || isModel || token.isNumber || token.word.length < 4) continue;
    token.meant = await correctionOf(term, typed.toSpliced(typed.indexOf(term), 1), context);
  }
  const all = termsOf(tokens, dictionary).map((term, at) => ({ ...term, uses: typed[at].uses }));
  const useful = all.filter(({ token, uses }) => !isPraise(token) && (uses > 0 || token.meant));
  if (!namesSomething(useful)) return { terms: found > 0 ? all : [], dropped: [] };
  const terms = await withoutExtras(useful, count, mayWiden && useful.length === all.length);
  return { terms, dropped: all.filter((term) => !terms.includes(term)) };
}

/**
 * The `rows` that `find({terms, tokens, dropped})` gives for `text`, and the words that were changed
 * or dropped. `isMiss` says that no product matches, whatever `find` leaves out. Near matches join a
 * few exact ones only in a list that `isRanked`, where they come last.
 */
export async function search(db, text, find, { isRanked, offSaleToo = false } = {}) {
  const dictionary = await dictionaryOf(db);
  const tokens = tokensOf(text).slice(0, MAX_TOKENS);
  if (tokens.length === 0) return { rows: [], isMiss: true };
  const typed = termsOf(tokens, dictionary);
  const rows = await find({ terms: typed, tokens, dropped: [] });
  if (rows.length >= (isRanked ? FEW : 1)) return { rows };

  const counts = new Map();
  async function count(terms, also) {
    const query = matching(terms, also);
    if (!counts.has(query)) counts.set(query, await countUpTo100(db, { query, offSaleToo }));
    return counts.get(query).count;
  }
  const { terms, dropped } = await readAgain(typed, tokens, { db, dictionary, count }, isRanked);
  const changed = tokens.filter(({ meant }) => meant);
  if (!terms[0] || changed.length + dropped.length === 0) return { rows, isMiss: !terms[0] };
  return {
    rows: await find({ terms, tokens, dropped }),
    changedWords: changed.map((token) => ({ from: token.text, to: token.meant.text })),
    droppedWords: dropped.map((term) => term.text),
  };
}
