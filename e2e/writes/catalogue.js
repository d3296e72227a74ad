import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { picture } from '../../server/testing/uploads.js';
import { chooseFiles, chooseSheet } from '../harness/files.js';
import { openConsole } from '../harness/staff.js';
import { addCategory, addProduct } from '../harness/store.js';

export const untried = {
  'POST /media': 'An upload changes nothing until a form takes it up, and is swept if none does.',
  'POST /staff/products/import/preview': 'It saves nothing.',
};

const newName = () => `n${randomUUID().slice(0, 8)}`;

const inSheet = (app, key) => app.sheet.getByRole('button', { name: app.t(key), exact: true });

/** A form that says "Saved", after which `read()` gives `expected`. */
const saving = (app, button, read, expected) => ({
  app,
  button,
  told: () => app.see('common.saved'),
  check: async () => assert.deepEqual(await read(), expected),
});

const countOf = (shop, path, isIt) => async () =>
  (await shop.staff.get(path)).items.filter(isIt).length;

const groupsWith = (shop, word) =>
  countOf(shop, '/staff/synonyms', ({ words }) => words.includes(word));

async function openSynonyms(test, buttonKey) {
  const word = newName();
  await test.shop.staff.post('/staff/synonyms', { words: [word, 'thing'] });
  const app = await openConsole(test, 'search');
  await app.field('staff.synonyms.find').fill(word);
  await app.press(app.row(word), buttonKey);
  return { app, word };
}

export default [
  {
    route: 'POST /staff/products',
    async arrange(test) {
      const [titleEn, { id }] = [newName(), await addCategory(test.shop)];
      const app = await openConsole(test, 'products/new');
      for (const [name, text] of Object.entries({ titleEn, priceAed: '9', stock: '3' }))
        await app.field(`staff.products.${name}`).fill(text);
      await app.field('staff.products.categoryId').selectOption(id);
      return saving(
        app,
        app.button('common.save'),
        countOf(test.shop, `/products?categoryId=${id}`, Boolean),
        1,
      );
    },
  },
  {
    route: 'PATCH /staff/products/:id',
    async arrange(test) {
      const { id } = await addProduct(test.shop, '30', { stock: 46 });
      const app = await openConsole(test, `products/${id}`);
      await app.field('staff.products.stock').fill('66');
      return saving(
        app,
        app.button('common.save'),
        async () => (await test.shop.api.get(`/products/${id}`)).stock,
        66,
      );
    },
  },
  {
    route: 'POST /staff/categories',
    async arrange(test) {
      const name = newName();
      const app = await openConsole(test, 'categories');
      await app.button('staff.categories.create').click();
      await app.field('staff.nameEn').fill(name);
      return saving(
        app,
        inSheet(app, 'common.save'),
        countOf(test.shop, '/categories', ({ nameEn }) => nameEn === name),
        1,
      );
    },
  },
  {
    route: 'PATCH /staff/categories/:id',
    async arrange(test) {
      const [name, category] = [newName(), await addCategory(test.shop)];
      const app = await openConsole(test, 'categories');
      await app.press(app.row(category.nameEn), 'staff.categories.edit');
      await app.field('staff.nameEn').fill(name);
      return saving(
        app,
        inSheet(app, 'common.save'),
        countOf(test.shop, '/categories', ({ nameEn }) => nameEn === name),
        1,
      );
    },
  },
  {
    route: 'POST /staff/products/import',
    alone: true,
    async arrange(test) {
      const { id, nameEn } = await addCategory(test.shop);
      const app = await openConsole(test, 'csv');
      await chooseSheet(app, ['sku,category,title_en,price_aed', `${newName()},${nameEn},Tray,5`]);
      return {
        ...saving(
          app,
          app.button('staff.csv.apply'),
          countOf(test.shop, `/products?categoryId=${id}`, Boolean),
          1,
        ),
        told: () => app.see('staff.csv.imported', { created: 1, updated: 0, unchanged: 0 }),
      };
    },
  },
  {
    route: 'POST /staff/products/:id/pictures',
    repeatable: true,
    async arrange(test) {
      const { id, sku } = await addProduct(test.shop, '30', { imageIds: [] });
      const app = await openConsole(test, 'csv');
      const file = {
        name: `${sku}.png`,
        mimeType: 'image/png',
        buffer: await picture().png().toBuffer(),
      };
      return {
        ...saving(
          app,
          null,
          async () => (await test.shop.api.get(`/products/${id}`)).imageIds.length,
          1,
        ),
        act: () => chooseFiles(app, 'staff.pictures.choose', [file]),
        told: () => app.see('staff.pictures.added', { added: 1, total: 1 }),
      };
    },
  },
  {
    route: 'POST /staff/synonyms',
    async arrange(test) {
      const word = newName();
      const app = await openConsole(test, 'search');
      await app.button('staff.synonyms.add').last().click();
      await app.field('staff.synonyms.words').fill(`${word}, thing`);
      return saving(app, inSheet(app, 'common.save'), groupsWith(test.shop, word), 1);
    },
  },
  {
    route: 'PATCH /staff/synonyms/:id',
    async arrange(test) {
      const { app, word } = await openSynonyms(test, 'staff.synonyms.edit');
      await app.field('staff.synonyms.words').fill(`${word}, ${word}x`);
      return saving(app, inSheet(app, 'common.save'), groupsWith(test.shop, `${word}x`), 1);
    },
  },
  {
    route: 'DELETE /staff/synonyms/:id',
    async arrange(test) {
      const { app, word } = await openSynonyms(test, 'staff.synonyms.remove');
      return saving(app, inSheet(app, 'staff.synonyms.remove'), groupsWith(test.shop, word), 0);
    },
  },
];
