import { Decimal, aed, lineValue, sum } from './money.js';
import { aedToPoints, orderPoints, pointsToAed } from './points.js';
import { earningBase } from './pricing.js';
import { daysAfter } from './time.js';

export const RETURN_WINDOW_DAYS = 14;

export const returnDeadline = (deliveredAt) => daysAfter(deliveredAt, RETURN_WINDOW_DAYS);

/** The terms of an order's points, over the units that are left after `refundedQtys`. */
export function keptEarning(order, refundedQtys) {
  return {
    base: earningBase(order),
    subtotal: order.subtotal,
    tierMultiplier: order.tierMultiplier,
    lines: order.items.map((item, index) => ({ ...item, qty: item.qty - refundedQtys[index] })),
  };
}

function runningTotals(order, refundedQtys) {
  const kept = keptEarning(order, refundedQtys);
  const subtotal = new Decimal(order.subtotal);
  const refundedValue = subtotal.minus(sum(kept.lines.map(lineValue)));
  const shareOf = (amount) => new Decimal(aed(refundedValue.times(amount).div(subtotal)));
  return {
    toPayment: shareOf(kept.base),
    toWallet: shareOf(subtotal.minus(order.welcomeDiscount).minus(kept.base)),
    pointsKept: orderPoints(kept),
  };
}

/**
 * What one request moves: the difference between running totals, so that partial returns add up
 * to exactly one full return. Both lists hold a count of units for each of `order.items`.
 */
export function refundShares(order, refundedBefore, returning) {
  const before = runningTotals(order, refundedBefore);
  const after = runningTotals(
    order,
    refundedBefore.map((qty, index) => qty + returning[index]),
  );
  return {
    toPayment: aed(after.toPayment.minus(before.toPayment)),
    toWallet: aed(after.toWallet.minus(before.toWallet)),
    pointsLost: before.pointsKept - after.pointsKept,
    pointsKept: after.pointsKept,
  };
}

/** Buys back a negative balance: from the wallet, then from the payout, as far as they reach. */
export function shortfallShares({ clearedPoints, walletBalance, payout }) {
  const owed = new Decimal(pointsToAed(Math.max(0, -clearedPoints)));
  const fromWallet = Decimal.min(owed, walletBalance);
  const fromPayout = Decimal.min(owed.minus(fromWallet), payout);
  const shortfall = fromWallet.plus(fromPayout);
  return {
    fromWallet: aed(fromWallet),
    shortfallAed: aed(shortfall),
    payoutAed: aed(new Decimal(payout).minus(fromPayout)),
    points: aedToPoints(shortfall),
  };
}
