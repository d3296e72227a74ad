import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '../../rules/money.js';
import { audit } from '../audit/audit.js';
import { advance, askToReturn, buy, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { SELLER, takeOff } from '../testing/orders.js';
import { receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

const invoiceOf = (shopper, { id }) => shopper.get(`/orders/${id}/invoice`);
const figures = ({ totalAed, vatAed }) => [totalAed, vatAed];

test('a shop with no tax number issues a plain invoice, which stays plain', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('140');
  const order = await receive(shop, shopper, [[product]]);
  const issued = await invoiceOf(shopper, order);
  assert.deepEqual([issued.trn, ...figures(issued)], [null, '105.00', '0.00']);
  await shop.staff.patch('/staff/settings', SELLER);
  await refund(shop.staff, await askToReturn(shopper, order, [[product]]));
  const later = await invoiceOf(shopper, order);
  assert.deepEqual({ ...later, creditNotes: [] }, issued);
  assert.deepEqual(later.creditNotes.map(figures), [['105.00', '0.00']]);
});

test('a tax invoice is for what is due, with delivery, however it is paid', async () => {
  const shopper = await shop.signUp();
  await shopper.post('/wallet/convert', { points: 1_000 });
  const order = await buy(shopper, [[await shop.addProduct('40')]], { useWallet: true });
  await assert.rejects(invoiceOf(shopper, order), { status: 404 });
  await advance(shop.staff, 'orders', order, 'paid');
  const invoice = await invoiceOf(shopper, order);
  assert.deepEqual({ ...invoice, ...SELLER }, invoice);
  assert.deepEqual([invoice.welcomeDiscount, ...figures(invoice)], ['10.00', '40.00', '1.90']);

  await advance(shop.staff, 'orders', order, 'shipped', 'cancelled');
  const { number, creditNotes } = await shop.staff.get(`/staff/orders/${order.id}/invoice`);
  assert.equal(number, invoice.number);
  assert.deepEqual(creditNotes.map(figures), [['40.00', '1.90']]);
});

test('credit notes add up to their invoice, and an estimate uses up no number', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('33.33');
  const order = await receive(shop, shopper, [[product, 7]], { payMethod: 'cod' });
  for (let unit = 0; unit < 7; unit++) {
    const request = await askToReturn(shopper, order, [[product]]);
    await shop.staff.get(`/staff/returns/${request.id}`);
    await refund(shop.staff, request);
  }
  const { creditNotes, ...invoice } = await invoiceOf(shopper, order);
  const added = (field) => sum(creditNotes.map((note) => note[field])).toFixed(2);
  assert.deepEqual([added('totalAed'), added('vatAed')], figures(invoice));
  const numbers = creditNotes.map(({ number }) => Number(number.slice('CN-'.length)));
  assert.equal(numbers.at(-1) - numbers[0], 6);
});

test('a unit taken off is left off the invoice, or credited if that was issued', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('140');
  const order = await buy(shopper, [[product, 4]]);
  await takeOff(shop.staff, order, [[product]]);
  await advance(shop.staff, 'orders', order, 'paid');
  await takeOff(shop.staff, order, [[product]]);
  const { items, totalAed, creditNotes } = await invoiceOf(shopper, order);
  assert.deepEqual([items[0].qty, items[0].sku, totalAed], [3, product.sku, '345.00']);
  assert.deepEqual(creditNotes.map(figures), [['115.00', '5.48']]);
});

test('the books agree, and the audit sees a fils of VAT too many', async () => {
  await assertBooksAgree(shop.db);
  await shop.db
    .updateTable('creditNotes')
    .set({ vatAed: '5.49' })
    .where('vatAed', '=', '5.48')
    .execute();
  const found = [];
  await audit(shop.db, ({ figure, expected }) => found.push([figure, expected]));
  assert.deepEqual(found, [['VAT', '5.48']]);
});
