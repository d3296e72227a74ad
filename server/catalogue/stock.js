// A product's stock is the units that staff have supplied, less those sold. Orders write only
// units_sold and staff only products, so neither ever waits for the other.
import { sql } from 'kysely';
import { param, preparedRow } from '../db/prepared.js';

/** The units in stock of the product that a query calls `table`. */
export const stockOf = (table) => sql`greatest(0, ${sql.ref(`${table}.unitsSupplied`)} -
  (select units from units_sold where units_sold.product_id = ${sql.ref(`${table}.id`)}))`;

/** The same in JavaScript. An order that races a new count can sell more than it supplied. */
export const unitsLeft = ({ unitsSupplied, unitsSold }) => Math.max(0, unitsSupplied - unitsSold);

// Products are locked in the order of their ids, so that two orders never wait on each other.
const byProduct = (lines) => lines.toSorted((a, b) => (a.productId < b.productId ? -1 : 1));

const sellIfLeft = preparedRow(
  () => sql`
    update units_sold set units = units + ${param('qty')}
    where product_id = ${param('productId')} and units + ${param('qty')} <=
      (select units_supplied from products where id = ${param('productId')} and active)
    returning product_id`,
);

/** Takes each of `lines` ({productId, qty}) from stock, and returns those that fell short. */
export async function takeStock(trx, lines) {
  const short = [];
  for (const line of byProduct(lines)) if (!(await sellIfLeft(trx, line))) short.push(line);
  return short;
}

export async function restock(trx, lines) {
  for (const { productId, qty } of byProduct(lines)) {
    await sql`update units_sold set units = units - ${qty} where product_id = ${productId}`.execute(
      trx,
    );
  }
}
