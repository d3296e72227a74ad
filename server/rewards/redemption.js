import { isPositive } from '../../rules/money.js';
import { aedToPoints, conversionObstacle, pointsToAed } from '../../rules/points.js';
import { shortfallShares } from '../../rules/returns.js';
import { creditWallet, debitWallet, walletBalance } from '../wallet/wallet.js';
import { postCleared, voidPending } from './ledger.js';
import { refuseIf } from './refusals.js';
import { pendingEntries } from './members.js';

const paidBy = (entry) => ({ reason: 'points', refId: entry.id });

export async function convertPoints(trx, member, points) {
  refuseIf(conversionObstacle(member, points));
  const amountAed = pointsToAed(points);
  const entry = await postCleared(trx, member, {
    type: 'redeem',
    points: -points,
    reason: 'converted',
    facts: { amountAed },
  });
  await creditWallet(trx, member, amountAed, paidBy(entry));
  const balanceAed = await walletBalance(trx, member.userId);
  return { points, amountAed, balanceAed, clearedPoints: member.clearedPoints };
}

/** Buys back points that were spent before a refund took them. `payout` is due to a card or bank. */
export async function settleShortfall(trx, member, orderId, payout) {
  const { points, fromWallet, ...amounts } = shortfallShares({
    clearedPoints: member.clearedPoints,
    walletBalance: await walletBalance(trx, member.userId),
    payout,
  });
  if (points > 0) {
    const facts = { amountAed: amounts.shortfallAed, fromWalletAed: fromWallet };
    const entry = await postCleared(trx, member, {
      type: 'redeem',
      points,
      orderId,
      reason: 'shortfall',
      facts,
    });
    await debitWallet(trx, member, fromWallet, paidBy(entry));
  }
  return amounts;
}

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
