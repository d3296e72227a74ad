import { z } from 'zod';
import { EMIRATES } from '../choices.js';
import { compact, readPhone } from '../typed.js';
import { oneOf, optional, text, typed } from './fields.js';

const LANDLINE = /^(?:(?:\+|00)?971)?0?([234679]\d{7})$/;

/** The driver only calls this number, so it may be a landline. */
function readDeliveryPhone(input) {
  const landline = LANDLINE.exec(compact(input).replaceAll('.', ''));
  const value = landline ? `+971${landline[1]}` : readPhone(input).value;
  return value ? { value } : { problem: 'delivery_phone_invalid' };
}

export const addressForm = z.object({
  recipient: optional(text(80)),
  emirate: oneOf(EMIRATES),
  area: text(120),
  street: text(120),
  building: text(120),
  phone: typed(readDeliveryPhone),
  lat: optional(z.number().min(-90).max(90)),
  lng: optional(z.number().min(-180).max(180)),
  isDefault: z.boolean().optional(),
});
