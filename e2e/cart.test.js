import assert from 'node:assert/strict';
import { browserTest, inBothLanguages } from './harness/index.js';
import { addProduct, holding, seeFigure, shopperWithCart } from './harness/store.js';

inBothLanguages(
  'quick taps end at the last quantity, on a slow line too',
  async ({ shop, open }) => {
    const shopper = await shopperWithCart(shop, await addProduct(shop, '12'));
    const app = await open({ as: shopper, path: 'cart' });
    await app.see('checkout.delivery.away', { amount: '38' });

    let release;
    const held = new Promise((resolve) => (release = resolve));
    const sent = [];
    await app.page.route('**/cart/items/*', async (route) => {
      sent.push(route.request().postDataJSON().qty);
      await held;
      await route.continue();
    });
    await app.button('common.more').click({ clickCount: 5 });
    await app.button('common.fewer').click();
    assert.ok(await app.button('checkout.cart.checkOut').isDisabled());
    release();

    await seeFigure(app, 'subtotal', app.format.formatAed('60'));
    await seeFigure(app, 'delivery', app.t('checkout.price.free'));
    assert.deepEqual(sent, [2, 5]);
    assert.equal((await shopper.get('/cart')).items[0].qty, 5);
    assert.deepEqual(await app.accessProblems(), []);
  },
);

inBothLanguages(
  'a failed change is shown and undone, and a removal can be undone',
  async ({ shop, open }) => {
    const app = await open({
      as: await shopperWithCart(shop, await addProduct(shop, '120')),
      path: 'cart',
    });
    await app.page.route('**/cart/items/*', (route) => route.abort(), { times: 1 });
    await app.button('common.more').click();
    await app.see('errors.network');
    await app.button('common.fewer').click();
    await app.see('checkout.cart.empty');
    await app.button('checkout.cart.undo').click();
    await seeFigure(app, 'subtotal', app.format.formatAed('120'));
  },
);

inBothLanguages('wallet credit lowers the total and the points', async ({ shop, open }) => {
  const shopper = await shopperWithCart(shop, await addProduct(shop, '200'));
  await shopper.post('/wallet/convert', { points: 1000 });
  const app = await open({ as: shopper, path: 'cart' });
  await app.see('rewards.earn.title', { points: 225 });
  await holding(app, 'switch', app.t('checkout.wallet.use')).click();
  await seeFigure(app, 'total', app.format.formatAed('140'));
  await app.see('rewards.earn.title', { points: 210 });
});

browserTest('an earlier cart’s total with credit is never shown', async ({ shop, open }) => {
  const shopper = await shopperWithCart(shop, await addProduct(shop, '200'));
  await shopper.post('/wallet/convert', { points: 1000 });
  const app = await open({ as: shopper, path: 'cart' });
  const useCredit = holding(app, 'switch', app.t('checkout.wallet.use'));
  await useCredit.click();
  await seeFigure(app, 'total', app.format.formatAed('140'));
  await useCredit.click();
  await app.button('common.more').click();
  await seeFigure(app, 'total', app.format.formatAed('300'));

  await app.page.route('**/cart?useWallet=true', (route) => route.abort());
  await useCredit.click();
  await app.see('errors.network');
  await seeFigure(app, 'total', app.format.formatAed('300'));
});

inBothLanguages(
  'offline, Cart opens under the banner and checkout is disabled',
  async ({ shop, open }) => {
    const product = await addProduct(shop, '200');
    const app = await open({ as: await shopperWithCart(shop, product), path: 'categories' });
    await holding(app, 'button', app.t('shop.search')).waitFor();
    await app.tab('Cart').getByText('1').waitFor();
    await app.context.setOffline(true);
    await app.tab('Cart').click();
    await app.see('common.offline');
    await app.seeText(app.format.localised(product, 'title'));
    assert.ok(await app.button('checkout.cart.checkOut').isDisabled());
    await app.screenshot('cart-offline');

    await app.context.setOffline(false);
    await app.button('checkout.cart.checkOut').click();
    await app.see('checkout.payWith');
  },
);
