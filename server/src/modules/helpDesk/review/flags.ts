import {ApiError} from '@michikusa/core/contract/errors';
import type {
  ReviewEvidence,
  ReviewFlag,
  ReviewQuery,
} from '@michikusa/core/contract/staff/moderation';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../../context';
import type {Database} from '../../../db/database';
import {selectPage} from '../../../db/paging';
import {requireFound} from '../../../http/requireFound';
import {changeWithAudit} from '../walkerAudit';

export async function listReviewFlags(
  db: Database,
  query: ReviewQuery,
): Promise<{items: ReviewFlag[]; total: number}> {
  const flags = db
    .selectFrom('reviewFlags as flag')
    .innerJoin('walkers', 'walkers.id', 'flag.walkerId')
    .innerJoin('profiles', 'profiles.walkerId', 'flag.walkerId')
    .leftJoin('profiles as related', 'related.walkerId', 'relatedWalkerId')
    .leftJoin('staffMembers as reviewer', 'reviewer.id', 'reviewedBy')
    .select(eb => [
      'flag.id',
      'flag.walkerId',
      'profiles.nickname',
      'profiles.isExcludedFromRankings',
      'suspendedAt',
      'date',
      eb.ref('evidence').$castTo<ReviewEvidence>().as('evidence'),
      'relatedWalkerId',
      'related.nickname as relatedNickname',
      'reviewer.name as reviewerName',
      'reviewedAt',
    ])
    .where('reviewedAt', query.status === 'open' ? 'is' : 'is not', null);
  const {items, total} = await selectPage(
    db,
    query.kind ? flags.where('kind', '=', query.kind) : flags,
    query,
  );
  return {
    total,
    items: items.map(({suspendedAt, ...flag}) => ({
      ...flag,
      isSuspended: suspendedAt !== null,
      reviewedAt: flag.reviewedAt?.toISOString() ?? null,
    })),
  };
}

export async function markReviewed(
  context: ServerContext,
  staffId: string,
  {id, date}: {id: string; date: IsoDate},
): Promise<void> {
  const {walkerId, kind} = requireFound(
    await context.db
      .selectFrom('reviewFlags')
      .select(['walkerId', 'kind'])
      .where('id', '=', id)
      .executeTakeFirst(),
    `Review flag ${id}`,
  );
  await changeWithAudit(
    context,
    {
      staffId,
      walkerId,
      action: 'reviewFlags.review',
      details: {reviewKind: kind},
    },
    trx =>
      trx
        .updateTable('reviewFlags')
        .set({reviewedBy: staffId, reviewedAt: context.clock.now()})
        .where('id', '=', id)
        .where('date', '<=', date)
        .returning('id')
        .executeTakeFirstOrThrow(
          () =>
            new ApiError(
              'version_conflict',
              `Review flag ${id} has evidence later than ${date}`,
            ),
        ),
  );
}
