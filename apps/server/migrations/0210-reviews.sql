-- Totals of the visible reviews, so that a product card reads one row.
create table product_ratings (
  product_id uuid primary key references products,
  review_count integer not null check (review_count >= 0),
  rating_sum integer not null check (rating_sum >= 0)
);
