import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy } from '../demo/driver.js';
import { onServerOnly } from '../testing/database.js';
import { useTestShop } from '../testing/shop.js';
import { changeProduct } from './products.js';

const shop = useTestShop();

test('orders during a lower count come off it, and none follows it', onServerOnly, async () => {
  const product = await shop.addProduct('20', { stock: 10 });
  const shopper = await shop.signUp();
  const stock = async () => (await shop.staff.get(`/staff/products/${product.id}`)).stock;
  const order = await shop.db.transaction().execute(async (trx) => {
    await changeProduct(trx, shop.staff.user.id, product.id, { stock: 2 }, '2027-01-10');
    return buy(shopper, [[product, 5]]);
  });
  assert.equal(await stock(), 0);
  await assert.rejects(buy(shopper, [[product]], { payMethod: 'cod' }), { status: 409 });
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.equal(await stock(), 2);
});
