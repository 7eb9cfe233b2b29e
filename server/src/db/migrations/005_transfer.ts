export default `
create table transfer_codes (
  walker_id uuid primary key references walkers on delete cascade,
  code_hash bytea not null unique,
  expires_at timestamptz not null
);

create table export_links (
  walker_id uuid primary key references walkers on delete cascade,
  token_hash bytea not null unique,
  expires_at timestamptz not null
);
`;
