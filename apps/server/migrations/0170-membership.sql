-- The progress of each month's review, so that an interrupted one resumes.
create table membership_reviews (
  -- A KST month, such as 2027-02.
  month text not null,
  -- Ranges of member ids are reviewed concurrently, each in id order.
  range_end_id uuid not null,
  last_user_id uuid not null,
  completed_at timestamptz,
  primary key (month, range_end_id)
);

create index payment_attempts_paid_by_user on payment_attempts (user_id) where status = 'paid';
