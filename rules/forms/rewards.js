import { z } from 'zod';
import { MAX_CAMPAIGN_MULTIPLIER, MAX_STAFF_GRANT } from '../points.js';
import { TIER_NAMES } from '../tiers.js';
import { plain, readAmount } from '../typed.js';
import { id, instant, oneOf, optional, text, typed, whole } from './fields.js';

export const conversionForm = z.object({ points: whole() });

export const staffReasonForm = z.object({ reason: text(200), reasonAr: optional(text(200)) });

export const grantForm = staffReasonForm.extend({ points: whole(1, MAX_STAFF_GRANT) });

/** Up to the highest that a campaign may have, and as low as `isEnough` allows. */
export const multiplier = (isEnough, problem) =>
  typed((input) => {
    const value = Number(readAmount(plain(input).replace(/[x×]/i, '')).value);
    return isEnough(value) && value <= MAX_CAMPAIGN_MULTIPLIER ? { value } : { problem };
  });

/** A time on a 24-hour clock, as HH:mm. The end of a day may be typed as 24:00. */
const timeOfDay = typed((input) => {
  const [, hours, minutes] = /^(\d{1,2}) ?[:.] ?([0-5]\d)$/.exec(plain(input)) ?? [];
  if (!(hours < 24 || `${hours}${minutes}` === '2400')) return { problem: 'time_invalid' };
  return { value: `${String(hours % 24).padStart(2, '0')}:${minutes}` };
});

const failsAt = (field, error) => ({ path: [field], error });

/** Two fields that are given, emptied or left out together. */
const needs = (field, partner) => (form) =>
  form[partner] ? form[field] : form[partner] === undefined || form[field] !== undefined;

export const campaignForm = z
  .object({
    name: text(80),
    nameAr: optional(text(80)),
    bonusMultiplier: multiplier((value) => value > 1, 'multiplier_invalid'),
    startsAt: instant,
    endsAt: instant,
    categoryIds: optional(z.array(id).max(100, 'too_many')),
    tiers: optional(z.array(oneOf(TIER_NAMES)).max(10, 'too_many')),
    dailyFrom: optional(timeOfDay),
    dailyUntil: optional(timeOfDay),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, failsAt('endsAt', 'ends_before_start'))
  .refine(needs('dailyFrom', 'dailyUntil'), failsAt('dailyFrom', 'required'))
  .refine(needs('dailyUntil', 'dailyFrom'), failsAt('dailyUntil', 'required'))
  .refine(
    ({ dailyFrom, dailyUntil }) => !dailyFrom || dailyFrom !== dailyUntil,
    failsAt('dailyUntil', 'daily_hours_empty'),
  );

/** `versionSeen` is the version that the form showed, so that a colleague's change is not undone. */
export const campaignChangeForm = campaignForm.safeExtend({ versionSeen: optional(whole()) });
