-- The programme's dated terms. Once they have started they never change.
create table terms (
  id uuid primary key,
  seq bigint generated always as identity unique,
  starts_at timestamptz not null,
  -- Their place in the `seq` of the point entries that clear at that same instant.
  entry_mark bigint not null default 0,
  figures jsonb not null,
  -- Both are null for the first terms.
  published_by uuid references users,
  published_at timestamptz,
  withdrawn_at timestamptz check (withdrawn_at < starts_at)
);

insert into terms (id, starts_at, figures) values ('00000000-0000-7000-8000-000000000001', 'epoch', '{
  "tiers": {
    "scout": {"fromPoints": 0, "multiplier": 1, "clearingDays": 14, "freeDeliveryFromAed": "100.00"},
    "guard": {"fromPoints": 5000, "multiplier": 1.5, "clearingDays": 7, "freeDeliveryFromAed": "50.00"},
    "queen": {"fromPoints": 25000, "multiplier": 2, "clearingDays": 3, "freeDeliveryFromAed": "0.00"}
  },
  "bonuses": {
    "signup": 5000, "install": 100, "phone": 200, "follow": 100, "profile": 300, "referral": 500, "review": 50
  },
  "welcomeDiscount": {"percent": 25, "capAed": "100.00"},
  "milestones": [],
  "milestoneMinimumAed": "50.00"
}');

create trigger terms_stay before delete or update of starts_at, entry_mark, figures on terms
  for each row execute function refuse_change();

-- No `terms_id` is a foreign key: checking one would make every order lock the same row.
alter table orders
  add terms_id uuid not null default '00000000-0000-7000-8000-000000000001';
create index orders_by_delivery on orders (user_id, delivered_at) where delivered_at is not null;
-- A campaign's results read the orders of its period.
create index if not exists orders_created_at_idx on orders (created_at);

alter table point_entries
  -- The terms of its order, or else those in force when it was posted.
  add terms_id uuid not null default '00000000-0000-7000-8000-000000000001',
  drop constraint point_entries_check2,
  add constraint only_orders_and_milestones_wait
    check (status = 'cleared' or type = 'order' or reason is not distinct from 'milestone');

-- An entry that has settled can still lose staff's words, which go with a deleted account.
drop trigger entries_only_settle on point_entries;
create trigger entries_only_settle before update on point_entries
  for each row when (
    (old.status <> 'pending' and new is distinct from jsonb_populate_record(old,
      jsonb_build_object('facts', old.facts - 'noteEn' - 'noteAr')))
    or (old.user_id, old.type, old.points, old.multiplier, old.order_id, old.created_at)
      is distinct from (new.user_id, new.type, new.points, new.multiplier, new.order_id, new.created_at)
    or (old.clears_at is not null and old.clears_at is distinct from new.clears_at)
  ) execute function refuse_change();

update point_entries set facts = facts - 'noteEn' - 'noteAr'
where facts ? 'noteEn' and user_id in (select id from users where deleted_at is not null);
update withdrawals set staff_note = null
where user_id in (select id from users where deleted_at is not null);

alter table reward_accounts
  -- The latest terms that the account has been settled under.
  add terms_id uuid not null default '00000000-0000-7000-8000-000000000001',
  -- By tier held, an earlier threshold that is lower than the one in those terms.
  add kept_thresholds jsonb not null default '{}',
  add suspension jsonb;
create index on reward_accounts (terms_id);

-- Set when the cause is 'terms'.
alter table tier_changes add terms_id uuid;

alter table referrals add referrer_suspended boolean not null default false;

alter table campaigns
  add tiers text[],
  -- Dubai times, as HH:mm. The hours may cross midnight.
  add daily_from text,
  add daily_until text,
  add check ((daily_from is null) = (daily_until is null));

-- What many shoppers have yet to be told. A row goes when the last of them has been.
create table announcements (
  seq bigint generated always as identity primary key,
  code text not null,
  -- The terms or the campaign.
  subject_id uuid not null,
  sent_up_to_user_id uuid
);
insert into announcements (code, subject_id) select 'campaign_started', id from campaigns;
