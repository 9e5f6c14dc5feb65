-- The progress of each month's review, so that an interrupted one resumes.
create table membership_reviews (
  -- A KST month, such as 2027-02.
  month text primary key,
  -- Members are reviewed in id order.
  last_user_id uuid not null default '00000000-0000-0000-0000-000000000000',
  completed_at timestamptz
);

create index payment_attempts_paid_by_user on payment_attempts (user_id) where status = 'paid';
