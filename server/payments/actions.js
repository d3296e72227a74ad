// Carries out the outbox. Actions need no order among themselves: a refund becomes pending only once
// the capture is confirmed, and a release undoes a capture whichever reaches the acquirer first.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { literal } from '../db/helpers.js';
import { issueInvoice } from '../invoices/invoices.js';
import { Outage } from '../outage.js';
import { lockMembers } from '../rewards/members.js';
import { endPayments, moveActions } from './outbox.js';
import { notifyPayer } from './payer.js';
import { askToPayAgain } from './payments.js';
import { isOwed } from './refunds.js';
import { lockPaymentRow, movePayments } from './states.js';

// Longer than a call may take, so that only a crash hands an action to another process.
const LEASE_MS = 20_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 600_000;
// About an hour, after which staff are shown an action that the acquirer still calls pending.
const PATIENT_ATTEMPTS = 14;
const CALLS_AT_ONCE = 4;
const FOLLOW_UP_WAIT_MS = 1_000;

/** An action that has failed and is being retried, or a refund that must be paid another way. */
export const needsStaff = sql`((card_actions.status = 'pending' and last_error is not null) or (${isOwed}))`;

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

/** Resolves to nothing if the action is no longer pending. */
const updateAction = (db, { id }, changes) =>
  db
    .updateTable('cardActions')
    .set(changes)
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();

/** What follows from each final answer, by the action's kind. */
const CONSEQUENCES = {
  capture: {
    async done(trx, { paymentId }, now) {
      await movePayments(trx, 'captured').where('id', '=', paymentId).execute();
      await moveActions(trx, paymentId, 'waiting', 'pending');
      const orderId = await notifyPayer(trx, paymentId, 'order_paid', now);
      await issueInvoice(trx, orderId, now);
    },
    async declined(trx, { paymentId }, now) {
      await endPayments(trx, movePayments(trx, 'failed').where('id', '=', paymentId));
      await askToPayAgain(trx, paymentId, 'card_charge_declined', now);
    },
  },
  refund: {
    done: (trx, { paymentId, amountAed }, now) =>
      notifyPayer(trx, paymentId, 'card_refunded', now, { amountAed }),
    declined: (trx, { paymentId, amountAed }, now) =>
      notifyPayer(trx, paymentId, 'card_refund_declined', now, { amountAed }),
  },
};

const recordOutcome = ({ db, clock }, action, status) =>
  db.transaction().execute(async (trx) => {
    // A capture leads to an invoice, which is written under its shopper's lock.
    if (action.kind === 'capture') await lockMembers(trx, clock, [action.userId]);
    await lockPaymentRow(trx, action.paymentId);
    if (await updateAction(trx, action, { status, lastError: null }))
      await CONSEQUENCES[action.kind]?.[status](trx, action, clock.now());
  });

function retryLater({ db, clock }, action, lastError) {
  const wait = Math.min(FIRST_RETRY_MS * 2 ** (action.attempts - 1), LONGEST_RETRY_MS);
  return updateAction(db, action, { lastError, nextAttemptAt: new Date(+clock.wallTime() + wait) });
}

async function carryOut(services, action) {
  const { acquirer } = services.gateways;
  const { id: actionId, paymentId, amountAed, kind, attempts } = action;
  let status;
  try {
    if (!acquirer) throw new Outage('No acquirer is configured.');
    status = await acquirer[kind]({ actionId, paymentId, amountAed });
  } catch (error) {
    services.log?.warn({ err: error, actionId, kind, attempts }, 'card action failed');
    return retryLater(services, action, error.message);
  }
  if (status !== 'pending') return recordOutcome(services, action, status);
  const isOverdue = attempts >= PATIENT_ATTEMPTS;
  return retryLater(services, action, isOverdue ? 'The acquirer still answers "pending".' : null);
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

/** Makes a pending action due now. */
export const hurryAction = (trx, id) => updateAction(trx, { id }, { nextAttemptAt: sql`default` });
