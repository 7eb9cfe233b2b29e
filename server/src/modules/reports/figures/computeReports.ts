import {
  addDays,
  getFiscalYear,
  getFiscalYearLastDate,
  getMonthFirstDate,
  getMonthLastDate,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../../context';
import {runBackgroundScan} from '../../../db/backgroundScan';
import type {Database} from '../../../db/database';
import {computeMonthFigures} from './monthFigures';
import {listFinalKeys, saveSnapshot, type Snapshot} from './snapshots';
import {computeSurveyFigures} from './surveyFigures';
import {computeYearFigures} from './yearFigures';

/** A period is recomputed for this long after its end, to take in late syncs and corrections. */
const REVISION_PERIOD_DAYS = 45;

function isPastRevision(lastDate: IsoDate, now: Date): boolean {
  return addDays(lastDate, REVISION_PERIOD_DAYS) < toJapanDate(now);
}

/** Every month from the first sign-up to `now`. */
async function listMonths(db: Database, now: Date): Promise<IsoDate[]> {
  const {firstSignUpAt} = await db
    .selectFrom('walkers')
    .select(eb => eb.fn.min<Date | null>('createdAt').as('firstSignUpAt'))
    .where('createdAt', '<=', now)
    .executeTakeFirstOrThrow();
  const months: IsoDate[] = [];
  let month = getMonthFirstDate(toJapanDate(firstSignUpAt ?? now));
  while (month <= toJapanDate(now)) {
    months.push(month);
    month = getMonthFirstDate(month, 1);
  }
  return months;
}

async function computeMonths(db: Database, months: IsoDate[], now: Date) {
  const finalKeys = await listFinalKeys(db, 'month');
  const snapshots: Snapshot<'month'>[] = [];
  for (const month of months.filter(key => !finalKeys.includes(key))) {
    snapshots.push({
      key: month,
      figures: await runBackgroundScan(db, trx =>
        computeMonthFigures(trx, month, toJapanDate(now)),
      ),
      isFinal: isPastRevision(getMonthLastDate(month), now),
      computedAt: now,
    });
  }
  return snapshots;
}

async function computeYears(db: Database, months: IsoDate[], now: Date) {
  const finalKeys = await listFinalKeys(db, 'fiscalYear');
  const expiredYears = await db
    .selectFrom('closedFiscalYears')
    .select('fiscalYear')
    .where('expiryCompletedAt', 'is not', null)
    .execute();
  const fiscalYears = [...new Set(months.map(getFiscalYear))].filter(
    year => !finalKeys.includes(String(year)),
  );
  const snapshots: Snapshot<'fiscalYear'>[] = [];
  for (const fiscalYear of fiscalYears) {
    snapshots.push({
      key: String(fiscalYear),
      figures: await runBackgroundScan(db, trx =>
        computeYearFigures(trx, fiscalYear, now),
      ),
      isFinal:
        expiredYears.some(year => year.fiscalYear === fiscalYear) &&
        isPastRevision(getFiscalYearLastDate(fiscalYear), now),
      computedAt: now,
    });
  }
  return snapshots;
}

async function computeSurveys(db: Database, now: Date) {
  const finalKeys = await listFinalKeys(db, 'survey');
  const surveys = await db
    .selectFrom('surveys')
    .select(['id', 'closesAt'])
    .where(eb =>
      eb('publishAt', '<=', now).or(
        eb.exists(
          eb
            .selectFrom('surveyAnswers')
            .select('surveyId')
            .whereRef('surveyId', '=', 'surveys.id'),
        ),
      ),
    )
    .execute();
  const snapshots: Snapshot<'survey'>[] = [];
  for (const {id, closesAt} of surveys) {
    // Staff can reopen a survey, which makes its final snapshot provisional again.
    const isFinal = isPastRevision(toJapanDate(closesAt), now);
    if (!isFinal || !finalKeys.includes(id)) {
      const figures = await runBackgroundScan(db, trx =>
        computeSurveyFigures(trx, id),
      );
      snapshots.push({key: id, figures, isFinal, computedAt: now});
    }
  }
  return snapshots;
}

/** Saves in one transaction, so that a reader never sees figures of two runs. */
async function replaceSnapshots(db: Database, now: Date): Promise<void> {
  const months = await listMonths(db, now);
  const snapshotsByKind = [
    ['month', await computeMonths(db, months, now)],
    ['fiscalYear', await computeYears(db, months, now)],
    ['survey', await computeSurveys(db, now)],
  ] as const;
  await db.transaction().execute(async trx => {
    for (const [kind, snapshots] of snapshotsByKind) {
      for (const snapshot of snapshots) {
        await saveSnapshot(trx, kind, snapshot);
      }
    }
  });
}

/** Does nothing while another run is in progress. */
export async function computeReports({
  db,
  pool,
  clock,
}: Pick<ServerContext, 'db' | 'pool' | 'clock'>): Promise<void> {
  const lockClient = await pool.connect();
  try {
    const {rows} = await lockClient.query<{isLocked: boolean}>(
      `select pg_try_advisory_lock(hashtext('reports')) as "isLocked"`,
    );
    if (rows[0]?.isLocked) {
      await replaceSnapshots(db, clock.now());
      await lockClient.query('select pg_advisory_unlock_all()');
    }
  } finally {
    // After a failure, destroying the connection releases its lock.
    lockClient.release(true);
  }
}
