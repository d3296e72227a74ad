import { canWithdraw } from '../../rules/tiers.js';
import { entriesOf, postCleared } from './ledger.js';
import { buyBack } from './redemption.js';
import { rejectUnpaidWithdrawals } from './withdrawals.js';

// A refund buys back once, for all its reversals, after it has credited the wallet.
const SETTLED_BY_THE_REFUND = ['items_returned', 'reviewed_item_returned', 'milestone_lost'];

/**
 * Takes back `points` of a cleared entry, or all of them, whatever the balance is.
 * Returns nothing if the whole entry has been reversed before.
 */
export async function reverseEntry(trx, member, entry, { points, reason, facts }) {
  const reversal = await postCleared(trx, member, {
    type: 'reversal',
    points: -(points ?? entry.points),
    multiplier: entry.multiplier,
    orderId: entry.orderId,
    reversesId: entry.id,
    onceKey: points ? undefined : `reversal:${entry.id}`,
    reason,
    facts: { ...facts, reversedType: entry.type },
    announceAs: 'points_reversed',
  });
  if (!reversal) return undefined;
  if (!canWithdraw(member.tier) || member.clearedPoints < 0)
    await rejectUnpaidWithdrawals(trx, member);
  if (!SETTLED_BY_THE_REFUND.includes(reason)) await buyBack(trx, member, reversal);
  return reversal;
}

/** Takes back the award that `onceKey` names, if it was made, and returns the points taken. */
export async function reverseAward(trx, member, onceKey, reason) {
  const award = await entriesOf(trx, member.userId)
    .where('onceKey', '=', onceKey)
    .executeTakeFirst();
  const reversal = award && (await reverseEntry(trx, member, award, { reason }));
  return reversal ? award.points : 0;
}
