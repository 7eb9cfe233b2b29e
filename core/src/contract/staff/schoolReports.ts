import {z} from 'zod';
import {
  createLineSchema,
  createParagraphSchema,
  fiscalYearSchema,
  idSchema,
} from '../fields';
import {reportPhotoSchema} from '../impact';
import {defineRoutes} from '../route';
import {
  defineContentRoutes,
  publicationInputSchema,
  publicationQuerySchema,
  publicationRecordSchema,
} from './content';
import {PUBLISHING_ROLES} from './roles';

export const MAX_REPORT_PHOTO_COUNT = 6;

export const schoolReportInputSchema = publicationInputSchema.safeExtend({
  schoolId: idSchema,
  /** The year whose donations paid for what the report describes. */
  fiscalYear: z.int().pipe(fiscalYearSchema),
  body: createParagraphSchema(10_000),
  photos: z
    .array(z.object({imageId: idSchema, caption: createLineSchema(100)}))
    .max(MAX_REPORT_PHOTO_COUNT),
});

const reportSummarySchema = publicationRecordSchema.extend({
  schoolName: z.string(),
  fiscalYear: z.int(),
});

export const staffSchoolReportRoutes = defineContentRoutes('school-reports', {
  input: schoolReportInputSchema,
  detail: reportSummarySchema.extend({
    schoolId: z.string(),
    body: z.string(),
    photos: z.array(reportPhotoSchema),
  }),
  summary: reportSummarySchema,
  query: publicationQuerySchema,
});

export const schoolChoiceRoutes = defineRoutes({
  listSchoolChoices: {
    method: 'GET',
    path: '/v1/staff/school-choices',
    summary: 'The name and ward of every school, active or not',
    access: PUBLISHING_ROLES,
    response: z.object({
      schools: z.array(
        z.object({
          id: z.string(),
          name: z.string(),
          ward: z.string().nullable(),
        }),
      ),
    }),
  },
});
