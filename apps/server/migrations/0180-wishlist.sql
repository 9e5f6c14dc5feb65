create type saved_list as enum ('wishlist', 'restockAlerts');

create table saved_products (
  user_id uuid not null references users,
  list saved_list not null,
  product_id uuid not null references products on delete cascade,
  -- Orders a list as it was saved.
  position bigint generated always as identity,
  primary key (user_id, list, product_id)
);
create index saved_products_by_product on saved_products (product_id);
create index restock_alerts_by_product on saved_products (product_id, user_id) where list = 'restockAlerts';
