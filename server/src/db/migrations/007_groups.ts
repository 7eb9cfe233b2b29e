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
`;
