import { comingPromotion, progressToNextTier } from '../../rules/standing.js';
import { canWithdraw } from '../../rules/tiers.js';
import { readMember } from '../rewards/members.js';
import { unseenTierChange } from './unseen.js';
import { pendingInOrder } from './pending.js';

/** Pending entries are read only if they could reach the next tier, under any terms known. */
async function promotionAhead(db, member, nextTier) {
  const reach = member.lifetimePoints + member.pendingPoints;
  const couldReach = ({ tiers }) => reach >= tiers[nextTier].fromPoints;
  return nextTier && [member.terms, ...member.comingTerms].some(couldReach)
    ? comingPromotion(member, await pendingInOrder(db, member))
    : null;
}

export async function describeStanding(services, userId) {
  const member = await readMember(services, userId);
  const progress = progressToNextTier(member);
  return {
    ...member,
    ...progress,
    canWithdraw: canWithdraw(member.tier),
    promotion: await promotionAhead(services.db, member, progress.nextTier),
    news: await unseenTierChange(services.db, member),
  };
}
