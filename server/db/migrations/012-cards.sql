-- A payment names its order, because an order that is paid again has had several.
alter table card_payments
  add column order_id uuid,
  add column challenge_url text,
  -- The acquirer said that it can capture less than it holds.
  add column partial_capture boolean not null default false,
  drop constraint card_payments_status_check,
  add check (status in
    ('attempted', 'challenged', 'declined', 'authorised', 'taken', 'captured', 'failed', 'released'));
update card_payments set order_id = orders.id from orders
where (orders.user_id, orders.payment_ref) = (card_payments.user_id, card_payments.id);
alter table card_payments drop column ordered;
drop index card_payments_created_at_idx;
create index on card_payments (user_id, created_at) where order_id is null;
create index on card_payments (created_at) where status in ('attempted', 'challenged', 'authorised');
create index on card_payments (created_at) where status = 'taken';

alter table card_actions
  -- What a refund is for: a return, or the order itself when that was cancelled.
  add column cause_id uuid,
  -- How staff paid a refund that the bank declined.
  add column paid_by text check (paid_by in ('wallet', 'transfer')),
  add column paid_at timestamptz,
  add column transfer_reference text,
  drop constraint card_actions_status_check,
  add check (status in ('waiting', 'pending', 'done', 'declined', 'deducted', 'dropped'));

-- Until now, refunds were queued in the order of the returns that paid out, or for a cancellation.
update card_actions set cause_id = coalesce(paid_out.id, refund.order_id)
from (
  select action.id, order_id, row_number() over (partition by payment_id order by seq) as place
  from card_actions action join card_payments payment on payment.id = payment_id
  where kind = 'refund'
) refund
left join (
  select id, order_id, row_number() over (partition by order_id order by entry_mark) as place
  from return_requests where payout_aed > 0
) paid_out using (order_id, place)
where card_actions.id = refund.id;
create index on card_actions (user_id, cause_id) where cause_id is not null;
drop index card_actions_seq_idx;
create index on card_actions (seq) where (status = 'pending' and last_error is not null)
  or (kind = 'refund' and status = 'declined' and paid_by is null);
create index on card_actions (paid_at) where paid_at is not null;

-- Cash parcels refused in a row. Only shoppers with one have a row.
create table cash_refusals (
  user_id uuid primary key references users,
  parcels integer not null check (parcels > 0)
);
create index on orders (user_id) where pay_method = 'cod' and status in ('placed', 'paid', 'shipped');

alter table orders
  -- Converted to wallet credit for this order, and so a part of wallet_used.
  add column points_used bigint not null default 0,
  -- The fee that free delivery saved. Unknown for earlier orders.
  add column waived_delivery_aed numeric(14, 2);
