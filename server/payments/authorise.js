import { dubaiMonth } from '../../rules/time.js';
import { newId } from '../db/helpers.js';
import { requireSameRequest } from '../http/commit.js';
import { againstRule, declined, unavailable } from '../http/errors.js';

const hasExpired = (expiry, today) =>
  `20${expiry.slice(3)}-${expiry.slice(0, 2)}` < dubaiMonth(today);

/** The attempt holds the Idempotency-Key, so a retry asks the acquirer about the same payment. */
async function recordAttempt(db, attempt, key) {
  const recorded = await db
    .insertInto('cardPayments')
    .values({ ...attempt, ...key, id: newId(), status: 'attempted' })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'keyHash'])
        .doUpdateSet((first) => ({ keyHash: first.ref('cardPayments.keyHash') })),
    )
    .returning(['id', 'status', 'requestHash'])
    .executeTakeFirstOrThrow();
  if (key) requireSameRequest(recorded, key);
  return recorded;
}

export async function authoriseCard({ db, clock, gateways }, userId, { amountAed, ...card }, key) {
  if (!gateways.acquirer) throw againstRule('card_not_offered', 'This shop does not take cards.');
  if (hasExpired(card.expiry, clock.wallTime())) {
    throw againstRule('card_expired', 'This card has expired.', [
      { field: 'expiry', code: 'card_expired' },
    ]);
  }
  const attempt = { userId, amountAed, last4: card.number.slice(-4), createdAt: clock.now() };
  const { id, status } = await recordAttempt(db, attempt, key);
  if (status !== 'attempted') return id;

  const { approved } = await gateways.acquirer
    .authorise({ paymentId: id, amountAed, card })
    .catch(() => {
      throw unavailable('card_unavailable', 'The bank did not answer. Try again.');
    });
  await db
    .updateTable('cardPayments')
    .set(approved ? { status: 'authorised' } : { status: 'declined', keyHash: null })
    .where('id', '=', id)
    .where('status', '=', 'attempted')
    .execute();
  if (!approved) throw declined('card_declined', 'The bank declined this card.');
  return id;
}
