import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { lockName } from '../db/helpers.js';
import { tooOften } from '../http/errors.js';

// A code lives as long as its sending counts against the limits.
const CODE_MINUTES = 10;

// For one phone or email: sends in a code's lifetime, and wrong guesses in a day.
const FROM_ONE_SOURCE = { sends: 5, wrongTries: 25 };
const FROM_EVERYONE = { sends: 15, wrongTries: 100 };

// For all recipients together. A mobile carrier puts many shoppers behind one address.
const SENDS_PER_ADDRESS = 100;

export const oldestLive = (clock) => new Date(clock.wallTime() - CODE_MINUTES * MINUTE_MS);
export const oldestKept = (clock) => new Date(clock.wallTime() - DAY_MS);

async function requireBelow(trx, clock, limits, codes, tries = sql`tries + other_tries`) {
  const { sends, wrongTries } = await trx
    .selectFrom('signInCodes')
    .select(({ fn }) => [
      fn
        .countAll()
        .filterWhere('createdAt', '>', oldestLive(clock))
        .filterWhere('unsent', '=', false)
        .as('sends'),
      fn.sum(tries).as('wrongTries'),
    ])
    .where(({ and }) => and(codes))
    .where('createdAt', '>', oldestKept(clock))
    .executeTakeFirstOrThrow();
  if (sends >= limits.sends)
    throw tooOften('too_many_codes', `Too many codes. Try again in ${CODE_MINUTES} minutes.`);
  if (wrongTries >= limits.wrongTries)
    throw tooOften('too_many_wrong_codes', 'Too many wrong codes. Try again tomorrow.');
}

/**
 * Refuses one more code past a limit, and holds off other requests until the transaction ends.
 * Guesses are limited here, by withholding new codes, so that a code once sent keeps working.
 */
export async function requireRoomForCode(trx, { clock, config }, hashes, isKnownDevice) {
  const { recipientHash, requesterHash, deviceHash } = hashes;
  if (config.ipLimit && !isKnownDevice) {
    await lockName(trx, requesterHash);
    const limits = { sends: config.codesPerAddress ?? SENDS_PER_ADDRESS, wrongTries: Infinity };
    await requireBelow(trx, clock, limits, { requesterHash });
  }
  await lockName(trx, recipientHash);
  if (isKnownDevice)
    return requireBelow(trx, clock, FROM_ONE_SOURCE, { recipientHash, deviceHash }, 'tries');
  await requireBelow(trx, clock, FROM_ONE_SOURCE, { recipientHash, requesterHash });
  await requireBelow(trx, clock, FROM_EVERYONE, { recipientHash });
}
