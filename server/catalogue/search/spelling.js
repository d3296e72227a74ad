// Two words one typo apart share a spelling once a letter is left out of one or both, and words
// spelt by ear share their sound. Trigrams would miss short words, and Arabic in the C locale.
import editDistance from 'damerau-levenshtein';
import { sql } from 'kysely';
import { insertRows } from '../../db/helpers.js';
import { soundOf, tokensOf, withoutArticle } from './words.js';

const formsOf = ({ word, base }) => [...new Set([withoutArticle(word), base])];

function keysOf(word) {
  // Only a word's start is kept, which bounds the table and finds a typo in half a word too.
  const stem = [...word].slice(0, 6);
  const shorter = stem.map((_, at) => stem.toSpliced(at, 1).join(''));
  return [...new Set([stem.join(''), ...shorter, `~${soundOf(word)}`, `=${word}`])];
}

async function wordsUnder(db, keys) {
  const { rows } = await sql`select distinct word from unnest(${keys}::text[]) key,
    lateral (select word from search_spellings where spelling = key offset 0) found`.execute(db);
  return rows.map(({ word }) => word).sort();
}

/** Makes `tokens` known as corrections. One that no product has any more just finds nothing. */
export async function learnSpellings(trx, tokens) {
  const words = new Set(tokens.filter(({ isNumber }) => !isNumber).flatMap(formsOf));
  const wholeKeys = [...words].map((word) => `=${word}`);
  for (const known of await wordsUnder(trx, wholeKeys)) words.delete(known);
  const rows = [...words].flatMap((word) => keysOf(word).map((spelling) => ({ spelling, word })));
  await insertRows(trx, 'searchSpellings', rows, (clash) => clash.doNothing());
}

/** `word` as a token, with its `distance` in typos. Sounding alike counts less, a mere start more. */
function compared(typed, word) {
  const [typos, sound] = [editDistance(typed, word).steps, soundOf(word)];
  const start = typed.length > 4 ? editDistance(typed, word.slice(0, typed.length)).steps : typos;
  const allowance = sound === soundOf(typed) ? Math.min(1.5, 0.4 * sound.length) : 0;
  const distance = Math.min(typos - allowance, Math.max(start, 0.5) + 0.4);
  return { ...tokensOf(word)[0], distance, soundsAlike: allowance > 1 };
}

/** The nearest words to a token, in the index or the dictionary. */
export async function wordsNear(db, dictionary, token) {
  const forms = formsOf(token);
  const allowed = forms[0].length >= 8 ? 2 : 1.5;
  const listed = [...dictionary.keys()].filter((word) => word.startsWith(token.base.slice(0, 2)));
  const known = new Set([...(await wordsUnder(db, forms.flatMap(keysOf))), ...listed]);
  const near = [...known]
    .flatMap((word) => forms.map((form) => compared(form, word)))
    .filter(({ base, distance }) => base[2] && base !== token.base && distance <= allowed)
    .sort((a, b) => a.distance - b.distance);
  return near.filter((one) => one === near.find(({ base }) => base === one.base)).slice(0, 5);
}
