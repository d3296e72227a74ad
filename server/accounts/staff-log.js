import { sql } from 'kysely';

// The tables whose rows are a shopper's, and can be the target of a staff action.
const TARGETS = [
  'orders',
  'returnRequests',
  'reviews',
  'withdrawals',
  'cardActions',
  'tickets',
  'sellerApplications',
];

/** The log keeps who did what, with its statuses and figures, and loses every typed word. */
export function eraseStaffLog(trx, userId) {
  const targetIds = TARGETS.map(
    (table) => sql`select id::text from ${sql.table(table)} where user_id = ${userId}`,
  );
  return sql`
    update staff_actions
    set detail = (
      select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(detail)
      where key ~ '^(status|kind|paidBy)$|Aed$' or jsonb_typeof(value) in ('number', 'boolean')
    )
    where target_id = any(
      array(${sql.join([sql`select ${userId}::text`, ...targetIds], sql` union all `)})
    )`.execute(trx);
}
