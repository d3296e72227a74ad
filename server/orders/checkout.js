import { sql } from 'kysely';
import { isPositive } from '../../rules/money.js';
import { COD_LIMIT_AED, canBeBought, payMethodObstacle } from '../../rules/pricing.js';
import { takeStock } from '../catalogue/stock.js';
import { json, newId } from '../db/helpers.js';
import { param, params, preparedRow } from '../db/prepared.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { releaseUntaken } from '../payments/holds.js';
import { takePayment } from '../payments/payments.js';
import { postOrderPoints } from '../rewards/order-points.js';
import { payWithPoints } from '../rewards/redemption.js';
import { requireNotSuspended } from '../rewards/suspension.js';
import { debitWallet } from '../wallet/wallet.js';
import { removeFromCart, stockOnSale } from './cart.js';
import { priceCart, quoteIdOf, readCart } from './cart-quote.js';

const METHOD_MESSAGES = {
  cod_limit: `Cash on delivery is for totals up to ${COD_LIMIT_AED} AED.`,
  cash_off: 'Cash on delivery is off for this account, because parcels were refused.',
  cash_orders_open: 'Too many cash orders are on their way. Pay another way, or wait for one.',
  wallet_too_low: 'The wallet does not cover this order.',
  wallet_covers_order: 'Wallet credit covers the whole order: pay by wallet.',
};

function refuseShortage(lines) {
  if (lines.length === 0) return;
  const items = lines.map(({ productId, titleEn, titleAr, qty }) => ({
    productId,
    titleEn,
    titleAr,
    qty,
  }));
  throw conflict('out_of_stock', 'Some items ran short, and were removed from the cart.', {
    items,
  });
}

/** The cart and its price, if they are as the shopper saw them and can be paid in the chosen way. */
export async function confirmQuote(db, member, seen) {
  const { payMethod, expectedTotal, expectedPoints, quoteId } = seen;
  requireNotSuspended(member);
  const cart = await readCart(db, member);
  if (cart.items.length === 0) throw againstRule('cart_empty', 'The cart is empty.');
  const price = priceCart(member, cart, seen);
  const { total, points } = price;
  const isAsSeen = quoteId && quoteId === quoteIdOf(cart, price);
  // A line is left out of an order only if the shopper was shown that it would be.
  if (!isAsSeen || cart.lines.length === 0)
    refuseShortage(cart.items.filter((line) => !canBeBought(line)));
  if (total !== expectedTotal)
    throw conflict('total_changed', `The total is now ${total} AED.`, { total, points });
  if (quoteId && !isAsSeen)
    throw conflict('cart_changed', 'The cart has changed since it was read.', { total, points });
  if (points < (expectedPoints ?? 0))
    throw conflict('points_changed', `This order now earns ${points} points.`, { total, points });
  const obstacle = payMethodObstacle(payMethod, total, cart.cashObstacle);
  if (obstacle) throw againstRule(obstacle, METHOD_MESSAGES[obstacle]);
  return { cart, price };
}

const addressSnapshot = sql`(select to_jsonb(address) from (
  select recipient, emirate, area, street, building, phone, lat, lng from addresses
  where user_id = ${param('userId')} and id = ${param('addressId')}) address)`;

/** Writes the order with a copy of its address, and empties the cart. */
const orderTheCart = preparedRow((db, columns) =>
  db
    .with('emptied', () => db.deleteFrom('cartItems').where('userId', '=', param('userId')))
    .insertInto('orders')
    .values({ ...params(columns), addressSnapshot })
    .returning(['seq', 'addressSnapshot']),
);

const orderItem = ({ userId, stock, ...line }) => ({ refundedQty: 0, ...line });

function newOrder({ userId, tier, terms, now }, { cart, price }, { payMethod, paymentRef, note }) {
  return {
    userId,
    id: newId(),
    status: 'placed',
    note: note ?? null,
    items: cart.lines.map(orderItem),
    ...price,
    waivedDeliveryAed: isPositive(price.deliveryFee) ? '0.00' : cart.deliveryFeeAed,
    holdsWelcome: cart.firstOrder,
    payMethod,
    paymentRef: (payMethod === 'card' && paymentRef) || null,
    termsId: terms.id,
    tier,
    tierMultiplier: terms.tiers[tier].multiplier,
    timeline: [{ status: 'placed', at: now }],
    deliveredAt: null,
    createdAt: now,
  };
}

export async function placeOrder(trx, member, request) {
  const order = newOrder(member, await confirmQuote(trx, member, request), request);
  if (order.payMethod === 'card') await takePayment(trx, order, order.total);
  const { addressId } = request;
  const row = { ...order, items: json(order.items), timeline: json(order.timeline), addressId };
  Object.assign(order, await orderTheCart(trx, row, Object.keys(order)));
  found(order.addressSnapshot, 'address');
  await payWithPoints(trx, member, order.pointsUsed, order.id);
  await debitWallet(trx, member, order.walletUsed, { reason: 'order', refId: order.id });
  await postOrderPoints(trx, member, order);
  // Last, because every buyer of a product waits while its stock is locked.
  refuseShortage(await takeStock(trx, order.items));
  return order;
}

/**
 * What a refused checkout still changes, once its own transaction is undone: short lines leave the
 * cart, and an approval that no longer fits is released. Each short line gains the `stock` left.
 */
export async function tidyAfterRefusal(trx, { userId, paymentRef }, { items = [], total }) {
  const productIds = items.map(({ productId }) => productId);
  await removeFromCart(trx, userId, productIds);
  const stocks = await stockOnSale(trx, productIds);
  for (const item of items) item.stock = stocks.get(item.productId) ?? 0;
  if (paymentRef) await releaseUntaken(trx, { userId, paymentRef }, total);
}
