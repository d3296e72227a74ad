import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { askToReturn, buy } from '../demo/driver.js';
import { newId } from '../db/helpers.js';
import { grant } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { openUpgradedShop } from '../testing/upgraded-shop.js';

const shop = useTestShop();
const ADDRESS = { emirate: 'ajman', area: 'Al Nuaimiya', building: '4' };
const COD = { payMethod: 'cod' };

async function tablesHolding(db, text) {
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select from ${sql.table(name)} stored where strpos(stored::text, ${text}) > 0`.execute(db);
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

test("no table keeps anything personal, not in staff's notes, log or stored replies", async () => {
  const shopper = await shop.signUp();
  const { id: userId, phone, referralCode } = shopper.user;
  const iban = 'AE460090000000123456789';
  const [hers, note] = ['Only-Hers', 'Said-Of-Her'];
  const product = await shop.addProduct('200');
  const staffPost = (url, body) => shop.staff.post(`/staff/${url}`, body, newId());
  const decide = async (kind, { id }, statuses, more) => {
    for (const status of statuses)
      await staffPost(`${kind}/${id}/status`, { status, note, ...more });
  };

  await grant(shop, shopper, 20_000);
  const withdrawal = await shopper.post('/withdrawals', {
    iban,
    amountAed: '50',
    accountHolder: hers,
  });
  await decide('withdrawals', withdrawal, ['approved', 'paid']);
  await shopper.patch('/me', { name: hers, email: 'hers@example.com', birthday: '1987-06-05' });
  await shopper.post('/addresses', { ...ADDRESS, street: hers, phone }, 'key');
  await decide('orders', await buy(shopper, [[product]], COD), ['cancelled'], { reason: 'other' });
  const order = await buy(shopper, [[product, 3]], { ...COD, note: hers });
  await decide('orders', order, ['shipped', 'delivered'], { trackingNumber: note });
  const review = { orderId: order.id, productId: product.id, rating: 4, text: hers };
  await shopper.post('/reviews', review);
  const request = await askToReturn(shopper, order, [[product]], { iban, reason: hers });
  await decide('returns', request, ['approved', 'refunded'], { transferReference: note });
  const items = [{ productId: product.id, qty: 1 }];
  const started = await staffPost(`orders/${order.id}/returns`, { items, reason: note, iban });
  await decide('returns', started, ['rejected']);
  const ticket = await shopper.post('/tickets', { topic: 'order', text: hers });
  await staffPost(`tickets/${ticket.id}/messages`, { text: note });
  const seller = { company: 'Saqr', licenceNo: 'CN1234', categories: [product.categoryId] };
  const application = await shopper.post('/seller-applications', { ...seller, contact: phone });
  await decide('seller-applications', application, ['declined']);
  shop.clock.advanceDays(31);
  const gift = await staffPost(`shoppers/${userId}/grants`, { points: 10, reason: note });
  await staffPost(`shoppers/${userId}/grants/${gift.id}/reverse`, { reason: note });
  await staffPost(`shoppers/${userId}/suspension`, { reason: note, reasonAr: note });
  const newPhone = shop.newPhone();
  await staffPost(`shoppers/${userId}/phone`, { phone: newPhone, reason: note });

  const secrets = [hers, note, phone, newPhone, iban, referralCode, 'hers@', '1987-06-05'];
  for (const secret of secrets)
    assert.notDeepEqual(await tablesHolding(shop.db, secret), [], secret);
  await (await shop.signUp({ phone: newPhone })).delete('/me');
  for (const secret of secrets) assert.deepEqual(await tablesHolding(shop.db, secret), [], secret);

  assert.equal((await shop.staff.get(`/staff/orders/${order.id}`)).total, '500.00');
  const [{ rating, author }] = (await shop.guest.get(`/products/${product.id}/reviews`)).items;
  assert.deepEqual([rating, author], [4, null]);
  const { items: log } = await shop.staff.get('/staff/log');
  assert.deepEqual(log.find(({ action }) => action === 'points_granted').detail, { points: 10 });
});

test('the upgrade erases what the log kept of accounts deleted under 1.1.0', async (t) => {
  const upgraded = await openUpgradedShop('1.1.0', async (db, upgrade) => {
    await sql`
      insert into staff_actions (id, staff_id, action, target_id, detail, created_at)
      select id, id, 'points_granted', id, jsonb_build_object(
        'points', 7, 'reason', case when deleted_at is null then 'Of-The-Living' else 'Of-The-Gone' end
      ), created_at from users`.execute(db);
    await upgrade();
  });
  t.after(upgraded.close);
  assert.deepEqual(await tablesHolding(upgraded.db, 'Of-The-Gone'), []);
  assert.deepEqual(await tablesHolding(upgraded.db, 'Of-The-Living'), ['staff_actions']);
  assert.equal((await upgraded.signUp({ phone: '+971550000003' })).user.name, 'Test Queen');
});
