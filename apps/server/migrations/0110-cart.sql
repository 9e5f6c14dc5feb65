-- A line's delivery group key is derived from its product, so that it follows a change of seller or shipping type.
create table cart_lines (
  user_id uuid not null references users,
  product_id uuid not null references products,
  option_id uuid,
  -- The line's id within its cart.
  sku_id uuid not null generated always as (coalesce(option_id, product_id)) stored,
  qty integer not null check (qty between 1 and 99),
  is_selected boolean not null default true,
  -- Where the shopper found the product; the order records it.
  broadcast_id uuid references broadcasts on delete set null,
  live_stream_id uuid references live_streams on delete set null,
  -- Orders the lines as they were added.
  position bigint generated always as identity,
  primary key (user_id, sku_id),
  foreign key (option_id, product_id) references product_options (id, product_id)
) with (fillfactor = 80);
create index cart_lines_by_product on cart_lines (product_id);
create index cart_lines_by_broadcast on cart_lines (broadcast_id) where broadcast_id is not null;
create index cart_lines_by_live_stream on cart_lines (live_stream_id) where live_stream_id is not null;

-- Holds MAX_CART_LINE_COUNT under concurrent additions, without the round trips of a transaction.
-- As in the cart itself, a line of a draft product is not counted.
create function enforce_cart_line_limit() returns trigger language plpgsql as $$
declare
  sku_ids uuid[];
begin
  perform from users where id = new.user_id for no key update;
  -- A separate statement, so that it sees the lines committed while waiting for the lock.
  sku_ids := array(
    select sku_id from cart_lines
    where user_id = new.user_id and (select status from products where id = product_id) <> 'draft'
  );
  if cardinality(sku_ids) >= 50 and coalesce(new.option_id, new.product_id) <> all(sku_ids) then
    raise check_violation using constraint = 'cart_lines_line_limit';
  end if;
  return new;
end $$;
create trigger cart_lines_line_limit before insert on cart_lines
  for each row execute function enforce_cart_line_limit();
