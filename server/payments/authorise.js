import { sql } from 'kysely';
import { HOUR_MS, dubaiMonth } from '../../rules/time.js';
import { newId } from '../db/helpers.js';
import { requireSameRequest } from '../http/commit.js';
import { againstRule, declined, tooOften, unavailable } from '../http/errors.js';
import { lockMember } from '../rewards/members.js';
import { releaseUntaken, unusablePayment } from './payments.js';

// Stops an account from trying out stolen cards. Attempts that became orders do not count.
export const UNUSED_ATTEMPTS_PER_HOUR = 20;

const hasExpired = (expiry, today) =>
  `20${expiry.slice(3)}-${expiry.slice(0, 2)}` < dubaiMonth(today);

const attemptsOf = (db, userId) => db.selectFrom('cardPayments').where('userId', '=', userId);

const attemptsSoFar = (db, { userId, since, keyHash }) =>
  attemptsOf(db, userId)
    .select(({ fn, exists }) => [
      fn.countAll().as('unused'),
      exists(attemptsOf(db, userId).select('id').where('keyHash', '=', keyHash)).as('keyIsHeld'),
    ])
    .where('createdAt', '>', since)
    .where(sql`not ordered`)
    .executeTakeFirst();

const lockAttempt = (db, { userId, keyHash }) =>
  attemptsOf(db, userId)
    .select(['id', 'status', 'requestHash', 'unanswered'])
    .where('keyHash', '=', keyHash)
    .forUpdate()
    .executeTakeFirst();

/** The attempt that holds this key, unless it failed and the key now comes with another request. */
async function earlierAttempt(trx, key) {
  const first = await lockAttempt(trx, key);
  if (!first) return undefined;
  if (first.status === 'attempted' && first.unanswered && first.requestHash !== key.requestHash) {
    await releaseUntaken(trx, { userId: key.userId, paymentRef: first.id });
    return undefined;
  }
  requireSameRequest(first, key);
  return first;
}

/** The attempt holds the Idempotency-Key, so a retry asks the acquirer about the same payment. */
const recordAttempt = (db, clock, attempt, key) =>
  db.transaction().execute(async (trx) => {
    const { userId, now } = await lockMember(trx, clock, attempt.userId);
    const { unused, keyIsHeld } = await attemptsSoFar(trx, {
      userId,
      since: new Date(now - HOUR_MS),
      keyHash: key?.keyHash ?? null,
    });
    const earlier = keyIsHeld && (await earlierAttempt(trx, key));
    if (earlier) return earlier;
    if (unused >= UNUSED_ATTEMPTS_PER_HOUR)
      throw tooOften('too_many_cards', 'Too many card attempts. Try later, or pay another way.');
    const recorded = { id: newId(), status: 'attempted', ...attempt, ...key };
    await trx.insertInto('cardPayments').values(recorded).execute();
    return recorded;
  });

const updateAttempt = (db, { id, ...changes }) =>
  db
    .updateTable('cardPayments')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', 'attempted')
    .returning('status')
    .executeTakeFirst();

/** Saves the acquirer's answer and returns the status. A repeat or a release may have come first. */
async function recordAnswer(db, id, approved) {
  const changes = approved ? { status: 'authorised' } : { status: 'declined', keyHash: null };
  const { status } =
    (await updateAttempt(db, { id, ...changes })) ??
    (await db.selectFrom('cardPayments').select('status').where('id', '=', id).executeTakeFirst());
  return status;
}

export async function authoriseCard({ db, clock, gateways }, userId, { amountAed, ...card }, key) {
  if (!gateways.acquirer) throw againstRule('card_not_offered', 'This shop does not take cards.');
  if (hasExpired(card.expiry, clock.wallTime())) {
    throw againstRule('card_expired', 'This card has expired.', [
      { field: 'expiry', code: 'card_expired' },
    ]);
  }
  const attempt = { userId, amountAed, last4: card.number.slice(-4), createdAt: clock.now() };
  const { id, status } = await recordAttempt(db, clock, attempt, key);
  if (status !== 'attempted') return id;

  const { approved } = await gateways.acquirer
    .authorise({ paymentId: id, amountAed, card })
    .catch(async (cause) => {
      await updateAttempt(db, { id, unanswered: true });
      throw unavailable('card_unavailable', 'The bank did not answer. Try again.', cause);
    });
  const outcome = await recordAnswer(db, id, approved);
  if (outcome === 'declined') throw declined('card_declined', 'The bank declined this card.');
  if (outcome === 'released') throw unusablePayment();
  return id;
}
