export default `
create type course_type as enum ('real', 'virtual');

create table courses (
  id uuid primary key default gen_random_uuid(),
  type course_type not null,
  title text not null,
  description text not null,
  image_id uuid references images,
  area_id uuid references areas,
  length_m integer not null check (length_m > 0),
  points integer not null check (points > 0),
  is_recommended boolean not null default false,
  is_step_free boolean not null default false,
  polylines jsonb not null default '[]',
  checkpoints jsonb not null default '[]',
  milestones jsonb not null default '[]',
  publish_at timestamptz,
  version integer not null default 1
);

create type course_run_state as enum ('active', 'completed', 'abandoned');

create table course_runs (
  id uuid primary key default gen_random_uuid(),
  walker_id uuid not null references walkers on delete cascade,
  course_id uuid not null references courses,
  state course_run_state not null default 'active',
  started_at timestamptz not null,
  -- By the server's clock. A completed run earns in the fiscal year of this time.
  ended_at timestamptz,
  passed_indexes integer[] not null default '{}',
  -- Copied from the course at the start, so that later edits leave the run intact.
  course_type course_type not null,
  length_m integer not null,
  points integer not null,
  checkpoints jsonb not null default '[]',
  -- Set at completion: points, or 0 where the course had already earned in that fiscal year.
  points_awarded integer not null default 0,
  -- The distance with which a virtual run was completed.
  final_progress_m integer
);
create index on course_runs (walker_id);
create index on course_runs (course_id);
create unique index course_runs_one_active_real on course_runs (walker_id)
  where state = 'active' and course_type = 'real';
create unique index course_runs_one_active_virtual on course_runs (walker_id, course_id)
  where state = 'active' and course_type = 'virtual';

-- A volatile function takes a new snapshot, so a step sync sees a run that was
-- joined while the sync waited for the walker's lock.
create function has_active_virtual_run(target_walker_id uuid)
returns boolean language plpgsql volatile as $$
begin
  return exists (
    select from course_runs
    where walker_id = target_walker_id and state = 'active' and course_type = 'virtual'
  );
end $$;

create table events (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  image_id uuid references images,
  is_rally boolean not null default false,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  points integer not null check (points >= 0),
  venue_name text,
  lat double precision,
  lng double precision,
  radius_m integer,
  join_code text,
  publish_at timestamptz,
  version integer not null default 1
);

create table event_participations (
  walker_id uuid not null references walkers on delete cascade,
  event_id uuid not null references events,
  fiscal_year integer not null,
  created_at timestamptz not null,
  -- The event's points at the time. An event earns once, even if it spans two fiscal years.
  points integer not null default 0,
  primary key (walker_id, event_id)
);
create index on event_participations (event_id);

create table rally_spots (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  name text not null,
  description text not null default '',
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null check (radius_m > 0),
  points integer not null check (points > 0),
  sort_order integer not null default 0
);
create index on rally_spots (event_id);

create table stamps (
  walker_id uuid not null references walkers on delete cascade,
  spot_id uuid not null references rally_spots,
  fiscal_year integer not null,
  created_at timestamptz not null,
  -- The spot's points at the time.
  points integer not null default 0,
  primary key (walker_id, spot_id, fiscal_year)
);
create index on stamps (spot_id);
`;
