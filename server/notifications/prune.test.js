import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysAfter } from '../../rules/time.js';
import { useTestShop } from '../testing/shop.js';
import { notify } from './notify.js';
import { NOTIFICATIONS_KEPT_DAYS, pruneNotifications } from './prune.js';

const shop = useTestShop();

test('notifications are pruned once they are older than the limit, however many', async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  const aged = (days, code) => ({
    userId: shopper.user.id,
    code,
    facts: {},
    createdAt: daysAfter(shop.clock.now(), -days),
  });
  await notify(shop.db, [
    ...Array(5_001).fill(aged(NOTIFICATIONS_KEPT_DAYS + 1, 'old')),
    aged(NOTIFICATIONS_KEPT_DAYS, 'kept'),
  ]);
  await pruneNotifications(shop);
  const { items, unread } = await shopper.get('/notifications');
  assert.deepEqual([items.map(({ code }) => code), unread], [['kept'], 1]);
});
