import { sql } from 'kysely';
import { Decimal, aed, sum } from '../../rules/money.js';
import { monthPeriod } from '../../rules/months.js';
import { BONUS_TYPES } from '../../rules/points.js';
import { dubaiMonth } from '../../rules/time.js';
import {
  CLEARED_AT,
  POINTS_KIND,
  SETTLED_AT,
  inSnapshot,
  payoutsIn,
  refundsIn,
  rowsOf,
  salesIn,
  within,
} from './books.js';

export const POINT_MOVEMENTS = [
  'order',
  'milestone',
  ...BONUS_TYPES,
  'grant',
  'reversal',
  'converted',
  'order_payment',
  'withdraw',
  'buy_back',
  'account_closed',
];
export const WALLET_MOVEMENTS = ['points', 'refund', 'order', 'buy_back', 'account_closed'];
export const PENDING_MOVEMENTS = ['earned', 'cleared', 'void'];

/** Fills in a period from the Dubai month of the end that is given, or from the present one. */
export function periodOf({ from, to }, now) {
  const month = monthPeriod(dubaiMonth(from ?? (to ? new Date(to - 1) : now)));
  return { from: from ?? month.from, to: to ?? month.to };
}

/** `rows` are {kind, amount}, where what came before the period has no kind. */
function rollForward(rows, kinds) {
  const amountOf = (kind) => rows.find((row) => row.kind === kind)?.amount ?? 0;
  return {
    opening: amountOf(null),
    movements: kinds.filter((kind) => +amountOf(kind)).map((kind) => [kind, amountOf(kind)]),
    closing: sum(rows.map(({ amount }) => amount ?? 0)),
  };
}

// Other points clear at once.
const WAITING_KINDS = ['order', 'milestone'];

async function pointsOver(trx, period) {
  const { from, to } = period;
  const pointsIf = (condition) => sql`sum(points) filter (where ${condition})::bigint`;
  const pendingAt = (instant) =>
    pointsIf(sql`created_at < ${instant} and (${SETTLED_AT} >= ${instant}) is not false`);
  const rows = await rowsOf(
    trx,
    sql`select case when ${CLEARED_AT} >= ${from} then ${POINTS_KIND} end as kind,
        ${pointsIf(sql`${CLEARED_AT} < ${to}`)} as amount,
        ${pendingAt(from)} as pending_before, ${pendingAt(to)} as pending_after,
        ${pointsIf(sql`created_at >= ${from} and (type = 'order' or reason = 'milestone')`)} as posted,
        ${pointsIf(sql`created_at >= ${from} and reason = 'kept_after_return'`)} as reposted,
        ${pointsIf(sql`status = 'void' and ${within(SETTLED_AT, period)}`)} as voided
      from point_entries where created_at < ${to} group by 1`,
  );
  const { opening, movements, closing } = rollForward(rows, POINT_MOVEMENTS);
  const total = (column, some = rows) => sum(some.map((row) => row[column] ?? 0)).toNumber();
  const waited = rows.filter(({ kind }) => WAITING_KINDS.includes(kind));
  // A partial return voids an entry and posts what is kept, which is no new earning.
  const pending = {
    earned: total('posted') - total('reposted'),
    cleared: -total('amount', waited),
    void: total('reposted') - total('voided'),
  };
  const asListed = ([kind, points]) => ({ kind, points });
  return {
    points: { opening, movements: movements.map(asListed), closing: closing.toNumber() },
    pendingPoints: {
      opening: total('pendingBefore'),
      movements: Object.entries(pending)
        .map(asListed)
        .filter(({ points }) => points),
      closing: total('pendingAfter'),
    },
  };
}

async function walletOver(trx, { from, to }) {
  const rows = await rowsOf(
    trx,
    sql`select case when created_at < ${from} then null
          when reason = 'points' and amount_aed < 0 then (
            select ${POINTS_KIND} from point_entries where (user_id, id) = (moved.user_id, moved.ref_id))
          else reason end as kind,
        sum(amount_aed) as amount
      from wallet_transactions moved where created_at < ${to} group by 1`,
  );
  const { opening, movements, closing } = rollForward(rows, WALLET_MOVEMENTS);
  return {
    openingAed: aed(opening),
    movements: movements.map(([kind, amount]) => ({ kind, amountAed: aed(amount) })),
    closingAed: aed(closing),
  };
}

/** The count of `records`, and the sum of each of `columns`, {name: column}. */
async function totalsOf(trx, records, columns) {
  const sums = Object.entries(columns).map(
    ([name, column]) => sql`coalesce(sum(${sql.ref(column)}), 0.00) as ${sql.ref(name)}`,
  );
  return (await rowsOf(trx, sql`select count(*), ${sql.join(sums)} from ${records} records`))[0];
}

async function tradeOver(trx, period) {
  const withVat = { totalAed: 'totalAed', vatAed: 'vatAed' };
  const sales = await totalsOf(trx, salesIn(period), {
    ...withVat,
    welcomeDiscountAed: 'welcomeDiscount',
    deliveryFeeAed: 'deliveryFee',
  });
  const refunds = await totalsOf(trx, refundsIn(period), withVat);
  const net = (figure) => aed(new Decimal(sales[figure]).minus(refunds[figure]));
  return {
    sales,
    refunds,
    net: { totalAed: net('totalAed'), vatAed: net('vatAed') },
    payouts: await totalsOf(trx, payoutsIn(period), { totalAed: 'totalAed' }),
  };
}

/** Every figure is dated by a time that is stored once, so a period that has ended never changes. */
export function statementFor({ db, clock }, period) {
  const now = clock.now();
  // Points that will clear later in the period have not cleared yet.
  const upToNow = (instant) => new Date(Math.min(instant, +now + 1));
  const past = { from: upToNow(period.from), to: upToNow(period.to) };
  return inSnapshot(db, async (trx) => ({
    ...period,
    ended: period.to <= now,
    ...(await pointsOver(trx, past)),
    wallet: await walletOver(trx, past),
    ...(await tradeOver(trx, past)),
  }));
}
