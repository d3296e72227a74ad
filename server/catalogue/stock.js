// Products are locked in the order of their ids, so that two orders never wait on each other.
const byProduct = (lines) => lines.toSorted((a, b) => (a.productId < b.productId ? -1 : 1));

const addStock = (trx, productId, qty) =>
  trx
    .updateTable('products')
    .set((product) => ({ stock: product('stock', '+', qty) }))
    .where('id', '=', productId);

/** Takes each of `lines` ({productId, qty}) from stock, and returns those that fell short. */
export async function takeStock(trx, lines) {
  const short = [];
  for (const line of byProduct(lines)) {
    const { numUpdatedRows } = await addStock(trx, line.productId, -line.qty)
      .where('active', '=', true)
      .where('stock', '>=', line.qty)
      .executeTakeFirst();
    if (!numUpdatedRows) short.push(line);
  }
  return short;
}

export async function restock(trx, lines) {
  for (const { productId, qty } of byProduct(lines)) await addStock(trx, productId, qty).execute();
}
