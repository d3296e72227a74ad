// Which product each row is for.
import { productsWith, skuKey } from '../store.js';
import { isUntouched, readRowSeen } from './seen.js';

const LONGEST_BARCODE = 14;

/** The SKUs that a spreadsheet would have turned into this number. */
const withZeros = (key) =>
  /^\d+$/.test(key)
    ? Array.from(
        { length: LONGEST_BARCODE - key.length },
        (_, zeros) => '0'.repeat(zeros + 1) + key,
      )
    : [];

const keyed = (products, keyOf) => new Map(products.map((product) => [keyOf(product), product]));

/**
 * Each of `rows` with the product that it is for, `before`, and the `holder` of the SKU in its cell.
 * An exported row has `seen`, and goes by its id. Others go by SKU, at worst one that `lostZeros`.
 */
export async function withProducts(db, rows, surveyed) {
  const bySkus = async (keys) =>
    keyed(await productsWith(db, 'sku_key', keys), ({ sku }) => skuKey(sku));
  const marked = rows.map((row) => ({
    ...row,
    key: skuKey(row.cells.sku),
    seen: readRowSeen(row.cells.row_seen),
  }));
  const ids = marked.flatMap(({ seen }) => seen?.id ?? []);
  const byId = keyed(await productsWith(db, 'id', ids), ({ id }) => id);
  const needsSku = ({ seen, key }) => !byId.has(seen?.id) || skuKey(byId.get(seen.id).sku) !== key;
  const keys = marked.filter(needsSku).map(({ key }) => key);
  const bySku = await bySkus(keys);
  const padded = await bySkus(keys.filter((key) => !bySku.has(key)).flatMap(withZeros));

  const matched = [];
  for (const { key, seen, ...row } of marked) {
    const exported = byId.get(seen?.id);
    const holder = bySku.get(key);
    // A row that was copied and given another SKU is a product of its own.
    const isCopy =
      exported &&
      !isUntouched(row.cells.sku, seen.cells.sku) &&
      (await surveyed()).copiedIds.has(seen.id);
    if (exported && !isCopy) matched.push({ ...row, before: exported, holder, seen });
    else {
      const longer = holder ? [] : withZeros(key).flatMap((sku) => padded.get(sku) ?? []);
      matched.push({ ...row, before: holder ?? longer[0], holder, lostZeros: longer.length });
    }
  }
  return matched;
}
