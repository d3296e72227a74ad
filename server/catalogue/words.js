// Text is folded here and never by the database, so search is the same in every locale.
import { plain } from '../../rules/typed.js';

const SAME_LETTERS = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ء: '',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTERS).join('')}]`, 'g');
// Once decomposed, accents, Arabic vowels and a hamza on its seat are all marks.
const IGNORED = /[\p{M}\u0640'‘’ʼ`]/gu;
const MAX_WORD_LENGTH = 40;

/** Text without the differences that search ignores. */
const fold = (text) =>
  plain(text.replace(/[™®©´]/g, ''))
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT_LETTERS, (letter) => SAME_LETTERS[letter]);

export const wordsOf = (text) =>
  (fold(text).match(/[\p{L}\p{N}]+/gu) ?? []).map((word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word,
  );

/** What two spellings of one name share. */
export const nameKey = (name) => wordsOf(name).join(' ') || fold(name);

/** A word without the Arabic article, alone or joined to "and", "with" or "for". */
export const withoutArticle = (word) => word.replace(/^(?:[وب]?ال|لل)(?=..)/, '');

/** "iphone15" as "iphone" and "15". */
export const lettersAndDigits = (word) => word.match(/\p{L}+|\p{N}+/gu);

const HYPHENATED = /[\p{L}\p{N}]+(?:[-\u2010\u2011][\p{L}\p{N}]+)+/gu;

/** Every form under which these texts are found. */
export function indexWords(...texts) {
  const text = texts.filter(Boolean).join(' ');
  const joined = (text.match(HYPHENATED) ?? []).flatMap((parts) =>
    wordsOf(wordsOf(parts).join('')),
  );
  const forms = (word) => [
    word,
    withoutArticle(word),
    withoutArticle(withoutArticle(word)),
    ...lettersAndDigits(word),
  ];
  return [...new Set([...wordsOf(text), ...joined].flatMap(forms))];
}

/** Marks a product's words with a category that it is in. No typed word starts with "#". */
export const categoryWord = (categoryId) => `#${categoryId}`;

/** A word that every product has. */
export const EVERY_PRODUCT = '#';
