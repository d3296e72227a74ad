import { z } from 'zod';
import { compact, readPhone } from '../typed.js';
import { email, id, oneOf, optional, text, typed } from './fields.js';

export const TICKET_TOPICS = [
  'order',
  'delivery',
  'return',
  'payment',
  'points',
  'account',
  'other',
];
const MAX_MESSAGE_LENGTH = 2000;
const MAX_SELLER_CATEGORIES = 30;

export const messageForm = z
  .object({ text: optional(text(MAX_MESSAGE_LENGTH)), photoId: optional(id) })
  // `when` runs the check beside other fields' problems, so that a form shows them all at once.
  .refine((message) => message?.text || message?.photoId, {
    path: ['text'],
    error: 'required',
    when: () => true,
  });

export const ticketForm = messageForm.safeExtend({
  topic: oneOf(TICKET_TOPICS),
  orderId: optional(id),
});

// Each emirate and free zone numbers its licences in its own way.
const licenceNo = typed((input) => {
  const value = compact(input);
  return /^(?=.*\d)[\p{L}\d/.]{3,30}$/u.test(value) ? { value } : { problem: 'licence_invalid' };
});

/** An email address or a telephone number. A company's may be a landline, or abroad. */
const contact = typed((input) => {
  const number = compact(input).replace(/^00/, '+');
  const value =
    email.safeParse(input).data ?? readPhone(input).value ?? /^\+?\d{7,15}$/.exec(number)?.[0];
  return value ? { value } : { problem: 'contact_invalid' };
});

export const applicationForm = z.object({
  company: text(120),
  licenceNo,
  categories: z
    .array(id, 'required')
    .min(1, 'required')
    .max(MAX_SELLER_CATEGORIES, 'too_many')
    .overwrite((ids) => [...new Set(ids)]),
  contact,
});
