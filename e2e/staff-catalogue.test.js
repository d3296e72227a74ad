import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { advance, buy } from '../server/demo/driver.js';
import { picture } from '../server/testing/uploads.js';
import { chooseFiles, chooseSheet } from './harness/files.js';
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
  "Products: a draft outlives a reload, and a sale or a colleague's edit is never undone unseen",
  async (test) => {
    const { staff } = test.shop;
    const product = await addProduct(test.shop, '30.00');
    const app = await openConsole(test, 'products', 'wide');
    await app.search('products', product.sku.slice(-7));
    await app.row(product.sku).getByRole('button').click();
    await app.field('staff.products.stock').fill('70');
    await app.button('staff.references.add').click();
    await app.field('staff.references.sourceName').fill('Mine');
    await app.field('staff.references.priceAed').fill('40');
    await buy(await test.shop.newShopper(), [[product, 3]]);
    const referencePrices = [{ sourceName: 'Theirs', priceAed: '35', checkedAt: '2026-01-05' }];
    await staff.patch(`/staff/products/${product.id}`, { priceAed: '28', referencePrices });
    await app.page.reload();
    await app.button('common.save').click();
    await app.see('common.changedTo', { value: '47' });
    await app.seeText('Theirs');
    await app.look('product-clash');
    await app.button('staff.references.keepBoth').click();
    await save(app);
    const saved = await staff.get(`/staff/products/${product.id}`);
    assert.deepEqual(
      [saved.stock, saved.priceAed, saved.referencePrices.map(({ sourceName }) => sourceName)],
      [70, '28.00', ['Theirs', 'Mine']],
    );
  },
);

inBothLanguages('Categories: add one, rename it and give it a picture', async (test) => {
  const parent = await addCategory(test.shop);
  const app = await openConsole(test, 'categories');
  await app.look('categories');
  await app.button('staff.categories.create').click();
  await app.field('staff.nameEn').fill(`Oud ${test.language}`);
  await app.field('staff.categories.parent').selectOption(parent.id);
  await app.agree('common.save');
  await app.press(app.row(`Oud ${test.language}`), 'staff.categories.edit');
  await app.field('staff.nameAr').fill('عود');
  await attachPhoto(app);
  await app.agree('common.save');
  const { items } = await test.shop.api.get('/categories');
  const { nameAr, imageId } = items.find(({ parentId }) => parentId === parent.id);
  assert.deepEqual([nameAr, typeof imageId], ['عود', 'string']);
});

inBothLanguages(
  'Import and export: bad rows are named, and a good file is previewed',
  async (test) => {
    const { nameEn } = await addCategory(test.shop);
    const app = await openConsole(test, 'csv');
    const row = (index, price = '25', category = nameEn) =>
      `CSV-${test.language}-${index},${category},Tray ${index},${price}`;
    const send = (rows) => chooseSheet(app, ['sku,category,title_en,price_aed', ...rows]);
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
    await send(Array.from({ length: 300 }, (_, index) => row(index)));
    await app.see('staff.csv.noPictures', { products: 300 });
    assert.doesNotMatch(await download('export'), new RegExp(`CSV-${test.language}`));
    await app.button('staff.csv.apply').click();
    await app.see('staff.csv.imported', { created: 300, updated: 0, unchanged: 0 });
    await send([row(1, '19'), row(2), row(300)]);
    await app.see('staff.csv.change', {
      name: app.t('staff.csv.columns.price_aed'),
      from: '25.00',
      to: '19.00',
    });
    await app.look('csv-preview');
    await app.button('staff.csv.apply').click();
    await app.see('staff.csv.imported', { created: 1, updated: 1, unchanged: 1 });
    assert.match(await download('export'), /^\uFEFFsku,[^]*Tray 299/);
    assert.match(await download('template'), /^\uFEFFsku,category,/);
  },
);

inBothLanguages(
  'Pictures: many files find their products, and the rest are listed',
  async (test) => {
    const { id, sku } = await addProduct(test.shop, '30.00');
    const imageIds = async () => (await test.shop.api.get(`/products/${id}`)).imageIds;
    const before = (await imageIds()).length;
    const app = await openConsole(test, 'csv');
    const buffer = await picture().jpeg().toBuffer();
    const names = [`${sku}-2.jpg`, `${sku}.jpg`, 'IMG_0042.jpg'];
    await chooseFiles(
      app,
      'staff.pictures.choose',
      names.map((name) => ({ name, mimeType: 'image/jpeg', buffer })),
    );
    await app.see('staff.pictures.added', { added: 2, total: 3 });
    await app.see('errors.picture_unmatched');
    await app.seeText('IMG_0042.jpg');
    await app.look('pictures');

    const dataTransfer = await app.page.evaluateHandle(
      ([name, bytes]) => {
        const dropped = new DataTransfer();
        dropped.items.add(new File([new Uint8Array(bytes)], name, { type: 'image/jpeg' }));
        return dropped;
      },
      [`${sku}-3.jpg`, [...buffer]],
    );
    await app.page.dispatchEvent('body', 'drop', { dataTransfer });
    await app.see('staff.pictures.added', { added: 1, total: 1 });
    assert.equal((await imageIds()).length, before + 3);
  },
);

inBothLanguages('Search: a synonym answers a search that found nothing', async (test) => {
  const [q, titleEn] = test.language === 'ar' ? ['زمزمية', 'Canteen'] : ['finjan', 'Demitasse'];
  const product = await addProduct(test.shop, '30.00', { titleEn });
  const found = async () => (await test.shop.api.get(`/products?q=${encodeURIComponent(q)}`)).items;
  assert.deepEqual(await found(), []);
  const app = await openConsole(test, 'search');
  await app.row(q).waitFor();
  await app.look('search');
  await app.press(app.row(q), 'staff.synonyms.add');
  await app.field('staff.synonyms.words').fill(`${q}, ${titleEn}`);
  await app.agree('common.save');
  await app.row(titleEn).waitFor();
  assert.equal((await found())[0].id, product.id);
});
