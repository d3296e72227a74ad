import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buy } from '../server/demo/driver.js';
import { signInByEmail } from './harness/api.js';
import { eventually } from './harness/eventually.js';
import { DEMO_CODE, browserTest, inBothLanguages, newPhone } from './harness/index.js';
import { addProduct } from './harness/store.js';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

const emailShopper = ({ origin }) => signInByEmail(origin, newEmail());

async function sendCodeTo(app, phone) {
  await app.text('account.phone.title').click();
  await app.field('onboarding.signIn.phone').fill(phone);
  await app.button('onboarding.signIn.send').click();
}

inBothLanguages(
  'a full profile earns its bonus, and its email is proved',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper({ afterLaunch: true });
    const email = newEmail();
    const app = await open({ as: shopper, path: 'account' });
    await app.button('account.profile.title').click();
    await app.see('account.profile.offer', { points: 300 });
    await app.field('account.profile.name').fill('Test Shopper');
    await app.field('account.profile.email').fill(` ${email.toUpperCase()}`);
    await app.see('account.profile.filled', { filled: 2, total: 4 });
    await app.field('account.profile.birthday').fill('1994-03-21');
    await app.field('account.profile.gender').selectOption('undisclosed');
    await app.button('common.save').click();
    await app.see('account.profile.earned', { points: 300 });
    assert.equal((await shopper.get('/rewards')).clearedPoints, 600);
    assert.deepEqual(await app.accessProblems(), []);
    await app.screenshot('profile');

    await app.button('account.email.confirm').click();
    await app.field('account.code').fill(DEMO_CODE);
    await app.see('account.email.proved');
    assert.equal((await shopper.get('/me')).provedEmail, email);
    await app.button('common.back').click();
    await app.seeText('Test Shopper');
    assert.equal(await app.text('account.staff').count(), 0);
    assert.deepEqual(await app.accessProblems(), []);
    await app.screenshot('account');
  },
);

inBothLanguages('an email account verifies a phone', async ({ shop, open }) => {
  const shopper = await emailShopper(shop);
  const phone = newPhone();
  const app = await open({ as: shopper, path: 'account' });
  await sendCodeTo(app, phone.replace('+971', '0'));
  await app.field('account.code').fill('000000');
  await app.see('errors.wrong_code');
  await app.field('account.code').fill('١٢٣٤٥٦');
  await app.see('account.phone.done');
  await app.text('account.phone.title').waitFor({ state: 'detached' });
  assert.equal((await shopper.get('/me')).phone, phone);
  assert.equal((await shopper.get('/rewards')).clearedPoints, 5300);
});

inBothLanguages('a number with an account offers sign-in to it', async ({ shop, open }) => {
  const owner = await shop.newShopper();
  await owner.patch('/me', { name: 'First Account' });
  await owner.post('/rewards/seen', { tier: owner.user.tier });
  const shopper = await emailShopper(shop);
  const app = await open({ as: shopper, path: 'account' });
  await sendCodeTo(app, owner.user.phone);
  await app.field('account.code').fill(DEMO_CODE);
  await app.see('account.phone.takenText', { email: shopper.user.email });
  await app.screenshot('phone-taken');
  await app.button('account.phone.switch').click();
  await app.tab('Account').click();
  await app.seeText('First Account');
  assert.equal((await signInByEmail(shop.origin, shopper.user.email)).user.id, owner.user.id);
});

inBothLanguages("a deleted account's number takes nothing back unasked", async ({ shop, open }) => {
  const deleted = await shop.newShopper();
  await deleted.delete('/me');
  const shopper = await emailShopper(shop);
  const app = await open({ as: shopper, path: 'account' });
  await sendCodeTo(app, deleted.user.phone);
  await app.field('account.code').fill(DEMO_CODE);
  await app.see('account.phone.reusedText', { points: 5100 });
  await app.screenshot('phone-reused');
  assert.equal((await shopper.get('/rewards')).clearedPoints, 5100);
  await app.button('account.phone.anyway').click();
  await app.see('account.phone.done');
  assert.equal((await shopper.get('/rewards')).clearedPoints, 0);
});

browserTest('Profile saves only what was changed, and shows a clash', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  await shopper.patch('/me', { birthday: '1990-01-15' });
  const app = await open({ as: shopper, path: 'account/profile' });
  await app.field('account.profile.gender').selectOption('female');
  await app.field('account.profile.name').fill('Noor');
  await shopper.patch('/me', { name: 'Huda', email: 'huda@example.com' });
  await app.button('common.save').click();
  await app.see('common.changedTo', { value: 'Huda' });
  await app.button('common.save').click();
  await app.see('common.saved');

  await app.field('account.profile.birthday').pressSequentially('04311990');
  await app.button('common.save').click();
  await app.see('errors.date_invalid');
  const { name, email, gender, birthday } = await shopper.get('/me');
  assert.deepEqual(
    [name, email, gender, birthday],
    ['Noor', 'huda@example.com', 'female', '1990-01-15'],
  );
});

browserTest('a shopper changes number', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const phone = newPhone();
  const app = await open({ as: shopper, path: 'account' });
  await app.button('account.signIn.title').click();
  await app.text('onboarding.signIn.phone').click();
  await app.field('account.phone.new').fill(phone);
  await app.button('onboarding.signIn.send').click();
  await app.field('account.code').fill(DEMO_CODE);
  await app.see('account.phone.moved');
  await app.seeText(app.format.formatPhone(phone));
  assert.equal((await shopper.get('/me')).phone, phone);
});

inBothLanguages('an account is deleted once nothing is open', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const order = await buy(shopper, [[await addProduct(shop, '80.00')]]);
  const app = await open({ as: shopper, path: 'account' });
  await app.button('account.deletion.title').click();
  await app.see('account.deletion.open.order');
  await app.see('account.deletion.worth', { amount: '53.00' });
  await eventually(() => app.button('account.deletion.action').isDisabled());
  await app.screenshot('delete-account');

  await shopper.post(`/orders/${order.id}/cancel`);
  await app.page.reload();
  await app.button('account.deletion.action').click();
  await app.button('account.deletion.confirm').click();
  await app.button('onboarding.start').waitFor();
  await app.see('account.deletion.done');
  await assert.rejects(shopper.get('/me'), /401/);
});

browserTest('switching language keeps the session and the cart', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const product = await addProduct(shop, '80.00');
  await shopper.put(`/cart/items/${product.id}`, { qty: 2 });
  const app = await open({ as: shopper, path: 'account' });
  await app.radio('common.languages.ar').click();
  await app.page.getByRole('tab', { name: 'السلة' }).click();
  await app.seeText(product.titleAr);
  assert.equal(await app.page.evaluate(() => document.dir), 'rtl');
});
