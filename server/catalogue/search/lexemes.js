// What PostgreSQL's index holds of a product. No typed word starts with one of the marks used here.
import {
  isArabic,
  isListed,
  soundOf,
  subjectOf,
  tokensOf,
  withoutArticle,
  wordsOf,
} from './words.js';

export const ACCESSORY = '+accessory';
export const categoryLexeme = (id) => `#${id}`;
export const brandLexeme = (brand) => `@${wordsOf(brand).join('')}`;

export const isAccessory = isListed('accessories');

/** Long Arabic words are mostly borrowed, and spelt with any long vowels. Short ones would clash. */
export function soundLexemes({ base }) {
  const sound = isArabic(base) ? soundOf(base) : '';
  return sound.length >= 4 ? [`~${sound}`] : [];
}

/** A product's `tsvector`, with weight A for head nouns and B for other main words, and its `tokens`. */
export function indexEntryOf({ titleEn, titleAr, brand, categoryPath }) {
  const lexemes = [...categoryPath.map(categoryLexeme), brandLexeme(brand ?? '')];
  const texts = [titleEn, titleAr, brand].map((text) => tokensOf(text ?? ''));
  let position = 0;
  for (const tokens of texts) {
    const { main, head } = subjectOf(tokens);
    if (main.some(isAccessory)) lexemes.push(ACCESSORY);
    for (const token of tokens) {
      const weight = token === head && tokens !== texts[2] ? 'A' : main.includes(token) ? 'B' : 'D';
      const place = `:${++position}${weight}`;
      const forms = [token.word, withoutArticle(token.word), token.base, ...soundLexemes(token)];
      lexemes.push(...new Set(forms.map((form) => form + place)));
    }
    position++;
  }
  return { tsvector: lexemes.join(' '), tokens: texts.flat() };
}
