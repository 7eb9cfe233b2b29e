import {ApiError} from '@michikusa/core/contract/errors';
import type {Plan, PlanInput} from '@michikusa/core/contract/staff/settlement';
import {DEFAULT_POINTS_PER_YEN} from '@michikusa/core/rules/settlement';
import type {ServerContext} from '../../context';
import {FOREIGN_KEY_VIOLATION, mapViolation} from '../../db/constraintErrors';
import type {Database, DatabaseTransaction} from '../../db/database';
import {assertCurrentVersion} from '../../http/assertCurrentVersion';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {lockUnapprovedYear} from './years';

const UNSAVED_TERMS = {
  version: 0,
  pointsPerYen: DEFAULT_POINTS_PER_YEN,
  budgetYen: null,
  defaultTargetYen: null,
};

export async function getPlanTerms(
  db: Database,
  fiscalYear: number,
): Promise<Omit<Plan, 'targets'>> {
  const terms = await db
    .selectFrom('settlementPlans')
    .select(['version', 'pointsPerYen', 'budgetYen', 'defaultTargetYen'])
    .where('fiscalYear', '=', fiscalYear)
    .executeTakeFirst();
  return terms ?? UNSAVED_TERMS;
}

/** Every school in reading order, joined to its own target for `fiscalYear`. */
export function selectSchoolsWithTargets(db: Database, fiscalYear: number) {
  return db
    .selectFrom('schools')
    .leftJoin('schoolTargets', join =>
      join
        .onRef('schoolTargets.schoolId', '=', 'schools.id')
        .on('schoolTargets.fiscalYear', '=', fiscalYear),
    )
    .orderBy(eb => eb.fn.coalesce('nameKana', 'name'))
    .orderBy('id');
}

export async function getPlan(db: Database, fiscalYear: number): Promise<Plan> {
  const terms = await getPlanTerms(db, fiscalYear);
  const targets = await selectSchoolsWithTargets(db, fiscalYear)
    .select(['id as schoolId', 'name as schoolName', 'targetYen'])
    .where(eb => eb('isActive', '=', true).or('targetYen', 'is not', null))
    .execute();
  return {...terms, targets};
}

async function replaceTargets(
  trx: DatabaseTransaction,
  fiscalYear: number,
  targets: PlanInput['targets'],
): Promise<void> {
  await trx
    .deleteFrom('schoolTargets')
    .where('fiscalYear', '=', fiscalYear)
    .execute();
  const rows = targets.flatMap(({schoolId, targetYen}) =>
    targetYen === null ? [] : {fiscalYear, schoolId, targetYen},
  );
  if (rows.length > 0) {
    await trx
      .insertInto('schoolTargets')
      .values(rows)
      .execute()
      .catch(
        mapViolation(
          FOREIGN_KEY_VIOLATION,
          () =>
            new ApiError(
              'unknown_reference',
              'A schoolId in targets does not exist',
            ),
        ),
      );
  }
}

export function savePlan(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  staffId: string,
  fiscalYear: number,
  {version, targets, ...terms}: PlanInput,
): Promise<Plan> {
  return db.transaction().execute(async trx => {
    await lockUnapprovedYear(trx, fiscalYear);
    const previous = await getPlanTerms(trx, fiscalYear);
    assertCurrentVersion(previous.version, version);

    const columns = {...terms, version: version + 1};
    await trx
      .insertInto('settlementPlans')
      .values({...columns, fiscalYear})
      .onConflict(conflict =>
        conflict.column('fiscalYear').doUpdateSet(columns),
      )
      .execute();
    await replaceTargets(trx, fiscalYear, targets);
    await recordAuditEvent(
      trx,
      {
        staffId,
        action: 'settlements.savePlan',
        targetLabel: String(fiscalYear),
        details: terms,
      },
      clock.now(),
    );
    return getPlan(trx, fiscalYear);
  });
}
