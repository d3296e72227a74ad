import assert from 'node:assert/strict';
import { eventually } from './harness/eventually.js';
import { DEMO_CODE, browserTest, inBothLanguages, newPhone } from './harness/index.js';

const ARABIC_CODE = '١٢٣٤٥٦';

async function askForCode(app, phone = newPhone()) {
  await app.field('onboarding.signIn.phone').fill(phone);
  await app.button('onboarding.signIn.send').click();
}

const signedIn = (app) => app.page.waitForURL(/\/app\/?$/);

inBothLanguages('a shopper signs up past a bad number and a wrong code', async ({ open }) => {
  const app = await open();
  await app.see('onboarding.compare.title');
  assert.deepEqual(await app.accessProblems(), []);
  await app.button('onboarding.start').click();
  await app.see('onboarding.gift.title', { points: 5300 });

  await askForCode(app, '04 123 4567');
  await app.see('errors.phone_invalid');
  assert.deepEqual(await app.accessProblems(), []);
  await askForCode(
    app,
    newPhone()
      .replace('+971', '٠')
      .replace(/(\d{2})/, '$1 '),
  );

  await app.field('onboarding.code.label').fill('000000');
  await app.see('errors.wrong_code');
  assert.deepEqual(await app.accessProblems(), []);
  await app.field('onboarding.code.label').fill(ARABIC_CODE);
  await signedIn(app);

  await app.page.reload();
  await app.tab('Home').waitFor();
});

inBothLanguages('an unknown referral code can be corrected', async ({ shop, open }) => {
  const { user: friend } = await shop.newShopper();
  const app = await open({ path: 'sign-in' });
  await app.button('onboarding.referral.ask').click();
  await app.field('onboarding.referral.label').fill('NOBODY');
  await askForCode(app);
  await app.field('onboarding.code.label').fill(DEMO_CODE);
  await app.see('errors.referral_unknown');

  await app.field('onboarding.referral.label').fill(friend.referralCode.toLowerCase());
  const reply = app.page.waitForResponse('**/auth/otp/verify');
  await app.button('onboarding.code.verify').click();
  assert.equal((await (await reply).json()).user.referredBy, friend.id);
});

browserTest('choosing Arabic turns the page, and is remembered', async ({ open }) => {
  const app = await open();
  await app.radio('common.languages.ar').click();
  await app.seeText('ابدأ الآن');
  await app.page.reload();
  await app.seeText('ابدأ الآن');
  await eventually(() => app.page.getAttribute('html', 'dir'), 'rtl');
});

browserTest('a shopper signs in by email', async ({ open }) => {
  const app = await open({ path: 'sign-in' });
  await app.button('onboarding.signIn.use.email').click();
  await app.field('onboarding.signIn.email').fill(' Shopper@Example.com');
  await app.button('onboarding.signIn.send').click();
  await app.see('onboarding.code.sentTo', { recipient: 'shopper@example.com' });
  await app.field('onboarding.code.label').fill(DEMO_CODE);
  await signedIn(app);
});

browserTest('the demo signs up as if after the launch period', async ({ open }) => {
  const shopper = await (await open()).signUp({ afterLaunch: true });
  const { tier, clearedPoints } = await shopper.get('/rewards');
  assert.deepEqual({ tier, clearedPoints }, { tier: 'scout', clearedPoints: 300 });
});

browserTest('a demo account opens with one tap', async ({ open }) => {
  const app = await open({ path: 'sign-in' });
  await app.text('onboarding.demo.queen.title').click();
  await signedIn(app);
});

browserTest('a silent server times out, and the retry goes through', async ({ open }) => {
  const app = await open({ path: 'sign-in' });
  await app.page.route('**/auth/otp/request', () => {}, { times: 1 });
  await askForCode(app);
  await app.page.locator('[aria-busy=true]').waitFor();
  await app.see('errors.write_unknown');
  await app.button('common.retry').click();
  await app.see('onboarding.code.title');
});

browserTest("a new device follows the account's language", async ({ shop, open }) => {
  const { user } = await shop.newShopper({ locale: 'ar' });
  const app = await open({ path: 'sign-in' });
  await askForCode(app, user.phone);
  await app.field('onboarding.code.label').fill(DEMO_CODE);
  await app.page.locator('html[dir=rtl]').waitFor();
});

browserTest("a language chosen before signing in becomes the account's", async (test) => {
  const shopper = await test.shop.newShopper({ locale: 'ar' });
  const app = await test.open();
  await app.radio('common.languages.en').click();
  const saved = app.page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await app.signUp({ phone: shopper.user.phone });
  await saved;
  assert.equal((await shopper.get('/me')).locale, 'en');
  await eventually(() => app.page.getAttribute('html', 'dir'), 'ltr');
});

browserTest('a refused token returns to Onboarding', async ({ open }) => {
  const app = await open({ as: { token: 'ended' } });
  await app.see('onboarding.start');
  await app.see('errors.not_signed_in');
  await app.screenshot('session-ended');
});

browserTest('Arabic-Indic digits are shown in the order typed', async ({ open }) => {
  const app = await open({ language: 'ar' });
  await app.button('onboarding.start').click();
  const phone = app.field('onboarding.signIn.phone');
  await phone.pressSequentially('٠٥٢ ٧٠٠ ١٢٣٤');
  await eventually(() => phone.inputValue(), '052 700 1234');
});
