import { z } from 'zod';
import { fromDubaiTime } from '../time.js';
import { day, instant, optional, typed } from './fields.js';

export const STATEMENT_FILES = ['summary', 'orders', 'refunds', 'withdrawals'];

/** A time, or a day, which stands for its start in Dubai. */
const boundary = typed((input) => {
  const asDay = day.safeParse(input).data;
  const value = asDay ? fromDubaiTime(`${asDay}T00:00`) : instant.safeParse(input).data;
  return value ? { value } : { problem: 'date_invalid' };
});

export const periodQuery = z
  .object({
    from: optional(boundary).describe('Included. By default, the start of a Dubai month'),
    to: optional(boundary).describe('Excluded. By default, the end of the month of `from`'),
  })
  .refine(({ from, to }) => !from || !to || from < to, {
    path: ['to'],
    error: 'ends_before_start',
  });

/** The console asks for whole days, both included. */
export const daysForm = z
  .object({ first: day, last: day })
  .refine(({ first, last }) => first <= last, { path: ['last'], error: 'ends_before_start' });
