import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askToReturn, buy, deliver, refund } from '../../demo/driver.js';
import { assertBooksAgree } from '../../testing/books.js';
import { receive } from '../../testing/rewards.js';
import { useTestShop } from '../../testing/shop.js';
import { uploadPhoto } from '../../testing/uploads.js';

const shop = useTestShop();

async function buyAndReview(shopper, product, rating, more) {
  const { id: orderId } = await receive(shop, shopper, [[product]]);
  return shopper.post('/reviews', { orderId, productId: product.id, rating, ...more });
}

async function ratingOf({ id }) {
  const { avgRating, reviewCount } = await shop.guest.get(`/products/${id}`);
  return [avgRating, reviewCount];
}

const listedFor = async (reader, { id }) =>
  (await reader.get(`/products/${id}/reviews`)).items.map(({ rating }) => rating);
const moderate = ({ id }, status) => shop.staff.post(`/staff/reviews/${id}/status`, { status });
const reported = async () => (await shop.staff.get('/staff/reviews?status=reported')).items;

test('a review is of a delivered, kept product, once, and outlives its award', async () => {
  const shopper = await shop.signUp();
  const [liked, unseen] = [await shop.addProduct('100'), await shop.addProduct('100')];
  const order = await buy(shopper, [[liked, 2], [unseen]]);
  const review = ({ id }, rating = 4) =>
    shopper.post('/reviews', { orderId: order.id, productId: id, rating, text: 'Good' });
  const sendBack = async (...lines) => refund(shop.staff, await askToReturn(shopper, order, lines));
  const cleared = async () => (await shopper.get('/rewards')).clearedPoints;
  await assert.rejects(review(liked), { status: 422, code: 'not_reviewable' });
  await deliver(shop.staff, order);
  await assert.rejects(review(liked, 6), { status: 400 });
  assert.equal((await review(liked)).points, 50);
  await assert.rejects(review(liked), { status: 409, code: 'already_reviewed' });
  await sendBack([liked], [unseen]);
  await assert.rejects(review(unseen), { status: 422, code: 'not_reviewable' });
  assert.equal(await cleared(), 5_350);
  await sendBack([liked]);
  assert.equal(await cleared(), 5_300);
  assert.deepEqual(await ratingOf(liked), [4, 1]);
});

test('a rating counts each shopper once, by their latest review that is not hidden', async () => {
  const [fan, critic] = [await shop.signUp(), await shop.signUp()];
  const product = await shop.addProduct('100');
  await buyAndReview(fan, product, 5);
  const first = await buyAndReview(critic, product, 3);
  const latest = await buyAndReview(critic, product, 1);
  assert.deepEqual(await ratingOf(product), [3, 2]);
  assert.deepEqual(await listedFor(shop.guest, product), [1, 5]);
  await moderate(latest, 'hidden');
  assert.deepEqual(await ratingOf(product), [4, 2]);
  await moderate(first, 'hidden');
  assert.deepEqual(await ratingOf(product), [5, 1]);
  await moderate(latest, 'shown');
  assert.deepEqual(await ratingOf(product), [3, 2]);
});

test('a reported review waits on staff, and hiding it withdraws its photos', async () => {
  const [author, reader] = [await shop.signUp(), await shop.signUp()];
  const product = await shop.addProduct('100');
  const photoId = await uploadPhoto(shop, author);
  const review = await buyAndReview(author, product, 1, { photoIds: [photoId] });
  const report = (by) => by.post('/review-reports', { reviewId: review.id, reason: 'abuse' });
  await assert.rejects(report(author), { code: 'own_review' });
  await report(reader);
  assert.deepEqual((await reported())[0].reports, [{ reason: 'abuse', count: 1 }]);
  assert.deepEqual(await listedFor(shop.guest, product), [1]);

  await moderate(review, 'shown');
  await report(reader);
  assert.deepEqual(await reported(), [], 'one shopper cannot report it again');

  await moderate(review, 'hidden');
  assert.deepEqual(await listedFor(shop.guest, product), []);
  assert.equal((await shop.app.inject(`/media/${photoId}`)).statusCode, 404);
  assert.equal((await author.get('/notifications')).items[0].code, 'review_hidden');
});

test('a blocked author is unseen on every product, for that shopper alone, until unblocked', async () => {
  const [author, reader] = [await shop.signUp(), await shop.signUp()];
  const [kettle, lamp] = [await shop.addProduct('100'), await shop.addProduct('100')];
  const { id: reviewId } = await buyAndReview(author, kettle, 1);
  await buyAndReview(author, lamp, 2);
  await reader.post('/blocked-authors', { reviewId });
  const { items, hasBlockedAuthors } = await reader.get(`/products/${lamp.id}/reviews`);
  assert.deepEqual([items, hasBlockedAuthors], [[], true]);
  assert.deepEqual(await listedFor(shop.guest, lamp), [2]);
  await reader.delete(`/products/${lamp.id}/blocked-authors`);
  assert.deepEqual(await listedFor(reader, kettle), [1]);
});

test('a suspended shopper cannot review', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('100');
  const { id: orderId } = await receive(shop, shopper, [[product]]);
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/suspension`, { reason: 'Abuse' });
  await assert.rejects(shopper.post('/reviews', { orderId, productId: product.id, rating: 1 }), {
    code: 'account_suspended',
  });
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
