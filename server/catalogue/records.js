import { sql } from 'kysely';
import { isOutdated, savings, savingsSteps } from '../../rules/savings.js';
import { plain } from '../../rules/typed.js';
import { fromExcluded, insertRows, newId } from '../db/helpers.js';
import { learnWords } from './typos.js';
import { recountWords } from './vocabulary.js';
import { EVERY_PRODUCT, categoryWord, indexWords, nameKey } from './words.js';

/** When a product with no reference price was due for one: before any other. */
export const LONG_AGO = '1900-01-01';

export const skuKey = (sku) => plain(sku).toUpperCase();

/** Whole products, as `p`; a `where` may follow. `extra` selects more. */
export const selectProducts = (extra = sql``) => sql`
  select p.id, p.seq, p.category_id, p.category_path, p.seller_id, p.sku, p.title_en, p.title_ar,
    p.brand, p.price_aed, p.stock, p.image_ids, p.active, p.featured, p.avg_rating, p.review_count,
    d.desc_en, d.desc_ar, d.reference_prices ${extra}
  from products p join product_details d on d.product_id = p.id`;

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
  return { id, sku, stock: 0, imageIds: [], active: true, featured: false, referencePrices: [] };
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
  'stock',
  'imageIds',
  'active',
  'featured',
];

function productRow(product) {
  const { titleEn, titleAr, brand, categoryPath } = product;
  const steps = savingsSteps(product.priceAed, product.referencePrices);
  return {
    ...Object.fromEntries(OWN_COLUMNS.map((column) => [column, product[column]])),
    skuKey: skuKey(product.sku),
    brandKey: brand && nameKey(brand),
    words: [
      ...indexWords(titleEn, titleAr, brand),
      ...categoryPath.map(categoryWord),
      EVERY_PRODUCT,
    ],
    savingEnds: steps.map((step) => step.endsOn),
    savingPrices: steps.map((step) => step.referencePriceAed),
    savingPercents: steps.map((step) => step.savingsPercent),
    recheckOn: steps[0]?.endsOn ?? LONG_AGO,
  };
}

const detailsRow = ({ id, descEn, descAr, referencePrices }) => ({
  productId: id,
  descEn,
  descAr,
  referencePrices,
});

/** Inserts or replaces rows. Setting one of the unique `keys` would lock out carts and reviews. */
function upsert(trx, table, rows, keys) {
  const others = Object.keys(rows[0]).filter((column) => !keys.includes(column));
  return insertRows(trx, table, rows, (conflict) =>
    conflict.column(keys[0]).doUpdateSet(fromExcluded(others)),
  );
}

/** Writes whole products. The caller holds the catalogue's lock and those of the existing rows. */
export async function saveProducts(trx, products) {
  if (products.length === 0) return;
  const rows = products.map(productRow);
  await learnWords(trx, await recountWords(trx, rows));
  const stored = rows.map((row) => ({ ...row, words: row.words.join(' ') }));
  await upsert(trx, 'products', stored, ['id', 'skuKey']);
  await upsert(trx, 'productDetails', products.map(detailsRow), ['productId']);
}
