import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();

const change = (body) => shop.staff.patch('/staff/settings', body);
const read = () => shop.staff.get('/staff/settings');

test('only null ends the launch period: a blank or impossible date is refused', async () => {
  const before = await read();
  await assert.rejects(change({ launchPeriodEndsAt: ' ' }), { code: 'required' });
  await assert.rejects(change({ launchPeriodEndsAt: '2027-04-31T10:00' }), {
    code: 'date_invalid',
  });
  assert.deepEqual(await read(), before);
  assert.equal((await change({ launchPeriodEndsAt: null })).launchPeriodEndsAt, null);
});

test('a tax number is read as people type it, and can be removed', async () => {
  assert.equal((await change({ trn: 'TRN: ١٠٠-1234-5678-9003' })).trn, '100123456789003');
  await assert.rejects(change({ trn: '10012345' }), { code: 'trn_invalid' });
  assert.equal((await change({ trn: '' })).trn, null);
});

test('an edit clashes only where a field that it changes has moved to another value', async () => {
  const seen = await read();
  await change({ deliveryFeeAed: '12', launchPeriodEndsAt: '2030-01-01T00:00', seen });
  await change({ legalName: 'Falaj LLC', deliveryFeeAed: '12.00', seen });

  const { status, body } = await shop.staff.send('PATCH', '/staff/settings', {
    deliveryFeeAed: '15',
    maxOpenCashOrders: 2,
    seen,
  });
  assert.deepEqual(
    [status, body.error.details],
    [409, [{ field: 'deliveryFeeAed', code: 'edit_conflict', current: '12.00' }]],
  );
  const now = await read();
  assert.deepEqual([now.deliveryFeeAed, now.maxOpenCashOrders], ['12.00', seen.maxOpenCashOrders]);
  await change({ launchPeriodEndsAt: null, seen: now });
});
