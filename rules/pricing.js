import { Decimal, aed, isPositive, lineValue, sum } from './money.js';
import { orderPoints } from './points.js';
import { MINUTE_MS } from './time.js';

export const DEFAULT_DELIVERY_FEE_AED = '10.00';
export const COD_LIMIT_AED = '2000.00';
export const MAX_QTY = 10;
export const MAX_CART_LINES = 50;
/** How long a card's approval waits for an order to take it. */
export const UNTAKEN_HOLD_MS = 15 * MINUTE_MS;
export const PAY_METHODS = ['card', 'cod', 'wallet'];

/** A cart's line that is short of stock counts in no total. */
export const canBeBought = ({ qty, stock }) => qty <= stock;

/** The part of a total that earns points: what is paid, less delivery. */
export const earningBase = ({ total, deliveryFee }) =>
  aed(Decimal.max(0, new Decimal(total).minus(deliveryFee)));

const welcomeDiscountOn = (subtotal, { percent, capAed }) =>
  Decimal.min(aed(subtotal.times(percent).div(100)), capAed);

/**
 * Prices `lines` of {unitPrice, qty, campaignMultiplier}. `walletBalance` is the credit that the
 * shopper offers, so zero with the wallet switched off.
 */
export function priceOrder({
  terms,
  lines,
  tier,
  firstOrder,
  walletBalance,
  deliveryFeeAed = DEFAULT_DELIVERY_FEE_AED,
}) {
  const { multiplier: tierMultiplier, freeDeliveryFromAed } = terms.tiers[tier];
  const subtotal = sum(lines.map(lineValue));
  const welcomeDiscount = firstOrder ? welcomeDiscountOn(subtotal, terms.welcomeDiscount) : 0;
  const deliveryFee = lines.length > 0 && subtotal.lt(freeDeliveryFromAed) ? deliveryFeeAed : 0;
  const due = subtotal.minus(welcomeDiscount).plus(deliveryFee);
  const walletUsed = Decimal.min(walletBalance, due);
  const total = due.minus(walletUsed);
  const base = earningBase({ total, deliveryFee });
  return {
    subtotal: aed(subtotal),
    welcomeDiscount: aed(welcomeDiscount),
    deliveryFee: aed(deliveryFee),
    walletUsed: aed(walletUsed),
    total: aed(total),
    points: orderPoints({ base, subtotal, tierMultiplier, lines }),
  };
}

/**
 * The code of the rule that stops a method from paying `total` (after wallet credit), or null.
 * `cashObstacle` is the shopper's own, as the cart gives it.
 */
export function payMethodObstacle(payMethod, total, cashObstacle = null) {
  if (payMethod === 'wallet') return isPositive(total) ? 'wallet_too_low' : null;
  if (!isPositive(total)) return 'wallet_covers_order';
  if (payMethod !== 'cod') return null;
  return new Decimal(total).gt(COD_LIMIT_AED) ? 'cod_limit' : cashObstacle;
}
