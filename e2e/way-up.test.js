import assert from 'node:assert/strict';
import { SUGGESTED_MILESTONES } from '../server/rewards/terms.js';
import { DEMO_CODE, apiClient, newPhone } from './harness/api.js';
import { inBothLanguages } from './harness/index.js';
import { deliver, refund, seeTier } from './harness/rewards.js';
import { addAddress, addProduct, orderShown, payMethod } from './harness/store.js';

const closePopup = ({ page }) =>
  Promise.all([page.waitForResponse('**/rewards/seen'), page.getByTestId('close-news').click()]);

/** Waits until Home leads with this step. */
async function seeNextStep(app, key, values) {
  await app.tab('Home').click();
  await app.page
    .getByTestId('next-step')
    .filter({ visible: true, hasText: app.t(`rewards.way.${key}`, values) })
    .waitFor();
}

/** Opens a friend's link, looks around as a guest, and signs up to add `product` to the cart. */
async function arrive({ shop, open }, friend, product) {
  const app = await open({ path: `?ref=${friend.user.referralCode}`, news: true });
  await app.button('onboarding.lookAround').click();
  await app.see('rewards.guest.gift.title', { points: 300 });
  await app.text('rewards.guest.gift.title', { points: 300 }).click();
  await app.see('rewards.guest.startsHere');
  await app.go(`products/${product.id}`);
  await app.page.getByRole('button', { name: app.t('shop.add') }).click();

  await app.field('onboarding.signIn.phone').fill(newPhone());
  await app.button('onboarding.signIn.send').click();
  const reply = app.page.waitForResponse('**/auth/otp/verify');
  await app.field('onboarding.code.label').fill(DEMO_CODE);
  const { token, user } = await (await reply).json();
  await app.see('rewards.welcome.starts', { tier: 'scout' });
  await app.see('rewards.referral.linked', { points: 500 });
  await closePopup(app);
  return { app, scout: { ...apiClient(shop.origin, token), user } };
}

inBothLanguages("a Scout goes from a friend's link, by every milestone, to Guard", async (test) => {
  const { shop } = test;
  await shop.staff.patch('/staff/settings', { launchPeriodEndsAt: '2020-01-01T00:00:00Z' });
  await shop.staff.post('/staff/terms', { milestones: SUGGESTED_MILESTONES });
  const friend = await shop.newShopper();
  const dallah = await addProduct(shop, '200');
  const cups = await addProduct(shop, '130', { titleEn: 'Coffee cups', titleAr: 'فناجين قهوة' });
  const { app, scout } = await arrive(test, friend, dallah);
  await addAddress(scout);
  await app.go('');
  await seeNextStep(app, 'firstOrder.discounted.title', { percent: 25 });

  async function checkOut(inCart) {
    await app.tab('Cart').click();
    await inCart?.();
    await app.button('checkout.cart.checkOut').click();
    await payMethod(app, 'cod').click();
    await app.button('checkout.place').click();
    return scout.get(`/orders/${await orderShown(app)}`);
  }

  async function buyAgain(inCart) {
    const title = app.format.localised(dallah, 'title');
    await app.button('rewards.buyAgain.add', { title }).click();
    await app.see('checkout.add.all');
    return checkOut(inCart);
  }

  /** Delivers the order on screen, which says what it reaches before and after. */
  async function receive(order, milestone) {
    await app.see(`rewards.way.order.${milestone ? 'reaches' : 'willCount'}.title`, milestone);
    await deliver(shop.staff, order);
    await app.page.reload();
    if (milestone) {
      await app.see('rewards.milestone.title', milestone);
      await closePopup(app);
    }
    await app.see(`rewards.way.order.${milestone ? 'reached' : 'counted'}.title`, milestone);
    await shop.advanceDays(2);
    await app.button('common.back').click();
  }

  const [second, third, fifth, eighth] = SUGGESTED_MILESTONES;
  const seeMilestone = ({ points }, count) => seeNextStep(app, 'milestone.next', { points, count });

  await receive(await checkOut());
  await seeMilestone(second, 1);
  const name = app.t('checkout.points.use', { points: 300, amount: 3 });
  const withPoints = await buyAgain(() => app.page.getByRole('switch', { name }).click());
  assert.deepEqual([withPoints.total, withPoints.points], ['197.00', 197]);
  await receive(withPoints, second);

  await seeMilestone(third, 1);
  await scout.put(`/cart/items/${cups.id}`, { qty: 1 });
  const returned = await checkOut();
  await receive(returned, third);
  await app.go(`orders/${returned.id}/return`);
  await app.field('orders.returns.reason').fill('One is chipped');
  await app.page.getByRole('radio', { name: app.t('orders.returns.choices.wallet') }).click();
  await app.seeText(app.format.formatPoints(third.points));
  await app.button('orders.returns.send').click();
  await app.see('orders.returns.next.requested');
  await refund(shop.staff, (await scout.get(`/orders/${returned.id}`)).returns[0]);
  await app.go('');

  for (const [next, ordersLeft] of [
    [third, 1],
    [fifth, 2],
    [fifth, 1],
    [eighth, 3],
    [eighth, 2],
    [eighth, 1],
  ]) {
    // Three orders away is too far to lead, so the points that clear next do.
    if (ordersLeft > 2) {
      const { steps } = await scout.get('/rewards/way-up');
      await seeNextStep(app, 'clearing.dated.title', { ...steps.find(({ at }) => at) });
    } else {
      await seeMilestone(next, ordersLeft);
    }
    if (next === fifth) {
      const { pace } = await scout.get('/rewards/way-up');
      await app.tab('Rewards').click();
      await app.see('rewards.way.pace.short', { ...pace, tier: 'guard' });
      await app.tab('Home').click();
    }
    await receive(await buyAgain(), ordersLeft === 1 ? next : undefined);
  }

  const { promotion } = await scout.get('/rewards');
  await seeNextStep(app, 'tier.dated', promotion);
  await shop.advanceDays(14);
  await app.go('rewards');
  await app.see('rewards.rise.title', { tier: 'guard' });
  await closePopup(app);
  await seeTier(app, 'guard');

  // 300 for joining, 3,300 for milestones and 1,547 for orders; 50 AED off; 8 deliveries at 10.
  assert.equal((await scout.get('/rewards')).lifetimePoints, 5_147);
  await app.seeText(app.format.formatAed(51.47 + 50 + 80));
  await app.text('rewards.gains.welcomeDiscount.label').click();
  await app.see('rewards.gains.welcomeDiscount.text');
  assert.equal((await friend.get('/points?type=referral')).items[0].points, 500);
  assert.deepEqual(await app.accessProblems(), []);
});
