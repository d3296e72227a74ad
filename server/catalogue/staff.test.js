import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { newId, rehearse } from '../db/helpers.js';
import { buy } from '../demo/driver.js';
import { onServerOnly, untilBlocked } from '../testing/database.js';
import { useTestShop } from '../testing/shop.js';
import { lockForBulkWrite } from './locks.js';
import { addStandardCategories } from './standard-categories.js';
import { takeStock } from './stock.js';

const shop = useTestShop();

const change = (product, changes) => shop.staff.patch(`/staff/products/${product.id}`, changes);
const found = async (query) =>
  (await shop.staff.get(`/staff/products?${query}`)).items.map(({ id }) => id);
const checked = (checkedAt) => ({ sourceName: `Souq ${checkedAt}`, priceAed: '99', checkedAt });

test('only an empty shop gets the standard categories, once', async () => {
  await shop.db.deleteFrom('categories').execute();
  await Promise.all([addStandardCategories(shop.db), addStandardCategories(shop.db)]);
  const { items } = await shop.guest.get('/categories');
  assert.equal(items.length, 17);
  assert.ok(items.every(({ nameAr }) => nameAr));
  const nameOf = (id) => items.find((category) => category.id === id).nameEn;
  assert.deepEqual(items[2].path.map(nameOf), ['Electronics', 'Mobiles', 'Smartphones']);
});

test('a start waits for another process to finish indexing', onServerOnly, async () => {
  let adding;
  await shop.db.deleteFrom('categories').execute();
  await shop.db.transaction().execute(async (trx) => {
    await lockForBulkWrite(trx);
    adding = addStandardCategories(shop.db);
    await untilBlocked(shop.db);
  });
  await adding;
  assert.equal((await shop.guest.get('/categories')).items.length, 17);
});

async function addProduct(fields) {
  const [{ id: categoryId }] = (await shop.guest.get('/categories')).items;
  return shop.addProduct('50', { categoryId, ...fields });
}

test('categories beside each other have different names', async () => {
  await assert.rejects(shop.addCategory({ nameEn: ' KIDS' }), { code: 'category_name_taken' });
  await assert.rejects(shop.addCategory({ parentId: newId() }), { code: 'category_unknown' });
  const { id } = await shop.addCategory({ nameEn: 'Garden', nameAr: 'الحديقة' });
  const rename = (nameEn) => shop.staff.patch(`/staff/categories/${id}`, { nameEn });
  await assert.rejects(rename('Sports'), { code: 'category_name_taken' });
  assert.equal((await rename('Outdoors')).nameAr, 'الحديقة');
});

test('a change touches only the fields sent', async () => {
  const product = await addProduct({ descEn: 'Steel', referencePrices: [checked('2027-01-09')] });
  assert.deepEqual(await change(product, { featured: true, brand: '' }), {
    ...product,
    featured: true,
    brand: null,
  });
  assert.equal((await change(product, { priceAed: '٩٫٩٠' })).savingsPercent, 90);
});

const clashes = (field, current) => ({
  code: 'edit_conflict',
  details: [{ field, code: 'edit_conflict', current }],
});

test('a typed stock is the stock, and one that sales have overtaken is a clash', async () => {
  const product = await addProduct({ stock: 50 });
  await buy(await shop.signUp(), [[product, 2]]);
  const typed = (stock, seen) => change(product, { stock, seen: { stock: seen } });
  assert.equal((await typed(48, 50)).stock, 48);
  await assert.rejects(typed(70, 50), clashes('stock', 48));
  await assert.rejects(change(product, { stock: 70, stockSeen: 50 }), clashes('stock', 48));
  assert.equal((await typed(0, 50)).stock, 0);
  for (let staff = 0; staff < 2; staff++) assert.equal((await typed(70, 0)).stock, 70);
  await assert.rejects(typed(0, 48), clashes('stock', 70));
});

test('one staff member’s reference price does not undo another’s', async () => {
  const product = await addProduct();
  const add = (day) =>
    change(product, { referencePrices: [checked(day)], seen: { referencePrices: [] } });
  const { referencePrices } = await add('2027-01-08');
  await assert.rejects(add('2027-01-09'), clashes('referencePrices', referencePrices));
});

test('edits and sales at the same moment lose no sale', onServerOnly, async () => {
  const product = await addProduct({ stock: 15 });
  const sell = () =>
    shop.db.transaction().execute((trx) => takeStock(trx, [{ productId: product.id, qty: 1 }]));
  const edit = (n) => change(product, { titleEn: `Kettle ${n}` }).then(() => []);
  const short = await Promise.all(Array.from({ length: 30 }, (_, n) => (n % 3 ? sell() : edit(n))));
  assert.deepEqual([short.flat().length, (await change(product, {})).stock], [5, 0]);
});

test('taking stock updates no index', async () => {
  const product = await addProduct();
  await rehearse(shop.db, async (trx) => {
    const hotUpdates = async () =>
      (await sql`select pg_stat_get_xact_tuples_hot_updated('units_sold'::regclass) n`.execute(trx))
        .rows[0].n;
    const before = await hotUpdates();
    await takeStock(trx, [{ productId: product.id, qty: 1 }]);
    assert.equal(await hotUpdates(), before + 1);
  });
});

test('staff find a product that is off sale, and shoppers do not', async () => {
  const product = await addProduct({ sku: 'Ab-12', titleEn: 'Dallah', active: false });
  for (const q of ['aB-١٢', 'b-1', 'dall', 'dalah'])
    assert.deepEqual(await found(`q=${q}`), [product.id]);
  await assert.rejects(shop.guest.get(`/products/${product.id}`), { status: 404 });
  await assert.rejects(addProduct({ sku: 'AB-12' }), { code: 'sku_taken' });
});

test('a whole SKU comes before those that contain it', async () => {
  const [whole, longer] = [
    await addProduct({ sku: 'ZQ-77' }),
    await addProduct({ sku: 'XZQ-7701' }),
  ];
  assert.deepEqual(await found('q=zq-77'), [whole.id, longer.id]);
});

test('a changed SKU finds its product, and frees the old one', async () => {
  const product = await addProduct({ sku: 'OLD-1' });
  await change(product, { sku: 'NEW-1' });
  assert.deepEqual(await found('q=new-1'), [product.id]);
  await assert.rejects(addProduct({ sku: 'new-1' }), { code: 'sku_taken' });
  assert.equal((await addProduct({ sku: 'OLD-1' })).sku, 'OLD-1');
});

test('products to recheck are those with no reference price or an outdated one', async () => {
  const fresh = await addProduct({ referencePrices: [checked('2026-12-12')] });
  const aged = await addProduct({ referencePrices: ['2027-01-10', '2026-12-11'].map(checked) });
  const bare = [];
  while (bare.length < 30) bare.push((await addProduct()).id);
  const first = await shop.staff.get('/staff/products?references=stale');
  const ids = [
    ...first.items.map(({ id }) => id),
    ...(await found(`references=stale&cursor=${first.nextCursor}`)),
  ];
  assert.deepEqual(ids.slice(-31), [...bare, aged.id]);
  assert.ok(!ids.includes(fresh.id));
  for (const product of [fresh, aged]) await change(product, { titleEn: 'Mabkhara' });
  assert.deepEqual(await found('references=stale&q=mabkhara'), [aged.id]);
  await assert.rejects(change(fresh, { referencePrices: [checked('2027-01-11')] }), {
    code: 'checked_in_future',
  });
});

test('a product names only an accepted seller', async () => {
  const { categoryId } = await addProduct();
  const applicant = await shop.signUp();
  const { id: sellerId } = await applicant.post('/seller-applications', {
    company: 'Ghaf Trading',
    licenceNo: '123456',
    categories: [categoryId],
    contact: '0501234567',
  });
  await assert.rejects(addProduct({ sellerId }), { code: 'seller_not_accepted' });
  await shop.staff.post(`/staff/seller-applications/${sellerId}/status`, { status: 'accepted' });
  const { id } = await addProduct({ sellerId });
  assert.equal((await shop.guest.get(`/products/${id}`)).sellerName, 'Ghaf Trading');
});
