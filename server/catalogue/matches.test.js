import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { useTestShop } from '../testing/shop.js';
import { addRating } from './ratings.js';
import { blankProduct, saveProducts } from './records.js';

const shop = useTestShop();

const WORDS = ['lamp', 'lampshade', 'red', 'reddish', 'rug', 'gadget'];
const BRANDS = ['Saqr', 'Ghaf Home', 'Red Dune', null];

/** Common and rare words, a prefix of hundreds of words, and prices that go with a word. */
function sampleProducts(categories) {
  const shape = fc.record({
    words: fc.subarray(WORDS, { maxLength: 3 }),
    category: fc.constantFrom(...categories),
    brand: fc.constantFrom(...BRANDS),
    price: fc.integer({ min: 10, max: 30 }),
    stock: fc.nat(3),
  });
  const shapes = fc.sample(shape, { seed: 3, numRuns: 900, unbiased: true });
  return shapes.map(({ words, category, price, ...fields }, n) => ({
    ...blankProduct(),
    ...fields,
    n,
    rating: 0,
    titleEn: [...words, n % 40 ? '' : 'rare', n % 3 ? 'thing' : `${7000 + n}`].join(' ').trim(),
    priceAed: `${price + (words.includes('rug') ? 15 : 0)}.00`,
    active: n % 11 > 0,
    categoryId: category.id,
    categoryPath: category.path,
  }));
}

async function everyId(client, path, filters) {
  const given = new URLSearchParams(Object.entries(filters).filter(([, value]) => value != null));
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?${given}&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return ids;
}

test('a search gives every match in order, however common its words are', async () => {
  const gadgets = await shop.addCategory({ nameEn: 'Gadgets' });
  const lights = await shop.addCategory({ nameEn: 'Lamps', parentId: gadgets.id });
  const categories = [gadgets, lights, await shop.addCategory({ nameEn: 'Other' })];
  const products = sampleProducts(categories);
  await saveProducts(shop.db, products);

  // Each kind of change must move a product in the lists of its words.
  const changes = [{ priceAed: '5.00' }, { titleEn: 'red rare' }, { brand: 'Nakhla' }];
  const changed = products.slice(0, 90).map((p) => Object.assign(p, changes[p.n % 3]));
  await saveProducts(shop.db, changed);
  for (const product of products.filter(({ n }) => n % 17 === 0)) {
    product.rating = 1 + (product.n % 5);
    await addRating(shop.db, product.id, product.rating);
  }

  const gradeOf = (product, q) => {
    const own = `${product.titleEn} ${product.brand ?? ''}`.toLowerCase().split(/ +/);
    const names = categories.filter(({ id }) => product.categoryPath.includes(id));
    const all = [...own, ...names.map(({ nameEn }) => nameEn.toLowerCase())];
    const starts = (words) => (term) => words.some((word) => word.startsWith(term));
    const tests = [(term) => own.includes(term), starts(own), starts(all)];
    return tests.filter((passes) => q.split(' ').every(passes)).length;
  };
  const orders = (q) => ({
    relevance: (a, b) =>
      gradeOf(b, q) - gradeOf(a, q) || a.titleEn.length - b.titleEn.length || b.n - a.n,
    newest: (a, b) => b.n - a.n,
    price_asc: (a, b) => a.priceAed - b.priceAed || a.n - b.n,
    price_desc: (a, b) => b.priceAed - a.priceAed || b.n - a.n,
    rating: (a, b) => b.rating - a.rating || b.n - a.n,
  });

  const texts = ['lamp', 'lam red', 'gadget', 'r', '7', '7 rug', 'rare', 'thing', 'red rug lamp'];
  const sometimes = (...values) => fc.option(fc.constantFrom(...values), { freq: 2 });
  const filters = fc.record({
    q: fc.constantFrom(...texts),
    sort: fc.constantFrom(...Object.keys(orders())),
    categoryId: sometimes(gadgets.id, lights.id),
    brand: sometimes('Ghaf Home', null),
    maxPrice: sometimes('26', null),
    inStock: sometimes(true),
  });
  const agrees = async (filter) => {
    const { q, sort, categoryId, brand, maxPrice, inStock } = filter;
    const found = products.filter(
      (p) => p.active && gradeOf(p, q) > 0 && (!categoryId || p.categoryPath.includes(categoryId)),
    );
    const expected = found
      .filter((p) => (!brand || p.brand === brand) && (!inStock || p.stock > 0))
      .filter((p) => +p.priceAed <= (maxPrice ?? Infinity))
      .sort(orders(q)[sort]);
    assert.deepEqual(
      await everyId(shop.guest, '/products', filter),
      expected.map(({ id }) => id),
    );

    const query = new URLSearchParams({ q, ...(categoryId && { categoryId }) });
    const { items } = await shop.guest.get(`/brands?${query}`);
    const brands = [...new Set(found.map((p) => p.brand).filter(Boolean))].sort();
    assert.deepEqual(
      items.map(({ name }) => name),
      brands,
    );
  };
  const examples = texts.map((q) => [{ q, sort: 'relevance' }]);
  await fc.assert(fc.asyncProperty(filters, agrees), { seed: 7, numRuns: 70, examples });

  const forStaff = products.filter((p) => gradeOf(p, 'lamp') > 0).reverse();
  assert.deepEqual(
    await everyId(shop.staff, '/staff/products', { q: 'lamp' }),
    forStaff.map(({ id }) => id),
  );

  const { rows: miscounted } = await sql`
    select word from search_words
    full join (select word, count(*) from product_words group by word) listed using (word)
    where uses is distinct from coalesce(count, 0)`.execute(shop.db);
  assert.deepEqual(miscounted, []);
});
