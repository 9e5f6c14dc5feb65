create type policy_kind as enum ('terms', 'privacy', 'marketing', 'returns', 'reviews');

-- Append-only, so the time of a consent identifies the text that the member agreed to.
create table policy_versions (
  kind policy_kind not null,
  version integer not null,
  korean_text text not null,
  english_text text not null,
  published_at timestamptz not null,
  primary key (kind, version)
);
