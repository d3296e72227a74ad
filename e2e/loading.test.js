import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { browserTest } from './harness/index.js';

const BUDGET_BYTES = 600_000;
const SCRIPTS = new URL('../dist/web/_expo/static/js/web/', import.meta.url);

const scriptsFetched = (app) =>
  app.page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name.split('/').at(-1))
      .filter((file) => file.endsWith('.js')),
  );

browserTest('Home needs at most 600 KB of script, and the rest can be retried', async (test) => {
  const app = await test.open({ as: await test.shop.newShopper(), path: 'metadata.json' });
  const later = /\/screens-/;
  await app.page.route(later, (route) => route.abort());
  await app.go('');
  await app.see('shop.home.featured');
  const bytes = (await scriptsFetched(app))
    .filter((file) => !later.test(`/${file}`))
    .reduce((total, file) => total + gzipSync(readFileSync(new URL(file, SCRIPTS))).length, 0);
  assert.ok(bytes <= BUDGET_BYTES, `${bytes} bytes`);

  await app.tab('Account').click();
  await app.see('common.loadFailed');
  await app.page.unroute(later);
  await app.button('common.retry').click();
  await app.see('account.wallet');

  const holdsAnimation = (files) => files.some((file) => file.startsWith('animatedParts-'));
  assert.ok(holdsAnimation(readdirSync(SCRIPTS)) && !holdsAnimation(await scriptsFetched(app)));
});

browserTest('a start that cannot fetch its language offers to try again', async ({ open }) => {
  const app = await open({ path: 'metadata.json' });
  // The page's own scripts come from its tags. The first that the app asks for is the language.
  const page = readFileSync(new URL('../dist/web/index.html', import.meta.url), 'utf8');
  const isLanguage = ({ pathname }) => pathname.endsWith('.js') && !page.includes(pathname);
  await app.page.route(isLanguage, (route) => route.abort());
  await app.go('');
  const retry = app.page.getByRole('button', { name: app.t('common.retry') });
  await retry.waitFor();
  await app.screenshot('start-failure');
  await app.page.unroute(isLanguage);
  await retry.click();
  await app.button('onboarding.start').waitFor();
});

browserTest('a screen that fails to draw offers a retry and a way back', async (test) => {
  const app = await test.open({ as: await test.shop.newShopper(), path: 'account' });
  await app.page.route('**/me/deletion', (route) => route.fulfill({ json: { open: null } }));
  await app.button('account.deletion.title').click();
  await app.see('errors.unknown');
  await app.button('common.back').click();
  await app.button('account.deletion.title').click();
  await app.see('errors.unknown');

  await app.page.unroute('**/me/deletion');
  await app.button('common.retry').click();
  await app.see('account.deletion.lost');
  assert.match(app.problems.splice(0).join(), /TypeError/);
});

/** Until the page reloads, the server has another build, and not the page's map. */
async function deploy({ page }) {
  const gone = /\/animatedParts-/;
  await page.route(gone, (route) => route.fulfill({ status: 404 }));
  await page.route('**/app/', (route) => route.fulfill({ body: 'A newer build' }));
  await page.route('**/app/address', async (route) => {
    await page.unroute(gone);
    await route.continue();
  });
}

browserTest('a page left open across a deploy reloads itself for a chunk', async (test) => {
  const app = await test.open({ as: await test.shop.newShopper(), path: 'addresses' });
  await deploy(app);
  const reloaded = app.page.waitForEvent('load');
  await app.button('addresses.add').click();
  await reloaded;
  await app.see('addresses.map.locate');
});

browserTest('it does not reload over typed text', async (test) => {
  const app = await test.open({ as: await test.shop.newShopper(), path: 'metadata.json' });
  await app.page.route(/\/animatedParts-/, (route) => route.abort());
  await app.go('address');
  await app.see('errors.network');
  await app.field('addresses.fields.street').fill('Corniche Street');
  await deploy(app);
  await app.button('common.retry').click();
  await app.see('errors.outdated');
  assert.equal(await app.field('addresses.fields.street').inputValue(), 'Corniche Street');
});
