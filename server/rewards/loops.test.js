// Ways round that would pay a shopper for nothing.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysAfter } from '../../rules/time.js';
import { advance, askToReturn, buy, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { IBAN, grant, inboxOf, receive, takeBack } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();
const inDays = (days) => daysAfter(shop.clock.now(), days).toISOString();
const withdraw = (shopper, amountAed = '57') =>
  shopper.post('/withdrawals', { iban: IBAN, amountAed });
const pay = (withdrawal) => advance(shop.staff, 'withdrawals', withdrawal, 'paid');
const approved = async (shopper) =>
  advance(shop.staff, 'withdrawals', await withdraw(shopper), 'approved');
const waitOf = ({ payableAt, waitsFor }) => [payableAt, waitsFor];
const latestWait = async (shopper) => waitOf((await shopper.get('/withdrawals')).items[0]);
const balances = async (shopper) => [
  (await shopper.get('/rewards')).clearedPoints,
  (await shopper.get('/wallet')).balanceAed,
];

async function queenByOneOrder() {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('13500')]];
  const order = await receive(shop, shopper, lines);
  shop.clock.advanceDays(7);
  return { shopper, order, lines };
}

test('a withdrawal waits for the return window of the order that made the Queen', async () => {
  const { shopper } = await queenByOneOrder();
  const withdrawal = await approved(shopper);
  const [queued] = (await shop.staff.get('/staff/withdrawals?status=approved')).items;
  for (const wait of [waitOf(withdrawal), waitOf(queued), await latestWait(shopper)])
    assert.deepEqual(wait, [inDays(7), 'return_window']);
  shop.clock.set(Date.parse(withdrawal.payableAt) - 1);
  await assert.rejects(pay(withdrawal), { status: 409, code: 'not_payable_yet' });
  shop.clock.advance(1);
  assert.deepEqual(waitOf(await pay(withdrawal)), [null, null]);
});

test('it waits for as long as a return is open, and the refund rejects it', async () => {
  const { shopper, order, lines } = await queenByOneOrder();
  const withdrawal = await approved(shopper);
  const request = await advance(
    shop.staff,
    'returns',
    await askToReturn(shopper, order, lines),
    'approved',
  );
  shop.clock.advanceDays(60);
  assert.deepEqual(await latestWait(shopper), [null, 'open_return']);
  await assert.rejects(pay(withdrawal), { code: 'not_payable_yet' });
  await advance(shop.staff, 'returns', request, 'refunded');
  assert.deepEqual(await balances(shopper), [5_300, '0.00']);
});

test("it waits for a friend's return window when the award made the Queen", async () => {
  const shopper = await shop.signUp();
  await grant(shop, shopper, 19_200);
  const friend = await shop.signUp({ referralCode: shopper.user.referralCode });
  await receive(shop, friend, [[await shop.addProduct('100')]]);
  assert.deepEqual(waitOf(await withdraw(shopper)), [inDays(14), 'return_window']);
  await grant(shop, shopper, 500);
  assert.deepEqual(await latestWait(shopper), [inDays(0), null]);
});

test('a grant that was converted is bought back from the wallet, and no more than it', async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  const [first, second] = [await grant(shop, shopper, 1_000), await grant(shop, shopper, 2_000)];
  await shopper.post('/wallet/convert', { points: 3_300 });
  await takeBack(shop, shopper, first);
  assert.deepEqual(await balances(shopper), [0, '23.00']);
  const order = await buy(shopper, [[await shop.addProduct('200')]], { useWallet: true });
  await takeBack(shop, shopper, second);
  await shopper.post(`/orders/${order.id}/cancel`);
  await takeBack(shop, shopper, (await shopper.get('/points?type=install')).items[0]);
  assert.deepEqual(await balances(shopper), [-2_000, '22.00']);
});

test("a referrer's debt is not taken from their own refund", async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  const friend = await shop.signUp({ referralCode: shopper.user.referralCode });
  const lines = [[await shop.addProduct('200')]];
  const friendsOrder = await receive(shop, friend, lines);
  await shopper.post('/wallet/convert', { points: 800 });
  await receive(shop, shopper, lines, { useWallet: true });
  const own = await receive(shop, shopper, lines);
  await refund(shop.staff, await askToReturn(friend, friendsOrder, lines));
  const { shortfallAed, payoutAed } = await refund(
    shop.staff,
    await askToReturn(shopper, own, lines),
  );
  assert.deepEqual(
    [shortfallAed, payoutAed, ...(await balances(shopper))],
    ['0.00', '200.00', -500, '0.00'],
  );
});

test('staff grant one shopper at most 5,000 points in 30 days', async () => {
  const shopper = await shop.signUp();
  const give = (points) =>
    shop.staff.post(`/staff/shoppers/${shopper.user.id}/grants`, { points, reason: 'Goodwill' });
  await takeBack(shop, shopper, await give(5_000));
  await give(3_000);
  shop.clock.advanceDays(29);
  await assert.rejects(give(2_001), { code: 'grant_cap', details: { pointsLeft: 2_000 } });
  await give(2_000);
  shop.clock.advanceDays(1);
  await assert.rejects(give(3_001), { code: 'grant_cap', details: { pointsLeft: 3_000 } });
});

test('a bonus that staff took back is not earned again, nor taken twice', async () => {
  const shopper = await shop.signUp();
  const friend = await shop.signUp({ referralCode: shopper.user.referralCode });
  const lines = [[await shop.addProduct('200')]];
  const order = await receive(shop, friend, lines);
  await shopper.post('/rewards/follow');
  for (const entry of (await shopper.get('/points')).items) await takeBack(shop, shopper, entry);
  await shopper.post('/rewards/follow');
  await refund(shop.staff, await askToReturn(friend, order, lines));
  const { tier, clearedPoints } = await shopper.get('/rewards');
  assert.deepEqual([tier, clearedPoints], ['scout', 0]);
  assert.equal((await shopper.get('/referrals')).items[0].status, 'reversed');
});

test('a suspended shopper keeps everything and can return, but cannot spend or earn', async () => {
  const shopper = await shop.signUp();
  await grant(shop, shopper, 20_000);
  const product = await shop.addProduct('200');
  const order = await receive(shop, shopper, [[product, 2]]);
  const withdrawal = await approved(shopper);
  const suspension = `/staff/shoppers/${shopper.user.id}/suspension`;
  await shop.staff.post(suspension, { reason: 'Many accounts at one address' });

  for (const act of [
    () => buy(shopper, [[product]], { payMethod: 'cod' }),
    () => shopper.post('/wallet/convert', { points: 100 }),
    () => withdraw(shopper),
    () => shopper.post('/reviews', { orderId: order.id, productId: product.id, rating: 5 }),
  ]) {
    await assert.rejects(act(), ({ status, code, details }) => {
      assert.deepEqual(
        [status, code, details.reason],
        [403, 'account_suspended', 'Many accounts at one address'],
      );
      return true;
    });
  }
  await assert.rejects(pay(withdrawal), { code: 'not_payable_yet' });
  await askToReturn(shopper, order, [[product]]);
  await receive(shop, await shop.signUp({ referralCode: shopper.user.referralCode }), [[product]]);
  assert.deepEqual(await balances(shopper), [19_600, '0.00']);

  await shop.staff.delete(suspension);
  assert.equal((await pay(withdrawal)).status, 'paid');
  assert.deepEqual(
    (await inboxOf(shopper, 'account_')).map(({ code }) => code),
    ['account_restored', 'account_suspended'],
  );
  await assert.rejects(
    shop.staff.post(`/staff/shoppers/${shop.staff.user.id}/suspension`, { reason: 'No' }),
    {
      code: 'own_account',
    },
  );
});

test('a cancelled first order leaves a referral code open, and one that stands does not', async () => {
  const { referralCode } = (await shop.signUp()).user;
  const shopper = await shop.signUp();
  const order = await buy(shopper, [[await shop.addProduct('200')]]);
  const enter = () => shopper.post('/me/referral', { referralCode });
  await assert.rejects(enter(), { code: 'referral_too_late' });
  await shopper.post(`/orders/${order.id}/cancel`);
  assert.ok((await enter()).referredBy);
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
