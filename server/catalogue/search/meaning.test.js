import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { useTestShop } from '../../testing/shop.js';
import { openUpgradedShop } from '../../testing/upgraded-shop.js';
import { forgetOldMisses } from './misses.js';
import { rebuildSearchIndex } from './rebuild.js';

// Invented and model-written.
const PRODUCTS = {
  A1: ['Dunes Fresh Blueberry Jam 340g', 'مربى توت أزرق ديونز 340 غ'],
  A2: ['Dunes Potato Wedges 750g', 'أصابع بطاطس ديونز 750 غ'],
  A3: ['Falaj Laban 2L', 'لبن فلج 2 لتر'],
  A4: ['Falaj Laban 200ml', 'لبن فلج 200 مل'],
  A5: ['Falaj Wheat Flour 10kg', 'طحين قمح فلج 10 كغ'],
  A6: ['Falaj Wheat Flour 1kg', 'طحين قمح فلج 1 كغ'],
  B1: ['Oak Wall Shelf', 'رف جداري من البلوط'],
  B2: ['Silk Scarf', 'وشاح حرير'],
  B3: ["Women's Face Wash", 'غسول وجه نسائي'],
  B4: ["Men's Face Wash", 'غسول وجه رجالي'],
  B5: ['Bolt & Barrel Cordless Drill', 'مثقاب لاسلكي بولت آند باريل'],
  B6: ['Sunscreen SPF 50', 'واقي شمس'],
  B7: ['Sun Hat', 'قبعة شمس'],
  C1: ['Orbix Hair Dryer', 'مجفف شعر أوربكس'],
  C2: ['Orbix Washing Machine', 'غسالة أوربكس'],
  C3: ['Orbix Smart Fridge', 'ثلاجة ذكية أوربكس'],
  C4: ['Orbix Phone 12', 'هاتف أوربكس 12'],
  C5: ['Orbix Laptop 14', 'لابتوب أوربكس 14'],
  C6: ['Laptop Bag', 'حقيبة لابتوب'],
  C7: ['Nova 55 inch TV', 'تلفزيون نوفا 55 بوصة'],
  C8: ['Nova PlayCube Console', 'جهاز ألعاب بلاي كيوب'],
  D1: ['Amber Perfume', 'عطر عنبر'],
  D2: ['Beauty Mirror', 'مرآة جمال'],
  D3: ['Cappuccino Sachets', 'أكياس كابتشينو'],
};

/** By kind, each query with the products that come first, in any order. */
const QUERIES = {
  plural: {
    blueberries: 'A1',
    potatoes: 'A2',
    shelves: 'B1',
    scarves: 'B2',
    غسالات: 'C2',
    'ثلاجات ذكية': 'C3',
    'عطور عنبر': 'D1',
  },
  'small word': { 'face wash for women': 'B3', 'bolt and barrel': 'B5', 'وشاح من الحرير': 'B2' },
  space: { hairdryer: 'C1', 'sun screen': 'B6', 'play cube': 'C8', 'لاب توب': 'C5 C6' },
  unit: { 'laban 2 litres': 'A3', 'flour 10 kilos': 'A5', 'طحين ١٠ كيلو': 'A5' },
  synonym: { television: 'C7', refrigerator: 'C3', جوال: 'C4', شنطة: 'C6' },
  spelling: { capucino: 'D3', 'اوربيكس مجفف': 'C1' },
  'word too many': { 'new silk scarf': 'B2', 'غسالة أوربكس ممتازة': 'C2' },
  nothing: { helicopter: '' },
};

const shop = useTestShop();

const search = (q, more = '') => shop.guest.get(`/products?q=${encodeURIComponent(q)}${more}`);
const titles = async (q, more) => (await search(q, more)).items.map(({ titleEn }) => titleEn);

test('search finds what was meant', async (t) => {
  const { id: categoryId } = await shop.addCategory({ nameEn: 'General' });
  const add = (titleEn, fields) =>
    shop.addProduct('10', { titleEn, categoryId, brand: null, ...fields });
  for (const [titleEn, titleAr] of Object.values(PRODUCTS)) await add(titleEn, { titleAr });

  for (const [kind, queries] of Object.entries(QUERIES)) {
    await t.test(kind, async () => {
      for (const [q, skus] of Object.entries(queries)) {
        const first = skus ? skus.split(' ').map((sku) => PRODUCTS[sku][0]) : [];
        const found = await titles(q);
        assert.deepEqual(found.slice(0, first.length || undefined).sort(), first.sort(), q);
      }
    });
  }

  await t.test('it says which words it changed or dropped', async () => {
    const notice = async (q) => {
      const { changedWords = [], droppedWords = [] } = await search(q);
      return [...changedWords.map(({ from, to }) => `${from}>${to}`), ...droppedWords];
    };
    assert.deepEqual(await notice('capucino'), ['capucino>cappuccino']);
    assert.deepEqual(await notice('new silk scarf'), ['new']);
    assert.deepEqual(await notice('orbix phone 13'), ['13']);
    assert.deepEqual(await notice('silk scarves'), []);
    assert.deepEqual(await titles('televison'), ['Nova 55 inch TV']);
  });

  await t.test('a quantity is the same in any unit, and no other amount', async () => {
    for (const q of ['laban 2000 ml', 'laban 2ltr', 'لبن ٢ ليتر'])
      assert.deepEqual(await titles(q), ['Falaj Laban 2L']);
    assert.deepEqual(await titles('55" television'), ['Nova 55 inch TV']);
    assert.deepEqual(await titles('flour 1kg'), ['Falaj Wheat Flour 1kg']);
  });

  await t.test('the thing itself comes before its accessories and what is sold out', async () => {
    await add('Kettle', { stock: 0 });
    for (const title of [
      'Kettle cover',
      'Descaler for kettle',
      'Kettle brush',
      'Large steel kettle',
    ])
      await add(title);
    assert.deepEqual(await titles('kettle'), [
      'Large steel kettle',
      'Kettle brush',
      'Descaler for kettle',
      'Kettle cover',
      'Kettle',
    ]);
    await add('Apple iPhone 16');
    assert.deepEqual(await titles('phone'), ['Orbix Phone 12', 'Apple iPhone 16']);
    assert.deepEqual(await titles('iphone'), ['Apple iPhone 16']);
  });

  await t.test('a synonym that staff add answers a search that found nothing', async () => {
    await shop.db.deleteFrom('searchMisses').execute();
    for (const q of ['Chopper', ' chopper', 'zeppelin', '050 123 4567', 'a@b.ae']) await search(q);
    await search('scarf', '&maxPrice=1');
    const misses = async () =>
      (await shop.staff.get('/staff/search/misses')).items.map(
        ({ query, searches }) => `${query} ${searches}`,
      );
    assert.deepEqual(await misses(), ['chopper 2', 'zeppelin 1']);

    const { id } = await shop.staff.post('/staff/synonyms', { words: 'chopper، cordless drill' });
    assert.deepEqual(await titles('choppers'), ['Bolt & Barrel Cordless Drill']);
    assert.deepEqual(await misses(), ['zeppelin 1']);
    await shop.staff.patch(`/staff/synonyms/${id}`, { words: ['chopper', 'wedges'] });
    assert.deepEqual(await titles('chopper'), ['Dunes Potato Wedges 750g']);
    await shop.staff.delete(`/staff/synonyms/${id}`);
    assert.deepEqual(await titles('chopper'), []);

    shop.clock.advanceDays(91);
    await forgetOldMisses(shop);
    assert.deepEqual(await misses(), []);
  });

  await t.test('a word that few products have misspelt still finds the many', async () => {
    for (let n = 0; n < 12; n++) await add(`Chocolate bar ${n}`);
    await add('Choclate spread');
    const found = await titles('choclate');
    assert.deepEqual([found[0], found.length], ['Choclate spread', 13]);
    assert.deepEqual(await titles('choclate', '&sort=price_asc'), ['Choclate spread']);
  });

  await t.test('no text breaks a search', async () => {
    const part = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('2', 'l', 'ال', '.5', ',000', '"', ' ', 'x', 'and'),
    );
    const answers = async (parts) => assert.ok((await search(parts.join(''))).items);
    await fc.assert(fc.asyncProperty(fc.array(part, { maxLength: 8 }), answers), {
      seed: 3,
      numRuns: 150,
    });
  });

  await t.test('a title of 500 characters is searched to its end', async () => {
    const title = `${'long '.repeat(98)}dhow model`;
    await add(title);
    assert.deepEqual(await titles('dhows'), [title]);
  });
});

test('a shop that 1.1.0 filled keeps its stock, and is searched the new way', async (t) => {
  let before;
  const old = await openUpgradedShop('1.1.0', async (db, upgrade) => {
    before = await db.selectFrom('products').selectAll().where('active', '=', true).execute();
    await upgrade();
    await rebuildSearchIndex(db);
  });
  t.after(old.close);
  assert.ok(before.length > 0);
  for (const { id, titleEn, stock } of before) {
    const { items } = await old.guest.get(
      `/products?q=${encodeURIComponent(titleEn.replace(' ', ''))}`,
    );
    assert.equal(items.find((item) => item.id === id)?.stock, stock, titleEn);
  }
});
