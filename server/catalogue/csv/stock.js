// An export notes the stock that it saw, so that importing it later does not undo the sales since.
import { plain } from '../../../rules/typed.js';

export const writeStockSeen = ({ stock }, mark) => `${stock} #${mark}`;

/** {stock, mark}, or undefined if the cell is not as an export wrote it. */
export function readStockSeen(cell = '') {
  const [, stock, mark] = /^(\d{1,9}) #([\da-f]{8})$/.exec(plain(cell)) ?? [];
  return mark && { stock: Number(stock), mark };
}

/**
 * The stock that a row's `count` leads to, as {value} or {problem}. It moves by the difference from
 * what was `seen`, unless staff have changed it meanwhile too. With nothing seen, it is the count.
 */
export function stockAfter(product, count, seen) {
  if (seen.stock === undefined) return { value: count };
  if (count === seen.stock || count === product.stock) return { value: product.stock };
  if ((seen.unitsSupplied ?? product.unitsSupplied) !== product.unitsSupplied) {
    return { problem: 'changed_meanwhile' };
  }
  const value = count === 0 ? 0 : product.stock + count - seen.stock;
  return value < 0 ? { problem: 'stock_sold' } : { value };
}
