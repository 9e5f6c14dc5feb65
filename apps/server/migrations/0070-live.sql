create type live_stream_status as enum ('scheduled', 'live', 'ended');
create type live_recording_status as enum ('none', 'pending', 'saved');

create table live_streams (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  host_name text not null,
  -- Null where the host publishes to the mall's own media server.
  stream_url text,
  -- Takes precedence over the recording.
  replay_url text,
  -- The scheduled start, and from going live the actual one.
  starts_at timestamptz not null,
  status live_stream_status not null default 'scheduled',
  -- Set while a live stream has no publisher.
  disconnected_at timestamptz,
  -- Set while no server process can reach the media server of a live stream.
  unreachable_since timestamptz,
  ended_at timestamptz,
  recording_status live_recording_status not null default 'none',
  -- The stream key is derived from this and SECRET_KEY, so the database holds no key.
  key_version integer not null default 1,
  pinned_product_id uuid,
  notice text not null default '',
  slow_mode_seconds integer not null default 0,
  heart_count bigint not null default 0,
  version integer not null default 1
);
create index live_streams_by_status on live_streams (status, starts_at, id);
create index live_streams_by_start on live_streams (starts_at, id);

create table live_stream_products (
  live_stream_id uuid not null references live_streams on delete cascade,
  product_id uuid not null references products,
  position integer not null,
  first_pinned_at timestamptz,
  -- Where first_pinned_at falls in the replay.
  chapter_seconds integer,
  primary key (live_stream_id, product_id)
);
create index live_stream_products_by_product on live_stream_products (product_id, live_stream_id);

alter table live_streams add constraint live_streams_pin_own_product
  foreign key (id, pinned_product_id) references live_stream_products on delete set null (pinned_product_id);
