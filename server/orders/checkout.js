import { COD_LIMIT_AED, payMethodObstacle } from '../../rules/pricing.js';
import { takeStock } from '../catalogue/stock.js';
import { json, newId } from '../db/helpers.js';
import { param, params, preparedRow } from '../db/prepared.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { releaseUntaken } from '../payments/holds.js';
import { takePayment } from '../payments/payments.js';
import { postOrderPoints } from '../rewards/order-points.js';
import { debitWallet } from '../wallet/wallet.js';
import { quoteCart, removeFromCart } from './cart.js';

const METHOD_MESSAGES = {
  cod_limit: `Cash on delivery is for totals up to ${COD_LIMIT_AED} AED.`,
  wallet_too_low: 'The wallet does not cover this order.',
  wallet_covers_order: 'Wallet credit covers the whole order: pay by wallet.',
};

function refuseShortage(lines) {
  if (lines.length === 0) return;
  const items = lines.map(({ productId, titleEn, titleAr }) => ({ productId, titleEn, titleAr }));
  throw conflict('out_of_stock', 'Some items ran out, and were removed from the cart.', { items });
}

/** The cart's quote, if it can be ordered on the terms that the shopper saw. */
export async function confirmQuote(
  db,
  member,
  { payMethod, useWallet, expectedTotal, expectedPoints },
) {
  const quote = await quoteCart(db, member, useWallet || payMethod === 'wallet');
  const { items, total, points } = quote;
  if (items.length === 0) throw againstRule('cart_empty', 'The cart is empty.');
  refuseShortage(items.filter(({ qty, stock }) => qty > stock));
  if (total !== expectedTotal)
    throw conflict('total_changed', `The total is now ${total} AED.`, { total, points });
  if (points < (expectedPoints ?? 0))
    throw conflict('points_changed', `This order now earns ${points} points.`, { total, points });
  const obstacle = payMethodObstacle(payMethod, total);
  if (obstacle) throw againstRule(obstacle, METHOD_MESSAGES[obstacle]);
  return quote;
}

const addressOf = preparedRow((db) =>
  db
    .selectFrom('addresses')
    .select(['recipient', 'emirate', 'area', 'street', 'building', 'phone', 'lat', 'lng'])
    .where('userId', '=', param('userId'))
    .where('id', '=', param('addressId')),
);

const orderItem = ({ userId, stock, ...line }) => ({ refundedQty: 0, ...line });

const insertColumns = preparedRow((db, columns) =>
  db
    .insertInto('orders')
    .values(params(columns))
    .returning([...columns, 'seq', 'deliveredAt']),
);

const insertOrder = (db, order) => insertColumns(db, order, Object.keys(order));

export async function placeOrder(trx, member, request) {
  const { userId, now } = member;
  const { payMethod, note, addressId } = request;
  const address = found(await addressOf(trx, { userId, addressId }), 'address');
  const quote = await confirmQuote(trx, member, request);
  const {
    subtotal,
    welcomeDiscount,
    deliveryFee,
    walletUsed,
    total,
    points,
    tier,
    tierMultiplier,
  } = quote;
  const paymentRef = payMethod === 'card' ? request.paymentRef : null;
  const id = newId();
  if (payMethod === 'card') await takePayment(trx, { id, userId, paymentRef }, total);

  const order = await insertOrder(trx, {
    userId,
    id,
    status: 'placed',
    addressSnapshot: json(address),
    note: note ?? null,
    items: json(quote.items.map(orderItem)),
    subtotal,
    welcomeDiscount,
    deliveryFee,
    walletUsed,
    total,
    holdsWelcome: quote.firstOrder,
    payMethod,
    paymentRef,
    tier,
    tierMultiplier,
    points,
    timeline: json([{ status: 'placed', at: now }]),
    createdAt: now,
  });
  await debitWallet(trx, member, walletUsed, { reason: 'order', refId: order.id });
  await postOrderPoints(trx, member, order);
  await removeFromCart(
    trx,
    userId,
    quote.items.map(({ productId }) => productId),
  );
  // Last, because every buyer of a product waits while its row is locked.
  refuseShortage(await takeStock(trx, quote.items));
  return order;
}

/** What a refused checkout still changes, once its own transaction has been undone. */
export async function tidyAfterRefusal(db, userId, { paymentRef }, { code, details }) {
  if (code !== 'out_of_stock' && code !== 'total_changed') return;
  await db.transaction().execute(async (trx) => {
    if (details.items)
      await removeFromCart(
        trx,
        userId,
        details.items.map(({ productId }) => productId),
      );
    if (paymentRef) await releaseUntaken(trx, { userId, paymentRef }, details.total);
  });
}
