import { instant } from '../../../rules/forms/fields.js';
import { dubaiDay } from '../../../rules/time.js';
import { plain } from '../../../rules/typed.js';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const TIME_OF_DAY = /[ T,]+\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]m|[صم])?$/i;

export const monthNamed = (name) =>
  name.length > 2 && MONTHS.findIndex((month) => month.startsWith(name)) + 1;

const iso = (year, month, day) => ({
  value: `${year.padStart(4, '20')}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`,
});

/**
 * A day as spreadsheets write it, as YYYY-MM-DD. Whether there is such a day is checked later.
 * 25/12/2026 also gives the `order` that it proves, and 01/02/2026 needs the file's.
 */
export function readSheetDay(cell, fileOrder) {
  const text = plain(cell);
  if (/T.*(?:Z|[+-]\d\d:\d\d)$/.test(text) && instant.safeParse(text).success) {
    return { value: dubaiDay(instant.parse(text)) };
  }
  const parts = text
    .replace(TIME_OF_DAY, '')
    .toLowerCase()
    .split(/[\s/.,-]+/);
  if (parts.length !== 3) return { problem: 'date_invalid' };
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return iso(first, monthNamed(second) || second, third);
  if (monthNamed(first)) return iso(third, monthNamed(first), second);
  if (monthNamed(second)) return iso(third, monthNamed(second), first);
  if (!parts.every((part) => /^\d+$/.test(part))) return { problem: 'date_invalid' };
  // With a short year, even the year's place is a guess.
  if (third.length !== 4) return { problem: 'date_ambiguous' };
  if (Number(first) === Number(second)) return iso(third, second, first);
  const order = (first > 12 && 'day first') || (second > 12 && 'month first') || fileOrder;
  if (!order) return { problem: 'date_ambiguous' };
  const [day, month] = order === 'day first' ? [first, second] : [second, first];
  return { ...iso(third, month, day), order };
}

/** The numbers in a date or time, in order of size. A month's name is its number, and 2027 is 27. */
export const numbersIn = (text) =>
  (
    plain(text)
      .toLowerCase()
      .match(/\d+|[a-z]{3,}/g) ?? []
  )
    .map((part) => (/\d/.test(part) ? part % 100 : monthNamed(part)))
    .sort((a, b) => a - b);

/** The `order` in which `cell` is `day`, an exported date that a spreadsheet has written its own way. */
export function orderShowing(cell, day) {
  const [first, second, year] = plain(cell).replace(TIME_OF_DAY, '').split(/[/.-]/).map(Number);
  const [fullYear, month, date] = day.split('-').map(Number);
  if (year % 100 !== fullYear % 100) return undefined;
  if (first === date && second === month) return 'day first';
  return first === month && second === date ? 'month first' : undefined;
}
