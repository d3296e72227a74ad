-- Running totals of the ledger. Locking this row locks the shopper.
create table reward_accounts (
  user_id uuid primary key references users,
  tier text not null check (tier in ('scout', 'guard', 'queen')),
  lifetime_points bigint not null check (lifetime_points >= 0),
  cleared_points bigint not null,
  pending_points bigint not null check (pending_points >= 0),
  next_clears_at timestamptz,
  -- The tier that the shopper was last shown; null until the welcome has been seen.
  seen_tier text,
  -- The account was deleted. It stands here so that whoever waited for the lock learns of it.
  closed boolean not null default false
) with (fillfactor = 80);
create index on reward_accounts (next_clears_at) where next_clears_at is not null;

create table point_entries (
  user_id uuid not null references users,
  id uuid not null,
  seq bigint generated always as identity,
  type text not null check (type in ('order', 'signup', 'install', 'phone', 'follow', 'profile',
    'referral', 'review', 'campaign', 'redeem', 'withdraw', 'reversal')),
  points bigint not null check (points <> 0),
  multiplier numeric(4, 2) not null,
  order_id uuid,
  status text not null check (status in ('pending', 'cleared', 'void')),
  clears_at timestamptz,
  -- Why it was posted, as a code with its facts.
  reason text,
  facts jsonb not null,
  -- Names the award or the reversal, so that neither can be posted twice.
  once_key text,
  reverses_id uuid,
  void_reason text,
  created_at timestamptz not null,
  primary key (user_id, id),
  check (type not in ('signup', 'install', 'phone', 'follow', 'profile')
    or once_key is not distinct from type),
  check (type not in ('referral', 'review') or once_key is not null),
  check (status = 'cleared' or type = 'order'),
  check (status <> 'cleared' or clears_at is not null),
  check ((type = 'reversal') = (reverses_id is not null))
);
create index on point_entries (user_id, seq);
create index on point_entries (user_id, type, seq) where type <> 'order';
create index on point_entries (user_id, status, seq) where status <> 'cleared';
create index on point_entries (user_id, order_id) where order_id is not null;
create index on point_entries (user_id, reverses_id) where reverses_id is not null;
create unique index one_award_per_cause on point_entries (user_id, once_key)
  where once_key is not null;
create unique index one_live_entry_per_order on point_entries (user_id, order_id)
  where type = 'order' and status <> 'void';

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'Rows of % are permanent: post a correction instead', tg_table_name;
end $$;

create trigger entries_stay before delete on point_entries
  for each row execute function refuse_change();
create trigger entries_only_settle before update on point_entries
  for each row when (
    old.status <> 'pending'
    or (old.user_id, old.type, old.points, old.multiplier, old.order_id, old.created_at)
      is distinct from (new.user_id, new.type, new.points, new.multiplier, new.order_id, new.created_at)
    or (old.clears_at is not null and old.clears_at is distinct from new.clears_at)
  ) execute function refuse_change();

-- Lifetime points gained in each Dubai month, so that the chart never reads a whole ledger.
create table point_months (
  user_id uuid not null references users,
  month text not null,
  points bigint not null,
  primary key (user_id, month)
);

create table tier_changes (
  user_id uuid not null references users,
  seq bigint generated always as identity,
  id uuid not null,
  from_tier text,
  to_tier text not null,
  -- 'joined', or the type of the entry that crossed the threshold.
  cause text not null,
  entry_id uuid,
  lifetime_points bigint not null,
  created_at timestamptz not null,
  primary key (user_id, seq)
);

create table referrals (
  user_id uuid primary key references users,
  id uuid not null,
  seq bigint generated always as identity,
  referrer_id uuid not null references users check (referrer_id <> user_id),
  status text not null check (status in ('joined', 'awarded', 'reversed', 'ineligible')),
  -- The friend's first delivered order.
  order_id uuid,
  created_at timestamptz not null
);
create index on referrals (referrer_id, seq);

create table campaigns (
  id uuid primary key,
  seq bigint generated always as identity unique,
  name text not null,
  name_ar text,
  bonus_multiplier numeric(4, 2) not null check (bonus_multiplier > 1 and bonus_multiplier <= 10),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at),
  category_ids uuid[],
  version integer not null default 1
);
create index on campaigns (ends_at);

create table withdrawals (
  user_id uuid not null references users,
  id uuid primary key,
  seq bigint generated always as identity unique,
  iban text,
  account_holder text,
  amount_aed numeric(14, 2) not null check (amount_aed > 0),
  points bigint not null,
  status text not null check (status in ('requested', 'approved', 'paid', 'rejected')),
  rejection_reason text,
  staff_note text,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on withdrawals (user_id, seq);
create index on withdrawals (user_id, status);
create index on withdrawals (status, seq);

create table wallets (
  user_id uuid primary key references users,
  balance_aed numeric(14, 2) not null default 0 check (balance_aed >= 0)
);

create table wallet_transactions (
  user_id uuid not null references users,
  seq bigint generated always as identity,
  id uuid not null,
  amount_aed numeric(14, 2) not null check (amount_aed <> 0),
  reason text not null check (reason in ('points', 'refund', 'order')),
  -- The points entry or the order.
  ref_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, seq)
);
create trigger wallet_transactions_stay before update or delete on wallet_transactions
  for each row execute function refuse_change();
