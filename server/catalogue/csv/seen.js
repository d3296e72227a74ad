// An export's `row_seen` cell names the product and holds a fingerprint of each other cell, so that
// the import can tell which were edited. The server keeps nothing of an export.
import { createHash } from 'node:crypto';
import { Decimal } from '../../../rules/money.js';
import { plain, readAmount } from '../../../rules/typed.js';
import { monthNamed, numbersIn, orderShowing } from './dates.js';
import { COLUMNS } from './format.js';

const SEEN_COLUMNS = COLUMNS.filter((column) => column !== 'stock');
const ROW_SEEN = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})~([\da-f]{8})~(-?\d{1,9})~(.*)$/;
const NUMBER = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d{1,3})?$/i;
const DAY = /^\d{4}-\d\d-\d\d$/;

/** Whether a spreadsheet may take this text for a number, a date or a truth value. */
const isFragile = (text) =>
  /^(?:true|false|yes|no)$/i.test(text) ||
  (/^[\w .,:/%+-]{1,64}$/.test(text) &&
    /\d/.test(text) &&
    (text.toLowerCase().match(/[a-z]+/g) ?? []).every(
      (part) => /^(?:e|[ap]m)$/.test(part) || monthNamed(part),
    ));

/** Text that may come back rewritten is kept whole. Of other text, a hash is enough. */
export const fingerprintOf = (text) =>
  text === '' || isFragile(text)
    ? text
    : `#${createHash('sha256').update(text.normalize()).digest('base64url').slice(0, 7)}`;

export const writeRowSeen = ({ id, unitsSupplied }, cells, mark) =>
  [id, mark, unitsSupplied, ...SEEN_COLUMNS.map((column) => fingerprintOf(cells[column]))].join(
    '~',
  );

/** {id, mark, unitsSupplied, cells}, or undefined if the cell is not as an export wrote it. */
export function readRowSeen(cell = '') {
  const [, id, mark, unitsSupplied, rest] = ROW_SEEN.exec(plain(cell)) ?? [];
  const fingerprints = rest?.split('~');
  if (fingerprints?.length !== SEEN_COLUMNS.length) return undefined;
  const cells = Object.fromEntries(SEEN_COLUMNS.map((column, at) => [column, fingerprints[at]]));
  return { id, mark, unitsSupplied: Number(unitsSupplied), cells };
}

/** 00123 as 123, 8.90 as 8,9, 1250.00 as 1,250, or a barcode as 6.29E+12. */
function isSameNumber(original, cell) {
  const [exact, text] = [original, cell].map((number) => number.replace(/%$/, ''));
  if (!NUMBER.test(exact)) return false;
  const written = readAmount(text).value ?? text.replace(/,(?=\d{3}$)/, '').replace(',', '.');
  if (!NUMBER.test(written)) return false;
  // A spreadsheet keeps 15 digits, and shows fewer beside an exponent.
  const digits = Math.min(15, /e/i.test(written) ? written.replace(/e.*|\D/gi, '').length : 15);
  const roundings = [Decimal.ROUND_HALF_UP, Decimal.ROUND_DOWN];
  const readings = [
    exact,
    ...roundings.map((way) => new Decimal(exact).toSignificantDigits(digits, way)),
  ];
  return readings.some((reading) => new Decimal(written).eq(reading));
}

/** 1-2 as 02-Jan, or MAR1 as 01/03/2027: it keeps the numbers, and changes the marks between them. */
function isSameAsDate(original, cell) {
  const shape = (text) => text.replace(/\d+/g, '0');
  const left = numbersIn(cell);
  const isKept = (number) => left.includes(number) && left.splice(left.indexOf(number), 1);
  const numbers = numbersIn(original);
  return (
    isFragile(cell) &&
    numbers.length > 1 &&
    shape(original) !== shape(cell) &&
    numbers.every(isKept)
  );
}

/** Whether `cell` is what was exported as `fingerprint`, at most rewritten by a spreadsheet. */
export function isUntouched(cell, fingerprint) {
  if (fingerprintOf(cell) === fingerprint) return true;
  if (cell === '' || !isFragile(fingerprint)) return false;
  if (NUMBER.test(fingerprint) || fingerprint.endsWith('%')) return isSameNumber(fingerprint, cell);
  if (DAY.test(fingerprint)) return Boolean(orderShowing(cell, fingerprint));
  return cell.toLowerCase() === fingerprint.toLowerCase() || isSameAsDate(fingerprint, cell);
}
