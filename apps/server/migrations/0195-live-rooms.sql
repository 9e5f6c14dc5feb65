create table live_alarms (
  -- No foreign key: the alarms of a deleted stream stay until their members have been told.
  live_stream_id uuid not null,
  user_id uuid not null references users,
  primary key (live_stream_id, user_id)
);
create index live_alarms_by_user on live_alarms (user_id);

create table live_messages (
  id uuid primary key default gen_random_uuid(),
  live_stream_id uuid not null references live_streams on delete cascade,
  sequence integer not null,
  user_id uuid not null references users,
  is_host boolean not null,
  text text not null,
  idempotency_key uuid not null,
  -- The row stays, so that a repeated request cannot bring the message back.
  is_deleted boolean not null default false,
  created_at timestamptz not null,
  unique (live_stream_id, sequence),
  constraint live_messages_sent_once unique (user_id, idempotency_key)
);

create table live_chat_authors (
  live_stream_id uuid not null references live_streams on delete cascade,
  user_id uuid not null references users,
  last_sent_at timestamptz not null,
  is_muted boolean not null default false,
  primary key (live_stream_id, user_id)
);
create index live_chat_authors_by_user on live_chat_authors (user_id);

create table live_coupon_drops (
  id bigint generated always as identity primary key,
  live_stream_id uuid not null references live_streams on delete cascade,
  coupon_id uuid not null unique references coupons on delete cascade
);
create index live_coupon_drops_by_stream on live_coupon_drops (live_stream_id, id);

-- Each server process reports its own viewers. A stream's count is their sum.
create table live_viewer_counts (
  live_stream_id uuid not null references live_streams on delete cascade,
  minute timestamptz not null,
  process_id uuid not null,
  viewer_count integer not null,
  peak_count integer not null,
  reported_at timestamptz not null,
  primary key (live_stream_id, minute, process_id)
);

create table live_word_list (
  is_only_row boolean primary key default true check (is_only_row),
  banned_words text[] not null,
  -- Innocent words that contain a banned one.
  allowed_words text[] not null,
  version integer not null default 1
);
insert into live_word_list (banned_words, allowed_words)
values ('{시발,씨발,ㅅㅂ,병신,개새끼,지랄,fuck,shit}', '{시발점,시발역,즉시발송,동시발송,즉시발급,즉시발행,다시발송,다시발급}');
