import { literal } from '../db/helpers.js';

// Longer than a call may take, so that only a crash hands an action to another process.
const LEASE_MS = 30_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 600_000;

const pending = (db, alias) =>
  db.selectFrom(`cardActions as ${alias}`).where(`${alias}.status`, '=', literal('pending'));

/** Leases the oldest action that is due and has none before it for the same payment. */
function claimAction(db, now, paymentId) {
  const next = pending(db, 'action')
    .select('action.id')
    .where(({ or, eb }) =>
      or([eb('action.nextAttemptAt', 'is', null), eb('action.nextAttemptAt', '<=', now)]),
    )
    .where(({ not, exists }) =>
      not(
        exists(
          pending(db, 'earlier')
            .select('earlier.id')
            .whereRef('earlier.paymentId', '=', 'action.paymentId')
            .whereRef('earlier.seq', '<', 'action.seq'),
        ),
      ),
    )
    .$if(Boolean(paymentId), (query) => query.where('action.paymentId', '=', paymentId))
    .orderBy('action.seq')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('cardActions')
    .set((action) => ({
      attempts: action('attempts', '+', 1),
      nextAttemptAt: new Date(+now + LEASE_MS),
    }))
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

async function carryOut({ db, clock, gateways }, action) {
  const { id: actionId, paymentId, amountAed, kind, attempts } = action;
  try {
    await gateways.acquirer[kind]({ actionId, paymentId, amountAed });
  } catch (error) {
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
    await updateAction(db, action, {
      lastError: error.message,
      nextAttemptAt: new Date(+clock.wallTime() + wait),
    });
    return false;
  }
  await db.transaction().execute((trx) => confirm(trx, action));
  return true;
}

/** Tells the acquirer what is due, for one payment or all, and stops at the first failure. */
export async function runCardActions(shop, paymentId) {
  if (!shop.gateways.acquirer) return;
  let action;
  do action = await claimAction(shop.db, shop.clock.wallTime(), paymentId);
  while (action && (await carryOut(shop, action)));
}

/** Acts on an order's payment straight after its commit. The periodic job retries what fails. */
export async function followUpPayment(shop, { paymentRef }) {
  if (paymentRef) await runCardActions(shop, paymentRef);
}
