import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy } from '../../demo/driver.js';
import { onServerOnly, untilBlocked } from '../../testing/database.js';
import { useTestShop } from '../../testing/shop.js';
import { importProducts } from './import.js';

const shop = useTestShop();

test('an import holds up only the orders of products that it changes', onServerOnly, async () => {
  const { id: categoryId } = await shop.addCategory({ nameEn: 'Kitchen' });
  const same = await shop.addProduct('20', { categoryId, sku: 'A' });
  const changed = await shop.addProduct('20', { categoryId, sku: 'B' });
  const sheet = 'sku,category,title_en,price_aed\nA,Kitchen,Kettle,20\nB,Kitchen,Jug,20\n';
  const shopper = await shop.signUp();
  let ordering;

  await shop.db.transaction().execute(async (trx) => {
    const outcome = await importProducts(trx, Buffer.from(sheet), '2027-01-10', () => {});
    assert.deepEqual(outcome, { created: 0, updated: 2 });
    await buy(shopper, [[same]]);
    await shopper.put(`/cart/items/${changed.id}`, { qty: 2 });
    ordering = buy(shopper, []);
    await untilBlocked(shop.db);
  });

  await ordering;
  const stockOf = async ({ id }) => (await shop.guest.get(`/products/${id}`)).stock;
  assert.deepEqual([await stockOf(same), await stockOf(changed)], [999, 998]);
});
