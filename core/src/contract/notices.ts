import {z} from 'zod';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './fields';
import {defineRoutes} from './route';

export const NOTICE_PAGE_SIZE = 20;

const noticeFieldsSchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: z.string(),
  isRead: z.boolean(),
  /** If true, `id` also identifies a school report. */
  isSchoolReport: z.boolean().optional(),
});

const noticeSummarySchema = noticeFieldsSchema.extend({excerpt: z.string()});
export type NoticeSummary = z.infer<typeof noticeSummarySchema>;

const noticeSchema = noticeFieldsSchema.extend({body: z.string()});
export type Notice = z.infer<typeof noticeSchema>;

/** Empty for the first page. */
const noticeCursorSchema = z
  .object({beforeTime: timestampSchema, beforeId: idSchema})
  .partial()
  .refine(
    cursor => Boolean(cursor.beforeTime) === Boolean(cursor.beforeId),
    'beforeTime and beforeId must be given together',
  );
export type NoticeCursor = z.infer<typeof noticeCursorSchema>;

const noticePageSchema = z.object({
  notices: z.array(noticeSummarySchema),
  /** Over all pages. */
  unreadCount: z.int(),
  nextCursor: noticeCursorSchema.nullable(),
});
export type NoticePage = z.infer<typeof noticePageSchema>;

export const noticeRoutes = defineRoutes({
  listNotices: {
    method: 'GET',
    path: '/v1/notices',
    summary: 'A page of published notices, newest first',
    access: 'walker',
    query: noticeCursorSchema,
    response: noticePageSchema,
  },
  getNotice: {
    method: 'GET',
    path: '/v1/notices/:id',
    summary: 'A published notice',
    access: 'walker',
    params: idParamsSchema,
    response: noticeSchema,
  },
  markNoticeRead: {
    method: 'PUT',
    path: '/v1/notices/:id/read',
    summary: 'Mark a notice as read',
    access: 'walker',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  markAllNoticesRead: {
    method: 'PUT',
    path: '/v1/notices/read',
    summary: 'Mark as read every notice published up to `publishedUntil`',
    access: 'walker',
    body: z.object({publishedUntil: timestampSchema}),
    response: emptyResponseSchema,
  },
});
