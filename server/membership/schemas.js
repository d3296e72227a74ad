import { z } from 'zod';
import { count, time } from '../http/schemas.js';
import { order } from '../orders/schemas.js';
import { pointEntry, tierChange, tierName } from '../rewards/schemas.js';

export const balances = {
  tier: tierName,
  lifetimePoints: count,
  clearedPoints: count,
  pendingPoints: count,
};

export const standing = z.object({
  ...balances,
  nextTier: tierName.nullable(),
  pointsToNextTier: count.nullable(),
  canWithdraw: z.boolean(),
  nextClearsAt: time.nullable(),
  promotion: z
    .object({ tier: tierName, at: time.nullable().describe('Null while it waits on a delivery') })
    .nullable()
    .describe('The promotion that pending points already reach'),
  news: z
    .object({
      kind: z.enum(['welcome', 'rise', 'drop']),
      fromTier: tierName.nullable(),
      change: tierChange,
    })
    .nullable()
    .describe('Present until POST /rewards/seen'),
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
  months: z
    .array(z.object({ month: z.string(), points: count }))
    .describe('Lifetime points gained'),
  comparison: z
    .object({ orders: count, earnedPoints: count, nextTierPoints: count })
    .nullable()
    .describe("A Scout's recent orders, and what Guard would have earned on them"),
  hasOrdered: z.boolean(),
});

export const receipt = pointEntry.extend({ related: z.array(pointEntry), order: order.nullable() });
