// Two words one typo apart share a spelling once a letter is left out of one or both. Such
// spellings are looked up by key, which unlike trigrams misses no typo in a short word.
import { anyOf, insertRows } from '../db/helpers.js';

const MIN_LETTERS = 4;
// Only a word's start is stored, which bounds the table and finds a typo in half a word too.
const STEM_LETTERS = 6;
const MAX_CORRECTIONS = 20;

// A model number that is one digit off is another product.
const isCorrectable = (word, minLetters) => word.length >= minLetters && /^\p{L}+$/u.test(word);

function spellings(word) {
  const stem = [...word].slice(0, STEM_LETTERS);
  return [...new Set([stem, ...stem.map((_, at) => stem.toSpliced(at, 1))].map((s) => s.join('')))];
}

/** Whether one letter added, dropped, changed or swapped with the next makes `typed` start `word`. */
export function startsWithinOneTypo(word, typed) {
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at++;
  const rest = word.slice(at);
  const after = typed.slice(at + 1);
  return (
    rest.startsWith(after) ||
    rest.slice(1).startsWith(after) ||
    rest.slice(1).startsWith(typed.slice(at)) ||
    rest.startsWith(after[0] + typed[at] + after.slice(1))
  );
}

/** Makes `words` known as corrections. One that no product has any more just finds nothing. */
export async function learnWords(trx, words) {
  const rows = words
    .filter((word) => isCorrectable(word, MIN_LETTERS - 1))
    .flatMap((word) => spellings(word).map((spelling) => ({ spelling, word })));
  await insertRows(trx, 'searchSpellings', rows, (conflict) => conflict.doNothing());
}

/** For each of `terms`, the known words that it may have been meant as. */
export async function correctionsOf(db, terms) {
  const correctable = terms.filter((term) => isCorrectable(term, MIN_LETTERS));
  const near = await db
    .selectFrom('searchSpellings')
    .select('word')
    .distinct()
    .where('spelling', '=', anyOf(correctable.flatMap(spellings)))
    .orderBy('word')
    .execute();
  const gap = (word, term) => Math.abs(word.length - term.length);
  return terms.map((term) =>
    near
      .map(({ word }) => word)
      .filter((word) => correctable.includes(term) && startsWithinOneTypo(word, term))
      .sort((a, b) => gap(a, term) - gap(b, term))
      .slice(0, MAX_CORRECTIONS),
  );
}
