-- The planner expects far more open deposits than there are, because matched ones have no resolution either. This index
-- alone answers their count, their order and their attempts, so it is the cheapest plan under any estimate.
create index deposits_open on deposits (recorded_at, id) include (attempt_id)
  where outcome <> 'matched' and resolution is null;
create index deposits_resolved on deposits (resolution, recorded_at, id) where resolution is not null;

drop index deposits_unmatched;
drop statistics deposits_outcome_resolution;
