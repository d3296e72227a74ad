-- One row for each attempt, written before the acquirer is asked. No card number is kept.
create table card_payments (
  user_id uuid not null references users,
  id uuid primary key,
  amount_aed numeric(14, 2) not null check (amount_aed > 0),
  last4 text not null,
  status text not null
    check (status in ('attempted', 'declined', 'authorised', 'taken', 'captured', 'released')),
  -- An order took it up, even if that order was cancelled later.
  ordered boolean not null default false,
  -- The shopper was told that the acquirer did not answer.
  unanswered boolean not null default false,
  key_hash text,
  request_hash text,
  created_at timestamptz not null
);
create unique index on card_payments (user_id, key_hash);
create index on card_payments (user_id, created_at) where not ordered;
create index on card_payments (created_at) where status in ('attempted', 'authorised');

-- What the acquirer still has to be told, committed with the change that calls for it.
create table card_actions (
  user_id uuid not null references users,
  id uuid primary key,
  seq bigint generated always as identity,
  payment_id uuid not null references card_payments,
  kind text not null check (kind in ('capture', 'release', 'refund')),
  amount_aed numeric(14, 2) not null check (amount_aed > 0),
  status text not null default 'pending' check (status in ('pending', 'done', 'dropped')),
  attempts integer not null default 0,
  next_attempt_at timestamptz not null default 'epoch',
  last_error text
);
create index on card_actions (payment_id);
create index on card_actions (next_attempt_at, seq) where status = 'pending';
create index on card_actions (seq) where status = 'pending' and last_error is not null;
