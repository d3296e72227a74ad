import { sql } from 'kysely';
import { NEWEST, allOf, keysetPage, orderOf, pageLimit } from './keyset.js';
import { matches, relevance, searching } from './search.js';
import { nameKey } from './words.js';

const MAX_BRANDS = 200;
const ON_SALE = sql`p.active`;

const ORDERS = {
  newest: NEWEST,
  price_asc: orderOf(sql`p.price_aed`, 'asc'),
  price_desc: orderOf(sql`p.price_aed`, 'desc'),
  rating: orderOf(sql`p.avg_rating`, 'desc'),
};

// The database writes each item's JSON: parsing and rewriting it would double a page's cost here.
const card = (today) => sql`(select row_to_json(card)::text from (select
  p.id, p.category_id as "categoryId", p.category_path as "categoryPath", p.seller_id as "sellerId",
  p.title_en as "titleEn", p.title_ar as "titleAr", p.brand, p.price_aed::text as "priceAed",
  p.stock, p.image_ids as "imageIds", p.active, p.featured,
  p.avg_rating::float8 as "avgRating", p.review_count as "reviewCount",
  p.saving_prices[width_bucket(${today}::date, p.saving_ends) + 1] as "referencePriceAed",
  coalesce(p.saving_percents[width_bucket(${today}::date, p.saving_ends) + 1], 0) as "savingsPercent"
) card)`;

const inCategory = (categoryId) => categoryId && sql`${categoryId}::uuid = any(p.category_path)`;

const categoriesUnder = (categoryId) =>
  sql`(select id from categories where ${categoryId ? sql`${categoryId}::uuid = any(path)` : sql`true`})`;

async function findProducts(db, filters, search, today) {
  const { categoryId, brand, minPrice, maxPrice, inStock, featured, sort, cursor } = filters;
  const order = ORDERS[sort] ?? (search ? orderOf(relevance(search), 'desc') : NEWEST);
  const isByCategory = !search && !featured;
  const isByPrice = isByCategory && sort?.startsWith('price');
  const inRange = allOf([
    minPrice && sql`price_aed >= ${minPrice}`,
    maxPrice && sql`price_aed <= ${maxPrice}`,
  ]);
  const conditions = [
    ON_SALE,
    brand && sql`p.brand_key = ${nameKey(brand)}`,
    // A prepared plan takes any range for a narrow one, and would sort it whole. Coalesce hides it.
    isByPrice ? inRange : sql`coalesce(${inRange}, false)`,
    inStock && sql`p.stock > 0`,
    featured && sql`p.featured`,
    search && matches(search),
    cursor && order.after(cursor),
  ];
  const firstPage = (...scope) => sql`
    select p.* from products p where ${allOf([...conditions, ...scope])}
    order by ${order.by} ${pageLimit}`;
  // One probe spares a walk through a category that has nothing at these prices.
  const hasSomeInRange =
    (minPrice || maxPrice) &&
    !isByPrice &&
    sql`(select true from products where active and category_id = c.id and ${inRange}
      order by price_aed limit 1)`;
  // The first of several categories are among the first of each, which its index gives in order.
  const page = isByCategory
    ? sql`select p.* from ${categoriesUnder(categoryId)} c,
        lateral (${firstPage(sql`p.category_id = c.id`, hasSomeInRange)}) p
        order by ${order.by} ${pageLimit}`
    : firstPage(inCategory(categoryId));
  const { rows } = await sql`
    select ${card(today)} as card, ${order.key} as key, p.seq
    from (${page}) p order by ${order.by}`.execute(db);
  return rows;
}

/** A page of products on sale, as the text of its JSON. */
export async function listProducts(db, filters, today) {
  const { items, nextCursor } = keysetPage(
    await searching(db, filters.q, ON_SALE, (search) => findProducts(db, filters, search, today)),
  );
  return `{"items":[${items.map((row) => row.card).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** Steps through each category's index from one brand to the next, whatever lies between. */
const brandsUnder = (categoryId) => sql`(
  with recursive step as (
    select id as category_id, '' collate "C" as brand_key, null as brand from ${categoriesUnder(categoryId)} c
    union all
    select next.* from step, lateral (
      select category_id, brand_key, brand from products
      where active and category_id = step.category_id and brand_key > step.brand_key
      order by brand_key limit 1
    ) next
  ) select * from step
)`;

/** The brands on sale in a category, among the results of a search, or both. */
export const listBrands = (db, { categoryId, q }) =>
  searching(db, q, ON_SALE, async (search) => {
    const products = search
      ? sql`products p where ${allOf([ON_SALE, matches(search), inCategory(categoryId)])}`
      : sql`${brandsUnder(categoryId)} p`;
    const { rows } = await sql`
      select min(p.brand) as name from ${products}
      group by p.brand_key having p.brand_key > ''
      order by p.brand_key limit ${sql.lit(MAX_BRANDS)}`.execute(db);
    return rows;
  });
