export default `
-- One row for each server that is running a job.
create table job_heartbeats (
  -- The locked_by of its rows in graphile_worker.jobs.
  runner_id text primary key,
  sent_at timestamptz not null
);
`;
