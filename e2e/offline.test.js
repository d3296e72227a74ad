import assert from 'node:assert/strict';
import { buy } from '../server/demo/driver.js';
import { signOut } from './harness/account.js';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { addProduct, enterCard, orderShown, shopperWithCart } from './harness/store.js';

const saved = (app) => app.page.evaluate(() => JSON.stringify(localStorage));

const waitUntilSaved = (app, text) =>
  app.page.waitForFunction((wanted) => localStorage.answers?.includes(wanted), text);

/** A shopper who has looked at Home, a product, the cart and an order. */
async function browse({ shop, open }, options) {
  const shopper = await shop.newShopper();
  const product = await addProduct(shop, '80.00');
  const order = await buy(shopper, [[product]]);
  await shopper.put(`/cart/items/${product.id}`, { qty: 3 });
  const app = await open({ as: shopper, ...options });
  await waitUntilSaved(app, '"/categories"');
  const title = app.format.localised(product, 'title');
  const pages = [`products/${product.id}`, 'cart', 'orders', `orders/${order.id}`];
  for (const path of pages) {
    await app.go(path);
    await app.seeText(title);
    await waitUntilSaved(app, `"/${path}"`);
  }
  return { app, order, title, pages };
}

async function seeSavedPages({ app, title, pages }) {
  for (const path of pages) {
    await app.go(path);
    await app.see('common.offline');
    await app.seeText(title);
  }
  await eventually(() => app.button('orders.cancel.action').isDisabled());
}

async function recover(shop, { app, order }, reconnect) {
  await shop.staff.post(`/staff/orders/${order.id}/status`, { status: 'paid' });
  await reconnect();
  await app.see('orders.headline.paid');
  await app.text('common.offline').waitFor({ state: 'detached' });
}

inBothLanguages('with no network, the app restarts on what was saved', async (test) => {
  const visit = await browse(test, { serviceWorkers: 'allow' });
  const { app } = visit;
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  const session = await app.context.newCDPSession(app.page);
  await session.send('Network.clearBrowserCache');
  await app.context.setOffline(true);

  await app.page.goto(`${test.shop.origin}/app`);
  await app.see('common.offline');
  await app.tab('Cart').click();
  await eventually(() => app.button('checkout.cart.checkOut').isDisabled());
  await seeSavedPages(visit);
  await app.screenshot('offline-order');
  await recover(test.shop, visit, () => app.context.setOffline(false));

  const kept = await app.page.evaluate(async () => {
    const lists = (await caches.keys()).map(async (name) => (await caches.open(name)).keys());
    return (await Promise.all(lists)).flat().map(({ url }) => new URL(url).pathname);
  });
  assert.deepEqual(
    kept.filter((path) => !path.startsWith('/app/')),
    [],
  );
});

async function installed(open, options) {
  const app = await open({ serviceWorkers: 'allow', ...options });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  return app;
}

const isPage = ({ pathname }) => /^\/app[^.]*$/.test(pathname);

browserTest('a return waits for no page from the server, and loads once', async ({ open }) => {
  const app = await installed(open);
  const held = [];
  await app.context.route(isPage, (route) => held.push(route));
  await app.go('start');
  await app.button('onboarding.start').waitFor();

  await eventually(() => held.length, 1);
  await held[0].continue();
  await (await held[0].request().response()).finished();
  await app.button('onboarding.start').click();
  await app.field('onboarding.signIn.phone').waitFor();
  assert.equal(held.length, 1);
});

browserTest('the first return after a deploy ends on the new build', async ({ open }) => {
  const app = await installed(open);
  await app.context.route(isPage, (route) => route.fulfill({ body: 'A newer build' }));
  await app.go('start');
  await app.seeText('A newer build');
});

browserTest(
  'an outdated page does not reload over a write, and the next load is new',
  async (test) => {
    const shopper = await test.shop.newShopper();
    const product = await addProduct(test.shop, '80.00');
    const app = await installed(test.open, { as: shopper });
    const { page } = app;
    await app.context.route('**/cart/items', () => {});
    const writing = page.waitForRequest('**/cart/items');
    await app.context.route(isPage, (route) =>
      writing.then(() => route.fulfill({ body: 'A newer build' })),
    );
    await app.go(`products/${product.id}`);
    await app.button('shop.add').click();

    // A reload would end this with an error.
    await page.evaluate(async () => {
      const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
      while (await navigator.serviceWorker.getRegistration()) await pause(100);
      await pause(1000);
    });
    await app.seeText(product.titleEn);
    await page.reload();
    await app.seeText('A newer build');
  },
);

browserTest('a new order is listed offline, though the list was never opened', async (test) => {
  const product = await addProduct(test.shop, '200.00');
  const app = await test.open({ as: await shopperWithCart(test.shop, product), path: 'checkout' });
  await (await enterCard(app, '150.00')).click();
  await orderShown(app);
  await waitUntilSaved(app, '"paged"');
  await app.context.setOffline(true);
  await app.button('common.back').click();
  await app.tab('Account').click();
  await app.text('orders.title').click();
  await app.seeText(product.titleEn);
});

browserTest('with the server down, saved pages open and recover by themselves', async (test) => {
  const visit = await browse(test);
  const isApi = ({ pathname }) => !pathname.startsWith('/app');
  await visit.app.page.route(isApi, (route) => route.abort());
  await seeSavedPages(visit);
  await recover(test.shop, visit, () => visit.app.page.unroute(isApi));
});

browserTest('signing out leaves nothing of the shopper on the device', async (test) => {
  const { app, order } = await browse(test);
  await signOut(app);
  // The last save comes after the sign-out, so a late one cannot bring anything back.
  await waitUntilSaved(app, '"queries"');
  for (const trace of [order.id, order.userId, order.addressSnapshot.phone, '/cart'])
    assert.ok(!(await saved(app)).includes(trace), trace);
});
