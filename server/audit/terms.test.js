import { test } from 'node:test';
import { buy } from '../demo/driver.js';
import { assertBooksAgree, assertFinds } from '../testing/books.js';
import { grant, receive, takeBack } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

test('books that span changes of terms agree', async () => {
  async function publish(changes) {
    shop.clock.advanceDays(1);
    await shop.staff.post('/staff/terms', changes);
    shop.clock.advanceDays(1);
  }
  const shopper = await shop.signUp({ afterLaunch: true });
  const lines = [[await shop.addProduct('200')]];
  await receive(shop, shopper, lines);
  await publish({ milestones: [{ orders: 2, points: 300 }] });
  await receive(shop, shopper, lines);
  await grant(shop, shopper, 2_700);
  await publish({ tiers: { guard: { fromPoints: 3_000 } } });
  await publish({ tiers: { guard: { fromPoints: 9_000, multiplier: 1.75 } } });
  const mistake = await grant(shop, shopper, 400);
  await buy(shopper, [[await shop.addProduct('20')]], { usePoints: true, payMethod: 'wallet' });
  await shopper.post('/wallet/convert', { points: 400 });
  await takeBack(shop, shopper, mistake);
  await assertBooksAgree(shop.db);
});

const FIRST = `(select id from terms where published_at is null)`;

const TAMPERINGS = [
  [`delete from tier_changes where cause = 'terms'`, 'to: stored nothing, should be guard'],
  [`update tier_changes set created_at = 'epoch' where cause = 'terms'`, 'time: stored 1970'],
  [
    `update tier_changes set terms_id = id where cause = 'terms'`,
    'cause: stored terms, should be nothing',
  ],
  [`update reward_accounts set tier = 'scout'`, 'tier: stored scout, should be guard'],
  [`update reward_accounts set kept_thresholds = '{}'`, 'should be {"guard": 3000}'],
  [`update orders set terms_id = ${FIRST}`, 'its terms applied: stored false'],
  [`update orders set tier_multiplier = 1.5 where tier = 'guard'`, 'stored 1.50, should be 1.75'],
  [`update point_entries set points = 301 where reason = 'milestone'`, 'stored 301, should be 300'],
  [`update point_entries set facts = '{"orders": 3}' where reason = 'milestone'`, 'times held'],
  [`delete from point_entries where reason = 'milestone'`, 'stored nothing, should be 300'],
  [`update point_entries set points = 500 where reason = 'buy_back'`, 'stored 500, should be 400'],
  [`update point_entries set points = -3100 where reason = 'order_payment'`, 'should be 3000'],
];

for (const [statement, finding] of TAMPERINGS)
  test(`the audit finds: ${statement}`, () => assertFinds(shop.db, statement, finding));
