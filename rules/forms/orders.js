import { z } from 'zod';
import { MAX_CART_LINES, MAX_QTY, PAY_METHODS } from '../pricing.js';
import { iban } from './banking.js';
import { amount, id, oneOf, optional, photoIds, text, whole } from './fields.js';

/** What the shopper chose and saw. The server refuses to go on if its own figures differ. */
export const checkoutTermsForm = z.object({
  payMethod: oneOf(PAY_METHODS),
  useWallet: z.boolean().default(false),
  expectedTotal: amount,
  expectedPoints: optional(whole()),
});

export const orderForm = checkoutTermsForm.extend({
  addressId: id,
  paymentRef: optional(id),
  note: optional(text(500)),
});

export const unitsForm = z
  .array(z.object({ productId: id, qty: whole(1, MAX_QTY) }))
  .max(MAX_CART_LINES, 'too_many');

export const returnForm = z.object({
  items: unitsForm.min(1, 'required'),
  reason: text(1000),
  photoIds,
  iban: optional(iban),
});

/** The amounts of the estimate that staff saw. The server refunds nothing if its own differ. */
export const refundSeenForm = z.object({
  refundAed: amount,
  shortfallAed: amount,
  payoutAed: amount,
});

export const reviewForm = z.object({
  orderId: id,
  productId: id,
  rating: whole(1, 5),
  text: optional(text(2000)),
  photoIds,
});
