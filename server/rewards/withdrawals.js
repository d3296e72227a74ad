import { aedToPoints, withdrawalObstacle } from '../../rules/points.js';
import { WITHDRAWAL_STEPS, openStatuses } from '../../rules/statuses.js';
import { anyOf, newId } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { found, requireStep } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { postCleared } from './ledger.js';
import { refuseIf } from './refusals.js';
import { lockMember } from './members.js';

const postMovement = (trx, member, { id, amountAed }, points, reason) =>
  postCleared(trx, member, {
    type: 'withdraw',
    points,
    reason,
    facts: { withdrawalId: id, amountAed },
    onceKey: `${reason}:${id}`,
  });

export async function requestWithdrawal(trx, member, { iban, amountAed, accountHolder }) {
  refuseIf(withdrawalObstacle(member, amountAed));
  const { userId, now } = member;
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
  await postMovement(trx, member, withdrawal, -points, 'withdrawal_requested');
  return withdrawal;
}

async function applyStatus(trx, member, withdrawal, changes) {
  requireStep(WITHDRAWAL_STEPS, withdrawal.status, changes.status);
  const { userId, now } = member;
  if (changes.status === 'rejected') {
    await postMovement(trx, member, withdrawal, withdrawal.points, 'withdrawal_rejected');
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
  const member = await lockMember(trx, clock, userId);
  const rejectionReason = status === 'rejected' ? 'by_staff' : null;
  return applyStatus(trx, member, await read(), { status, rejectionReason, staffNote: note });
}

export const unpaidWithdrawals = (db, userId) =>
  db
    .selectFrom('withdrawals')
    .where('userId', '=', userId)
    .where('status', '=', anyOf(openStatuses(WITHDRAWAL_STEPS)));

export async function rejectUnpaidWithdrawals(trx, member) {
  for (const withdrawal of await unpaidWithdrawals(trx, member.userId)
    .selectAll()
    .orderBy('seq')
    .execute()) {
    await applyStatus(trx, member, withdrawal, {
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
