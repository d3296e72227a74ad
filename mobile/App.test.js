/** @jest-environment ./mobile/testing/shopEnvironment.mjs */
import { t } from 'i18next';
import * as app from './testing/app';

const { formatAed, formatNumber, localised } = require('./utils/format');

test('a launch sign-up is welcomed as Guard, and is still signed in after a restart', async () => {
  await app.installApp();
  await app.press('onboarding.start');
  await app.type('onboarding.signIn.phone', '050 123 4567');
  await app.press('onboarding.signIn.send');
  await app.type('onboarding.code.label', '123456');
  await app.see('rewards.welcome.rose', { tier: 'guard' });
  await app.press('rewards.openRewards');
  await app.onScreen('Rewards');
  await app.seeText('5,300');

  await app.closeApp();
  await app.startApp();
  await app.onScreen('Home');
  await app.seeText('5,300');
});

test('in Arabic, a Guard adds an address and pays 200 AED by card for 300 points', async () => {
  // The welcome discount brings this to 200.00.
  const product = await arrange.addProduct(shop, '266.67');
  const shopper = await shop.newShopper();
  await app.installApp({ as: shopper, language: 'ar' });
  await app.open('Products', { categoryId: product.categoryId });
  await app.pressText(localised(product, 'title'));
  await app.press('shop.add');
  await app.press('shop.viewCart');
  await app.seeText(formatAed('-66.67'));
  await app.press('checkout.cart.checkOut');

  await app.press('addresses.add');
  const { emirate, ...lines } = arrange.ADDRESS;
  await app.choose('addresses.fields.emirate', emirate);
  for (const [name, text] of Object.entries(lines))
    await app.type(`addresses.fields.${name}`, text);
  await app.press('addresses.save');
  await app.onScreen('Checkout');

  await app.press('checkout.toCard');
  await app.press('checkout.card.approved');
  await app.press('checkout.card.pay', { total: '200' });
  await app.onScreen('Order');
  await app.see('rewards.awaitingDelivery');
  expect((await shopper.get('/orders')).items).toMatchObject([
    { total: '200.00', points: 300, payMethod: 'card', addressSnapshot: arrange.ADDRESS },
  ]);
});

test('a Scout’s points wait 14 days, bring Guard, and become credit', async () => {
  const scout = await shop.newShopper({ afterLaunch: true });
  const product = await arrange.addProduct(shop, '4800.00');
  await arrange.deliver(shop.staff, await arrange.buy(scout, [[product]]));
  await app.installApp({ as: scout });
  await app.pressTab('Rewards');
  await app.seeText(formatNumber(4700, { signed: true }));
  await app.see('rewards.clearsIn', { time: t('common.days', { count: 14 }) });

  await app.closeApp();
  await shop.advanceDays(14);
  await app.startApp();
  await app.see('rewards.rise.title', { tier: 'guard' });
  await app.press('rewards.rise.close');
  await app.pressTab('Rewards');
  await app.press('rewards.shortcuts.Wallet');
  await app.type('wallet.convert.label', '1000');
  await app.press('wallet.convert.action');
  await app.see('wallet.convert.done', { amount: '10' });
  expect(await scout.get('/rewards')).toMatchObject({ tier: 'guard', clearedPoints: 4000 });
  expect((await scout.get('/wallet')).balanceAed).toBe('10.00');
});
