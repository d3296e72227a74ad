import { MIN_WITHDRAWAL_AED, POINTS_PER_AED } from '../../rules/points.js';
import { TIERS_HELD, asAed, check } from './check.js';
import { WALLET_REFUNDS } from './refunds.js';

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
      `case when reason in ('converted', 'order_payment') then -abs(points - points % ${POINTS_PER_AED})
        when type = 'withdraw' or reason in ('shortfall', 'buy_back', 'account_closed') then points end`,
    ],
    'balance left': [
      'balance_after',
      `case when points < 0 then greatest(0, balance_after)
        when reason = 'buy_back' then least(0, balance_after) else balance_after end`,
    ],
  },
});

const buyBacks = check({
  record: `'buy-back ' || entry.id`,
  member: 'entry.user_id',
  from: `(select * from point_entries where reason = 'buy_back') entry
    left join point_entries reversal
      on (reversal.user_id, reversal.id) = (entry.user_id, (entry.facts ->> 'reversalId')::uuid)`,
  figures: {
    points: ['entry.points', 'least(entry.points, -coalesce(reversal.points, 0))'],
    'paid from the wallet': [
      `(entry.facts ->> 'fromWalletAed')::numeric`,
      asAed(`entry.points::numeric / ${POINTS_PER_AED}`),
    ],
  },
});

// Less than a dirham of what an order converts may stay in the wallet.
const orderPayments = check({
  record: `'payment with points ' || entry.id`,
  member: 'entry.user_id',
  from: `(select * from point_entries where reason = 'order_payment') entry
    left join orders on (orders.user_id, orders.id) = (entry.user_id, entry.order_id)`,
  figures: {
    points: [
      '-entry.points',
      `least(-entry.points, ceil(coalesce(wallet_used, 0)) * ${POINTS_PER_AED})`,
    ],
  },
});

const withdrawals = check({
  record: `'withdrawal ' || coalesce(key, 'unknown')`,
  from: `(
      select withdrawals.*, id::text as key, bool_or(tier = 'queen') as allowed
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
  select user_id, 'refund', order_id, amount from (${WALLET_REFUNDS}) refunds
  union all
  select action.user_id, 'refund', order_id, action.amount_aed
  from card_actions action join card_payments payment on payment.id = payment_id
  where paid_by = 'wallet'
  union all
  select user_id, 'points', id,
    case when reason in ('shortfall', 'buy_back') then -(facts ->> 'fromWalletAed')::numeric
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

export const spendingChecks = [redemptions, buyBacks, orderPayments, withdrawals, credit];
