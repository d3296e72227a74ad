import { stockOf } from '../catalogue/stock.js';
import { anyOf } from '../db/helpers.js';
import { wholeList } from '../http/schemas.js';
import { keptOrders } from './kept-orders.js';

const ORDERS_READ = 20;
const PRODUCTS_OFFERED = 8;

/** Products that were delivered and kept, and can be bought today. The last bought comes first. */
export async function listBuyAgain({ db }, userId) {
  const { orders } = await keptOrders(db, userId, ORDERS_READ);
  const productIds = orders
    .filter(({ status }) => status === 'delivered')
    .flatMap(({ items }) => items.filter(({ qty, refundedQty }) => refundedQty < qty))
    .map(({ productId }) => productId);
  if (productIds.length === 0) return wholeList([]);

  const products = await db
    .selectFrom('products')
    .select(['id', 'titleEn', 'titleAr', 'imageIds', 'priceAed', stockOf('products').as('stock')])
    .where('id', '=', anyOf(productIds))
    .where('active', '=', true)
    .execute();
  return wholeList(
    products
      .filter(({ stock }) => stock > 0)
      .sort((one, other) => productIds.indexOf(one.id) - productIds.indexOf(other.id))
      .slice(0, PRODUCTS_OFFERED),
  );
}
