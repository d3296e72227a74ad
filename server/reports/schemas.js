import { z } from 'zod';
import { TIER_NAMES } from '../../rules/tiers.js';
import { count, money, time } from '../http/schemas.js';
import { tierName } from '../rewards/schemas.js';
import { PENDING_MOVEMENTS, POINT_MOVEMENTS, WALLET_MOVEMENTS } from './statement.js';
import { WATCH_REASONS } from './watch-list.js';

const byTier = z.object(Object.fromEntries(TIER_NAMES.map((tier) => [tier, count])));

export const programme = z.object({
  tiers: z.array(z.object({ tier: tierName, members: count })),
  pendingPoints: count,
  pendingAed: money,
  clearedPoints: count,
  clearedAed: money,
  walletsAed: money,
});

export const trends = z.object({
  months: z.array(
    z.object({
      month: z.string(),
      members: byTier.describe("At the month's end"),
      promotions: count.describe('Not counting those by the sign-up bonus'),
      newScouts: z
        .object({ ordered: count, orderedAgain: count })
        .describe('Scouts whose first order was in the month, and those who have ordered since'),
      liabilityAed: money.describe("Pending points, cleared points and credit at the month's end"),
    }),
  ),
});

const withVat = z.object({ totalAed: money.describe('With VAT'), vatAed: money });

const rolledPoints = (kinds) =>
  z.object({
    opening: count,
    movements: z.array(z.object({ kind: z.enum(kinds), points: count })),
    closing: count,
  });

export const statement = z.object({
  from: time,
  to: time,
  ended: z.boolean().describe('Once true, no figure changes'),
  points: rolledPoints(POINT_MOVEMENTS),
  pendingPoints: rolledPoints(PENDING_MOVEMENTS),
  wallet: z.object({
    openingAed: money,
    movements: z.array(z.object({ kind: z.enum(WALLET_MOVEMENTS), amountAed: money })),
    closingAed: money,
  }),
  sales: withVat.extend({ count, welcomeDiscountAed: money, deliveryFeeAed: money }),
  refunds: withVat.extend({ count }),
  net: withVat,
  payouts: z.object({ count, totalAed: money }).describe('Withdrawals paid'),
});

export const finding = z.object({
  id: z.string(),
  reasons: z.array(z.object({ reason: z.enum(WATCH_REASONS), count })),
  stakeAed: money,
  accountCount: count,
  accounts: z
    .array(
      z.object({
        id: z.string(),
        name: z.string().nullable(),
        phone: z.string().nullable(),
        email: z.string().nullable(),
        suspended: z.boolean(),
      }),
    )
    .describe('The first few that have not been deleted'),
});

const cost = z.object({ amountAed: money, percentOfSales: z.number().nullable() });

const outcome = z.object({
  members: byTier,
  thresholds: byTier,
  lifetimePoints: count,
  pendingPoints: count,
  welcomeDiscountAed: money,
  salesAed: money.describe('The goods that were kept, at list price'),
  costs: z.array(cost.extend({ kind: z.string() })),
  total: cost,
  averageOrderAed: money,
  ordersToGuard: count
    .nullable()
    .describe('Of the average size, for a new Scout with no launch bonus; null past 500'),
  spread: z
    .array(z.object({ fromPoints: count, members: count }))
    .describe('Members by lifetime points'),
});

export const replayed = z.object({
  actual: outcome,
  draft: outcome,
  understatedBonuses: z
    .array(z.string())
    .describe('Bonuses that were 0 for a time, in which the draft counts none of them'),
});

export const replayProgress = z.object({ percent: count });
