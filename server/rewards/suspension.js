import { json } from '../db/helpers.js';
import { forbidden } from '../http/errors.js';
import { notify } from '../notifications/notify.js';

/** For ordering, converting, withdrawing and reviewing. */
export function requireNotSuspended({ suspension }) {
  if (suspension)
    throw forbidden(
      'account_suspended',
      `This account is suspended: ${suspension.reason}`,
      suspension,
    );
}

async function setSuspension(trx, member, suspension) {
  const { userId, now } = member;
  await trx
    .updateTable('rewardAccounts')
    .set({ suspension: suspension && json(suspension) })
    .where('userId', '=', userId)
    .execute();
  if (Boolean(suspension) !== Boolean(member.suspension)) {
    const code = suspension ? 'account_suspended' : 'account_restored';
    await notify(trx, [{ userId, code, facts: {}, createdAt: now }]);
  }
  return { userId, suspension };
}

/** Suspends an account, or rewords the reason of one that is suspended. */
export const suspend = (trx, member, { reason, reasonAr = null }) =>
  setSuspension(trx, member, { reason, reasonAr, since: member.suspension?.since ?? member.now });

export const endSuspension = (trx, member) => setSuspension(trx, member, null);
