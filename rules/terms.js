import { STARTING_TIER, TIER_NAMES, tierAfter } from './tiers.js';

const PARTS = ['tiers', 'bonuses', 'welcomeDiscount', 'milestones', 'milestoneMinimumAed'];

const isGroup = (value) => typeof value === 'object' && !Array.isArray(value);

function overlay(base, change) {
  if (change === undefined || !isGroup(base)) return change ?? base;
  return Object.fromEntries(Object.keys(base).map((key) => [key, overlay(base[key], change[key])]));
}

/** The figures of `base` with `changes` laid over them. A list of milestones is replaced whole. */
export const mergeTerms = (base, changes = {}) =>
  Object.fromEntries(PARTS.map((part) => [part, overlay(base[part], changes[part])]));

// For each figure of a tier: when it is out of order with the tier below, and the problem's code.
const TIER_ORDER = {
  fromPoints: [(own, below) => own <= below, 'threshold_not_rising'],
  multiplier: [(own, below) => own < below, 'worse_than_tier_below'],
  clearingDays: [(own, below) => own > below, 'worse_than_tier_below'],
  freeDeliveryFromAed: [(own, below) => own > below, 'worse_than_tier_below'],
};

/** What is wrong between the figures of whole terms, as [{field, code}]. */
export function termsProblems({ tiers, milestones }) {
  const problems = [];
  if (tiers[STARTING_TIER].fromPoints !== 0)
    problems.push({ field: `tiers.${STARTING_TIER}.fromPoints`, code: 'first_tier_not_at_zero' });
  TIER_NAMES.slice(1).forEach((tier, below) => {
    for (const [figure, [isOutOfOrder, code]] of Object.entries(TIER_ORDER)) {
      if (isOutOfOrder(Number(tiers[tier][figure]), Number(tiers[TIER_NAMES[below]][figure])))
        problems.push({ field: `tiers.${tier}.${figure}`, code });
    }
  });
  milestones.forEach(({ orders }, index) => {
    if (milestones.findIndex((other) => other.orders === orders) < index)
      problems.push({ field: `milestones.${index}.orders`, code: 'milestone_repeated' });
  });
  return problems;
}

const comparable = (value) =>
  Array.isArray(value) ? value.map(({ orders, points }) => `${orders}:${points}`).join() : value;

function differencesAt(path, before, after) {
  if (isGroup(before))
    return Object.keys(before).flatMap((key) =>
      differencesAt(`${path}.${key}`, before[key], after[key]),
    );
  return comparable(before) === comparable(after) ? [] : [{ path, before, after }];
}

/** Each figure that differs, as {path, before, after}. `milestones` counts as one figure. */
export const termsDifferences = (before, after) =>
  PARTS.flatMap((part) => differencesAt(part, before[part], after[part]));

/** The differences that matter to a shopper who holds `tier`. */
export function differencesFor(tier, before, after, { hasOrdered = true } = {}) {
  const prefixes = [
    ...['multiplier', 'clearingDays', 'freeDeliveryFromAed'].map((own) => `tiers.${tier}.${own}`),
    `tiers.${tierAfter(tier)}.fromPoints`,
    ...['follow', 'profile', 'referral', 'review'].map((bonus) => `bonuses.${bonus}`),
    ...(tier === STARTING_TIER ? ['milestone'] : []),
    ...(hasOrdered ? [] : ['welcomeDiscount']),
  ];
  return termsDifferences(before, after).filter(({ path }) =>
    prefixes.some((prefix) => path.startsWith(prefix)),
  );
}
