import { test } from 'node:test';
import { advance, askToReturn } from '../demo/driver.js';
import { assertBooksAgree, assertFinds } from '../testing/books.js';
import { IBAN, grant, receive, takeBack } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

test('grants keep to their cap, which a reversal and 30 days each free', async () => {
  const shopper = await shop.signUp();
  await grant(shop, shopper, 2_000);
  await takeBack(shop, shopper, await grant(shop, shopper, 3_000));
  await grant(shop, shopper, 2_999);
  shop.clock.advanceDays(30);
  await takeBack(shop, shopper, await grant(shop, shopper, 4_000));
  await assertBooksAgree(shop.db);
  await assertFinds(
    shop.db,
    `update point_entries set created_at = created_at - interval '1 ms' where points = 4000`,
    'granted in 30 days: stored 8999, should be 5000',
  );
});

const PAY_ALL = `update withdrawals set status = 'paid', paid_mark = nextval('point_entries_seq_seq')`;

const assertFoundIfPaidNow = (finding) =>
  assertFinds(
    shop.db,
    `${PAY_ALL}, updated_at = '${shop.clock.now().toISOString()}' where status = 'approved'`,
    finding,
  );

test('a withdrawal is paid only once no return can take its shopper below Queen', async () => {
  await shop.staff.post('/staff/terms', { milestones: [{ orders: 1, points: 300 }] });
  const shopper = await shop.signUp({ afterLaunch: true });
  const friend = await shop.signUp({ referralCode: shopper.user.referralCode });
  const product = await shop.addProduct('25100');
  const order = await receive(shop, shopper, [[product]]);
  await shopper.post('/reviews', { orderId: order.id, productId: product.id, rating: 5 });
  shop.clock.advanceDays(13);
  const request = await askToReturn(shopper, order, [[product]]);
  await receive(shop, friend, [[product]]);
  shop.clock.advanceDays(1);
  const withdrawal = await shopper.post('/withdrawals', { iban: IBAN, amountAed: '50' });
  await advance(shop.staff, 'withdrawals', withdrawal, 'approved');
  await assertFoundIfPaidNow('safe from returns when paid: stored 300, should be 25000');

  await advance(shop.staff, 'returns', request, 'rejected');
  await shop.staff.post('/staff/terms', { tiers: { queen: { fromPoints: 30_000 } } });
  await advance(shop.staff, 'withdrawals', withdrawal, 'paid');
  await assertBooksAgree(shop.db);
});
