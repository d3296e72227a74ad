import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { TEST_CARD, prepareOrder } from '../server/demo/driver.js';
import { until } from '../server/testing/until.js';
import { useSite } from './harness/site.js';

const BUYERS = 200;
const STOCK = 10;

const site = useSite();

test(`${BUYERS} buyers at once for ${STOCK} in stock`, async () => {
  const product = await site.addProduct({ stock: STOCK });
  const buyers = [];
  while (buyers.length < BUYERS) {
    const arrivals = Array.from({ length: 10 }, async () => {
      const shopper = await site.signIn();
      return { shopper, order: await prepareOrder(shopper, [[product]]) };
    });
    buyers.push(...(await Promise.all(arrivals)));
  }
  assert.equal(site.acquirer.held().length, BUYERS);

  const replies = await Promise.all(
    buyers.map(({ shopper, order }) => shopper.send('POST', '/orders', order, 'rush')),
  );

  const orders = replies.filter(({ status }) => status === 200).map(({ body }) => body);
  const refusals = replies.filter(({ status }) => status !== 200);
  assert.equal(orders.length, STOCK);
  assert.deepEqual(
    refusals.map(({ status, body }) => [status, body.error.code]),
    Array(BUYERS - STOCK).fill([409, 'out_of_stock']),
  );
  assert.equal((await site.query('select from orders')).length, STOCK);
  assert.equal((await site.staff.get(`/products/${product.id}`)).stock, 0);

  await until('the other holds are released', () => site.acquirer.held().length <= STOCK);
  assert.deepEqual(site.acquirer.held().sort(), orders.map(({ paymentRef }) => paymentRef).sort());
  await site.audit();
});

test('the shop can be browsed while more orders and card attempts than connections wait for a product', async () => {
  const product = await site.addProduct();
  const arrivals = Array.from({ length: 30 }, async () => {
    const shopper = await site.signIn();
    return { shopper, order: await prepareOrder(shopper, [[product]], { payMethod: 'cod' }) };
  });
  const buyers = await Promise.all(arrivals);
  const holder = new pg.Client(site.env.DATABASE_URL);
  await holder.connect();
  await holder.query(
    `begin; select from units_sold where product_id = '${product.id}' for no key update`,
  );

  const orders = Promise.all(buyers.map(({ shopper, order }) => shopper.post('/orders', order)));
  const waiting = () => site.query("select from pg_stat_activity where wait_event_type = 'Lock'");
  await until('the orders wait', async () => (await waiting()).length >= 16);
  const card = { ...TEST_CARD, amountAed: '50' };
  const attempts = Promise.all(buyers.map(({ shopper }) => shopper.post('/payments/card', card)));
  for (const { shopper } of buyers) assert.equal((await shopper.get('/cart')).items.length, 1);
  assert.equal((await waiting()).length, 16, "8 of each process's 10 connections");

  await holder.end();
  assert.equal((await orders).length, buyers.length);
  assert.equal((await attempts).length, buyers.length);
  await site.audit();
});
