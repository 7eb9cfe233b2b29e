import type {ReviewEvidence} from '@michikusa/core/contract/staff/moderation';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../../db/database';

/** Deleting an account waits for at most one batch. */
const FINDING_BATCH_SIZE = 500;

export interface Finding {
  walkerId: string;
  /** The date of the newest evidence. */
  date: IsoDate;
  evidence: ReviewEvidence;
  relatedWalkerId?: string;
}

/** Reads through a cursor, because a faulty step source can get most of a city flagged at once. */
export function streamFindings(
  db: Database,
  findings: RawBuilder<Finding>,
): AsyncIterable<Finding> {
  return db
    .selectFrom(sql<Finding>`(${findings})`.as('findings'))
    .selectAll()
    .stream(FINDING_BATCH_SIZE);
}

async function saveBatch(db: Database, batch: Finding[]): Promise<void> {
  await sql`
      insert into review_flags as flag (walker_id, kind, date, evidence, related_walker_id)
      select
        "walkerId", (evidence ->> 'kind')::review_kind, date, evidence,
        (select id from walkers where id = "relatedWalkerId" for key share)
      from json_to_recordset(${JSON.stringify(batch)})
        as finding ("walkerId" uuid, date date, evidence jsonb, "relatedWalkerId" uuid)
      where exists (select from walkers where id = "walkerId" for key share)
      on conflict (walker_id, kind) do update set
        date = excluded.date,
        evidence = excluded.evidence,
        related_walker_id = excluded.related_walker_id,
        reviewed_by = case when excluded.date = flag.date then flag.reviewed_by end,
        reviewed_at = case when excluded.date = flag.date then flag.reviewed_at end
      where excluded.date >= flag.date`.execute(db);
}

/** `findings` holds at most one per walker and kind. Accounts deleted since the scan are skipped. */
export async function saveFindings(
  db: Database,
  findings: AsyncIterable<Finding> | Finding[],
): Promise<void> {
  const batch: Finding[] = [];
  for await (const finding of findings) {
    batch.push(finding);
    if (batch.length === FINDING_BATCH_SIZE) {
      await saveBatch(db, batch.splice(0));
    }
  }
  await saveBatch(db, batch);
}
