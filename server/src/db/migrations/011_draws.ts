export default `
-- From 1 in the drawn order. It stays null for an entrant who was ineligible at the draw.
alter table reward_entrants add column draw_position integer check (draw_position > 0);
create unique index reward_entrants_drawn_order on reward_entrants (reward_id, draw_position)
  where draw_position is not null;

create table draws (
  reward_id uuid primary key references rewards,
  entrant_count integer not null,
  ticket_count bigint not null,
  excluded_count integer not null,
  entries_hash text not null,
  -- The public JSON file, written once.
  record_gzip bytea not null
);

create function reject_draw_change() returns trigger language plpgsql as $$
begin
  raise exception 'draws is append-only: % refused', tg_op;
end $$;

create trigger draws_append_only before update or delete on draws
  for each row execute function reject_draw_change();

create type prize_status as enum ('unclaimed', 'claimed', 'dispatched', 'forfeited');

-- One row per offer. A forfeited prize keeps its row, and the alternate gets a new one.
create table prizes (
  id uuid primary key default gen_random_uuid(),
  reward_id uuid not null references draws,
  entry_number integer not null,
  status prize_status not null default 'unclaimed',
  offered_at timestamptz not null,
  last_claim_date date not null,
  notified_at timestamptz,
  claimed_at timestamptz,
  is_address_locked boolean not null default false,
  dispatched_at timestamptz,
  unique (reward_id, entry_number),
  foreign key (reward_id, entry_number) references reward_entrants,
  check ((status = 'dispatched') = (dispatched_at is not null))
);
create index on prizes (status);

create table prize_addresses (
  prize_id uuid primary key references prizes,
  walker_id uuid not null references walkers on delete cascade,
  name text not null,
  postal_code text not null,
  address text not null,
  phone text not null,
  -- A carrier can trace it to the recipient, so it is erased with the address.
  tracking_number text
);
create index on prize_addresses (walker_id);
`;
