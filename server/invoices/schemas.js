import { z } from 'zod';
import { count, money, time } from '../http/schemas.js';

export const documentSummary = z.object({
  number: z.string(),
  totalAed: money,
  issuedAt: time,
});

const document = documentSummary.extend({
  items: z.array(
    z.object({
      productId: z.string(),
      sku: z.string().nullable(),
      titleEn: z.string(),
      titleAr: z.string().nullable(),
      unitPrice: money,
      qty: count,
    }),
  ),
  subtotal: money,
  welcomeDiscount: money.describe('With the fils that rounding a partial refund may add or take'),
  deliveryFee: money,
  vatAed: money.describe('Included in the total'),
});

export const invoice = document.extend({
  orderNumber: count,
  legalName: z.string().nullable(),
  legalNameAr: z.string().nullable(),
  legalAddress: z.string().nullable(),
  legalAddressAr: z.string().nullable(),
  trn: z.string().nullable().describe('Null on a plain invoice, which has no VAT'),
  creditNotes: z.array(document),
});
