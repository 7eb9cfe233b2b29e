import {ApiError} from '@michikusa/core/contract/errors';
import type {NameReport} from '@michikusa/core/contract/rankings';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {lockWalker} from '../../ledger/postings';
import {consumeRateLimit, type RateLimit} from '../../security/rateLimit';

export const NAME_REPORTS_PER_WALKER: RateLimit = {
  name: 'nameReportsPerWalker',
  maxRequests: 60,
  windowMs: DAY_MS,
};

/** The lock keeps the subject from being deleted before the report is stored. Staff name companies themselves. */
function findCurrentName(trx: DatabaseTransaction, {subject, id}: NameReport) {
  if (subject === 'group') {
    return trx
      .selectFrom('groups')
      .select('name')
      .where('id', '=', id)
      .where('kind', '=', 'group')
      .forKeyShare()
      .executeTakeFirst();
  }
  return trx
    .selectFrom('walkers')
    .innerJoin('profiles', 'walkerId', 'walkers.id')
    .select('nickname as name')
    .where('walkers.id', '=', id)
    .forKeyShare('walkers')
    .executeTakeFirst();
}

export async function reportName(
  context: ServerContext,
  reporterId: string,
  report: NameReport,
): Promise<void> {
  if (report.id === reporterId) {
    throw new ApiError('invalid_request', "id is the reporter's own");
  }
  await consumeRateLimit(context, NAME_REPORTS_PER_WALKER, reporterId);
  const subjectColumn = report.subject === 'group' ? 'groupId' : 'walkerId';

  await context.db.transaction().execute(async trx => {
    await lockWalker(trx, reporterId);
    const {name} = requireFound(
      await findCurrentName(trx, report),
      `Reported ${report.subject} ${report.id}`,
    );
    const openReport = await trx
      .selectFrom('nameReports')
      .select('id')
      .where('reporterId', '=', reporterId)
      .where(subjectColumn, '=', report.id)
      .where('reportedName', '=', name)
      .where('resolvedAt', 'is', null)
      .executeTakeFirst();
    if (!openReport) {
      await trx
        .insertInto('nameReports')
        .values({
          reporterId,
          [subjectColumn]: report.id,
          reportedName: name,
          createdAt: context.clock.now(),
        })
        .execute();
    }
  });
}
