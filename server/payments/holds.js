// Holds that end without being charged.
import { sql } from 'kysely';
import { UNTAKEN_HOLD_MS } from '../../rules/pricing.js';
import { daysAfter } from '../../rules/time.js';
import { endPayments } from './outbox.js';
import { HOLD_DAYS, askToPayAgain } from './payments.js';
import { movePayments, statusIn } from './states.js';

// A request that never succeeded has not used up its Idempotency-Key.
const releaseOfUntaken = (trx) =>
  movePayments(trx, 'released', {
    keyHash: sql`case when status = 'authorised' then key_hash end`,
  }).where(statusIn(['attempted', 'challenged', 'authorised']));

/** Frees a hold that no order has taken, unless it is for `usableAmount` and can serve a retry. */
export const releaseUntaken = (trx, { userId, paymentRef }, usableAmount = '0') =>
  endPayments(
    trx,
    releaseOfUntaken(trx)
      .where('id', '=', paymentRef)
      .where('userId', '=', userId)
      .where('amountAed', '<>', usableAmount),
  );

const lapsedHolds = (trx, now) =>
  trx
    .selectFrom('cardPayments')
    .select('id')
    .where(statusIn(['taken']))
    .where('createdAt', '<=', daysAfter(now, -HOLD_DAYS))
    .forUpdate()
    .skipLocked();

const hasNoCapture = sql`not exists (
  select from card_actions where payment_id = card_payments.id and kind = 'capture')`;

/** Releases approvals that no order took, and asks for a new payment where an order's hold lapsed. */
export const releaseAbandoned = ({ db, clock }) =>
  db.transaction().execute(async (trx) => {
    const now = clock.now();
    const abandonedBefore = new Date(now - UNTAKEN_HOLD_MS);
    await endPayments(trx, releaseOfUntaken(trx).where('createdAt', '<=', abandonedBefore));
    for (const { id } of await lapsedHolds(trx, now).where(hasNoCapture).execute()) {
      const lapse = movePayments(trx, 'failed').where('id', '=', id).where(hasNoCapture);
      const [lapsed] = await endPayments(trx, lapse);
      if (lapsed) await askToPayAgain(trx, id, 'card_hold_lapsed', now);
    }
  });
