import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { signInByEmail } from '../harness/api.js';
import { DEMO_CODE, newPhone } from '../harness/index.js';
import { openConsole } from '../harness/staff.js';

const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

const meHas = (shopper, field, value) => async () =>
  assert.equal((await shopper.get('/me'))[field], value);

const typeCode = (app, label) => ({ app, act: () => app.field(label).fill(DEMO_CODE) });

/** Stops at the question that `action`, a part of `account.signIn`, asks. */
async function asked(open, shopper, action) {
  const app = await open({ as: shopper, path: 'account/sign-in' });
  const name = app.t(`account.signIn.${action}.action`);
  await app.page.getByRole('button', { name }).click();
  const button = app.page.getByRole('dialog').getByRole('button', { name, exact: true });
  return { app, button, told: () => app.see(`account.signIn.${action}.done`) };
}

async function atSignIn(open, method, recipient) {
  const app = await open({ path: 'sign-in' });
  if (method === 'email') await app.button('onboarding.signIn.use.email').click();
  await app.field(`onboarding.signIn.${method}`).fill(recipient);
  return app;
}

const signingUp = (route, method, newRecipient) => ({
  route,
  repeatable: true,
  async arrange({ open }) {
    const app = await atSignIn(open, method, newRecipient());
    await app.button('onboarding.signIn.send').click();
    await app.field('onboarding.code.label').waitFor();
    const told = () => app.tab('Account').waitFor();
    const check = async () => assert.equal(await app.text('errors.code_expired').count(), 0);
    return { ...typeCode(app, 'onboarding.code.label'), told, check };
  },
});

/** An email account that has been sent a code for `phone`. */
async function verifying({ shop, open }, phone) {
  const shopper = await signInByEmail(shop.origin, newEmail());
  const app = await open({ as: shopper, path: 'account/phone' });
  await app.field('onboarding.signIn.phone').fill(phone);
  await app.button('onboarding.signIn.send').click();
  await app.field('account.code').waitFor();
  return { shopper, app };
}

export const untried = {
  'POST /auth/sign-out': 'The device forgets its token without waiting for a reply.',
};

export default [
  {
    route: 'POST /auth/otp/request',
    repeatable: true,
    async arrange({ open }) {
      const app = await atSignIn(open, 'phone', newPhone());
      return {
        app,
        button: app.button('onboarding.signIn.send'),
        told: () => app.see('onboarding.code.title'),
        async check() {
          await app.field('onboarding.code.label').fill(DEMO_CODE);
          await app.tab('Account').waitFor();
        },
      };
    },
  },
  signingUp('POST /auth/otp/verify', 'phone', newPhone),
  signingUp('POST /auth/email', 'email', newEmail),
  {
    route: 'POST /auth/sign-out-others',
    async arrange({ shop, open }) {
      const lost = await shop.newShopper();
      const kept = await shop.newShopper({ phone: lost.user.phone });
      const check = () => assert.rejects(lost.get('/me'), /401/);
      return { ...(await asked(open, kept, 'others')), check };
    },
  },
  {
    route: 'PATCH /me',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, path: 'account/profile' });
      await app.field('account.profile.name').fill('Huda');
      return {
        app,
        button: app.button('common.save'),
        told: () => app.see('common.saved'),
        check: meHas(shopper, 'name', 'Huda'),
      };
    },
  },
  {
    route: 'POST /me/phone',
    async arrange(test) {
      const phone = newPhone();
      const { shopper, app } = await verifying(test, phone);
      const told = () => app.see('account.phone.done');
      return { ...typeCode(app, 'account.code'), told, check: meHas(shopper, 'phone', phone) };
    },
  },
  {
    route: 'POST /me/switch',
    repeatable: true,
    async arrange(test) {
      const { user } = await test.shop.newShopper();
      const { shopper, app } = await verifying(test, user.phone);
      await app.field('account.code').fill(DEMO_CODE);
      await app.button('account.phone.switch').waitFor();
      return {
        app,
        button: app.button('account.phone.switch'),
        told: () => app.tab('Home').waitFor(),
        check: meHas(shopper, 'id', user.id),
      };
    },
  },
  {
    route: 'POST /me/email',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const { email } = await shopper.patch('/me', { email: newEmail() });
      const app = await open({ as: shopper, path: 'account/profile' });
      await app.button('account.email.confirm').click();
      await app.field('account.code').waitFor();
      return {
        ...typeCode(app, 'account.code'),
        told: () => app.see('account.email.proved'),
        check: meHas(shopper, 'provedEmail', email),
      };
    },
  },
  {
    route: 'DELETE /me/email',
    async arrange({ shop, open }) {
      const shopper = await signInByEmail(shop.origin, newEmail());
      const phone = newPhone();
      await shop.api.post('/auth/otp/request', { phone });
      await shopper.post('/me/phone', { phone, code: DEMO_CODE });
      const check = meHas(shopper, 'provedEmail', null);
      return { ...(await asked(open, shopper, 'email')), check };
    },
  },
  {
    route: 'POST /staff/shoppers/:id/phone',
    async arrange(test) {
      const { user } = await test.shop.newShopper();
      const phone = newPhone();
      const app = await openConsole(test, `shoppers/${user.id}`);
      await app.button('staff.movePhone.action').click();
      await app.field('account.phone.new').fill(phone);
      await app.field('staff.movePhone.reason').fill('Lost, and knew the last order');
      return {
        app,
        button: app.sheet.getByRole('button', { name: app.t('staff.movePhone.action') }),
        told: () => app.see('staff.movePhone.done'),
        check: async () => assert.equal((await test.shop.newShopper({ phone })).user.id, user.id),
      };
    },
  },
  {
    route: 'DELETE /me',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({ as: shopper, path: 'account/delete' });
      await app.button('account.deletion.action').click();
      const done = app.text('account.deletion.done').or(app.page.getByTestId('write-done'));
      return {
        app,
        button: app.button('account.deletion.confirm'),
        told: () => done.waitFor(),
        async check() {
          await assert.rejects(shopper.get('/me'), /401/);
          assert.equal(await app.text('errors.not_signed_in').count(), 0);
        },
      };
    },
  },
];
