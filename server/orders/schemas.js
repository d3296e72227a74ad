// Defaults fill what a new order lacks, and what is missing from a reply that an older version stored.
import { z } from 'zod';
import { PAY_METHODS } from '../../rules/pricing.js';
import { CANCEL_REASONS, ORDER_STATUSES, RETURN_STATUSES } from '../../rules/statuses.js';
import { count, facts, money, time } from '../http/schemas.js';
import { documentSummary } from '../invoices/schemas.js';
import { pointEntry, tierName } from '../rewards/schemas.js';

export const namedProduct = z.object({
  productId: z.string(),
  titleEn: z.string(),
  titleAr: z.string().nullable(),
  imageId: z.string().nullable(),
});

export const line = namedProduct.extend({
  title: z.string(),
  unitPrice: money,
  qty: count,
  campaignMultiplier: z.number(),
  campaignName: z.string().nullable(),
  campaignNameAr: z.string().nullable(),
});

export const price = {
  subtotal: money,
  welcomeDiscount: money,
  deliveryFee: money,
  walletUsed: money,
  total: money,
  points: count,
  tier: tierName,
  tierMultiplier: z.number(),
};

const cardState = z.enum(['pending', 'done', 'declined']).nullable();

const cardRefund = z
  .object({
    id: z.string(),
    cardState,
    amountAed: money,
    neverCharged: z.boolean().describe('The card was charged less, so nothing has to go back'),
    paidBy: z.enum(['wallet', 'transfer']).nullable().describe('How a declined refund was paid'),
  })
  .nullable();

const refundFigures = {
  refundAed: money.nullable().describe('Both shares together, before any shortfall'),
  deliveryFeeAed: money.default('0.00').describe('The part of the refund that is the delivery fee'),
  toPaymentAed: money.nullable().describe('The share that was paid by card or cash'),
  toWalletAed: money.nullable().describe('The share that was paid with wallet credit'),
  shortfallAed: money.nullable().describe('Kept back for points that were already spent'),
  payoutAed: money.nullable().describe('What reaches the card or bank'),
  pointsLost: count.nullable().describe('Order points and review awards'),
  milestonesLost: z.array(z.object({ orders: count, points: count })).default([]),
  destination: z
    .enum(['card', 'bank', 'wallet', 'uncollected'])
    .describe('Of the paid share. `uncollected` is cash that the driver does not ask for'),
};

export const refundEstimate = z.object(refundFigures);

export const returnRequest = z.object({
  id: z.string(),
  orderId: z.string(),
  userId: z.string(),
  kind: z
    .enum(['shopper', 'staff', 'unsupplied'])
    .default('shopper')
    .describe('Who started it, or `unsupplied` for units taken off before shipping'),
  status: z.enum(RETURN_STATUSES),
  items: z.array(namedProduct.extend({ qty: count })),
  itemIds: z.array(z.string()),
  reason: z.string(),
  photoIds: z.array(z.string()),
  iban: z.string().nullable().describe('Masked, except to staff'),
  staffNote: z.string().nullable().describe('The notes of all its decisions, a line each'),
  transferReference: z.string().nullable().default(null),
  ...refundFigures,
  cardState: cardState.describe('Of its refund to the card'),
  cardRefund,
  refundedAt: time.nullable(),
  createdAt: time,
});

const orderItem = line.extend({
  sku: z.string().nullish(),
  referencePriceAed: money.nullish().describe('The lowest price elsewhere on that day, if higher'),
  refundedQty: count.describe('Returned, or taken off before shipping'),
});

export const order = z.object({
  id: z.string(),
  number: count,
  userId: z.string(),
  status: z.enum(ORDER_STATUSES),
  addressSnapshot: facts.nullable(),
  note: z.string().nullable(),
  items: z.array(orderItem),
  ...price,
  termsId: z.string().optional(),
  pointsUsed: count.default(0),
  uncollectedAed: money.default('0.00').describe('Cash that the driver does not ask for'),
  payMethod: z.enum(PAY_METHODS),
  paymentRef: z.string().nullable(),
  cardState: cardState.default(null).describe('Of the charge; null until it is asked for'),
  cardRefund: cardRefund.default(null).describe('Of a cancelled order that had been charged'),
  courier: z.string().nullable().default(null),
  trackingNumber: z.string().nullable().default(null),
  cancelReason: z.enum(CANCEL_REASONS).nullable().default(null),
  staffNote: z.string().nullable().default(null),
  timeline: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: time })),
  deliveredAt: time.nullable(),
  createdAt: time,
});

export const orderDetail = order.extend({
  items: z.array(orderItem.extend({ returnableQty: count, canReview: z.boolean() })),
  returnUntil: time.nullable().describe('Null before delivery and once returns have closed'),
  returnInstructionsEn: z.string().nullish().describe('While a return is approved'),
  returnInstructionsAr: z.string().nullish(),
  card: z
    .object({ last4: z.string(), status: z.string(), dueAed: money, holdEndsAt: time.nullable() })
    .nullable(),
  invoice: documentSummary
    .extend({ trn: z.string().nullable(), creditNotes: z.array(documentSummary) })
    .nullable(),
  pointEntries: z.array(pointEntry),
  returns: z.array(returnRequest),
});
