import { sql } from 'kysely';
import { isOutdated, savings, savingsSteps } from '../../rules/savings.js';
import { plain } from '../../rules/typed.js';
import { json, newId } from '../db/helpers.js';
import { learnWords } from './typos.js';
import { countWords } from './vocabulary.js';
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

export const describeProduct = (product, today) => ({
  ...product,
  ...savings(product.priceAed, product.referencePrices, today),
  avgRating: Number(product.avgRating),
  referencePrices: product.referencePrices.map((reference) => ({
    ...reference,
    productId: product.id,
    outdated: isOutdated(reference, today),
  })),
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

function productRow(product, words) {
  const steps = savingsSteps(product.priceAed, product.referencePrices);
  return {
    id: product.id,
    category_id: product.categoryId,
    seller_id: product.sellerId,
    sku: product.sku,
    title_en: product.titleEn,
    title_ar: product.titleAr,
    brand: product.brand,
    price_aed: product.priceAed,
    stock: product.stock,
    image_ids: product.imageIds,
    active: product.active,
    featured: product.featured,
    category_path: product.categoryPath,
    sku_key: skuKey(product.sku),
    brand_key: product.brand && nameKey(product.brand),
    words: [...words, ...product.categoryPath.map(categoryWord), EVERY_PRODUCT].join(' '),
    saving_ends: steps.map((step) => step.endsOn),
    saving_prices: steps.map((step) => step.referencePriceAed),
    saving_percents: steps.map((step) => step.savingsPercent),
    recheck_on: steps[0]?.endsOn ?? LONG_AGO,
  };
}

const detailsRow = (product) => ({
  product_id: product.id,
  desc_en: product.descEn,
  desc_ar: product.descAr,
  reference_prices: product.referencePrices,
});

/** Inserts or replaces rows, sent as one parameter. Their first column is the table's key. */
function upsert(trx, table, rows) {
  const names = Object.keys(rows[0]);
  const columns = sql.raw(names.join());
  const changes = sql.raw(names.map((name) => `${name} = excluded.${name}`).join());
  return sql`
    insert into ${sql.raw(table)} (${columns})
    select ${columns} from jsonb_populate_recordset(null::${sql.raw(table)}, ${json(rows)}::text::jsonb)
    on conflict (${sql.raw(names[0])}) do update set ${changes}`.execute(trx);
}

/** Writes whole products. The caller holds the catalogue's lock and those of the existing rows. */
export async function saveProducts(trx, products) {
  if (products.length === 0) return;
  const words = products.map(({ titleEn, titleAr, brand }) => indexWords(titleEn, titleAr, brand));
  const rows = products.map((product, at) => productRow(product, words[at]));
  const ids = products.map(({ id }) => id);
  await countWords(trx, ids, -1);
  await upsert(trx, 'products', rows);
  await countWords(trx, ids, +1);
  await upsert(trx, 'product_details', products.map(detailsRow));
  await learnWords(trx, words.flat());
}
