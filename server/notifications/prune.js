import { sql } from 'kysely';
import { daysAfter } from '../../rules/time.js';
import { inBatches } from '../pacing.js';

export const NOTIFICATIONS_KEPT_DAYS = 90;
const ROWS_PER_BATCH = 2_000;

/** Deletes old notifications, read or not. The orders and entries that they tell of stay. */
export async function pruneNotifications({ db, clock }, signal) {
  const oldest = db
    .selectFrom('notifications')
    .select(['userId', 'seq'])
    .where('createdAt', '<', daysAfter(clock.now(), -NOTIFICATIONS_KEPT_DAYS))
    .orderBy('createdAt')
    .limit(ROWS_PER_BATCH)
    .forUpdate()
    .skipLocked();
  const batch = db.deleteFrom('notifications').where(sql`(user_id, seq)`, 'in', oldest);
  await inBatches(signal, async () => (await batch.executeTakeFirst()).numDeletedRows > 0);
}
