import { BONUS_TYPES } from '../../../rules/points.js';
import { changesBetween } from '../../../rules/terms-changes.js';
import { mergeTerms } from '../../../rules/terms.js';
import { TIER_NAMES } from '../../../rules/tiers.js';

const BAND_STARTS = [0, 500, 1_000, 2_000, 3_500, 7_500, 15_000];

export const thresholdsOf = ({ tiers }) =>
  Object.fromEntries(TIER_NAMES.map((tier) => [tier, tiers[tier].fromPoints]));

/** The chart's bars. One starts at each threshold, so that no bar straddles it. */
function bandsFor(...compared) {
  const thresholds = compared.map(thresholdsOf).flatMap(Object.values);
  const isApart = (start) => thresholds.every((from) => Math.abs(start - from) > from / 5);
  return [...new Set([...thresholds, ...BAND_STARTS.filter(isApart)])].sort((a, b) => a - b);
}

/**
 * What a replay of `draft` needs, where `started` are the shop's terms so far. A figure that differs
 * from today's is taken to have always applied, and the others keep their own history. So the two
 * sides differ only by what the draft changes.
 */
export function scenarioFor(started, draft) {
  const current = started.at(-1);
  const changes = changesBetween(current, draft);
  const bonuses = changes.bonuses ?? {};
  return {
    timeline: started.map((terms) => ({
      ...mergeTerms(terms, changes),
      id: terms.id,
      startsAt: +terms.startsAt,
      entryMark: terms.entryMark,
    })),
    bonuses,
    bands: bandsFor(current, draft),
    // A bonus of nothing leaves no entry, so who would have earned it then is not known.
    understatedBonuses: BONUS_TYPES.filter(
      (type) => bonuses[type] && started.some((terms) => terms.bonuses[type] === 0),
    ),
  };
}
