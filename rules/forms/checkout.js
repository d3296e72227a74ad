import { z } from 'zod';
import { MAX_CART_LINES, MAX_QTY, PAY_METHODS } from '../pricing.js';
import { amount, id, oneOf, optional, text, whole } from './fields.js';

export const additionForm = z.object({
  items: z
    .array(z.object({ productId: id, qty: whole(1, MAX_QTY) }))
    .min(1, 'required')
    .max(MAX_CART_LINES, 'too_many'),
});

/** What the shopper chose and saw. The server refuses to go on if its own figures differ. */
export const checkoutForm = z.object({
  payMethod: oneOf(PAY_METHODS),
  useWallet: z.boolean().default(false),
  usePoints: z.boolean().default(false),
  expectedTotal: amount,
  expectedPoints: optional(whole()),
  quoteId: optional(text(100)),
});

export const orderForm = checkoutForm.extend({
  addressId: id,
  paymentRef: optional(id),
  note: optional(text(500)),
});
