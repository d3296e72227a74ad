import { Decimal, aed, lineValue, sum } from './money.js';
import { refundTotal } from './returns.js';

export const VAT_PERCENT = 5;

/** The VAT that an amount includes. */
export const vatIn = (amount) => aed(new Decimal(amount).times(VAT_PERCENT).div(100 + VAT_PERCENT));

/** A difference of running totals, so that the notes never add up to more than their invoice. */
export const creditNoteVat = (creditedBefore, amount) =>
  aed(new Decimal(vatIn(sum([creditedBefore, amount]))).minus(vatIn(creditedBefore)));

/** The lines and totals of an invoice or a credit note, for a refund or the remainder of an order. */
export function documentFigures(order, part) {
  const items = part.items.map(({ productId, qty }) => {
    const { sku, titleEn, titleAr, unitPrice } = order.items.find(
      (item) => item.productId === productId,
    );
    return { productId, sku: sku ?? null, titleEn, titleAr, unitPrice, qty };
  });
  const subtotal = sum(items.map(lineValue));
  const totalAed = refundTotal(part);
  return {
    items,
    subtotal: aed(subtotal),
    welcomeDiscount: aed(subtotal.plus(part.deliveryFeeAed).minus(totalAed)),
    deliveryFee: part.deliveryFeeAed,
    totalAed,
  };
}

const numbered = (prefix) => (seq) => `${prefix}-${String(seq).padStart(6, '0')}`;

export const invoiceNumber = numbered('INV');
export const creditNoteNumber = numbered('CN');
