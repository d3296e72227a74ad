import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advance, buy } from '../demo/driver.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

async function found(query, cursor = '') {
  const page = await shop.staff.get(`/staff/orders?${new URLSearchParams({ ...query, cursor })}`);
  const ids = page.items.map(({ id }) => id);
  return page.nextCursor ? [...ids, ...(await found(query, page.nextCursor))] : ids;
}

test("namesakes' orders are paged as one list, in either order and by status", async () => {
  const product = await shop.addProduct('100');
  const shoppers = [];
  for (const name of ['Hind Ali', 'Hind Omar', 'Salem']) {
    shoppers.push(await shop.signUp());
    await shoppers.at(-1).patch('/me', { name });
  }
  const [all, cancelled] = [[], []];
  for (let n = 0; n < 30; n++) {
    const order = await buy(shoppers[n % 15 === 7 ? 1 : 0], [[product]]);
    all.push(order.id);
    if (n % 10 > 0) cancelled.push((await advance(shop.staff, 'orders', order, 'cancelled')).id);
    if (n === 20) await buy(shoppers[2], [[product]]);
  }
  assert.deepEqual(await found({ q: 'hind' }), all.toReversed());
  assert.deepEqual(await found({ q: 'hind', oldestFirst: true }), all);
  assert.deepEqual(await found({ q: 'hind', status: 'cancelled' }), cancelled.toReversed());
  assert.deepEqual(await found({ q: 'hind', status: 'cancelled', oldestFirst: true }), cancelled);
});
