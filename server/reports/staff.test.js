import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateUser } from '../accounts/users.js';
import { buy } from '../demo/driver.js';
import { settleAllDue } from '../rewards/members.js';
import { onServerOnly, untilBlocked } from '../testing/database.js';
import { receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

const programme = () => shop.staff.get('/staff/programme');

test('the programme counts members and what they are owed, but no deleted account', async () => {
  const guard = await shop.signUp();
  await shop.signUp({ afterLaunch: true });
  await (await shop.signUp()).delete('/me');
  await guard.post('/wallet/convert', { points: 1_000 });
  await buy(guard, [[await shop.addProduct('200')]]);
  assert.deepEqual(await programme(), {
    tiers: [
      { tier: 'scout', members: 2 },
      { tier: 'guard', members: 1 },
      { tier: 'queen', members: 0 },
    ],
    pendingPoints: 225,
    pendingAed: '2.25',
    clearedPoints: 4_600,
    clearedAed: '46.00',
    walletsAed: '10.00',
  });
});

test('the programme counts due points as cleared, whoever holds them', onServerOnly, async () => {
  const before = await programme();
  const shopper = await shop.signUp();
  await receive(shop, shopper, [[await shop.addProduct('200')]]);
  shop.clock.advanceDays(7);
  let after;
  await shop.db.transaction().execute(async (trx) => {
    const account = trx.selectFrom('rewardAccounts').where('userId', '=', shopper.user.id);
    await account.select('tier').forUpdate().execute();
    after = programme();
    await Promise.race([after, untilBlocked(shop.db)]);
  });
  const { pendingPoints, clearedPoints } = await after;
  assert.deepEqual(
    [pendingPoints, clearedPoints],
    [before.pendingPoints, before.clearedPoints + 5_525],
  );
});

test('a server that is stopping leaves the settling to the next reader', async () => {
  const shopper = await shop.signUp();
  await receive(shop, shopper, [[await shop.addProduct('200')]]);
  shop.clock.advanceDays(7);
  await settleAllDue(shop, AbortSignal.abort());
  const account = shop.db.selectFrom('rewardAccounts').where('userId', '=', shopper.user.id);
  assert.deepEqual(await account.select('pendingPoints').execute(), [{ pendingPoints: 225 }]);
  assert.equal((await shopper.get('/rewards')).clearedPoints, 5_525);
});

test('staff find shoppers by phone or its last digits, email, code, or any part of a name', async () => {
  const names = ['Émile', "100% O'Amal", 'Omara', 'Oma', 'OMAR Ali', ...Array(26).fill('Omar')];
  const users = [];
  for (const [n, name] of names.entries()) {
    const { user } = await shop.signUp();
    users.push(await updateUser(shop.db, user.id, { name, email: `n${n}@example.com` }));
  }
  async function found(q, cursor = '') {
    const page = await shop.staff.get(`/staff/shoppers?${new URLSearchParams({ q, cursor })}`);
    const ids = page.items.map(({ id }) => id);
    return page.nextCursor ? [...ids, ...(await found(q, page.nextCursor))] : ids;
  }
  const [emile, amal, omara, , ali, ...omars] = users.map(({ id }) => id);
  assert.deepEqual(await found('oMar'), [omara, ali, ...omars].reverse());
  for (const q of ['ali', 'Ali  om']) assert.deepEqual(await found(q), [ali]);
  assert.deepEqual(await found("o'a"), [amal]);
  assert.deepEqual(await found('100%'), [amal]);
  for (const q of ['%', '\\', "'", '& !']) assert.deepEqual(await found(q), []);
  const { phone, referralCode } = users[0];
  const digits = [`0${phone.slice(4)}`, phone.slice(-4)];
  for (const q of ['Émi', ...digits, 'N0@example.com', referralCode.toLowerCase()])
    assert.deepEqual(await found(q), [emile]);
});
