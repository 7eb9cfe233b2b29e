import type {Difference} from '@michikusa/core/contract/staff/reconciliation';
import {apportionYen, sumBy} from '@michikusa/core/rules/settlement';
import type {InferResult} from 'kysely';
import type {Database} from '../../db/database';

function selectSettlements(db: Database) {
  return db
    .selectFrom('settlements')
    .innerJoin(
      'settlementPlans as plans',
      'plans.fiscalYear',
      'settlements.fiscalYear',
    )
    .selectAll('settlements')
    .select(['pointsPerYen', 'budgetYen'])
    .orderBy('settlements.fiscalYear');
}

type SettlementRow = InferResult<ReturnType<typeof selectSettlements>>[number];

async function recountSettlement(
  db: Database,
  settlement: SettlementRow,
): Promise<Difference[]> {
  const {fiscalYear} = settlement;
  const donations = await db
    .selectFrom('donations')
    .select(({fn}) => ['schoolId', fn.sum<number>('points').as('points')])
    .where('fiscalYear', '=', fiscalYear)
    .groupBy('schoolId')
    .execute();
  const schools = await db
    .selectFrom('schools')
    .leftJoin('settlementLines as line', join =>
      join
        .onRef('line.schoolId', '=', 'schools.id')
        .on('line.fiscalYear', '=', fiscalYear),
    )
    // A school without a line was inactive or did not exist at approval.
    .select([
      'id',
      'name',
      'line.isActive',
      'line.points as settledPoints',
      'line.yen as settledYen',
    ])
    .orderBy('name')
    .execute();

  const pointsBySchoolId = new Map(
    donations.map(row => [row.schoolId, row.points]),
  );
  const undesignatedPoints = pointsBySchoolId.get(null) ?? 0;
  const shares = apportionYen(
    schools.map(school => ({
      ...school,
      isActive: school.isActive ?? false,
      points: pointsBySchoolId.get(school.id) ?? 0,
    })),
    undesignatedPoints,
    settlement,
  );

  function compareFigure(
    kind: Difference['kind'],
    expected: number,
    actual: number,
    reference: string | null = null,
  ): Difference[] {
    return expected === actual
      ? []
      : [{kind, walkerId: null, fiscalYear, reference, expected, actual}];
  }

  return [
    ...compareFigure(
      'settlementTotalPoints',
      sumBy(donations, row => row.points),
      settlement.totalPoints,
    ),
    ...compareFigure(
      'settlementTotalYen',
      shares.totalYen,
      settlement.totalYen,
    ),
    ...compareFigure(
      'settlementPoints',
      undesignatedPoints,
      settlement.undesignatedPoints,
    ),
    ...shares.schools.flatMap(
      ({name, points, settledPoints, yen, settledYen}) => [
        ...compareFigure('settlementPoints', points, settledPoints ?? 0, name),
        ...compareFigure('settlementYen', yen, settledYen ?? 0, name),
      ],
    ),
  ];
}

/** Apportions each approved year again, from its donations and the schools that were active at approval. */
export async function* recountSettlements(
  db: Database,
): AsyncIterable<Difference> {
  for (const settlement of await selectSettlements(db).execute()) {
    yield* await recountSettlement(db, settlement);
  }
}
