import { sql } from 'kysely';
import { param, params, preparedRow } from '../db/prepared.js';

// Products are locked in the order of their ids, so that two orders never wait on each other.
const byProduct = (lines) => lines.toSorted((a, b) => (a.productId < b.productId ? -1 : 1));

const adding = (db, { productId, qty }) =>
  db
    .updateTable('products')
    .set((product) => ({ stock: product('stock', '+', qty) }))
    .where('id', '=', productId);

const addIfLeft = preparedRow((db) =>
  adding(db, params(['productId', 'qty']))
    .where('active', '=', true)
    .where((product) => product(product('stock', '+', param('qty')), '>=', 0))
    .returning('id'),
);

/** Takes each of `lines` ({productId, qty}) from stock, and returns those that fell short. */
export async function takeStock(trx, lines) {
  const short = [];
  for (const line of byProduct(lines)) {
    if (!(await addIfLeft(trx, { productId: line.productId, qty: -line.qty }))) short.push(line);
  }
  return short;
}

export async function restock(trx, lines) {
  for (const line of byProduct(lines)) await adding(trx, line).execute();
}

/** The units in stock of the product that a query calls `table`. */
export const stockOf = (table) => sql`${sql.ref(`${table}.stock`)}`;
