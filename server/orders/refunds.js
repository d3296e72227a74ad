import { aed, sum } from '../../rules/money.js';
import { refundShares } from '../../rules/returns.js';
import { restock } from '../catalogue/stock.js';
import { json } from '../db/helpers.js';
import { againstRule } from '../http/errors.js';
import { refundPayment } from '../payments/payments.js';
import { reverseReview } from '../rewards/bonuses.js';
import { reduceOrderPoints } from '../rewards/order-points.js';
import { settleShortfall } from '../rewards/redemption.js';
import { reverseReferral } from '../rewards/referrals.js';
import { creditWallet } from '../wallet/wallet.js';
import { statusChange, updateOrder } from './store.js';

/** How many units of each of the order's items `lines` of {productId, qty} name. */
export const qtysByItem = (order, lines) =>
  order.items.map(({ productId }) =>
    lines.reduce((units, line) => units + (line.productId === productId ? line.qty : 0), 0),
  );

export const namesOtherProduct = ({ items }, lines) =>
  lines.some((line) => !items.some(({ productId }) => productId === line.productId));

/** Where the paid share goes. Cash with no IBAN becomes wallet credit. */
export function refundDestination({ payMethod }, { iban }) {
  if (payMethod === 'card') return 'card';
  return iban ? 'bank' : 'wallet';
}

async function takeBackPoints(trx, { member, referrer }, order, shares) {
  const refundedQtys = order.items.map(({ refundedQty }) => refundedQty);
  await reduceOrderPoints(trx, member, order, { ...shares, refundedQtys });
  let pointsLost = shares.pointsLost;
  for (const { productId, qty, refundedQty } of order.items) {
    if (refundedQty === qty) pointsLost += await reverseReview(trx, member, order.id, productId);
  }
  if (order.status === 'returned') await reverseReferral(trx, referrer, order);
  return pointsLost;
}

/** Moves the money and the points of one return request, and returns its figures. */
export async function refundRequest(trx, locked, placed, request) {
  const { member } = locked;
  const returning = qtysByItem(placed, request.items);
  const shares = refundShares(
    placed,
    placed.items.map(({ refundedQty }) => refundedQty),
    returning,
  );
  const items = placed.items.map((item, index) => ({
    ...item,
    refundedQty: item.refundedQty + returning[index],
  }));
  const nothingKept = items.every(({ qty, refundedQty }) => refundedQty === qty);
  const order = await updateOrder(trx, placed, {
    items: json(items),
    ...(nothingKept && statusChange(placed, 'returned', member.now)),
  });
  const pointsLost = await takeBackPoints(trx, locked, order, shares);

  const paysOut = refundDestination(order, request) !== 'wallet';
  const credit = aed(sum([shares.toWallet, paysOut ? 0 : shares.toPayment]));
  await creditWallet(trx, member, credit, { reason: 'refund', refId: order.id });
  const { shortfallAed, payoutAed } = await settleShortfall(
    trx,
    member,
    order.id,
    paysOut ? shares.toPayment : 0,
  );
  if (order.paymentRef) await refundPayment(trx, order, payoutAed);
  return {
    toPaymentAed: shares.toPayment,
    toWalletAed: shares.toWallet,
    shortfallAed,
    payoutAed,
    pointsLost,
  };
}

/** Puts returned units back on sale, less those that staff marked as `unfit`. */
export function restockReturn(trx, request, unfit) {
  const unfitQtys = qtysByItem(request, unfit);
  const lines = request.items.map(({ productId, qty }, index) => ({
    productId,
    qty: qty - unfitQtys[index],
  }));
  if (lines.some(({ qty }) => qty < 0) || namesOtherProduct(request, unfit)) {
    throw againstRule(
      'unfit_not_returned',
      'Only returned units can be marked as not fit to sell.',
    );
  }
  return restock(trx, lines);
}
