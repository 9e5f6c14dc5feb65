create type inquiry_status as enum ('open', 'answered');

create table inquiries (
  id uuid primary key,
  position bigint generated always as identity,
  user_id uuid not null references users,
  product_id uuid references products,
  order_id uuid references orders on delete set null,
  title text not null,
  -- Only a question about a product can be public.
  is_private boolean not null check (is_private or product_id is not null and order_id is null),
  status inquiry_status not null default 'open',
  created_at timestamptz not null,
  -- When it got its current status, which orders the consultants' queue.
  status_changed_at timestamptz not null,
  first_answered_at timestamptz
);
create index inquiries_by_user on inquiries (user_id, position);
create index inquiries_by_product on inquiries (product_id, position) where product_id is not null;
create index inquiries_by_order on inquiries (order_id) where order_id is not null;
create index inquiries_by_status on inquiries (status, status_changed_at, position);
create index inquiries_by_creation on inquiries (created_at);

-- The question, then its answers and follow-ups.
create table inquiry_posts (
  id uuid primary key,
  position bigint generated always as identity,
  inquiry_id uuid not null references inquiries on delete cascade,
  author_id uuid not null references users,
  is_answer boolean not null,
  body text not null,
  photo_ids uuid[] not null,
  created_at timestamptz not null
);
create index inquiry_posts_by_inquiry on inquiry_posts (inquiry_id, position);
