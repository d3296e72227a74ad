import { z } from 'zod';
import { WITHDRAWAL_STATUSES } from '../../rules/statuses.js';
import { count, money, time } from '../http/schemas.js';
import { order } from '../orders/schemas.js';
import { pointEntry, suspension, terms, tierChange, tierName } from '../rewards/schemas.js';

export const balances = {
  tier: tierName,
  lifetimePoints: count,
  clearedPoints: count,
  pendingPoints: count,
};

const promotion = z.object({
  tier: tierName,
  at: time.nullable().describe('Null while it waits on a delivery'),
});

export const standing = z.object({
  ...balances,
  nextTier: tierName.nullable(),
  pointsToNextTier: count.nullable(),
  canWithdraw: z.boolean(),
  nextClearsAt: time.nullable(),
  promotion: promotion.nullable().describe('The promotion that pending points already reach'),
  suspension,
  news: z
    .object({
      kind: z.enum(['welcome', 'rise', 'drop']),
      fromTier: tierName.nullable(),
      change: tierChange,
      stoppedWithdrawals: z.array(z.object({ amountAed: money, points: count })),
    })
    .nullable()
    .describe('The welcome or a change of tier, until POST /rewards/seen'),
  now: time,
});

const pendingGroup = z.object({ points: count, orders: count });

export const outlook = z.object({
  bonuses: z.array(pointEntry).describe('The one-off bonuses received'),
  steps: z.array(
    z.object({
      key: z.enum(['phone', 'follow', 'profile', 'order', 'review', 'referral']),
      done: z.boolean(),
      points: count.nullable(),
    }),
  ),
  clearing: z
    .array(pendingGroup.extend({ clearsAt: time }))
    .describe('By Dubai day, with the last instant of each'),
  awaitingDelivery: pendingGroup,
  promotions: z.array(promotion).describe('Each tier that pending points reach'),
  months: z
    .array(z.object({ month: z.string(), points: count }))
    .describe('Lifetime points gained'),
  comparison: z
    .object({ orders: count, earnedPoints: count, nextTierPoints: count })
    .nullable()
    .describe("A Scout's recent orders, and what Guard would have earned on them"),
  hasOrdered: z.boolean(),
  hasWithdrawals: z.boolean(),
});

export const receipt = pointEntry.extend({
  related: z.array(pointEntry),
  terms: terms.describe('Those that it was earned under'),
  order: order.nullable(),
  withdrawal: z.object({ status: z.enum(WITHDRAWAL_STATUSES) }).nullable(),
});

const stepFigures = z.object({
  type: z.string().describe('Of a bonus'),
  tier: tierName,
  points: count.describe('What it earns, clears or spends'),
  orders: count.describe("A milestone's place in the count"),
  ordersLeft: count,
  orderId: z.string().describe('The order that reached a milestone, or will on delivery'),
  quarter: count,
  target: count.describe('The lifetime points that reach it'),
  pointsLeft: count.describe('Beyond those that are pending'),
  discounted: z.boolean(),
  at: time.nullable(),
});

const STEP_KINDS = `joined bonus firstOrder milestone firstDirham quarter clearing spend
  nextDirham tier`.split(/\s+/);

export const wayUp = z.object({
  steps: z
    .array(
      stepFigures
        .partial()
        .extend({ kind: z.enum(STEP_KINDS), state: z.enum(['done', 'waiting', 'next', 'todo']) }),
    )
    .describe('Exactly one is `next`. Empty above Scout'),
  pace: z.object({ at: time, ordersLeft: count }).nullable().describe('An estimate'),
});

const orderGains = {
  welcomeDiscountAed: money,
  freeDeliveryAed: money,
  savedElsewhereAed: money.describe('Against prices elsewhere on the day of ordering'),
};

export const gains = z.object({
  ...orderGains,
  pointsAed: money.describe('Lifetime points, spent or not'),
  totalAed: money.describe('The discount, free delivery and points. Savings stand apart'),
  pendingPoints: count,
  orders: z.array(z.object({ id: z.string(), number: count, createdAt: time, ...orderGains })),
  limitedToOrders: count.nullable().describe('Set when older orders were left out'),
});

export const boughtProduct = z.object({
  id: z.string(),
  titleEn: z.string(),
  titleAr: z.string().nullable(),
  imageIds: z.array(z.string()),
  priceAed: money,
  stock: count,
});
