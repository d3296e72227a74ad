// Readers of what people type. Each returns {value}, or {problem} with the code of the cause.
import { Decimal } from './money.js';

const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const SEPARATORS = /[\s()[\]\u2010-\u2015\u2212-]/g;
const CURRENCY = /aed|dhs?\.?|د\.?\s?إ\.?|درهم(?:ا|اً)?|دراهم/gi;
const MAX_AMOUNT_AED = '9999999.99';

/** Arabic-Indic and Persian digits as Latin ones. Both blocks start at a multiple of 16. */
export const latinDigits = (text) =>
  text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);

export const withoutMarks = (text) => text.replace(INVISIBLE_MARKS, '');

export const plain = (text) => latinDigits(withoutMarks(String(text)).normalize('NFKC')).trim();

/** A code or number without the spaces, dashes and brackets that people group it with. */
export const compact = (text) => plain(text).replace(SEPARATORS, '').toUpperCase();

export function readPhone(text) {
  const match = /^(?:(?:\+|00)?971)?0?(5\d{8})$/.exec(compact(text).replaceAll('.', ''));
  return match ? { value: `+971${match[1]}` } : { problem: 'phone_invalid' };
}

export function readExpiry(text) {
  const match = /^(0?[1-9]|1[0-2])[/.]?(?:20)?(\d{2})$/.exec(compact(text));
  return match
    ? { value: `${match[1].padStart(2, '0')}/${match[2]}` }
    : { problem: 'expiry_invalid' };
}

const numberText = (text) =>
  plain(text).replace(/\s/g, '').replaceAll('٫', '.').replaceAll('،', ',');

const GROUPED = /^[1-9]\d{0,2}(?:[,٬]\d{3})+(?:\.\d*)?$/;
const GROUPED_WITH_DOTS = /^[1-9]\d{0,2}(?:\.\d{3})+,\d{1,2}$/;

function withDecimalPoint(digits) {
  if (GROUPED.test(digits)) return digits.replace(/[,٬]/g, '');
  if (GROUPED_WITH_DOTS.test(digits)) return digits.replaceAll('.', '').replace(',', '.');
  return digits.replace(/^(\d+),(\d+)$/, '$1.$2');
}

/** A non-negative amount with up to 2 decimals, as a string with exactly 2. */
export function readAmount(text) {
  const typed = numberText(plain(text).replace(CURRENCY, ''));
  if (/^[-\u2212]/.test(typed)) return { problem: 'amount_negative' };
  // 1,250 is a thousand and more to some, and one and a quarter to others.
  if (/^[1-9]\d{0,2},\d{3}$/.test(typed)) return { problem: 'amount_ambiguous' };
  const digits = withDecimalPoint(typed);
  if (!/^(?:\d+\.?\d*|\.\d+)$/.test(digits)) return { problem: 'amount_invalid' };
  if (/\.\d{3}/.test(digits)) return { problem: 'amount_decimals' };
  const amount = new Decimal(digits);
  return amount.gt(MAX_AMOUNT_AED) ? { problem: 'amount_too_large' } : { value: amount.toFixed(2) };
}

/** A count, such as points or stock. With no fractions to mean, a comma can only group. */
export function readWhole(text) {
  const typed = numberText(text);
  const digits = GROUPED.test(typed) ? typed.replace(/[,٬]/g, '') : typed;
  const match = /^(\d{1,12})(?:[.,]0{1,2})?$/.exec(digits);
  return match ? { value: Number(match[1]) } : { problem: 'whole_number' };
}
