// Turns typed text into terms, and terms into tsqueries. A term is a word, a quantity or a model
// number, with the `phrases` that stand for it: each a list of lexemes that follow one another.
import { ACCESSORY, isAccessory, soundLexemes } from './lexemes.js';
import { baseOf, isListed, subjectOf, withoutArticle } from './words.js';

export const MAX_TOKENS = 12;

const isSmall = isListed('small');

// Lexemes hold no sign that a tsquery reads as an operator.
const anyOf = (queries) => `(${[...new Set(queries)].join('|')})`;
const allOf = (queries) => `(${queries.join('&')})`;
const NOTHING = '+nothing';

const basesOf = (tokens) => tokens.map(({ base }) => base);

/** A model's short letters stay with its digits: the "s" of "s24" is not the size of a shirt. */
function grouped(tokens) {
  const groups = [];
  for (const [at, token] of tokens.entries()) {
    const isShort = ({ isNumber, word }) => isNumber || word.length <= 2;
    if (at > 0 && !token.before && isShort(token) && isShort(tokens[at - 1]))
      groups.at(-1).push(token);
    else groups.push([token]);
  }
  return groups;
}

/** The ways to put a space in a word. */
const splitsOf = ({ word, isNumber }, letters = [...word]) =>
  isNumber || letters.length < 4
    ? []
    : letters
        .slice(1, -1)
        .map((_, at) =>
          [letters.slice(0, at + 1), letters.slice(at + 1)].map((half) => baseOf(half.join(''))),
        );

/** The phrases for the group at `at`: its own, joined to its neighbours, and their synonyms. */
function phrasesAt(groups, at, { synonymsOf }) {
  const spans = [
    [0, 1],
    [-1, 1],
    [0, 2],
    [-2, 1],
    [-1, 2],
    [0, 3],
  ]
    .filter(([from, to]) => at + from >= 0 && at + to <= groups.length)
    .map(([from, to]) => groups.slice(at + from, at + to).flat());
  const joined = spans
    .filter((span) => span.length === 1 || !span.some(({ isNumber }) => isNumber))
    .flatMap((span) => [
      basesOf(span).join(''),
      ...(span.length > 1 ? [baseOf(span.map(({ word }) => word).join(''))] : []),
    ]);
  const [token] = groups[at];
  return [
    basesOf(groups[at]),
    ...[...joined, ...soundLexemes(token)].map((lexeme) => [lexeme]),
    ...spans.flatMap((span) => synonymsOf(basesOf(span))),
    ...joined.flatMap((lexeme) => synonymsOf([lexeme])),
    ...splitsOf(token),
  ];
}

/** The terms that a product must have. Small words count only when there are no others. */
export function termsOf(tokens, dictionary) {
  const groups = grouped(tokens);
  const meant = groups.map((group) => group.map((token) => token.meant ?? token));
  const { head } = subjectOf(tokens);
  const terms = groups.map((group, at) => {
    const phrases = [
      ...new Map(
        [[basesOf(group)], phrasesAt(meant, at, dictionary)]
          .flat()
          .map((phrase) => [`${phrase}`, phrase]),
      ).values(),
    ];
    const start = group.map(({ word }) => withoutArticle(word)).join('<->');
    // A bare number is whole: 15 is not the start of 150.
    const isOpen =
      group.length > 1 || (!group[0].isNumber && (start.length > 1 || groups.length === 1));
    return {
      tokens: group,
      phrases,
      prefixes: isOpen
        ? [`${start}:*`, ...(group.slice(1).length ? [] : [`${group[0].word}:*`])]
        : [],
      categories: dictionary.categoriesNamed(phrases, isOpen && start),
      isHead: group.includes(head),
    };
  });
  const required = terms.filter((term) => !term.tokens.every(isSmall));
  return required.length > 0 ? required : terms;
}

const weighted = (weights) => (phrase) => phrase.map((lexeme) => lexeme + weights).join('<->');

const wholeWords = (term, weights = '') => [
  ...term.phrases.map(weighted(weights)),
  ...term.categories,
];

/** The products that have all of `terms`, and of the lexemes in `also`. */
export const matching = (terms, also = []) =>
  allOf([...terms.map((term) => anyOf([...wholeWords(term), ...term.prefixes])), ...also]);

/** The products whose head noun is one of `terms`. */
export const headedBy = (terms) =>
  anyOf([
    NOTHING,
    ...terms.flatMap(({ phrases }) => phrases.flat()).map((lexeme) => `${lexeme}:A`),
  ]);

/** What each of these adds to a match's relevance. */
export const RELEVANCE = {
  whole: 64,
  inStock: 32,
  unaccessorised: 16,
  main: 8,
  phrase: 5,
  head: 4,
  category: 2,
  exact: 1,
};

/** A tsquery for each part of RELEVANCE that words decide. */
export function relevanceQueries({ terms, tokens }) {
  const heads = terms.filter(({ isHead }) => isHead);
  return {
    whole: allOf(terms.map((term) => anyOf(wholeWords(term)))),
    unaccessorised: tokens.some(isAccessory) ? NOTHING : `!${ACCESSORY}`,
    main: allOf(terms.map((term) => anyOf(wholeWords(term, ':AB')))),
    phrase:
      tokens.length > 1 ? tokens.map((token) => (token.meant ?? token).base).join('<->') : NOTHING,
    head: headedBy(heads),
    category: anyOf([NOTHING, ...heads.flatMap(({ categories }) => categories)]),
    exact: allOf(tokens.map(({ word }) => word)),
  };
}
