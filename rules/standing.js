// A standing is {terms, tier, lifetimePoints, keptThresholds}. A higher threshold demotes nobody, so
// `keptThresholds` has, for a tier that is held, the lowest that has applied since it was reached,
// where that is lower than the one in `terms`.
import { Decimal } from './money.js';
import { STARTING_TIER, TIER_NAMES, tierAfter } from './tiers.js';
import { daysAfter } from './time.js';

export const newStanding = (terms) => ({
  terms,
  tier: STARTING_TIER,
  lifetimePoints: 0,
  keptThresholds: {},
});

/** The lifetime points that this shopper needs to reach `tier`, or to stay in it. */
export const thresholdFor = ({ terms, keptThresholds }, tier) =>
  keptThresholds?.[tier] ?? terms.tiers[tier].fromPoints;

const tierHeld = (standing) =>
  TIER_NAMES.findLast((tier) => standing.lifetimePoints >= thresholdFor(standing, tier)) ??
  STARTING_TIER;

export const tierFor = (terms, lifetimePoints) => tierHeld({ terms, lifetimePoints });

function moveOn(standing, terms, lifetimePoints) {
  const keptThresholds = {};
  for (const tier of TIER_NAMES) {
    const threshold = thresholdFor(standing, tier);
    if (threshold <= lifetimePoints && threshold < terms.tiers[tier].fromPoints)
      keptThresholds[tier] = threshold;
  }
  const next = { terms, lifetimePoints, keptThresholds };
  return { ...next, tier: tierHeld(next) };
}

/** The standing once `points` have cleared. A reversal's points are negative. */
export const afterEarning = (standing, points) =>
  moveOn(standing, standing.terms, standing.lifetimePoints + points);

export const afterTermsStart = (standing, terms) =>
  moveOn(standing, terms, standing.lifetimePoints);

/** Entries that clear and terms that start, as {entry} or {terms}, in the order that they count. */
export const inLedgerOrder = (entries, startingTerms) =>
  [
    ...startingTerms.map((terms) => ({ terms, at: terms.startsAt, seq: terms.entryMark ?? 0 })),
    ...entries.map((entry) => ({ entry, at: entry.clearsAt, seq: entry.seq ?? 0 })),
  ].sort((a, b) => new Date(a.at) - new Date(b.at) || a.seq - b.seq);

export function progressToNextTier({ terms, tier, lifetimePoints }) {
  const nextTier = tierAfter(tier);
  return {
    nextTier,
    pointsToNextTier: nextTier && terms.tiers[nextTier].fromPoints - lifetimePoints,
  };
}

/**
 * The promotions that pending points and `comingTerms` will bring, as [{tier, at}]. `pending` is
 * [{points, clearsAt}]; `at` is null when a promotion waits on an order not yet delivered.
 */
export function comingPromotions(standing, pending) {
  const dated = pending.filter(({ clearsAt }) => clearsAt);
  const events = [
    ...inLedgerOrder(dated, standing.comingTerms ?? []),
    ...pending.filter(({ clearsAt }) => !clearsAt).map((entry) => ({ entry, at: null })),
  ];
  const promotions = [];
  let before = standing;
  for (const { entry, terms, at } of events) {
    const after = entry ? afterEarning(before, entry.points) : afterTermsStart(before, terms);
    if (after.tier !== before.tier) promotions.push({ tier: after.tier, at });
    before = after;
  }
  return promotions;
}

export const comingPromotion = (standing, pending) =>
  comingPromotions(standing, pending)[0] ?? null;

/** The tier that an order's points unlock, beyond what the points already pending will. */
export function promotionByOrder(standing, orderPoints) {
  const without = afterEarning(standing, standing.pendingPoints);
  const { tier } = afterEarning(without, orderPoints);
  return tier === without.tier ? null : tier;
}

/** By the better of the order's tier and the shopper's tier at delivery, in the order's terms. */
export const daysToClear = ({ tiers }, orderTier, currentTier) =>
  Math.min(tiers[orderTier].clearingDays, tiers[currentTier].clearingDays);

export const clearingTime = (terms, deliveredAt, orderTier, currentTier) =>
  daysAfter(deliveredAt, daysToClear(terms, orderTier, currentTier));

/** The whole dirhams of shopping that earn `points` at a tier, with no campaign. */
export const spendToEarn = (terms, tier, points) =>
  new Decimal(points).div(terms.tiers[tier].multiplier).ceil().toFixed(2);

/**
 * When the shopper holds `tier` without the points that a return could still take back: `now` if
 * they do already, and null if that waits on an open return. `atRisk` is [{points, until}], where
 * `until` is null while a return is open.
 */
export function securedAt(standing, tier, atRisk, now) {
  const riskAfter = (instant) =>
    atRisk
      .filter(({ until }) => !until || until > instant)
      .reduce((total, { points }) => total + points, 0);
  const spare = standing.lifetimePoints - thresholdFor(standing, tier);
  const ends = atRisk.map(({ until }) => until).filter((until) => until > now);
  return [now, ...ends.sort((a, b) => a - b)].find((at) => riskAfter(at) <= spare) ?? null;
}
