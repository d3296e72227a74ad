import { Decimal } from './money.js';
import { daysAfter } from './time.js';

export const REFERENCE_FRESH_DAYS = 30;

/** The first day on which a reference price is out of date. Days are Dubai's, as YYYY-MM-DD. */
const outdatedOn = ({ checkedAt }) =>
  daysAfter(checkedAt, REFERENCE_FRESH_DAYS).toISOString().slice(0, 10);

export const isOutdated = (reference, today) => today >= outdatedOn(reference);

/** The saving against the lowest fresh reference price, rounded down; 0 claims none. */
export function savings(priceAed, referencePrices, today) {
  const fresh = referencePrices.filter((reference) => !isOutdated(reference, today));
  if (fresh.length === 0) return { referencePriceAed: null, savingsPercent: 0 };
  const lowest = Decimal.min(...fresh.map((reference) => reference.priceAed));
  const percent = lowest.minus(priceAed).times(100).divToInt(lowest).toNumber();
  return { referencePriceAed: lowest.toFixed(2), savingsPercent: Math.max(0, percent) };
}

/** What `savings` gives as the days pass: each step holds until its `endsOn`, and then none does. */
export function savingsSteps(priceAed, referencePrices) {
  const ends = [...new Set(referencePrices.map(outdatedOn))].sort();
  return ends.map((endsOn, step) => ({
    endsOn,
    ...savings(priceAed, referencePrices, ends[step - 1] ?? ''),
  }));
}
