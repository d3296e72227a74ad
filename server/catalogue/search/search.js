// A search needs all of its words. One that finds little is read again, with typos corrected and
// words dropped. That looks at the whole shop, so a filter that leaves no "case" never brings "cake".
import { sql } from 'kysely';
import { param, prepared } from '../../db/prepared.js';
import { dictionaryOf } from './dictionary.js';
import { wordsNear } from './spelling.js';
import { MAX_TOKENS, headedBy, matching, termsOf } from './terms.js';
import { isListed, isNoun, soundOf, tokensOf } from './words.js';

const FEW = 10;

const isPraise = isListed('praise');

// Materialized, the matches come from the index: the limit alone would tempt a scan of the table.
const countsOf = prepared(
  () => sql`
    select (
      with found as materialized (
        select from products where words @@ query and (active or ${param('offSaleToo')})
      ) select count(*)::int from (select from found limit 200) counted
    ) as count
    from unnest((select ${param('queries')}::text[]::tsquery[])) query`,
);

/** The item with the highest list of `scores`, compared in order. */
const best = (items, scores) =>
  items
    .map((item, at) => ({ item, scores: scores(item, at).map(Number) }))
    .sort((a, b) => b.scores.map((score, at) => score - a.scores[at]).find(Boolean) ?? 0)[0]?.item;

/** The word that a term was meant as. A word that `uses` products have yields only to its sound. */
async function correction({ db, dictionary, count }, [token], uses, others) {
  const soundsAlike = ({ base }) =>
    soundOf(base) === soundOf(token.base) && soundOf(base).length > 2;
  const near = (await wordsNear(db, token, dictionary.words)).filter(
    (word) => uses === 0 || soundsAlike(word),
  );
  const readings = near.map((word) => termsOf([word], dictionary));
  const counts = await count(
    readings.flatMap((terms) => [matching(terms), matching([...terms, ...others])]),
  );
  const candidates = near.map((word, at) => ({
    word,
    alone: counts[2 * at],
    together: counts[2 * at + 1],
  }));
  const commoner = candidates.filter(({ alone }) => alone > 5 * uses);
  return best(commoner, ({ word, alone, together }) => [together > 0, -word.distance, alone])?.word;
}

/** The most terms that some product has. It keeps a word that products are, such as "kettle". */
async function withoutExtras({ count }, terms) {
  const shorter = terms.map((_, at) => terms.toSpliced(at, 1)).filter(namesSomething);
  const counts = await count([
    matching(terms),
    ...shorter.flatMap((kept) => [matching(kept), matching(kept, [headedBy(kept)])]),
  ]);
  if (counts[0] > 0) return terms;
  const kept = best(shorter, (kept, at) => {
    const [found, headed] = counts.slice(2 * at + 1);
    const nouns = kept.filter(({ tokens }) => isNoun(tokens[0]));
    return [found > 0, nouns.length, headed > 0, kept.some(({ isHead }) => isHead), found];
  });
  return kept ? withoutExtras({ count }, kept) : [];
}

const namesSomething = (terms) =>
  terms.some(({ tokens }) => tokens.length > 1 || tokens.some(isNoun));

const textOf = ({ tokens }) => tokens.map(({ text }) => text).join('');

async function readAgain(context, tokens, typed) {
  const { dictionary, count } = context;
  const [found, ...uses] = await count(
    [typed, ...typed.map((term) => [term])].map((terms) => matching(terms)),
  );
  if (found >= FEW) return { terms: typed, tokens };
  for (const [at, term] of typed.entries()) {
    const [token] = term.tokens;
    // A model number that is one letter off is another product.
    const next = tokens[tokens.indexOf(token) + 1];
    const inModel = token.isNumber || next?.before === '' || (token !== tokens[0] && !token.before);
    const isKnown =
      uses[at] >= FEW || isPraise(token) || dictionary.synonymsOf([token.base]).length > 0;
    if (inModel || isKnown || token.word.length < 4) continue;
    const others = typed.filter((other, place) => other !== term && uses[place] > 0);
    token.meant = await correction(context, term.tokens, uses[at], others);
  }
  const respelt = termsOf(tokens, dictionary);
  const useful = respelt.filter(
    ({ tokens: [token] }, at) => !isPraise(token) && (uses[at] > 0 || token.meant),
  );
  const changed = tokens
    .filter(({ meant }) => meant)
    .map(({ text, meant }) => ({ from: text, to: meant.text }));
  if (!namesSomething(useful)) return { terms: found > 0 ? typed : [], tokens };
  if (found > 0 && useful.length === typed.length && changed.length === 0)
    return { terms: typed, tokens };
  const terms = await withoutExtras(context, useful);
  return {
    terms,
    tokens,
    changed,
    dropped: respelt.filter((term) => !terms.includes(term)).map(textOf),
  };
}

/**
 * The `rows` that `find({terms, tokens})` gives for `text`, with the words that were `changed` or
 * `dropped`. `isMiss` says that no product matches at all, whatever `find` leaves out.
 */
export async function search(db, text, find, { offSaleToo = false, asTyped = false } = {}) {
  const dictionary = await dictionaryOf(db);
  const tokens = tokensOf(text).slice(0, MAX_TOKENS);
  if (tokens.length === 0) return { rows: [] };
  const typed = termsOf(tokens, dictionary);
  const rows = await find({ terms: typed, tokens });
  if (asTyped || rows.length >= FEW) return { rows };
  const count = async (queries) =>
    queries.length === 0
      ? []
      : (await countsOf(db, { queries, offSaleToo })).map((row) => row.count);
  const { changed, dropped, ...reading } = await readAgain(
    { db, dictionary, count },
    tokens,
    typed,
  );
  if (reading.terms.length === 0) return { rows, isMiss: true };
  return reading.terms === typed ? { rows } : { rows: await find(reading), changed, dropped };
}
