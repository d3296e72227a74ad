// Reads a text as "matches": each a tsquery that says exactly which products are meant, and the
// rarest list of words of which all those products have one, which says where to look for them.
import { sql } from 'kysely';
import { NEWEST } from './keyset.js';
import { firstMatches } from './matches.js';
import { correctionsOf } from './typos.js';
import { MAX_COMPLETIONS, lookUp } from './vocabulary.js';
import { EVERY_PRODUCT, lettersAndDigits, withoutArticle, wordsOf } from './words.js';

const MAX_TERMS = 10;

const unique = (values) => [...new Set(values)];

// Words hold only letters and digits, so none can be read as an operator.
const either = (queries) => `(${unique(queries).join('|')})`;
const both = (queries) => `(${queries.join('&')})`;

function readTerm(term, corrections = []) {
  const spellings = [term, withoutArticle(term)];
  const parts = lettersAndDigits(term);
  // The "s" of "s24" is a model's letter, and not the start of "sofa".
  const isModelLetter = (at) => at < parts.length - 1 && /^\p{L}$/u.test(parts[at]);
  const byParts = (read) => parts.map((part, at) => (isModelLetter(at) ? part : read(part)));
  /** `read` gives the tsquery for one word. */
  const query = (read) => either([...spellings.map(read), byParts(read).join('&'), ...corrections]);
  return { spellings, parts, forms: unique([...spellings, ...parts]), corrections, query };
}

const anyEnding = (start) => `${start}:*`;

const distinct = (list) => [...new Map(list.map((known) => [known.word, known])).values()];
const usesOf = (list) => list.reduce((sum, { uses }) => sum + uses, 0);

// A longer list may have been cut off.
const costOf = (list) => (list.length > MAX_COMPLETIONS ? Infinity : usesOf(list));

const rarest = (lists) =>
  lists.map(distinct).reduce((best, next) => (costOf(next) < costOf(best) ? next : best));

/** Every match as `all`, and the same divided into `grades`, from the best to the weakest. */
async function readSearch(db, terms, alsoWords) {
  const required = [EVERY_PRODUCT, ...alsoWords];
  const { exactly, completing, naming } = await lookUp(db, {
    words: unique([...required, ...terms.flatMap((term) => [...term.forms, ...term.corrections])]),
    prefixes: unique(terms.flatMap((term) => term.forms)),
    names: terms.map((term) => term.query(anyEnding)),
  });
  function match(queries, lists) {
    const list = rarest([...lists, ...required.map(exactly)]);
    const words = list.map(({ word }) => word);
    return { query: both([...queries, ...alsoWords]), words, uses: usesOf(list) };
  }

  // A product that matches by a term's parts has each of them, so the rarest is enough to look for.
  const foundBy = (wordsFor) => (term) => [
    ...term.spellings.flatMap(wordsFor),
    ...rarest(term.parts.map(wordsFor)),
    ...term.corrections.flatMap(exactly),
  ];
  const wholeWords = foundBy(exactly);
  const ownWords = foundBy((start) => [...exactly(start), ...completing(start)]);
  const longerWords = (term) => term.forms.flatMap(completing);
  const categories = (term) => naming(term.query(anyEnding));
  const anyWords = (term) => [...ownWords(term), ...categories(term)];

  // For a prefix, the index reads every product that has it. Among whole words it can skip ahead.
  const knownEndings = (start) => {
    const longer = completing(start).map(({ word }) => word);
    return longer.length > MAX_COMPLETIONS ? anyEnding(start) : either([start, ...longer]);
  };
  const whole = terms.map((term) => term.query((word) => word));
  const prefix = terms.map((term) => term.query(knownEndings));
  const any = terms.map((term, at) => either([prefix[at], ...categories(term).map((c) => c.word)]));
  return {
    all: match(any, terms.map(anyWords)),
    grades: [
      match(whole, terms.map(wholeWords)),
      match([...prefix, `!${both(whole)}`], [...terms.map(ownWords), terms.flatMap(longerWords)]),
      match([...any, `!${both(prefix)}`], [...terms.map(anyWords), terms.flatMap(categories)]),
    ],
  };
}

/** The terms with their typos corrected; null if they find something among `scope` as they are. */
async function corrected(db, typed, scope) {
  const { all } = await readSearch(
    db,
    typed.map((term) => readTerm(term)),
    [],
  );
  const found = await firstMatches(db, all, {
    select: sql`p.id`,
    conditions: [scope],
    order: NEWEST,
  });
  if (found.length > 0) return null;
  const near = await correctionsOf(
    db,
    typed.flatMap((term) => [term, withoutArticle(term)]),
  );
  if (near.flat().length === 0) return null;
  return typed.map((term, at) => readTerm(term, [...near[2 * at], ...near[2 * at + 1]]));
}

/**
 * The rows that `find({all, grades})` gives for `text`, among products that have `alsoWords` too.
 * Typos are corrected only when nothing in `scope` matches as typed, so a filter that leaves no
 * "case" never brings up "cake".
 */
export async function searching(db, { text, scope, alsoWords = [] }, find) {
  const typed = unique(wordsOf(text)).slice(0, MAX_TERMS);
  if (typed.length === 0) return [];
  const findFor = async (terms) => find(await readSearch(db, terms, alsoWords));
  const rows = await findFor(typed.map((term) => readTerm(term)));
  const retry = rows.length === 0 && (await corrected(db, typed, scope));
  return retry ? findFor(retry) : rows;
}
