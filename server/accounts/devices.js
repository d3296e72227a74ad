import { daysAfter } from '../../rules/time.js';
import { anyRow } from '../db/helpers.js';
import { keyedDigest } from '../digest.js';
import { addressOf } from '../http/limits.js';

const KNOWN_FOR_DAYS = 365;

/** The app sends a random key of its own. Any other client is known by its network address. */
export const deviceHashOf = ({ secret }, request) =>
  keyedDigest(
    secret,
    request.body?.deviceKey ? `device ${request.body.deviceKey}` : addressOf(request),
  );

export const isKnownDevice = (db, userId, deviceHash) =>
  anyRow(db.selectFrom('knownDevices').where(({ and }) => and({ userId, deviceHash })));

export function rememberDevice(trx, { clock, config }, userId, request) {
  const signedInAt = clock.wallTime();
  return trx
    .insertInto('knownDevices')
    .values({ userId, deviceHash: deviceHashOf(config, request), signedInAt })
    .onConflict((same) => same.columns(['userId', 'deviceHash']).doUpdateSet({ signedInAt }))
    .execute();
}

export const forgetDevices = (trx, userId) =>
  trx.deleteFrom('knownDevices').where('userId', '=', userId).execute();

export const forgetOldDevices = ({ db, clock }) =>
  db
    .deleteFrom('knownDevices')
    .where('signedInAt', '<=', daysAfter(clock.wallTime(), -KNOWN_FOR_DAYS))
    .execute();
