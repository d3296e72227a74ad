// What PostgreSQL's index holds of a product. No typed word starts with one of the marks used here.
import { isListed, soundOf, subjectOf, tokensOf, withoutArticle, wordsOf } from './words.js';

export const ACCESSORY = '+accessory';
export const isAccessory = isListed('accessories');
export const categoryLexeme = (id) => `#${id}`;
export const brandLexeme = (brand) => `@${wordsOf(brand).join('')}`;

/** Long Arabic words are mostly borrowed, and spelt with any long vowels. Short ones would clash. */
export const soundLexemes = ({ base, isArabic }) =>
  isArabic && soundOf(base).length >= 4 ? [`~${soundOf(base)}`] : [];

/** A product's `tokens` and `tsvector`, where head nouns weigh A, likely brands C, other main words B. */
export function indexEntryOf({ titleEn, titleAr, brand, categoryPath }) {
  const lexemes = [...categoryPath.map(categoryLexeme), brandLexeme(brand ?? '')];
  const texts = [titleEn, titleAr, brand].map(tokensOf);
  for (const [which, tokens] of texts.entries()) {
    const { main, head } = subjectOf(tokens);
    if (main.some(isAccessory)) lexemes.push(ACCESSORY);
    for (const [at, token] of tokens.entries()) {
      const weight = token === head && which < 2 ? 'A' : at === 0 ? 'C' : at in main ? 'B' : 'D';
      const forms = new Set([token.word, withoutArticle(token.word), token.base]);
      for (const form of [...forms, ...soundLexemes(token)]) {
        lexemes.push(`${form}:${1_000 * which + at + 1}${weight}`);
      }
    }
  }
  return { tsvector: lexemes.join(' '), tokens: texts.flat() };
}
