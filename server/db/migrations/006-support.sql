create table tickets (
  user_id uuid not null references users,
  id uuid primary key,
  number bigint generated always as identity (start with 1001),
  -- Drawn again with each message, so that lists show the latest conversation first.
  seq bigint generated always as identity unique,
  order_id uuid references orders,
  topic text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  preview text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on tickets (user_id, seq);
create index on tickets (status, seq);

create table ticket_messages (
  user_id uuid not null references users,
  ticket_id uuid not null references tickets on delete cascade,
  seq bigint generated always as identity,
  id uuid not null,
  from_staff boolean not null,
  text text not null,
  photo_id uuid,
  created_at timestamptz not null,
  primary key (ticket_id, seq)
);

create table seller_applications (
  user_id uuid not null references users,
  id uuid primary key,
  seq bigint generated always as identity unique,
  company text not null,
  licence_no text not null,
  categories uuid[] not null,
  -- Null once the applicant's account is deleted.
  contact text,
  status text not null check (status in ('new', 'reviewing', 'accepted', 'declined')),
  staff_note text,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on seller_applications (user_id, seq);
create index on seller_applications (status, seq);
create unique index one_open_application on seller_applications (user_id)
  where status in ('new', 'reviewing');
