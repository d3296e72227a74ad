// Orders and reviews in the states that tests and pictures need, each with a new shopper.
import { advance, askToReturn, buy, deliver, refund } from '../../server/demo/driver.js';
import { TEST_CARDS } from '../../server/demo/stand-ins.js';
import { SELLER, buyWithCard, takeOff } from '../../server/testing/orders.js';
import { addProduct } from './store.js';

export const SHOES = { titleEn: 'Rimal running shoes', titleAr: 'حذاء رمال للجري' };

/** A Guard's first order, of two units at 120.00, moved through `statuses`. */
export async function orderAt(shop, statuses, terms) {
  const [shopper, product] = [await shop.newShopper(), await addProduct(shop, '120.00')];
  const placed = await buy(shopper, [[product, 2]], terms);
  return { shopper, product, order: await advance(shop.staff, 'orders', placed, ...statuses) };
}

export const deliveredOrder = (shop) => orderAt(shop, ['paid', 'shipped', 'delivered']);

/** A cash order on its way, less a unit that could not be supplied. */
export async function shippedOrder(shop) {
  const { shopper, product, order } = await orderAt(shop, [], { payMethod: 'cod' });
  await takeOff(shop.staff, order, [[product]]);
  const shipping = { status: 'shipped', courier: 'Saqr Express', trackingNumber: 'SQ20417733AE' };
  return { shopper, order: await shop.staff.post(`/staff/orders/${order.id}/status`, shipping) };
}

export async function declinedOrder(shop) {
  const shopper = await shop.newShopper();
  const lines = [[await addProduct(shop, '120.00')]];
  const placed = await buyWithCard(shopper, lines, TEST_CARDS.captureDeclined);
  return { shopper, order: await advance(shop.staff, 'orders', placed, 'paid') };
}

/** An order with a tax invoice, a refund that the bank declined and a return that is approved. */
export async function brokenOrder(shop, fields) {
  const returnInstructionsEn = 'Pack it in its box. Our driver collects it within two days.';
  const returnInstructionsAr = 'ضع المنتج في علبته، وسيستلمه مندوبنا خلال يومين.';
  await shop.staff.patch('/staff/settings', {
    ...SELLER,
    returnInstructionsEn,
    returnInstructionsAr,
  });
  const shopper = await shop.newShopper();
  const dallah = await addProduct(shop, '200.00', fields);
  const shoes = await addProduct(shop, '100.00', SHOES);
  const order = await buyWithCard(shopper, [[dallah, 2], [shoes]], TEST_CARDS.refundDeclined);
  await deliver(shop.staff, order);
  await refund(shop.staff, await askToReturn(shopper, order, [[dallah]]));
  await advance(shop.staff, 'returns', await askToReturn(shopper, order, [[shoes]]), 'approved');
  return { shopper, order };
}

export async function writtenReview(shop) {
  const { shopper, product, order } = await deliveredOrder(shop);
  const text = 'Rubbish. Ring me for a better one.';
  const form = { orderId: order.id, productId: product.id, rating: 1, text };
  return { product, review: await shopper.post('/reviews', form) };
}

export async function reportedReview(shop) {
  const written = await writtenReview(shop);
  const reader = await shop.newShopper();
  await reader.post('/review-reports', { reviewId: written.review.id, reason: 'spam' });
  return written;
}
