export default `
create type staff_role as enum ('administrator', 'editor', 'helpDesk');

create table staff_members (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  role staff_role not null,
  -- Null until the invitation is accepted.
  password_hash text,
  is_active boolean not null default true,
  created_at timestamptz not null,
  last_signed_in_at timestamptz,
  version integer not null default 1
);

create table staff_sessions (
  token_hash bytea primary key,
  staff_id uuid not null references staff_members,
  expires_at timestamptz not null
);

-- An invitation or a password reset. A member has at most one.
create table staff_password_links (
  staff_id uuid primary key references staff_members,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);

create table audit_events (
  id bigint generated always as identity primary key,
  -- Null for operator commands.
  staff_id uuid references staff_members,
  action text not null,
  target_id text,
  target_label text,
  walker_id uuid references walkers on delete set null,
  details jsonb not null default '{}',
  created_at timestamptz not null
);
create index on audit_events (walker_id);
create index on audit_events (created_at, id);
create index on audit_events (action);
`;
