// What became of the refunds to a card.
import { sql } from 'kysely';
import { anyOf, anyRow } from '../db/helpers.js';
import { conflict } from '../http/errors.js';
import { creditWallet } from '../wallet/wallet.js';
import { notifyPayer } from './payer.js';

/** A refund that the bank declined, and that staff have yet to pay another way. */
export const isOwed = sql`kind = 'refund' and card_actions.status = 'declined' and paid_by is null`;

/** Whether a refund has yet to reach the shopper. */
export const isMoneyOwed = (db, userId) =>
  anyRow(
    db
      .selectFrom('cardActions')
      .where('userId', '=', userId)
      .where('causeId', 'is not', null)
      .where(sql`(status in ('waiting', 'pending') or ${isOwed})`),
  );

const CARD_STATES = { waiting: 'pending', deducted: 'done' };

/**
 * Adds `cardRefund` to each of `causes`, which are returns or cancelled orders. It is null, or has
 * `cardState` (pending, done or declined), `neverCharged`, and `paidBy` (wallet or transfer) once
 * staff have paid a declined one.
 */
export async function withCardRefunds(db, causes) {
  if (causes.length === 0) return causes;
  const refunds = await db
    .selectFrom('cardActions')
    .select(['id', 'causeId', 'status', 'amountAed', 'paidBy'])
    .where('userId', '=', anyOf(causes.map(({ userId }) => userId)))
    .where('causeId', '=', anyOf(causes.map(({ id }) => id)))
    .execute();
  const byCause = new Map(
    refunds.map(({ causeId, status, ...refund }) => [
      causeId,
      { ...refund, cardState: CARD_STATES[status] ?? status, neverCharged: status === 'deducted' },
    ]),
  );
  return causes.map((cause) => ({ ...cause, cardRefund: byCause.get(cause.id) ?? null }));
}

/** Pays a declined refund to the locked shopper's wallet, or records staff's transfer. */
export async function payRefundAnotherWay(trx, member, id, { paidBy, transferReference }) {
  const refund = await trx
    .updateTable('cardActions')
    .set({ paidBy, paidAt: member.now, transferReference })
    .where('id', '=', id)
    .where(isOwed)
    .returning(['paymentId', 'amountAed'])
    .executeTakeFirst();
  if (!refund) throw conflict('refund_not_owed', 'This is not a declined refund, or it is paid.');
  const { paymentId, amountAed } = refund;
  const code = `refund_paid_by_${paidBy}`;
  const orderId = await notifyPayer(trx, paymentId, code, member.now, { amountAed });
  if (paidBy === 'wallet')
    await creditWallet(trx, member, amountAed, { reason: 'refund', refId: orderId });
}
