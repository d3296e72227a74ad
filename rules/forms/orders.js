import { z } from 'zod';
import { MAX_CART_LINES, MAX_QTY } from '../pricing.js';
import { CANCEL_REASONS } from '../statuses.js';
import { plain } from '../typed.js';
import { iban } from './banking.js';
import { amount, id, oneOf, optional, photoIds, text, whole } from './fields.js';

const unitsForm = z
  .array(z.object({ productId: id, qty: whole(1, MAX_QTY) }))
  .max(MAX_CART_LINES, 'too_many');

export const returnForm = z.object({
  items: unitsForm.min(1, 'required'),
  reason: text(1000),
  photoIds,
  iban: optional(iban),
});

/** Where the shopper has chosen that a cash refund goes. Each choice has its own form. */
export const CASH_RETURN_FORMS = {
  wallet: returnForm.omit({ iban: true }),
  bank: returnForm.extend({ iban }),
};

const note = text(500);

/** Units that staff take off an order, or take back. The delivery fee can also go back alone. */
export const staffRefundForm = z
  .object({
    items: unitsForm.default([]),
    reason: note,
    withDeliveryFee: z.boolean().default(false),
    iban: optional(iban),
    returnsSeen: optional(whole()).describe('How many returns the order had. 409 if it has more'),
  })
  .refine(({ items, withDeliveryFee }) => items.length > 0 || withDeliveryFee, {
    path: ['items'],
    message: 'required',
  });

export const shippingForm = z.object({
  courier: optional(text(60)),
  trackingNumber: optional(text(60).transform(plain)),
});

export const cancellationForm = z.object({ reason: oneOf(CANCEL_REASONS), note: optional(note) });

const transferReference = text(100);

export const refundForm = z.object({
  unfit: unitsForm.default([]).describe('Units not to sell again'),
  withDeliveryFee: z.boolean().default(false),
  transferReference: optional(transferReference),
});

/** The console records no transfer without its reference. */
export const transferForm = refundForm.extend({ transferReference });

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

export const REPORT_REASONS = ['abuse', 'personal', 'spam', 'other'];

export const reviewReportForm = z.object({ reviewId: id, reason: oneOf(REPORT_REASONS) });
