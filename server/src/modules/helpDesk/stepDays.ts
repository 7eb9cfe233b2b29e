import type {
  StepDay,
  WalkerDetail,
} from '@michikusa/core/contract/staff/helpDesk';
import {
  getMonthFirstDate,
  getMonthLastDate,
  listDates,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {getEarningStatus} from '@michikusa/core/rules/corrections';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';

/** The total that the phone sent for a row of `daily_steps`; null if staff created the row. */
const PHONE_STEPS_SQL = sql<number | null>`
  case when correction_reason is null then steps else (
    select previous_steps from step_corrections
    where (walker_id, date) = (daily_steps.walker_id, daily_steps.date)
    order by sequence limit 1
  ) end`;

export async function findLastSync(
  db: Database,
  walkerId: string,
): Promise<WalkerDetail['lastSync']> {
  const day = await db
    .selectFrom('dailySteps')
    .select(['syncedAt', 'source'])
    .where('walkerId', '=', walkerId)
    .where(PHONE_STEPS_SQL, 'is not', null)
    .orderBy('syncedAt', 'desc')
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return day ? {...day, syncedAt: day.syncedAt.toISOString()} : null;
}

/** For each of `dates` that has any, its step awards plus the amounts of its corrections. */
export async function getCreditedPointsByDate(
  db: Database,
  walkerId: string,
  dates: IsoDate[],
): Promise<Map<IsoDate, number>> {
  const {rows} = await sql<{date: IsoDate; points: number}>`
    select date, sum(amount) as points
    from (
      select date, amount from ledger_entries where walker_id = ${walkerId} and kind = 'steps'
      union all
      select date, amount from step_corrections where walker_id = ${walkerId}
    ) as credits
    where date = any (${dates}::date[])
    group by date`.execute(db);
  return new Map(rows.map(row => [row.date, row.points]));
}

export async function listStepDays(
  db: Database,
  walkerId: string,
  month: IsoDate,
  today: IsoDate,
): Promise<StepDay[]> {
  const {stepsEarnAfter} = requireFound(
    await db
      .selectFrom('walkers')
      .select('stepsEarnAfter')
      .where('id', '=', walkerId)
      .executeTakeFirst(),
    `Walker ${walkerId}`,
  );
  const firstDate = getMonthFirstDate(month);
  const lastDate = getMonthLastDate(month);
  const dates = listDates(firstDate, lastDate).filter(date => date <= today);
  const pointsByDate = await getCreditedPointsByDate(db, walkerId, dates);
  const storedDays = await db
    .selectFrom('dailySteps')
    .selectAll()
    .select(PHONE_STEPS_SQL.as('phoneSteps'))
    .where('walkerId', '=', walkerId)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .execute();

  return dates.toReversed().map(date => {
    const stored = storedDays.find(day => day.date === date);
    const isSynced = stored !== undefined && stored.phoneSteps !== null;
    return {
      date,
      steps: stored?.steps ?? null,
      source: stored?.source ?? null,
      syncedAt: isSynced ? stored.syncedAt.toISOString() : null,
      correctionReason: stored?.correctionReason ?? null,
      originalSteps: stored?.correctionReason ? stored.phoneSteps : null,
      creditedPoints: pointsByDate.get(date) ?? 0,
      earningStatus: getEarningStatus(date, today, stepsEarnAfter),
    };
  });
}
