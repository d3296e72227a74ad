import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { monthPeriod, monthsAfter } from '../rules/months.js';
import { dubaiMonth } from '../rules/time.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { entryCard, grant, seeTier } from './harness/rewards.js';
import { openConsole } from './harness/staff.js';

const guardFrom = (fromPoints) => ({ tiers: { guard: { fromPoints } } });

inBothLanguages(
  'a draft is tried and published, and promotes a Scout whose app is open',
  async (test) => {
    const { shop, open, language } = test;
    const threshold = language === 'en' ? 3_000 : 2_000;
    const scout = await shop.newShopper({ afterLaunch: true });
    await grant(shop, scout, threshold);
    await scout.post('/rewards/seen', { tier: 'scout' });
    const phone = await open({ as: scout, path: 'rewards', news: true });
    await seeTier(phone, 'scout');

    const app = await openConsole(test, 'terms', 'wide');
    const field = app.field('staff.terms.fields.fromPoints');
    await field.fill('30000');
    await app.see('errors.threshold_not_rising');
    await app.button('staff.terms.publish').waitFor({ state: 'detached' });
    await field.fill(language === 'en' ? '3,000' : '٢٠٠٠');
    const { actual, draft } = await shop.staff.post('/staff/terms/replay', guardFrom(threshold));
    assert.ok(draft.members.guard > actual.members.guard);
    const guards = app.page.getByRole('group', { name: app.t('common.tiers.guard') });
    await guards.getByText(String(draft.members.guard), { exact: true }).waitFor();
    await guards.getByText(app.t('staff.replay.was', { figure: actual.members.guard })).waitFor();
    await app.see('staff.replay.threshold.draft', { tier: 'guard', points: threshold });
    await app.look('terms');
    assert.equal((await scout.get('/rewards')).tier, 'scout');

    await app.button('staff.terms.publish').click();
    await app.sheet.getByText(app.format.formatNumber(threshold)).waitFor();
    await app.agree('staff.terms.publish');
    await app
      .row(app.t('staff.terms.statuses.in_force'))
      .getByText(app.format.formatNumber(threshold))
      .waitFor();
    await app.see('staff.terms.same');

    await phone.page.getByTestId('close-news').click();
    await seeTier(phone, 'guard');
  },
);

browserTest(
  'terms for a later date are listed with their publisher, and withdrawn',
  async (test) => {
    const { shop } = test;
    const app = await openConsole(test, 'terms');
    await app.radio('staff.terms.sections.bonuses').click();
    await app.field('staff.kinds.review').fill('80');
    await app.page.reload();
    await app.button('staff.terms.publish').click();
    await app.radio('staff.terms.later').click();
    await app.sheet.getByRole('textbox').fill('2099-03-01T09:00');
    await app.agree('staff.terms.publish');
    const row = app.row(app.t('staff.terms.statuses.scheduled'));
    await row.getByText(app.format.formatPhone(shop.staff.user.phone)).waitFor();
    const [coming] = (await shop.api.get('/shop')).comingTerms;
    assert.deepEqual([coming.startsAt, coming.bonuses.review], ['2099-03-01T05:00:00.000Z', 80]);
    await app.press(row, 'staff.terms.withdraw');
    await app.agree('staff.terms.withdraw');
    await row.waitFor({ state: 'detached' });
    assert.deepEqual((await shop.api.get('/shop')).comingTerms, []);
  },
);

inBothLanguages("last month's statement is read, and its orders downloaded", async (test) => {
  const { shop } = test;
  const { from } = monthPeriod(monthsAfter(dubaiMonth((await shop.api.get('/shop')).now), -1));
  const { net, sales } = await shop.staff.get(`/staff/statement?from=${from.toISOString()}`);
  const app = await openConsole(test, 'statement');
  await app.see('staff.statement.running');
  await app.button('staff.statement.earlier').click();
  await app.see('staff.statement.ended');
  await app.seeText(app.format.formatAed(net.totalAed));
  await app.look('statement');
  const download = app.page.waitForEvent('download');
  await app.button('staff.statement.files.orders').click();
  const rows = parse(await readFile(await (await download).path()), { columns: true, bom: true });
  assert.ok(sales.count > 0);
  assert.equal(rows.length, sales.count);
});

inBothLanguages('a listed account is opened, loses a bonus and is suspended', async (test) => {
  const { shop, language } = test;
  const { items } = await shop.staff.get('/staff/watch-list');
  const { accounts, accountCount: figure } = items.find((found) => found.accounts[0].name);
  const { id, name } = accounts[language === 'en' ? 0 : 1];
  const app = await openConsole(test, 'watch');
  await app.see('staff.watch.reasons.shared_address', { figure });
  await app.look('watch');
  await app.page.getByRole('button', { name }).click();

  await app.button('staff.suspension.suspend').click();
  await app.field('staff.grants.reason').fill('Several accounts');
  await app.agree('staff.suspension.suspend');
  await app.seeText('Several accounts');
  await app.look('suspended');
  await entryCard(app, 'signup', 5_000).click();
  await app.button('staff.grants.takeBack').click();
  await app.field('staff.grants.reason').fill('One bonus for each person');
  await app.agree('staff.grants.takeBack');
  const { tier, suspension } = await shop.staff.get(`/staff/shoppers/${id}`);
  assert.deepEqual([tier, suspension.reason], ['scout', 'Several accounts']);
});
