create type broadcast_channel as enum ('tv', 'shopPlus');

create table broadcasts (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  channel broadcast_channel not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  version integer not null default 1
);
create index broadcasts_by_start on broadcasts (channel, starts_at);

create table broadcast_products (
  broadcast_id uuid not null references broadcasts on delete cascade,
  product_id uuid not null references products,
  position integer not null,
  primary key (broadcast_id, product_id)
);
create index broadcast_products_by_product on broadcast_products (product_id);
