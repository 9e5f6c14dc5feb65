create type gift_status as enum ('unpaid', 'sent', 'addressed', 'declined', 'expired', 'cancelled');

-- The address that the recipient enters is stored on the order only.
create table gifts (
  id uuid primary key,
  order_id uuid not null unique references orders on delete cascade,
  sender_id uuid not null references users,
  recipient_name text not null,
  recipient_phone text not null,
  message text not null,
  code text not null unique,
  -- Read through getGiftStatus, which also accounts for the deadline and for a cancelled order.
  status gift_status not null default 'unpaid',
  created_at timestamptz not null,
  -- Set at payment.
  expires_at timestamptz,
  -- Null again once the reminder has been handled.
  remind_at timestamptz
);
create index gifts_by_sender on gifts (sender_id, created_at, id);
create index gifts_by_recipient on gifts (recipient_phone, created_at, id);
create index gifts_by_recipient_name on gifts (lower(recipient_name));
create index gifts_by_expiry on gifts (expires_at) where status = 'sent';
create index gifts_by_reminder on gifts (remind_at) where status = 'sent';
