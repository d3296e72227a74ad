import assert from 'node:assert/strict';
import { advance, buy } from '../server/demo/driver.js';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { attachPhoto, seePrivatePhoto } from './harness/photos.js';
import { addCategory, addProduct } from './harness/store.js';

inBothLanguages('a ticket is opened from an order, answered and closed', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const order = await buy(shopper, [[await addProduct(shop, '80.00')]]);
  const app = await open({ as: shopper, path: `orders/${order.id}` });
  await app.button('orders.help').click();
  await app.radio('support.topics.delivery').click();
  await app.field('support.message').fill('Can it come after 6 pm? <b>Gate 2</b>');
  await attachPhoto(app);
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('new-ticket');
  await app.button('support.send').click();
  await app.see('support.waiting');
  await app.seeText('<b>Gate 2</b>');
  await seePrivatePhoto(app);

  const [{ id, number, topic, orderId }] = (await shopper.get('/tickets')).items;
  assert.deepEqual([topic, orderId], ['delivery', order.id]);
  await shop.staff.post(`/staff/tickets/${id}/messages`, { text: 'أكيد، سنوصله بعد السادسة.' });
  await app.go('support');
  await app.see('support.statuses.answered');
  await app.screenshot('tickets');
  await app.text('support.number', { number }).click();

  await app.field('support.message').fill('Thank you!');
  await app.page.route('**/messages', (route) => route.abort(), { times: 1 });
  await app.button('support.send').click();
  await app.see('errors.write_not_done');
  assert.equal(await app.field('support.message').inputValue(), 'Thank you!');
  await app.button('support.send').click();
  await app.see('support.waiting');
  await eventually(() => app.field('support.message').inputValue(), '');
  assert.equal((await shopper.get(`/tickets/${id}`)).messages.length, 3);
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('ticket');

  await shop.staff.post(`/staff/tickets/${id}/status`, { status: 'closed' });
  await app.page.reload();
  await app.see('support.closed');
  assert.equal(await app.field('support.message').count(), 0);
});

browserTest('a draft outlives the closing of its ticket', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const { id } = await shopper.post('/tickets', { topic: 'other', text: 'Hello' });
  const app = await open({ as: shopper, path: `support/tickets/${id}` });
  await app.field('support.message').fill('One more thing');
  await shop.staff.post(`/staff/tickets/${id}/status`, { status: 'closed' });
  await app.button('support.send').click();
  await app.button('support.new').waitFor();
  assert.equal(await app.field('support.message').inputValue(), 'One more thing');
});

browserTest(
  'a typed message waits in its own ticket, and a photo can go alone',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper();
    const ask = (text) => shopper.post('/tickets', { topic: 'other', text });
    const [first, second] = [await ask('First'), await ask('Second')];
    const app = await open({ as: shopper, path: `support/tickets/${first.id}` });
    await app.field('support.message').fill('Half a thought');
    await app.go(`support/tickets/${second.id}`);
    await attachPhoto(app);
    await app.button('support.send').click();
    await seePrivatePhoto(app);
    assert.equal((await shopper.get(`/tickets/${second.id}`)).messages.at(-1).text, '');
    await app.go(`support/tickets/${first.id}`);
    await app.seeText('Half a thought');
  },
);

browserTest('an accepted application stays in view under a newer one', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const categories = [(await addCategory(shop)).id];
  const apply = (company) =>
    shopper.post('/seller-applications', {
      company,
      licenceNo: 'CN123',
      categories,
      contact: '0501234567',
    });
  await advance(shop.staff, 'seller-applications', await apply('Saqr Trading'), 'accepted');
  await apply('Falaj Foods');
  const app = await open({ as: shopper, path: 'sell' });
  await app.seeText('Falaj Foods');
  await app.seeText('Saqr Trading');
  await app.screenshot('seller-accepted-earlier');
});

inBothLanguages('a seller applies, is declined, and corrects it', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const category = (await shop.api.get('/categories')).items.find(({ parentId }) => !parentId);
  const app = await open({ as: shopper, path: 'sell' });
  const goOn = () => app.button('common.continue').click();
  await app.see('onboarding.step', { number: 1, total: 3 });
  await app.field('support.seller.company').fill('Saqr Trading LLC');
  await app.field('support.seller.licenceNo').fill('soon');
  await goOn();
  await app.see('errors.licence_invalid');
  await app.screenshot('seller-company');
  await app.field('support.seller.licenceNo').fill('cn-١٢٣٤٥٦٧');
  await goOn();
  await goOn();
  await app.see('support.seller.chooseCategory');
  await app.page.getByRole('checkbox', { name: app.format.localised(category, 'name') }).click();
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('seller-categories');
  await goOn();
  await app.field('support.seller.contact').fill('050 123 4567');
  await app.button('support.seller.send').click();
  await app.see('support.seller.next.new');

  const [sent] = (await shopper.get('/seller-applications')).items;
  assert.deepEqual(
    [sent.licenceNo, sent.categories, sent.contact],
    ['CN1234567', [category.id], '+971501234567'],
  );
  const note = 'This licence has expired.';
  await shop.staff.post(`/staff/seller-applications/${sent.id}/status`, {
    status: 'declined',
    note,
  });
  await app.page.reload();
  await app.seeText(note);
  await app.screenshot('seller-status');
  await app.button('support.seller.again').click();
  await app.field('support.seller.licenceNo').fill('CN-7654321');
  await goOn();
  await goOn();
  await app.button('support.seller.send').click();
  await app.see('support.seller.next.new');
  await app.seeText('CN7654321');
});
