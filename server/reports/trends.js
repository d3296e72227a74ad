import { sql } from 'kysely';
import { aed, sum } from '../../rules/money.js';
import { monthStart, monthsUpTo } from '../../rules/months.js';
import { pointsToAed } from '../../rules/points.js';
import { STARTING_TIER, TIER_NAMES, outranks } from '../../rules/tiers.js';
import { dubaiMonth } from '../../rules/time.js';
import { settleEveryone } from '../rewards/members.js';
import { inSnapshot, rowsOf } from './books.js';

const MONTHS = 6;

/** Each figure's movements by `month`: 1 for the first one shown, and 0 for all time before it. */
async function readMovements(trx, starts) {
  const monthOf = (time) => sql`width_bucket(${sql.ref(time)}, ${starts}::timestamptz[])`;
  const read = (query) => rowsOf(trx, query);
  return {
    steps: await read(sql`
      select ${monthOf('createdAt')} as month, from_tier, to_tier, cause, count(*) as amount
      from tier_changes change
      where not exists (select from users where id = user_id and deleted_at < change.created_at)
      group by 1, 2, 3, 4
      union all
      select ${monthOf('deletedAt')}, (
        select to_tier from tier_changes where user_id = users.id and created_at <= deleted_at
        order by seq desc limit 1), null, 'deleted', count(*)
      from users where deleted_at is not null group by 1, 2`),
    // Points are owed from when they are posted, pending or not, until they are voided or spent.
    points: await read(sql`
      select ${monthOf('createdAt')} as month,
        case when status = 'void' then coalesce(${monthOf('voidedAt')}, 0) end as voided_month,
        sum(points) as amount
      from point_entries group by 1, 2`),
    credit: await read(sql`
      select ${monthOf('createdAt')} as month, sum(amount_aed) as amount
      from wallet_transactions group by 1`),
    scouts: await read(sql`
      select ${monthOf('firstAt')} as month, count(*) as ordered,
        count(*) filter (where orders > 1) as ordered_again
      from (
        select min(created_at) as first_at, count(*) as orders from orders
        where status <> 'cancelled' group by user_id
        having min(created_at) = min(created_at) filter (where tier = ${STARTING_TIER})
      ) shoppers group by 1`),
  };
}

const total = (rows, counts) => sum(rows.filter(counts).map(({ amount }) => amount));

// A launch sign-up is a Guard from the start, which is no promotion that shopping earned.
const isPromotion = ({ fromTier, toTier, cause }) =>
  fromTier && outranks(toTier, fromTier) && cause !== 'signup';

function figuresOf(index, { steps, points, credit, scouts }) {
  const byThen = ({ month }) => month <= index;
  const inMonth = ({ month }) => month === index;
  const membersOf = (tier) =>
    total(steps, (step) => byThen(step) && step.toTier === tier)
      .minus(total(steps, (step) => byThen(step) && step.fromTier === tier))
      .toNumber();
  const owed = total(points, (row) => byThen(row) && (row.voidedMonth ?? Infinity) > index);
  return {
    members: Object.fromEntries(TIER_NAMES.map((tier) => [tier, membersOf(tier)])),
    promotions: total(steps, (step) => inMonth(step) && isPromotion(step)).toNumber(),
    newScouts: scouts.find(inMonth) ?? { ordered: 0, orderedAgain: 0 },
    liabilityAed: aed(total(credit, byThen).plus(pointsToAed(owed))),
  };
}

/** The programme in each of the last Dubai months, oldest first. */
export async function describeTrends(services) {
  await settleEveryone(services);
  const months = monthsUpTo(dubaiMonth(services.clock.now()), MONTHS);
  const starts = months.map((month) => monthStart(month).toISOString());
  const movements = await inSnapshot(services.db, (trx) => readMovements(trx, starts));
  return { months: months.map((month, at) => ({ month, ...figuresOf(at + 1, movements) })) };
}
