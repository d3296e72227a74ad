create table cart_items (
  user_id uuid not null references users,
  product_id uuid not null references products,
  seq bigint generated always as identity,
  qty integer not null check (qty > 0),
  primary key (user_id, product_id)
);

create table orders (
  user_id uuid not null references users,
  id uuid primary key,
  -- Also the order's short number.
  seq bigint generated always as identity (start with 100001) unique,
  status text not null
    check (status in ('placed', 'paid', 'shipped', 'delivered', 'cancelled', 'returned')),
  address_snapshot jsonb,
  note text,
  items jsonb not null,
  subtotal numeric(14, 2) not null check (subtotal > 0),
  welcome_discount numeric(14, 2) not null check (welcome_discount >= 0),
  delivery_fee numeric(14, 2) not null check (delivery_fee >= 0),
  wallet_used numeric(14, 2) not null check (wallet_used >= 0),
  total numeric(14, 2) not null check (total >= 0),
  holds_welcome boolean not null,
  pay_method text not null check (pay_method in ('cod', 'card', 'wallet')),
  payment_ref uuid,
  tier text not null,
  tier_multiplier numeric(4, 2) not null,
  points bigint not null check (points >= 0),
  timeline jsonb not null,
  delivered_at timestamptz,
  created_at timestamptz not null,
  check (total = subtotal - welcome_discount + delivery_fee - wallet_used)
);
create index on orders (user_id, seq);
create index on orders (user_id, status, seq);
create index on orders (status, seq);
create unique index one_welcome_discount on orders (user_id)
  where holds_welcome and status <> 'cancelled';
create unique index one_order_per_payment on orders (user_id, payment_ref)
  where payment_ref is not null;

create table return_requests (
  user_id uuid not null references users,
  id uuid primary key,
  seq bigint generated always as identity unique,
  order_id uuid not null references orders,
  status text not null check (status in ('requested', 'approved', 'rejected', 'refunded')),
  items jsonb not null,
  reason text not null,
  photo_ids uuid[] not null,
  iban text,
  -- Outlives the IBAN, which goes with a deleted account.
  to_bank boolean not null,
  staff_note text,
  -- The rest is set by the refund. The payout is what the card or bank gets after any shortfall.
  to_payment_aed numeric(14, 2),
  to_wallet_aed numeric(14, 2),
  shortfall_aed numeric(14, 2),
  payout_aed numeric(14, 2),
  points_lost bigint,
  refunded_at timestamptz,
  -- The refund's place in the `seq` of point_entries and of wallet_transactions, for the audit.
  entry_mark bigint,
  wallet_mark bigint,
  created_at timestamptz not null
);
create index on return_requests (order_id);
create index on return_requests (user_id, seq);
create index on return_requests (user_id, status);
create index on return_requests (status, seq);

create table reviews (
  user_id uuid not null references users,
  id uuid primary key,
  seq bigint generated always as identity,
  order_id uuid not null references orders,
  product_id uuid not null references products,
  rating integer not null check (rating between 1 and 5),
  text text,
  photo_ids uuid[] not null,
  created_at timestamptz not null,
  unique (user_id, order_id, product_id)
);
create index on reviews (product_id, seq);
