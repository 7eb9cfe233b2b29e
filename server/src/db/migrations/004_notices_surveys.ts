export default `
create table notices (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  body text not null,
  image_id uuid references images,
  publish_at timestamptz,
  version integer not null default 1
);
create index on notices (publish_at);

create table notice_reads (
  walker_id uuid not null references walkers on delete cascade,
  notice_id uuid not null references notices on delete cascade,
  primary key (walker_id, notice_id)
);
create index on notice_reads (notice_id);

create table surveys (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  description text not null,
  questions jsonb not null,
  points integer not null check (points > 0),
  closes_at timestamptz not null,
  publish_at timestamptz,
  version integer not null default 1
);

create table survey_answers (
  walker_id uuid not null references walkers on delete cascade,
  survey_id uuid not null references surveys,
  answers jsonb not null,
  created_at timestamptz not null,
  primary key (walker_id, survey_id)
);
create index on survey_answers (survey_id);
`;
