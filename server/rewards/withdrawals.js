import { aedToPoints, withdrawalObstacle } from '../../rules/points.js';
import { WITHDRAWAL_STEPS, openStatuses } from '../../rules/statuses.js';
import { anyOf, newId } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { found, requireStep } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { postCleared } from './ledger.js';
import { refuseIf } from './refusals.js';
import { lockShopper } from './shoppers.js';

const postMovement = (trx, shopper, { id, amountAed }, points, reason) =>
  postCleared(trx, shopper, {
    type: 'withdraw',
    points,
    reason,
    facts: { withdrawalId: id, amountAed },
    onceKey: `${reason}:${id}`,
  });

export async function requestWithdrawal(trx, shopper, { iban, amountAed, accountHolder }) {
  refuseIf(withdrawalObstacle(shopper, amountAed));
  const { userId, now } = shopper;
  const points = aedToPoints(amountAed);
  const withdrawal = await trx
    .insertInto('withdrawals')
    .values({
      userId,
      id: newId(),
      iban,
      accountHolder,
      amountAed,
      points,
      status: 'requested',
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await postMovement(trx, shopper, withdrawal, -points, 'withdrawal_requested');
  return withdrawal;
}

async function applyStatus(trx, shopper, withdrawal, changes) {
  requireStep(WITHDRAWAL_STEPS, withdrawal.status, changes.status);
  const { userId, now } = shopper;
  if (changes.status === 'rejected') {
    await postMovement(trx, shopper, withdrawal, withdrawal.points, 'withdrawal_rejected');
  }
  const facts = { withdrawalId: withdrawal.id, amountAed: withdrawal.amountAed };
  await notify(trx, [{ userId, code: `withdrawal_${changes.status}`, facts, createdAt: now }]);
  return trx
    .updateTable('withdrawals')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', withdrawal.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function decideWithdrawal(trx, clock, staff, id, { status, note }) {
  const read = () =>
    trx.selectFrom('withdrawals').selectAll().where('id', '=', id).executeTakeFirst();
  const { userId } = found(await read(), 'withdrawal');
  requireSomeoneElse(staff, userId);
  const shopper = await lockShopper(trx, clock, userId);
  const rejectionReason = status === 'rejected' ? 'by_staff' : null;
  return applyStatus(trx, shopper, await read(), { status, rejectionReason, staffNote: note });
}

export const unpaidWithdrawals = (db, userId) =>
  db
    .selectFrom('withdrawals')
    .where('userId', '=', userId)
    .where('status', '=', anyOf(openStatuses(WITHDRAWAL_STEPS)));

export async function rejectUnpaidWithdrawals(trx, shopper) {
  for (const withdrawal of await unpaidWithdrawals(trx, shopper.userId)
    .selectAll()
    .orderBy('seq')
    .execute()) {
    await applyStatus(trx, shopper, withdrawal, {
      status: 'rejected',
      rejectionReason: 'points_reversed',
    });
  }
}

export const eraseBankDetails = (trx, userId) =>
  trx
    .updateTable('withdrawals')
    .set({ iban: null, accountHolder: null })
    .where('userId', '=', userId)
    .execute();
