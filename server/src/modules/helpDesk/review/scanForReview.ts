import {
  addDays,
  getDayStart,
  toJapanDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {getPeriodDates} from '@michikusa/core/rules/rankings';
import {REVIEW_PERIOD_DAYS} from '@michikusa/core/rules/review';
import type {ServerContext} from '../../../context';
import {runBackgroundScan} from '../../../db/backgroundScan';
import type {Database} from '../../../db/database';
import {findImpossibleTravel} from './findImpossibleTravel';
import {saveFindings, type Finding} from './findings';
import {findIdenticalHistories, findImplausibleSteps} from './stepScans';

const COMPARED_WEEK_COUNT = 4;

/** The last weeks up to yesterday. Today's totals depend on when each account last synced. */
function listComparedWeeks(today: IsoDate) {
  const yesterday = addDays(today, -1);
  return Array.from({length: COMPARED_WEEK_COUNT}, (_value, weeksAgo) => {
    const week = getPeriodDates('week', addDays(yesterday, -7 * weeksAgo));
    return weeksAgo === 0 ? {...week, lastDate: yesterday} : week;
  });
}

export async function scanForReview({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>): Promise<void> {
  const scannedAt = clock.now();
  const today = toJapanDate(scannedAt);
  const firstDate = addDays(today, -REVIEW_PERIOD_DAYS);

  function runScan(
    scan: (trx: Database) => AsyncIterable<Finding> | Promise<Finding[]>,
  ) {
    // The scan's transaction is read-only, so `db` saves the findings.
    return runBackgroundScan(db, async trx =>
      saveFindings(db, await scan(trx)),
    );
  }

  await runScan(trx => findImplausibleSteps(trx, firstDate));
  await runScan(trx => findImpossibleTravel(trx, getDayStart(firstDate)));
  for (const week of listComparedWeeks(today)) {
    await runScan(trx =>
      findIdenticalHistories(trx, week.firstDate, week.lastDate),
    );
  }
  await db
    .insertInto('reviewScans')
    .values({scannedAt})
    .onConflict(conflict =>
      conflict.column('isSingleton').doUpdateSet({scannedAt}),
    )
    .execute();
}
