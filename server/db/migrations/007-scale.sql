-- Staff find shoppers by the start of a name, a page at a time.
drop index users_lower_idx;
create index on users ((lower(name) collate "C"), seq);

-- A new ticket counts those of its shopper that wait for an answer.
create index on tickets (user_id) where status = 'open';

-- Deleting an account erases its card digits. Earlier deletions left them.
update card_payments set last4 = '••••', request_hash = null
where user_id in (select id from users where deleted_at is not null);
