-- A line's delivery group key is derived from its product, so that it follows a change of seller or shipping type.
create table cart_lines (
  user_id uuid not null references users,
  product_id uuid not null references products,
  option_id uuid references product_options,
  -- The line's id within its cart.
  sku_id uuid not null generated always as (coalesce(option_id, product_id)) stored,
  qty integer not null check (qty between 1 and 99),
  is_selected boolean not null default true,
  -- Where the shopper found the product; the order records it.
  broadcast_id uuid references broadcasts on delete set null,
  live_stream_id uuid references live_streams on delete set null,
  -- Orders the lines as they were added.
  position bigint generated always as identity,
  primary key (user_id, sku_id)
) with (fillfactor = 80);
create index cart_lines_by_broadcast on cart_lines (broadcast_id) where broadcast_id is not null;
create index cart_lines_by_live_stream on cart_lines (live_stream_id) where live_stream_id is not null;
