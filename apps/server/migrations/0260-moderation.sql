create type content_report_reason as enum ('abuse', 'obscenity', 'advertising', 'privacy', 'other');

create table content_reports (
  review_id uuid references reviews on delete cascade,
  post_id uuid references posts on delete cascade,
  comment_id uuid references post_comments on delete cascade,
  content_id uuid not null generated always as (coalesce(review_id, post_id, comment_id)) stored,
  user_id uuid not null references users,
  reason content_report_reason not null,
  -- False once a merchandiser has decided on the content.
  is_open boolean not null default true,
  created_at timestamptz not null,
  primary key (content_id, user_id),
  check (num_nonnulls(review_id, post_id, comment_id) = 1)
);
create index content_reports_open on content_reports (content_id) where is_open;
create index content_reports_by_review on content_reports (review_id) where review_id is not null;
create index content_reports_by_post on content_reports (post_id) where post_id is not null;
create index content_reports_by_comment on content_reports (comment_id) where comment_id is not null;
