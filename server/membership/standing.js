import { TIERS, comingPromotion, outranks, progressToNextTier } from '../../rules/tiers.js';
import { lastTierChange } from '../rewards/history.js';
import { pendingEntries, readMember } from '../rewards/members.js';

/** Pending points in the order in which they clear; those waiting for delivery come last. */
export const pendingInOrder = async (db, { userId, pendingPoints }) =>
  pendingPoints === 0
    ? []
    : pendingEntries(db)
        .select(['points', 'clearsAt'])
        .where('userId', '=', userId)
        .orderBy('clearsAt')
        .orderBy('seq')
        .execute();

/** The welcome, or a tier that the shopper has not been shown yet. */
async function newsFor(db, { userId, tier, seenTier }) {
  if (seenTier === tier) return null;
  const isDrop = outranks(seenTier ?? tier, tier);
  const change = await lastTierChange(db, userId, isDrop);
  if (!seenTier) return { kind: 'welcome', fromTier: null, change };
  // A client can mark as seen a tier that was never held.
  return change ? { kind: isDrop ? 'drop' : 'rise', fromTier: seenTier, change } : null;
}

export async function describeStanding(services, userId) {
  const member = await readMember(services, userId);
  const progress = progressToNextTier(member.lifetimePoints);
  const reachesNextTier = progress.nextTier && member.pendingPoints >= progress.pointsToNextTier;
  return {
    ...member,
    ...progress,
    canWithdraw: TIERS[member.tier].canWithdraw,
    promotion: reachesNextTier
      ? comingPromotion(member.lifetimePoints, await pendingInOrder(services.db, member))
      : null,
    news: await newsFor(services.db, member),
  };
}
