create type dashboard_metric as enum ('sales', 'broadcastSales', 'couponUse', 'chatReplies', 'inquiryReplies');

-- Written by a recurring job alone, so that checkout updates no shared counter.
create table dashboard_rollups (
  metric dashboard_metric not null,
  -- A minute for broadcastSales, and a KST day for the others.
  bucket_start timestamptz not null,
  -- The broadcast or the coupon, for the metrics that have one.
  subject_id uuid,
  item_count integer not null,
  -- Won, or for replies the seconds waited.
  total bigint not null
);
create index dashboard_rollups_by_time on dashboard_rollups (metric, bucket_start);
create index dashboard_rollups_by_subject on dashboard_rollups (subject_id) where subject_id is not null;

-- One row. The rollups cover everything before this instant, and later figures are read from their source tables.
create table dashboard_watermark (
  id boolean primary key default true check (id),
  rolled_up_until timestamptz not null
);
insert into dashboard_watermark (rolled_up_until) values ('2000-01-01');

-- Also written by that job: an index on stock would make every sale update the index.
create table dashboard_low_stock_skus (
  sku_id uuid primary key
);

create index chat_threads_by_first_answer on chat_threads (first_answered_at) where first_answered_at is not null;
create index inquiries_by_first_answer on inquiries (first_answered_at) where first_answered_at is not null;
