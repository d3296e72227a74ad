import { z } from 'zod';
import { PAY_METHODS } from '../../rules/pricing.js';
import { ORDER_STATUSES, RETURN_STATUSES } from '../../rules/statuses.js';
import { count, facts, money, time } from '../http/schemas.js';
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

export const cart = z.object({
  items: z.array(line.extend({ userId: z.string(), stock: count })),
  ...price,
  firstOrder: z.boolean().describe('The welcome discount is still to be had'),
  walletBalanceAed: money,
  earningBase: money.describe('The part of the total that earns points'),
  nextTier: tierName.nullable(),
  nextTierPoints: count.nullable().describe('What this cart would earn at the next tier'),
  promotesTo: tierName
    .nullable()
    .describe("The tier that this order's points unlock when they clear"),
});

const refundFigures = {
  refundAed: money.nullable().describe('Both shares together, before any shortfall'),
  toPaymentAed: money.nullable().describe('The share that was paid by card or cash'),
  toWalletAed: money.nullable().describe('The share that was paid with wallet credit'),
  shortfallAed: money.nullable().describe('Kept back for points that were already spent'),
  payoutAed: money.nullable().describe('What reaches the card or bank'),
  pointsLost: count.nullable().describe('Order points and review awards'),
};

export const refundEstimate = z.object({
  ...refundFigures,
  destination: z.enum(['card', 'bank', 'wallet']),
});

export const returnRequest = z.object({
  id: z.string(),
  orderId: z.string(),
  userId: z.string(),
  status: z.enum(RETURN_STATUSES),
  items: z.array(namedProduct.extend({ qty: count })),
  itemIds: z.array(z.string()),
  reason: z.string(),
  photoIds: z.array(z.string()),
  iban: z.string().nullable().describe('Masked, except to staff'),
  staffNote: z.string().nullable(),
  ...refundFigures,
  refundedAt: time.nullable(),
  createdAt: time,
});

const orderItem = line.extend({ refundedQty: count });

export const order = z.object({
  id: z.string(),
  number: count,
  userId: z.string(),
  status: z.enum(ORDER_STATUSES),
  addressSnapshot: facts.nullable(),
  note: z.string().nullable(),
  items: z.array(orderItem),
  ...price,
  payMethod: z.enum(PAY_METHODS),
  paymentRef: z.string().nullable(),
  timeline: z.array(z.object({ status: z.enum(ORDER_STATUSES), at: time })),
  deliveredAt: time.nullable(),
  createdAt: time,
});

export const orderDetail = order.extend({
  items: z.array(orderItem.extend({ returnableQty: count, canReview: z.boolean() })),
  returnUntil: time.nullable().describe('Null before delivery and once returns have closed'),
  card: z.object({ last4: z.string(), status: z.string() }).nullable(),
  pointEntries: z.array(pointEntry),
  returns: z.array(returnRequest),
});

const reviewFields = {
  id: z.string(),
  productId: z.string(),
  rating: count,
  text: z.string().nullable(),
  photoIds: z.array(z.string()),
  createdAt: time,
};
export const ownReview = z.object({ ...reviewFields, userId: z.string(), orderId: z.string() });
export const publicReview = z.object({ ...reviewFields, author: z.string().nullable() });
