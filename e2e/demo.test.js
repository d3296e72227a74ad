import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { browserTest, inBothLanguages } from './harness/index.js';
import { startDemo } from './harness/server.js';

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

test('the demo has months of shoppers under the suggested milestones, and its books agree', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'cashback-demo-'));
  t.after(() => rm(folder, { recursive: true }));
  const { staff, stop } = await startDemo(['--data-dir', folder]);
  const [terms, { months }, { actual, draft }] = await Promise.all([
    staff.get('/staff/terms'),
    staff.get('/staff/trends'),
    staff.post('/staff/terms/replay', {}),
  ]).finally(stop);
  assert.deepEqual(terms.items[0].milestones, terms.suggestedMilestones);
  assert.ok(actual.members.scout > 200 && actual.members.guard > 20);
  assert.deepEqual(months.at(-1).members, actual.members);
  assert.ok(months.slice(0, -1).every(({ newScouts }) => newScouts.orderedAgain > 0));
  assert.deepEqual(draft, actual);
  const { DATABASE_URL, ...env } = process.env;
  const audit = ['server/cli.js', 'audit', '--data-dir', folder];
  assert.match(execFileSync(process.execPath, audit, { env, encoding: 'utf8' }), /books agree/);
});

test('a bare demo has the first terms, and nobody but staff', async () => {
  const { staff, stop } = await startDemo(['--bare']);
  const [{ terms }, { items }] = await Promise.all([
    staff.get('/shop'),
    staff.get('/staff/shoppers'),
  ]).finally(stop);
  assert.deepEqual([terms.milestones, items.length], [[], 1]);
});
