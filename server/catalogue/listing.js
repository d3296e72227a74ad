import { sql } from 'kysely';
import { PAGE_SIZE } from '../db/paging.js';
import { param, params, prepared } from '../db/prepared.js';
import { NEWEST, allOf, keysetPage, orderOf, pageLimit } from './keyset.js';
import { brandLexeme, categoryLexeme } from './search/lexemes.js';
import { countMiss } from './search/misses.js';
import { search } from './search/search.js';
import { RELEVANCE, isAmong, matching, relevanceQueries, tsquery } from './search/terms.js';
import { nameKey } from './search/words.js';
import { stockOf } from './stock.js';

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
  ${stockOf('p')} as stock, p.image_ids as "imageIds", p.active, p.featured,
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

// The planner takes any range of parameters for a narrow one, and would read and sort all of it by
// the price index. Inside coalesce it is only a filter, so the index of the list's order is used.
const inPriceRange = (filters) =>
  isByPrice(filters) ? priceRange(filters) : sql`coalesce(${priceRange(filters)}, false)`;

const otherConditions = ({ brand, brandKey, inStock, featured }) => [
  sql`p.active`,
  brand && sql`p.brand_key = ${brandKey}`,
  inStock && sql`${stockOf('p')} > 0`,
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

const worthOf = (part) => sql.lit(RELEVANCE[part] * 10_000);

const RELEVANCE_IN_STOCK = sql.join(
  Object.keys(RELEVANCE).map((part) =>
    part === 'inStock' ? worthOf(part) : sql`(p.words @@ ${tsquery(part)})::int * ${worthOf(part)}`,
  ),
  sql` + `,
);

const searchPage = prepared((_db, { names, sort }) => {
  const { today, lastKey, lastSeq, ...given } = params(names);
  const [filters, isRanked] = [{ ...given, inStock: false }, !ORDERS[sort]];
  const order = ORDERS[sort] ?? orderOf(sql`p.relevance`, 'desc');
  const firstOf = (rows, count) => sql`
    select * from ${rows} p where ${allOf([lastSeq && order.after([lastKey, lastSeq])])}
    order by ${order.by} limit ${sql.lit(count)}`;
  // Each offset fences its query, so that matches come from the index of words and are scored once.
  const matches = sql`(
    select id, seq, price_aed, avg_rating, units_supplied,
      ${isRanked ? sql`${RELEVANCE_IN_STOCK} + brevity` : sql`0`} as relevance
    from (select * from products where ${isAmong(param('match'))} offset 0) p
    where ${allOf([...otherConditions(filters), priceRange(filters)])} offset 0)`;
  const withStock = (rows) => sql`(
    select id, seq, price_aed, avg_rating,
      relevance - (${stockOf('p')} = 0)::int * ${worthOf('inStock')} as relevance
    from ${rows} p where ${allOf([given.inStock && sql`${stockOf('p')} > 0`])} offset 0)`;
  // Stock costs more to read than all the rest, and can only lower a match. So it is read for the
  // best few, which set a bar, and then for those that could reach the bar.
  const isBelowBar = order.after([sql`(select key from bar)`, sql`(select seq from bar)`]);
  const byStock = sql`
    with found as materialized ${matches}, bar as (
      select ${order.key} as key, seq
      from (${firstOf(withStock(sql`(${firstOf(sql`found`, 2 * PAGE_SIZE)})`), 1)} offset ${sql.lit(PAGE_SIZE)}) p)
    ${firstOf(withStock(sql`(select * from found p where (${isBelowBar}) is not true)`), PAGE_SIZE + 1)}`;
  return sql`
    select ${card(today)} as card, ${order.key} as key, p.seq
    from (${isRanked || given.inStock ? byStock : firstOf(matches, PAGE_SIZE + 1)}) page,
      lateral (select *, page.relevance from products where id = page.id offset 0) p
    order by ${order.by}`;
});

/** A category and a brand are in the index too, so they narrow a search as words do. */
export const scopeLexemes = ({ categoryId, brand }) =>
  [categoryId && categoryLexeme(categoryId), brand && brandLexeme(brand)].filter(Boolean);

async function findProducts(db, { q, sort, cursor: [lastKey, lastSeq] = [], ...filters }, today) {
  const brandKey = filters.brand && nameKey(filters.brand);
  const given = Object.entries({ today, lastKey, lastSeq, brandKey, ...filters }).filter(
    ([, value]) => value != null && value !== false,
  );
  const values = Object.fromEntries(given);
  const variant = { names: Object.keys(values), sort: sort ?? 'relevance' };
  if (!q) return { rows: await browsePage(db, values, variant) };

  const isRanked = !ORDERS[sort];
  const find = (reading) => {
    const match = matching(reading.terms, scopeLexemes(filters));
    const ranking = isRanked && relevanceQueries(reading);
    return searchPage(db, { match, ...ranking, ...values }, variant);
  };
  const found = await search(db, q, find, { isRanked });
  if (found.isMiss && !lastSeq) await countMiss(db, q, today);
  return found;
}

/** A page of products on sale, as the text of its JSON. */
export async function listProducts(db, query, today) {
  const { rows, changedWords, droppedWords, isMiss } = await findProducts(db, query, today);
  const { items, nextCursor } = keysetPage(rows);
  const matchesUnfiltered = query.q && items.length === 0 ? !isMiss : undefined;
  const rest = JSON.stringify({ nextCursor, changedWords, droppedWords, matchesUnfiltered });
  return `{"items":[${items.map((row) => row.card).join()}],${rest.slice(1)}`;
}
