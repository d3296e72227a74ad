import { Decimal, aed, isPositive, lineValue, sum } from './money.js';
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

const refundedQtysOf = ({ items }) => items.map(({ refundedQty }) => refundedQty);

/** An order's earning base, less what has been refunded of it. */
export function baseKept(order) {
  const refundedQtys = refundedQtysOf(order);
  // Most orders have no refund, and a replay asks this of every one.
  if (!refundedQtys.some(Boolean)) return earningBase(order);
  return aed(runningTotals(order, refundedQtys).toPayment.negated().plus(earningBase(order)));
}

/** How many units of each of the order's items `lines` of {productId, qty} name. */
export const qtysByItem = (order, lines) =>
  order.items.map(({ productId }) =>
    lines.reduce((units, line) => units + (line.productId === productId ? line.qty : 0), 0),
  );

/** The figures of refunding a request's `items`, and the delivery fee if it has `deliveryFeeAed`. */
export function refundOf(order, { items, deliveryFeeAed = 0 }) {
  const shares = refundShares(order, refundedQtysOf(order), qtysByItem(order, items));
  // Wallet credit pays for the goods first, so the card or cash pays the fee as far as it goes.
  const feeToPayment = Decimal.min(deliveryFeeAed, order.total);
  return {
    toPaymentAed: aed(feeToPayment.plus(shares.toPayment)),
    toWalletAed: aed(sum([shares.toWallet, deliveryFeeAed]).minus(feeToPayment)),
    pointsLost: shares.pointsLost,
    pointsKept: shares.pointsKept,
  };
}

export const refundTotal = ({ toPaymentAed, toWalletAed }) => aed(sum([toPaymentAed, toWalletAed]));

/** What the refunds among an order's `requests` have left of it, in the shape of a refund. */
export function remainderOf(order, requests) {
  const refunds = requests.filter(({ status }) => status === 'refunded');
  const left = (amount, field) =>
    aed(new Decimal(amount).minus(sum(refunds.map((refund) => refund[field]))));
  return {
    items: order.items
      .map((item) => ({ ...item, qty: item.qty - item.refundedQty }))
      .filter(({ qty }) => qty > 0),
    deliveryFeeAed: left(order.deliveryFee, 'deliveryFeeAed'),
    toPaymentAed: left(order.total, 'toPaymentAed'),
    toWalletAed: left(order.walletUsed, 'toWalletAed'),
  };
}

/** The delivery fee that none of an order's `requests` gives back yet. */
export const refundableDeliveryFee = (order, requests) =>
  requests.some(({ status, deliveryFeeAed }) => status !== 'rejected' && isPositive(deliveryFeeAed))
    ? '0.00'
    : order.deliveryFee;

/** The units of each item that no request has claimed, rejected ones aside. */
export function unclaimedQtys(order, requests) {
  const claimed = requests
    .filter(({ status }) => status !== 'rejected')
    .flatMap(({ items }) => items);
  return qtysByItem(order, claimed).map((qty, index) => order.items[index].qty - qty);
}

/** An order's price, however it is paid: its total and the wallet credit used. */
export const orderValue = ({ total, walletUsed }) => aed(sum([total, walletUsed]));

/** The cash that the driver collects. */
export const amountToCollect = ({ total, uncollectedAed = 0 }) =>
  aed(new Decimal(total).minus(uncollectedAed));

/** Where a refund's paid share goes. Cash becomes wallet credit, unless the shopper gave an IBAN. */
export function refundDestination({ payMethod }, { uncollected, toBank }) {
  if (uncollected) return 'uncollected';
  if (payMethod === 'card') return 'card';
  return toBank ? 'bank' : 'wallet';
}

/**
 * Buys back a negative balance, up to the points that were reversed: from the wallet, then from
 * the payout, as far as they reach.
 */
export function shortfallShares({
  clearedPoints,
  pointsReversed = Infinity,
  walletBalance,
  payout,
}) {
  const owed = new Decimal(pointsToAed(Math.min(Math.max(0, -clearedPoints), pointsReversed)));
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
