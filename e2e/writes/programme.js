import assert from 'node:assert/strict';
import { IBAN, advance, newQueen } from '../harness/rewards.js';
import { openConsole } from '../harness/staff.js';

const buttonIn = (app, scope, key) => scope.getByRole('button', { name: app.t(key), exact: true });

const named = async ({ staff }, name) =>
  (await staff.get('/staff/campaigns')).items.filter((campaign) => campaign.name === name);

const newName = () => `Eid ${crypto.randomUUID().slice(0, 8)}`;

/** The console, with a campaign that is far in the future and the sheet that `key` opens for it. */
async function askAboutCampaign(test, key) {
  const name = newName();
  const dates = { startsAt: '2098-01-01T00:00', endsAt: '2098-01-02T00:00' };
  await test.shop.staff.post('/staff/campaigns', { name, bonusMultiplier: 2, ...dates });
  const app = await openConsole(test, 'campaigns');
  await app.press(app.row(name), key);
  const changedOnce = async () => assert.equal((await named(test.shop, name))[0].version, 2);
  return { app, row: app.row(name), check: changedOnce };
}

export default [
  {
    route: 'POST /staff/campaigns',
    async arrange(test) {
      const name = newName();
      const app = await openConsole(test, 'campaigns');
      await app.button('staff.campaigns.create').click();
      await app.field('staff.nameEn').fill(name);
      await app.field('staff.campaigns.multiplier').fill('2');
      await app.field('staff.campaigns.starts').fill('2098-01-01T00:00');
      await app.field('staff.campaigns.ends').fill('2098-01-02T00:00');
      return {
        app,
        button: buttonIn(app, app.sheet, 'common.save'),
        told: () => app.row(name).waitFor(),
        check: async () => assert.equal((await named(test.shop, name)).length, 1),
      };
    },
  },
  {
    route: 'PUT /staff/campaigns/:id',
    async arrange(test) {
      const { app, row, check } = await askAboutCampaign(test, 'common.edit');
      await app.field('staff.campaigns.multiplier').fill('3');
      const shown = app.t('staff.campaigns.times', { bonusMultiplier: 3 });
      const button = buttonIn(app, app.sheet, 'common.save');
      return { app, button, told: () => row.getByText(shown).waitFor(), check };
    },
  },
  {
    route: 'POST /staff/campaigns/:id/end',
    async arrange(test) {
      const { app, row, check } = await askAboutCampaign(test, 'staff.campaigns.cancel');
      const button = buttonIn(app, app.sheet, 'staff.campaigns.cancel');
      const told = () => row.getByText(app.t('staff.statuses.called_off')).waitFor();
      return { app, button, told, check };
    },
  },
  {
    route: 'POST /staff/withdrawals/:id/status',
    async arrange(test) {
      const queen = await newQueen(test.shop);
      const withdrawal = await queen.post('/withdrawals', { iban: IBAN, amountAed: '60' });
      await advance(test.shop.staff, 'withdrawals', withdrawal, 'approved');
      const app = await openConsole(test, 'withdrawals');
      await app.page.getByRole('radio', { name: app.t('common.all') }).click();
      const row = app.row(app.format.formatPhone(queen.user.phone));
      await app.press(row, 'staff.steps.paid');
      return {
        app,
        button: buttonIn(app, app.sheet, 'staff.steps.paid'),
        told: () => row.getByText(app.t('staff.statuses.paid'), { exact: true }).waitFor(),
        check: async () => assert.equal((await queen.get('/withdrawals')).items[0].status, 'paid'),
      };
    },
  },
];
