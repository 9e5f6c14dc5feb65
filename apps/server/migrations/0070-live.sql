create type live_stream_status as enum ('scheduled', 'live', 'ended');

create table live_streams (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  host_name text not null,
  stream_url text,
  replay_url text,
  starts_at timestamptz not null,
  status live_stream_status not null default 'scheduled',
  version integer not null default 1
);
create index live_streams_by_status on live_streams (status, starts_at, id);

create table live_stream_products (
  live_stream_id uuid not null references live_streams on delete cascade,
  product_id uuid not null references products,
  position integer not null,
  primary key (live_stream_id, product_id)
);
create index live_stream_products_by_product on live_stream_products (product_id);
