import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { TEST_CARD, buy } from '../demo/driver.js';
import { DEMO_CODE as code } from '../demo/stand-ins.js';
import { assertBooksAgree } from '../testing/books.js';
import { grant } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();
const ADDRESS = { emirate: 'fujairah', area: 'Al Faseel', street: '2nd', building: '8' };
const cleared = async (shopper) => (await shopper.get('/rewards')).clearedPoints;
const askForCode = (phone) => shop.guest.post('/auth/otp/request', { phone });

test('a refused referral code leaves the sign-in code usable', async () => {
  const first = await shop.signUp();
  const second = await shop.signUp({ referralCode: first.user.referralCode });
  const third = await shop.signUp({ referralCode: second.user.referralCode });
  assert.equal(second.user.referredBy, first.user.id);
  for (const [phone, referralCode, refusal] of [
    [shop.newPhone(), 'NOBODY', 'referral_unknown'],
    [first.user.phone, first.user.referralCode, 'referral_own'],
    [first.user.phone, third.user.referralCode, 'referral_circle'],
  ]) {
    await askForCode(phone);
    const verify = (extras) => shop.guest.post('/auth/otp/verify', { phone, code, ...extras });
    await assert.rejects(verify({ referralCode }), { status: 422, code: refusal });
    assert.equal((await verify()).user.referredBy, null);
  }
});

test('a left-over referral code does not hold up an existing shopper', async () => {
  const [friend, buyer, idle] = [await shop.signUp(), await shop.signUp(), await shop.signUp()];
  await buy(buyer, [[await shop.addProduct('60')]]);
  for (const [{ user }, extras, refusal] of [
    [buyer, { referralCode: friend.user.referralCode }, 'referral_too_late'],
    [buyer, { referralCode: 'NOBODY' }, 'referral_unknown'],
    [idle, { referralCode: idle.user.referralCode, skipRefusedReferral: true }, 'referral_own'],
  ]) {
    await askForCode(user.phone);
    const reply = await shop.guest.post('/auth/otp/verify', { phone: user.phone, code, ...extras });
    assert.deepEqual(
      [reply.user.id, reply.user.referredBy, reply.referralRefusal],
      [user.id, null, refusal],
    );
  }
});

test('a referral code is entered once, until the first order', async () => {
  const [referrer, early, late] = [await shop.signUp(), await shop.signUp(), await shop.signUp()];
  const enter = (shopper, { user }) =>
    shopper.post('/me/referral', {
      referralCode: user.referralCode.toLowerCase().replace(/^..../, '$& - '),
    });
  assert.equal((await enter(early, referrer)).referredBy, referrer.user.id);
  await assert.rejects(enter(early, late), { code: 'referral_already_set' });
  await buy(late, [[await shop.addProduct('60')]]);
  await assert.rejects(enter(late, referrer), { code: 'referral_too_late' });
});

test('undoing a follow or a profile field takes nothing back and earns nothing again', async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  await shopper.patch('/me', { name: 'Test', email: 'a@example.com', birthday: '1990-01-01' });
  assert.equal(await cleared(shopper), 300);
  for (let round = 0; round < 2; round++) {
    await shopper.patch('/me', { gender: 'male' });
    await shopper.post('/rewards/follow');
    await shopper.patch('/me', { gender: '' });
    assert.equal((await shopper.delete('/rewards/follow')).clearedPoints, 700);
  }
  assert.equal((await shopper.patch('/me', { role: 'staff' })).role, 'shopper');
});

test('a profile edit saves only its own fields, and never undoes one unseen', async () => {
  const shopper = await shop.signUp();
  await shopper.patch('/me', { name: 'Huda', birthday: '1990-01-01' });
  const { name } = await shopper.patch('/me', { gender: 'female', seen: { gender: null } });
  assert.equal(name, 'Huda');
  await assert.rejects(shopper.patch('/me', { name: 'Noor', seen: { name: null } }), {
    status: 409,
    details: [{ field: 'name', code: 'edit_conflict', current: 'Huda' }],
  });
  const edit = { birthday: '1991-02-03', seen: { birthday: '1990-01-01' } };
  assert.equal((await shopper.patch('/me', edit)).birthday, '1991-02-03');
});

test('input as people type it gives what clean input does', async () => {
  const shopper = await shop.signUp({ phone: '+971501234567' });
  for (const phone of [
    '050 123 4567',
    '00971501234567',
    '+971 (050) 123-4567',
    '\u202A٠٥٠١٢٣٤٥٦٧',
    '۰۵۰۱۲۳۴۵۶۷',
  ]) {
    shop.clock.advanceWallTime(10 * MINUTE_MS);
    assert.equal((await shop.signUp({ phone, code: '١٢٣ ٤٥٦' })).user.id, shopper.user.id);
  }
  await grant(shop, shopper, 20_000);
  assert.equal((await shopper.post('/wallet/convert', { points: '١٬٠٠٠' })).amountAed, '10.00');
  const withdraw = (amountAed) =>
    shopper.post('/withdrawals', { iban: 'ae٠٧ 0331 2345-6789 0123 456', amountAed });
  assert.equal((await withdraw('٦٠٫٥')).points, 6_050);
  await assert.rejects(withdraw('60.505'), { status: 400, code: 'amount_decimals' });
  await assert.rejects(withdraw('1,250'), { status: 400, code: 'amount_ambiguous' });
  const card = { ...TEST_CARD, number: '٤٢٤٢ 4242-4242 4242', expiry: '١٢ / ٣٩', cvc: '١٢٣' };
  assert.ok((await shopper.post('/payments/card', { ...card, amountAed: 'AED 5' })).paymentRef);
});

test('addresses need no pin, keep one default, and never change a placed order', async () => {
  const shopper = await shop.signUp();
  const add = (fields) =>
    shopper.post('/addresses', { ...ADDRESS, phone: '050 111 2222', ...fields });
  const defaults = async () =>
    (await shopper.get('/addresses')).items
      .filter(({ isDefault }) => isDefault)
      .map(({ id }) => id);
  const first = await add();
  assert.deepEqual([first.phone, first.lat, first.isDefault], ['+971501112222', null, true]);
  await assert.rejects(add({ emirate: 'muscat' }), { status: 400 });
  const second = await add({ lat: 25.1, lng: 56.3, area: 'Sakamkam', isDefault: true });
  assert.deepEqual(await defaults(), [second.id]);
  const order = await buy(shopper, [[await shop.addProduct('60')]]);
  await shopper.delete(`/addresses/${second.id}`);
  assert.deepEqual(await defaults(), [first.id]);
  assert.equal((await shopper.get(`/orders/${order.id}`)).addressSnapshot.area, 'Sakamkam');
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
