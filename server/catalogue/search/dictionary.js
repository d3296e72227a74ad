// Synonyms and category names apply to the query, so an edit needs no product to be indexed again.
import { categoryLexeme } from './lexemes.js';
import { baseOf, tokensOf } from './words.js';

/** How long another process's edit may go unseen. */
const KEPT_MS = 3_000;

const basesIn = (text) => tokensOf(text).map(({ base }) => base);
const wordsIn = (text) => tokensOf(text).map(({ word }) => word);

function dictionaryFrom(synonyms, categories) {
  const phrasesByKey = new Map();
  for (const { words, alsoFinds } of synonyms) {
    const phrases = [...words, ...alsoFinds].map(basesIn);
    const keys = words.flatMap((text) => [basesIn(text).join(''), baseOf(wordsIn(text).join(''))]);
    for (const key of new Set(keys))
      phrasesByKey.set(key, [...(phrasesByKey.get(key) ?? []), ...phrases]);
  }
  const names = categories.map(({ id, nameEn, nameAr }) => ({
    id,
    bases: ` ${basesIn(`${nameEn} ${nameAr ?? ''}`).join(' ')} `,
  }));
  return {
    words: [
      ...new Set([
        ...phrasesByKey.keys(),
        ...names.flatMap(({ bases }) => bases.trim().split(' ')),
      ]),
    ],
    synonymsOf: (bases) => phrasesByKey.get(bases.join('')) ?? [],
    /** The lexemes of the categories whose name has one of `phrases`, or a word with this `start`. */
    categoriesNamed(phrases, start) {
      const wanted = [
        ...phrases.map((phrase) => ` ${phrase.join(' ')} `),
        ...(start.length > 3 ? [` ${start}`] : []),
      ];
      return names
        .filter(({ bases }) => wanted.some((part) => bases.includes(part)))
        .map(({ id }) => categoryLexeme(id));
    },
  };
}

const kept = new WeakMap();

export async function dictionaryOf(db) {
  if (!(performance.now() < kept.get(db)?.until)) {
    const tables = ['searchSynonyms', 'categories'].map((table) =>
      db.selectFrom(table).selectAll().execute(),
    );
    const dictionary = Promise.all(tables).then((rows) => dictionaryFrom(...rows));
    kept.set(db, { dictionary, until: performance.now() + KEPT_MS });
    dictionary.catch(() => forgetDictionary(db));
  }
  return kept.get(db).dictionary;
}

export const forgetDictionary = (db) => void kept.delete(db);
