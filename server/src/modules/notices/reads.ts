import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {lockWalker} from '../../ledger/postings';
import {selectPublishedNotices} from './queries';

async function insertReads(
  {db}: ServerContext,
  walkerId: string,
  notices: ReturnType<typeof selectPublishedNotices>,
): Promise<void> {
  await db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    await trx
      .insertInto('noticeReads')
      .columns(['walkerId', 'noticeId'])
      .expression(
        notices
          .innerJoin('notices', 'notices.id', 'addressed.id')
          .select([sql`${walkerId}::uuid`.as('walkerId'), 'notices.id'])
          // The lock skips a notice that staff are deleting, which would violate the foreign key.
          .forKeyShare('notices'),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

/** Has no effect on a notice that is not published, or not addressed to `walkerId`. */
export function markNoticeRead(
  context: ServerContext,
  walkerId: string,
  noticeId: string,
): Promise<void> {
  const notices = selectPublishedNotices(context, walkerId).where(
    'addressed.id',
    '=',
    noticeId,
  );
  return insertReads(context, walkerId, notices);
}

export function markAllNoticesRead(
  context: ServerContext,
  walkerId: string,
  publishedUntil: Date,
): Promise<void> {
  return insertReads(
    context,
    walkerId,
    selectPublishedNotices(context, walkerId).where(
      'addressed.publishAt',
      '<=',
      publishedUntil,
    ),
  );
}
