import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { MAX_REFERENCE_PRICES } from '../../../rules/forms/catalogue.js';
import {
  blankProduct,
  replaceReferences,
  saveProducts,
  selectProducts,
  skuKey,
} from '../records.js';
import { nameKey } from '../words.js';
import { requireNone } from './problems.js';
import { applyStockEdits, rememberStockEdits } from './stock.js';

/** A file replaces the reference prices of the sources that it names, and keeps the others. */
function merged(before, form) {
  const sources = form.referencePrices.map(({ sourceName }) => nameKey(sourceName));
  const kept = before.referencePrices.filter((old) => !sources.includes(nameKey(old.sourceName)));
  const references = replaceReferences(before.referencePrices, [...kept, ...form.referencePrices]);
  return { ...before, ...form, referencePrices: references };
}

/** For each of the checked `rows`, the `product` that it makes, and what that was `before`. */
export async function readEdits(trx, rows, paths) {
  const keys = rows.map((row) => row.skuKey);
  const { rows: existing } = await sql`
    select p.* from unnest(${keys}::text[]) key,
      lateral (${selectProducts()} where p.sku_key = key limit 1) p`.execute(trx);
  const bySku = new Map(existing.map((product) => [skuKey(product.sku), product]));
  const edits = rows.map(({ row, skuKey: key, form: { stockSeen, ...form } }) => {
    const before = bySku.get(key);
    const product = {
      ...merged(before ?? blankProduct(), form),
      categoryPath: paths.get(form.categoryId),
    };
    if (product.referencePrices.length > MAX_REFERENCE_PRICES) {
      requireNone([{ row, column: 'ref_source', code: 'too_many', limit: MAX_REFERENCE_PRICES }]);
    }
    return { row, before, product, count: form.stock, stockSeen };
  });
  await applyStockEdits(
    trx,
    edits.filter(({ count, stockSeen }) => stockSeen && count != null),
  );
  return edits;
}

export const isChange = ({ before, product }) => !isDeepStrictEqual(product, before);

export async function saveEdits(trx, edits) {
  await saveProducts(
    trx,
    edits.filter(isChange).map(({ product }) => product),
  );
  await rememberStockEdits(trx, edits);
}
