import { randomBytes } from 'node:crypto';
import { daysAfter } from '../../rules/time.js';
import { param, preparedRow } from '../db/prepared.js';
import { digest } from '../digest.js';
import { unauthorised } from '../http/errors.js';
import { forgetDevices, forgetOldDevices } from './devices.js';

const SESSION_DAYS = 60;

export async function startSession(trx, clock, userId) {
  const token = randomBytes(32).toString('base64url');
  await trx
    .insertInto('sessions')
    .values({
      tokenHash: digest(token),
      userId,
      expiresAt: daysAfter(clock.wallTime(), SESSION_DAYS),
    })
    .execute();
  return token;
}

const sessionUser = preparedRow((db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'phone', 'name', 'locale', 'deletedAt'])
    .where('tokenHash', '=', param('tokenHash'))
    .where('expiresAt', '>', param('now')),
);

/**
 * Read on every request, so a sign-out or a removed role takes effect at once in every process.
 * The device that deleted its account is told so, as the deletion's own reply may have been lost.
 */
export async function userOfToken({ db, clock }, token) {
  const user = await sessionUser(db, { tokenHash: digest(token), now: clock.wallTime() });
  if (user?.deletedAt)
    throw unauthorised('not_signed_in', 'This account has been deleted.', { deleted: true });
  return user;
}

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).executeTakeFirst();

export const moveSession = (trx, token, userId) =>
  trx.updateTable('sessions').set({ userId }).where('tokenHash', '=', digest(token)).execute();

/** Ends the account's sessions, but for that of `keptToken`, and forgets its devices. */
export async function signOutDevices(trx, userId, keptToken) {
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(keptToken), (all) => all.where('tokenHash', '<>', digest(keptToken)))
    .execute();
  await forgetDevices(trx, userId);
}

export async function forgetExpiredSessions({ db, clock }) {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.wallTime()).execute();
  await forgetOldDevices({ db, clock });
}
