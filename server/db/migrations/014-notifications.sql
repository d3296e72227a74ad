-- For pruning by age.
create index on notifications (created_at);
