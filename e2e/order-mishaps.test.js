import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { askToReturn, buy, deliver } from '../server/demo/driver.js';
import { SELLER } from '../server/testing/orders.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { brokenOrder, declinedOrder, orderAt } from './harness/orders.js';
import { openConsole } from './harness/staff.js';
import { addProduct } from './harness/store.js';

browserTest('a declined charge never reads as paid, and can be cancelled', async (context) => {
  const { shopper, order } = await declinedOrder(context.shop);
  const app = await context.open({ as: shopper, path: 'orders' });
  await app.text('orders.statuses.payment_declined').click();
  await app.see('orders.headline.payment_declined');
  await app.see('orders.payment.declinedNext', { amount: order.total });
  const paid = app.page.getByText(app.t('orders.statuses.paid'), { exact: true });
  assert.equal(await paid.count(), 0);
  await app.button('orders.cancel.action').click();
  await app.button('orders.cancel.confirm').click();
  await app.see('orders.payment.undone');
  assert.equal(await paid.count(), 0);
});

inBothLanguages('an invoice opens from its order, and prints in both', async ({ shop, open }) => {
  const titleEn = '<b>Dallah</b> & cups';
  const { shopper, order } = await brokenOrder(shop, { titleEn });
  const app = await open({ as: shopper, path: `orders/${order.id}` });
  await app.see('orders.cardRefund.declined', { amount: '160.00' });
  await app.seeText(/Our driver collects it|سيستلمه مندوبنا/);
  await app.text('orders.invoice.tax').click();

  const printed = app.page.frameLocator('iframe').locator('body');
  async function print(index, expected) {
    await app.button('orders.invoice.print').nth(index).click();
    for (const text of expected)
      await printed.filter({ hasText: text }).waitFor({ state: 'attached' });
  }
  const { number } = await shopper.get(`/orders/${order.id}/invoice`);
  const both = [number, titleEn, 'دلة نحاسية', ...Object.values(SELLER)];
  await print(0, ['Tax Invoice', 'فاتورة ضريبية', '400.00 AED', '19.05 AED', ...both]);
  await print(1, ['Tax Credit Note', '160.00 AED', '7.62 AED', ...both]);
});

browserTest('staff download an order to pack, and ship it with its tracking', async (context) => {
  const { shopper, order, product } = await orderAt(context.shop, [], { payMethod: 'cod' });
  await shopper.patch('/me', { name: 'Hind Al Qubaisi' });
  const staff = await openConsole(context, 'orders');
  const download = staff.page.waitForEvent('download');
  await staff.button('staff.orders.packingList').click();
  assert.ok((await readFile(await (await download).path(), 'utf8')).includes(product.sku));

  await staff.search('orders', 'qubaisi');
  await staff.press(staff.row('Hind Al Qubaisi'), 'staff.steps.shipped');
  await staff.field('staff.orders.courier').fill('Saqr Express');
  await staff.field('staff.orders.trackingNumber').fill('SQ41');
  await staff.agree('staff.steps.shipped');
  const app = await context.open({ as: shopper, path: `orders/${order.id}` });
  await app.see('orders.tracking.number', { trackingNumber: 'SQ41' });

  await staff.press(staff.row('Hind Al Qubaisi'), 'staff.steps.cancelled');
  await staff.radio('staff.orders.cancelReasons.undeliverable').click();
  await staff.agree('staff.steps.cancelled');
  await app.page.reload();
  await app.see('orders.cancel.reasons.undeliverable');
});

browserTest('a mouse that arrived dead is refunded with its delivery', async (context) => {
  const { shop, open } = context;
  const shopper = await shop.newShopper({ afterLaunch: true });
  const lines = [[await addProduct(shop, '69.00')]];
  const order = await deliver(shop.staff, await buy(shopper, lines));
  const request = await askToReturn(shopper, order, lines);
  const staff = await openConsole(context, `returns/${request.id}`);
  await staff.button('staff.steps.approved').click();
  await staff.field('staff.note.label').fill('No need to send it back');
  await staff.agree('staff.steps.approved');
  await staff.button('staff.returns.refundWithFee').click();
  await staff.agree('staff.returns.refundWithFee');

  const app = await open({ as: shopper, path: `orders/${order.id}` });
  await app.see('orders.cardRefund.done', { amount: '61.75' });
  await app.seeText('No need to send it back');
});

inBothLanguages('the return form shows a milestone that would be lost', async ({ shop, open }) => {
  const shopper = await shop.newShopper({ afterLaunch: true });
  const lines = [[await addProduct(shop, '150.00')]];
  await deliver(shop.staff, await buy(shopper, lines));
  const second = await deliver(shop.staff, await buy(shopper, lines));
  const app = await open({ as: shopper, path: `orders/${second.id}/return` });
  await app.see('orders.refund.milestone', { orders: 2 });
  await app.screenshot('return-milestone');
});
