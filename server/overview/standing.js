import { TIERS, comingPromotion, outranks, progressToNextTier } from '../../rules/tiers.js';
import { lastTierChange } from '../rewards/history.js';
import { pendingEntries, readShopper } from '../rewards/shoppers.js';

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

export async function describeStanding(shop, userId) {
  const shopper = await readShopper(shop, userId);
  const progress = progressToNextTier(shopper.lifetimePoints);
  const reachesNextTier = progress.nextTier && shopper.pendingPoints >= progress.pointsToNextTier;
  return {
    ...shopper,
    ...progress,
    canWithdraw: TIERS[shopper.tier].canWithdraw,
    promotion: reachesNextTier
      ? comingPromotion(shopper.lifetimePoints, await pendingInOrder(shop.db, shopper))
      : null,
    news: await newsFor(shop.db, shopper),
  };
}
