import { MIN_WITHDRAWAL_AED, POINTS_PER_AED } from '../../rules/points.js';
import { TIERS_HELD, asAed, check, ofTier } from './check.js';

const redemptions = check({
  record: `type || ' entry ' || id`,
  from: `(
    select * from (
      select user_id, id, type, reason, points,
        sum(points) over (partition by user_id order by clears_at, seq) as balance_after
      from point_entries where status = 'cleared'
    ) entries where type in ('redeem', 'withdraw')) spending`,
  figures: {
    points: [
      'points',
      `case when reason = 'converted' then -abs(points - points % ${POINTS_PER_AED})
        when type = 'withdraw' or reason in ('shortfall', 'account_closed') then points end`,
    ],
    'balance left': [
      'balance_after',
      'case when points < 0 then greatest(0, balance_after) else balance_after end',
    ],
  },
});

const withdrawals = check({
  record: `'withdrawal ' || coalesce(key, 'unknown')`,
  from: `(
      select withdrawals.*, id::text as key, bool_or(${ofTier('canWithdraw', 'tier')}) as allowed
      from withdrawals left join ${TIERS_HELD} held
        on held.user_id = withdrawals.user_id and created_at between since and until
      group by id
    ) withdrawal
    full join (
      select user_id, facts ->> 'withdrawalId' as key,
        sum(points) filter (where points < 0) as taken,
        sum(points) filter (where points > 0) as given_back
      from point_entries where type = 'withdraw' group by 1, 2
    ) posted using (user_id, key)`,
  figures: {
    amount: ['amount_aed', `greatest(amount_aed, ${MIN_WITHDRAWAL_AED})`],
    points: ['points', `round(amount_aed * ${POINTS_PER_AED})`],
    'points taken': ['taken', '-points'],
    'points given back': ['given_back', `case when status = 'rejected' then points end`],
    'tier may withdraw': ['allowed', 'true'],
  },
});

// Every movement of credit has one cause, and every cause has its movement.
const CAUSES_OF_CREDIT = `
  select user_id, 'order' as reason, id as ref_id, -wallet_used as amount from orders
  where wallet_used > 0
  union all
  select user_id, 'refund', id, wallet_used from orders
  where wallet_used > 0 and status = 'cancelled'
  union all
  select request.user_id, 'refund', order_id,
    to_wallet_aed + case when pay_method = 'card' or to_bank then 0 else to_payment_aed end
  from return_requests request join orders on orders.id = order_id
  where request.status = 'refunded'
  union all
  select user_id, 'points', id,
    case when reason = 'shortfall' then -(facts ->> 'fromWalletAed')::numeric
      when reason = 'account_closed' and points < 0 then 0
      else -points::numeric / ${POINTS_PER_AED} end
  from point_entries where type = 'redeem'`;

const summed = (amount, rows) =>
  `(select user_id, reason, ref_id, sum(${amount}) as amount from ${rows} group by 1, 2, 3)`;

const credit = check({
  record: `'wallet movement for ' || reason || ' ' || ref_id`,
  from: `${summed('amount_aed', 'wallet_transactions')} posted
    full join ${summed('amount', `(${CAUSES_OF_CREDIT}) causes`)} caused
    using (user_id, reason, ref_id)`,
  figures: { amount: [asAed('posted.amount'), asAed('caused.amount')] },
});

export const spendingChecks = [redemptions, withdrawals, credit];
