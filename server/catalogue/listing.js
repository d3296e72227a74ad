import { sql } from 'kysely';
import { params, prepared } from '../db/prepared.js';
import { NEWEST, allOf, keysetPage, orderOf, pageLimit } from './keyset.js';
import { bestMatches, firstMatches } from './matches.js';
import { searching } from './search.js';
import { categoryWord, nameKey, wordsOf } from './words.js';

export const ON_SALE = sql`p.active`;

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

export const categoriesUnder = (categoryId) =>
  sql`(select id from categories where ${categoryId ? sql`${categoryId}::uuid = any(path)` : sql`true`})`;

const priceRange = ({ minPrice, maxPrice }) =>
  allOf([minPrice && sql`price_aed >= ${minPrice}`, maxPrice && sql`price_aed <= ${maxPrice}`]);

const isByPrice = ({ sort }) => sort?.startsWith('price');

// A prepared plan takes any range for a narrow one, and would sort it whole. Coalesce hides it.
const inPriceRange = (filters) =>
  isByPrice(filters) ? priceRange(filters) : sql`coalesce(${priceRange(filters)}, false)`;

const otherConditions = ({ brand, brandKey, inStock, featured }) => [
  ON_SALE,
  brand && sql`p.brand_key = ${brandKey}`,
  inStock && sql`p.stock > 0`,
  featured && sql`p.featured`,
];

const browsePage = prepared((_db, { names, sort }) => {
  const { today, lastKey, lastSeq, ...given } = params(names);
  const filters = { ...given, sort };
  const { categoryId, minPrice, maxPrice, featured } = filters;
  const order = ORDERS[sort] ?? NEWEST;
  const conditions = [
    ...otherConditions(filters),
    inPriceRange(filters),
    lastSeq && order.after([lastKey, lastSeq]),
  ];
  const firstPage = (...scope) => sql`
    select p.* from products p where ${allOf([...conditions, ...scope])}
    order by ${order.by} ${pageLimit}`;
  // One probe spares a walk through a category that has nothing at these prices.
  const hasSomeInRange =
    (minPrice || maxPrice) &&
    !isByPrice(filters) &&
    sql`(select true from products where active and category_id = c.id and ${priceRange(filters)}
      order by price_aed limit 1)`;
  // The first of several categories are among the first of each, which its index gives in order.
  const page = featured
    ? firstPage(inCategory(categoryId))
    : sql`select p.* from ${categoriesUnder(categoryId)} c,
        lateral (${firstPage(sql`p.category_id = c.id`, hasSomeInRange)}) p
        order by ${order.by} ${pageLimit}`;
  return sql`
    select ${card(today)} as card, ${order.key} as key, p.seq
    from (${page}) p order by ${order.by}`;
});

function browse(db, { sort, cursor: [lastKey, lastSeq] = [], ...filters }, today) {
  const isGiven = ([, value]) => value != null && value !== false;
  const values = Object.fromEntries(
    Object.entries({ today, lastKey, lastSeq, ...filters }).filter(isGiven),
  );
  return browsePage(db, values, { names: Object.keys(values), sort: sort ?? 'newest' });
}

/** A category and a brand are among a product's words, so they narrow a search as words do. */
export const searchOf = ({ q, categoryId, brand }) => ({
  text: q,
  scope: ON_SALE,
  alsoWords: [...(categoryId ? [categoryWord(categoryId)] : []), ...wordsOf(brand ?? '')],
});

function search(db, filters, today) {
  const order = ORDERS[filters.sort];
  const list = {
    select: sql`${card(today)} as card`,
    conditions: otherConditions(filters),
    priceRange: inPriceRange(filters),
    cursor: filters.cursor,
  };
  return searching(db, searchOf(filters), ({ all, grades }) =>
    order ? firstMatches(db, all, { order, ...list }) : bestMatches(db, grades, list),
  );
}

/** A page of products on sale, as the text of its JSON. */
export async function listProducts(db, query, today) {
  const filters = { brandKey: query.brand && nameKey(query.brand), ...query };
  const { items, nextCursor } = keysetPage(await (filters.q ? search : browse)(db, filters, today));
  return `{"items":[${items.map((row) => row.card).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
