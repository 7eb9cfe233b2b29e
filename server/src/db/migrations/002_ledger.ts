export default `
create type ledger_kind as enum (
  'steps', 'realCourse', 'virtualCourse', 'stamp', 'event', 'share',
  'survey', 'welcome', 'adjustment', 'donation', 'expiry'
);

create table ledger_entries (
  id bigint generated always as identity,
  created_at timestamptz not null,
  walker_id uuid not null references walkers on delete cascade,
  fiscal_year integer not null,
  date date not null,
  kind ledger_kind not null,
  amount integer not null check (amount <> 0),
  ref_id text collate "C" not null,
  label text,
  primary key (walker_id, id),
  unique (walker_id, fiscal_year, kind, ref_id),
  check (kind = 'adjustment' or (amount < 0) = (kind in ('donation', 'expiry')))
);
create unique index ledger_entries_once_ever on ledger_entries (walker_id, kind)
  where kind in ('share', 'welcome');

-- A balance belongs to a fiscal year, so last year's is out of reach before expiry runs.
create table point_balances (
  walker_id uuid not null references walkers on delete cascade,
  fiscal_year integer not null,
  balance integer not null check (balance >= 0),
  primary key (walker_id, fiscal_year)
) with (fillfactor = 80);

create table closed_fiscal_years (
  fiscal_year integer primary key,
  closed_at timestamptz not null,
  -- Set once every balance of the year is zero.
  expiry_completed_at timestamptz
);

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' and not exists (select from walkers where id = old.walker_id) then
    return old;
  end if;
  raise exception 'ledger_entries is append-only: % refused', tg_op;
end $$;

create trigger ledger_entries_append_only before update or delete on ledger_entries
  for each row execute function reject_ledger_change();
create trigger ledger_entries_no_truncate before truncate on ledger_entries
  execute function reject_ledger_change();

create type ledger_posting as (kind ledger_kind, ref_id text, amount integer, date date, label text);

-- The only writer of ledger_entries and point_balances. Each of its statements takes a
-- new snapshot, so it sees what was committed while it waited for a lock.
create function post_ledger_entries(
  target_walker_id uuid,
  target_fiscal_year integer,
  postings ledger_posting[],
  posted_at timestamptz,
  is_year_end boolean,
  out posted_amount integer,
  out new_balance integer
) language plpgsql as $$
begin
  posted_amount := 0;
  if cardinality(postings) > 0 then
    perform from walkers where id = target_walker_id for no key update;
    -- Closing a year takes this lock exclusively, so no posting straddles the closing.
    perform pg_advisory_xact_lock_shared(hashtext('fiscal_year'), target_fiscal_year);
    if not is_year_end and exists (select from closed_fiscal_years where fiscal_year = target_fiscal_year) then
      raise exception 'Fiscal year % is closed', target_fiscal_year using errcode = 'MK001';
    end if;

    with inserted as (
      insert into ledger_entries (walker_id, fiscal_year, kind, ref_id, amount, date, label, created_at)
      select target_walker_id, target_fiscal_year, kind, ref_id, amount, date, label, posted_at
      from unnest(postings)
      on conflict do nothing
      returning amount
    )
    select coalesce(sum(amount), 0) into posted_amount from inserted;
  end if;

  if posted_amount = 0 then
    select coalesce(max(balance), 0) into new_balance from point_balances
    where walker_id = target_walker_id and fiscal_year = target_fiscal_year;
    return;
  end if;

  update point_balances set balance = balance + posted_amount
  where walker_id = target_walker_id and fiscal_year = target_fiscal_year
  returning balance into new_balance;
  if not found then
    insert into point_balances values (target_walker_id, target_fiscal_year, posted_amount)
    returning balance into new_balance;
  end if;
end $$;

create function close_fiscal_year(target_fiscal_year integer, closing_at timestamptz)
returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('fiscal_year'), target_fiscal_year);
  insert into closed_fiscal_years values (target_fiscal_year, closing_at) on conflict do nothing;
end $$;
`;
