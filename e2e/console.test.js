import assert from 'node:assert/strict';
import { DAY_MS } from '../rules/time.js';
import { buy } from '../server/demo/driver.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { newRecords, openConsole } from './harness/staff.js';
import { addProduct } from './harness/store.js';

browserTest('a shopper is kept out of the console', async ({ shop, open }) => {
  const app = await open({ as: await shop.newShopper(), path: 'staff/orders' });
  await app.see('staff.staffOnly');
});

browserTest('Back returns to the tab before, and the menu leads out', async (test) => {
  const app = await openConsole(test, 'tickets', 'wide');
  const heading = (tab) =>
    app.page.getByRole('heading', { name: app.t(`staff.tabs.${tab}`), exact: true });
  for (const tab of ['settings', 'log']) {
    const name = app.t(`staff.tabs.${tab}`);
    // In one go, so that no scroll event comes between the scroll and the click.
    const clickedAt = await app.page.getByRole('tab', { name }).evaluate((row) => {
      row.scrollIntoView({ block: 'nearest' });
      const { y } = row.getBoundingClientRect();
      row.click();
      return y;
    });
    await heading(tab).waitFor();
    const { y } = await app.page.getByRole('tab', { name, selected: true }).boundingBox();
    assert.equal(y, clickedAt, 'The menu stays where it was scrolled to');
  }
  await app.page.goBack();
  await heading('settings').waitFor();
  await app.button('common.back').click();
  await heading('tickets').waitFor();
  await app.button('staff.toShop').click();
  await app.tab('Home').waitFor();
});

browserTest('the row that slides under the pointer takes no second click', async (test) => {
  const product = await addProduct(test.shop, '80.00');
  const shopper = await test.shop.newShopper();
  for (let orders = 0; orders < 2; orders++) await buy(shopper, [[product]]);
  const placed = async () => (await test.shop.staff.get('/staff/waiting')).orders.placed;
  const before = await placed();
  const app = await openConsole(test, 'orders', 'wide');
  const first = app.button('staff.steps.paid').first();
  await first.click({ trial: true });
  await first.evaluate(async (button) => {
    const { x, y } = button.getBoundingClientRect();
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 750));
    document
      .elementFromPoint(x + 20, y + 20)
      .closest('button')
      ?.click();
  });
  await app.seeText(`: ${app.t('staff.statuses.paid')}`);
  await first.click({ trial: true });
  assert.equal(await placed(), before - 1);
});

inBothLanguages('Applications: decline one, with the reason', async (test) => {
  const { shopper, application } = await newRecords(test.shop);
  const app = await openConsole(test, 'applications');
  await app.look('applications');
  await app.press(app.row(application.company), 'staff.steps.declined');
  await app.field('staff.note.reason').fill('The licence has expired');
  await app.agree('staff.steps.declined');
  const [{ status, staffNote }] = (await shopper.get('/seller-applications')).items;
  assert.deepEqual([status, staffNote], ['declined', 'The licence has expired']);
});

inBothLanguages('Support: answer a ticket, and close it', async (test) => {
  const { shopper, ticket } = await newRecords(test.shop);
  const app = await openConsole(test, 'tickets');
  await app.look('tickets');
  await app
    .row(app.t('staff.tickets.number', { number: ticket.number }))
    .getByRole('button')
    .click();
  await app.field('support.message').fill('It arrives today.');
  await app.button('support.send').click();
  await app.page.getByRole('listitem').getByText('It arrives today.').waitFor();
  await app.look('ticket');
  await app.button('staff.steps.closed').click();
  await app.see('staff.tickets.closed');
  const { status, messages } = await shopper.get(`/tickets/${ticket.id}`);
  assert.deepEqual([status, messages.at(-1).text], ['closed', 'It arrives today.']);
});

inBothLanguages('Settings: the fee, the launch period and the clock', async (test) => {
  const fee = test.language === 'en' ? '12.50' : '14.00';
  const before = await test.shop.api.get('/shop');
  const app = await openConsole(test, 'settings');
  await app.button('staff.settings.fee.change').click();
  await app.field('staff.settings.fields.deliveryFeeAed').fill(fee);
  await test.shop.staff.patch('/staff/settings', { deliveryFeeAed: '7' });
  await app.press(app.sheet, 'common.save');
  await app.see('common.changedTo', { value: '7.00' });
  await app.screenshot('staff-edit-conflict');
  await app.agree('common.save');

  await app.button('staff.campaigns.end').click();
  await app.agree('staff.campaigns.end');
  await app.see('staff.settings.launch.none');
  await app.button('staff.settings.launch.change').click();
  await app.press(app.sheet, 'common.save');
  await app.see('errors.required');
  await app.field('staff.campaigns.ends').fill('2020-01-01T00:00');
  await app.see('errors.launch_end_past');
  await app.field('staff.campaigns.ends').fill('2099-01-01T00:00');
  await app.agree('common.save');

  await app.button('staff.settings.clock.advance').click();
  await app.agree('staff.settings.clock.advance');
  const { deliveryFeeAed, launchPeriodEndsAt, now } = await test.shop.api.get('/shop');
  await app.seeText(app.t('staff.settings.clock.moved', { now }).split(/[,،]/)[0]);
  await app.look('settings');
  assert.deepEqual([deliveryFeeAed, launchPeriodEndsAt], [fee, '2098-12-31T20:00:00.000Z']);
  assert.equal(Math.round((new Date(now) - new Date(before.now)) / DAY_MS), 7);
});

inBothLanguages(
  'Pages: a draft outlives a reload, and a guest reads what is published',
  async (test) => {
    const field = `staff.pages.${test.language === 'en' ? 'textEn' : 'textAr'}`;
    const app = await openConsole(test, 'pages');
    await app.button('common.edit').first().click();
    await app.field(field).fill('# Fair play\n- One account each');
    await app.page.reload();
    await app.button('common.edit').first().click();
    await app.agree('staff.pages.publish');

    const guest = await test.open({ path: 'pages/terms' });
    const heading = guest.page.getByRole('heading', { name: 'Fair play' });
    await heading.waitFor();
    await guest.page.goto(`${test.shop.origin}/pages/terms?lang=${test.language}`);
    await heading.waitFor();
    await guest.page
      .getByRole('link', { name: guest.t('support.pages.titles.delete-account') })
      .click();
    await guest.page.waitForURL(/delete-account/);
    assert.deepEqual(await guest.accessProblems(), []);
    await guest.screenshot('public-page');
  },
);

inBothLanguages('Log: who did what', async (test) => {
  const { staff } = test.shop;
  const { delivered, product, withdrawal } = await newRecords(test.shop);
  await staff.patch(`/staff/products/${product.id}`, { priceAed: '99' });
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
  await app.see('staff.log.price', { price: '99.00' });
  await app.seeText('Wrong name');
  await app.look('log');
});
