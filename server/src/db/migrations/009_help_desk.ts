export default `
alter table walkers add column suspension_reason text;

-- Folds width, case, spaces and katakana. It is applied to both the nickname and the search text.
create function fold_nickname(nickname text) returns text language sql immutable parallel safe
return translate(
  lower(normalize(nickname, nfkc)),
  'ァアィイゥウェエォオカガキギクグケゲコゴサザシジスズセゼソゾタダチヂッツヅテデトドナニヌネノハバパヒビピフブプヘベペホボポマミムメモャヤュユョヨラリルレロヮワヰヱヲンヴヵヶ ',
  'ぁあぃいぅうぇえぉおかがきぎくぐけげこごさざしじすずせぜそぞただちぢっつづてでとどなにぬねのはばぱひびぴふぶぷへべぺほぼぽまみむめもゃやゅゆょよらりるれろゎわゐゑをんゔかけ'
);
create index profiles_nickname_search on profiles ((fold_nickname(nickname) collate "C"), birth_year);

-- The source of the ledger's adjustment whose ref_id is this id.
create table point_adjustments (
  id uuid primary key,
  walker_id uuid not null references walkers on delete cascade,
  staff_id uuid not null references staff_members,
  fiscal_year integer not null,
  amount integer not null check (amount <> 0),
  balance_after integer not null,
  reason text not null,
  created_at timestamptz not null
);
create index on point_adjustments (walker_id);

-- The source of the ledger's adjustment whose ref_id is 'correction:' || id. An amount of 0 has no entry.
create table step_corrections (
  id uuid primary key,
  walker_id uuid not null references walkers on delete cascade,
  staff_id uuid not null references staff_members,
  date date not null,
  sequence bigint generated always as identity,
  -- In a day's first correction, the total that the phone had sent, or null if it had sent none.
  previous_steps integer,
  steps integer not null check (steps >= 0),
  fiscal_year integer not null,
  amount integer not null,
  -- Points that were due back but exceeded the balance.
  shortfall integer not null check (shortfall >= 0),
  balance_after integer not null,
  reason text not null,
  created_at timestamptz not null
);
create index on step_corrections (walker_id, date);

create type recovery_outcome as enum ('approved', 'cancelled');

create table account_recoveries (
  id uuid primary key,
  walker_id uuid not null references walkers on delete cascade,
  old_contact text not null,
  new_contact text not null,
  identity_check text not null,
  requested_by uuid not null references staff_members,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  outcome recovery_outcome,
  decided_by uuid references staff_members,
  decided_at timestamptz,
  notified_at timestamptz,
  check (num_nulls(outcome, decided_by, decided_at) in (0, 3)),
  check (outcome <> 'approved' or decided_by <> requested_by)
);
create index on account_recoveries (walker_id);
create unique index account_recoveries_one_undecided on account_recoveries (walker_id) where outcome is null;

create type review_kind as enum ('implausibleSteps', 'impossibleTravel', 'identicalHistory');

create table review_flags (
  id uuid primary key default gen_random_uuid(),
  walker_id uuid not null references walkers on delete cascade,
  kind review_kind not null,
  -- The date of the newest evidence. Later evidence reopens a reviewed flag.
  date date not null,
  evidence jsonb not null,
  related_walker_id uuid references walkers on delete set null,
  reviewed_by uuid references staff_members,
  reviewed_at timestamptz,
  unique (walker_id, kind)
);
create index on review_flags (related_walker_id);

create table review_scans (
  is_singleton boolean primary key default true check (is_singleton),
  scanned_at timestamptz not null
);
`;
