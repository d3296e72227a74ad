-- `seq` orders a history and pages it. A shopper's rows carry `user_id`.

create table settings (
  only_row boolean primary key default true check (only_row),
  launch_period_ends_at timestamptz,
  -- Null until staff set it: the default lives in rules/pricing.js.
  delivery_fee_aed numeric(14, 2) check (delivery_fee_aed >= 0)
);
insert into settings default values;

create table users (
  id uuid primary key,
  seq bigint generated always as identity unique,
  -- Only proved numbers and addresses sign anyone in. `email` is whatever the profile holds.
  phone text unique,
  proved_email text unique,
  email text,
  name text,
  birthday date,
  gender text check (gender in ('female', 'male', 'undisclosed')),
  locale text not null check (locale in ('en', 'ar')),
  role text not null default 'shopper' check (role in ('shopper', 'staff')),
  referral_code text unique,
  following boolean not null default false,
  -- The number belonged to a deleted account, which has had the welcome gifts.
  phone_reused boolean not null default false,
  created_at timestamptz not null,
  deleted_at timestamptz
);

create index on users (email);
create index on users (lower(name) text_pattern_ops);

create table retired_phones (phone_hash text primary key);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table sign_in_codes (
  id uuid primary key,
  seq bigint generated always as identity,
  recipient_hash text not null,
  requester_hash text not null,
  code_hash text not null,
  tries integer not null default 0,
  used boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_codes (recipient_hash, seq);
create index on sign_in_codes (requester_hash, created_at);

create table addresses (
  user_id uuid not null references users,
  id uuid not null,
  seq bigint generated always as identity,
  recipient text,
  emirate text not null,
  area text not null,
  street text not null,
  building text not null,
  phone text not null,
  lat double precision,
  lng double precision,
  is_default boolean not null,
  primary key (user_id, id)
);
create unique index on addresses (user_id) where is_default;

create table idempotency_keys (
  user_id uuid not null,
  key_hash text not null,
  request_hash text not null,
  reply jsonb not null,
  primary key (user_id, key_hash)
);
-- Replies to staff that describe a shopper's record.
create index on idempotency_keys ((reply ->> 'userId')) where reply ->> 'userId' <> user_id::text;

create table notifications (
  user_id uuid not null references users,
  seq bigint generated always as identity,
  id uuid not null,
  code text not null,
  facts jsonb not null,
  order_id uuid,
  entry_id uuid,
  is_read boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, seq)
);
create index on notifications (user_id, seq) where not is_read;

create table staff_actions (
  seq bigint generated always as identity primary key,
  id uuid not null,
  staff_id uuid not null references users,
  action text not null,
  target_id text,
  detail jsonb not null,
  created_at timestamptz not null
);
