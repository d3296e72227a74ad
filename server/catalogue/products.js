import { sql } from 'kysely';
import { anyRow } from '../db/helpers.js';
import { preparedLookup } from '../db/prepared.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { publishPictures } from '../media/photos.js';
import { lockCatalogue, requireCategories } from './categories.js';
import { NEWEST, NEWEST_OF_ALL, allOf, keysetPage, orderOf, pageLimit } from './keyset.js';
import { firstMatches } from './matches.js';
import {
  LONG_AGO,
  blankProduct,
  describeProduct,
  replaceReferences,
  saveProducts,
  selectProducts,
  skuKey,
} from './records.js';
import { searching } from './search.js';

const SELLER_NAME = sql`, (select company from seller_applications where id = p.seller_id) as seller_name`;

const productById = preparedLookup(
  (_db, anyId) => sql`${selectProducts(SELLER_NAME)} where p.id = ${anyId}`,
);

export const readProduct = async (db, id, today) =>
  describeProduct(found(await productById(db, id), 'product'), today);

const longAgo = sql.raw(`date '${LONG_AGO}'`);
const MOST_OVERDUE = {
  ...orderOf(
    sql`p.recheck_on`,
    'asc',
    (days) => sql`${longAgo} + least(abs(${days}::numeric), 1e6)::int`,
  ),
  key: sql`p.recheck_on - ${longAgo}`,
};

/**
 * Products on sale or not. `q` is a SKU or a search, which lists the newest first. `references:
 * 'stale'` keeps those to recheck.
 */
export async function listForStaff(db, { q, references, cursor }, today) {
  const unsearched = references ? MOST_OVERDUE : NEWEST_OF_ALL;
  const order = q ? NEWEST : unsearched;
  const isDue = references && sql`p.recheck_on <= ${today}`;
  const describe = async (ids) => {
    const { rows } = await sql`
      ${selectProducts(sql`, ${order.key} as key ${SELLER_NAME}`)}
      where p.id = any(${ids}) order by ${order.by}`.execute(db);
    return rows.map((row) => describeProduct(row, today));
  };
  const find = (match) => {
    const conditions = [match, isDue, cursor && order.after(cursor)];
    return describe(sql`array(
      select p.id from products p where ${allOf(conditions)} order by ${order.by} ${pageLimit})`);
  };
  const findMatches = async ({ all }) => {
    const rows = await firstMatches(db, all, {
      select: sql`p.id`,
      order,
      cursor,
      conditions: [isDue],
    });
    return describe(sql`${rows.map(({ id }) => id)}::uuid[]`);
  };
  const listed = await find(q && sql`p.sku_key = ${skuKey(q)}`);
  if (!q || listed.length > 0) return keysetPage(listed);
  return keysetPage(await searching(db, { text: q }, findMatches));
}

/** `saveProducts` leaves the key of a product that exists as it is. */
async function claimSku(trx, { id, sku }) {
  const key = skuKey(sku);
  const holder = await trx
    .selectFrom('products')
    .select('id')
    .where('skuKey', '=', key)
    .executeTakeFirst();
  if (!holder)
    await trx.updateTable('products').set({ skuKey: key }).where('id', '=', id).execute();
  else if (holder.id !== id) throw conflict('sku_taken', 'Another product has this SKU.');
}

async function requireAcceptedSeller(trx, id) {
  const seller = trx.selectFrom('sellerApplications').where('id', '=', id);
  if (!(await anyRow(seller.where('status', '=', 'accepted')))) {
    throw againstRule('seller_not_accepted', 'Choose a seller whose application was accepted.');
  }
}

async function applyForm(trx, staffId, before, form, today) {
  const product = { ...before, ...form, sku: form.sku ?? before.sku };
  const [category] = await requireCategories(trx, [product.categoryId]);
  if (form.referencePrices?.some(({ checkedAt }) => checkedAt > today)) {
    throw againstRule('checked_in_future', 'A price cannot have been checked after today.');
  }
  await claimSku(trx, product);
  if (form.sellerId && form.sellerId !== before.sellerId) {
    await requireAcceptedSeller(trx, form.sellerId);
  }
  const imageIds = [...new Set(product.imageIds)];
  if (form.imageIds) await publishPictures(trx, staffId, imageIds);
  const referencePrices = replaceReferences(before.referencePrices, product.referencePrices);
  await saveProducts(trx, [{ ...product, categoryPath: category.path, imageIds, referencePrices }]);
  return readProduct(trx, product.id, today);
}

export async function createProduct(trx, staffId, form, today) {
  await lockCatalogue(trx);
  return applyForm(trx, staffId, blankProduct(), form, today);
}

/** Changes the fields given. Stock moves by what the form changed, on top of any sales meanwhile. */
export async function changeProduct(trx, staffId, id, { stockSeen, ...form }, today) {
  await lockCatalogue(trx);
  const { rows } = await sql`${selectProducts()} where p.id = ${id} for update of p`.execute(trx);
  const before = found(rows[0], 'product');
  const stock = before.stock + (form.stock === undefined ? 0 : form.stock - stockSeen);
  if (stock < 0) {
    throw conflict('stock_changed', `Only ${before.stock} are left to take from stock.`, {
      stock: before.stock,
    });
  }
  return applyForm(trx, staffId, before, { ...form, stock }, today);
}
