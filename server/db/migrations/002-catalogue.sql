create table media (
  id uuid primary key,
  user_id uuid references users,
  is_public boolean not null default false,
  created_at timestamptz not null
);

create table categories (
  id uuid primary key,
  parent_id uuid references categories,
  -- From the root down to this category itself.
  path uuid[] not null,
  name_en text not null,
  name_ar text,
  sort integer not null default 0
);

create table products (
  id uuid primary key,
  category_id uuid not null references categories,
  title_en text not null,
  title_ar text,
  brand text,
  price_aed numeric(14, 2) not null check (price_aed > 0),
  stock integer not null check (stock >= 0),
  image_ids uuid[] not null default '{}',
  active boolean not null default true,
  rating_total integer not null default 0,
  review_count integer not null default 0
);
