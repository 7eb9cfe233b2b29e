import {z} from 'zod';
import {EARNING_STATUSES} from '../../rules/corrections';
import {AFFILIATIONS} from '../../rules/eligibility';
import {MAX_DAILY_STEPS} from '../../rules/steps';
import {
  createLineSchema,
  dateSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from '../fields';
import {
  ledgerPageSchema,
  ledgerQuerySchema,
  pointSummarySchema,
} from '../points';
import {MIN_BIRTH_YEAR} from '../profile';
import {defineRoutes} from '../route';
import {STEP_SOURCE_NAMES} from '../steps';
import {describeRule} from './fields';
import {MAX_SEARCH_LENGTH} from './lists';
import {HELP_DESK_ROLES} from './roles';

export const MAX_WALKER_MATCHES = 50;
/** Above the 7,320 points that a year of steps can earn. */
const MAX_ADJUSTMENT_POINTS = 10_000;
const MAX_BIRTH_YEAR = 2999;

export const reasonSchema = createLineSchema(200);

export const walkerSearchSchema = z.object({
  /** A whole contact, or the start of a nickname. */
  text: createLineSchema(MAX_SEARCH_LENGTH),
  birthYear: z.int().min(MIN_BIRTH_YEAR).max(MAX_BIRTH_YEAR).nullish(),
});
export type WalkerSearch = z.infer<typeof walkerSearchSchema>;

/** The profile's fields are null before onboarding. */
const walkerSummarySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  nickname: z.string().nullable(),
  birthYear: z.int().nullable(),
  areaName: z.string().nullable(),
  isSuspended: z.boolean(),
  isExcludedFromRankings: z.boolean(),
});
export type WalkerSummary = z.infer<typeof walkerSummarySchema>;

const walkerMatchesSchema = z.object({
  items: z.array(walkerSummarySchema),
  hasMore: z.boolean(),
});
export type WalkerMatches = z.infer<typeof walkerMatchesSchema>;

const stepSourceSchema = z.enum(STEP_SOURCE_NAMES).nullable();

const walkerDetailSchema = walkerSummarySchema.extend({
  contact: z.string(),
  affiliation: z.enum(AFFILIATIONS).nullable(),
  suspensionReason: z.string().nullable(),
  points: pointSummarySchema,
  isSignedIn: z.boolean(),
  /** The last sync that raised a total. A sync that changes nothing leaves no record. */
  lastSync: z
    .object({syncedAt: z.string(), source: stepSourceSchema})
    .nullable(),
  hasPendingRecovery: z.boolean(),
  today: z.string(),
});
export type WalkerDetail = z.infer<typeof walkerDetailSchema>;

const stepDaySchema = z.object({
  date: z.string(),
  /** Null for a day with no record. */
  steps: z.int().nullable(),
  source: stepSourceSchema,
  syncedAt: z.string().nullable(),
  correctionReason: z.string().nullable(),
  /** What the phone had sent before the first correction. */
  originalSteps: z.int().nullable(),
  creditedPoints: z.int(),
  earningStatus: z.enum(EARNING_STATUSES),
});
export type StepDay = z.infer<typeof stepDaySchema>;

export const correctionSchema = z.object({
  id: idSchema,
  date: dateSchema,
  steps: z.int().min(0).max(MAX_DAILY_STEPS),
  reason: reasonSchema,
});
export type Correction = z.infer<typeof correctionSchema>;

export const adjustmentSchema = z.object({
  id: idSchema,
  amount: z
    .int()
    .min(-MAX_ADJUSTMENT_POINTS)
    .max(MAX_ADJUSTMENT_POINTS)
    .refine(amount => amount !== 0, describeRule('nonZero')),
  reason: reasonSchema,
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

const adjustmentResultSchema = z.object({
  amount: z.int(),
  balanceAfter: z.int(),
});
export type AdjustmentResult = z.infer<typeof adjustmentResultSchema>;

const correctionResultSchema = adjustmentResultSchema.extend({
  /** Points that were due back but exceeded the balance. */
  shortfall: z.int(),
});
export type CorrectionResult = z.infer<typeof correctionResultSchema>;

export const suspensionSchema = z.object({reason: reasonSchema});

const walkerRouteFields = {access: HELP_DESK_ROLES, params: idParamsSchema};

export const helpDeskRoutes = defineRoutes({
  searchWalkers: {
    method: 'POST',
    path: '/v1/staff/walkers/search',
    summary:
      'Find walkers by contact or nickname. A POST keeps the contact out of the URL',
    access: HELP_DESK_ROLES,
    body: walkerSearchSchema,
    response: walkerMatchesSchema,
  },
  getWalker: {
    ...walkerRouteFields,
    method: 'GET',
    path: '/v1/staff/walkers/:id',
    summary: "A walker's account, balance and sync state",
    response: walkerDetailSchema,
  },
  listStepDays: {
    ...walkerRouteFields,
    method: 'GET',
    path: '/v1/staff/walkers/:id/steps',
    summary:
      'Every day, up to today, of the month that contains `month`, newest first',
    query: z.object({month: dateSchema}),
    response: z.object({days: z.array(stepDaySchema)}),
  },
  listLedgerEntries: {
    ...walkerRouteFields,
    method: 'GET',
    path: '/v1/staff/walkers/:id/ledger',
    summary: "A page of a walker's ledger, newest first",
    query: ledgerQuerySchema,
    response: ledgerPageSchema,
  },
  correctSteps: {
    ...walkerRouteFields,
    method: 'POST',
    path: '/v1/staff/walkers/:id/corrections',
    summary:
      "Set a day's steps, pin it against syncs and settle its points. Idempotent on `id`",
    body: correctionSchema,
    response: correctionResultSchema,
  },
  adjustPoints: {
    ...walkerRouteFields,
    method: 'POST',
    path: '/v1/staff/walkers/:id/adjustments',
    summary:
      'Add or remove points, with a reason that the walker sees. Idempotent on `id`',
    body: adjustmentSchema,
    response: adjustmentResultSchema,
  },
  setRankingExclusion: {
    ...walkerRouteFields,
    method: 'PUT',
    path: '/v1/staff/walkers/:id/ranking-exclusion',
    summary: 'Exclude a walker from the rankings, or include them again',
    body: z.object({isExcluded: z.boolean()}),
    response: emptyResponseSchema,
  },
  suspendWalker: {
    ...walkerRouteFields,
    method: 'PUT',
    path: '/v1/staff/walkers/:id/suspension',
    summary: 'Suspend an account, with a reason that only staff see',
    body: suspensionSchema,
    response: emptyResponseSchema,
  },
  reinstateWalker: {
    ...walkerRouteFields,
    method: 'DELETE',
    path: '/v1/staff/walkers/:id/suspension',
    summary: 'End a suspension',
    response: emptyResponseSchema,
  },
});
