alter table settings
  add max_open_cash_orders integer not null default 5 check (max_open_cash_orders >= 0),
  add legal_name text,
  add legal_name_ar text,
  add legal_address text,
  add legal_address_ar text,
  add trn text,
  add return_instructions_en text,
  add return_instructions_ar text;

-- The default dates the keys that exist, and those that the last version adds during an upgrade.
alter table idempotency_keys add created_at timestamptz not null default current_timestamp;
create index on idempotency_keys (created_at);

-- A ticket's stored reply held its whole thread, which a repeated request now reads afresh.
update idempotency_keys set reply = reply - 'messages' where reply -> 'messages' is not null;

-- A null text stands for the standard one in server/pages/standard/.
create table pages (
  slug text primary key,
  text_en text,
  text_ar text,
  updated_at timestamptz
);
insert into pages (slug) values ('terms'), ('privacy'), ('contact'), ('delete-account');
