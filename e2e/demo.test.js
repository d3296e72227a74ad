import assert from 'node:assert/strict';
import { browserTest, inBothLanguages } from './harness/index.js';

async function allProducts(api, query = '') {
  const products = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await api.get(`/products?${query}${cursor && `&cursor=${cursor}`}`);
    products.push(...page.items);
    cursor = page.nextCursor;
  }
  return products;
}

browserTest(
  'the demo stocks every category, in both languages and with pictures',
  async ({ shop }) => {
    const products = await allProducts(shop.api);
    assert.ok(products.length >= 100);
    const isBare = ({ titleAr, imageIds, referencePriceAed }) =>
      !titleAr || imageIds.length === 0 || !referencePriceAed;
    assert.deepEqual(products.filter(isBare), []);
    const stocked = new Set(products.flatMap(({ categoryPath }) => categoryPath));
    assert.equal(stocked.size, (await shop.api.get('/categories')).items.length);
    assert.deepEqual(
      (await shop.api.get('/campaigns')).items.map(({ categoryIds }) => categoryIds.length),
      [1],
    );
  },
);

inBothLanguages(
  'the demo has a new Scout, a Guard close to Queen and a Queen',
  async ({ shop, open }) => {
    const standings = {};
    for (const role of ['scout', 'guard', 'queen']) {
      standings[role] = await (await shop.account(role)).get('/rewards');
      assert.deepEqual([standings[role].tier, standings[role].news], [role, null]);
    }
    assert.equal(standings.scout.clearedPoints, 300);
    const stillToEarn = standings.guard.pointsToNextTier - standings.guard.pendingPoints;
    assert.ok(stillToEarn > 0 && stillToEarn < 500, `${stillToEarn} points are left`);

    const app = await open({ as: await shop.account('guard') });
    await app.seeText(app.format.formatNumber(standings.guard.clearedPoints));
  },
);
