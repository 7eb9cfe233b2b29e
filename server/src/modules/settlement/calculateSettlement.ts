import {createHash} from 'node:crypto';
import type {SettlementFigures} from '@michikusa/core/contract/staff/settlement';
import {apportionYen} from '@michikusa/core/rules/settlement';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {getSchoolTotals} from './schoolTotals';
import {sumPoints, sumRemainingBalances} from './yearPoints';

// Money is paid from the donations themselves, not from the running totals.
function sumDonations(db: Database, fiscalYear: number) {
  return db
    .selectFrom('donations')
    .select(['isStanding', 'schoolId'])
    .select(({fn}) => fn.sum<number>('points').as('points'))
    .where('fiscalYear', '=', fiscalYear)
    .groupBy(['isStanding', 'schoolId'])
    .execute();
}

async function sumExpiredPoints(
  db: Database,
  fiscalYear: number,
): Promise<number> {
  const {points} = await db
    .selectFrom('ledgerEntries')
    .select(sql<number>`coalesce(-sum(amount), 0)`.as('points'))
    .where('kind', '=', sql.lit('expiry'))
    .where('fiscalYear', '=', fiscalYear)
    .executeTakeFirstOrThrow();
  return points;
}

/** The settlement of `fiscalYear` as if the expiry job had just finished. */
export async function calculateSettlement(
  db: Database,
  fiscalYear: number,
): Promise<SettlementFigures & {previewHash: string}> {
  const {schools, terms} = await getSchoolTotals(db, fiscalYear);
  const {pendingDonations, pendingExpiryPoints} = await sumRemainingBalances(
    db,
    fiscalYear,
  );
  const expiredPoints = await sumExpiredPoints(db, fiscalYear);
  const donations = [
    ...(await sumDonations(db, fiscalYear)),
    ...pendingDonations,
  ];
  const standingDonations = donations.filter(row => row.isStanding);
  const sumSchoolPoints = (rows: typeof donations, schoolId: string | null) =>
    sumPoints(rows.filter(row => row.schoolId === schoolId));

  const recipients = schools
    .map(school => ({...school, points: sumSchoolPoints(donations, school.id)}))
    .filter(school => school.isActive || school.points > 0);
  const undesignatedPoints = sumSchoolPoints(donations, null);
  const shares = apportionYen(recipients, undesignatedPoints, terms);

  const figures = {
    ...terms,
    fiscalYear,
    totalPoints: sumPoints(donations),
    undesignatedPoints,
    standingPoints: sumPoints(standingDonations),
    expiringPoints: expiredPoints + pendingExpiryPoints,
    uncappedYen: shares.uncappedYen,
    totalYen: shares.totalYen,
    lines: shares.schools.map(school => ({
      schoolId: school.id,
      schoolCode: school.code,
      schoolName: school.name,
      isActive: school.isActive,
      points: school.points,
      standingPoints: sumSchoolPoints(standingDonations, school.id),
      supporterCount: school.supporterCount,
      targetYen: school.targetYen,
      yen: school.yen,
    })),
  };
  // expiringPoints is left out: it falls whenever an account is deleted, and no payment depends on it.
  const previewHash = createHash('sha256')
    .update(
      JSON.stringify([fiscalYear, terms, undesignatedPoints, figures.lines]),
    )
    .digest('hex');
  return {...figures, previewHash};
}
