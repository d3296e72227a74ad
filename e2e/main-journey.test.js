import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { LOCALES } from '../rules/choices.js';
import { apiClient } from './harness/api.js';
import { inBothLanguages, startShop } from './harness/index.js';
import {
  addCategory,
  addProduct,
  enterCard,
  holding,
  orderShown,
  payMethod,
  seeFigure,
  shopperWithCart,
  typeAddress,
} from './harness/store.js';

// The welcome discount brings this to 200.00, on which a Guard earns 300 points.
const PRICE = '266.67';

async function putInCart(app, category, product) {
  const { localised } = app.format;
  await app.tab('Categories').click();
  await holding(app, 'button', localised(category, 'name')).click();
  await holding(app, 'button', localised(product, 'title')).click();
  await app.button('shop.add').click();
  await app.button('shop.viewCart').click();
}

/** The line of Rewards' recent history that has these points and this status. */
const entry = (app, points, status) =>
  holding(app, 'button', app.format.formatNumber(points, { signed: true })).filter({
    hasText: app.t(`rewards.statuses.${status}`),
  });

async function openRewards(app) {
  await app.tab('Home').click();
  await app.tab('Rewards').click();
}

async function seeGuardWith(app, clearedPoints) {
  await openRewards(app);
  await app.see('common.tiers.guard');
  await app.seeText(app.format.formatNumber(clearedPoints));
}

const inSheet = (app, key) =>
  app.page.getByRole('dialog').getByRole('button', { name: app.t(key) });

async function deliver(staff, { number }) {
  await staff.page.getByText(staff.t('staff.orders.number', { number }), { exact: true }).click();
  await staff.see('staff.orders.delivery');
  await staff.button('staff.steps.paid').click();
  for (const step of ['shipped', 'delivered']) {
    await staff.button(`staff.steps.${step}`).click();
    await inSheet(staff, `staff.steps.${step}`).click();
    await staff.page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
}

async function moveClock(staff, days) {
  await staff.go('staff/settings');
  await staff.button('staff.settings.clock.advance').click();
  await staff.field('staff.settings.clock.days').fill(String(days));
  await inSheet(staff, 'staff.settings.clock.advance').click();
  await staff.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function shopAndEarn(shop, language) {
  const category = await addCategory(shop);
  const product = await addProduct(shop, PRICE, { categoryId: category.id });
  const app = await shop.open({ language });
  const { formatAed } = app.format;
  const shopper = await app.signUp();
  await seeGuardWith(app, 5300);

  await putInCart(app, category, product);
  await seeFigure(app, 'welcomeDiscount', formatAed('-66.67'));
  await app.button('checkout.cart.checkOut').click();
  await app.button('addresses.add').click();
  await typeAddress(app);
  await app.button('addresses.save').click();
  await app.see('rewards.earn.title', { points: 300 });
  await (await enterCard(app, '200')).click();
  const order = await shopper.get(`/orders/${await orderShown(app)}`);
  await app.see('rewards.awaitingDelivery');
  await app.button('common.back').click();

  const staff = await shop.open({ language, as: shop.staff, path: 'staff/orders' });
  await deliver(staff, order);
  await openRewards(app);
  const inAWeek = app.t('rewards.clearsIn', { time: app.t('common.days', { count: 7 }) });
  await entry(app, 300, 'pending').filter({ hasText: inAWeek }).waitFor();

  await moveClock(staff, 7);
  await seeGuardWith(app, 5600);
  await entry(app, 300, 'cleared').first().waitFor();

  await app.button('rewards.shortcuts.Wallet').click();
  await app.field('wallet.convert.label').fill('1000');
  await app.button('wallet.convert.action').click();
  await app.see('wallet.convert.done', { amount: '10' });
  await app.button('common.back').click();
  await seeGuardWith(app, 4600);

  await putInCart(app, category, product);
  await holding(app, 'switch', app.t('checkout.wallet.use')).click();
  await seeFigure(app, 'walletUsed', formatAed('-10'));
  await app.button('checkout.cart.checkOut').click();
  await payMethod(app, 'cod').click();
  await app.button('checkout.place').click();
  const secondId = await orderShown(app);
  await seeFigure(app, 'total', formatAed('256.67'));
  assert.deepEqual([...app.problems, ...staff.problems], []);
  return { token: shopper.token, secondId };
}

async function findItAllAgain(shop, language, { token, secondId }) {
  const shopper = apiClient(shop.origin, token);
  const app = await shop.open({ language, as: shopper, path: `orders/${secondId}` });
  await seeFigure(app, 'walletUsed', app.format.formatAed('-10'));
  await app.button('common.back').click();
  await seeGuardWith(app, 4600);
  await entry(app, 385, 'pending').waitFor();
  assert.deepEqual(
    (await shopper.get('/orders')).items.map(({ status }) => status),
    ['placed', 'delivered'],
  );
  assert.equal((await shopper.get('/wallet')).balanceAed, '0.00');
  assert.deepEqual(app.problems, []);
}

for (const language of LOCALES) {
  test(`sign up, buy, watch the points clear, spend them and restart (${language})`, async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'cashback-'));
    t.after(() => rm(folder, { recursive: true }));

    async function whileServing(run) {
      const shop = await startShop(['--data-dir', folder]);
      return run(shop).finally(shop.stop);
    }

    const left = await whileServing((shop) => shopAndEarn(shop, language));
    await whileServing((shop) => findItAllAgain(shop, language, left));
  });
}

inBothLanguages(
  'cancelling voids the points and frees the welcome discount',
  async ({ shop, open }) => {
    const product = await addProduct(shop, PRICE);
    const app = await open({ as: await shopperWithCart(shop, product), path: 'checkout' });
    await (await enterCard(app, '200')).click();
    await app.button('orders.cancel.action').click();
    await app.button('orders.cancel.confirm').click();
    await app.see('orders.headline.cancelled');
    await app.button('common.back').click();
    await openRewards(app);
    await entry(app, 300, 'void').waitFor();

    await app.go(`products/${product.id}`);
    await app.button('shop.add').click();
    await app.button('shop.viewCart').click();
    await seeFigure(app, 'welcomeDiscount', app.format.formatAed('-66.67'));
  },
);
