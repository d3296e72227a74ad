import { z } from 'zod';
import { GENDERS, LOCALES } from '../../rules/choices.js';
import { count, time } from '../http/schemas.js';
import { tierName } from '../rewards/schemas.js';

export const user = z.object({
  id: z.string(),
  authId: z.string(),
  phone: z.string().nullable(),
  phoneVerified: z.boolean(),
  email: z.string().nullable(),
  provedEmail: z.string().nullable().describe('The address that signs in, if any'),
  name: z.string().nullable(),
  birthday: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  locale: z.enum(LOCALES),
  role: z.enum(['shopper', 'staff']),
  referralCode: z.string().nullable(),
  referredBy: z.string().nullable(),
  following: z.boolean(),
  lifetimePoints: count,
  tier: tierName,
  firstOrderUsed: z.boolean(),
  createdAt: time,
});

export const device = z.object({
  deviceKey: z
    .string()
    .min(16)
    .max(100)
    .optional()
    .describe('A random key that this device keeps, so that strangers cannot use up its codes'),
});
