alter table terms
  -- The figures that staff set. The others follow the terms before these, until these start.
  add changes jsonb,
  add revisions integer not null default 0;

drop trigger terms_stay on terms;
create trigger terms_stay before delete or update of starts_at, entry_mark, changes on terms
  for each row execute function refuse_change();
create trigger figures_change_by_revision before update of figures on terms
  for each row when (new.revisions = old.revisions) execute function refuse_change();

-- The payment's place in the `seq` of point_entries. Earlier ones have none, and had no wait.
alter table withdrawals add paid_mark bigint;

-- True for earlier entries and the demo's gifts, which the audit does not hold to the cap on grants.
alter table point_entries add uncapped boolean default true;
alter table point_entries alter uncapped drop default;
