alter table orders
  add column courier text,
  add column tracking_number text,
  add column cancel_reason text
    check (cancel_reason in ('shopper', 'unavailable', 'unpaid', 'refused', 'undeliverable', 'other')),
  add column staff_note text,
  -- The cash that the driver does not collect, as its units were taken off the order.
  add column uncollected_aed numeric(14, 2) not null default 0,
  -- False for the orders that were placed before the shop issued invoices.
  add column invoiceable boolean not null default false;
alter table orders alter column invoiceable set default true;

alter table return_requests
  -- Units that the shop could not supply are stored as a return, refunded as it is made.
  add column kind text not null default 'shopper' check (kind in ('shopper', 'staff', 'unsupplied')),
  -- The delivery fee that goes back with it. to_payment_aed and to_wallet_aed include it.
  add column delivery_fee_aed numeric(14, 2) not null default 0 check (delivery_fee_aed >= 0),
  -- No cash had been paid yet, so to_payment_aed lowered what is collected and was not paid out.
  add column uncollected boolean not null default false,
  add column transfer_reference text,
  add column milestones_lost jsonb not null default '[]',
  -- The cleared points that the refund reversed, which limit its shortfall. Earlier refunds had no limit.
  add column points_reversed bigint;
update return_requests set staff_note = null
where staff_note is not null and user_id in (select id from users where deleted_at is not null);
create unique index one_delivery_refund on return_requests (order_id)
  where delivery_fee_aed > 0 and status <> 'rejected';
create index on return_requests (refunded_at) where status = 'refunded';

-- An invoice holds all that it shows, and nothing personal, so that it never has to change.
create table invoices (
  user_id uuid not null references users,
  order_id uuid primary key references orders,
  seq bigint generated always as identity unique,
  legal_name text,
  legal_name_ar text,
  legal_address text,
  legal_address_ar text,
  trn text,
  items jsonb not null,
  subtotal numeric(14, 2) not null,
  welcome_discount numeric(14, 2) not null,
  delivery_fee numeric(14, 2) not null,
  total_aed numeric(14, 2) not null check (total_aed = subtotal - welcome_discount + delivery_fee),
  vat_aed numeric(14, 2) not null check (trn is not null or vat_aed = 0),
  issued_at timestamptz not null
);
create index on invoices (issued_at) include (total_aed, vat_aed);

create table credit_notes (
  user_id uuid not null references users,
  order_id uuid not null references invoices,
  seq bigint generated always as identity primary key,
  -- Null for a cancellation.
  return_id uuid unique references return_requests,
  items jsonb not null,
  subtotal numeric(14, 2) not null,
  welcome_discount numeric(14, 2) not null,
  delivery_fee numeric(14, 2) not null,
  total_aed numeric(14, 2) not null check (total_aed = subtotal - welcome_discount + delivery_fee),
  vat_aed numeric(14, 2) not null,
  issued_at timestamptz not null
);
create index on credit_notes (order_id);
create index on credit_notes (issued_at) include (total_aed, vat_aed);

alter table reviews
  -- A reported review stays in view until staff decide.
  add column status text not null default 'shown' check (status in ('shown', 'reported', 'hidden')),
  -- The shopper's latest review of the product that is not hidden: the one that is listed and rated.
  add column counted boolean not null default true;
create index on reviews (user_id, product_id, seq);
create index on reviews (status, seq);
create index on reviews (seq);

with superseded as (
  update reviews set counted = false
  where exists (
    select from reviews later
    where (later.user_id, later.product_id) = (reviews.user_id, reviews.product_id)
      and later.seq > reviews.seq)
  returning product_id, rating)
update products
set rating_total = rating_total - extra.ratings, review_count = review_count - extra.reviews
from (
  select product_id, sum(rating) as ratings, count(*) as reviews from superseded group by 1) extra
where extra.product_id = products.id;

create table review_reports (
  user_id uuid not null references users,
  review_id uuid not null references reviews,
  reason text not null check (reason in ('abuse', 'personal', 'spam', 'other')),
  created_at timestamptz not null,
  primary key (review_id, user_id)
);
create index on review_reports (user_id);

-- Authors whose reviews a shopper has chosen not to see.
create table blocked_authors (
  user_id uuid not null references users,
  author_id uuid not null references users,
  primary key (user_id, author_id)
);
