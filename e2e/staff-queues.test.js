import assert from 'node:assert/strict';
import { inBothLanguages } from './harness/index.js';
import { seePrivatePhoto } from './harness/photos.js';
import { IBAN, advance, askToReturn, buy, deliver } from './harness/rewards.js';
import { newRecords, openConsole } from './harness/staff.js';
import { addAddress, addProduct } from './harness/store.js';

inBothLanguages('Orders: find one by phone, and take it to delivered', async (test) => {
  const { shopper, placed } = await newRecords(test.shop);
  const app = await openConsole(test, 'orders');
  const row = app.row(String(placed.number));
  await row.waitFor();
  await app.look('orders');
  await app.search('orders', shopper.user.phone.replace('+971', '0'));
  await app.page.getByRole('radio', { name: app.t('common.all'), checked: true }).waitFor();
  await app.press(row, 'staff.steps.paid');
  await app.press(row, 'staff.steps.shipped');
  await app.agree('staff.steps.shipped');
  await row.getByRole('button', { name: String(placed.number) }).click();
  await app.seeText('Al Barsha');
  await app.look('order');
  await app.button('staff.steps.delivered').click();
  await app.see('staff.orders.askDelivered');
  assert.equal((await shopper.get(`/orders/${placed.id}`)).status, 'shipped');
  await app.agree('staff.steps.delivered');
  assert.equal((await shopper.get(`/orders/${placed.id}`)).status, 'delivered');
});

inBothLanguages('Orders: the shopper’s map pin reaches staff', async (test) => {
  const shopper = await test.shop.newShopper();
  await addAddress(shopper, { lat: 25.3241567, lng: 55.38 });
  const { id } = await buy(shopper, [[await addProduct(test.shop, '80')]]);
  const app = await openConsole(test, `orders/${id}`);
  await app.see('staff.orders.pin', { place: '25.32416, 55.38000' });
  await app.look('order-pin');
});

inBothLanguages('Orders: a colleague acted first', async (test) => {
  const { placed } = await newRecords(test.shop);
  const app = await openConsole(test, 'orders', 'wide');
  const row = app.row(String(placed.number));
  await app.press(row, 'staff.steps.cancelled');
  await app.radio('staff.orders.cancelReasons.other').click();
  await advance(test.shop.staff, 'orders', placed, 'cancelled');
  await app.press(app.sheet, 'staff.steps.cancelled');
  await app.see('staff.overtaken.text', { status: app.t('staff.statuses.cancelled') });
  await app.screenshot('staff-overtaken-wide');
  await app.agree('staff.understood');
  await row.waitFor({ state: 'detached' });
});

inBothLanguages('Returns: approve, then refund by transfer with one unit unfit', async (test) => {
  const { staff } = test.shop;
  const { request, delivered, product } = await newRecords(test.shop);
  const stock = async () => (await staff.get(`/staff/products/${product.id}`)).stock;
  const before = await stock();
  const app = await openConsole(test, 'returns');
  await app.look('returns');
  await app.row(String(delivered.number)).getByRole('button').click();
  await seePrivatePhoto(app);
  await app.look('return');
  await app.button('staff.steps.approved').click();
  await app.agree('staff.steps.approved');
  await app.button('staff.steps.refunded').click();
  await app.press(app.sheet, 'common.more');
  await app.press(app.sheet, 'staff.steps.refunded');
  await app.see('errors.required');
  await app.field('staff.note.reference').fill('FT-2291');
  await app.look('refund');
  await app.agree('staff.steps.refunded');
  await app.see('staff.returns.refunded');
  const { transferReference, payoutAed } = await staff.get(`/staff/returns/${request.id}`);
  assert.deepEqual(
    [transferReference, payoutAed, await stock()],
    ['FT-2291', '180.00', before + 1],
  );
});

inBothLanguages(
  'Withdrawals: the whole IBAN and open returns, then approve and pay',
  async (test) => {
    const { shopper } = await newRecords(test.shop);
    const app = await openConsole(test, 'withdrawals');
    const row = app.row(app.format.formatPhone(shopper.user.phone));
    await row.getByText('AE07 0331 2345 6789 0123 456').waitFor();
    await row.getByText(app.t('staff.withdrawals.openReturns', { openReturns: 1 })).waitFor();
    await app.look('withdrawals');
    await app.press(row, 'staff.steps.approved');
    await app.agree('staff.steps.approved');
    await app.chip('approved');
    await app.press(row, 'staff.steps.paid');
    await app.agree('staff.steps.paid');
    assert.equal((await shopper.get('/withdrawals')).items[0].status, 'paid');
  },
);

// The demo's bank never fails, so the failing row is a stand-in. The server's tests have real ones.
inBothLanguages('Card problems: retry one', async (test) => {
  const app = await openConsole(test, 'cards');
  await app.see('staff.empty.cards');
  const failing = [
    {
      id: 'one',
      kind: 'refund',
      amountAed: '90.00',
      attempts: 6,
      lastError: 'The acquirer timed out',
      last4: '4242',
      orderId: 'order',
      orderNumber: 100_042,
      shopperPhone: '+971501234567',
    },
  ];
  await app.page.route('**/staff/card-actions', (route) =>
    route.fulfill({ json: { items: failing, nextCursor: null } }),
  );
  await app.page.route('**/staff/card-actions/one/retry', (route) =>
    route.fulfill({ json: { ...failing.pop(), status: 'done' } }),
  );
  await app.page.reload();
  await app.see('staff.cards.attempts', { attempts: 6 });
  await app.look('cards');
  await app.button('staff.cards.retry').click();
  await app.see('staff.cards.done');
  await app.see('staff.empty.cards');
});

inBothLanguages('Returns: the amounts changed while the refund was open', async (test) => {
  const { staff } = test.shop;
  const { product } = await newRecords(test.shop);
  const shopper = await test.shop.newShopper();
  const order = await deliver(staff, await buy(shopper, [[product]], { payMethod: 'cod' }));
  await test.shop.advanceDays(7);
  const request = await askToReturn(shopper, order, [[product]], { iban: IBAN });
  await advance(staff, 'returns', request, 'approved');
  const app = await openConsole(test, 'returns');
  await app.chip('approved');
  await app.row(String(order.number)).getByRole('button').click();
  await app.button('staff.steps.refunded').click();
  await app.field('staff.note.reference').fill('FT-2292');
  await shopper.post('/wallet/convert', { points: 5_400 });
  const refund = app.sheet.getByRole('button', { name: app.t('staff.steps.refunded') });
  await refund.dblclick({ delay: 80 });
  await app.see('errors.refund_changed');
  await app.screenshot('staff-refund-changed');
  assert.equal((await staff.get(`/staff/returns/${request.id}`)).status, 'approved');
  const { estimate } = await staff.get(`/staff/returns/${request.id}`);
  await app.see('staff.returns.askTransfer', { amount: estimate.payoutAed });
  await app.agree('staff.steps.refunded');
  const { transferReference, payoutAed } = await staff.get(`/staff/returns/${request.id}`);
  assert.deepEqual([transferReference, payoutAed], ['FT-2292', estimate.payoutAed]);
});

inBothLanguages('Withdrawals: a reference outlasts a colleague’s rejection', async (test) => {
  const { shopper, withdrawal } = await newRecords(test.shop);
  await advance(test.shop.staff, 'withdrawals', withdrawal, 'approved');
  const app = await openConsole(test, 'withdrawals');
  await app.chip('approved');
  await app.press(app.row(app.format.formatPhone(shopper.user.phone)), 'staff.steps.paid');
  await app.field('staff.note.reference').fill('FT-2293');
  await advance(test.shop.staff, 'withdrawals', withdrawal, 'rejected');
  await app.press(app.sheet, 'staff.steps.paid');
  await app.see('staff.overtaken.text', { status: app.t('staff.statuses.rejected') });
  assert.equal(await app.field('staff.note.reference').inputValue(), 'FT-2293');
  await app.screenshot('staff-overtaken-typed');
  await app.press(app.sheet, 'staff.understood');
  await app.see('common.discard.title');
});
