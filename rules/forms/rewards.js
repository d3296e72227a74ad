import { z } from 'zod';
import { MAX_CAMPAIGN_MULTIPLIER, MAX_STAFF_GRANT } from '../points.js';
import { plain, readAmount } from '../typed.js';
import { amount, id, instant, optional, text, typed, whole } from './fields.js';

export const conversionForm = z.object({ points: whole() });

export const staffReasonForm = z.object({ reason: text(200), reasonAr: optional(text(200)) });

export const grantForm = staffReasonForm.extend({ points: whole(1, MAX_STAFF_GRANT) });

const bonusMultiplier = typed((input) => {
  const value = Number(readAmount(plain(input).replace(/[x×]/i, '')).value);
  const valid = value > 1 && value <= MAX_CAMPAIGN_MULTIPLIER;
  return valid ? { value } : { problem: 'multiplier_invalid' };
});

export const campaignForm = z
  .object({
    name: text(80),
    nameAr: optional(text(80)),
    bonusMultiplier,
    startsAt: instant,
    endsAt: instant,
    categoryIds: optional(z.array(id).max(100, 'too_many')),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'ends_before_start',
  });

/** `versionSeen` is the version that the form showed, so that a colleague's change is not undone. */
export const campaignChangeForm = campaignForm.safeExtend({ versionSeen: optional(whole()) });

export const settingsForm = z.object({
  launchPeriodEndsAt: optional(instant),
  deliveryFeeAed: amount.optional(),
});
