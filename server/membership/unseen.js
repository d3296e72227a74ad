// What the app shows over any screen, once: the welcome, a change of tier, a milestone.
import { canWithdraw, outranks } from '../../rules/tiers.js';
import { firstRows } from '../db/paging.js';
import { markRead } from '../notifications/notify.js';
import { markTierSeen } from '../rewards/members.js';
import { lastTierChange } from './history.js';

/** The withdrawals that were stopped when, or since, the shopper last left `tier`. */
function stoppedWithdrawals(db, userId, tier) {
  const leftAt = firstRows(db.selectFrom('tierChanges'), { limit: 1 }, { userId })
    .select('createdAt')
    .where('fromTier', '=', tier);
  return db
    .selectFrom('withdrawals')
    .select(['amountAed', 'points'])
    .where('userId', '=', userId)
    .where('status', '=', 'rejected')
    .where('rejectionReason', '=', 'points_reversed')
    .where('updatedAt', '>=', leftAt)
    .orderBy('seq')
    .execute();
}

/** The welcome, or a tier that the shopper has not been shown yet. */
export async function unseenTierChange(db, { userId, tier, seenTier }) {
  if (seenTier === tier) return null;
  const isDrop = outranks(seenTier ?? tier, tier);
  const change = await lastTierChange(db, userId, isDrop);
  // A client can mark as seen a tier that was never held.
  if (!change) return null;
  return {
    kind: !seenTier ? 'welcome' : isDrop ? 'drop' : 'rise',
    fromTier: seenTier,
    change,
    stoppedWithdrawals: canWithdraw(seenTier) ? await stoppedWithdrawals(db, userId, seenTier) : [],
  };
}

/** A milestone is celebrated while its notification is unread. */
export async function markSeen(trx, userId, tier) {
  await markRead(trx, userId).where('code', '=', 'milestone_reached').execute();
  await markTierSeen(trx, userId, tier);
  return {};
}
