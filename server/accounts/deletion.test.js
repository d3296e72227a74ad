import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_CARD, advance, apiClient, askToReturn, buy, refund } from '../demo/driver.js';
import { DEMO_CODE } from '../demo/stand-ins.js';
import { lockMember } from '../rewards/members.js';
import { assertBooksAgree } from '../testing/books.js';
import { onServerOnly, untilBlocked } from '../testing/database.js';
import { IBAN, grant, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { picture, sendFile } from '../testing/uploads.js';
import { deleteAccount } from './deletion.js';

const shop = useTestShop();
const COD = { payMethod: 'cod' };
const ADDRESS = { emirate: 'ajman', area: 'Al Nuaimiya', street: '9th', building: '4' };

const rowsOf = (table, { user }) =>
  shop.db.selectFrom(table).selectAll().where('userId', '=', user.id).execute();

test('an open order, return or withdrawal prevents deletion, and the preview says so', async () => {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('200')]];
  await grant(shop, shopper, 19_700);
  const request = await askToReturn(shopper, await receive(shop, shopper, lines), lines);
  const order = await buy(shopper, lines);
  const withdrawal = await shopper.post('/withdrawals', { iban: IBAN, amountAed: '60' });
  await shopper.post('/wallet/convert', { points: 1_000 });
  assert.deepEqual(await shopper.get('/me/deletion'), {
    clearedPoints: 18_000,
    pendingPoints: 700,
    balanceAed: '10.00',
    open: ['order', 'return', 'withdrawal'],
  });
  for (const [open, finish] of [
    [['order', 'return', 'withdrawal'], () => advance(shop.staff, 'orders', order, 'cancelled')],
    [['return', 'withdrawal'], () => advance(shop.staff, 'returns', request, 'rejected')],
    [['withdrawal'], () => advance(shop.staff, 'withdrawals', withdrawal, 'approved', 'paid')],
  ]) {
    await assert.rejects(shopper.delete('/me'), { status: 409, details: { open } });
    await finish();
  }
  await shopper.delete('/me');
  await assert.rejects(shopper.get('/me'), { status: 401, details: { deleted: true } });
  assert.deepEqual(await shopper.delete('/me'), {});
  const closed = `/staff/shoppers/${shopper.user.id}`;
  const { clearedPoints, pendingPoints } = await shop.staff.get(`${closed}/rewards`);
  const { balanceAed } = await shop.staff.get(closed);
  assert.deepEqual([clearedPoints, pendingPoints, balanceAed], [0, 0, '0.00']);
  assert.equal((await shop.staff.get(`/staff/returns/${request.id}`)).status, 'rejected');
});

test('a refund that is still owed prevents deletion', async () => {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('200')]];
  const order = await receive(shop, shopper, lines);
  await refund(shop.staff, await askToReturn(shopper, order, lines));
  const setRefund = (status) =>
    shop.db
      .updateTable('cardActions')
      .set({ status })
      .where('userId', '=', shopper.user.id)
      .where('kind', '=', 'refund')
      .execute();
  await setRefund('declined');
  await assert.rejects(shopper.delete('/me'), { status: 409, details: { open: ['refund'] } });
  await setRefund('done');
  await shopper.delete('/me');
});

test("a deleted account's payments keep nothing of the card, and other accounts' do", async () => {
  const lines = [[await shop.addProduct('200')]];
  const shoppers = [await shop.signUp(), await shop.signUp()];
  const orders = [await receive(shop, shoppers[0], lines), await receive(shop, shoppers[1], lines)];
  await shoppers[0].post('/payments/card', { ...TEST_CARD, amountAed: '5' }, 'key');
  await shoppers[0].delete('/me');
  const digitsOf = async ({ id }) => (await shop.staff.get(`/staff/orders/${id}`)).card.last4;
  assert.deepEqual(await Promise.all(orders.map(digitsOf)), ['••••', '4242']);
  const payments = await rowsOf('cardPayments', shoppers[0]);
  assert.deepEqual(
    payments.map(({ requestHash }) => requestHash),
    [null, null],
  );
});

test('staff can neither grant points to a deleted account nor take a grant back', async () => {
  const shopper = await shop.signUp();
  const { id } = await grant(shop, shopper, 100);
  await shopper.delete('/me');
  const refusal = { status: 409, code: 'account_closed' };
  await assert.rejects(grant(shop, shopper, 100), refusal);
  const reverse = `/staff/shoppers/${shopper.user.id}/grants/${id}/reverse`;
  await assert.rejects(shop.staff.post(reverse, { reason: 'A slip' }), refusal);
});

test('a deleted referrer earns no award, but a reversal still reaches the ledger', async () => {
  const referrer = await shop.signUp();
  const { referralCode } = referrer.user;
  const [early, late] = [await shop.signUp({ referralCode }), await shop.signUp({ referralCode })];
  const lines = [[await shop.addProduct('200')]];
  const order = await receive(shop, early, lines);
  await referrer.delete('/me');
  await receive(shop, late, lines);
  await refund(shop.staff, await askToReturn(early, order, lines));
  const { items } = await shop.staff.get(`/staff/shoppers/${referrer.user.id}/points`);
  assert.deepEqual(
    items.slice(0, 3).map(({ type, points }) => `${type} ${points}`),
    ['reversal -500', 'redeem -5800', 'referral 500'],
  );
  assert.deepEqual(await rowsOf('notifications', referrer), []);
});

test('a suspension comes back with the number, until staff end it', async () => {
  const lines = [[await shop.addProduct('200')]];
  const first = await shop.signUp();
  const { phone } = first.user;
  const suspensionOf = ({ user }) => `/staff/shoppers/${user.id}/suspension`;
  await shop.staff.post(suspensionOf(first), { reason: 'Many accounts' });
  await first.delete('/me');

  const second = await shop.signUp({ phone });
  await assert.rejects(buy(second, lines, COD), { code: 'account_suspended' });
  await second.delete('/me');

  const email = 'back@example.com';
  await shop.guest.post('/auth/email', { email });
  const { token, user } = await shop.guest.post('/auth/email', { email, code: DEMO_CODE });
  const third = { ...apiClient(shop.transport, token), user: { ...user, phone } };
  await shop.guest.post('/auth/otp/request', { phone });
  await third.post('/me/phone', { phone, code: DEMO_CODE });
  await assert.rejects(buy(third, lines, COD), { code: 'account_suspended' });
  await shop.staff.delete(suspensionOf(third));
  await third.delete('/me');

  assert.equal((await buy(await shop.signUp({ phone }), lines, COD)).status, 'placed');
});

test('cash stays off for the number, until staff turn it on', async () => {
  const lines = [[await shop.addProduct('200')]];
  const first = await shop.signUp();
  for (const order of [await buy(first, lines, COD), await buy(first, lines, COD)])
    await advance(shop.staff, 'orders', order, 'shipped', 'cancelled');
  await first.delete('/me');

  const second = await shop.signUp({ phone: first.user.phone });
  await assert.rejects(buy(second, lines, COD), { code: 'cash_off' });
  await shop.staff.post(`/staff/shoppers/${second.user.id}/cash`);
  assert.equal((await buy(second, lines, COD)).status, 'placed');
});

/** Sends a request after a deletion has erased everything, and commits that once the request waits. */
async function duringDeletion({ user }, send) {
  let reply;
  await shop.db.transaction().execute(async (trx) => {
    await deleteAccount(trx, shop.config, await lockMember(trx, shop.clock, user.id));
    reply = Promise.resolve(send());
    await untilBlocked(shop.db);
  });
  return reply;
}

test('a request that races the deletion leaves nothing behind', onServerOnly, async () => {
  const product = await shop.addProduct('200');
  const productId = product.id;
  const photo = await picture().jpeg().toBuffer();
  const post = (shopper, url, body) => shopper.send('POST', url, body);
  const writes = {
    returnRequests: (shopper, { id }) =>
      post(shopper, `/orders/${id}/returns`, { items: [{ productId, qty: 1 }], reason: 'Late' }),
    reviews: (shopper, { id }) => post(shopper, '/reviews', { orderId: id, productId, rating: 5 }),
    addresses: (shopper) => post(shopper, '/addresses', { ...ADDRESS, phone: '0501234567' }),
    tickets: (shopper) => post(shopper, '/tickets', { topic: 'order', text: 'Hello' }),
    cardPayments: (shopper) => post(shopper, '/payments/card', { ...TEST_CARD, amountAed: '5' }),
    cartItems: (shopper) => shopper.send('PUT', `/cart/items/${productId}`, { qty: 1 }),
    media: (shopper) => sendFile(shop, shopper, '/media', photo),
    async sessions({ user: { phone } }) {
      await shop.guest.post('/auth/otp/request', { phone });
      return post(shop.guest, '/auth/otp/verify', { phone, code: DEMO_CODE });
    },
  };
  for (const [table, write] of Object.entries(writes)) {
    const shopper = await shop.signUp();
    const order = await receive(shop, shopper, [[product]], COD);
    const { status, statusCode } = await duringDeletion(shopper, () => write(shopper, order));
    assert.deepEqual(await rowsOf(table, shopper), [], table);
    if (table !== 'cartItems') assert.equal(status ?? statusCode, 409, table);
  }
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
