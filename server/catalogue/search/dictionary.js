// Synonyms and category names apply to the query, so an edit needs no product to be indexed again.
import { categoryLexeme } from './lexemes.js';
import { tokensOf } from './words.js';

/** How long another process's edit may go unseen. */
const KEPT_MS = 5_000;

export const phraseOf = (tokens) => tokens.map(({ base }) => base).join('<->');

/** The bases that words would have without their spaces. */
export const joinedForms = (tokens) => [
  tokens.map(({ base }) => base).join(''),
  tokens.map((token) => (token === tokens.at(-1) ? token.base : token.word)).join(''),
];

/** A map from a joined form to the phrases and categories that it also finds. */
async function readDictionary(db) {
  const read = (table) => db.selectFrom(table).selectAll().execute();
  const add = (map, key, found) => map.set(key, [...new Set([...(map.get(key) ?? []), ...found])]);
  const named = new Map();
  for (const { id, nameEn, nameAr } of await read('categories')) {
    const names = [tokensOf(nameEn), tokensOf(nameAr)];
    const keys = [...names.flatMap(joinedForms), ...names.flat().map(({ base }) => base)];
    for (const key of keys) add(named, key, [categoryLexeme(id)]);
  }
  const dictionary = new Map(named);
  for (const { words, alsoFinds } of await read('searchSynonyms')) {
    const phrases = [...words, ...alsoFinds].map(tokensOf);
    const keys = phrases.slice(0, words.length).flatMap(joinedForms);
    const found = [...phrases.map(phraseOf), ...keys.flatMap((key) => named.get(key) ?? [])];
    for (const key of keys) add(dictionary, key, found.filter(Boolean));
  }
  return dictionary;
}

const kept = new WeakMap();

export const forgetDictionary = (db) => kept.delete(db);

export function dictionaryOf(db) {
  if (!(performance.now() < kept.get(db)?.until)) {
    kept.set(db, { dictionary: readDictionary(db), until: performance.now() + KEPT_MS });
    kept.get(db).dictionary.catch(() => forgetDictionary(db));
  }
  return kept.get(db).dictionary;
}
