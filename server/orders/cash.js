// Who may pay cash on delivery. An unpaid parcel holds stock and costs a trip, so both are limited.
import { sql } from 'kysely';
import { OPEN_ORDER_STATUSES } from '../../rules/statuses.js';

const REFUSALS_THAT_END_CASH = 2;

const refusalsOf = (userId) =>
  sql`coalesce((select parcels from cash_refusals where user_id = ${userId}), 0)`;

const openCashOrders = (userId) => sql`(select count(*) from orders
  where user_id = ${userId} and pay_method = 'cod'
    and status in (${sql.join(OPEN_ORDER_STATUSES.map(sql.lit))}))`;

/** SQL for the code of what stops this shopper from paying cash, whatever the total; else null. */
export const cashObstacleOf = (userId) => sql`case
  when ${refusalsOf(userId)} >= ${sql.lit(REFUSALS_THAT_END_CASH)} then 'cash_off'
  when ${openCashOrders(userId)} >= (select max_open_cash_orders from settings) then 'cash_orders_open'
  end`;

export async function readCashStanding(db, userId) {
  const { refusedParcels, openOrders } = await db
    .selectNoFrom([
      refusalsOf(userId).as('refusedParcels'),
      openCashOrders(userId).as('openOrders'),
    ])
    .executeTakeFirst();
  return { allowed: refusedParcels < REFUSALS_THAT_END_CASH, refusedParcels, openOrders };
}

const forgetRefusals = (trx, userId) => trx.deleteFrom('cashRefusals').where('userId', '=', userId);

export const turnCashOn = (trx, userId) => forgetRefusals(trx, userId).execute();

/** For an account that has had no cash parcel of its own. */
export const turnCashOff = (trx, userId) =>
  trx.insertInto('cashRefusals').values({ userId, parcels: REFUSALS_THAT_END_CASH }).execute();

/** Counts a parcel that reached the door. Once cash is off, only staff turn it on again. */
export async function noteCashParcel(trx, { userId, payMethod }, { refused }) {
  if (payMethod !== 'cod') return;
  const change = refused
    ? trx
        .insertInto('cashRefusals')
        .values({ userId, parcels: 1 })
        .onConflict((row) =>
          row.column('userId').doUpdateSet({ parcels: sql`cash_refusals.parcels + 1` }),
        )
    : forgetRefusals(trx, userId).where('parcels', '<', REFUSALS_THAT_END_CASH);
  await change.execute();
}
