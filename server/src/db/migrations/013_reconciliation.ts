export default `
-- Set by a sync for which the day cannot earn: the total when it last could, or 0.
alter table daily_steps add column earning_steps integer;

-- The survey's points at the time.
alter table survey_answers add column points_awarded integer not null default 0;

-- The sources of the welcome and share awards.
alter table walkers
  add column welcomed_at timestamptz,
  add column welcome_points integer,
  add column shared_at timestamptz;

-- Only the latest result is kept.
create table reconciliation_results (
  is_singleton boolean primary key default true check (is_singleton),
  finished_at timestamptz not null,
  walker_count integer not null,
  difference_count bigint not null
);

create table reconciliation_differences (
  sort_order integer primary key,
  kind text not null,
  walker_id uuid references walkers on delete cascade,
  fiscal_year integer,
  reference text,
  expected bigint not null,
  actual bigint not null
);
create index on reconciliation_differences (walker_id);
`;
