import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { apiClient } from '../demo/driver.js';
import { useTestShop } from '../testing/shop.js';
import { forgetOldCodes } from './codes.js';
import { addReviewer, removeReviewer } from './reviewers.js';
import { setStaffRole } from './users.js';

const sent = new Map();
const shop = useTestShop();
const OWNER_KEY = 'the key of the owner’s phone';

beforeEach(() => {
  shop.config.fixedCode = undefined;
  shop.gateways.sms = { sendCode: async ({ to, code }) => sent.set(to, code) };
});

async function ask(phone) {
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

/** A client at a network address, which is the app if it has a `deviceKey`. */
function clientAt(remoteAddress, phone, deviceKey) {
  const client = apiClient((request) => shop.transport({ ...request, remoteAddress }));
  return {
    ask: () => client.post('/auth/otp/request', { phone, deviceKey }).then(() => sent.get(phone)),
    verify: (code) => client.post('/auth/otp/verify', { phone, code, deviceKey }),
  };
}

const strangersOf = (phone) =>
  Array.from({ length: 30 }, (_, index) => clientAt(`198.51.100.${index + 1}`, phone));

/** Asks and guesses until the limits refuse, ten minutes at a time, and counts the wrong guesses. */
async function guessAllDay(strangers) {
  let guesses = 0;
  for (let before = -1; guesses > before;) {
    before = guesses;
    for (const stranger of strangers) {
      const code = await stranger.ask().catch(() => null);
      if (code) guesses += (await atOnce(6, () => stranger.verify(another(code)))).wrong_code;
    }
    shop.clock.advanceWallTime(10 * MINUTE_MS);
    await forgetOldCodes(shop);
  }
  return guesses;
}

test('all addresses together get fifteen codes, and a known device its own five', async () => {
  const phone = shop.newPhone();
  const owner = clientAt('192.0.2.1', phone, OWNER_KEY);
  await owner.verify(await owner.ask());
  shop.clock.advanceWallTime(10 * MINUTE_MS);
  const strangers = strangersOf(phone);
  assert.deepEqual(await atOnce(20, (_, index) => strangers[index].ask()), {
    ok: 15,
    too_many_codes: 5,
  });
  const travelling = clientAt('198.51.100.1', phone, OWNER_KEY);
  assert.deepEqual(await atOnce(6, travelling.ask), { ok: 5, too_many_codes: 1 });
});

test("a stranger's requests and guesses never spoil the owner's code", async () => {
  for (const [address, deviceKey] of [['192.0.2.1'], ['198.51.100.1', OWNER_KEY]]) {
    const phone = shop.newPhone();
    const owner = clientAt(address, phone, deviceKey);
    const [stranger] = strangersOf(phone);
    const code = await owner.ask();
    const guess = () => stranger.verify(another(code));
    assert.deepEqual(await atOnce(8, guess), { wrong_code: 5, code_expired: 3 });
    await assert.rejects(stranger.verify(code), { code: 'code_expired' });
    await stranger.ask();
    await atOnce(8, guess);
    assert.ok((await owner.verify(code)).token);
  }
});

test('a code works from another address than the one that asked', async () => {
  const phone = shop.newPhone();
  const code = await clientAt('192.0.2.1', phone).ask();
  assert.ok((await clientAt('192.0.2.2', phone).verify(code)).token);
});

test('one stranger locks out only himself, and many of them no known device', async () => {
  const phone = shop.newPhone();
  const [stranger, ...crowd] = strangersOf(phone);
  assert.equal(await guessAllDay([stranger]), 25);
  await assert.rejects(stranger.ask(), { status: 429, code: 'too_many_wrong_codes' });
  const owner = clientAt('192.0.2.1', phone, OWNER_KEY);
  await owner.verify(await owner.ask());

  assert.equal(await guessAllDay(crowd), 75);
  const newDevice = clientAt('192.0.2.2', phone);
  await assert.rejects(newDevice.ask(), { code: 'too_many_wrong_codes' });
  assert.ok((await owner.verify(await owner.ask())).token);
  shop.clock.advanceWallTime(DAY_MS);
  assert.ok((await newDevice.verify(await newDevice.ask())).token);
});

test('a request for a code, repeated with its key, sends one', async () => {
  const phone = shop.newPhone();
  await shop.guest.post('/auth/otp/request', { phone }, 'key');
  const code = sent.get(phone);
  sent.delete(phone);
  await shop.guest.post('/auth/otp/request', { phone }, 'key');
  assert.equal(sent.get(phone), undefined);
  assert.ok((await verify(phone, code)).token);
});

test('a sign-in repeated with its key succeeds, and makes one account', async () => {
  const phone = shop.newPhone();
  const code = await ask(phone);
  const send = (key, typed = code) =>
    shop.guest.post('/auth/otp/verify', { phone, code: typed }, key);
  const [first, repeat] = await Promise.all([send('key'), send('key')]);
  assert.deepEqual(repeat.user, first.user);
  assert.equal((await apiClient(shop.transport, repeat.token).get('/me')).lifetimePoints, 5_300);
  await assert.rejects(send('key', another(code)), { code: 'wrong_code' });
  await assert.rejects(send('another key'), { code: 'code_expired' });
});

test("the reviewers' code opens one shopper's account, and sends nothing", async () => {
  const [first, second] = [shop.newPhone(), shop.newPhone()];
  const firstCode = await addReviewer(shop, first);
  assert.equal(await ask(first), undefined);
  const reviewer = apiClient(shop.transport, (await verify(first, firstCode)).token);
  await assert.rejects(setStaffRole(shop, first, true), /reviewers/);
  await assert.rejects(addReviewer(shop, shop.staff.user.phone), /is staff/);

  await ask(first);
  const secondCode = await addReviewer(shop, second);
  await assert.rejects(reviewer.get('/me'), { status: 401 });
  await assert.rejects(verify(first, firstCode), { status: 401 });
  await ask(second);
  assert.ok((await verify(second, secondCode)).token);
  assert.equal(await removeReviewer(shop), second);
  assert.match(await ask(second), /^\d{6}$/);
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

test('a send that fails is a 503, does not count, and leaves the last code', async () => {
  const phone = shop.newPhone();
  const code = await ask(phone);
  const { sms } = shop.gateways;
  shop.gateways.sms = { sendCode: () => Promise.reject(new Error('down')) };
  for (let sends = 0; sends < 6; sends++)
    await assert.rejects(shop.guest.post('/auth/otp/request', { phone }), {
      status: 503,
      code: 'code_not_sent',
    });
  assert.ok((await verify(phone, code)).token);
  shop.gateways.sms = sms;
  assert.deepEqual(await atOnce(5, () => ask(phone)), { ok: 4, too_many_codes: 1 });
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
