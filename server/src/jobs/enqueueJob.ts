import {sql} from 'kysely';
import type {Database} from '../db/database';
import type {JobDefinition} from './job';

/** Within a transaction, the job exists only if the transaction commits. `payload` holds ids, never personal data. */
export async function enqueueJob(
  db: Database,
  job: JobDefinition,
  payload: Record<string, string | number> = {},
): Promise<void> {
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`.execute(
    db,
  );
}
