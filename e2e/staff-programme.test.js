import assert from 'node:assert/strict';
import { inBothLanguages } from './harness/index.js';
import { IBAN, advance, entryCard, newQueen, receive } from './harness/rewards.js';
import { newRecords, openConsole } from './harness/staff.js';
import { addCategory, addProduct } from './harness/store.js';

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
  await app.field('staff.campaigns.dailyFrom').fill('٢٢:٠٠');
  await app.field('staff.campaigns.dailyUntil').fill('23:00');
  await app.page.getByRole('checkbox', { name: app.t('common.tiers.scout') }).click();
  await app.look('campaign');
  await app.page.getByRole('checkbox', { name: app.format.localised(category, 'name') }).click();
  await app.agree('common.save');
  const { endsAt, bonusMultiplier, categoryIds, tiers, dailyFrom } = await saved();
  assert.deepEqual(
    [endsAt, bonusMultiplier, categoryIds, tiers, dailyFrom],
    ['2099-02-28T20:00:00.000Z', 1.5, [category.id], ['scout'], '22:00'],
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

inBothLanguages('Campaigns: namesakes are told apart, and results are shown', async (test) => {
  const { shop, language } = test;
  const names = { nameEn: `Shoes ${language}`, nameAr: `أحذية ${language}` };
  const parents = [await addCategory(shop), await addCategory(shop)];
  const children = [];
  for (const { id: parentId } of parents)
    children.push(await shop.staff.post('/staff/categories', { ...names, parentId }));
  const name = `Shoe week ${language}`;
  const app = await openConsole(test, 'campaigns');
  await app.button('staff.campaigns.create').click();
  await app.field('staff.nameEn').fill(name);
  await app.field('staff.campaigns.multiplier').fill('2');
  const [child, parent] = [names, parents[1]].map((one) => app.format.localised(one, 'name'));
  await app.page.getByRole('checkbox', { name: `${child} (${parent})` }).click();
  await app.agree('common.save');

  const product = await addProduct(shop, '600.00', { categoryId: children[1].id });
  await receive(shop, await shop.newShopper(), [[product]]);
  await app.page.reload();
  for (const text of [`${child} (${parent})`, ...['500', '7.50'].map(app.format.formatAed)])
    await app.row(name).getByText(text).waitFor();
});

inBothLanguages(
  'Withdrawals: one waits for its date, and paying names the account',
  async (test) => {
    const { shop } = test;
    const asked = { iban: IBAN, accountHolder: 'Noor Saeed' };
    async function approve(shopper, amountAed) {
      const withdrawal = await shopper.post('/withdrawals', { ...asked, amountAed });
      return advance(shop.staff, 'withdrawals', withdrawal, 'approved');
    }
    const [early, queen] = [await shop.newShopper(), await newQueen(shop)];
    await receive(shop, early, [[await addProduct(shop, '13500.00')]]);
    await shop.advanceDays(7);
    const { payableAt } = await approve(early, '57');
    await approve(queen, '61');

    const app = await openConsole(test, 'withdrawals');
    await app.chip('approved');
    const rowOf = ({ user }) => app.row(app.format.formatPhone(user.phone));
    await rowOf(early)
      .getByText(app.t('staff.withdrawals.waits.return_window.title', { payableAt }))
      .waitFor();
    assert.equal(
      await rowOf(early)
        .getByRole('button', { name: app.t('staff.steps.paid') })
        .count(),
      0,
    );
    await app.look('withdrawals');
    await app.press(rowOf(queen), 'staff.steps.paid');
    for (const text of [
      app.format.formatPhone(queen.user.phone),
      'Noor Saeed',
      'AE07 0331 2345 6789 0123 456',
    ])
      await app.sheet.getByText(text).waitFor();
    await app.screenshot('staff-withdrawal-paid');
    await app.agree('staff.steps.paid');
    assert.equal((await queen.get('/withdrawals')).items[0].status, 'paid');
  },
);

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
  await app.search('shoppers', shopper.user.referralCode);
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
