import assert from 'node:assert/strict';
import { daysAfter, dubaiDay } from '../rules/time.js';
import { buy } from '../server/demo/driver.js';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { receive } from './harness/rewards.js';
import { addCategory, addProduct, holding, uploadPicture } from './harness/store.js';

const named = (title) => ({ titleEn: title, titleAr: title });

/** Waits until the list shows exactly these of the products named "Item …", in this order. */
const seeItems = ({ page }, titles) =>
  page.waitForFunction(
    (expected) => String(document.body.innerText.match(/Item \w+/g) ?? []) === expected,
    String(titles),
  );

inBothLanguages('Home leads to a category, a product and the cart', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const app = await open({ as: shopper });
  const { localised, formatPoints } = app.format;
  await app.seeText(formatPoints(5300));
  await app.see('shop.home.welcome', { percent: app.format.formatPercent(25), cap: 100 });
  const root = (await shop.api.get('/categories')).items.find(({ parentId }) => !parentId);
  const product = await addProduct(shop, '200', {
    categoryId: root.id,
    stock: 3,
    ...named(`Item ${app.language}`),
  });
  await app.page.getByRole('button', { name: localised(root, 'name'), exact: true }).waitFor();
  assert.deepEqual(await app.accessProblems(), []);
  await app.page.getByRole('button', { name: localised(root, 'name'), exact: true }).click();
  await app.field('shop.search').fill(product.titleEn);
  await holding(app, 'button', product.titleEn).click();

  await app.see('shop.stock.few', { stock: 3 });
  await app.button('common.more').click();
  await app.button('shop.add').click();
  await app.see('shop.inCart', { inCart: 2 });
  await eventually(() => app.button('common.more').isDisabled());
  await app.button('shop.add').click();
  await app.see('shop.inCartAtLimit', { inCart: 3 });
  assert.equal((await shopper.get('/cart')).items[0].qty, 3);
});

inBothLanguages(
  'a product offers the welcome discount until it is used',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper();
    const product = await addProduct(shop, '200');
    const app = await open({ as: shopper, path: `products/${product.id}` });
    const offer = app.text('shop.welcome', { welcomeDiscount: '50.00' });
    await offer.waitFor();
    await buy(shopper, [[product]]);
    await app.page.reload();
    await app.see('shop.returns');
    await offer.waitFor({ state: 'detached' });
  },
);

browserTest("a product's discount and delivery follow the quantity", async ({ shop, open }) => {
  const scout = await shop.newShopper({ afterLaunch: true });
  const app = await open({ as: scout, path: `products/${(await addProduct(shop, '60')).id}` });
  await app.see('shop.welcome', { welcomeDiscount: '15.00' });
  await app.see('shop.delivery.paid', { deliveryFee: 10, from: 100 });
  await app.button('common.more').click();
  await app.see('shop.welcome', { welcomeDiscount: '30.00' });
  await app.see('shop.delivery.free');
});

browserTest('a product says when the cart holds more than is left', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const product = await addProduct(shop, '60', { stock: 3 });
  await shopper.put(`/cart/items/${product.id}`, { qty: 3 });
  await buy(await shop.newShopper(), [[product]]);
  const app = await open({ as: shopper, path: `products/${product.id}` });
  await app.see('shop.inCartOverStock', { inCart: 3, stock: 2 });
});

inBothLanguages('ايفون finds آيفون, and nonsense offers to clear', async ({ shop, open }) => {
  const product = await addProduct(shop, '49', {
    titleEn: 'Sand iPhone sleeve',
    titleAr: 'جراب آيفون رملي',
  });
  const app = await open({ as: await shop.newShopper() });
  await app.button('shop.search').click();
  await app.field('shop.search').fill('ايفون');
  await app.see('shop.results');
  await app.seeText(app.format.localised(product, 'title'));
  await app.field('shop.search').fill('qqqzzzxxx');
  await app.see('shop.none');
  await app.button('shop.filter.clear').click();
  await app.see('shop.allProducts');
  await eventually(() => app.field('shop.search').inputValue(), '');
});

inBothLanguages('chips, sorting and filters narrow a list', async ({ shop, open }) => {
  const root = await addCategory(shop);
  const child = await addCategory(shop, { parentId: root.id });
  await addProduct(shop, '30', { categoryId: root.id, ...named('Item B') });
  await addProduct(shop, '10', { categoryId: root.id, ...named('Item A'), stock: 0 });
  await addProduct(shop, '90', { categoryId: child.id, ...named('Item D') });
  await addProduct(shop, '60.50', { categoryId: child.id, ...named('Item C'), brand: 'Nakhla' });
  const app = await open({ as: await shop.newShopper(), path: `products?categoryId=${root.id}` });
  const openFilters = () => holding(app, 'button', app.t('shop.filter.title')).click();

  await app.button('shop.sort.title').click();
  await app.radio('shop.sort.price_desc').click();
  await seeItems(app, ['Item D', 'Item C', 'Item B', 'Item A']);
  await holding(app, 'radio', app.format.localised(child, 'name')).click();
  await seeItems(app, ['Item D', 'Item C']);
  await app.radio('common.all').click();

  await openFilters();
  await app.field('shop.filter.minPrice').fill('70');
  await app.field('shop.filter.maxPrice').fill('٦٠٫٥٠');
  await app.button('shop.filter.apply').click();
  await app.see('errors.price_range_reversed');
  await app.field('shop.filter.minPrice').fill('');
  await app.page.getByRole('switch').click();
  await app.button('shop.filter.apply').click();
  await seeItems(app, ['Item C', 'Item B']);

  await openFilters();
  await holding(app, 'radio', 'Nakhla').click();
  await app.field('shop.filter.maxPrice').fill('50');
  await app.button('shop.filter.apply').click();
  await app.see('shop.none');
  await app.button('shop.filter.clear').click();
  await seeItems(app, ['Item D', 'Item C', 'Item B', 'Item A']);
  assert.deepEqual(await app.accessProblems(), []);
});

inBothLanguages('a long list pages to its end with few rows mounted', async ({ shop, open }) => {
  const [length, mostMounted] = [150, 70];
  const { id: categoryId } = await addCategory(shop);
  for (let index = 0; index < length; index++)
    await addProduct(shop, '20', { categoryId, ...named(`Item ${index}`) });
  const app = await open({
    as: await shop.newShopper(),
    path: `products?categoryId=${categoryId}`,
  });
  const cards = app.page.getByText(/Item \d+/);
  await cards.first().waitFor();

  // Never past the last row drawn, so that a slow machine skips none.
  function readAndScroll(rows) {
    rows.at(-1).scrollIntoView();
    return rows.map((row) => row.textContent);
  }
  const seen = new Set();
  await eventually(async () => {
    for (const title of await cards.evaluateAll(readAndScroll)) seen.add(title);
    return seen.size;
  }, length);
  await eventually(async () => (await cards.count()) <= mostMounted);
});

inBothLanguages(
  'a product claims only an honest saving, and its points follow the quantity',
  async ({ shop, open }) => {
    const { now } = await shop.api.get('/shop');
    const checked = (sourceName, priceAed, daysAgo) => ({
      sourceName,
      priceAed,
      checkedAt: dubaiDay(daysAfter(now, -daysAgo)),
    });
    const product = await addProduct(shop, '200', {
      referencePrices: [
        checked('Dune Mart', '400', 1),
        checked('Pearl Souq', '249', 2),
        checked('Old Creek', '150', 45),
      ],
    });
    const dearer = await addProduct(shop, '200', {
      referencePrices: [checked('Dune Mart', '190', 1)],
    });
    const app = await open({ as: await shop.newShopper(), path: `products/${product.id}` });
    await app.see('shop.save', { percent: app.format.formatPercent(19) });
    await app.see('shop.elsewhere.checked', { checkedAt: daysAfter(now, -2) });
    await app.see('shop.elsewhere.outdated');
    await app.see('rewards.earn.title', { points: 300 });
    await app.button('common.more').click({ clickCount: 12 });
    await app.see('rewards.earn.title', { points: 3000 });
    await eventually(() => app.button('common.more').isDisabled());
    assert.deepEqual(await app.accessProblems(), []);

    await app.go(`products/${dearer.id}`);
    await app.see('shop.elsewhere.cheaper');
    await shop.staff.patch(`/staff/products/${dearer.id}`, { active: false });
    await app.page.reload();
    await app.see('shop.gone');
  },
);

inBothLanguages(
  'a product shows its reviews, and offers one after delivery',
  async ({ shop, open }) => {
    const product = await addProduct(shop, '200');
    const [reviewer, buyer] = [await shop.newShopper(), await shop.newShopper()];
    const order = await receive(shop, reviewer, [[product]]);
    await reviewer.post('/reviews', {
      orderId: order.id,
      productId: product.id,
      rating: 4,
      text: 'Pours well',
      photoIds: [await uploadPicture(shop, reviewer)],
    });
    const app = await open({ as: buyer, path: `products/${product.id}` });
    const write = holding(app, 'button', app.t('shop.reviews.write'));
    await app.seeText('Pours well');
    assert.equal(await write.count(), 0);
    await app.button('shop.reviews.photo').click();
    await app.page.getByRole('dialog').getByAltText(app.t('shop.reviews.photo')).waitFor();
    await receive(shop, buyer, [[product]]);
    await app.page.reload();
    await write.click();
    await app.page.waitForURL(/review/);
  },
);

inBothLanguages(
  'switching language turns the layout and the titles',
  async ({ shop, open, language }) => {
    const product = await addProduct(shop, '200');
    const shopper = await shop.newShopper();
    await shopper.put(`/cart/items/${product.id}`, { qty: 1 });
    const app = await open({ as: shopper, path: 'cart' });
    const toArabic = language === 'en';
    const tabs = app.page.getByRole('tab');
    await app.seeText(toArabic ? product.titleEn : product.titleAr);
    await app.tab('Account').click();
    await holding(app, 'radio', app.t(`common.languages.${toArabic ? 'ar' : 'en'}`)).click();
    await eventually(() => app.page.getAttribute('html', 'dir'), toArabic ? 'rtl' : 'ltr');
    await tabs.nth(3).click();
    await app.seeText(toArabic ? product.titleAr : product.titleEn);
    const xOf = async (tab) => (await tab.boundingBox()).x;
    await eventually(async () => (await xOf(tabs.first())) > (await xOf(tabs.last())), toArabic);
  },
);

inBothLanguages('the gallery turns by a swipe or a thumbnail', async ({ shop, open, language }) => {
  const imageIds = [await uploadPicture(shop, shop.staff), await uploadPicture(shop, shop.staff)];
  const product = await addProduct(shop, '200', { imageIds });
  const app = await open({ as: await shop.newShopper(), path: `products/${product.id}` });
  const large = (index) => app.page.locator(`img[src$="${imageIds[index]}"]`);
  await large(0).waitFor();
  await app.page.mouse.move(195, 250);
  await app.page.mouse.down();
  await app.page.mouse.move(language === 'ar' ? 295 : 95, 250, { steps: 3 });
  await app.page.mouse.up();
  await large(1).waitFor();
  await app.button('shop.picture', { position: 1, total: 2 }).click();
  await large(1).waitFor({ state: 'detached' });
});

inBothLanguages(
  'a search says what it changed, and one press clears its filters',
  async ({ shop, open }) => {
    const [root, other] = [await addCategory(shop), await addCategory(shop)];
    const { id: categoryId } = await addCategory(shop, { parentId: root.id });
    await addProduct(shop, '30', { categoryId, ...named('Item A') });
    await addProduct(shop, '30', { categoryId: other.id, ...named('Cappuccino cup') });
    const app = await open({ as: await shop.newShopper(), path: `products?categoryId=${root.id}` });
    await holding(app, 'button', app.t('shop.filter.title')).click();
    await app.field('shop.filter.maxPrice').fill('5');
    await app.button('shop.filter.apply').click();
    await Promise.all([
      app.page.waitForResponse(/capucino/),
      app.field('shop.search').fill('cheap capucino'),
    ]);
    await app.button('shop.filter.clear').click();
    await app.seeText('Cappuccino cup');
    await app.see('shop.changedWord', { to: 'cappuccino' });
    await app.see('shop.droppedWords', { dropped: 'cheap' });
    assert.deepEqual(await app.accessProblems(), []);
  },
);

inBothLanguages(
  'a guest sees a new Scout’s figures, and shares the product',
  async ({ shop, open }) => {
    const product = await addProduct(shop, '4960', {
      referencePrices: [
        {
          sourceName: 'Dune Mart',
          priceAed: '5000',
          checkedAt: dubaiDay((await shop.api.get('/shop')).now),
        },
      ],
    });
    const app = await open({ path: `products/${product.id}` });
    await app.see('rewards.earn.title', { points: 4960 });
    await app.see('shop.welcome', { welcomeDiscount: '100' });
    await app.see('shop.elsewhere.saving', {
      amount: '40',
      period: app.t('common.days', { count: 30 }),
    });
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.button('shop.share.label').click();
    await app.see('shop.share.copied');
    assert.match(
      await app.page.evaluate(() => navigator.clipboard.readText()),
      new RegExp(`^http.*/app/products/${product.id}$`),
    );
  },
);

inBothLanguages('offline, a product opens with what its card knows', async ({ shop, open }) => {
  const { id: categoryId } = await addCategory(shop);
  await addProduct(shop, '75', { categoryId, ...named('Item A') });
  const app = await open({
    as: await shop.newShopper(),
    path: `products?categoryId=${categoryId}`,
  });
  await seeItems(app, ['Item A']);
  await app.page.context().setOffline(true);
  await holding(app, 'button', 'Item A').click();
  await app.see('shop.restWhenOnline');
  await app.page.getByRole('heading', { name: 'Item A' }).waitFor();
  await app.screenshot('product-from-card');
  await app.page.context().setOffline(false);
  await app.see('shop.reviews.none');
});
