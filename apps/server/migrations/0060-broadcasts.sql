create type broadcast_channel as enum ('tv', 'shopPlus');

-- Every edit of the schedule locks these rows first, which makes its check for overlaps safe.
create table channels (
  id broadcast_channel primary key,
  stream_url text,
  version integer not null default 1
);
insert into channels (id) values ('tv'), ('shopPlus');

create table broadcasts (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  channel broadcast_channel not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  version integer not null default 1
);
create index broadcasts_by_start on broadcasts (starts_at, id);
create index broadcasts_by_end on broadcasts (ends_at);

create table broadcast_products (
  broadcast_id uuid not null references broadcasts on delete cascade,
  product_id uuid not null references products,
  position integer not null,
  primary key (broadcast_id, product_id)
);
create index broadcast_products_by_product on broadcast_products (product_id, broadcast_id);

-- A row is deleted in the transaction that notifies its member.
create table broadcast_alarms (
  -- No foreign key: the alarms of a deleted broadcast stay until their members have been told.
  broadcast_id uuid not null,
  user_id uuid not null references users,
  primary key (broadcast_id, user_id)
);
create index broadcast_alarms_by_user on broadcast_alarms (user_id);
