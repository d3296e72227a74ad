import { sql } from 'kysely';
import { HOUR_MS, dubaiMonth } from '../../rules/time.js';
import { newId } from '../db/helpers.js';
import { param, params, preparedRow } from '../db/prepared.js';
import { requireSameRequest } from '../http/idempotency.js';
import { againstRule, declined, found, tooOften, unavailable } from '../http/errors.js';
import { lockMember } from '../rewards/members.js';
import { requireNotSuspended } from '../rewards/suspension.js';
import { releaseUntaken } from './holds.js';
import { unusablePayment } from './payments.js';
import { movePayments } from './states.js';

// Stops an account from trying out stolen cards. Attempts that became orders do not count.
export const UNUSED_ATTEMPTS_PER_HOUR = 20;

const hasExpired = (expiry, today) =>
  `20${expiry.slice(3)}-${expiry.slice(0, 2)}` < dubaiMonth(today);

const ATTEMPT = ['id', 'userId', 'status', 'amountAed', 'challengeUrl'];
const EMAIL = sql`(select email from users where id = user_id)`.as('email');

const attemptsOf = (db, userId) => db.selectFrom('cardPayments').where('userId', '=', userId);

export const readAttempt = async (db, { userId, id }) =>
  found(
    await attemptsOf(db, userId).select(ATTEMPT).where('id', '=', id).executeTakeFirst(),
    'payment',
  );

/** Inserts nothing if another attempt holds the key. It also counts the unused attempts before it. */
const insertAttempt = preparedRow((db, columns) =>
  db
    .insertInto('cardPayments')
    .values(params(columns))
    .onConflict((conflict) => conflict.columns(['userId', 'keyHash']).doNothing())
    .returning([
      ...ATTEMPT,
      EMAIL,
      attemptsOf(db, param('userId'))
        .select(({ fn }) => fn.countAll().as('count'))
        .where('createdAt', '>', param('since'))
        .where('orderId', 'is', null)
        .as('unused'),
    ]),
);

/** The attempt that holds this key, unless it failed and the key now comes with another request. */
async function earlierAttempt(trx, key) {
  const first = await attemptsOf(trx, key.userId)
    .select([...ATTEMPT, EMAIL, 'requestHash', 'unanswered'])
    .where('keyHash', '=', key.keyHash)
    .forUpdate()
    .executeTakeFirst();
  if (!first) return undefined;
  if (first.status === 'attempted' && first.unanswered && first.requestHash !== key.requestHash) {
    await releaseUntaken(trx, { userId: key.userId, paymentRef: first.id });
    return undefined;
  }
  requireSameRequest(first, key);
  return first;
}

/** The attempt holds the Idempotency-Key, so a retry asks the acquirer about the same payment. */
async function recordAttempt(trx, { userId, now }, details, key) {
  const attempt = { id: newId(), userId, status: 'attempted', createdAt: now, ...details, ...key };
  const since = new Date(now - HOUR_MS);
  const insert = () => insertAttempt(trx, { since, ...attempt }, Object.keys(attempt));
  const recorded = (await insert()) ?? (await earlierAttempt(trx, key)) ?? (await insert());
  if (recorded.unused >= UNUSED_ATTEMPTS_PER_HOUR)
    throw tooOften('too_many_cards', 'Too many card attempts. Try later, or pay another way.');
  return recorded;
}

const saveAnswer = preparedRow((db, status) =>
  movePayments(db, status, {
    ...params(['challengeUrl', 'partialCapture']),
    // A decline does not use up the key.
    ...(status === 'declined' && { keyHash: null }),
  })
    .where('id', '=', param('id'))
    .returning(ATTEMPT),
);

const STATUS_AFTER = { approved: 'authorised', challenge: 'challenged', declined: 'declined' };

/** Returns the attempt as it then stands: a repeat or a release may have come first. */
async function recordAnswer(db, attempt, { status, challengeUrl = null, partialCapture = false }) {
  if (status === 'pending') return attempt;
  const answer = { id: attempt.id, challengeUrl, partialCapture };
  return (await saveAnswer(db, answer, STATUS_AFTER[status])) ?? readAttempt(db, attempt);
}

const bankUnavailable = (cause) =>
  unavailable('card_unavailable', 'The bank did not answer. Try again.', cause);

function requireAcquirer({ acquirer }) {
  if (!acquirer) throw againstRule('card_not_offered', 'This shop does not take cards.');
  return acquirer;
}

/** Resolves to an attempt that is approved or has a `challengeUrl`. */
export async function authoriseCard(services, request, payment, key) {
  const { db, clock } = services;
  const { amountAed, card, shopper } = payment;
  const acquirer = requireAcquirer(services.gateways);
  if (hasExpired(card.expiry, clock.wallTime())) {
    throw againstRule('card_expired', 'This card has expired.', [
      { field: 'expiry', code: 'card_expired' },
    ]);
  }
  const details = { amountAed, last4: card.number.slice(-4) };
  const attempt = await request.transaction(async (trx) => {
    const member = await lockMember(trx, clock, request.user.id);
    requireNotSuspended(member);
    return recordAttempt(trx, member, details, key);
  });
  if (attempt.status !== 'attempted') return attempt;

  const answer = await acquirer
    .authorise({ paymentId: attempt.id, ...payment, shopper: { ...shopper, email: attempt.email } })
    .catch(async (cause) => {
      await db
        .updateTable('cardPayments')
        .set({ unanswered: true })
        .where('id', '=', attempt.id)
        .execute();
      throw bankUnavailable(cause);
    });
  const answered = await recordAnswer(db, attempt, answer);
  if (answered.status === 'declined')
    throw declined('card_declined', 'The bank declined this card.');
  if (answered.status === 'released') throw unusablePayment();
  return answered;
}

/** An attempt as it stands. Only the acquirer's word ends a challenge, never the browser's return. */
export async function checkAttempt({ db, gateways }, userId, id) {
  const attempt = await readAttempt(db, { userId, id });
  if (attempt.status !== 'challenged') return attempt;
  const answer = await requireAcquirer(gateways)
    .result({ paymentId: id, amountAed: attempt.amountAed })
    .catch((cause) => Promise.reject(bankUnavailable(cause)));
  return recordAnswer(db, attempt, answer);
}
