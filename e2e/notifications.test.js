import assert from 'node:assert/strict';
import { buy, deliver } from '../server/demo/driver.js';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { addProduct } from './harness/store.js';

inBothLanguages(
  'with no permission, a notification shows in the app, once',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper();
    const order = await buy(shopper, [[await addProduct(shop, '80.00')]]);
    const move = (status) => shop.staff.post(`/staff/orders/${order.id}/status`, { status });
    const facts = { orderNumber: order.number };
    await move('paid');

    const app = await open({ as: shopper, path: 'orders', permissions: [] });
    assert.notEqual(await app.page.evaluate(() => Notification.permission), 'granted');
    await app.page.waitForLoadState('networkidle');
    await app.see('orders.statuses.paid');
    assert.equal(await app.text('inbox.codes.order_paid.title', facts).count(), 0);

    await move('shipped');
    await app.see('inbox.codes.order_shipped.title', facts);
    await app.see('orders.statuses.shipped');
    await app.button('inbox.view').click();
    await app.see('orders.headline.shipped');
  },
);

inBothLanguages('the inbox marks what is new, and opens its subject', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const order = await deliver(shop.staff, await buy(shopper, [[await addProduct(shop, '200.00')]]));
  await shop.advanceDays(7);
  const [{ seq, entryId }] = (await shopper.get('/notifications')).items;
  await shopper.post('/notifications/read', { upToSeq: seq });
  const ticket = await shopper.post('/tickets', { topic: 'points', text: 'Where are they?' });
  await shop.staff.post(`/staff/tickets/${ticket.id}/messages`, { text: 'They have cleared.' });

  const app = await open({ as: shopper, path: 'account' });
  const marks = app.page.getByText(app.t('inbox.unread'), { exact: true });
  await Promise.all([
    app.page.waitForResponse('**/notifications/read'),
    app.page.getByRole('button', { name: `${app.t('inbox.title')}, 1` }).click(),
  ]);
  await eventually(() => marks.count(), 1);
  await app.screenshot('inbox');
  assert.equal(await marks.count(), 1, 'The mark stays while the inbox is open');
  assert.equal((await shopper.get('/notifications')).unread, 0);
  assert.deepEqual(await app.accessProblems(), []);

  for (const [code, facts, path] of [
    ['ticket_answered', {}, `tickets/${ticket.id}`],
    ['points_cleared', { points: 225 }, `points/${entryId}`],
    ['order_delivered', { orderNumber: order.number }, `orders/${order.id}`],
  ]) {
    await app.text(`inbox.codes.${code}.title`, facts).click();
    await app.page.waitForURL(`**/${path}`);
    await app.button('common.back').click();
  }
});

browserTest('an empty inbox says what will come', async ({ shop, open }) => {
  const app = await open({ as: await shop.newShopper({ afterLaunch: true }), path: 'inbox' });
  await app.see('inbox.emptyText');
});
