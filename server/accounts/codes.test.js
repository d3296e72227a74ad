import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { apiClient } from '../demo/driver.js';
import { useTestShop } from '../testing/shop.js';
import { forgetOldCodes } from './codes.js';

const sent = new Map();
const shop = useTestShop();

async function ask(phone) {
  shop.config.fixedCode = undefined;
  shop.gateways.sms = { sendCode: async ({ to, code }) => sent.set(to, code) };
  await shop.guest.post('/auth/otp/request', { phone });
  return sent.get(phone);
}

const verify = (phone, code) => shop.guest.post('/auth/otp/verify', { phone, code });
const another = (code) => (code === '000000' ? '000001' : '000000');

/** Runs `attempt` this many times at once, and counts how each ended. */
async function atOnce(times, attempt) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(Array.from({ length: times }, attempt))) {
    const outcome = reason?.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('a code works once, even at the same moment, and is stored only as a hash', async () => {
  const phone = shop.newPhone();
  const code = await ask(phone);
  const stored = await shop.db.selectFrom('signInCodes').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(stored), new RegExp(`"${code}"|${phone.slice(1)}`));
  assert.deepEqual(await atOnce(6, () => verify(phone, code)), { ok: 1, code_expired: 5 });
});

test('guesses at once get five tries between them', async () => {
  const phone = shop.newPhone();
  const code = await ask(phone);
  assert.deepEqual(await atOnce(12, () => verify(phone, another(code))), {
    wrong_code: 5,
    code_expired: 7,
  });
  await assert.rejects(verify(phone, code), { code: 'code_expired' });
});

test('a number gets five codes in ten minutes, and a code lasts as long', async () => {
  const phone = shop.newPhone();
  assert.deepEqual(await atOnce(8, () => ask(phone)), { ok: 5, too_many_codes: 3 });
  shop.clock.advanceWallTime(10 * MINUTE_MS);
  await assert.rejects(verify(phone, sent.get(phone)), { code: 'code_expired' });
  assert.ok((await verify(phone, await ask(phone))).token);
});

test('fifty wrong tries stop new codes for a day', async () => {
  const phone = shop.newPhone();
  for (let codes = 0; codes < 10; codes++) {
    const code = await ask(phone);
    await atOnce(5, () => verify(phone, another(code)));
    shop.clock.advanceWallTime(10 * MINUTE_MS);
    await forgetOldCodes(shop);
  }
  await assert.rejects(ask(phone), { status: 429, code: 'too_many_wrong_codes' });
  shop.clock.advanceWallTime(DAY_MS);
  assert.ok((await verify(phone, await ask(phone))).token);
});

test('one address is limited across numbers, and an IPv6 /64 is one address', async (t) => {
  Object.assign(shop.config, { ipLimit: true, codesPerAddress: 2 });
  t.after(() => (shop.config.ipLimit = false));
  const statuses = [];
  for (const remoteAddress of ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:1::1']) {
    const body = { phone: shop.newPhone() };
    const request = { method: 'POST', url: '/auth/otp/request', body, remoteAddress };
    statuses.push((await shop.transport(request)).status);
  }
  assert.deepEqual(statuses, [200, 200, 429, 200]);
});

test('a sender that fails is a 503', async () => {
  shop.gateways.sms = { sendCode: () => Promise.reject(new Error('down')) };
  await assert.rejects(shop.guest.post('/auth/otp/request', { phone: shop.newPhone() }), {
    status: 503,
    code: 'code_not_sent',
  });
});

test('a session ends on sign-out or after 60 days, and leaves the others', async () => {
  const phone = shop.newPhone();
  const signIn = async () =>
    apiClient(shop.transport, (await verify(phone, await ask(phone))).token);
  const [leaving, staying] = [await signIn(), await signIn()];
  await leaving.post('/auth/sign-out');
  await assert.rejects(leaving.get('/me'), { status: 401 });
  shop.clock.advanceWallTime(60 * DAY_MS - 1);
  assert.equal((await staying.get('/me')).phone, phone);
  shop.clock.advanceWallTime(1);
  await assert.rejects(staying.get('/me'), { status: 401 });
});
