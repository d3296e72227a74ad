// An export notes the stock that it saw, so that importing it later does not undo the sales since.
import { randomBytes } from 'node:crypto';
import { plain } from '../../../rules/typed.js';
import { anyOf, fromExcluded, insertRows } from '../../db/helpers.js';
import { requireNone } from './problems.js';

/** A writer of one export's `stock_seen` cells: the count, and a mark that no other export has. */
export function stockSeenWriter() {
  const mark = randomBytes(4).toString('hex');
  return (stock) => `${stock} #${mark}`;
}

export function readStockSeen(cell) {
  const value = plain(cell);
  return /^\d{1,9} #[\da-f]{8}$/.test(value) ? { value } : { problem: 'stock_seen_invalid' };
}

/**
 * Moves the stock of each of `edits` ({row, before, product, count, stockSeen}) by what its count
 * differs from the export's or, if that export was imported before, from the count it had then.
 */
export async function applyStockEdits(trx, edits) {
  const known = edits.filter(({ before }) => before);
  const earlier = await trx
    .selectFrom('stockImports')
    .selectAll()
    .where('productId', '=', anyOf(known.map(({ product }) => product.id)))
    .execute();
  const imported = new Map(earlier.map((one) => [one.productId + one.stockSeen, one.stock]));
  for (const edit of edits) {
    const { row, before, product, count, stockSeen } = edit;
    edit.stockChange = count - (imported.get(product.id + stockSeen) ?? parseInt(stockSeen, 10));
    if (before) product.stock = before.stock + edit.stockChange;
    if (product.stock < 0) requireNone([{ row, column: 'stock', code: 'stock_sold' }]);
  }
}

export function rememberStockEdits(trx, edits) {
  const applied = edits
    .filter(({ stockChange }) => stockChange)
    .map(({ product, stockSeen, count }) => ({ productId: product.id, stockSeen, stock: count }));
  return insertRows(trx, 'stockImports', applied, (conflict) =>
    conflict.columns(['productId', 'stockSeen']).doUpdateSet(fromExcluded(['stock'])),
  );
}
