alter table sign_in_codes
  -- Who asked: the app's own key, or else the network address.
  add column device_hash text,
  -- `tries` are that device's wrong guesses, and these are everyone else's.
  add column other_tries integer not null default 0,
  add column unsent boolean not null default false,
  -- The Idempotency-Keys that asked for the code and that used it, so that both can be repeated.
  add column asked_key_hash text,
  add column used_key_hash text;

-- Strangers' requests for codes do not hold back a device that has signed in before.
create table known_devices (
  user_id uuid not null references users,
  device_hash text not null,
  signed_in_at timestamptz not null,
  primary key (user_id, device_hash)
);
create index on known_devices (signed_in_at);

-- The standing code of the app stores' reviewers.
alter table users
  add column review_code_hash text,
  add check (review_code_hash is null or role = 'shopper');
create unique index one_review_account on users ((true)) where review_code_hash is not null;

-- Deleting an account erases what the log says about it. Earlier deletions left it.
create index if not exists staff_actions_target_id_idx on staff_actions (target_id);

with deleted as (select id from users where deleted_at is not null)
update staff_actions
set detail = (
  select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(detail)
  where key ~ '^(status|kind)$|Aed$' or jsonb_typeof(value) in ('number', 'boolean')
)
where target_id in (
  select id::text from deleted
  union all select id::text from orders where user_id in (table deleted)
  union all select id::text from return_requests where user_id in (table deleted)
  union all select id::text from withdrawals where user_id in (table deleted)
  union all select id::text from seller_applications where user_id in (table deleted)
) or (action like 'ticket\_%' and target_id not in (select id::text from tickets));
