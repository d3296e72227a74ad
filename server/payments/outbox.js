// What the acquirer has to be told, as rows that are committed with their cause.
import { v5 as idFromName } from 'uuid';
import { insertRows } from '../db/helpers.js';

/**
 * Queues `actions` of {paymentId, userId, kind, amountAed, causeId?, status?}. An id follows from
 * the cause, so the acquirer recognises an action that is made again after a database restore.
 */
export const queueActions = (trx, actions) =>
  insertRows(
    trx,
    'cardActions',
    actions.map((action) => ({
      id: idFromName(`${action.kind} ${action.causeId ?? ''}`, action.paymentId),
      status: 'pending',
      ...action,
    })),
  );

export const actionOn = ({ id, userId, amountAed }, kind, details) => ({
  paymentId: id,
  userId,
  kind,
  amountAed,
  ...details,
});

export const moveActions = (trx, paymentId, from, status) =>
  trx
    .updateTable('cardActions')
    .set({ status })
    .where('paymentId', '=', paymentId)
    .where('status', '=', from)
    .execute();

/** Runs an update from `movePayments` that ends payments uncharged, and frees their holds. */
export async function endPayments(trx, update) {
  const ended = await update.returning(['id', 'userId', 'orderId', 'amountAed']).execute();
  for (const { id } of ended.filter(({ orderId }) => orderId)) {
    await moveActions(trx, id, 'pending', 'dropped');
    await moveActions(trx, id, 'waiting', 'deducted');
  }
  await queueActions(
    trx,
    ended.map((payment) => actionOn(payment, 'release')),
  );
  return ended;
}
