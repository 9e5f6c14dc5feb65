create table posts (
  id uuid primary key,
  user_id uuid not null references users,
  text text not null,
  photo_ids uuid[] not null default '{}',
  like_count integer not null default 0 check (like_count >= 0),
  -- Visible comments only.
  comment_count integer not null default 0 check (comment_count >= 0),
  -- Null while the post is visible.
  hidden_reason text,
  created_at timestamptz not null
);
create index posts_by_creation on posts (created_at, id);
create index posts_by_user on posts (user_id, created_at, id);
create index posts_hidden on posts (created_at, id) where hidden_reason is not null;

create table post_comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  -- Orders a post's comments as they were written.
  position bigint generated always as identity,
  user_id uuid not null references users,
  text text not null,
  hidden_reason text,
  created_at timestamptz not null
);
create index post_comments_by_post on post_comments (post_id, position);
create index post_comments_by_user on post_comments (user_id);
create index post_comments_by_creation on post_comments (created_at, id);
create index post_comments_hidden on post_comments (created_at, id) where hidden_reason is not null;

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index post_likes_by_user on post_likes (user_id);

create table member_blocks (
  user_id uuid not null references users,
  blocked_user_id uuid not null references users check (blocked_user_id <> user_id),
  primary key (user_id, blocked_user_id)
);
