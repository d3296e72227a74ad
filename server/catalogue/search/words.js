// Text is folded here and never by the database, so search is the same in every locale.
import { readFileSync } from 'node:fs';
import pluralize from 'pluralize';
import { plain } from '../../../rules/typed.js';

const LISTS = JSON.parse(readFileSync(new URL('word-lists.json', import.meta.url)));
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LISTS.sameLetters).join('')}]`, 'g');
// Once decomposed, accents, Arabic vowels and a hamza on its seat are all marks.
const IGNORED = /[\p{M}\u0640'‘’ʼ`]/gu;

/** Text without the differences that search ignores. */
const fold = (text) =>
  plain(text.replace(/[™®©´]/g, '').replace(/(?<=\d)(?:''|″)/g, '"'))
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT_LETTERS, (letter) => LISTS.sameLetters[letter]);

export const wordsOf = (text) => fold(text).match(/[\p{L}\p{N}]{1,40}/gu) ?? [];

/** What two spellings of one name share. */
export const nameKey = (name) => wordsOf(name).join(' ') || fold(name);

/** A word without the Arabic article, alone or joined to "and", "with" or "for". */
export const withoutArticle = (word) => word.replace(/^(?:(?:[وب]?ال|لل)(?=\p{L}{2}))+/u, '');

const singular = (word) => (/..(?:s|[mr]en|eeth?)$/.test(word) ? pluralize.singular(word) : word);

/** One form for a word's singular and plural. "Womens" takes two steps to "woman". */
const baseOf = (word, isArabic) =>
  isArabic
    ? withoutArticle(word).replace(/(?<=...)(?:ات|ه)$/, '')
    : singular(singular(word)).replace(/(?<=..)ie$/, 'y');

/** A word's consonants, which its spellings by ear have in common. */
export const soundOf = (base) =>
  base
    .replace(/(?<=.)[aeiouyhاوي]|(.)/gu, (_, kept = '') => LISTS.sameSounds[kept] ?? kept)
    .replace(/(.)\1+/gu, '$1');

const UNIT = LISTS.units.map(([, , names]) => `(${names})`).join('|');
const TOKEN = new RegExp(
  String.raw`(\d{1,20}(?:,\d{3}(?!\d))?(?:\.\d{1,6})?)(?:[ -]?(?:${UNIT})(?!(?!x\d)\p{L}))?|\p{L}{1,40}`,
  'gu',
);

/**
 * The words and numbers of a text, as {text, word, base, before}, where `before` parts it from the
 * last. A quantity is one token: "2 litres" and "2000ml" have the same `base`.
 */
export function tokensOf(typed) {
  const folded = fold(typed ?? '');
  let end = 0;
  return Array.from(folded.matchAll(TOKEN), (match) => {
    const [text, before] = [match[0], folded.slice(end, match.index)];
    const number = match[1]?.replace(',', '');
    end = match.index + text.length;
    const [unit, factor] = (number && LISTS.units.find((_, at) => match[at + 2])) || [];
    const isArabic = /^\p{Script=Arabic}/u.test(text);
    const base = unit ? +(number * factor).toFixed(3) + unit : (number ?? baseOf(text, isArabic));
    return { text, word: number ?? text, base, before, isArabic, isNumber: Boolean(number) };
  });
}

/** Whether a token is in one of the lists of word-lists.json. */
export function isListed(list) {
  const bases = new Set(tokensOf(LISTS[list]).map(({ base }) => base));
  return (token) => bases.has(token.base);
}

const [isModifier, startsClause] = [isListed('modifiers'), isListed('clauseStarts')];

export const isNoun = (token) => !token.isNumber && token.word.length > 1 && !isModifier(token);

/**
 * The `main` tokens say what a thing is, before any "for", "with" or comma. Its `head` noun is the
 * last of them in English and the first in Arabic: "laptop bag" and "حقيبة لابتوب" are bags.
 */
export function subjectOf(tokens) {
  const breaks = (token) => startsClause(token) || /[,،(|]| [-–] /.test(token.before);
  const main = tokens.slice(0, tokens.slice(1).findIndex(breaks) + 1 || undefined);
  const nouns = main.filter(isNoun);
  return { main, head: nouns.find(({ isArabic }) => isArabic) ?? nouns.at(-1) };
}
