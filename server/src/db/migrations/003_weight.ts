export default `
create table weight_entries (
  walker_id uuid not null references walkers on delete cascade,
  date date not null,
  -- Null marks a deletion, which is kept so that a replayed older edit cannot undo it.
  weight_kg numeric(4, 1),
  edited_at timestamptz not null,
  -- The phone's edit counter, which orders its edits whatever its clock says.
  counter_id uuid,
  sequence integer,
  primary key (walker_id, date)
);
`;
