import assert from 'node:assert/strict';
import { DAY_MS } from '../rules/time.js';
import { inBothLanguages } from './harness/index.js';
import { entryCard } from './harness/rewards.js';
import { newRecords, openConsole } from './harness/staff.js';
import { addCategory } from './harness/store.js';

inBothLanguages('Overview: what waits and what is owed, and the way to each tab', async (test) => {
  await newRecords(test.shop);
  const { clearedAed } = await test.shop.staff.get('/staff/programme');
  const { tickets } = await test.shop.staff.get('/staff/waiting');
  const app = await openConsole(test, '');
  await app.seeText(app.format.formatAed(clearedAed));
  await app.look('overview');
  await app.page.getByRole('button', { name: app.t('staff.menu') }).click();
  const tab = app.page.getByRole('tab', { name: app.t('staff.tabs.tickets') });
  await tab.getByText(String(tickets.open), { exact: true }).waitFor();
  await app.screenshot('staff-menu-phone');
  await tab.click();
  await app.page.waitForURL('**/staff/tickets');
});

inBothLanguages('Campaigns: create one in Dubai time, edit it and end it', async (test) => {
  const category = await addCategory(test.shop);
  const name = `Flash hour ${test.language}`;
  const saved = async () => (await test.shop.staff.get('/staff/campaigns')).items[0];
  const app = await openConsole(test, 'campaigns');
  await app.button('staff.campaigns.create').click();
  await app.field('staff.nameEn').fill(name);
  await app.field('staff.campaigns.multiplier').fill('١٫٥');
  await app.field('staff.campaigns.ends').fill('2099-03-01T00:00');
  await app.look('campaign');
  await app.page.getByRole('checkbox', { name: app.format.localised(category, 'name') }).click();
  await app.agree('common.save');
  const { endsAt, bonusMultiplier, categoryIds } = await saved();
  assert.deepEqual(
    [endsAt, bonusMultiplier, categoryIds],
    ['2099-02-28T20:00:00.000Z', 1.5, [category.id]],
  );
  await app.press(app.row(name), 'common.edit');
  await app.field('staff.campaigns.multiplier').fill('3');
  await app.agree('common.save');
  assert.equal((await saved()).bonusMultiplier, 3);
  await app.look('campaigns');
  await app.press(app.row(name), 'staff.campaigns.end');
  await app.agree('staff.campaigns.end');
  await app.row(name).getByText(app.t('staff.statuses.ended')).waitFor();
});

inBothLanguages('Campaigns: a colleague edited it first, and both edits stand', async (test) => {
  const { staff } = test.shop;
  const name = `Eid ${test.language}`;
  const form = {
    name,
    bonusMultiplier: 2,
    startsAt: '2098-01-01T00:00',
    endsAt: '2098-01-02T00:00',
  };
  const { id } = await staff.post('/staff/campaigns', form);
  const app = await openConsole(test, 'campaigns');
  await app.press(app.row(name), 'common.edit');
  await app.field('staff.nameAr').fill('عيد الفطر');
  await staff.put(`/staff/campaigns/${id}`, { ...form, bonusMultiplier: 4 });
  const saved = async () => {
    const [{ nameAr, bonusMultiplier }] = (await staff.get('/staff/campaigns')).items;
    return [nameAr, bonusMultiplier];
  };
  await app.press(app.sheet, 'common.save');
  await app.see('errors.campaign_changed');
  await app.screenshot('staff-campaign-changed');
  assert.deepEqual(await saved(), [null, 4]);
  await app.agree('common.save');
  assert.deepEqual(await saved(), ['عيد الفطر', 4]);
});

inBothLanguages('Shoppers: find one, grant points and take them back', async (test) => {
  const shopper = await test.shop.newShopper({ afterLaunch: true });
  const cleared = async () => (await shopper.get('/rewards')).clearedPoints;
  const app = await openConsole(test, 'shoppers');
  await app.look('shoppers');
  await app.field('staff.search.shoppers').fill(shopper.user.referralCode);
  await app.page.getByRole('article').nth(1).waitFor({ state: 'detached' });
  await app.row(app.format.formatPhone(shopper.user.phone)).getByRole('button').click();
  await app.button('staff.grants.grant').click();
  await app.field('staff.grants.points').fill('5001');
  await app.field('staff.grants.reason').fill('A late parcel');
  await app.press(app.sheet, 'staff.grants.grant');
  await app.see('errors.too_big', { limit: 5000 });
  await app.field('staff.grants.points').fill('750');
  await app.agree('staff.grants.grant');
  assert.equal(await cleared(), 1050);
  await app.look('shopper');
  await entryCard(app, 'staff_grant', 750).click();
  await app.button('staff.grants.takeBack').click();
  await app.field('staff.grants.reason').fill('The wrong shopper');
  await app.agree('staff.grants.takeBack');
  await app.button('staff.grants.takeBack').waitFor({ state: 'detached' });
  assert.equal(await cleared(), 300);
});

inBothLanguages('Settings: the fee, the launch period and the clock', async (test) => {
  const fee = test.language === 'en' ? '12.50' : '14.00';
  const before = await test.shop.api.get('/shop');
  const app = await openConsole(test, 'settings');
  await app.button('staff.settings.fee.change').click();
  await app.field('staff.settings.fee.label').fill(fee);
  await app.agree('common.save');
  await app.button('staff.campaigns.end').click();
  await app.agree('staff.campaigns.end');
  await app.see('staff.settings.launch.none');
  await app.button('staff.settings.launch.change').click();
  await app.field('staff.campaigns.ends').fill('2099-01-01T00:00');
  await app.agree('common.save');
  await app.button('staff.settings.clock.advance').click();
  await app.agree('staff.settings.clock.advance');
  const { now: movedTo } = await test.shop.api.get('/shop');
  await app.seeText(app.t('staff.settings.clock.moved', { now: movedTo }).split(/[,،]/)[0]);
  await app.look('settings');
  const { deliveryFeeAed, launchPeriodEndsAt, now } = await test.shop.api.get('/shop');
  assert.deepEqual([deliveryFeeAed, launchPeriodEndsAt], [fee, '2098-12-31T20:00:00.000Z']);
  assert.equal(Math.round((new Date(now) - new Date(before.now)) / DAY_MS), 7);
});

inBothLanguages('Log: who did what', async (test) => {
  const { staff } = test.shop;
  const { delivered, product, withdrawal } = await newRecords(test.shop);
  await staff.patch(`/staff/products/${product.id}`, { stock: 60, stockSeen: 46, priceAed: '99' });
  await staff.post(`/staff/withdrawals/${withdrawal.id}/status`, {
    status: 'rejected',
    note: 'Wrong name',
  });
  const app = await openConsole(test, 'log');
  const status = app.t('staff.statuses.delivered');
  await app
    .row(app.t('staff.log.actions.order_status', { number: delivered.number, status }))
    .getByText(app.format.formatPhone(staff.user.phone))
    .waitFor();
  await app.see('staff.log.stock', { before: 46, after: 60 });
  await app.seeText('Wrong name');
  await app.look('log');
});
