// Actions need no order among themselves: a refund is queued only once the capture is confirmed,
// and a release undoes a capture whichever of the two reaches the acquirer first.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { literal } from '../db/helpers.js';
import { Outage } from '../outage.js';

// Longer than a call may take, so that only a crash hands an action to another process.
const LEASE_MS = 20_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 600_000;
const CALLS_AT_ONCE = 4;
const FOLLOW_UP_WAIT_MS = 1_000;

/** The actions that staff are shown. */
export const isFailing = sql`card_actions.status = 'pending' and last_error is not null`;

/** Leases the action that has waited longest, new ones first, so that failing ones delay nobody. */
function claimAction(db, now, paymentId) {
  const next = db
    .selectFrom('cardActions')
    .select('id')
    .where('status', '=', literal('pending'))
    .where('nextAttemptAt', '<=', now)
    .$if(Boolean(paymentId), (query) => query.where('paymentId', '=', paymentId))
    .orderBy('nextAttemptAt')
    .orderBy('seq')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('cardActions')
    .set({ attempts: sql`attempts + 1`, nextAttemptAt: new Date(+now + LEASE_MS) })
    .where('id', '=', next)
    .returningAll()
    .executeTakeFirst();
}

const updateAction = (db, { id }, changes) =>
  db
    .updateTable('cardActions')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();

async function confirm(trx, action) {
  if (action.kind === 'capture') {
    await trx
      .updateTable('cardPayments')
      .set({ status: 'captured' })
      .where('id', '=', action.paymentId)
      .where('status', '=', 'taken')
      .execute();
  }
  await updateAction(trx, action, { status: 'done', lastError: null });
}

async function carryOut({ db, clock, gateways, log }, action) {
  const { id: actionId, paymentId, amountAed, kind, attempts } = action;
  try {
    if (!gateways.acquirer) throw new Outage('No acquirer is configured.');
    await gateways.acquirer[kind]({ actionId, paymentId, amountAed });
  } catch (error) {
    log?.warn({ err: error, actionId, kind, attempts }, 'card action failed');
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
    return updateAction(db, action, {
      lastError: error.message,
      nextAttemptAt: new Date(+clock.wallTime() + wait),
    });
  }
  return db.transaction().execute((trx) => confirm(trx, action));
}

async function workThrough(services, { paymentId, signal }) {
  while (!signal?.aborted) {
    const action = await claimAction(services.db, services.clock.wallTime(), paymentId);
    if (!action) return;
    await carryOut(services, action);
  }
}

/** Tells the acquirer everything that is due, until `signal` stops it. */
export async function runCardActions(services, signal) {
  const workers = Array.from({ length: CALLS_AT_ONCE }, () => workThrough(services, { signal }));
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

/**
 * Acts on a payment straight after its commit. The change is saved by then, so the reply waits only
 * briefly and never fails here: the periodic job takes up whatever is left.
 */
export async function followUpPayment(services, { paymentRef }) {
  if (!paymentRef) return;
  const acting = workThrough(services, { paymentId: paymentRef }).catch((error) =>
    services.log?.warn({ err: error }, 'card action left to the job'),
  );
  await Promise.race([acting, sleep(FOLLOW_UP_WAIT_MS, null, { ref: false })]);
}

/** Makes a waiting action due now. */
export const hurryAction = (trx, id) => updateAction(trx, { id }, { nextAttemptAt: sql`default` });
