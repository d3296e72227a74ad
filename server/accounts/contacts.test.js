import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../demo/driver.js';
import { DEMO_CODE as code } from '../demo/stand-ins.js';
import { assertBooksAgree } from '../testing/books.js';
import { IBAN } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { setStaffRole } from './users.js';

const shop = useTestShop();
const ADDRESS = { emirate: 'dubai', area: 'Al Barsha', street: '4th', building: '2' };
const cleared = async (shopper) => (await shopper.get('/rewards')).clearedPoints;
const askForCode = (phone) => shop.guest.post('/auth/otp/request', { phone });

async function byEmail(email) {
  await shop.guest.post('/auth/email', { email });
  const { token, user } = await shop.guest.post('/auth/email', { email, code });
  return { ...apiClient(shop.transport, token), user };
}

async function provePhone(shopper, phone, extras) {
  await askForCode(phone);
  return shopper.post('/me/phone', { phone, code, ...extras });
}

test('an email account moves no money until it proves a phone', async () => {
  const shopper = await byEmail('first@example.com');
  assert.deepEqual([shopper.user.phoneVerified, await cleared(shopper)], [false, 5_100]);
  const { id: addressId } = await shopper.post('/addresses', { ...ADDRESS, phone: '0501112222' });
  for (const [url, body] of [
    ['/orders', { addressId, payMethod: 'cod', expectedTotal: '10' }],
    ['/wallet/convert', { points: 100 }],
    ['/withdrawals', { iban: IBAN, amountAed: '50' }],
  ])
    await assert.rejects(shopper.post(url, body), { status: 403, code: 'phone_required' });
  assert.equal((await provePhone(shopper, shop.newPhone())).phoneVerified, true);
  assert.equal((await byEmail(' FIRST@Example.com\u200F')).user.id, shopper.user.id);
  assert.equal(await cleared(shopper), 5_300);
});

test('an address typed into a profile signs in only once it is proved', async () => {
  const shopper = await shop.signUp();
  await shopper.patch('/me', { email: 'typed@example.com' });
  assert.notEqual((await byEmail('typed@example.com')).user.id, shopper.user.id);
  const email = 'proved@example.com';
  await shop.guest.post('/auth/email', { email });
  await assert.rejects(shopper.post('/me/email', { email, code: '000000' }), { status: 401 });
  await shopper.post('/me/email', { email, code });
  assert.equal((await byEmail(email)).user.id, shopper.user.id);
});

test('a number with an account offers sign-in by the same code, and merges nothing', async () => {
  const { phone, id } = (await shop.signUp()).user;
  const other = await byEmail('second@example.com');
  await assert.rejects(provePhone(other, phone), { status: 409, code: 'phone_taken' });
  const { user } = await shop.guest.post('/auth/otp/verify', { phone, code });
  assert.deepEqual([user.id, user.lifetimePoints, await cleared(other)], [id, 5_300, 5_100]);
});

test("proving a deleted account's number reverses the one-off bonuses", async () => {
  const first = await shop.signUp();
  await first.delete('/me');
  const again = await byEmail('again@example.com');
  await again.post('/rewards/follow');
  await assert.rejects(provePhone(again, first.user.phone, { warnIfReused: true }), {
    code: 'phone_reused',
    details: { pointsLost: 5_200 },
  });
  assert.equal(await cleared(again), 5_200);
  const { tier, lifetimePoints, firstOrderUsed } = await provePhone(again, first.user.phone);
  assert.deepEqual([tier, lifetimePoints, firstOrderUsed], ['scout', 0, true]);
  const { items } = await again.get('/points?type=reversal');
  assert.deepEqual(
    items.map(({ reason }) => reason),
    Array(3).fill('phone_reused'),
  );
});

test("switching to a number's account takes the email along, once", async () => {
  const { phone, id } = (await shop.signUp()).user;
  const email = 'moving@example.com';
  const [shopper, otherDevice] = [await byEmail(email), await byEmail(email)];
  await askForCode(phone);
  for (let sends = 0; sends < 2; sends++) {
    const me = await shopper.post('/me/switch', { phone, code }, 'key');
    assert.deepEqual([me.id, me.provedEmail, me.lifetimePoints], [id, email, 5_300]);
  }
  assert.equal((await byEmail(email)).user.id, id);
  await assert.rejects(otherDevice.get('/me'), { status: 401 });

  const withPhone = await shop.signUp();
  await askForCode(phone);
  await assert.rejects(withPhone.post('/me/switch', { phone, code }), {
    code: 'phone_already_set',
  });
});

test('an emptied or removed email signs in no more, unless nothing else does', async () => {
  const removals = {
    'emptied@example.com': (shopper) => shopper.patch('/me', { email: '' }),
    'removed@example.com': (shopper) => shopper.delete('/me/email'),
  };
  for (const [email, remove] of Object.entries(removals)) {
    const shopper = await byEmail(email);
    await assert.rejects(remove(shopper), { status: 422, code: 'email_needed' });
    await provePhone(shopper, shop.newPhone());
    assert.equal((await shopper.patch('/me', { name: 'Huda' })).provedEmail, email);
    assert.equal((await remove(shopper)).provedEmail, null);
    assert.notEqual((await byEmail(email)).user.id, shopper.user.id);
  }
});

async function assertMoved({ user }, phone) {
  const moved = (await shop.signUp({ phone })).user;
  assert.deepEqual([moved.id, moved.lifetimePoints], [user.id, 5_300]);
  const next = (await shop.signUp({ phone: user.phone })).user;
  assert.notEqual(next.id, user.id);
  assert.deepEqual([next.lifetimePoints, next.firstOrderUsed], [0, true]);
}

test('a shopper moves to a new number, and the old one earns no second gifts', async () => {
  const [shopper, other] = [await shop.signUp(), await shop.signUp()];
  await assert.rejects(provePhone(shopper, other.user.phone), { code: 'phone_taken' });
  const { phone } = await provePhone(shopper, shop.newPhone());
  await assertMoved(shopper, phone);
});

test("staff move a lost number with a logged reason, but never a colleague's", async () => {
  const [shopper, colleague] = [await shop.signUp(), await shop.signUp()];
  await setStaffRole(shop, colleague.user.phone, true);
  const phone = shop.newPhone();
  const move = ({ user }, changes) =>
    shop.staff.post(`/staff/shoppers/${user.id}/phone`, { phone, reason: 'Lost', ...changes });
  await assert.rejects(move(shop.staff), { code: 'own_account' });
  await assert.rejects(move(colleague), { code: 'staff_account' });
  await assert.rejects(move(shopper, { phone: colleague.user.phone }), { code: 'phone_taken' });
  await assert.rejects(move(shopper, { reason: ' ' }), { status: 400 });
  await move(shopper);
  await assert.rejects(shopper.get('/me'), { status: 401 });
  await assertMoved(shopper, phone);
  const [{ action, detail }] = (await shop.staff.get('/staff/log')).items;
  assert.deepEqual([action, detail], ['shopper_phone_moved', { phone, reason: 'Lost' }]);
});

test('signing out the other devices leaves only this one', async () => {
  const [lost, bystander] = [await shop.signUp(), await shop.signUp()];
  const kept = await shop.signUp({ phone: lost.user.phone });
  await kept.post('/auth/sign-out-others');
  await assert.rejects(lost.get('/me'), { status: 401 });
  for (const client of [kept, bystander])
    assert.equal((await client.get('/me')).id, client.user.id);
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
