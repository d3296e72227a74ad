import { sql } from 'kysely';
import { nextStatuses, openStatuses } from '../../rules/statuses.js';

/**
 * `challenged` waits for the shopper at the bank, `taken` belongs to an order, and `failed` is a
 * taken payment whose capture was declined or whose hold lapsed.
 */
export const PAYMENT_STEPS = {
  attempted: ['challenged', 'authorised', 'declined', 'released'],
  challenged: ['authorised', 'declined', 'released'],
  authorised: ['taken', 'released'],
  taken: ['captured', 'failed', 'released'],
};

/** The statuses are written into the statement, so that its plan can use a partial index. */
export const statusIn = (statuses) => sql`status in (${sql.join(statuses.map(sql.lit))})`;

/** An update of the payments that may become `status`. It is the only way that a status changes. */
export const movePayments = (db, status, changes) =>
  db
    .updateTable('cardPayments')
    .set({ status, challengeUrl: null, ...changes })
    .where(
      statusIn(
        openStatuses(PAYMENT_STEPS).filter((from) =>
          nextStatuses(PAYMENT_STEPS, from).includes(status),
        ),
      ),
    );

/** A payment is locked before any of its actions. */
export const lockPaymentRow = (trx, id) =>
  trx.selectFrom('cardPayments').select('id').where('id', '=', id).forUpdate().execute();
