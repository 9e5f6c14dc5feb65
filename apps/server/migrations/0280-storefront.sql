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
  starts_at timestamptz not null,
  -- Null for a banner that stays until it is removed.
  ends_at timestamptz check (ends_at > starts_at),
  position integer not null default 0,
  version integer not null default 1
);
