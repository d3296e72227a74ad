import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_ADDRESS, TEST_IBAN, askToReturn, refund } from '../demo/driver.js';
import { grant, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

let homes = 0;

async function resident(extras, address = { building: `Villa ${++homes}` }) {
  const shopper = await shop.signUp(extras);
  await shopper.post('/addresses', { ...TEST_ADDRESS, phone: shopper.user.phone, ...address });
  return shopper;
}

async function findingsAbout({ user }) {
  const { items } = await shop.staff.get('/staff/watch-list');
  return items
    .filter(({ accounts }) => accounts.some(({ id }) => id === user.id))
    .map(({ reasons, stakeAed }) => [
      Object.fromEntries(reasons.map(({ reason, count }) => [reason, count])),
      stakeAed,
    ]);
}

test('a ring at one address is one finding, however each typed it, and its referrer another', async () => {
  const product = await shop.addProduct('100');
  const referrer = await resident();
  const ring = [];
  for (const building of ['Flat 12', 'flat  12', 'FLAT-12', 'Flat ١٢', 'Flat 12.']) {
    const { referralCode } = referrer.user;
    ring.push(await resident({ referralCode }, { building, phone: '0509999999' }));
    await receive(shop, ring.at(-1), [[product]]);
    if (ring.length === 2) assert.deepEqual(await findingsAbout(ring[0]), []);
  }
  const [address] = (await ring[0].get('/addresses')).items;
  await ring[0].delete(`/addresses/${address.id}`);
  // Each had 53 AED of bonuses and 25 off, and earned the referrer 5.
  assert.deepEqual(await findingsAbout(ring[0]), [
    [{ shared_address: 5, shared_phone: 5 }, '415.00'],
  ]);
  assert.deepEqual(await findingsAbout(referrer), [[{ many_referrals: 5 }, '25.00']]);

  const { items } = await shop.staff.get(`/staff/shoppers/${referrer.user.id}/referrals`);
  assert.deepEqual(
    items.map(({ phone, status }) => [phone, status]),
    ring.map(({ user }) => [user.phone, 'awarded']).reverse(),
  );
});

test('two accounts that withdraw to one IBAN are listed, with what they asked for', async () => {
  const queens = [await resident(), await resident()];
  for (const queen of queens) {
    await grant(shop, queen, 20_000);
    await queen.post('/withdrawals', { iban: TEST_IBAN, amountAed: '60' });
  }
  assert.deepEqual(await findingsAbout(queens[0]), [[{ shared_iban: 2 }, '120.00']]);
});

test('a shopper who keeps climbing and returning is listed for both', async () => {
  const shopper = await resident();
  const product = await shop.addProduct('14000');
  for (let round = 0; round < 3; round++) {
    const order = await receive(shop, shopper, [[product]]);
    shop.clock.advanceDays(8);
    await refund(shop.staff, await askToReturn(shopper, order, [[product]]));
    if (round === 0) assert.deepEqual(await findingsAbout(shopper), []);
  }
  assert.deepEqual(await findingsAbout(shopper), [
    [{ tier_lost: 3, mostly_returns: 3 }, '41900.00'],
  ]);
});

test('so is one who earns more by reviewing than by buying', async () => {
  const shopper = await resident();
  const trinkets = await Promise.all(Array.from({ length: 10 }, () => shop.addProduct('2')));
  const order = await receive(
    shop,
    shopper,
    trinkets.map((product) => [product]),
  );
  for (const { id } of trinkets)
    await shopper.post('/reviews', { orderId: order.id, productId: id, rating: 5 });
  assert.deepEqual(await findingsAbout(shopper), [[{ mostly_reviews: 10 }, '5.00']]);
});
