// The payment of an order. Changes are made under the shopper's lock, and then the payment's.
import { sql } from 'kysely';
import { Decimal, aed, isPositive } from '../../rules/money.js';
import { daysAfter } from '../../rules/time.js';
import { anyOf } from '../db/helpers.js';
import { param, params, preparedRow } from '../db/prepared.js';
import { againstRule, conflict } from '../http/errors.js';
import { actionOn, endPayments, queueActions } from './outbox.js';
import { notifyPayer } from './payer.js';
import { lockPaymentRow, movePayments } from './states.js';

export const HOLD_DAYS = 7;

export const unusablePayment = () =>
  againstRule('payment_unusable', 'This payment is used, expired or for another amount.');

const markTaken = preparedRow((db) =>
  movePayments(db, 'taken', params(['orderId']))
    .where('id', '=', param('paymentRef'))
    .where('userId', '=', param('userId'))
    .where('amountAed', '=', param('amountAed'))
    .returning('id'),
);

/** A payment serves one order, of the same shopper and the same amount. */
export async function takePayment(trx, { id: orderId, userId, paymentRef }, amountAed) {
  if (!paymentRef) throw againstRule('payment_required', 'Authorise the card first.');
  if (!(await markTaken(trx, { userId, paymentRef, orderId, amountAed }))) throw unusablePayment();
}

const sumOfActions = (condition) => sql`(select coalesce(sum(amount_aed), 0) from card_actions
  where payment_id = card_payments.id and ${condition})`;

const DUE = sql`amount_aed - ${sumOfActions(sql`status = 'deducted'`)}`;

const paymentsWithState = (db) =>
  db.selectFrom('cardPayments').select([
    'id',
    'userId',
    'status',
    'last4',
    'partialCapture',
    'createdAt',
    DUE.as('dueAed'),
    sql`amount_aed - ${sumOfActions(sql`kind = 'refund'`)}`.as('unrefundedAed'),
    sql`case status when 'captured' then 'done'
      when 'failed' then case when ${DUE} > 0 then 'declined' else 'done' end
      when 'taken' then case when ${sumOfActions(sql`kind = 'capture'`)} > 0 then 'pending' end
      end`.as('cardState'),
  ]);

/**
 * An order's payment. `cardState` is its capture's: pending, done, declined, or null while none was
 * asked for. `dueAed` is the amount to charge, and `holdEndsAt` the time by which to do so. A payment
 * that failed is done once refunds leave nothing to charge.
 */
export async function readPayment(db, { paymentRef }) {
  const payment = await paymentsWithState(db).where('id', '=', paymentRef).executeTakeFirst();
  const isHeld = payment.status === 'taken' && !payment.cardState;
  return { ...payment, holdEndsAt: isHeld ? daysAfter(payment.createdAt, HOLD_DAYS) : null };
}

/** Adds `cardState` to each of `orders`. */
export async function withCardStates(db, orders) {
  const ids = orders.flatMap(({ paymentRef }) => paymentRef ?? []);
  const payments = ids.length
    ? await paymentsWithState(db).where('id', '=', anyOf(ids)).execute()
    : [];
  const states = new Map(payments.map(({ id, cardState }) => [id, cardState]));
  return orders.map((order) => ({ ...order, cardState: states.get(order.paymentRef) ?? null }));
}

// Two statements, so that the read sees whatever was committed while it waited for the lock.
async function lockPayment(trx, order) {
  await lockPaymentRow(trx, order.paymentRef);
  return readPayment(trx, order);
}

/** Tells the shopper that a payment has failed, unless nothing is left to pay. */
export async function askToPayAgain(trx, paymentRef, code, now) {
  const { cardState } = await readPayment(trx, { paymentRef });
  if (cardState === 'declined') await notifyPayer(trx, paymentRef, code, now);
}

const mustPayAgain = () =>
  conflict('capture_declined', 'The card was not charged. The shopper must pay again or cancel.');

export async function capturePayment(trx, order) {
  const payment = await lockPayment(trx, order);
  if (payment.cardState === 'declined') throw mustPayAgain();
  if (payment.cardState === 'done') return;
  await queueActions(trx, [actionOn(payment, 'capture', { amountAed: payment.dueAed })]);
}

export async function requireCaptured(trx, order) {
  const { cardState } = await readPayment(trx, order);
  if (cardState === 'declined') throw mustPayAgain();
  if (cardState !== 'done')
    throw conflict('capture_pending', 'The bank has not confirmed the payment yet.');
}

/** Before a capture, a refund is left out of it if the acquirer can do that, and else waits for it. */
function firstStatusOfRefund({ cardState, partialCapture, dueAed }, amountAed) {
  if (cardState === 'done') return 'pending';
  const canCaptureLess = !cardState && partialCapture && new Decimal(amountAed).lt(dueAed);
  return canCaptureLess || cardState === 'declined' ? 'deducted' : 'waiting';
}

/** Gives part of a payment back, at any time before or after its capture, once for `causeId`. */
export async function refundPayment(trx, order, amountAed, causeId) {
  if (!isPositive(amountAed)) return;
  const payment = await lockPayment(trx, order);
  const status = firstStatusOfRefund(payment, amountAed);
  await queueActions(trx, [
    actionOn(payment, 'refund', { amountAed: aed(amountAed), causeId, status }),
  ]);
}

/** Gives back all that is left. A release also undoes a capture that is not yet confirmed. */
export async function cancelPayment(trx, order) {
  const { status, unrefundedAed } = await lockPayment(trx, order);
  if (status === 'captured') await refundPayment(trx, order, unrefundedAed, order.id);
  else await endPayments(trx, movePayments(trx, 'released').where('id', '=', order.paymentRef));
}

/** Puts a new approval in the place of an open order's failed payment. */
export async function replacePayment(trx, order, paymentRef) {
  if (paymentRef === order.paymentRef) return;
  const { cardState, dueAed } = order.paymentRef ? await lockPayment(trx, order) : {};
  if (cardState !== 'declined' || order.status === 'cancelled')
    throw conflict('payment_not_needed', 'This order does not need another payment.');
  const repaid = { ...order, paymentRef };
  await takePayment(trx, repaid, dueAed);
  if (order.status === 'paid') await capturePayment(trx, repaid);
}

/** Leaves a deleted account's payments with their amounts and nothing of the card or the bank. */
export async function eraseCardDigits(trx, userId) {
  const erase = (table, changes) =>
    trx.updateTable(table).set(changes).where('userId', '=', userId);
  await erase('cardPayments', { last4: '••••', requestHash: null }).execute();
  await erase('cardActions', { transferReference: null })
    .where('causeId', 'is not', null)
    .execute();
}
