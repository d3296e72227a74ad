// What the warehouse needs: SKUs, and the orders to pack as a spreadsheet.
import { aed } from '../../rules/money.js';
import { amountToCollect, remainderOf } from '../../rules/returns.js';
import { dubaiTime } from '../../rules/time.js';
import { csvHeader, csvRows } from '../csv.js';
import { anyOf } from '../db/helpers.js';
import { firstRows } from '../db/paging.js';
import { withCardStates } from '../payments/payments.js';

const BATCH = 200;

/** Gives today's SKU to the lines of older orders, which stored none. */
export async function withSkus(db, orders) {
  const ids = orders.flatMap(({ items }) =>
    items.filter(({ sku }) => !sku).map(({ productId }) => productId),
  );
  if (ids.length === 0) return orders;
  const products = await db
    .selectFrom('products')
    .select(['id', 'sku'])
    .where('id', '=', anyOf(ids))
    .execute();
  const skus = new Map(products.map(({ id, sku }) => [id, sku]));
  return orders.map((order) => ({
    ...order,
    items: order.items.map((item) => ({ ...item, sku: item.sku ?? skus.get(item.productId) })),
  }));
}

// Spaced, so that a spreadsheet does not take it for a number or a formula.
const localPhone = (phone) => phone.replace(/^\+971(\d{1,2})(\d{3})(\d{4})$/, '0$1 $2 $3');

const COLUMNS = {
  order: ({ order }) => order.seq,
  placed_at: ({ order }) => dubaiTime(order.createdAt).replace('T', ' '),
  sku: ({ item }) => item.sku,
  title_en: ({ item }) => item.titleEn,
  title_ar: ({ item }) => item.titleAr,
  qty: ({ item }) => item.qty,
  // On an order's first row only, so that the column adds up.
  collect_aed: ({ order, isFirst }) =>
    isFirst ? aed(order.payMethod === 'cod' ? amountToCollect(order) : 0) : null,
  recipient: ({ order, address }) => address.recipient ?? order.shopperName,
  phone: ({ address }) => localPhone(address.phone),
  emirate: ({ address }) => address.emirate,
  area: ({ address }) => address.area,
  street: ({ address }) => address.street,
  building: ({ address }) => address.building,
  lat: ({ address }) => address.lat,
  lng: ({ address }) => address.lng,
  note: ({ order }) => order.note,
};

const rowsOf = (order) =>
  remainderOf(order, []).items.map((item, index) =>
    Object.values(COLUMNS).map((cell) =>
      cell({ order, item, address: order.addressSnapshot, isFirst: index === 0 }),
    ),
  );

const canShip = ({ status, payMethod, cardState }) =>
  status === 'placed' ? payMethod === 'cod' : payMethod === 'wallet' || cardState === 'done';

/** A row for each line of the orders that can ship now: the paid ones, then the cash ones. */
export async function* packingList(db, orders) {
  yield csvHeader(Object.keys(COLUMNS));
  for (const status of ['paid', 'placed']) {
    let batch;
    do {
      const page = { cursor: batch?.at(-1).seq, oldestFirst: true, limit: BATCH };
      batch = await firstRows(orders, page, { status }, 'orders').execute();
      const ready = (await withCardStates(db, batch)).filter(canShip);
      yield csvRows((await withSkus(db, ready)).flatMap(rowsOf));
    } while (batch.length === BATCH);
  }
}
