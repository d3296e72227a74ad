-- Staff find shoppers by the start of a name, a page at a time.
drop index users_lower_idx;
create index on users ((lower(name) collate "C"), seq);

-- A new ticket counts those of its shopper that wait for an answer.
create index on tickets (user_id) where status = 'open';

-- The featured products in their other orders.
create index on products (price_aed, seq) where active and featured;
create index on products (avg_rating, seq) where active and featured;

-- A batch of new products is listed word by word, which takes a quarter off an import. Changes are
-- still listed row by row: a trigger on the whole statement would also run for each checkout.
create function list_new_product_words() returns trigger language plpgsql as $$
begin
  insert into product_words
  select seq, brevity, word, price_aed, avg_rating, brand_key
  from added, unnest(tsvector_to_array(words)) word
  order by word collate "C", seq;
  return null;
end $$;

drop trigger words_listed on products;
create trigger words_listed after insert on products referencing new table as added
  for each statement execute function list_new_product_words();

-- Deleting an account erases its card digits. Earlier deletions left them.
update card_payments set last4 = '••••', request_hash = null
where user_id in (select id from users where deleted_at is not null);
