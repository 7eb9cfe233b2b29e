import {getFiscalYearAt} from '@michikusa/core/rules/calendar';
import {replaceStandingDonation} from '../../server/src/modules/impact/standingDonation';
import {getForecast} from '../../server/src/modules/settlement/getForecast';
import {savePlan} from '../../server/src/modules/settlement/plans';
import {
  approveSettlement,
  getSettlement,
} from '../../server/src/modules/settlement/settlements';
import {fixClock, type DemoContext} from './demoContext';
import {pickItem} from './random';
import {loadSchoolReports} from './schoolReports';
import {WALKER_LOGINS} from './walkerLogins';

// At the default rate, the demo city's few walkers could not buy a school anything.
const POINTS_PER_YEN = 1;
/** One walker in this many has a standing donation. */
const STANDING_DONOR_INTERVAL = 5;

function roundUp(value: number, unit: number): number {
  return Math.max(Math.ceil(value / unit), 1) * unit;
}

/** Sizes the plan from the year's donations, so that a few schools have reached their target. */
async function loadPlan(
  context: DemoContext,
  staffId: string,
  fiscalYear: number,
): Promise<void> {
  const forecast = await getForecast(context, fiscalYear);
  const projectedPoints = forecast.projectedYen * forecast.pointsPerYen;
  const averagePoints = forecast.donatedPoints / context.schoolIds.length;
  const savedAt = new Date(`${fiscalYear}-03-25T10:00:00+09:00`);
  await savePlan(fixClock(context, savedAt), staffId, fiscalYear, {
    version: 0,
    pointsPerYen: POINTS_PER_YEN,
    budgetYen: roundUp((1.1 * projectedPoints) / POINTS_PER_YEN, 50_000),
    defaultTargetYen: roundUp((1.5 * averagePoints) / POINTS_PER_YEN, 500),
    targets: [],
  });
}

async function loadStandingDonations(context: DemoContext): Promise<void> {
  const donorIds = context.walkerIds
    .slice(WALKER_LOGINS.length)
    .filter((_id, index) => index % STANDING_DONOR_INTERVAL === 0);
  await Promise.all(
    donorIds.map((walkerId, index) =>
      replaceStandingDonation(context, walkerId, {
        schoolId:
          index % 3 === 0
            ? null
            : pickItem(context.schoolIds, 'standing', index),
      }),
    ),
  );
}

export async function loadImpact(context: DemoContext): Promise<void> {
  const now = context.clock.now();
  const fiscalYear = getFiscalYearAt(now);
  const {id: staffId} = await context.db
    .selectFrom('staffMembers')
    .select('id')
    .where('role', '=', 'administrator')
    .executeTakeFirstOrThrow();

  await loadStandingDonations(context);
  await loadPlan(context, staffId, fiscalYear - 1);
  await loadPlan(context, staffId, fiscalYear);

  const midApril = new Date(`${fiscalYear}-04-15T10:00:00+09:00`);
  const approvedAt = midApril < now ? midApril : now;
  const {previewHash} = await getSettlement(context, fiscalYear - 1);
  await approveSettlement(
    fixClock(context, approvedAt),
    staffId,
    fiscalYear - 1,
    previewHash,
  );
  await loadSchoolReports(context, approvedAt);
}
