import { instant } from '../../../rules/forms/fields.js';
import { dubaiDay } from '../../../rules/time.js';
import { plain } from '../../../rules/typed.js';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME_OF_DAY = /[ T,]+\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]m|[صم])?$/i;

const iso = (year, month, day) => ({
  value: `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
});

/** A day as spreadsheets write it, as YYYY-MM-DD. Whether there is such a day is checked later. */
export function readSheetDay(cell) {
  const text = plain(cell);
  if (/T.*(?:Z|[+-]\d\d:\d\d)$/.test(text) && instant.safeParse(text).success) {
    return { value: dubaiDay(instant.parse(text)) };
  }
  const parts = text
    .replace(TIME_OF_DAY, '')
    .toLowerCase()
    .split(/[\s/.,-]+/);
  if (parts.length !== 3) return { problem: 'date_invalid' };
  const monthNamed = (name) => name.length > 2 && MONTHS.findIndex((m) => m.startsWith(name)) + 1;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return iso(first, monthNamed(second) || second, third);
  if (monthNamed(first)) return iso(third, monthNamed(first), second);
  if (monthNamed(second)) return iso(third, monthNamed(second), first);
  if (!parts.every((part) => /^\d+$/.test(part))) return { problem: 'date_invalid' };
  // With a short year, even the year's place is a guess.
  if (third.length !== 4) return { problem: 'date_ambiguous' };
  if (first > 12 || Number(first) === Number(second)) return iso(third, second, first);
  return second > 12 ? iso(third, first, second) : { problem: 'date_ambiguous' };
}
