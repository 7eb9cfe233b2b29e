import {z} from 'zod';
import {
  checkpointsSchema,
  MAX_COURSE_LENGTH_M,
  polylinesSchema,
} from '../courseContent';
import {
  coordinateSchema,
  createLineSchema,
  createParagraphSchema,
  idSchema,
} from '../fields';
import {defineRoutes} from '../route';
import {SCHOOL_TYPES} from '../schools';
import {PUBLISHING_ROLES} from './roles';

export const IMPORT_KINDS = ['schools', 'spots', 'courses'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_IMPORT_FILE_MB: Record<ImportKind, number> = {
  schools: 30,
  spots: 30,
  courses: 10,
};
/** Counts accepted records only, so a filtered national list is far below it. */
export const MAX_IMPORT_RECORDS: Record<ImportKind, number> = {
  schools: 3000,
  spots: 3000,
  courses: 200,
};
export const MAX_LISTED_ROWS_PER_REASON = 500;
export const MAX_IMPORTED_NAME_LENGTH = 100;
const MAX_IMPORTED_ADDRESS_LENGTH = 200;
export const MAX_IMPORTED_DESCRIPTION_LENGTH = 500;

export const SKIP_REASONS = [
  'otherCity',
  'otherKind',
  'closed',
  'notCityRun',
  'missingName',
  'textTooLong',
  'missingPosition',
  'invalidPosition',
  'outsideJapan',
  'invalidLength',
  'tooManyLines',
  'duplicate',
  'published',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** How a file's lines become courses: by their names, all as one, or one course a line. */
export const COURSE_GROUPINGS = ['name', 'file', 'line'] as const;
export type CourseGrouping = (typeof COURSE_GROUPINGS)[number];

const nameSchema = createLineSchema(MAX_IMPORTED_NAME_LENGTH);
const descriptionSchema = createParagraphSchema(
  MAX_IMPORTED_DESCRIPTION_LENGTH,
  0,
);
const fileNameSchema = createLineSchema(255);

export const importedSchoolSchema = z.object({
  code: createLineSchema(13).nullable(),
  name: nameSchema,
  nameKana: nameSchema.nullable(),
  type: z.enum(SCHOOL_TYPES),
  ward: createLineSchema(30).nullable(),
  address: createLineSchema(MAX_IMPORTED_ADDRESS_LENGTH).nullable(),
});
export type ImportedSchool = z.infer<typeof importedSchoolSchema>;

const importedSpotSchema = coordinateSchema.extend({
  name: nameSchema,
  description: descriptionSchema,
});
export type ImportedSpot = z.infer<typeof importedSpotSchema>;

const importedCourseSchema = z.object({
  name: nameSchema,
  description: descriptionSchema,
  lengthM: z.int().min(1).max(MAX_COURSE_LENGTH_M),
  polylines: polylinesSchema.min(1),
  checkpoints: checkpointsSchema.min(1),
});
export type ImportedCourse = z.infer<typeof importedCourseSchema>;

const rowLocationSchema = z.object({
  /** The row as a spreadsheet numbers it, or a course's ordinal in its file. */
  rowNumber: z.int().min(1),
  /** Present when a workbook has data on several sheets. */
  sheetName: z.string().max(255).optional(),
});
export type RowLocation = z.infer<typeof rowLocationSchema>;

const skipReasonSchema = z.enum(SKIP_REASONS);
const skippedRowSchema = rowLocationSchema.extend({
  name: z.string(),
  reason: skipReasonSchema,
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

const fieldChangeSchema = z.object({
  field: z.enum([
    ...importedSchoolSchema.keyof().options,
    'description',
    'position',
    'route',
  ]),
  before: z.string(),
  after: z.string(),
});
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const rowOutcomeSchema = rowLocationSchema.extend({
  action: z.enum(['add', 'change', 'unchanged', 'skip']),
  changes: z.array(fieldChangeSchema),
  /** Set when `action` is `skip`. */
  reason: skipReasonSchema.optional(),
});

const previewSummarySchema = z.object({
  /** Rows that gave no record, at most `MAX_LISTED_ROWS_PER_REASON` of each reason. */
  skippedRows: z.array(skippedRowSchema),
  /** Counts every skipped row, listed or not. */
  skippedByReason: z.partialRecord(skipReasonSchema, z.int()),
  /** Identifies the previewed outcome. Saving is refused if the outcome has changed since. */
  planHash: z.string(),
});

export type SourceRow<Value> = RowLocation & {record: Value};
export type PreviewRow<Value> = SourceRow<Value> &
  z.infer<typeof rowOutcomeSchema>;
export type ImportPreview<Value> = z.infer<typeof previewSummarySchema> & {
  rows: PreviewRow<Value>[];
};

function createPreviewSchema<Schema extends z.ZodType>(record: Schema) {
  return previewSummarySchema.extend({
    rows: z.array(rowOutcomeSchema.extend({record})),
  });
}

/** The server keeps no upload, so a save returns all of the preview's `rows` and the indexes of those to store. */
function createSaveSchema<Schema extends z.ZodType>(
  kind: ImportKind,
  record: Schema,
) {
  const maxCount = MAX_IMPORT_RECORDS[kind];
  return z.object({
    fileName: fileNameSchema,
    rows: z.array(rowLocationSchema.extend({record})).max(maxCount),
    selectedIndexes: z.array(z.int().min(0)).min(1).max(maxCount),
    planHash: z.string().max(100),
  });
}

const importResultSchema = z.object({added: z.int(), changed: z.int()});
export type ImportResult = z.infer<typeof importResultSchema>;

const uploadQuerySchema = z.object({fileName: fileNameSchema});

export const importRoutes = defineRoutes({
  previewSchools: {
    method: 'POST',
    path: '/v1/staff/imports/schools/preview',
    summary:
      'Compare a CSV, TSV or xlsx file, sent as the request body, with the school list',
    access: PUBLISHING_ROLES,
    query: uploadQuerySchema.extend({city: nameSchema.optional()}),
    response: createPreviewSchema(importedSchoolSchema),
  },
  saveSchools: {
    method: 'POST',
    path: '/v1/staff/imports/schools',
    summary: 'Save the selected schools of a preview, all or none',
    access: PUBLISHING_ROLES,
    body: createSaveSchema('schools', importedSchoolSchema),
    response: importResultSchema,
  },
  listRallies: {
    method: 'GET',
    path: '/v1/staff/imports/rallies',
    summary: 'The stamp rallies that spots can be imported into',
    access: PUBLISHING_ROLES,
    response: z.object({
      rallies: z.array(
        z.object({
          id: z.string(),
          title: z.string(),
          startsAt: z.string(),
          spotCount: z.int(),
        }),
      ),
    }),
  },
  previewSpots: {
    method: 'POST',
    path: '/v1/staff/imports/spots/preview',
    summary:
      "Compare a CSV, TSV or xlsx file, sent as the request body, with a rally's spots",
    access: PUBLISHING_ROLES,
    query: uploadQuerySchema.extend({rallyId: idSchema}),
    response: createPreviewSchema(importedSpotSchema),
  },
  saveSpots: {
    method: 'POST',
    path: '/v1/staff/imports/spots',
    summary: 'Save the selected spots of a preview into a rally, all or none',
    access: PUBLISHING_ROLES,
    body: createSaveSchema('spots', importedSpotSchema).extend({
      rallyId: idSchema,
    }),
    response: importResultSchema,
  },
  previewCourses: {
    method: 'POST',
    path: '/v1/staff/imports/courses/preview',
    summary:
      'Compare a GPX, KML, KMZ or GeoJSON file, sent as the request body, with the courses',
    access: PUBLISHING_ROLES,
    query: uploadQuerySchema.extend({
      grouping: z.enum(COURSE_GROUPINGS).default('name'),
    }),
    response: createPreviewSchema(importedCourseSchema),
  },
  saveCourses: {
    method: 'POST',
    path: '/v1/staff/imports/courses',
    summary: 'Save the selected courses of a preview as drafts, all or none',
    access: PUBLISHING_ROLES,
    body: createSaveSchema('courses', importedCourseSchema),
    response: importResultSchema.extend({
      courses: z.array(z.object({id: z.string(), title: z.string()})),
    }),
  },
});
