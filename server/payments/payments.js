// A payment goes attempted → authorised → taken (by an order) → captured, or ends declined or released.
import { sql } from 'kysely';
import { isPositive } from '../../rules/money.js';
import { MINUTE_MS } from '../../rules/time.js';
import { insertRows, newId } from '../db/helpers.js';
import { param, preparedRow } from '../db/prepared.js';
import { againstRule } from '../http/errors.js';

const UNTAKEN_FOR_MS = 15 * MINUTE_MS;
const isUntaken = sql`status in ('attempted', 'authorised')`;

const queue = (trx, kind, payments) =>
  insertRows(
    trx,
    'cardActions',
    payments.map(({ id, userId, amountAed }) => ({
      id: newId(),
      paymentId: id,
      userId,
      kind,
      amountAed,
    })),
  );

const paymentOf = ({ userId, paymentRef }, amountAed) => ({ id: paymentRef, userId, amountAed });

const releasing = (trx) =>
  trx
    .updateTable('cardPayments')
    // A request that never succeeded has not used up its key.
    .set({ status: 'released', keyHash: sql`case when status <> 'attempted' then key_hash end` })
    .returning(['id', 'userId', 'amountAed']);

const release = async (trx, update) => queue(trx, 'release', await update.execute());

export const unusablePayment = () =>
  againstRule('payment_unusable', 'This payment is used, expired or for another amount.');

const markTaken = preparedRow((db) =>
  db
    .updateTable('cardPayments')
    .set({ status: 'taken', ordered: true })
    .where('id', '=', param('paymentRef'))
    .where('userId', '=', param('userId'))
    .where('amountAed', '=', param('total'))
    .where('status', '=', 'authorised')
    .returning('id'),
);

/** A payment serves one order, of the same shopper and the same amount. */
export async function takePayment(trx, { userId, paymentRef, total }) {
  if (!paymentRef) throw againstRule('payment_required', 'Authorise the card first.');
  if (!(await markTaken(trx, { userId, paymentRef, total }))) throw unusablePayment();
}

export const readPayment = (db, { paymentRef }) =>
  db
    .selectFrom('cardPayments')
    .select(['status', 'last4'])
    .where('id', '=', paymentRef)
    .executeTakeFirst();

export const capturePayment = (trx, order) =>
  queue(trx, 'capture', [paymentOf(order, order.total)]);

export async function refundPayment(trx, order, amountAed) {
  if (isPositive(amountAed)) await queue(trx, 'refund', [paymentOf(order, amountAed)]);
}

/** Gives a cancelled order's money back. A release also undoes a capture that is not yet confirmed. */
export async function cancelPayment(trx, order) {
  const released = await releasing(trx)
    .where('id', '=', order.paymentRef)
    .where('status', '=', 'taken')
    .execute();
  if (released.length === 0) return refundPayment(trx, order, order.total);
  await trx
    .updateTable('cardActions')
    .set({ status: 'dropped' })
    .where('paymentId', '=', order.paymentRef)
    .where('status', '=', 'pending')
    .execute();
  return queue(trx, 'release', released);
}

/** Frees the hold behind a refused order, unless it is for `usableAmount` and can serve a retry. */
export const releaseUntaken = (trx, { userId, paymentRef }, usableAmount = '0') =>
  release(
    trx,
    releasing(trx)
      .where('id', '=', paymentRef)
      .where('userId', '=', userId)
      .where('amountAed', '<>', usableAmount)
      .where(isUntaken),
  );

export const releaseAbandoned = ({ db, clock }) =>
  db.transaction().execute((trx) =>
    release(
      trx,
      releasing(trx)
        .where(isUntaken)
        .where('createdAt', '<=', new Date(clock.now() - UNTAKEN_FOR_MS)),
    ),
  );

/** Leaves a deleted account's payments with their amounts and nothing of the card. */
export const eraseCardDigits = (trx, userId) =>
  trx
    .updateTable('cardPayments')
    .set({ last4: '••••', requestHash: null })
    .where('userId', '=', userId)
    .execute();
