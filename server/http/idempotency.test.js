import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IDEMPOTENCY_KEY_LIFETIME_MS } from '../../rules/idempotency.js';
import { useTestShop } from '../testing/shop.js';
import { pruneIdempotencyKeys } from './idempotency.js';

const shop = useTestShop();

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
