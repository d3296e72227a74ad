import { z } from 'zod';
import { maskIban } from '../../rules/forms/banking.js';
import { oneOf, optional } from '../../rules/forms/fields.js';
import { BONUS_TYPES, ENTRY_STATUSES, ENTRY_TYPES } from '../../rules/points.js';
import { WITHDRAWAL_STATUSES } from '../../rules/statuses.js';
import { TIER_NAMES } from '../../rules/tiers.js';
import { count, facts, money, pageQuery, time } from '../http/schemas.js';

export const tierName = z.enum(TIER_NAMES);

const each = (names, field) => z.object(Object.fromEntries(names.map((name) => [name, field])));

export const milestone = z.object({ orders: count, points: count });

export const terms = z.object({
  id: z.string(),
  startsAt: time.describe('1970 for the first terms'),
  tiers: each(
    TIER_NAMES,
    z.object({
      fromPoints: count,
      multiplier: z.number(),
      clearingDays: count,
      freeDeliveryFromAed: money,
    }),
  ),
  bonuses: each(BONUS_TYPES, count),
  welcomeDiscount: z.object({ percent: z.number(), capAed: money }),
  milestones: z.array(milestone),
  milestoneMinimumAed: money,
});

export const suspension = z
  .object({ reason: z.string(), reasonAr: z.string().nullable(), since: time })
  .nullable();

export const pointEntry = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(ENTRY_TYPES),
  points: count,
  multiplier: z.number().describe("The tier's multiplier when the order was placed"),
  orderId: z.string().nullable(),
  status: z.enum(ENTRY_STATUSES),
  clearsAt: time.nullable(),
  reason: z.string().nullable().describe('A code, worded by the app with `facts`'),
  facts,
  reversesId: z.string().nullable(),
  voidReason: z.string().nullable(),
  termsId: z.string().describe('The terms of its order, or those in force when it was posted'),
  createdAt: time,
});

export const ledgerQuery = pageQuery.extend({
  type: optional(oneOf(ENTRY_TYPES)),
  status: optional(oneOf(ENTRY_STATUSES)),
});

export const tierChange = z.object({
  id: z.string(),
  fromTier: tierName.nullable(),
  toTier: tierName,
  cause: z
    .string()
    .describe('`joined`, `terms`, or the type of the entry that crossed the threshold'),
  entryId: z.string().nullable(),
  termsId: z.string().nullable(),
  lifetimePoints: count,
  createdAt: time,
});

export const campaign = z.object({
  id: z.string(),
  name: z.string(),
  nameAr: z.string().nullable(),
  bonusMultiplier: z.number(),
  startsAt: time,
  endsAt: time,
  categoryIds: z.array(z.string()).nullable(),
  tiers: z.array(tierName).nullable().describe('Null for all'),
  dailyFrom: z.string().nullable().describe('HH:mm in Dubai; null for all day'),
  dailyUntil: z.string().nullable(),
  version: count.describe('Grows with each change'),
});

export const withdrawal = z.object({
  id: z.string(),
  userId: z.string(),
  iban: z.string().nullable().describe('Masked, except to staff'),
  accountHolder: z.string().nullable(),
  amountAed: money,
  points: count,
  status: z.enum(WITHDRAWAL_STATUSES),
  rejectionReason: z.enum(['by_staff', 'points_reversed']).nullable(),
  staffNote: z.string().nullable(),
  payableAt: time.nullable().describe('Null once decided, and while no date can be given'),
  waitsFor: z.enum(['return_window', 'open_return', 'suspension']).nullable(),
  createdAt: time,
  updatedAt: time,
});

export const withMaskedIban = (record) => ({
  ...record,
  iban: record.iban && maskIban(record.iban),
});
