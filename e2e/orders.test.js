import assert from 'node:assert/strict';
import sharp from 'sharp';
import { advance, buy, deliver, refund } from '../server/demo/driver.js';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { SHOES } from './harness/orders.js';
import { attachPhoto, pickPhoto, seePrivatePhoto } from './harness/photos.js';
import { addProduct } from './harness/store.js';

async function deliveredOrder(shop, lines, terms) {
  const shopper = await shop.newShopper();
  return { shopper, order: await deliver(shop.staff, await buy(shopper, lines, terms)) };
}

/** Waits for a row of figures with this label and value. */
const seeFigure = (app, key, value) =>
  app.text(`orders.refund.${key}`).locator('../..').getByText(value, { exact: true }).waitFor();

inBothLanguages('cancelling voids the points and frees the discount', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const product = await addProduct(shop, '200.00');
  const { id, number } = await buy(shopper, [[product]]);
  const app = await open({ as: shopper, path: 'account' });
  await app.button('orders.title').click();
  await app.see('orders.number', { number });
  await app.screenshot('orders');
  await app.text('orders.number', { number }).click();
  await app.see('orders.payment.held');
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('order-placed');

  await app.button('orders.cancel.action').click();
  await app.see('orders.cancel.points', { points: 225 });
  await app.screenshot('order-cancel');
  await app.button('orders.cancel.keep').click();
  assert.equal((await shopper.get(`/orders/${id}`)).status, 'placed');

  await app.button('orders.cancel.action').click();
  await app.button('orders.cancel.confirm').click();
  await app.see('orders.headline.cancelled');
  // The page scrolls back to the outcome.
  await eventually(async () => (await app.text('orders.headline.cancelled').boundingBox()).y > 0);
  await app.button('orders.cancel.action').waitFor({ state: 'detached' });
  assert.equal((await shopper.get(`/orders/${id}`)).pointEntries[0].status, 'void');
  assert.equal(
    (await shopper.put(`/cart/items/${product.id}`, { qty: 1 })).welcomeDiscount,
    '50.00',
  );
});

browserTest('an order that moved on meanwhile is not cancelled', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const order = await buy(shopper, [[await addProduct(shop, '80.00')]], { payMethod: 'cod' });
  const app = await open({ as: shopper, path: `orders/${order.id}` });
  await app.see('orders.payment.due', order);
  await app.button('orders.cancel.action').click();
  await shop.staff.post(`/staff/orders/${order.id}/status`, { status: 'shipped' });
  await app.button('orders.cancel.confirm').click();
  await app.see('errors.status_changed');
  await app.see('orders.headline.shipped');
});

inBothLanguages('a partial return shows its shortfall beforehand', async ({ shop, open }) => {
  const [dallah, shoes] = [
    await addProduct(shop, '400.00'),
    await addProduct(shop, '200.00', SHOES),
  ];
  // 900 AED paid earn 1,350 points, which clear, and are spent with all but 50 of the rest.
  const { shopper, order } = await deliveredOrder(shop, [[dallah, 2], [shoes]]);
  await shop.advanceDays(7);
  await shopper.post('/wallet/convert', { points: 6600 });
  await buy(shopper, [[shoes]], { payMethod: 'cod', useWallet: true });

  const app = await open({ as: shopper, path: `orders/${order.id}` });
  const { formatAed, formatPoints, localised } = app.format;
  await app.text('orders.returns.action').click();
  await app.button('orders.returns.send').click();
  await app.see('orders.returns.chooseUnits');
  await app.page
    .getByRole('group', { name: localised(dallah, 'title') })
    .getByLabel(app.t('common.more'))
    .click();
  await app.field('orders.returns.reason').fill('The lid is dented');
  await attachPhoto(app);

  const seeFigures = async () => {
    await app.see('orders.refund.shortfallWhy', { points: 490, one: 1 });
    await seeFigure(app, 'shortfall', formatAed('-4.90'));
    await seeFigure(app, 'card', formatAed('355.10'));
    await seeFigure(app, 'pointsLost', formatPoints(540));
  };
  await seeFigures();
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('return');
  await app.button('orders.returns.send').click();
  await app.see('orders.returns.next.requested');
  await seePrivatePhoto(app);

  const [request] = (await shopper.get(`/orders/${order.id}`)).returns;
  assert.deepEqual([request.itemIds, request.items[0].qty], [[dallah.id], 1]);
  await refund(shop.staff, request);
  await app.page.reload();
  await seeFigures();
  await app.page.setViewportSize({ width: 390, height: 2300 });
  await app.screenshot('order-refunded');
});

browserTest('cash goes back to the wallet, or to an IBAN as typed', async ({ shop, open }) => {
  const lines = [[await addProduct(shop, '200.00')]];
  const { shopper, order } = await deliveredOrder(shop, lines, { payMethod: 'cod' });
  const app = await open({ as: shopper, path: `orders/${order.id}/return` });
  await app.see('orders.returns.chooseRefundTo');
  await app.text('orders.returns.choices.walletText').click();
  await seeFigure(app, 'toWallet', app.format.formatAed('150.00'));
  await app.field('orders.returns.reason').fill('Too small');
  await app.text('orders.returns.choices.bankText').click();
  await app.field('orders.returns.iban').fill('ae07 0331 2345 6789 0123 457');
  await seeFigure(app, 'bank', app.format.formatAed('150.00'));
  await app.button('orders.returns.send').click();
  await app.see('errors.iban_checksum');
  await app.field('orders.returns.iban').fill('ae07 0331 2345 6789 0123 ٤٥٦');
  await app.button('orders.returns.send').click();
  await app.see('orders.returns.toIban', { iban: 'AE07 •••• 3456' });

  await app.go(`orders/${order.id}/return`);
  await app.see('orders.returns.allClaimed');
  const [request] = (await shopper.get(`/orders/${order.id}`)).returns;
  await advance(shop.staff, 'returns', request, 'rejected');
  await app.go(`orders/${order.id}`);
  await app.see('orders.returns.statuses.rejected');
  assert.equal(await app.page.getByText('AE07').count(), 0);
});

browserTest('Buy again puts in the cart what is still in stock', async ({ shop, open }) => {
  const dallah = await addProduct(shop, '80.00');
  const shoes = await addProduct(shop, '50.00', { ...SHOES, stock: 3 });
  const { shopper, order } = await deliveredOrder(shop, [[dallah], [shoes, 2]]);
  const app = await open({ as: shopper, path: `orders/${order.id}` });
  await app.button('checkout.add.again').click();
  await app.see('checkout.add.some', { added: 2, wanted: 3 });
  const { items } = await shopper.get('/cart');
  assert.deepEqual(Object.fromEntries(items.map(({ productId, qty }) => [productId, qty])), {
    [dallah.id]: 1,
    [shoes.id]: 1,
  });
});

browserTest('an order paid by wallet lists at its price', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  await shopper.post('/wallet/convert', { points: 5_000 });
  await buy(shopper, [[await addProduct(shop, '60.00')]], { payMethod: 'wallet' });
  const app = await open({ as: shopper, path: 'orders' });
  await app.seeText(app.format.formatAed('45.00'));
});

browserTest('returns close with their window', async ({ shop, open }) => {
  const { shopper, order } = await deliveredOrder(shop, [[await addProduct(shop, '80.00')]]);
  await shop.advanceDays(14);
  const app = await open({ as: shopper, path: `orders/${order.id}` });
  await app.see('orders.help');
  assert.equal(await app.text('orders.returns.action').count(), 0);
  await app.go(`orders/${order.id}/return`);
  await app.see('orders.returns.none');
});

inBothLanguages('a review with a photo earns its points, once', async ({ shop, open }) => {
  const product = await addProduct(shop, '120.00');
  const { shopper } = await deliveredOrder(shop, [[product]]);
  const app = await open({ as: shopper, path: 'reviews' });
  await app.see('orders.review.earn', { points: 50 });
  await app.screenshot('reviews-due');
  await app.text('orders.review.earn', { points: 50 }).click();
  await app.radio('orders.review.outOf', { rating: 4, best: 5 }).click();
  await app.field('orders.review.text').fill('جودة ممتازة!');
  await attachPhoto(app);
  assert.deepEqual(await app.accessProblems(), []);
  await app.screenshot('review');
  await app.button('orders.review.send').click();
  await app.see('orders.review.noneDue');

  const [review] = (await shop.api.get(`/products/${product.id}/reviews`)).items;
  assert.deepEqual([review.rating, review.text], [4, 'جودة ممتازة!']);
  const photo = await fetch(`${shop.origin}/media/${review.photoIds[0]}`);
  const { width, height } = await sharp(await photo.arrayBuffer()).metadata();
  assert.equal(width / height, 4 / 3);
  assert.equal((await shopper.get('/rewards')).clearedPoints, 5350);
});

inBothLanguages('a failed upload keeps the photo, and is sent again', async ({ shop, open }) => {
  const product = await addProduct(shop, '120.00');
  const { shopper, order } = await deliveredOrder(shop, [[product]]);
  const app = await open({ as: shopper, path: `orders/${order.id}/review/${product.id}` });
  await app.radio('orders.review.outOf', { rating: 5, best: 5 }).click();

  await pickPhoto(app, Buffer.from('Not a picture'));
  await app.see('errors.not_an_image');
  await app.button('support.photos.remove').click();

  await app.page.route('**/media', (route) => route.abort(), { times: 1 });
  await pickPhoto(app);
  await app.see('errors.network');
  await app.button('orders.review.send').click();
  await app.see('support.photos.unsent');
  await app.screenshot('upload-failed');
  await app.button('support.photos.retry').click();
  await app.text('support.photos.unsent').waitFor({ state: 'detached' });
  await app.button('orders.review.send').click();
  await app.see('orders.review.sent', { points: 50 });
  const [review] = (await shop.api.get(`/products/${product.id}/reviews`)).items;
  assert.equal(review.photoIds.length, 1);
});
