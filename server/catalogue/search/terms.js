// A term is a typed word, quantity or model number, with the tsquery `phrases` that stand for it.
// Tokens hold no sign that a tsquery reads as an operator.
import { sql } from 'kysely';
import { json, opaqueParam } from '../../db/helpers.js';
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

/** A word as two, in every way. The shop's words, which have no article, tell which can be found. */
function splitsOf({ base, isNumber }) {
  const letters = isNumber || base.length < 4 ? [] : [...base];
  return letters.slice(2).map((_, at) => {
    const halves = [letters.slice(0, at + 1).join(''), letters.slice(at + 1).join('')];
    const [first, second] = halves.map(withoutArticle);
    return { phrase: halves.join('<->'), first, second };
  });
}

// The shop's words hold every lexeme that begins so, since it can be no number and have no article.
const isPlainStart = (start) => /^(?![وب]?ال|لل)\p{L}{3,}$/u.test(start);

/** What stands for the group at `at`: itself joined to its neighbours, and their synonyms. */
function phrasesAt(groups, at, dictionary) {
  const runs = [[0, 1], [-1, 1], [0, 2], [-2, 1], [-1, 2], [0, 3]]; // prettier-ignore
  const spans = runs.map(([from, to]) => groups.slice(Math.max(0, at + from), at + to).flat());
  const joined = spans.flatMap(joinedForms);
  const [token] = groups[at];
  const synonyms = joined.flatMap((form) => dictionary.get(form) ?? []);
  const words = joined.filter((form) => !/\d/.test(form));
  return [...words, ...soundLexemes(token), ...synonyms];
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
    const whole = [phraseOf(group), ...phrasesAt(meant, at, dictionary)];
    const splits = splitsOf(meant[at][0]);
    const phrases = [...whole, ...splits.map(({ phrase }) => phrase)];
    const start = meant[at].map(({ word }) => word).join('<->');
    // A bare number is whole: 15 is not the start of 150.
    const isOpen = isModel || (!token.isNumber && (start.length > 1 || tokens.length === 1));
    const starts = isOpen ? [start, withoutArticle(start)] : [];
    const plainStart = starts.find(isPlainStart);
    const prefixes = starts.filter((one) => one !== plainStart).map((one) => `${one}:*`);
    const query = { phrases: anyOf([...whole, ...prefixes]), splits, start: plainStart };
    const text = group.map((part) => part.text).join('');
    return { token, text, phrases, query, isModel, isHead: token === head };
  });
  const required = terms.filter(({ token, isModel }) => isModel || !isSmall(token));
  return required.length > 0 ? required : terms;
}

/** The products that have all of `terms`, and of the tsqueries in `also`. */
export const matching = (terms, also = []) =>
  json([...terms.map(({ query }) => query), ...also.map((phrases) => ({ phrases }))]);

/** The condition that a product is among those of a `matching`, or of a parameter that holds one. */
export const isAmong = (match) => sql`words @@ (select words_query(${match}::text::jsonb))`;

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
