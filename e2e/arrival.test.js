import assert from 'node:assert/strict';
import { buy } from '../server/demo/driver.js';
import { eventually } from './harness/eventually.js';
import { DEMO_CODE, browserTest, inBothLanguages, newPhone } from './harness/index.js';
import { addProduct } from './harness/store.js';

/** Goes through the two steps of signing in, and gives the user. */
async function enter(app, phone = newPhone()) {
  await app.field('onboarding.signIn.phone').fill(phone);
  await app.button('onboarding.signIn.send').click();
  const reply = app.page.waitForResponse('**/auth/otp/verify');
  await app.field('onboarding.code.label').fill(DEMO_CODE);
  return (await (await reply).json()).user;
}

inBothLanguages("a friend's link fills in the code, after a reload too", async ({ shop, open }) => {
  const { user: friend } = await shop.newShopper();
  const app = await open({ path: `?ref=${friend.referralCode.toLowerCase()}` });
  await app.see('onboarding.invited');
  await app.go('');
  await app.button('onboarding.start').click();
  await eventually(() => app.field('onboarding.referral.label').inputValue(), friend.referralCode);
  assert.equal((await enter(app)).referredBy, friend.id);
  await app.page.waitForURL(/\/app\/?$/);
});

browserTest("one's own link does not hold up signing in", async ({ shop, open }) => {
  const { user } = await shop.newShopper();
  const app = await open({ path: `sign-in?ref=${user.referralCode}` });
  assert.equal((await enter(app, user.phone)).id, user.id);
  await app.see('onboarding.referral.skipped');
});

browserTest('a link to a private screen opens it after sign-in', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const product = await addProduct(shop, '80.00');
  const order = await buy(shopper, [[product]]);
  const app = await open({ path: `orders/${order.id}` });
  await app.see('onboarding.prompt.other.title');
  await app.screenshot('sign-in-prompt');
  await app.button('onboarding.signIn.title').click();
  await enter(app, shopper.user.phone);
  await app.seeText(product.titleEn);
  await app.button('common.back').click();
  await app.tab('Home').waitFor();
});

inBothLanguages('a guest looks around, and asks for nothing private', async ({ shop, open }) => {
  const product = await addProduct(shop, '80.00');
  const refused = [];
  const prepare = (page) =>
    page.on('response', (reply) => reply.status() === 401 && refused.push(reply.url()));
  const app = await open({ prepare });
  await app.button('onboarding.lookAround').click();
  await app.see('shop.home.featured');
  await app.page.reload();
  await app.see('shop.home.featured');
  await app.screenshot('guest-home');
  for (const tab of ['Cart', 'Rewards']) {
    await app.tab(tab).click();
    await app.see(`onboarding.prompt.${tab}.title`);
    await app.screenshot(`guest-${tab.toLowerCase()}`);
  }
  await app.button('onboarding.prompt.seeTiers').click();
  await app.see('common.tiers.queen');
  await app.go('categories');
  await app.go('products?q=phone');
  await app.page.getByRole('img').first().waitFor();
  await app.go(`products/${product.id}`);
  await app.seeText(app.format.localised(product, 'title'));
  assert.deepEqual(refused, []);
});

browserTest("a product's link ends with it in a new shopper's cart", async ({ shop, open }) => {
  const { user: friend } = await shop.newShopper();
  const product = await addProduct(shop, '80.00');
  const phone = newPhone();
  const app = await open({ path: `products/${product.id}?ref=${friend.referralCode}` });
  await app.button('shop.add').click();
  await app.field('onboarding.signIn.phone').waitFor();
  await app.button('common.back').click();
  await app.button('shop.add').click();
  assert.equal((await enter(app, phone)).referredBy, friend.id);
  await app.see('shop.inCart', { inCart: 1 });
  const { items } = await (await shop.newShopper({ phone })).get('/cart');
  assert.deepEqual(
    items.map(({ productId, qty }) => [productId, qty]),
    [[product.id, 1]],
  );
});
