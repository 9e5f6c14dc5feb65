-- The users row stays, emptied, so that retained orders and complaints refer to it and to no profile.
create table account_deletions (
  user_id uuid primary key references users,
  -- When the member is anonymised even if an order is still open.
  due_at timestamptz not null,
  anonymized_at timestamptz
);
create index account_deletions_pending on account_deletions (due_at) where anonymized_at is null;

create index member_blocks_by_blocked_user on member_blocks (blocked_user_id);
