import type {Home} from '@michikusa/core/contract/home';
import {summarizeActivity} from '@michikusa/core/rules/body';
import {
  getFiscalYear,
  getFiscalYearLastDate,
  getMonthFirstDate,
  toJapanDate,
} from '@michikusa/core/rules/calendar';
import {getReachedThresholds} from '@michikusa/core/rules/steps';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';
import {POINT_SUMMARY_SQL} from '../../ledger/balances';

/** Parameters: $1 walker id, $2 fiscal year, $3 today, $4 first date of the month, $5 now. */
const HOME_SQL = `
  select
    summary.balance,
    summary.tickets,
    nickname,
    daily_goal as "dailyGoal",
    height_cm as "heightCm",
    coalesce(today.steps, 0) as "todaySteps",
    today.correction_reason is not null as "isCorrected",
    coalesce(walkers.steps_earn_after < $3, true) as "isEarningToday",
    (
      select coalesce(sum(steps), 0) from daily_steps where walker_id = $1 and date between $4 and $3
    ) as "monthSteps",
    (
      select weight_kg from weight_entries
      where walker_id = $1 and weight_kg is not null
      order by date desc limit 1
    ) as "latestWeightKg",
    (
      select count(*) from list_addressed_notices($1) as notices
      where publish_at between walkers.created_at and $5
        and not exists (select from notice_reads where walker_id = $1 and notice_id = notices.id)
    ) as "unreadNoticeCount"
  from walkers
  join profiles on profiles.walker_id = walkers.id
  left join daily_steps as today on today.walker_id = walkers.id and today.date = $3
  cross join (${POINT_SUMMARY_SQL}) as summary
  where walkers.id = $1`;

interface HomeRow extends Omit<Home, 'date' | 'expiresOn' | 'today' | 'month'> {
  todaySteps: number;
  monthSteps: number;
  isCorrected: boolean;
  isEarningToday: boolean;
}

export async function getHome(
  context: ServerContext,
  walkerId: string,
): Promise<Home> {
  const now = context.clock.now();
  const date = toJapanDate(now);
  const fiscalYear = getFiscalYear(date);
  const {rows} = await context.pool.query<HomeRow>({
    name: 'get_home',
    text: HOME_SQL,
    values: [walkerId, fiscalYear, date, getMonthFirstDate(date), now],
  });
  const {todaySteps, monthSteps, isCorrected, isEarningToday, ...figures} =
    requireFound(rows[0], `Walker ${walkerId}`);
  const thresholds = isEarningToday ? getReachedThresholds(todaySteps) : [];

  return {
    ...figures,
    date,
    expiresOn: getFiscalYearLastDate(fiscalYear),
    today: {
      ...summarizeActivity(todaySteps, figures),
      thresholdsAwarded: thresholds.map(threshold => threshold.steps),
      isCorrected,
    },
    month: summarizeActivity(monthSteps, figures),
  };
}
