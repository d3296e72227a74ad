// Two words one typo apart share a spelling once a letter is left out of one or both, and words
// spelt by ear share their sound. Both are looked up by key: trigrams would miss typos in short
// words, and find no Arabic in a database with the C locale.
import editDistance from 'damerau-levenshtein';
import { insertRows } from '../../db/helpers.js';
import { param, prepared } from '../../db/prepared.js';
import { sql } from 'kysely';
import { soundOf, tokensOf, withoutArticle } from './words.js';

// Only a word's start is stored, which bounds the table and finds a typo in half a word too.
const STEM_LETTERS = 6;
const MAX_CANDIDATES = 6;

const formsOf = ({ word, base }) => [...new Set([withoutArticle(word), base])];

function keysOf(word) {
  const stem = [...word].slice(0, STEM_LETTERS);
  const shorter = stem.map((_, at) => stem.toSpliced(at, 1).join(''));
  return [...new Set([stem.join(''), ...shorter, `~${soundOf(word)}`])];
}

/** Makes `tokens` known as corrections. One that no product has any more just finds nothing. */
export async function learnSpellings(trx, tokens) {
  const words = new Set(
    tokens.filter(({ isNumber, base }) => !isNumber && base.length >= 3).flatMap(formsOf),
  );
  const rows = [...words].flatMap((word) => keysOf(word).map((spelling) => ({ spelling, word })));
  await insertRows(trx, 'searchSpellings', rows, (conflict) => conflict.doNothing());
}

const wordsUnder = prepared(
  () => sql`select distinct word from search_spellings
    where spelling = any((select ${param('keys')}::text[])::text[]) order by word`,
);

/** The typos between them. Sounding alike counts for less, and fitting only the start for more. */
function distance(typed, word) {
  const typos = editDistance(typed, word).steps;
  if (soundOf(typed) === soundOf(word)) return typos - 0.5 - (soundOf(word).length > 3 ? 1 : 0);
  const start = typed.length > 4 ? editDistance(typed, word.slice(0, typed.length)).steps : typos;
  return Math.min(typos, Math.max(start, 0.5) + 0.4);
}

/** The nearest words to a token, as tokens with a `distance`, from the index and `otherWords`. */
export async function wordsNear(db, token, otherWords) {
  const forms = formsOf(token);
  const keys = forms.flatMap(keysOf);
  const known = (await wordsUnder(db, { keys })).map(({ word }) => word);
  const others = otherWords.filter((word) => word[0] === token.base[0]);
  const allowed = forms[0].length >= 8 ? 2 : 1.5;
  return [...new Set([...known, ...others])]
    .map((word) => ({ word, distance: Math.min(...forms.map((form) => distance(form, word))) }))
    .filter((near) => near.distance <= allowed && !forms.includes(near.word))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_CANDIDATES)
    .map((near) => ({ ...tokensOf(near.word)[0], ...near }));
}
