// A month is YYYY-MM, in Dubai time.
import { fromDubaiTime } from './time.js';

export function monthsAfter(month, months) {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + months)).toISOString().slice(0, 7);
}

export const monthStart = (month) => fromDubaiTime(`${month}-01T00:00`);

export const monthPeriod = (month) => ({
  from: monthStart(month),
  to: monthStart(monthsAfter(month, 1)),
});

/** The `count` months that end with `last`, oldest first. */
export const monthsUpTo = (last, count) =>
  Array.from({ length: count }, (_, index) => monthsAfter(last, index + 1 - count));
