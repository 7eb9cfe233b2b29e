export default `
create type group_kind as enum ('group', 'company');

create table groups (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  kind group_kind not null,
  join_code text not null unique,
  -- Null for a company, which staff manage.
  owner_id uuid references walkers on delete set null,
  created_at timestamptz not null,
  version integer not null default 1
);
create index on groups (owner_id);

create table memberships (
  walker_id uuid not null references walkers on delete cascade,
  group_id uuid not null references groups on delete cascade,
  joined_at timestamptz not null,
  -- Lets an owner remove a member who appears unnamed, without learning the walker's id.
  id uuid not null default gen_random_uuid(),
  primary key (walker_id, group_id)
);
create index on memberships (group_id);

create table name_reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references walkers on delete cascade,
  walker_id uuid references walkers on delete cascade,
  group_id uuid references groups on delete cascade,
  reported_name text not null,
  created_at timestamptz not null,
  resolved_at timestamptz,
  check (num_nonnulls(walker_id, group_id) = 1)
);
create index on name_reports (reporter_id);
create index on name_reports (walker_id);
create index on name_reports (group_id);

create table standing_donations (
  walker_id uuid primary key references walkers on delete cascade,
  school_id uuid references schools on delete set null,
  created_at timestamptz not null
);
create index on standing_donations (school_id);

-- Lets the ranking job skip earlier months, at almost no cost to a sync.
create index daily_steps_date_ranges on daily_steps using brin (date);

create type ranking_period as enum ('week', 'month');
create type walker_scope as enum ('overall', 'ageBand', 'area');

-- The ranking tables are unlogged: they are rebuilt hourly, and their WAL would delay the commits of syncs.
create unlogged table ranking_snapshots (
  id uuid primary key default gen_random_uuid(),
  period ranking_period not null,
  slot smallint not null check (slot in (0, 1)),
  first_date date not null,
  computed_at timestamptz not null,
  is_published boolean not null default false,
  unique (period, slot)
);

-- Double-buffered: the job overwrites the unpublished slot in place, which needs no
-- foreign-key check. A row counts only if its snapshot_id is the published one.
create unlogged table walker_ranks (
  walker_id uuid not null references walkers on delete cascade,
  period ranking_period not null,
  slot smallint not null,
  age_band smallint not null,
  area_id uuid not null,
  snapshot_id uuid not null,
  steps integer not null,
  overall_rank integer not null,
  age_band_rank integer not null,
  area_rank integer not null,
  -- A gap is the steps to the next higher total, and is null at rank 1.
  overall_gap integer,
  age_band_gap integer,
  area_gap integer,
  primary key (walker_id, period, slot)
) with (fillfactor = 50);

create unlogged table ranking_leaders (
  snapshot_id uuid not null references ranking_snapshots on delete cascade,
  scope walker_scope not null,
  -- The age band or the area's id; empty for the overall list.
  segment text not null,
  walker_id uuid not null references walkers on delete cascade,
  rank integer not null,
  steps integer not null,
  ranked_count integer not null,
  primary key (snapshot_id, scope, segment, walker_id)
);
create index on ranking_leaders (walker_id);

create unlogged table group_ranks (
  group_id uuid not null references groups on delete cascade,
  snapshot_id uuid not null references ranking_snapshots on delete cascade,
  kind group_kind not null,
  rank integer not null,
  gap integer,
  average_steps integer not null,
  total_steps bigint not null,
  walker_count integer not null,
  ranked_count integer not null,
  primary key (group_id, snapshot_id)
);
create index on group_ranks (snapshot_id, kind, rank, group_id);

-- Changes whenever a listed name may have, which invalidates every server's cached lists.
create table ranking_names_version (
  is_singleton boolean primary key default true check (is_singleton),
  version bigint not null
);
insert into ranking_names_version (version) values (0);

create function update_ranking_names_version() returns trigger language plpgsql as $$
begin
  update ranking_names_version set version = txid_current() where version <> txid_current();
  return null;
end $$;

-- Deferred, so that the version row is a transaction's last lock and cannot cause a deadlock.
create constraint trigger profiles_names_version
  after update of nickname, is_name_hidden, is_excluded_from_rankings or delete on profiles
  initially deferred for each row execute function update_ranking_names_version();
create constraint trigger walkers_names_version after update of suspended_at on walkers
  initially deferred for each row execute function update_ranking_names_version();
create constraint trigger groups_names_version after update of name or delete on groups
  initially deferred for each row execute function update_ranking_names_version();
`;
