import { aedToPoints, withdrawalObstacle } from '../../rules/points.js';
import { WITHDRAWAL_STEPS, openStatuses } from '../../rules/statuses.js';
import { anyOf, newId, nextSeqOf } from '../db/helpers.js';
import { requireSomeoneElse } from '../http/access.js';
import { conflict, found, requireStep } from '../http/errors.js';
import { notify } from '../notifications/notify.js';
import { postCleared } from './ledger.js';
import { payoutWait } from './payouts.js';
import { refuseIf } from './refusals.js';
import { lockMember, withStanding } from './members.js';
import { requireNotSuspended } from './suspension.js';

const NOT_PAYABLE = {
  return_window:
    'It waits until the points that make this shopper a Queen can no longer be returned.',
  open_return: 'It waits for a return that could take this shopper below Queen.',
  suspension: 'It waits while the account is suspended.',
};

const isUnpaid = ({ status }) => status in WITHDRAWAL_STEPS;

const withWait = (withdrawal, wait) => ({
  ...withdrawal,
  ...(isUnpaid(withdrawal) ? wait : { payableAt: null, waitsFor: null }),
});

const postMovement = (trx, member, { id, amountAed }, points, reason) =>
  postCleared(trx, member, {
    type: 'withdraw',
    points,
    reason,
    facts: { withdrawalId: id, amountAed },
    onceKey: `${reason}:${id}`,
  });

export async function requestWithdrawal(trx, member, { iban, amountAed, accountHolder }) {
  requireNotSuspended(member);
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
  return { ...withdrawal, ...(await payoutWait(trx, member)) };
}

async function applyStatus(trx, member, withdrawal, changes) {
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
  const withdrawal = await read();
  requireStep(WITHDRAWAL_STEPS, withdrawal.status, status);
  const wait = await payoutWait(trx, member);
  if (status === 'paid' && wait.waitsFor)
    throw conflict('not_payable_yet', NOT_PAYABLE[wait.waitsFor], wait);
  const rejectionReason = status === 'rejected' ? 'by_staff' : null;
  const paidMark = status === 'paid' ? nextSeqOf('point_entries') : null;
  const changes = { status, rejectionReason, paidMark, staffNote: note ?? undefined };
  return withWait(await applyStatus(trx, member, withdrawal, changes), wait);
}

/** A page of withdrawals, each with its owner's standing and, while it is unpaid, its wait. */
export async function withWaits(services, page) {
  const waits = new Map();
  const items = [];
  for (const withdrawal of await withStanding(services, page.items)) {
    const { userId } = withdrawal;
    if (isUnpaid(withdrawal) && !waits.has(userId))
      waits.set(userId, await payoutWait(services.db, withdrawal));
    items.push(withWait(withdrawal, waits.get(userId)));
  }
  return { ...page, items };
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
    .set({ iban: null, accountHolder: null, staffNote: null })
    .where('userId', '=', userId)
    .execute();
