import { Decimal, aed, lineValue, sum } from './money.js';

export const ORDER_GAINS = ['welcomeDiscountAed', 'freeDeliveryAed', 'savedElsewhereAed'];

/**
 * What an order gave its shopper, for the units that were kept. The discount shrinks with them, and
 * free delivery stands while any is kept. An order that recorded no fee or price claims nothing.
 */
export function orderGains({ items, subtotal, welcomeDiscount, waivedDeliveryAed }) {
  const kept = items.map((item) => ({ ...item, qty: item.qty - item.refundedQty }));
  const keptValue = sum(kept.map(lineValue));
  const saved = kept.map(({ unitPrice, referencePriceAed, qty }) =>
    Decimal.max(0, new Decimal(referencePriceAed ?? 0).minus(unitPrice)).times(qty),
  );
  return {
    welcomeDiscountAed: aed(keptValue.times(welcomeDiscount).div(subtotal)),
    freeDeliveryAed: aed(keptValue.isZero() ? 0 : (waivedDeliveryAed ?? 0)),
    savedElsewhereAed: aed(sum(saved)),
  };
}
