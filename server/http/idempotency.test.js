import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IDEMPOTENCY_KEY_LIFETIME_MS } from '../../rules/idempotency.js';
import { newId } from '../db/helpers.js';
import { TEST_CARD } from '../demo/driver.js';
import { buildApp } from '../app.js';
import { routeTable } from '../testing/route-table.js';
import { useTestShop } from '../testing/shop.js';
import { commitOnce, idempotencyKeyOf, pruneIdempotencyKeys, takesKey } from './idempotency.js';

const shop = useTestShop();

// These change nothing, do no harm twice, have no session, or keep their key in their own record.
const KEYLESS = [
  'POST /auth/email',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/sign-out',
  'POST /cart/check',
  'POST /idempotency-keys/settle',
  'POST /media',
  'POST /orders/:id/returns/estimate',
  'POST /payments/card',
  'POST /staff/products/import/preview',
  'POST /staff/terms/replay',
  'PUT /cart/items/:productId',
];

const convert = ({ token }, key) =>
  shop.app.inject({
    method: 'POST',
    url: '/wallet/convert',
    body: { points: 100 },
    headers: { authorization: `Bearer ${token}`, 'idempotency-key': key },
  });

const settle = (shopper, key, url = '/wallet/convert') =>
  shopper.post('/idempotency-keys/settle', { key, method: 'post', url });

const credit = async (shopper) => (await shopper.get('/wallet')).balanceAed;

test('a done write is settled as done, and its key still brings its first reply', async () => {
  const shopper = await shop.signUp();
  const first = await convert(shopper, 'a');
  assert.equal((await settle(shopper, 'a')).done, true);
  assert.equal((await convert(shopper, 'a')).body, first.body);
  assert.equal(await credit(shopper), '1.00');
  assert.equal((await settle(await shop.signUp(), 'a')).done, false);
});

test('a request that arrives after its key was settled does nothing', async () => {
  const shopper = await shop.signUp();
  assert.deepEqual(await settle(shopper, 'late'), { done: false, id: null });
  const late = await convert(shopper, 'late');
  assert.deepEqual([late.statusCode, late.json().error.code], [409, 'write_not_done']);
  assert.equal((await settle(shopper, 'late')).done, false);
  assert.equal(await credit(shopper), '0.00');
});

test('settling agrees with a request that it races', async () => {
  const shopper = await shop.signUp();
  let done = 0;
  for (let round = 0; round < 12; round++) {
    const key = `race ${round}`;
    const delay = round % 2 ? shopper.get('/rewards') : null;
    const [reply, settled] = await Promise.all([
      convert(shopper, key),
      Promise.resolve(delay).then(() => settle(shopper, key)),
    ]);
    assert.equal(reply.statusCode, settled.done ? 200 : 409);
    done += settled.done;
  }
  assert.equal(await credit(shopper), `${done}.00`);
});

test('a path that stores no key is never settled as not done', async () => {
  const shopper = await shop.signUp();
  for (const url of ['/auth/otp/verify', '/nowhere'])
    await assert.rejects(settle(shopper, 'a', url), { code: 'key_not_taken' });
});

test('a key is honoured for 30 days, and then pruned', async () => {
  const shopper = await shop.signUp();
  await convert(shopper, 'old');
  const repeatAfter = async (ms) => {
    shop.clock.advanceWallTime(ms);
    await pruneIdempotencyKeys(shop);
    await convert(shopper, 'old');
    return credit(shopper);
  };
  assert.equal(await repeatAfter(IDEMPOTENCY_KEY_LIFETIME_MS - 1), '1.00');
  assert.equal(await repeatAfter(1), '2.00');
});

test('each write of the route table settles under its own route, unless it is listed here', async (t) => {
  const { app, routes } = await routeTable(shop);
  t.after(() => app.close());
  const writes = routes.filter(({ method }) => !['GET', 'HEAD'].includes(method));
  assert.deepEqual(
    writes
      .filter((route) => !takesKey(route))
      .map(({ name }) => name)
      .sort(),
    KEYLESS,
  );

  const { token, user } = await shop.signUp();
  for (const { method, url, name } of writes.filter(takesKey)) {
    const request = { method, headers: { 'idempotency-key': 'k' }, routeOptions: { url }, user };
    await commitOnce(shop, idempotencyKeyOf(request), () => ({ id: name }));
    const settled = await app.inject({
      method: 'POST',
      url: '/idempotency-keys/settle',
      body: { key: 'k', method, url: url.replace(/:\w+/g, newId()) },
      headers: { authorization: `Bearer ${token}` },
    });
    assert.deepEqual(settled.json(), { done: true, id: name });
  }
});

test('a new write that skips request.commit fails at once', async (t) => {
  const app = await buildApp(shop, [(api) => api.post('/forgetful', async () => ({}))]);
  t.after(() => app.close());
  const headers = { authorization: `Bearer ${shop.staff.token}` };
  assert.equal((await app.inject({ method: 'POST', url: '/forgetful', headers })).statusCode, 500);
});

test("what is stored with a card's key does not depend on its CVC or its hidden digits", async () => {
  const stored = [];
  for (const card of [{ cvc: '123' }, { cvc: '987', number: '4000000000024242' }]) {
    const shopper = await shop.signUp();
    await shopper.send('POST', '/payments/card', { ...TEST_CARD, ...card, amountAed: '5' }, 'card');
    const own = (table) =>
      shop.db
        .selectFrom(table)
        .select('requestHash')
        .where('userId', '=', shopper.user.id)
        .execute();
    assert.deepEqual(await own('idempotencyKeys'), []);
    stored.push(await own('cardPayments'));
  }
  assert.equal(stored[0].length, 1);
  assert.deepEqual(stored[0], stored[1]);
});
