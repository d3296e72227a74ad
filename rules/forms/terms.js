import { z } from 'zod';
import { MAX_MILESTONES, MAX_MILESTONE_ORDERS } from '../milestones.js';
import { BONUS_TYPES } from '../points.js';
import { termsProblems } from '../terms.js';
import { TIER_NAMES } from '../tiers.js';
import { amount, id, instant, optional, whole } from './fields.js';
import { multiplier } from './rewards.js';

const MAX_THRESHOLD = 100_000_000;
const MAX_BONUS = 100_000;
const MAX_CLEARING_DAYS = 365;

const milestones = z
  .array(z.object({ orders: whole(1, MAX_MILESTONE_ORDERS), points: whole(1, MAX_BONUS) }))
  .max(MAX_MILESTONES, 'too_many');

const each = (names, field) => Object.fromEntries(names.map((name) => [name, field]));

/** The shape of terms, with each level made by `group`. */
const termsOf = (group) =>
  group({
    tiers: group(
      each(
        TIER_NAMES,
        group({
          fromPoints: whole(0, MAX_THRESHOLD),
          multiplier: multiplier((value) => value > 0, 'tier_multiplier_invalid'),
          clearingDays: whole(1, MAX_CLEARING_DAYS),
          freeDeliveryFromAed: amount,
        }),
      ),
    ),
    bonuses: group(each(BONUS_TYPES, whole(0, MAX_BONUS))),
    welcomeDiscount: group({ percent: whole(0, 100), capAed: amount }),
    milestones,
    milestoneMinimumAed: amount,
  });

/** Whole terms, as the console's editor holds them. */
export const termsForm = termsOf(z.object).superRefine((terms, context) => {
  for (const { field, code } of termsProblems(terms))
    context.addIssue({ code: 'custom', path: field.split('.'), message: code });
});

/** Any part of terms. A misspelt name is refused: ignored, it would seem to have been published. */
export const termsChangesForm = termsOf((fields) =>
  z.strictObject(fields, 'invalid').partial(),
).extend({
  // So that terms as they were read can be sent back.
  id: z.unknown().optional(),
  startsAt: z.unknown().optional(),
});

export const publishTermsForm = termsChangesForm.extend({
  startsAt: optional(instant).describe('Now, if left out'),
  basedOnId: optional(id).describe('The terms that the draft was compared with'),
});
