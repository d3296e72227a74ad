import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { askToReturn, refund } from '../demo/driver.js';
import { assertBooksAgree, assertFinds } from '../testing/books.js';
import { cashback } from '../testing/command.js';
import { IBAN, grant, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

test('books with every kind of row agree', async () => {
  const referrer = await shop.signUp();
  const shopper = await shop.signUp({ referralCode: referrer.user.referralCode });
  const product = await shop.addProduct('300');
  await grant(shop, referrer, 20_000);
  await referrer.post('/withdrawals', { iban: IBAN, amountAed: '60' });
  const order = await receive(shop, shopper, [[product, 2]]);
  await shopper.post('/reviews', { orderId: order.id, productId: product.id, rating: 5 });
  shop.clock.advanceDays(7);
  await shopper.post('/wallet/convert', { points: 6_100 });
  await refund(shop.staff, await askToReturn(shopper, order, [[product]]));
  await assertBooksAgree(shop.db);
});

const TAMPERINGS = [
  ['update reward_accounts set cleared_points = 1', 'cleared points: stored 1, should be 0'],
  [`update reward_accounts set tier = 'queen'`, 'tier: stored queen, should be guard'],
  [`delete from tier_changes where to_tier = 'queen'`, 'to: stored nothing, should be queen'],
  ['update point_months set points = points + 1', 'month 2027-01, points'],
  ['update wallets set balance_aed = 9', 'balance: stored 9.00, should be 57.25'],
  ['update orders set points = 751', 'points: stored 751, should be 750'],
  ['update orders set welcome_discount = 101, total = 499', 'stored 101.00, should be 100.00'],
  [`update point_entries set points = 101 where type = 'install'`, 'stored 101, should be 100'],
  [`update point_entries set clears_at = created_at where type = 'order'`, 'clearing time'],
  [`delete from point_entries where type = 'reversal'`, 'ledger: stored 750, should be 375'],
  ['update return_requests set to_payment_aed = 300', 'stored 300.00, should be 250.00'],
  ['update return_requests set shortfall_aed = 0', 'shortfall: stored 0.00, should be 3.75'],
  ['update return_requests set points_lost = 1', 'points lost: stored 1, should be 375'],
  [`update withdrawals set status = 'rejected'`, 'given back: stored nothing, should be 6000'],
  [
    'update wallet_transactions set amount_aed = 62 where amount_aed = 61',
    'stored 62.00, should be 61.00',
  ],
  [`update referrals set status = 'reversed'`, 'status: stored reversed, should be awarded'],
  ['delete from reviews', 'points kept: stored 50, should be nothing'],
  ['update card_payments set amount_aed = 1', 'amount: stored 1.00, should be 500.00'],
  [`delete from card_actions where kind = 'capture'`, 'captured: stored 0.00, should be 500.00'],
  [`delete from card_actions where kind = 'refund'`, 'refunded: stored 0.00, should be 250.00'],
];

for (const [statement, finding] of TAMPERINGS)
  test(`the audit finds: ${statement}`, () => assertFinds(shop.db, statement, finding));

test('the database refuses negative credit, a doubled bonus and a changed entry', async () => {
  const secondBonus = `insert into point_entries (user_id, id, type, points, multiplier, status, clears_at, facts, once_key, created_at)
    select user_id, gen_random_uuid(), type, points, 1, status, clears_at, facts, once_key, created_at
    from point_entries where type = 'install'`;
  for (const [statement, refusal] of [
    ['update wallets set balance_aed = -0.01', /balance_aed_check/],
    [secondBonus, /one_award_per_cause/],
    ['update point_entries set points = 1', /permanent/],
    ['delete from point_entries', /permanent/],
  ])
    await assert.rejects(sql.raw(statement).execute(shop.db), refusal);
});

test('the command refuses a folder with no shop in it', async () => {
  const { status, output } = await cashback(['audit', '--data-dir', import.meta.dirname]);
  assert.equal(status, 1);
  assert.match(output, /There is no shop in/);
});
