import { sql } from 'kysely';
import { allOf, keysetPage, orderOf, pageLimit } from './keyset.js';
import { SELLER_NAME } from './products.js';
import { search } from './search/search.js';
import { isAmong, matching } from './search/terms.js';
import { LONG_AGO, describeProduct, selectProducts, skuKey } from './store.js';

const MAX_SKU_MATCHES = 1_000;

// The index of all products is on -seq.
const NEWEST_OF_ALL = {
  key: sql`0`,
  by: sql`-p.seq`,
  after: ([, seq]) => sql`-p.seq > -${seq}::bigint`,
};

const longAgo = sql.raw(`date '${LONG_AGO}'`);
const MOST_OVERDUE = {
  ...orderOf(
    sql`p.recheck_on`,
    'asc',
    (days) => sql`${longAgo} + least(abs(${days}::numeric), 1e6)::int`,
  ),
  key: sql`p.recheck_on - ${longAgo}`,
};

async function skusContaining(db, part) {
  const { rows } = await sql`
    select sku_key from products where sku_key is not null and strpos(sku_key, ${part}) > 0
    order by length(sku_key), sku_key limit ${sql.lit(MAX_SKU_MATCHES)}`.execute(db);
  return rows.map((row) => row.skuKey);
}

/**
 * Products on sale or not. `q` finds a whole SKU, then a part of one, then words.
 * `references: 'stale'` keeps those to recheck.
 */
export async function listForStaff(db, { q, references, cursor }, today) {
  async function page(order, match) {
    const isDue = references && sql`p.recheck_on <= ${today}`;
    const conditions = allOf([match, isDue, cursor && order.after(cursor)]);
    const { rows } = await sql`
      ${selectProducts(sql`, ${order.key} as key ${SELLER_NAME}`)}
      where p.id = any(array(select p.id from products p where ${conditions} order by ${order.by} ${pageLimit}))
      order by ${order.by}`.execute(db);
    return rows.map((row) => describeProduct(row, today));
  }
  if (!q) return keysetPage(await page(references ? MOST_OVERDUE : NEWEST_OF_ALL));

  const skus = await skusContaining(db, skuKey(q));
  const bySku = sql`p.sku_key = any(${skus})`;
  const order = orderOf(sql`((p.sku_key = ${skuKey(q)})::int + (${bySku})::int)`, 'desc');
  const find = ({ terms }) => page(order, sql`(${bySku} or ${isAmong(matching(terms))})`);
  return keysetPage((await search(db, q, find, { offSaleToo: true })).rows);
}
