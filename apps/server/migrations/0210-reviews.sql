-- Totals of the visible reviews, so that a product card reads one row.
create table product_ratings (
  product_id uuid primary key references products,
  review_count integer not null check (review_count >= 0),
  rating_sum integer not null check (rating_sum >= 0),
  -- Indexed by rating.
  rating_counts integer[] not null default '{0,0,0,0,0}'
);

-- Outlives a deleted review, so that deleting a hidden review does not allow posting it again.
create table reviewed_order_lines (
  order_line_id uuid primary key references order_lines on delete cascade
);

create table reviews (
  id uuid primary key,
  user_id uuid not null references users,
  product_id uuid not null references products,
  -- Null once the order has been purged.
  order_line_id uuid unique references reviewed_order_lines on delete set null,
  option_label text,
  rating integer not null check (rating between 1 and 5),
  text text not null,
  photo_ids uuid[] not null default '{}',
  is_sponsored boolean not null default false,
  is_edited boolean not null default false,
  -- Null while the review is visible.
  hidden_reason text,
  created_at timestamptz not null
);
create index reviews_newest on reviews (product_id, created_at, id);
create index reviews_highest on reviews (product_id, rating, created_at, id) where hidden_reason is null;
create index reviews_lowest on reviews (product_id, (-rating), created_at, id) where hidden_reason is null;
create index reviews_with_photos on reviews (product_id, created_at, id) where hidden_reason is null and photo_ids <> '{}';
create index reviews_by_user on reviews (user_id, created_at, id);
create index reviews_by_creation on reviews (created_at, id);
create index reviews_hidden on reviews (created_at, id) where hidden_reason is not null;
