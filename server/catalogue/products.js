import { sql } from 'kysely';
import { anyRow } from '../db/helpers.js';
import { preparedLookup } from '../db/prepared.js';
import { againstRule, conflict, found } from '../http/errors.js';
import { requireFreshEdit } from '../http/stale-edits.js';
import { publishPictures } from '../media/photos.js';
import { requireCategories } from './categories.js';
import { lockCatalogue } from './locks.js';
import {
  blankProduct,
  describeProduct,
  productsWith,
  replaceReferences,
  saveProducts,
  selectProducts,
  skuKey,
} from './store.js';

export const SELLER_NAME = sql`, (select company from seller_applications where id = p.seller_id) as seller_name`;

const productById = preparedLookup(
  (_db, anyId) => sql`${selectProducts(SELLER_NAME)} where p.id = ${anyId}`,
);

export const readProduct = async (db, id, today) =>
  describeProduct(found(await productById(db, id), 'product'), today);

async function requireFreeSku(trx, { id, sku }) {
  const [holder] = await productsWith(trx, 'sku_key', [skuKey(sku)]);
  if (holder && holder.id !== id) throw conflict('sku_taken', 'Another product has this SKU.');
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
  await requireFreeSku(trx, product);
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

/** Changes the fields given, unless one has moved from what was `seen`. */
export async function changeProduct(trx, staffId, id, { stockSeen, ...body }, today) {
  await lockCatalogue(trx);
  const before = found((await productsWith(trx, 'id', [id]))[0], 'product');
  const { stock = stockSeen, ...seen } = body.seen ?? {};
  // Sales meanwhile are no reason to question "none left".
  const isEmptying = body.stock === 0 && before.stock < stock;
  if (stock !== undefined && !isEmptying) seen.stock = stock;
  const changes = requireFreshEdit(describeProduct(before, today), { ...body, seen });
  return applyForm(trx, staffId, before, changes, today);
}
