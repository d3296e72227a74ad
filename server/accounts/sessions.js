import { randomBytes } from 'node:crypto';
import { daysAfter } from '../../rules/time.js';
import { param, preparedRow } from '../db/prepared.js';
import { digest } from '../digest.js';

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
    .select(['users.id', 'role', 'phone', 'name', 'locale'])
    .where('tokenHash', '=', param('tokenHash'))
    .where('expiresAt', '>', param('now'))
    .where('deletedAt', 'is', null),
);

/** Read on every request, so a sign-out or a removed role takes effect at once in every process. */
export const userOfToken = ({ db, clock }, token) =>
  sessionUser(db, { tokenHash: digest(token), now: clock.wallTime() });

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', digest(token)).executeTakeFirst();

export const endAllSessions = (trx, userId) =>
  trx.deleteFrom('sessions').where('userId', '=', userId).execute();

export const forgetExpiredSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', clock.wallTime()).execute();
