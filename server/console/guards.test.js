// What keeps staff from acting on a screen that is out of date, or for themselves.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '../db/paging.js';
import { advance, askToReturn, buy } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { IBAN, grant, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { setStaffRole } from '../accounts/users.js';
import { busyShopper } from '../testing/records.js';

const shop = useTestShop();
const COD = { payMethod: 'cod' };

test("editing a campaign neither undoes a colleague's change nor revives it", async () => {
  const form = {
    name: 'Eid',
    bonusMultiplier: 2,
    startsAt: '2030-01-01T00:00',
    endsAt: '2030-01-02T00:00',
  };
  const { id, version } = await shop.staff.post('/staff/campaigns', form);
  const edit = (changes) => shop.staff.put(`/staff/campaigns/${id}`, { ...form, ...changes });
  const theirs = await edit({ bonusMultiplier: 3, versionSeen: version });
  await assert.rejects(edit({ versionSeen: version }), {
    status: 409,
    code: 'campaign_changed',
    details: theirs,
  });
  assert.deepEqual((await shop.staff.get('/staff/campaigns')).items, [theirs]);
  await assert.rejects(edit({ endsAt: form.startsAt }), { code: 'ends_before_start' });
  const latest = await edit({});
  await shop.staff.post(`/staff/campaigns/${id}/end`);
  for (const versionSeen of [latest.version, undefined])
    await assert.rejects(edit({ versionSeen }), { status: 409, code: 'campaign_ended' });
  assert.deepEqual((await shop.guest.get('/campaigns')).items, []);
});

test('a refund is recorded only at the amounts that staff saw', async () => {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('500')]];
  const order = await receive(shop, shopper, lines, COD);
  shop.clock.advanceDays(7);
  const request = await askToReturn(shopper, order, lines, { iban: IBAN });
  await advance(shop.staff, 'returns', request, 'approved');
  const url = `/staff/returns/${request.id}`;
  const refundAt = (expected) => shop.staff.post(`${url}/status`, { status: 'refunded', expected });
  const { estimate } = await shop.staff.get(url);
  assert.equal(estimate.payoutAed, '400.00');

  await shopper.post('/wallet/convert', { points: 5_900 });
  await buy(shopper, [[await shop.addProduct('59')]], { payMethod: 'wallet' });
  const details = { ...estimate, shortfallAed: '6.00', payoutAed: '394.00' };
  await assert.rejects(refundAt(estimate), { status: 409, code: 'refund_changed', details });
  assert.equal((await shop.staff.get(url)).status, 'approved');
  assert.equal((await shopper.get('/rewards')).clearedPoints, 0);
  assert.equal((await refundAt(details)).payoutAed, '394.00');
});

test('a queue pages newest first, or oldest first when asked', async () => {
  const ids = [];
  while (ids.length <= PAGE_SIZE) {
    const shopper = await shop.signUp();
    for (let n = 0; n < 9; n++)
      ids.push((await shopper.post('/tickets', { topic: 'order', text: 'Hello' })).id);
  }
  for (const [query, expected] of [
    ['', ids.toReversed()],
    ['&oldestFirst=true', ids],
  ]) {
    const first = await shop.staff.get(`/staff/tickets?status=open${query}`);
    const rest = await shop.staff.get(
      `/staff/tickets?status=open${query}&cursor=${first.nextCursor}`,
    );
    assert.deepEqual(
      [...first.items, ...rest.items].map(({ id }) => id),
      expected,
    );
  }
});

test('staff grant, refund and approve nothing for their own account', async () => {
  const own = await busyShopper(shop, await shop.addProduct('100'));
  const { shopper } = own;
  await setStaffRole(shop, shopper.user.phone, true);
  const grants = `/staff/shoppers/${shopper.user.id}/grants`;
  for (const act of [
    () => grant({ staff: shopper }, shopper, 1),
    () => shopper.post(`${grants}/${own.grant.id}/reverse`, { reason: 'Mine' }),
    () => advance(shopper, 'orders', own.placed, 'paid'),
    () => advance(shopper, 'returns', own.request, 'approved'),
    () => advance(shopper, 'withdrawals', own.withdrawal, 'approved'),
  ])
    await assert.rejects(act(), { status: 403, code: 'own_account' });
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
