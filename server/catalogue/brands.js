import { sql } from 'kysely';
import { opaqueParam } from '../db/helpers.js';
import { ON_SALE, categoriesUnder, searchOf } from './listing.js';
import { isCommon, matches, productAt } from './matches.js';
import { searching } from './search.js';

const MAX_BRANDS = 200;
// From here on, a probe for each brand costs less than reading every match.
const MANY_MATCHES = 500;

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

/** The same through each word's index, from a brand's first match to the next brand's. */
const brandsOfCommon = (match) => sql`(
  with recursive step as (
    select word collate "C", '' collate "C" as brand_key, null as brand
    from unnest(${opaqueParam(match.words, 'text[]')}) word
    union all
    select next.* from step, lateral (
      select w.word, w.brand_key, p.brand
      from product_words w, lateral ${productAt(sql`w.seq`, [ON_SALE, matches(match)])} p
      where w.word = step.word and w.brand_key > step.brand_key
      order by w.brand_key limit 1
    ) next
  ) select * from step
)`;

const brandsOfRare = (match) =>
  sql`(select brand_key, brand from products p where ${ON_SALE} and ${matches(match)})`;

async function namesIn(db, brands) {
  const { rows } = await sql`
    select min(p.brand) as name from ${brands} p
    group by p.brand_key having p.brand_key > ''
    order by p.brand_key limit ${sql.lit(MAX_BRANDS)}`.execute(db);
  return rows;
}

/** The brands on sale in a category, among the results of a search, or both. */
export function listBrands(db, filters) {
  if (!filters.q) return namesIn(db, brandsUnder(filters.categoryId));
  return searching(db, searchOf(filters), async ({ all }) => {
    const common = await isCommon(db, all, [ON_SALE], MANY_MATCHES);
    return namesIn(db, common ? brandsOfCommon(all) : brandsOfRare(all));
  });
}
