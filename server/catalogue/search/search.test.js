import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestShop } from '../../testing/shop.js';

const shop = useTestShop();

const IPHONE = 'iPhone 15 128GB';
const CASE = 'Leather case for iPhone 15 and 16';
const CREAM = 'L’Oréal Crème';
const FRIDGE = 'Refrigerator';
const GAMES = 'Wi-Fi games box';

async function titles(q, more = '') {
  const { items } = await shop.guest.get(`/products?q=${encodeURIComponent(q)}${more}`);
  return items.map(({ titleEn }) => titleEn);
}

async function finds(expected, ...queries) {
  for (const q of queries) assert.deepEqual(await titles(q), expected, q);
}

test('search', async (t) => {
  const gadgets = await shop.addCategory({ nameEn: 'Gadgets', nameAr: 'الأجهزة' });
  const mobiles = await shop.addCategory({ nameEn: 'Mobiles', parentId: gadgets.id });
  // The default category's name holds a random id, whose digits a search may match.
  const { id: categoryId } = await shop.addCategory({ nameEn: 'Other' });
  const add = (price, titleEn, titleAr, fields) =>
    shop.addProduct(price, { titleEn, titleAr, brand: 'Nakhla', categoryId, ...fields });
  await add('3000', IPHONE, 'آيفون ١٥', { brand: 'Apple', categoryId: mobiles.id });
  await add('50', CASE, 'غطاء جلد');
  await add('30', CREAM, 'كريم مُرطِّب للبشرة');
  await add('900', FRIDGE, 'الثلاجة الكبرى');
  await add('200', GAMES, 'صندوق ألعاب مائية');
  await add('10', 'Cake tin');
  await add('10', 'Tin');
  await add('10', 'Tinsel');
  await add('10', 'Hidden kettle', null, { active: false });

  await t.test('ignores how Arabic is spelt', async () => {
    await finds(
      [IPHONE, CASE],
      'ايفون',
      'أيفون',
      'الايفون',
      'ايفـــون',
      'ایفون',
      'ايفون 15',
      'ايفون۱۵',
    );
    await finds([FRIDGE], 'ثلاجه', 'الثلاجة', 'كبري', 'ثلا', 'الث', '\u200Fثَلّاجة');
    await finds([CREAM], 'مرطب', 'البشره', 'بشرة');
    await finds([GAMES], 'العاب', 'الألعاب', 'ماييه');
  });

  await t.test('ignores case, accents, apostrophes and joins', async () => {
    await finds([CREAM], 'loreal', "L'OREAL", 'creme', 'ＣＲＥＭＥ');
    await finds([GAMES], 'wifi', 'wi fi', 'Wi-Fi');
    await finds([IPHONE], '128 gb', '١٢٨gb');
    await finds([IPHONE, CASE], 'iphone15');
  });

  await t.test("takes a lone letter before digits for a model's own", async () => {
    await add('2000', 'Galaxy S 24');
    await add('900', 'Sofa 240');
    await finds(['Galaxy S 24'], 's24', 'S٢', 's 24');
    await finds([], 's25');
  });

  await t.test('survives any one typo', async () => {
    const word = 'refrigerator';
    for (let at = 0; at < word.length; at++) {
      const [start, rest] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = start + rest.slice(0, 1) + word[at] + rest.slice(1);
      await finds(
        [FRIDGE],
        start + rest,
        `${start}x${rest}`,
        `${start}x${word[at]}${rest}`,
        swapped,
      );
    }
    await finds([FRIDGE], 'ثلاحة', 'الثلاحة', 'refirg');
    await finds([IPHONE], 'aple iphone', 'ipohne 128gb', 'gadgest');
    await finds([CASE], 'lether case', 'csae');
    await finds([], 'rxfrxgxrator');
  });

  await t.test('corrects no word that the shop has', async () => {
    await finds([CASE], 'case');
    await finds([CASE], 'case leathr');
    assert.deepEqual(await titles('case', '&maxPrice=20'), []);
  });

  await t.test('counts brands and categories, under their present names', async () => {
    await finds([IPHONE], 'apple', 'gadgets', 'اجهزه', 'gadget iphone');
    await shop.staff.patch(`/staff/categories/${gadgets.id}`, { nameEn: 'Devices' });
    await finds([IPHONE], 'devices');
    await finds([], 'gadgets');
  });

  await t.test('ranks whole words and plain titles first, unless a sort is chosen', async () => {
    await finds([IPHONE, CASE], 'iphone', 'iph');
    await finds(['Tin', 'Cake tin', 'Tinsel'], 'tin');
    assert.deepEqual(await titles('iphone', '&sort=price_asc'), [CASE, IPHONE]);
  });

  await t.test('reads no text as an operator, and finds nothing that is off sale', async () => {
    await finds([], '!', "':* | & (", '%', '\\', '🐝', 'hidden', 'ﷺ'.repeat(200), 'x'.repeat(200));
    await finds([FRIDGE], '!refrigerator:*');
  });

  await t.test('gives the brands of its results', async () => {
    const { items } = await shop.guest.get('/brands?q=iphnoe');
    assert.deepEqual(items, [{ name: 'Apple' }, { name: 'Nakhla' }]);
  });
});
