// A term is a typed word, quantity or model number, with the tsquery `phrases` that stand for it.
// Tokens hold no sign that a tsquery reads as an operator.
import { opaqueParam } from '../../db/helpers.js';
import { param } from '../../db/prepared.js';
import { joinedForms, phraseOf } from './dictionary.js';
import { ACCESSORY, isAccessory, soundLexemes } from './lexemes.js';
import { isListed, subjectOf, withoutArticle } from './words.js';

const isSmall = isListed('small');
const isCategory = (phrase) => phrase[0] === '#';
const anyOf = (queries) => `(${[...new Set(queries)].join('|') || '+nothing'})`;
const allOf = (queries) => `(${queries.join('&')})`;

/** A tsquery that is parsed once for its statement, and planned the same whatever its words. */
export const tsquery = (name) => opaqueParam(param(name), 'text::tsquery');

/** What stands for the group at `at`: itself split, joined to its neighbours, and their synonyms. */
function phrasesAt(groups, at, dictionary) {
  const runs = [[0, 1], [-1, 1], [0, 2], [-2, 1], [-1, 2], [0, 3]]; // prettier-ignore
  const spans = runs.map(([from, to]) => groups.slice(Math.max(0, at + from), at + to).flat());
  const joined = spans.flatMap(joinedForms);
  const [token] = groups[at];
  const letters = token.isNumber || token.base.length < 4 ? [] : [...token.base];
  const splits = letters.slice(2).map((_, cut) => letters.toSpliced(cut + 1, 0, '<->').join(''));
  const synonyms = joined.flatMap((form) => dictionary.get(form) ?? []);
  const words = joined.filter((form) => !/\d/.test(form));
  return [...words, ...soundLexemes(token), ...splits, ...synonyms];
}

/** The terms that a product must have. Small words count only when there are no others. */
export function termsOf(tokens, dictionary) {
  const groups = [];
  for (const token of tokens) {
    // A model's letters stay with its digits: the "s" of "s24" is not the size of a shirt.
    const isModelPart = (one) => one && (one.isNumber || one.word.length <= 4);
    const continues = !token.before && isModelPart(token) && isModelPart(groups.at(-1)?.at(-1));
    groups.push([...(continues ? groups.pop() : []), token]);
  }
  const meant = groups.map((group) => group.map((token) => token.meant ?? token));
  const { head } = subjectOf(tokens);
  const terms = groups.map((group, at) => {
    const [token, isModel] = [group[0], group.length > 1];
    const phrases = [phraseOf(group), ...phrasesAt(meant, at, dictionary)];
    const start = meant[at].map(({ word }) => word).join('<->');
    // A bare number is whole: 15 is not the start of 150.
    const isOpen = isModel || (!token.isNumber && (start.length > 1 || tokens.length === 1));
    const starts = isOpen ? [start, withoutArticle(start)] : [];
    const query = anyOf([...phrases, ...starts.map((one) => `${one}:*`)]);
    const text = group.map((part) => part.text).join('');
    return { token, text, phrases, query, isModel, isHead: token === head };
  });
  const required = terms.filter(({ token, isModel }) => isModel || !isSmall(token));
  return required.length > 0 ? required : terms;
}

/** The products that have all of `terms`, and of the tsqueries in `also`. */
export const matching = (terms, also = []) => allOf([...terms.map(({ query }) => query), ...also]);

/** The products that have one of `terms` with one of these weights. */
export function namedBy(terms, weights) {
  const phrases = terms.flatMap((term) => term.phrases).filter((phrase) => !isCategory(phrase));
  // The head of a phrase is its last word in English, and its first in Arabic.
  return anyOf(phrases.map((one) => one.replace(/^\w/.test(one) ? /$/ : /<|$/, `:${weights}$&`)));
}

/** What each quality adds to a match's relevance. */
// prettier-ignore
export const RELEVANCE = {
  whole: 64, inStock: 32, notAccessory: 16, main: 8, inOrder: 5, head: 4, category: 2, exact: 1,
};

/** A tsquery for each quality that words decide. */
export function relevanceQueries({ terms, tokens, dropped }) {
  const having = (all, weights) =>
    allOf(all.map(({ phrases }) => anyOf(phrases.map((phrase) => phrase + weights))));
  const heads = [terms.find(({ isHead }) => isHead) ?? terms.at(-1)];
  return {
    whole: having([...terms, ...dropped], ''),
    notAccessory: anyOf(tokens.some(isAccessory) ? [] : [`!${ACCESSORY}`]),
    main: having(terms, ':ABC'),
    inOrder: anyOf(tokens[1] ? [phraseOf(tokens.map((token) => token.meant ?? token))] : []),
    head: namedBy(heads, 'A'),
    category: anyOf(heads.flatMap(({ phrases }) => phrases.filter(isCategory))),
    exact: allOf(tokens.map(({ word }) => word)),
  };
}
