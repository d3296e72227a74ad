import { sql } from 'kysely';
import { categoriesUnder, scopeLexemes } from './listing.js';
import { search } from './search/search.js';
import { isAmong, matching } from './search/terms.js';

const MAX_BRANDS = 200;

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

async function namesIn(db, brands) {
  const { rows } = await sql`
    select min(p.brand) as name from ${brands} p
    group by p.brand_key having p.brand_key > ''
    order by p.brand_key limit ${sql.lit(MAX_BRANDS)}`.execute(db);
  return rows;
}

/** The brands on sale in a category, among the results of a search, or both. */
export async function listBrands(db, filters) {
  if (!filters.q) return namesIn(db, brandsUnder(filters.categoryId));
  const { rows } = await search(db, filters.q, ({ terms }) => {
    const match = matching(terms, scopeLexemes(filters));
    return namesIn(db, sql`(select * from products where active and ${isAmong(match)})`);
  });
  return rows;
}
