export default `
-- Lets the report job skip earlier months, at almost no cost to a posting.
create index ledger_entries_time_ranges on ledger_entries using brin (created_at);

create type report_snapshot_kind as enum ('month', 'fiscalYear', 'survey');

-- Sums and counts only. Small cells are hidden when a report is read.
create table report_snapshots (
  kind report_snapshot_kind not null,
  -- The month's first date, the fiscal year or the survey's id.
  key text collate "C" not null,
  figures jsonb not null,
  is_final boolean not null,
  computed_at timestamptz not null,
  primary key (kind, key)
);
`;
