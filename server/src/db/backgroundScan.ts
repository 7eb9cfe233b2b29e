import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from './database';
import {readSnapshot} from './readSnapshot';

/** Runs a job's long reads on one snapshot and one core, which leaves the other cores to walkers' requests. */
export function runBackgroundScan<Result>(
  db: Database,
  scan: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return readSnapshot(db, async trx => {
    await sql`
      set local max_parallel_workers_per_gather = 0;
      set local jit = off;
      set local work_mem = '128MB'`.execute(trx);
    return scan(trx);
  });
}
