import { isPositive } from '../../rules/money.js';
import { aedToPoints, conversionObstacle, pointsToAed } from '../../rules/points.js';
import { shortfallShares } from '../../rules/returns.js';
import { creditWallet, debitWallet, walletBalance } from '../wallet/wallet.js';
import { postCleared, voidPending } from './ledger.js';
import { refuseIf } from './refusals.js';
import { pendingEntries } from './shoppers.js';

const paidBy = (entry) => ({ reason: 'points', refId: entry.id });

export async function convertPoints(trx, shopper, points) {
  refuseIf(conversionObstacle(shopper, points));
  const amountAed = pointsToAed(points);
  const entry = await postCleared(trx, shopper, {
    type: 'redeem',
    points: -points,
    reason: 'converted',
    facts: { amountAed },
  });
  await creditWallet(trx, shopper, amountAed, paidBy(entry));
  const balanceAed = await walletBalance(trx, shopper.userId);
  return { points, amountAed, balanceAed, clearedPoints: shopper.clearedPoints };
}

/** Buys back points that were spent before a refund took them. `payout` is due to a card or bank. */
export async function settleShortfall(trx, shopper, orderId, payout) {
  const { points, fromWallet, ...amounts } = shortfallShares({
    clearedPoints: shopper.clearedPoints,
    walletBalance: await walletBalance(trx, shopper.userId),
    payout,
  });
  if (points > 0) {
    const facts = { amountAed: amounts.shortfallAed, fromWalletAed: fromWallet };
    const entry = await postCleared(trx, shopper, {
      type: 'redeem',
      points,
      orderId,
      reason: 'shortfall',
      facts,
    });
    await debitWallet(trx, shopper, fromWallet, paidBy(entry));
  }
  return amounts;
}

/** Empties a closing account through the books, so that it owes and is owed nothing unexplained. */
export async function forfeitBalances(trx, shopper) {
  const redeem = (points) =>
    postCleared(trx, shopper, { type: 'redeem', points, reason: 'account_closed' });
  for (const entry of await pendingEntries(trx)
    .selectAll()
    .where('userId', '=', shopper.userId)
    .execute()) {
    await voidPending(trx, shopper, entry, 'account_closed');
  }
  const credit = await walletBalance(trx, shopper.userId);
  if (isPositive(credit))
    await debitWallet(trx, shopper, credit, paidBy(await redeem(aedToPoints(credit))));
  if (shopper.clearedPoints > 0) await redeem(-shopper.clearedPoints);
}
