import {getImageUrl} from '@michikusa/core/contract/images';
import {
  NOTICE_PAGE_SIZE,
  type Notice,
  type NoticeCursor,
  type NoticePage,
} from '@michikusa/core/contract/notices';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {requireFound} from '../../http/requireFound';

const EXCERPT_LENGTH = 120;

/** The city's notices, and the school reports addressed to `walkerId`. */
export function selectPublishedNotices(
  {db, clock}: ServerContext,
  walkerId: string,
) {
  const addressedNotices = sql<{
    id: string;
    publishAt: Date;
  }>`list_addressed_notices(${walkerId})`;
  return db
    .selectFrom(addressedNotices.as('addressed'))
    .where('addressed.publishAt', '<=', clock.now());
}

/** Notices from before the account was created count as read. */
function buildReadCondition(walkerId: string) {
  return sql<boolean>`(
    addressed.publish_at < (select created_at from walkers where walkers.id = ${walkerId})
    or exists (select from notice_reads where walker_id = ${walkerId} and notice_id = addressed.id)
  )`;
}

function selectNoticeFields(context: ServerContext, walkerId: string) {
  return selectPublishedNotices(context, walkerId)
    .innerJoin('notices', 'notices.id', 'addressed.id')
    .select(['addressed.id', 'title', 'imageId', 'addressed.publishAt'])
    .select(
      sql<
        string | null
      >`(select name from schools where id = notices.school_id)`.as(
        'schoolName',
      ),
    )
    .select(buildReadCondition(walkerId).as('isRead'));
}

interface NoticeRow {
  title: string;
  schoolName: string | null;
  imageId: string | null;
  publishAt: Date;
}

function toNoticeFields<Row extends NoticeRow>({
  title,
  schoolName,
  imageId,
  publishAt,
  ...fields
}: Row) {
  return {
    ...fields,
    ...(schoolName === null
      ? {title}
      : {title: `【${schoolName}】${title}`, isSchoolReport: true}),
    imageUrl: getImageUrl(imageId),
    publishedAt: publishAt.toISOString(),
  };
}

export async function listNotices(
  context: ServerContext,
  walkerId: string,
  {beforeTime, beforeId}: NoticeCursor,
): Promise<NoticePage> {
  const isBeforeCursor = beforeTime
    ? sql<boolean>`(addressed.publish_at, addressed.id) < (${new Date(beforeTime)}, ${beforeId})`
    : sql<boolean>`true`;
  const rows = await selectNoticeFields(context, walkerId)
    .select(sql<string>`left(body, ${EXCERPT_LENGTH})`.as('excerpt'))
    .where(isBeforeCursor)
    .orderBy('publishAt', 'desc')
    .orderBy('id', 'desc')
    .limit(NOTICE_PAGE_SIZE + 1)
    .execute();
  const {unreadCount} = await selectPublishedNotices(context, walkerId)
    .select(({fn}) => fn.countAll<number>().as('unreadCount'))
    .where(({not}) => not(buildReadCondition(walkerId)))
    .executeTakeFirstOrThrow();

  const notices = rows.slice(0, NOTICE_PAGE_SIZE).map(row => ({
    ...toNoticeFields(row),
    excerpt: row.excerpt.replace(/\s+/g, ' '),
  }));
  const lastNotice = notices.at(-1);
  const nextCursor =
    lastNotice && rows.length > NOTICE_PAGE_SIZE
      ? {beforeTime: lastNotice.publishedAt, beforeId: lastNotice.id}
      : null;
  return {notices, unreadCount, nextCursor};
}

export async function getNotice(
  context: ServerContext,
  walkerId: string,
  noticeId: string,
): Promise<Notice> {
  const row = await selectNoticeFields(context, walkerId)
    .select('body')
    .where('addressed.id', '=', noticeId)
    .executeTakeFirst();
  return toNoticeFields(requireFound(row, `Notice ${noticeId}`));
}
