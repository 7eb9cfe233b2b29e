import {z} from 'zod';
import {
  createLineSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from '../fields';
import {defineRoutes} from '../route';
import {createListQuerySchema, createPageSchema} from './lists';
import {HELP_DESK_ROLES} from './roles';

const namedSubjectSchema = z.object({
  subject: z.enum(['walker', 'group']),
  id: idSchema,
  /** The name that staff saw. If it has changed since, the request is refused with `version_conflict`. */
  name: createLineSchema(200),
});
export type NamedSubject = z.infer<typeof namedSubjectSchema>;

/** All open reports about one walker or group. */
const reportedNameSchema = namedSubjectSchema.extend({
  reportedNames: z.array(z.string()),
  reporterCount: z.int(),
  lastReportedAt: z.string(),
});
export type ReportedName = z.infer<typeof reportedNameSchema>;

const reportedNameQuerySchema = createListQuerySchema([
  'reporterCount',
  'lastReportedAt',
]).omit({q: true});
export type ReportedNameQuery = z.infer<typeof reportedNameQuerySchema>;

export const reportedNameRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/reported-names',
    summary: 'List the walkers and groups that have open name reports',
    access: HELP_DESK_ROLES,
    query: reportedNameQuerySchema,
    response: createPageSchema(reportedNameSchema),
  },
  resetName: {
    method: 'POST',
    path: '/v1/staff/reported-names/reset',
    summary: 'Replace a name with a neutral one, and close its reports',
    access: HELP_DESK_ROLES,
    body: namedSubjectSchema,
    response: emptyResponseSchema,
  },
  dismissReports: {
    method: 'POST',
    path: '/v1/staff/reported-names/dismissal',
    summary: 'Keep a name, and close its reports',
    access: HELP_DESK_ROLES,
    body: namedSubjectSchema,
    response: emptyResponseSchema,
  },
});

export const REVIEW_KINDS = [
  'implausibleSteps',
  'impossibleTravel',
  'identicalHistory',
] as const;

const reviewEvidenceSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('implausibleSteps'),
    dayCount: z.int(),
    maxSteps: z.int(),
  }),
  z.object({
    kind: z.literal('impossibleTravel'),
    originName: z.string(),
    destinationName: z.string(),
    distanceM: z.int(),
    elapsedSeconds: z.int(),
  }),
  z.object({
    kind: z.literal('identicalHistory'),
    dayCount: z.int(),
    accountCount: z.int(),
  }),
]);
export type ReviewEvidence = z.infer<typeof reviewEvidenceSchema>;

const reviewFlagSchema = z.object({
  id: z.string(),
  walkerId: z.string(),
  nickname: z.string(),
  isSuspended: z.boolean(),
  isExcludedFromRankings: z.boolean(),
  /** The date of the newest evidence. */
  date: z.string(),
  evidence: reviewEvidenceSchema,
  relatedWalkerId: z.string().nullable(),
  relatedNickname: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: z.string().nullable(),
});
export type ReviewFlag = z.infer<typeof reviewFlagSchema>;

const reviewQuerySchema = createListQuerySchema(['date'])
  .omit({q: true})
  .extend({
    kind: z.enum(REVIEW_KINDS).optional(),
    status: z.enum(['open', 'reviewed']).default('open'),
  });
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const reviewRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/review-flags',
    summary:
      'List implausible step counts, impossible travel and identical histories',
    access: HELP_DESK_ROLES,
    query: reviewQuerySchema,
    response: createPageSchema(reviewFlagSchema),
  },
  getLastScan: {
    method: 'GET',
    path: '/v1/staff/review-flags/last-scan',
    summary: 'When the review list was computed',
    access: HELP_DESK_ROLES,
    response: z.object({scannedAt: z.string().nullable()}),
  },
  markReviewed: {
    method: 'POST',
    path: '/v1/staff/review-flags/:id/review',
    summary:
      'Mark a flag as reviewed, unless it has evidence later than `date`',
    access: HELP_DESK_ROLES,
    params: idParamsSchema,
    body: z.object({date: dateSchema}),
    response: emptyResponseSchema,
  },
});
