export default `
create table city_settings (
  is_singleton boolean primary key default true check (is_singleton),
  name text not null,
  name_en text,
  contact_department text not null,
  contact_phone text,
  contact_email text,
  contact_hours text,
  app_store_url text,
  play_store_url text,
  welcome_points integer not null default 0 check (welcome_points >= 0),
  minimum_app_version text not null default '1.0.0',
  version integer not null default 1
);

-- Consent refers to a version, so every version is kept. The highest is current.
create table legal_texts (
  terms_version integer primary key check (terms_version > 0),
  terms text not null,
  privacy text not null,
  terms_en text,
  privacy_en text,
  created_at timestamptz not null
);

create table areas (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  name_en text,
  sort_order integer not null default 0
);

create table images (
  id uuid primary key default gen_random_uuid(),
  content_type text not null,
  content bytea not null,
  created_at timestamptz not null
);

create table rate_limits (
  key_hash bytea primary key,
  request_count integer not null,
  expires_at timestamptz not null
);

create type language_code as enum ('ja', 'en');

create table walkers (
  id uuid primary key default gen_random_uuid(),
  contact text not null unique,
  language language_code not null default 'ja',
  created_at timestamptz not null,
  suspended_at timestamptz,
  -- Set from deleted_accounts, so that signing up again repeats no award.
  steps_earn_after date,
  is_reregistered boolean not null default false
);

create table deleted_accounts (
  contact_hash bytea primary key,
  last_step_date date,
  expires_at timestamptz not null
);

create type gender as enum ('female', 'male', 'other');
create type affiliation as enum ('resident', 'worker', 'student', 'none');

create table profiles (
  walker_id uuid primary key references walkers on delete cascade,
  nickname text not null,
  birth_year integer not null,
  gender gender,
  area_id uuid not null references areas,
  height_cm numeric(4, 1) not null,
  affiliation affiliation not null,
  daily_goal integer not null,
  terms_version integer not null references legal_texts,
  terms_accepted_at timestamptz not null,
  is_name_hidden boolean not null default false,
  is_excluded_from_rankings boolean not null default false
);

create table sign_in_codes (
  contact_hash bytea primary key,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

create type session_end_reason as enum ('signed_in_elsewhere', 'transferred');

create table sessions (
  token_hash bytea primary key,
  walker_id uuid not null references walkers on delete cascade,
  expires_at timestamptz not null,
  -- An ended session is kept until it expires, so that its phone can say why.
  end_reason session_end_reason
);
create index on sessions (walker_id);
create unique index sessions_one_active on sessions (walker_id) where end_reason is null;

create type step_source as enum ('healthKit', 'healthConnect', 'motionSensor');

create table daily_steps (
  walker_id uuid not null references walkers on delete cascade,
  date date not null,
  steps integer not null check (steps >= 0),
  synced_at timestamptz not null,
  source step_source,
  -- Set by staff. A corrected day ignores later syncs.
  correction_reason text,
  primary key (walker_id, date)
) with (fillfactor = 90);

create type school_type as enum ('elementary', 'special');

create table schools (
  id uuid primary key default gen_random_uuid(),
  code text unique,
  name text not null,
  name_kana text,
  type school_type not null,
  ward text,
  address text,
  is_active boolean not null default true,
  version integer not null default 1
);

create table donations (
  id uuid primary key,
  walker_id uuid references walkers on delete set null,
  school_id uuid references schools,
  points integer not null check (points > 0),
  tickets_issued integer not null check (tickets_issued >= 0),
  balance_after integer not null,
  fiscal_year integer not null,
  is_standing boolean not null default false,
  created_at timestamptz not null
);
create index on donations (walker_id);
create index on donations (fiscal_year, school_id);
create index on donations (school_id);

-- In every content table, publish_at is null for a draft and in the future while scheduled.
create table rewards (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  description text not null,
  image_id uuid references images,
  draw_at timestamptz not null,
  winner_count integer not null check (winner_count > 0),
  seed text not null,
  entrant_count integer not null default 0,
  publish_at timestamptz,
  drawn_at timestamptz,
  cancelled_at timestamptz,
  version integer not null default 1,
  check (drawn_at is null or cancelled_at is null)
);

create type entry_result as enum ('pending', 'won', 'lost', 'refunded');

create table reward_entrants (
  reward_id uuid not null references rewards,
  entry_number integer not null,
  walker_id uuid references walkers on delete set null,
  tickets integer not null check (tickets > 0),
  is_age_confirmed boolean not null,
  result entry_result not null default 'pending',
  primary key (reward_id, entry_number),
  unique (walker_id, reward_id)
);

-- One row per request, kept for idempotency. reward_entrants holds the sums.
create table reward_entries (
  id uuid primary key,
  walker_id uuid not null references walkers on delete cascade,
  reward_id uuid not null,
  entry_number integer not null,
  tickets integer not null check (tickets > 0),
  is_age_confirmed boolean not null,
  tickets_remaining integer not null check (tickets_remaining >= 0),
  created_at timestamptz not null,
  foreign key (reward_id, entry_number) references reward_entrants
);
create index on reward_entries (walker_id);
`;
