// A day's trade on `serve` behind nginx, in which the bank and the warehouse both let a shopper down.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_CARD, advance, askToReturn, prepareOrder, refund } from '../server/demo/driver.js';
import { TEST_CARDS } from '../server/demo/stand-ins.js';
import { SELLER, takeOff } from '../server/testing/orders.js';
import { until } from '../server/testing/until.js';
import { useSite } from './harness/site.js';

const site = useSite({}, { behindNginx: true });

test('a challenged card, a missing item, an invoice and a declined refund', async () => {
  const { staff, acquirer } = site;
  await staff.patch('/staff/settings', SELLER);
  const shopper = await site.signIn();
  const kettle = await site.addProduct({ priceAed: '200.00' });
  const mouse = await site.addProduct({ titleEn: 'Mouse', priceAed: '100.00' });

  const checkout = await prepareOrder(shopper, [[kettle, 2], [mouse]], { payMethod: 'cod' });
  const card = { ...TEST_CARD, number: TEST_CARDS.challenged, amountAed: checkout.expectedTotal };
  const { status, body } = await shopper.send('POST', '/payments/card', card);
  const { paymentRef } = body;
  const place = () => shopper.post('/orders', { ...checkout, payMethod: 'card', paymentRef });
  assert.equal(status, 202);
  await assert.rejects(place(), { code: 'payment_unusable' });
  acquirer.answerChallenge(paymentRef, true);
  assert.equal((await shopper.get(`/payments/card/${paymentRef}`)).status, 'approved');
  const order = await place();
  const atTheBank = acquirer.payments.get(paymentRef);
  const read = () => shopper.get(`/orders/${order.id}`);
  const lastRefundIs = (state) =>
    until(`the refund is ${state}`, async () => (await read()).returns.at(-1).cardState === state);

  await advance(staff, 'orders', order, 'paid');
  await until('the card is charged', async () => (await read()).cardState === 'done');
  assert.equal(atTheBank.charged, '400.00');
  await takeOff(staff, order, [[mouse]]);
  await lastRefundIs('done');
  assert.equal(atTheBank.charged, '320.00');

  const shipping = { status: 'shipped', courier: 'Saqr Express', trackingNumber: 'SQ41' };
  await staff.post(`/staff/orders/${order.id}/status`, shipping);
  await advance(staff, 'orders', order, 'delivered');

  // The shopper has closed the card by the time that a kettle goes back.
  atTheBank.number = TEST_CARDS.refundDeclined;
  await refund(staff, await askToReturn(shopper, order, [[kettle]]));
  await lastRefundIs('declined');
  await assert.rejects(shopper.delete('/me'), { status: 409 });
  const [owed] = (await staff.get('/staff/card-actions')).items;
  await staff.post(`/staff/card-actions/${owed.id}/payout`, { paidBy: 'wallet' });

  const delivered = await read();
  assert.deepEqual(
    [delivered.status, delivered.trackingNumber, delivered.returns[1].cardRefund.paidBy],
    ['delivered', 'SQ41', 'wallet'],
  );
  assert.equal((await shopper.get('/wallet')).balanceAed, '160.00');
  assert.equal(atTheBank.charged, '320.00');
  const invoice = await shopper.get(`/orders/${order.id}/invoice`);
  assert.equal(invoice.trn, SELLER.trn);
  assert.deepEqual(
    [invoice, ...invoice.creditNotes].map(({ totalAed, vatAed }) => [totalAed, vatAed]),
    [
      ['400.00', '19.05'],
      ['80.00', '3.81'],
      ['160.00', '7.62'],
    ],
  );
  await site.audit();
});
