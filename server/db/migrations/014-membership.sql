-- For pruning by age.
create index on notifications (created_at);

-- For the ledger's "Deducted" filter.
create index on point_entries (user_id, seq) where points < 0;
