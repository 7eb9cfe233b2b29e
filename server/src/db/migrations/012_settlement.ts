export default `
-- Running sums of donations. A null school_id holds those with no school.
create table donation_total_shards (
  fiscal_year integer not null,
  school_id uuid references schools,
  -- Concurrent donations to one school update different rows.
  shard smallint not null,
  points bigint not null,
  supporter_count integer not null,
  unique nulls not distinct (fiscal_year, school_id, shard)
) with (fillfactor = 50);

create view donation_totals as
  select fiscal_year, school_id, sum(points) as points, sum(supporter_count) as supporter_count
  from donation_total_shards group by fiscal_year, school_id;

-- The writer holds each walker's lock, so a first donation is counted once.
create function add_donation_totals() returns trigger language plpgsql as $$
begin
  insert into donation_total_shards as totals
  select fiscal_year, school_id, pg_backend_pid() % 8, sum(points), count(*) filter (
    where donation_count >= (
      select count(*) filter (
        where fiscal_year = donors.fiscal_year and school_id is not distinct from donors.school_id
      )
      from donations where walker_id = donors.walker_id
    )
  )
  from (
    select fiscal_year, school_id, walker_id, sum(points) as points, count(*) as donation_count
    from new_donations group by fiscal_year, school_id, walker_id
  ) as donors
  group by fiscal_year, school_id
  -- The fixed order rules out deadlocks between batches.
  order by fiscal_year, school_id
  on conflict (fiscal_year, school_id, shard) do update set
    points = totals.points + excluded.points,
    supporter_count = totals.supporter_count + excluded.supporter_count;
  return null;
end $$;

create trigger donations_add_totals after insert on donations
  referencing new table as new_donations execute function add_donation_totals();

-- Sums a year's expired points without reading the whole ledger.
create index ledger_entries_expired_points on ledger_entries (fiscal_year) include (amount) where kind = 'expiry';

create table settlement_plans (
  fiscal_year integer primary key,
  points_per_yen integer not null check (points_per_yen > 0),
  budget_yen integer not null check (budget_yen >= 0),
  default_target_yen integer check (default_target_yen > 0),
  version integer not null
);

create table school_targets (
  fiscal_year integer not null references settlement_plans,
  school_id uuid not null references schools on delete cascade,
  target_yen integer not null check (target_yen > 0),
  primary key (fiscal_year, school_id)
);

create table settlements (
  fiscal_year integer primary key references settlement_plans,
  total_points bigint not null,
  undesignated_points bigint not null,
  standing_points bigint not null,
  expiring_points bigint not null,
  uncapped_yen bigint not null,
  total_yen integer not null,
  preview_hash text not null,
  approved_by uuid not null references staff_members,
  approver_name text not null,
  approved_at timestamptz not null
);

-- School details are copied, so that a later edit cannot change a statement.
create table settlement_lines (
  -- Lines are inserted first, because the settlement's row freezes them.
  fiscal_year integer not null references settlements deferrable initially deferred,
  school_id uuid not null references schools,
  sort_order integer not null,
  school_code text,
  school_name text not null,
  is_active boolean not null,
  points bigint not null,
  standing_points bigint not null,
  supporter_count integer not null,
  target_yen integer,
  yen integer not null check (yen >= 0),
  primary key (school_id, fiscal_year)
);

create function validate_settlement() returns trigger language plpgsql as $$
begin
  if not exists (
    select from closed_fiscal_years where fiscal_year = new.fiscal_year and expiry_completed_at is not null
  ) then
    raise exception 'Expiry of fiscal year % is not completed', new.fiscal_year;
  end if;
  if new.total_yen <> (select coalesce(sum(yen), 0) from settlement_lines where fiscal_year = new.fiscal_year) then
    raise exception 'total_yen % is not the sum of settlement_lines', new.total_yen;
  end if;
  if new.total_yen > (select budget_yen from settlement_plans where fiscal_year = new.fiscal_year) then
    raise exception 'total_yen % exceeds budget_yen', new.total_yen;
  end if;
  return new;
end $$;

create trigger settlements_validate before insert on settlements
  for each row execute function validate_settlement();

create function reject_settled_change() returns trigger language plpgsql as $$
begin
  if exists (
    select from settlements where tg_op = 'TRUNCATE' or fiscal_year in (old.fiscal_year, new.fiscal_year)
  ) then
    raise exception 'An approved settlement is frozen: % on % refused', tg_op, tg_table_name;
  end if;
  return coalesce(new, old);
end $$;

create trigger settlements_frozen before update or delete on settlements
  for each row execute function reject_settled_change();
create trigger settlement_plans_frozen before update or delete on settlement_plans
  for each row execute function reject_settled_change();
create trigger settlement_lines_frozen before insert or update or delete on settlement_lines
  for each row execute function reject_settled_change();
-- Truncating either of the other two tables has to cascade to this one.
create trigger settlement_lines_no_truncate before truncate on settlement_lines
  execute function reject_settled_change();

-- A school report is a notice addressed to the school's donors. image_id repeats its first photo.
alter table notices
  add column school_id uuid references schools,
  add column fiscal_year integer,
  add column photos jsonb not null default '[]',
  add check ((school_id is null) = (fiscal_year is null));
create index on notices (school_id, publish_at);

-- The city's notices, and the reports published since the walker first donated to their school.
create function list_addressed_notices(target_walker_id uuid)
returns table (id uuid, publish_at timestamptz) language sql stable as $$
  select id, publish_at from notices where school_id is null
  union all
  select id, publish_at from notices
  join (
    select school_id, min(created_at) as first_donated_at from donations
    where walker_id = target_walker_id group by school_id
  ) as supported using (school_id)
  where publish_at >= first_donated_at
$$;
`;
