// The fields that forms and routes share. An issue's message is a code, which the app words.
import { z } from 'zod';
import { MAX_PHOTOS } from '../choices.js';
import { isPositive } from '../money.js';
import { fromDubaiTime } from '../time.js';
import { plain, readAmount, readPhone, readWhole, withoutMarks } from '../typed.js';

const MAX_TYPED_LENGTH = 320;

export const isBlank = (input) =>
  input == null || (typeof input === 'string' && withoutMarks(input).trim() === '');

const missingOrInvalid = { error: ({ input }) => (isBlank(input) ? 'required' : 'invalid') };

/** A field read by one of the readers in typed.js, or another of that shape. */
export const typed = (read) =>
  z.union([z.string(), z.number()], missingOrInvalid).transform((input, context) => {
    const refuse = (message) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    if (isBlank(input)) return refuse('required');
    if (String(input).length > MAX_TYPED_LENGTH) return refuse('invalid');
    const { value, problem } = read(String(input));
    return problem ? refuse(problem) : value;
  });

/** Left out, the field is undefined; emptied, it is null. */
export const optional = (field) =>
  z.preprocess((input) => (isBlank(input) ? null : input), field.nullable()).optional();

// PostgreSQL cannot hold NUL or half a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\uD800-\uDFFF]/gu;

export const text = (maxLength) =>
  z
    .string(missingOrInvalid)
    .overwrite((input) => input.replace(UNSTORABLE, '').trim())
    .max(maxLength, 'too_long')
    .refine((input) => !isBlank(input), 'required');

export const oneOf = (values) => z.enum(values, missingOrInvalid);

export const id = z.guid(missingOrInvalid).toLowerCase();

export const photoIds = z.array(id).max(MAX_PHOTOS, 'too_many').default([]);

export const flag = z.union([z.boolean(), z.stringbool()], missingOrInvalid);

export const phone = typed(readPhone);

export const email = typed((input) => {
  const value = plain(input).toLowerCase();
  return z.email().max(254).safeParse(value).success ? { value } : { problem: 'email_invalid' };
});

export const amount = typed(readAmount);

export const positiveAmount = amount.refine(isPositive, 'amount_zero');

export const whole = (min = 0, max = Number.MAX_SAFE_INTEGER) =>
  typed(readWhole).pipe(z.number().min(min, 'too_small').max(max, 'too_big'));

const isPlausibleYear = (iso) => iso >= '1900' && iso < '2200';

/** A calendar day, as YYYY-MM-DD. */
export const day = typed((input) => {
  const value = plain(input);
  const valid = z.iso.date().safeParse(value).success && isPlausibleYear(value);
  return valid ? { value } : { problem: 'date_invalid' };
});

/** An ISO 8601 time, as a Date. One with no zone is Dubai time. */
export const instant = typed((input) => {
  const iso = plain(input);
  const valid = z.iso.datetime({ offset: true, local: true }).safeParse(iso).success;
  if (!valid || !isPlausibleYear(iso)) return { problem: 'date_invalid' };
  return { value: /Z|[+-]\d\d:\d\d$/.test(iso) ? new Date(iso) : fromDubaiTime(iso) };
});

/** A failed parse as [{field, code, limit?}], for a form to show beside its fields. */
export const fieldProblems = (issues) =>
  issues.map(({ path, message, maximum, minimum }) => ({
    field: path.join('.'),
    code: /^[a-z_]+$/.test(message) ? message : 'invalid',
    limit: maximum ?? minimum,
  }));
