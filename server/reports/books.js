// How the reports read the ledgers and the trade.
import { sql } from 'kysely';

/** Runs `read(trx)` on the books as of one instant, so that its figures agree with one another. */
export const inSnapshot = (db, read) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (trx) => {
      // A report keeps to one of the database's cores, and leaves the others to shoppers.
      await sql`set local max_parallel_workers_per_gather = 0`.execute(trx);
      return read(trx);
    });

export const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** A point entry's type, told apart further where the business would. */
export const POINTS_KIND = sql`case
  when type = 'campaign' then case when reason = 'milestone' then reason else 'grant' end
  when type <> 'redeem' then type
  when reason in ('order_payment', 'account_closed') then reason
  when points > 0 then 'buy_back' else 'converted' end`;

/** Points count from `clears_at`, whether or not their shopper has been settled since. */
export const CLEARED_AT = sql`case when status <> 'void' then clears_at end`;

/** When an entry stopped being pending, or null. */
export const SETTLED_AT = sql`case when status = 'void' then coalesce(voided_at, created_at) else clears_at end`;

export const within = (time, { from, to }) => sql`${time} >= ${from} and ${time} < ${to}`;

// An order from before the shop issued invoices is sold at its first step, unless that cancelled it.
const UNINVOICED = sql`not invoiceable and timeline -> 1 ->> 'status' <> 'cancelled'`;
const [FIRST_STEP, LAST_STEP] = [sql`timeline -> 1 ->> 'at'`, sql`timeline -> -1 ->> 'at'`];
const asText = ({ from, to }) => ({ from: from.toISOString(), to: to.toISOString() });

/** The period's sales, each as {at, id, orderId, documentSeq, totalAed, vatAed, …}. */
export const salesIn = (period) => sql`(
  select issued_at as at, order_id as id, order_id, seq as document_seq, total_aed, vat_aed,
    welcome_discount, delivery_fee
  from invoices where ${within(sql`issued_at`, period)}
  union all
  select (${FIRST_STEP})::timestamptz, id, id, null, total + wallet_used, 0.00,
    welcome_discount, delivery_fee
  from orders where ${UNINVOICED} and ${within(FIRST_STEP, asText(period))})`;

/** The period's refunds and cancellations of what had been sold, in the same shape. */
export function refundsIn(period) {
  const refundedAt = sql`greatest(refunded_at, (${FIRST_STEP})::timestamptz)`;
  return sql`(
    select issued_at as at, coalesce(return_id, order_id) as id, order_id, seq as document_seq,
      total_aed, vat_aed
    from credit_notes where ${within(sql`issued_at`, period)}
    union all
    select ${refundedAt}, request.id, order_id, null, to_payment_aed + to_wallet_aed, 0.00
    from return_requests request join orders on orders.id = order_id
    where request.status = 'refunded' and ${UNINVOICED} and ${within(refundedAt, period)}
      and (${within(sql`refunded_at`, period)} or kind = 'unsupplied')
    union all
    select (${LAST_STEP})::timestamptz, id, id, null, total + wallet_used - (
      select coalesce(sum(to_payment_aed + to_wallet_aed), 0) from return_requests
      where order_id = orders.id), 0.00
    from orders
    where ${UNINVOICED} and status = 'cancelled' and ${within(LAST_STEP, asText(period))})`;
}

/** The withdrawals that were paid in the period. Being paid is a withdrawal's last change. */
export const payoutsIn = (period) => sql`(
  select updated_at as at, id, user_id, points, amount_aed as total_aed
  from withdrawals where status = 'paid' and ${within(sql`updated_at`, period)})`;
