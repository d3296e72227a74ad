import assert from 'node:assert/strict';
import { DAY_MS } from '../rules/time.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import {
  IBAN,
  askToReturn,
  deliver,
  earn,
  entryCard,
  grant,
  newQueen,
  refund,
  seeCleared,
  seeTier,
} from './harness/rewards.js';
import { addAddress, addProduct, enterCard, orderShown } from './harness/store.js';

const closePopup = ({ page }, button) =>
  Promise.all([page.waitForResponse('**/rewards/seen'), button.click()]);

async function assertNoPopupOnRestart(app, shopper) {
  assert.equal((await shopper.get('/rewards')).news, null);
  await app.go('rewards');
  await app.button('rewards.shortcuts.Wallet').click({ trial: true });
  assert.equal(await app.page.getByRole('dialog').count(), 0);
}

inBothLanguages('a launch sign-up is welcomed as Guard with 5,300 points', async ({ open }) => {
  const app = await open({ news: true });
  const shopper = await app.signUp();
  await app.see('rewards.welcome.rose', { tier: 'guard' });
  const welcome = app.page.getByRole('dialog');
  await welcome.getByText(app.format.formatPoints(5300)).waitFor();
  for (const points of [100, 200, 5000])
    await welcome.getByText(app.format.formatNumber(points, { signed: true })).waitFor();
  assert.deepEqual(await app.accessProblems(), []);

  await closePopup(app, welcome.getByRole('button', { name: app.t('rewards.openRewards') }));
  await seeTier(app, 'guard');
  await seeCleared(app, 5300);
  await app.see('rewards.firstSteps.follow.title');
  await assertNoPopupOnRestart(app, shopper);
});

inBothLanguages('a promotion is celebrated once', async ({ shop, open }) => {
  const queen = await newQueen(shop);
  await queen.post('/rewards/seen', { tier: 'guard' });
  const app = await open({ as: queen, news: true });
  await app.see('rewards.rise.title', { tier: 'queen' });
  await app.see('rewards.perks.withdraw.text');
  await app.page.getByTestId('spark').first().waitFor({ state: 'attached' });
  await closePopup(app, app.button('rewards.rise.close'));
  await assertNoPopupOnRestart(app, queen);
});

browserTest('with reduced motion the Welcome stands still', async ({ shop, open }) => {
  const app = await open({ as: await shop.newShopper(), news: true, reducedMotion: 'reduce' });
  const shown = await app.page.getByRole('dialog').innerText();
  assert.ok(shown.includes(app.format.formatPoints(5300)));
  assert.equal(await app.page.getByTestId('spark').count(), 0);
});

inBothLanguages('a drop is explained, and leads to its receipt', async ({ shop, open }) => {
  const shopper = await shop.newShopper({ afterLaunch: true });
  await grant(shop, shopper, 4700);
  const product = await addProduct(shop, '400');
  const order = await earn(shop, shopper, [[product]]);
  const [gift] = (await shopper.get('/points?type=campaign')).items;
  await shopper.post('/rewards/seen', { tier: 'guard' });
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/grants/${gift.id}/reverse`, {
    reason: 'Given twice',
  });
  await refund(shop.staff, await askToReturn(shopper, order, [[product]]));

  const app = await open({ as: shopper, news: true });
  await app.see('rewards.drop.title', { tier: 'scout' });
  await app.see('rewards.entries.grant_reversed.text', { note: 'Given twice' });
  await app.seeText(app.format.formatPoints(-4700));
  await app.see('rewards.perks.baseRate.text');
  await app.see('rewards.drop.wayBack', { tier: 'guard', points: 4700 });
  await closePopup(app, app.button('rewards.drop.receipt'));
  await app.see('rewards.receipt.related');
  await entryCard(app, 'staff_grant', 4700).waitFor();
  await assertNoPopupOnRestart(app, shopper);
  await app.button('rewards.tiers.title').click();
  await app.see('rewards.tiers.dropped', { tier: 'scout' });
});

inBothLanguages('a shopper goes from Scout to Queen to a withdrawal', async ({ shop, open }) => {
  const app = await open({ news: true });
  const shopper = await app.signUp({ afterLaunch: true });
  const welcome = app.page.getByRole('dialog');
  await welcome.getByText(app.format.formatPoints(300)).waitFor();
  await app.see('rewards.welcome.starts', { tier: 'scout' });
  await closePopup(app, app.button('rewards.startShopping'));
  await app.tab('Rewards').click();
  await seeTier(app, 'scout');
  await seeCleared(app, 300);
  await app.see('rewards.progress.toGo', { points: 4700, tier: 'guard' });
  await app.see('rewards.way.firstOrder.discounted.title', { percent: 25 });
  assert.equal(await app.button('rewards.shortcuts.Withdraw').count(), 0);
  assert.deepEqual(await app.accessProblems(), []);
  await addAddress(shopper);

  async function climb({ price, total, points, days, tier }) {
    await shopper.put(`/cart/items/${(await addProduct(shop, price)).id}`, { qty: 1 });
    await app.tab('Cart').click();
    await app.see('rewards.earn.title', { points });
    await app.see('rewards.earn.promotes', { tier });
    await app.button('checkout.cart.checkOut').click();
    await (await enterCard(app, total)).click();
    const order = await shopper.get(`/orders/${await orderShown(app)}`);
    await app.see('rewards.steps.afterDelivery', { days });

    await deliver(shop.staff, order);
    await app.go('rewards');
    const { promotion } = await shopper.get('/rewards');
    const date = app.format.formatShortDate(promotion.at);
    await app.see('rewards.progress.promotionOn', { tier, date });
    await entryCard(app, 'order', points, { orderNumber: order.number })
      .getByText(app.t('rewards.clearsIn', { time: app.t('common.days', { count: days }) }))
      .waitFor();

    // The app learns that seconds are left, and from there nobody touches it.
    const { now } = await shop.advanceDays(0);
    await shop.advanceDays((new Date(promotion.at) - new Date(now) - 4000) / DAY_MS);
    await app.tab('Home').dispatchEvent('click');
    await app.tab('Rewards').dispatchEvent('click');
    await app.see('rewards.rise.title', { tier });
    await closePopup(app, app.button('rewards.rise.close'));
    await seeTier(app, tier);
  }

  await climb({ price: '4900', total: '4800', points: 4800, days: 14, tier: 'guard' });
  await seeCleared(app, 5100);
  await climb({ price: '13400', total: '13400', points: 20_100, days: 7, tier: 'queen' });
  await seeCleared(app, 25_200);

  await app.button('rewards.shortcuts.Withdraw').click();
  await app.field('wallet.withdraw.amount').fill('60');
  await app.field('wallet.withdraw.iban').fill(IBAN);
  await app.field('wallet.withdraw.holder').fill('Test Holder');
  await app.button('wallet.withdraw.action').click();
  await app.button('wallet.withdraw.confirm.action').click();
  await app.page.getByText(app.t('wallet.withdraw.statuses.requested'), { exact: true }).waitFor();
  await app.button('common.back').click();
  await seeCleared(app, 19_200);
  await seeTier(app, 'queen');
});
