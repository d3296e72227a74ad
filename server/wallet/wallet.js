import { Decimal, aed } from '../../rules/money.js';
import { newId } from '../db/helpers.js';

export const openWallet = (trx, userId) => trx.insertInto('wallets').values({ userId }).execute();

export async function walletBalance(db, userId) {
  const wallet = await db
    .selectFrom('wallets')
    .select('balanceAed')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return wallet.balanceAed;
}

/** Adds credit to a locked shopper's wallet. `cause` is {reason, refId}. */
export async function creditWallet(trx, { userId, now }, amount, cause) {
  if (new Decimal(amount).isZero()) return;
  const amountAed = aed(amount);
  await trx
    .insertInto('walletTransactions')
    .values({ userId, id: newId(), amountAed, ...cause, createdAt: now })
    .execute();
  await trx
    .updateTable('wallets')
    .set((wallet) => ({ balanceAed: wallet('balanceAed', '+', amountAed) }))
    .where('userId', '=', userId)
    .execute();
}

export const debitWallet = (trx, member, amount, cause) =>
  creditWallet(trx, member, new Decimal(amount).negated(), cause);
