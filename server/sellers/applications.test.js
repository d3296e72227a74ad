import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../db/helpers.js';
import { advance } from '../demo/driver.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

const apply = async (shopper, fields) =>
  shopper.post('/seller-applications', {
    company: 'Saqr Trading',
    licenceNo: 'CN-1234567',
    categories: [(await shop.addCategory()).id],
    contact: 'sales@saqr.example',
    ...fields,
  });
const decide = (application, ...statuses) =>
  advance(shop.staff, 'seller-applications', application, ...statuses);

test('an application is reviewed and accepted, and the applicant hears of each step', async () => {
  const shopper = await shop.signUp();
  const application = await apply(shopper);
  const [queued] = (await shop.staff.get('/staff/seller-applications?status=new')).items;
  assert.deepEqual([queued.id, queued.shopperPhone], [application.id, shopper.user.phone]);

  await decide(application, 'reviewing', 'accepted');
  assert.equal((await shopper.get('/seller-applications')).items[0].status, 'accepted');
  const [accepted, reviewing] = (await shopper.get('/notifications')).items;
  assert.deepEqual(
    [accepted.code, reviewing.code, accepted.facts.company],
    ['application_accepted', 'application_reviewing', 'Saqr Trading'],
  );
  await assert.rejects(decide(application, 'declined'), { status: 409, code: 'status_changed' });
  assert.deepEqual((await (await shop.signUp()).get('/seller-applications')).items, []);
});

test('one application is open at a time, and a declined applicant may try again', async () => {
  const shopper = await shop.signUp();
  const tries = await Promise.allSettled([apply(shopper), apply(shopper)]);
  assert.deepEqual(
    tries.flatMap(({ reason }) => reason?.code ?? []),
    ['application_open'],
  );
  const { id } = await decide(tries.find(({ value }) => value).value, 'reviewing');
  await assert.rejects(apply(shopper), { code: 'application_open' });

  const note = 'The licence has expired.';
  await shop.staff.post(`/staff/seller-applications/${id}/status`, { status: 'declined', note });
  await apply(shopper);
  const { items } = await shopper.get('/seller-applications');
  assert.deepEqual(
    items.map(({ status, staffNote }) => [status, staffNote]),
    [
      ['new', null],
      ['declined', note],
    ],
  );
});

test('staff do not decide their own application', async () => {
  await assert.rejects(decide(await apply(shop.staff), 'accepted'), { code: 'own_account' });
});

test('licences and contacts are read as people type them', async () => {
  const cases = [
    [' cn-١٢٣ ٤٥٦٧', '٠٥٠ ١٢٣ ٤٥٦٧', 'CN1234567', '+971501234567'],
    ['4021/2019', '(04) 123-4567', '4021/2019', '041234567'],
    ['778899', '0044 20 7946 0000', '778899', '+442079460000'],
    ['778899', '\u200f Sales@Saqr.Example ', '778899', 'sales@saqr.example'],
  ];
  for (const [licenceNo, contact, ...stored] of cases) {
    const application = await apply(await shop.signUp(), { licenceNo, contact });
    assert.deepEqual([application.licenceNo, application.contact], stored);
  }
});

test('a bad field is refused by its cause', async () => {
  const shopper = await shop.signUp();
  const refusals = {
    licence_invalid: { licenceNo: 'pending' },
    contact_invalid: { contact: 'call me' },
    required: { categories: [] },
    category_unknown: { categories: [newId()] },
  };
  for (const [code, fields] of Object.entries(refusals))
    await assert.rejects(apply(shopper, fields), { code });
});

test('a deleted account leaves only its accepted company, without the contact', async () => {
  const shopper = await shop.signUp();
  await decide(await apply(shopper), 'declined');
  const accepted = await decide(await apply(shopper), 'accepted');
  await apply(shopper);
  await shopper.delete('/me');
  const { items } = await shop.staff.get('/staff/seller-applications');
  assert.deepEqual(
    items
      .filter(({ userId }) => userId === shopper.user.id)
      .map(({ id, company, contact }) => [id, company, contact]),
    [[accepted.id, 'Saqr Trading', null]],
  );
});
