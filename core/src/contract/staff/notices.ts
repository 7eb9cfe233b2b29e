import {z} from 'zod';
import {createParagraphSchema} from '../fields';
import {
  defineContentRoutes,
  imageField,
  publicationInputSchema,
  publicationQuerySchema,
  publicationRecordSchema,
} from './content';

export const noticeInputSchema = publicationInputSchema.safeExtend({
  body: createParagraphSchema(10_000),
  ...imageField,
});

export const staffNoticeRoutes = defineContentRoutes('notices', {
  input: noticeInputSchema,
  detail: publicationRecordSchema.extend({body: z.string(), ...imageField}),
  summary: publicationRecordSchema,
  query: publicationQuerySchema,
});
