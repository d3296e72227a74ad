import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { advance, buy } from '../server/demo/driver.js';
import { inBothLanguages } from './harness/index.js';
import { attachPhoto } from './harness/photos.js';
import { newRecords, openConsole } from './harness/staff.js';
import { addCategory, addProduct } from './harness/store.js';

async function save(app) {
  await app.button('common.save').click();
  await app.page.waitForURL('**/staff/products');
}

inBothLanguages(
  'Products: create one with a picture, a seller and a price elsewhere',
  async (test) => {
    const { staff } = test.shop;
    const { application, product } = await newRecords(test.shop);
    await advance(staff, 'seller-applications', application, 'accepted');
    const sku = `MABKHARA-${test.language}`;
    const app = await openConsole(test, 'products');
    await app.look('products');
    await app.button('staff.add').click();
    const typed = {
      titleEn: 'Clay mabkhara',
      titleAr: 'مبخرة فخار',
      priceAed: '٨٠',
      stock: '12',
      sku,
    };
    for (const [name, text] of Object.entries(typed))
      await app.field(`staff.products.${name}`).fill(text);
    await app.field('staff.products.categoryId').selectOption(product.categoryId);
    await app.field('staff.products.sellerId').selectOption(application.id);
    await attachPhoto(app);
    await app.page.getByRole('switch', { name: app.t('staff.products.featured') }).click();
    await app.button('staff.references.add').click();
    await app.field('staff.references.sourceName').fill('Souq Al Noor');
    await app.field('staff.references.priceAed').fill('100');
    await app.look('product');
    await save(app);
    await app.row(sku).waitFor();
    const [made] = (await staff.get('/staff/products')).items;
    assert.deepEqual(
      [made.titleAr, made.imageIds.length, made.featured, made.sellerName, made.savingsPercent],
      [typed.titleAr, 1, true, application.company, 20],
    );
    await app.radio('staff.products.stale').click();
    await app.row(product.sku).waitFor();
    await app.row(sku).waitFor({ state: 'detached' });
  },
);

inBothLanguages(
  "Products: saving keeps a sale and a colleague's edit made meanwhile",
  async (test) => {
    const { staff } = test.shop;
    const product = await addProduct(test.shop, '30.00');
    const app = await openConsole(test, 'products', 'wide');
    // The search replaces the rows, and a press at that moment would be lost.
    await Promise.all([
      app.page.waitForResponse(/[?&]q=/),
      app.field('staff.search.products').fill(product.sku),
    ]);
    await app.row(product.sku).getByRole('button').click();
    await app.field('staff.products.stock').fill('70');
    await buy(await test.shop.newShopper(), [[product, 3]]);
    await staff.patch(`/staff/products/${product.id}`, { priceAed: '28' });
    await save(app);
    const { stock, priceAed } = await staff.get(`/staff/products/${product.id}`);
    assert.deepEqual([stock, priceAed], [67, '28.00']);
  },
);

inBothLanguages('Categories: add one and rename it', async (test) => {
  const parent = await addCategory(test.shop);
  const app = await openConsole(test, 'categories');
  await app.look('categories');
  await app.button('staff.categories.create').click();
  await app.field('staff.nameEn').fill(`Oud ${test.language}`);
  await app.field('staff.categories.parent').selectOption(parent.id);
  await app.agree('common.save');
  await app.press(app.row(`Oud ${test.language}`), 'staff.categories.rename');
  await app.field('staff.nameAr').fill('عود');
  await app.agree('common.save');
  const { items } = await test.shop.api.get('/categories');
  assert.equal(items.find(({ parentId }) => parentId === parent.id).nameAr, 'عود');
});

inBothLanguages('Import and export: bad rows are named, and a good file goes in', async (test) => {
  const { nameEn } = await addCategory(test.shop);
  const app = await openConsole(test, 'csv');
  const row = (index, price = '25', category = nameEn) =>
    `CSV-${test.language}-${index},${category},Tray ${index},${price}`;
  async function send(rows) {
    const [chooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.button('staff.csv.choose').click(),
    ]);
    const buffer = Buffer.from(['sku,category,title_en,price_aed', ...rows].join('\r\n'));
    await chooser.setFiles({ name: 'trays.csv', mimeType: 'text/csv', buffer });
  }
  async function download(name) {
    const [file] = await Promise.all([
      app.page.waitForEvent('download'),
      app.button(`staff.csv.${name}`).click(),
    ]);
    return readFile(await file.path(), 'utf8');
  }

  await send([row(1), row(2, '9.999'), row(3, '5', 'Nowhere')]);
  await app.see('staff.csv.row', { row: 3 });
  await app.see('errors.amount_decimals');
  await app.see('errors.category_unknown');
  await app.look('csv');
  await send(Array.from({ length: 2000 }, (_, index) => row(index)));
  await app.page.getByRole('progressbar', { name: app.t('staff.csv.importing') }).waitFor();
  await app.see('staff.csv.imported', { created: 2000, updated: 0 });
  assert.match(await download('export'), /^\uFEFFsku,[^]*Tray 1999/);
  assert.match(await download('template'), /^\uFEFFsku,category,/);
});
