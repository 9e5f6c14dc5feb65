create type banner_link_kind as enum ('product', 'category', 'event');

create table banners (
  id uuid primary key default gen_random_uuid(),
  -- The app draws the text beside the square picture, so it scales and screen readers read it.
  title text not null,
  subtitle text not null default '',
  image text not null,
  link_kind banner_link_kind not null,
  -- The id of the product, category or event.
  link_id uuid not null,
  -- These give link_id a foreign key for each kind, so that no banner leads to a deleted record.
  product_id uuid generated always as (case when link_kind = 'product' then link_id end) stored references products,
  category_id uuid generated always as (case when link_kind = 'category' then link_id end) stored references categories,
  event_id uuid generated always as (case when link_kind = 'event' then link_id end) stored references events,
  starts_at timestamptz not null,
  -- Null for a banner that stays until it is removed.
  ends_at timestamptz check (ends_at > starts_at),
  position integer not null default 0,
  version integer not null default 1
);
