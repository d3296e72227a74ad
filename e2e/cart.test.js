import assert from 'node:assert/strict';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import {
  addAddress,
  addProduct,
  holding,
  orderShown,
  payMethod,
  seeFigure,
  shopperWithCart,
} from './harness/store.js';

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
    await eventually(() => app.button('checkout.cart.checkOut').isDisabled());
    release();

    // The figures for 5 also show on the way up to 6.
    await eventually(() => sent, [2, 3, 4, 5, 6, 5]);
    await app.button('checkout.cart.checkOut').click({ trial: true });
    await seeFigure(app, 'subtotal', app.format.formatAed('60'));
    await seeFigure(app, 'delivery', app.t('checkout.price.free'));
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
    await app.page.route('**/cart/items/*', (route) => route.abort(), { times: 2 });
    await app.button('common.more').click();
    await app.see('errors.write_unknown');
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

inBothLanguages(
  'a Scout pays with her points, and hears of her milestone',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper({ afterLaunch: true });
    await addAddress(shopper);
    await shopper.put(`/cart/items/${(await addProduct(shop, '60')).id}`, { qty: 1 });
    const app = await open({ as: shopper, path: 'cart' });
    await app.see('checkout.milestone.lacks', { amount: '5' });
    await app.button('common.more').click();
    await app.see('checkout.milestone.counts');
    await app.see('checkout.points.thenEarns', { points: 87 });
    await holding(
      app,
      'switch',
      app.t('checkout.points.use', { points: 300, amount: '3' }),
    ).click();
    await seeFigure(app, 'total', app.format.formatAed('87'));
    await app.button('checkout.cart.checkOut').click();
    await payMethod(app, 'cod').click();
    await app.button('checkout.place').click();
    const { total, pointsUsed, points } = await shopper.get(`/orders/${await orderShown(app)}`);
    assert.deepEqual([total, pointsUsed, points], ['87.00', 300, 87]);
  },
);

browserTest(
  'Add to cart builds on another device, and admits a sell-out',
  async ({ shop, open }) => {
    const [shopper, product] = [await shop.newShopper(), await addProduct(shop, '20')];
    const app = await open({ as: shopper, path: `products/${product.id}` });
    await app.button('shop.add').click({ trial: true });
    await shopper.put(`/cart/items/${product.id}`, { qty: 4 });
    await app.button('shop.add').click();
    await app.see('shop.inCart', { inCart: 5 });
    await shop.staff.patch(`/staff/products/${product.id}`, { stock: 0 });
    await app.button('shop.add').click();
    await app.see('errors.sold_out');
    assert.equal((await shopper.get('/cart')).items[0].qty, 5);
  },
);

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
    await eventually(() => app.button('checkout.cart.checkOut').isDisabled());
    await app.screenshot('cart-offline');

    await app.context.setOffline(false);
    await app.button('checkout.cart.checkOut').click();
    await app.see('checkout.payWith');
  },
);
