import { sql } from 'kysely';
import { isOutdated, savings, savingsSteps } from '../../rules/savings.js';
import { plain } from '../../rules/typed.js';
import { fromExcluded, insertRows, newId } from '../db/helpers.js';
import { indexEntryOf } from './search/lexemes.js';
import { learnSpellings } from './search/spelling.js';
import { nameKey } from './search/words.js';
import { unitsLeft } from './stock.js';

/** When a product with no reference price was due for one: before any other. */
export const LONG_AGO = '1900-01-01';

export const skuKey = (sku) => plain(sku).toUpperCase();

/** Whole products, as `p`; a `where` may follow. `extra` selects more. */
export const selectProducts = (extra = sql``) => sql`
  select p.id, p.seq, p.category_id, p.category_path, p.seller_id, p.sku, p.title_en, p.title_ar,
    p.brand, p.price_aed, p.image_ids, p.active, p.featured, p.avg_rating, p.review_count,
    p.units_supplied, s.units as units_sold, greatest(0, p.units_supplied - s.units) as stock,
    d.desc_en, d.desc_ar, d.reference_prices, d.last_import ${extra}
  from products p
    join product_details d on d.product_id = p.id
    join units_sold s on s.product_id = p.id`;

/** The products whose `column`, `id` or `sku_key`, is one of `values`. */
export async function productsWith(db, column, values) {
  const type = sql.raw(column === 'id' ? 'uuid[]' : 'text[]');
  // One probe of the index for each, however small the planner believes a growing table to be.
  const { rows } = await sql`
    select p.* from unnest(${values}::${type}) wanted,
      lateral (${selectProducts()} where ${sql.ref(`p.${column}`)} = wanted limit 1) p`.execute(db);
  return rows;
}

export const describeProduct = ({ avgRating, referencePrices, ...product }, today) => ({
  avgRating: Number(avgRating),
  referencePrices: referencePrices.map((reference) => ({
    productId: product.id,
    outdated: isOutdated(reference, today),
    ...reference,
  })),
  ...product,
  ...savings(product.priceAed, referencePrices, today),
});

export function blankProduct() {
  const id = newId();
  const sku = `P-${id.slice(-10).toUpperCase()}`;
  const counts = { stock: 0, unitsSupplied: 0, unitsSold: 0 };
  return { id, sku, ...counts, imageIds: [], active: true, featured: false, referencePrices: [] };
}

/** The new reference prices, each keeping the id of the old one from the same source. */
export function replaceReferences(old, references) {
  const unused = [...old];
  return references.map((reference) => {
    const at = unused.findIndex(({ sourceName }) => sourceName === reference.sourceName);
    return { ...reference, id: at < 0 ? newId() : unused.splice(at, 1)[0].id };
  });
}

const OWN_COLUMNS = [
  'id',
  'categoryId',
  'categoryPath',
  'sellerId',
  'sku',
  'titleEn',
  'titleAr',
  'brand',
  'priceAed',
  'imageIds',
  'active',
  'featured',
];

/** A `stock` that staff have changed is reached by supplying the difference. */
export const suppliedFor = (product) =>
  product.stock === unitsLeft(product) ? product.unitsSupplied : product.unitsSold + product.stock;

function productRow(product, words) {
  const steps = savingsSteps(product.priceAed, product.referencePrices);
  return {
    ...Object.fromEntries(OWN_COLUMNS.map((column) => [column, product[column]])),
    unitsSupplied: suppliedFor(product),
    skuKey: skuKey(product.sku),
    brandKey: product.brand && nameKey(product.brand),
    words,
    savingEnds: steps.map((step) => step.endsOn),
    savingPrices: steps.map((step) => step.referencePriceAed),
    savingPercents: steps.map((step) => step.savingsPercent),
    recheckOn: steps[0]?.endsOn ?? LONG_AGO,
  };
}

const detailsRow = ({ id, descEn, descAr, referencePrices, lastImport }) => ({
  productId: id,
  descEn,
  descAr,
  referencePrices,
  lastImport,
});

function upsert(trx, table, key, rows) {
  const others = Object.keys(rows[0]).filter((column) => column !== key);
  return insertRows(trx, table, rows, (clash) =>
    clash.column(key).doUpdateSet(fromExcluded(others)),
  );
}

/** Writes whole products, under the catalogue's lock. */
export async function saveProducts(trx, products) {
  if (products.length === 0) return;
  const entries = products.map(indexEntryOf);
  await learnSpellings(
    trx,
    entries.flatMap(({ tokens }) => tokens),
  );
  await upsert(
    trx,
    'products',
    'id',
    products.map((product, at) => productRow(product, entries[at].tsvector)),
  );
  await upsert(trx, 'productDetails', 'productId', products.map(detailsRow));
  // Only products that were never read from the database lack a seq, and so this row.
  const added = products.filter(({ seq }) => !seq).map(({ id }) => ({ productId: id }));
  await insertRows(trx, 'unitsSold', added);
}
