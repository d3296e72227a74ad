import { z } from 'zod';
import { compact } from '../typed.js';
import { amount, instant, optional, text, typed, whole } from './fields.js';

/** A tax registration number, as the Federal Tax Authority issues it. */
const trn = typed((input) => {
  const value = compact(input).replace(/^TRN:?/, '');
  return /^\d{15}$/.test(value) ? { value } : { problem: 'trn_invalid' };
});

export const settingsForm = z.object({
  // Only null ends the launch period: a blank date is a mistake.
  launchPeriodEndsAt: instant.nullable().optional(),
  deliveryFeeAed: amount.optional(),
  maxOpenCashOrders: whole(0, 100).optional(),
  legalName: optional(text(120)),
  legalNameAr: optional(text(120)),
  legalAddress: optional(text(300)),
  legalAddressAr: optional(text(300)),
  trn: optional(trn),
  returnInstructionsEn: optional(text(1000)),
  returnInstructionsAr: optional(text(1000)),
});

// Both languages at this length fit one request.
const pageText = text(20_000);

export const pageForm = z.object({ textEn: pageText, textAr: pageText });
