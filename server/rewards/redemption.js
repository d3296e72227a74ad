import { isPositive } from '../../rules/money.js';
import { aedToPoints, conversionObstacle, pointsToAed } from '../../rules/points.js';
import { shortfallShares } from '../../rules/returns.js';
import { creditWallet, debitWallet, walletBalance } from '../wallet/wallet.js';
import { postCleared, voidPending } from './ledger.js';
import { refuseIf } from './refusals.js';
import { pendingEntries } from './members.js';
import { requireNotSuspended } from './suspension.js';

const paidBy = (entry) => ({ reason: 'points', refId: entry.id });

async function turnIntoCredit(trx, member, points, cause) {
  requireNotSuspended(member);
  refuseIf(conversionObstacle(member, points));
  const amountAed = pointsToAed(points);
  const entry = await postCleared(trx, member, {
    type: 'redeem',
    points: -points,
    facts: { amountAed },
    ...cause,
  });
  await creditWallet(trx, member, amountAed, paidBy(entry));
  return amountAed;
}

export async function convertPoints(trx, member, points) {
  const amountAed = await turnIntoCredit(trx, member, points, { reason: 'converted' });
  const balanceAed = await walletBalance(trx, member.userId);
  return { points, amountAed, balanceAed, clearedPoints: member.clearedPoints };
}

/** Converts the points that an order is about to spend as credit. */
export async function payWithPoints(trx, member, points, orderId) {
  if (points > 0) await turnIntoCredit(trx, member, points, { reason: 'order_payment', orderId });
}

async function recoverSpentPoints(trx, member, { pointsReversed, payout }, cause) {
  const { points, fromWallet, ...amounts } = shortfallShares({
    clearedPoints: member.clearedPoints,
    pointsReversed,
    walletBalance: await walletBalance(trx, member.userId),
    payout,
  });
  const entry = await postCleared(trx, member, {
    type: 'redeem',
    points,
    ...cause,
    facts: { ...cause.facts, amountAed: amounts.shortfallAed, fromWalletAed: fromWallet },
  });
  if (entry) await debitWallet(trx, member, fromWallet, paidBy(entry));
  return amounts;
}

/** Buys back points that were spent before a refund took them. `payout` is due to a card or bank. */
export const settleShortfall = (trx, member, orderId, payout, pointsReversed) =>
  recoverSpentPoints(trx, member, { pointsReversed, payout }, { orderId, reason: 'shortfall' });

/** The same for any other reversal, from the wallet alone. */
export const buyBack = (trx, member, reversal) =>
  recoverSpentPoints(
    trx,
    member,
    { pointsReversed: -reversal.points, payout: 0 },
    { reason: 'buy_back', facts: { reversalId: reversal.id }, announceAs: 'points_bought_back' },
  );

/** Empties a closing account through the books, so that it owes and is owed nothing unexplained. */
export async function forfeitBalances(trx, member) {
  const redeem = (points) =>
    postCleared(trx, member, { type: 'redeem', points, reason: 'account_closed' });
  for (const entry of await pendingEntries(trx)
    .selectAll()
    .where('userId', '=', member.userId)
    .execute()) {
    await voidPending(trx, member, entry, 'account_closed');
  }
  const credit = await walletBalance(trx, member.userId);
  if (isPositive(credit))
    await debitWallet(trx, member, credit, paidBy(await redeem(aedToPoints(credit))));
  if (member.clearedPoints > 0) await redeem(-member.clearedPoints);
}
