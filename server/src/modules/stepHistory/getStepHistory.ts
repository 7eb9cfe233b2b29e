import type {
  DateRange,
  StepDay,
  StepHistory,
} from '@michikusa/core/contract/stepHistory';
import {addDays, getFiscalYear} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';

async function listStepDays(
  db: Database,
  walkerId: string,
  {firstDate, lastDate}: DateRange,
): Promise<StepDay[]> {
  // A step award's ref_id starts with its date, so the ledger's unique index skips the rest of a long history.
  const isInIndexRange = sql`
    fiscal_year in (${getFiscalYear(firstDate)}, ${getFiscalYear(lastDate)})
    and (kind = 'adjustment' or kind = 'steps' and ref_id >= ${firstDate} and ref_id < ${addDays(lastDate, 1)})`;
  const {rows} = await sql<Omit<StepDay, 'syncedAt'> & {syncedAt: Date}>`
    select
      date, steps, source, synced_at, correction_reason,
      coalesce(ledger.points, 0) as points,
      coalesce(ledger.adjusted_points, 0) as adjusted_points
    from daily_steps
    left join (
      select
        date,
        sum(amount) filter (where kind = 'steps') as points,
        sum(amount) filter (where kind = 'adjustment') as adjusted_points
      from ledger_entries
      where walker_id = ${walkerId} and date between ${firstDate} and ${lastDate} and ${isInIndexRange}
      group by date
    ) as ledger using (date)
    where walker_id = ${walkerId} and date between ${firstDate} and ${lastDate}
    order by date`.execute(db);
  return rows.map(row => ({...row, syncedAt: row.syncedAt.toISOString()}));
}

export async function getStepHistory(
  db: Database,
  walkerId: string,
  range: DateRange,
): Promise<StepHistory> {
  const profile = await db
    .selectFrom('profiles')
    .select([
      'dailyGoal',
      'heightCm',
      db
        .selectFrom('dailySteps')
        .select('date')
        .where('walkerId', '=', walkerId)
        .orderBy('date')
        .limit(1)
        .as('earliestDate'),
      db
        .selectFrom('weightEntries')
        .select('weightKg')
        .where('walkerId', '=', walkerId)
        .where('weightKg', 'is not', null)
        .orderBy('date', 'desc')
        .limit(1)
        .as('latestWeightKg'),
    ])
    .where('walkerId', '=', walkerId)
    .executeTakeFirst();
  return {
    ...requireFound(profile, `Walker ${walkerId}`),
    days: await listStepDays(db, walkerId, range),
  };
}
