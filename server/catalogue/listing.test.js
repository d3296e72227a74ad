import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { useTestShop } from '../testing/shop.js';
import { productCard } from './schemas.js';

const shop = useTestShop();

async function everyPage(filters) {
  const given = Object.entries(filters).filter(([, value]) => value != null);
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await shop.guest.get(`/products?${new URLSearchParams(given)}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const ORDERS = {
  newest: (a, b) => b.n - a.n,
  price_asc: (a, b) => a.priceAed - b.priceAed || a.n - b.n,
  price_desc: (a, b) => b.priceAed - a.priceAed || b.n - a.n,
  rating: (a, b) => b.rating - a.rating || b.n - a.n,
};

test('every mix of filters and sorts pages through the right products, once each', async () => {
  const root = await shop.addCategory();
  const child = await shop.addCategory({ parentId: root.id });
  const categories = [
    root,
    child,
    await shop.addCategory({ parentId: child.id }),
    await shop.addCategory(),
  ];
  const products = [];
  for (let n = 0; n < 130; n++) {
    const product = await shop.addProduct(`${10 + ((n * 7) % 11)}.50`, {
      categoryId: categories[n % 4].id,
      titleEn: ['Red lamp', 'Blue lampshade', 'Tall red lamp', 'Red rug', 'Lamp'][n % 5],
      brand: ['Saqr', 'SAQR', 'Ghaf'][n % 3],
      stock: n % 7,
      active: n % 13 > 0,
      featured: n % 3 === 0,
    });
    const rating = n % 6;
    if (rating)
      await shop.db
        .updateTable('products')
        .set({ ratingTotal: rating, reviewCount: 1 })
        .where('id', '=', product.id)
        .execute();
    products.push({ ...product, n, rating });
  }

  const sometimes = (...values) => fc.option(fc.constantFrom(...values), { freq: 2 });
  const filters = fc.record({
    q: sometimes('lamp', 'red', 'red lam', 'category'),
    categoryId: sometimes(...categories.map(({ id }) => id)),
    brand: sometimes('saqr', null),
    minPrice: sometimes('12.50', '0'),
    maxPrice: sometimes('19.50'),
    inStock: sometimes(true, false),
    featured: sometimes(true, false, null),
    sort: sometimes('relevance', ...Object.keys(ORDERS)),
  });
  const agrees = async (filter) => {
    const { q, categoryId, brand, minPrice, maxPrice, inStock, featured, sort } = filter;
    const words = (p) => `${p.titleEn} category`.toLowerCase();
    const expected = products.filter(
      (p) =>
        p.active &&
        (!q || q.split(' ').every((term) => words(p).includes(term))) &&
        (!categoryId || p.categoryPath.includes(categoryId)) &&
        (!brand || p.brand.toLowerCase() === brand) &&
        +p.priceAed >= (minPrice ?? 0) &&
        +p.priceAed <= (maxPrice ?? Infinity) &&
        (!inStock || p.stock > 0) &&
        (!featured || p.featured),
    );
    const ids = (await everyPage(filter)).map(({ id }) => id);
    const expectedIds = expected.sort(ORDERS[sort] ?? ORDERS.newest).map(({ id }) => id);
    if (q && !ORDERS[sort]) assert.deepEqual(ids.sort(), expectedIds.sort());
    else assert.deepEqual(ids, expectedIds);
  };
  const examples = Object.keys({ ...ORDERS, relevance: 0 }).flatMap((sort) => [
    [{ sort }],
    [{ sort, categoryId: root.id }],
    [{ sort, q: 'lamp' }],
  ]);
  await fc.assert(fc.asyncProperty(filters, agrees), { seed: 7, numRuns: 120, examples });

  const { items } = await shop.guest.get(`/brands?categoryId=${child.id}`);
  assert.deepEqual(
    items.map(({ name }) => name.toLowerCase()),
    ['ghaf', 'saqr'],
  );
});

test('a list and a product page agree as reference prices age by Dubai days', async () => {
  const { id, categoryId } = await shop.addProduct('80', {
    categoryId: (await shop.addCategory()).id,
    titleEn: 'A "quoted" \\ title',
    referencePrices: [
      { sourceName: 'Souq One', priceAed: '90', checkedAt: '2026-12-20' },
      { sourceName: 'Souq Two', priceAed: '160', checkedAt: '2027-01-10' },
    ],
  });
  async function shownAt(instant) {
    shop.clock.set(instant);
    const page = await shop.guest.get(`/products/${id}`);
    const [item] = await everyPage({ categoryId });
    assert.deepEqual(item, productCard.parse(page));
    const outdated = page.referencePrices.map((reference) => reference.outdated);
    return [item.savingsPercent, item.referencePriceAed, ...outdated];
  }
  assert.deepEqual(await shownAt('2027-01-18T19:59:59Z'), [11, '90.00', false, false]);
  assert.deepEqual(await shownAt('2027-01-18T20:00:00Z'), [50, '160.00', true, false]);
  assert.deepEqual(await shownAt('2027-02-08T20:00:00Z'), [0, null, true, true]);
});

test('a malformed filter or cursor is refused', async () => {
  for (const query of ['cursor=x', 'cursor=1_1_1', 'sort=best', 'minPrice=ten', 'categoryId=1']) {
    await assert.rejects(shop.guest.get(`/products?${query}`), { status: 400 }, query);
  }
});
