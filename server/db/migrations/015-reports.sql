-- A statement of a past month needs to know when pending points stopped being pending.
alter table point_entries add column voided_at timestamptz;

alter table point_entries disable trigger user;
update point_entries entry set voided_at = coalesce(case void_reason
    when 'account_closed' then (select deleted_at from users where id = entry.user_id)
    when 'order_cancelled' then
      (select (timeline -> -1 ->> 'at')::timestamptz from orders where id = entry.order_id)
    else (select min(refunded_at) from return_requests
      where order_id = entry.order_id and entry_mark > entry.seq)
  end, created_at)
where status = 'void';
alter table point_entries enable trigger user;

-- A mark is an event's place in the `seq` of point_entries. The replay orders events of the same
-- instant by it. Earlier orders have none.
alter table orders add column placed_mark bigint, add column delivered_mark bigint;
alter table orders alter column placed_mark set default nextval('point_entries_seq_seq');

-- How far a replay that takes several requests has come, so that any process can carry it on.
create table replays (
  key text primary key,
  progress jsonb not null,
  saved_at timestamptz not null
);

-- Staff find shoppers by the start of any word of a name, or by the last digits of a phone.
drop index users_lower_seq_idx;
create index on users using gin (array_to_tsvector(array_remove(string_to_array(lower(name), ' '), '')));
create index on users (reverse(phone) text_pattern_ops);

create index on withdrawals (updated_at) where status = 'paid';

-- Orders from before the shop issued invoices enter a statement by their timeline.
create index on orders ((timeline -> 1 ->> 'at')) where not invoiceable;
create index on orders ((timeline -> -1 ->> 'at')) where not invoiceable and status = 'cancelled';
