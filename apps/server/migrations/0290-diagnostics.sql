-- Events are added to daily counters and never stored, so no row describes one member or one phone.
create table screen_view_counts (
  day date not null,
  app_version text not null,
  platform text not null,
  screen text not null,
  event_count bigint not null,
  primary key (day, app_version, platform, screen)
) with (fillfactor = 70);

create table app_error_counts (
  day date not null,
  app_version text not null,
  fingerprint text not null,
  source text not null,
  error_name text not null,
  is_fatal boolean not null,
  -- The top stack frame's line:column in the bundle.
  position text not null,
  -- The platform, followed by the system version and the model where known.
  device text not null,
  event_count bigint not null,
  primary key (day, app_version, fingerprint, source, error_name, is_fatal, position, device)
);
