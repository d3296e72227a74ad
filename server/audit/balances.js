import { IS_EARNING, asAed, check } from './check.js';

const accounts = check({
  record: `'reward account'`,
  from: `(select id as user_id from users) users
    left join reward_accounts account using (user_id)
    left join (
      select user_id,
        sum(points) filter (where status = 'cleared') as cleared,
        sum(points) filter (where status = 'pending') as pending,
        sum(points) filter (where ${IS_EARNING}) as lifetime,
        min(clears_at) filter (where status = 'pending') as next_clearing
      from point_entries group by user_id
    ) ledger using (user_id)`,
  figures: {
    'cleared points': ['cleared_points', 'coalesce(cleared, 0)'],
    'pending points': ['pending_points', 'coalesce(pending, 0)'],
    'lifetime points': ['lifetime_points', 'coalesce(lifetime, 0)'],
    'next clearing': ['next_clears_at', 'next_clearing'],
  },
});

const months = check({
  record: `'month ' || month`,
  from: `point_months saved
    full join (
      select user_id, to_char(clears_at at time zone interval '4 hours', 'YYYY-MM') as month,
        sum(points) as points
      from point_entries where ${IS_EARNING} group by 1, 2
    ) ledger using (user_id, month)`,
  figures: { points: ['saved.points', 'ledger.points'] },
});

const wallets = check({
  record: `'wallet'`,
  from: `(select id as user_id from users) users
    left join wallets using (user_id)
    left join (
      select user_id, sum(amount_aed) as total from wallet_transactions group by user_id
    ) ledger using (user_id)`,
  figures: { balance: ['balance_aed', asAed('total')] },
});

export const balanceChecks = [accounts, months, wallets];
