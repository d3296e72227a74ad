import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { advance } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { openUpgradedShop } from '../testing/upgraded-shop.js';

// The author of the first review rates its product again, from another order.
const REVIEW_AGAIN = sql`
  with again as (
    insert into reviews (user_id, id, order_id, product_id, rating, photo_ids, created_at)
    select review.user_id, gen_random_uuid(), orders.id, product_id, 1, '{}', review.created_at
    from reviews review join orders on orders.id <> review.order_id
    order by review.seq limit 1
    returning product_id)
  update products set rating_total = rating_total + 1, review_count = review_count + 1
  from again where products.id = again.product_id returning products.id, (
    select count(distinct user_id) from reviews where product_id = products.id) as reviewers`;

test('a 1.1.0 shop counts each reviewer once, and packs its open orders with no invoice', async (t) => {
  let product;
  const shop = await openUpgradedShop('1.1.0', async (db, upgrade) => {
    [product] = (await REVIEW_AGAIN.execute(db)).rows;
    await upgrade();
  });
  t.after(shop.close);
  const { reviewCount } = await shop.guest.get(`/products/${product.id}`);
  const { items: reviews } = await shop.guest.get(`/products/${product.id}/reviews`);
  assert.deepEqual([reviewCount, reviews.length], [product.reviewers, product.reviewers]);
  assert.equal(reviews[0].rating, 1);
  await shop.db.deleteFrom('reviews').where('id', '=', reviews[0].id).execute();

  const [placed] = (await shop.staff.get('/staff/orders?status=placed')).items;
  await advance(shop.staff, 'orders', placed, placed.payMethod === 'cod' ? 'shipped' : 'paid');
  const { invoice, items } = await shop.staff.get(`/staff/orders/${placed.id}`);
  assert.equal(invoice, null);
  assert.equal(items[0].sku, (await shop.staff.get(`/staff/products/${items[0].productId}`)).sku);
  await assertBooksAgree(shop.db);
});
