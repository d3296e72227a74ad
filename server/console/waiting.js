import { WAITING_STATUSES } from '../../rules/statuses.js';
import { firstRows } from '../db/paging.js';
import { needsStaff } from '../payments/actions.js';

/** A count stops here, so that a long queue costs no more than a short one. */
export const MAX_COUNTED = 100;

const COUNTED = { limit: MAX_COUNTED };

const inStatus = (table, status) => (db) => firstRows(db.selectFrom(table), COUNTED, { status });

const byStatus = (table, statuses) =>
  Object.fromEntries(statuses.map((status) => [status, inStatus(table, status)]));

const QUEUES = {
  orders: byStatus('orders', WAITING_STATUSES.orders),
  returns: byStatus('returnRequests', WAITING_STATUSES.returns),
  withdrawals: byStatus('withdrawals', WAITING_STATUSES.withdrawals),
  tickets: byStatus('tickets', WAITING_STATUSES.tickets),
  applications: byStatus('sellerApplications', WAITING_STATUSES.applications),
  reviews: byStatus('reviews', ['reported']),
  cards: {
    failing: (db) => firstRows(db.selectFrom('cardActions').where(needsStaff), COUNTED),
  },
};

export const QUEUE_NAMES = Object.keys(QUEUES);

const cappedCount = (db, rows) =>
  db.selectFrom(rows(db).select('seq').as('some')).select(({ fn }) => fn.countAll().as('count'));

/** What waits on staff, as {queue: {status: count}}. */
export async function countWaiting(db) {
  const waiting = {};
  for (const [queue, statuses] of Object.entries(QUEUES)) {
    const counts = Object.entries(statuses).map(([status, rows]) =>
      cappedCount(db, rows).as(status),
    );
    waiting[queue] = await db.selectNoFrom(counts).executeTakeFirstOrThrow();
  }
  return waiting;
}
