import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buy } from '../../demo/driver.js';
import { onServerOnly } from '../../testing/database.js';
import { useTestShop } from '../../testing/shop.js';
import { spreadsheetClient } from '../../testing/spreadsheets.js';
import { importProducts } from './import.js';

const shop = useTestShop();

test('an import holds up no order, and shows nothing until it ends', onServerOnly, async () => {
  const product = await shop.addProduct('20', { sku: 'OLD', stock: 50 });
  const exported = await spreadsheetClient(shop).download('export');
  const sheet = exported.replace('OLD,', 'NEW,').replace(',20.00,50,', ',25.00,70,');
  const shopper = await shop.signUp();
  const read = async () => {
    const { sku, priceAed, stock } = await shop.staff.get(`/staff/products/${product.id}`);
    return [sku, priceAed, stock];
  };

  await shop.db.transaction().execute(async (trx) => {
    await importProducts(trx, Buffer.from(sheet), '2027-01-10', () => {});
    const cancelled = await buy(shopper, [[product, 5]]);
    await shopper.post(`/orders/${cancelled.id}/cancel`);
    await buy(shopper, [[product, 2]]);
    assert.deepEqual(await read(), ['OLD', '20.00', 48]);
    await assert.rejects(shop.addProduct('5'), { code: 'import_running' });
  });
  assert.deepEqual(await read(), ['NEW', '25.00', 68]);
});
