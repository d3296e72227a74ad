import assert from 'node:assert/strict';
import { apiClient } from './harness/api.js';
import { eventually } from './harness/eventually.js';
import { DEMO_CODE, browserTest, inBothLanguages } from './harness/index.js';
import {
  addProduct,
  enterCard,
  holding,
  orderShown,
  payMethod,
  seeFigure,
  shopperWithCart,
} from './harness/store.js';

const ordersOf = async (shopper) => (await shopper.get('/orders')).items;

/** A new Guard at Checkout with a 200 AED product, which the welcome discount brings to 150. */
async function atCheckout({ shop, open }, ...others) {
  const product = await addProduct(shop, '200');
  const shopper = await shopperWithCart(shop, product, ...others);
  const app = await open({ as: shopper, path: 'checkout' });
  await app.button('checkout.toCard').waitFor();
  return { app, shopper, product };
}

function posts({ page }, path) {
  const sent = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith(path)) sent.push(request);
  });
  return sent;
}

/** The next POST reaches the server, and its reply never comes back. Gives the reply's body. */
function loseReply({ page }, path) {
  return new Promise((resolve) => {
    page.route(
      `**${path}`,
      async (route) => {
        resolve((await route.fetch()).json());
        await route.abort();
      },
      { times: 1 },
    );
  });
}

inBothLanguages('the welcome discount on 600 AED is capped at 100', async ({ shop, open }) => {
  const app = await open({
    as: await shopperWithCart(shop, await addProduct(shop, '600')),
    path: 'cart',
  });
  await app.button('checkout.cart.checkOut').click();
  await app.see('checkout.payWith');
  await seeFigure(app, 'welcomeDiscount', app.format.formatAed('-100.00'));
  await seeFigure(app, 'total', app.format.formatAed('500.00'));
  assert.deepEqual(await app.accessProblems(), []);
});

inBothLanguages('cash is disabled and explained on 2,500 AED', async ({ shop, open }) => {
  const app = await open({
    as: await shopperWithCart(shop, await addProduct(shop, '2500')),
    path: 'checkout',
  });
  await payMethod(app, 'cod').getByText(app.t('errors.cod_limit')).waitFor();
  await eventually(() => payMethod(app, 'cod').isDisabled());
  await eventually(() => payMethod(app, 'wallet').isDisabled());
  await eventually(() => payMethod(app, 'card').isChecked());
});

inBothLanguages('a cash order keeps its note, and Back leads Home', async (test) => {
  const { app, shopper } = await atCheckout(test);
  await payMethod(app, 'cod').click();
  await app.field('checkout.note').fill('Gate 3');
  await app.button('checkout.place').dblclick();
  const id = await orderShown(app);
  assert.deepEqual(
    (await ordersOf(shopper)).map((order) => [order.id, order.payMethod, order.note]),
    [[id, 'cod', 'Gate 3']],
  );
  await app.button('common.back').click();
  await app.see('shop.home.categories');
});

inBothLanguages('the wallet says beforehand that it earns nothing', async ({ shop, open }) => {
  const shopper = await shopperWithCart(shop, await addProduct(shop, '60'));
  await shopper.post('/wallet/convert', { points: 5000 });
  const app = await open({ as: shopper, path: 'checkout' });
  await app.see('checkout.methodDetails.wallet', { amount: '50' });
  await holding(app, 'switch', app.t('checkout.wallet.use')).click();
  await payMethod(app, 'card').getByText(app.t('errors.wallet_covers_order')).waitFor();
  await app.see('rewards.earn.nothing');
  await app.button('checkout.place').click();
  await orderShown(app);
  const [{ payMethod: method, walletUsed, points }] = await ordersOf(shopper);
  assert.deepEqual([method, walletUsed, points], ['wallet', '45.00', 0]);
});

inBothLanguages('a shortage names what it removed, before any card is asked', async (test) => {
  const scarce = await addProduct(test.shop, '80', {
    titleEn: 'Oud chips',
    titleAr: 'رقائق عود',
    stock: 1,
  });
  const { app, shopper } = await atCheckout(test, scarce);
  const approvals = posts(app, '/payments/card');
  const pay = await enterCard(app, '210');
  await test.shop.staff.patch(`/staff/products/${scarce.id}`, { stock: 0 });
  await pay.click();
  const notice = app.page.getByRole('alert').filter({ hasText: app.t('errors.out_of_stock') });
  await notice.getByText(app.format.localised(scarce, 'title')).waitFor();
  await seeFigure(app, 'total', app.format.formatAed('150'));
  await app.screenshot('checkout-shortage');
  assert.equal(approvals.length, 0);
  assert.equal((await shopper.get('/cart')).items.length, 1);
});

inBothLanguages('a changed price shows the new figures and orders nothing', async (test) => {
  const { app, shopper, product } = await atCheckout(test);
  await test.shop.staff.patch(`/staff/products/${product.id}`, { priceAed: '240' });
  await app.button('checkout.toCard').click();
  await app.see('errors.total_changed', { total: '180' });
  assert.deepEqual(await ordersOf(shopper), []);
  await (await enterCard(app, '180')).click();
  await orderShown(app);
});

inBothLanguages('a decline keeps the cart and the form, and no card is stored', async (test) => {
  const { app, shopper } = await atCheckout(test);
  const pay = await enterCard(app, '150', 'declined');
  await pay.click();
  await app.see('errors.card_declined');
  await app.screenshot('checkout-declined');
  assert.equal(await app.field('checkout.card.number').inputValue(), '4000 0000 0000 0002');
  assert.equal((await shopper.get('/cart')).items.length, 1);
  assert.deepEqual(await ordersOf(shopper), []);

  await app.field('checkout.card.cvc').fill('456');
  await app.text('errors.card_declined').waitFor({ state: 'hidden' });

  for (const [name, keys, shown] of [
    ['number', '4242424242424242', '4242 4242 4242 4242'],
    ['expiry', '1239', '12/39'],
  ]) {
    const field = app.field(`checkout.card.${name}`);
    await field.clear();
    await field.pressSequentially(keys);
    await eventually(() => field.inputValue(), shown);
  }

  await app.field('checkout.card.number').fill('٤٢٤٢ ٤٢٤٢ ٤٢٤٢ ٤٢٤٢');
  await pay.click();
  const id = await orderShown(app);
  await app.page.waitForFunction((order) => localStorage.answers?.includes(order), id);
  const stored = await app.page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  // The demo's own list of test cards comes with GET /shop.
  assert.doesNotMatch(
    stored.replace(/cards\W+approved[^}]*/, ''),
    /4242 ?4242|4000 ?0000 ?0000|٤٢٤٢|Test Card/,
  );
});

inBothLanguages('a double tap makes one approval and one order', async (test) => {
  const { app, shopper } = await atCheckout(test);
  const [approvals, orders] = [posts(app, '/payments/card'), posts(app, '/orders')];
  const pay = await enterCard(app, '150');
  await pay.evaluate(async (button) => {
    while (button.disabled) await new Promise(requestAnimationFrame);
    button.click();
    button.click();
  });
  await orderShown(app);
  assert.deepEqual([approvals.length, orders.length, (await ordersOf(shopper)).length], [1, 1, 1]);
});

browserTest('an order whose reply is lost is told of after a restart', async (test) => {
  const { app, shopper } = await atCheckout(test);
  const pay = await enterCard(app, '150');
  const [approval, order] = [loseReply(app, '/payments/card'), loseReply(app, '/orders')];
  await app.page.route('**/idempotency-keys/settle', (route) => route.abort());
  await pay.click();
  await app.page.getByTestId('write-unknown').last().waitFor();

  await app.page.goto('about:blank');
  await app.page.unroute('**/idempotency-keys/settle');
  await app.go('cart');
  await app.button('common.writes.view').click();
  assert.equal(await orderShown(app), (await order).id);
  assert.deepEqual(
    (await ordersOf(shopper)).map(({ paymentRef }) => paymentRef),
    [(await approval).paymentRef],
  );
});

browserTest('an approval outlasts an order that never arrived', async (test) => {
  const { app, shopper } = await atCheckout(test);
  const approvals = posts(app, '/payments/card');
  await app.page.route('**/orders', (route) => route.abort(), { times: 1 });
  await (await enterCard(app, '150')).click();
  await app.see('errors.write_not_done');
  await app.button('common.back').click();
  await app.tab('Cart').click();
  await app.button('checkout.cart.checkOut').click();
  await app.see('checkout.card.held', { last4: '4242' });
  await app.button('checkout.place').click();
  await orderShown(app);
  assert.deepEqual([approvals.length, (await ordersOf(shopper)).length], [1, 1]);
});

browserTest('a second tap does not agree to a raised price', async (test) => {
  const { app, shopper, product } = await atCheckout(test);
  await payMethod(app, 'cod').click();
  const place = app.button('checkout.place');
  await place.click({ trial: true });
  await test.shop.staff.patch(`/staff/products/${product.id}`, { priceAed: '900' });
  const orders = posts(app, '/orders');
  // The second tap comes the moment that the new total is drawn.
  await place.evaluate(async (button) => {
    button.click();
    while (!document.querySelector('[role=alert]')) await new Promise(requestAnimationFrame);
    button.click();
  });
  await app.see('errors.total_changed', { total: '800' });
  await place.click({ trial: true });
  assert.deepEqual([orders.length, await ordersOf(shopper)], [1, []]);
});

browserTest('a cart swapped on another device is shown, not ordered', async (test) => {
  const { app, shopper, product } = await atCheckout(test);
  await payMethod(app, 'cod').click();
  const other = await addProduct(test.shop, '200', { titleEn: 'Copper tray' });
  await shopper.put(`/cart/items/${product.id}`, { qty: 0 });
  await shopper.put(`/cart/items/${other.id}`, { qty: 1 });
  await app.button('checkout.place').click();
  await app.see('errors.cart_changed');
  await app.seeText('Copper tray');
  assert.deepEqual(await ordersOf(shopper), []);
});

browserTest('with 2 of 3 left, the 2 are offered', async (test) => {
  const { app, shopper, product } = await atCheckout(test);
  await shopper.put(`/cart/items/${product.id}`, { qty: 3 });
  await app.go('checkout');
  await seeFigure(app, 'subtotal', app.format.formatAed('600'));
  await payMethod(app, 'cod').click();
  await test.shop.staff.patch(`/staff/products/${product.id}`, { stock: 2 });
  await app.button('checkout.place').click();
  await app.button('checkout.short.keep', { stock: 2 }).click();
  await app.button('checkout.place').click();
  assert.equal((await shopper.get(`/orders/${await orderShown(app)}`)).items[0].qty, 2);
});

browserTest('a sold-out line neither counts nor stops cash', async (test) => {
  const gone = await addProduct(test.shop, '2500', { stock: 0 });
  const { app, shopper, product } = await atCheckout(test, gone);
  await app.see('checkout.short.leftOut');
  await payMethod(app, 'cod').click();
  await app.button('checkout.place').click();
  const { items, total } = await shopper.get(`/orders/${await orderShown(app)}`);
  assert.deepEqual([items.map(({ productId }) => productId), total], [[product.id], '150.00']);
});

inBothLanguages('a shop that takes no cards offers none', async ({ shop, open }) => {
  const app = await open({ as: await shopperWithCart(shop, await addProduct(shop, '200')) });
  const front = { ...(await shop.api.get('/shop')), cardPayments: false };
  await app.page.route('**/shop', (route) => route.fulfill({ json: front }));
  await app.page.addInitScript(() => localStorage.removeItem('answers'));
  await app.go('checkout');
  await app.button('checkout.place').waitFor();
  await eventually(() => payMethod(app, 'cod').isChecked());
  assert.equal(await payMethod(app, 'card').count(), 0);
});

inBothLanguages('an email account is led to verify a phone', async ({ shop, open, language }) => {
  const email = `no-phone-${language}@example.com`;
  await shop.api.post('/auth/email', { email });
  const { token } = await shop.api.post('/auth/email', { email, code: DEMO_CODE });
  const shopper = apiClient(shop.origin, token);
  await shopper.put(`/cart/items/${(await addProduct(shop, '200')).id}`, { qty: 1 });
  const app = await open({ as: shopper, path: 'checkout' });
  await app.button('checkout.phone.action').click();
  await app.page.waitForURL(/phone/);
});
