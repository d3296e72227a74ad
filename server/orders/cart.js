import { MAX_CART_LINES, MAX_QTY } from '../../rules/pricing.js';
import { stockOf } from '../catalogue/stock.js';
import { anyOf, anyRow, fromExcluded, insertRows, literal } from '../db/helpers.js';
import { params, preparedRow } from '../db/prepared.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { whileOpen } from '../rewards/members.js';

const linesOf = (db, userId) => db.deleteFrom('cartItems').where('userId', '=', userId);

export const emptyCart = (db, userId) => linesOf(db, userId).execute();

export const removeFromCart = (db, userId, productIds) =>
  linesOf(db, userId).where('productId', '=', anyOf(productIds)).execute();

/** How many of each product can be bought, by its id. */
export async function stockOnSale(db, productIds) {
  const products = await db
    .selectFrom('products')
    .select(['id', stockOf('products').as('stock')])
    .where('id', '=', anyOf(productIds))
    .where('active', '=', true)
    .execute();
  return new Map(products.map(({ id, stock }) => [id, stock]));
}

const cartFull = () =>
  againstRule('cart_full', `A cart holds at most ${MAX_CART_LINES} different products.`);

/** Saves the line if the cart has room, and tells whether it had. No row for a product not on sale. */
const saveLine = preparedRow((db) => {
  const { userId, productId, qty } = params(['userId', 'productId', 'qty']);
  const otherLines = db
    .selectFrom('cartItems')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('productId', '<>', productId);
  return db
    .with('product', () =>
      db
        .selectFrom('products')
        .select((eb) => eb(otherLines, '<', MAX_CART_LINES).as('hasRoom'))
        .where('id', '=', productId)
        .where('active', '=', true),
    )
    .with('saved', () =>
      db
        .insertInto('cartItems')
        .columns(['userId', 'productId', 'qty'])
        .expression(
          whileOpen(db, userId)
            .select(['userId', productId.as('productId'), qty.as('qty')])
            .where(({ selectFrom }) => selectFrom('product').select('hasRoom')),
        )
        .onConflict((conflict) => conflict.columns(['userId', 'productId']).doUpdateSet({ qty })),
    )
    .selectFrom('product')
    .select('hasRoom');
});

export async function setCartQty(db, userId, productId, qty) {
  if (qty === 0) {
    await removeFromCart(db, userId, [productId]);
  } else if (!found(await saveLine(db, { userId, productId, qty }), 'product').hasRoom) {
    throw cartFull();
  }
}

function refuseAddition(results) {
  const inStock = results.filter(({ stock }) => stock > 0);
  if (inStock.length === 0) throw conflict('sold_out', 'This has sold out.');
  if (inStock.some(({ inCart }) => inCart === 0)) throw cartFull();
  throw conflict('cart_has_all', 'The cart already holds as many as can be ordered.');
}

/** Adds `wishes` of {productId, qty} to a locked shopper's cart, as far as stock and limits allow. */
export async function addToCart(trx, userId, wishes) {
  const stocks = await stockOnSale(
    trx,
    wishes.map(({ productId }) => productId),
  );
  const lines = await trx
    .selectFrom('cartItems')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const qtys = new Map(lines.map(({ productId, qty }) => [productId, qty]));
  const grown = new Map();
  const results = wishes.map(({ productId, qty }) => {
    const stock = stocks.get(productId) ?? 0;
    const before = qtys.get(productId) ?? 0;
    const hasRoom = before > 0 || qtys.size < MAX_CART_LINES;
    const inCart = hasRoom ? Math.max(before, Math.min(before + qty, stock, MAX_QTY)) : 0;
    if (inCart > before) {
      qtys.set(productId, inCart);
      grown.set(productId, { userId, productId, qty: inCart });
    }
    return { productId, qty, added: inCart - before, inCart, stock };
  });
  if (grown.size === 0) refuseAddition(results);
  await insertRows(trx, 'cartItems', [...grown.values()], (line) =>
    line.columns(['userId', 'productId']).doUpdateSet(fromExcluded(['qty'])),
  );
  return results;
}

export const usedWelcome = (db, userId) =>
  db
    .selectFrom('users')
    .where('id', '=', userId)
    .where(({ or, ref, exists, selectFrom }) =>
      or([
        ref('phoneReused'),
        exists(
          selectFrom('orders')
            .select('orders.id')
            .where('userId', '=', userId)
            .where(ref('holdsWelcome'))
            .where('status', '<>', literal('cancelled')),
        ),
      ]),
    );

/** True once an uncancelled order holds the welcome discount, or the number has had it before. */
export const isWelcomeUsed = (db, userId) => anyRow(usedWelcome(db, userId));
