import {apportionYen} from '@michikusa/core/rules/settlement';
import type {Database} from '../../db/database';
import {getPlanTerms, selectSchoolsWithTargets} from './plans';

/** Every school with its running totals and target. The cost does not depend on the number of donations. */
export async function getSchoolTotals(db: Database, fiscalYear: number) {
  const {pointsPerYen, budgetYen, defaultTargetYen} = await getPlanTerms(
    db,
    fiscalYear,
  );
  const schools = await selectSchoolsWithTargets(db, fiscalYear)
    .select(['id', 'code', 'name', 'nameKana', 'type', 'ward'])
    .select(['isActive', 'targetYen'])
    .execute();
  const totals = await db
    .selectFrom('donationTotals')
    .select(['schoolId', 'points', 'supporterCount'])
    .where('fiscalYear', '=', fiscalYear)
    .execute();
  const totalsBySchoolId = new Map(totals.map(row => [row.schoolId, row]));

  return {
    terms: {pointsPerYen, budgetYen},
    undesignatedPoints: totalsBySchoolId.get(null)?.points ?? 0,
    schools: schools.map(school => ({
      ...school,
      targetYen: school.targetYen ?? defaultTargetYen,
      points: totalsBySchoolId.get(school.id)?.points ?? 0,
      supporterCount: totalsBySchoolId.get(school.id)?.supporterCount ?? 0,
    })),
  };
}

/** What each school would receive for the donations made so far. */
export async function estimateShares(db: Database, fiscalYear: number) {
  const {schools, undesignatedPoints, terms} = await getSchoolTotals(
    db,
    fiscalYear,
  );
  const shares = apportionYen(schools, undesignatedPoints, terms);
  return {
    pointsPerYen: terms.pointsPerYen,
    isOverBudget: shares.uncappedYen > shares.totalYen,
    schools: shares.schools.map(({yen, ...school}) => ({
      ...school,
      estimatedYen: yen,
    })),
  };
}
