import {z} from 'zod';
import {
  createLineSchema,
  fiscalYearSchema,
  idSchema,
  languageSchema,
  MAX_AMOUNT,
} from '../fields';
import {defineRoutes} from '../route';
import {hasUniqueValues} from './fields';
import {ADMINISTRATOR_ROLES} from './roles';

const MAX_POINTS_PER_YEN = 1000;
const MAX_YEN = 2_000_000_000;
const MAX_TARGET_COUNT = 5000;

const targetYenSchema = z.int().min(1).max(MAX_YEN);

export const planInputSchema = z.object({
  /** 0 for a plan that has never been saved. */
  version: z.int().min(0).max(MAX_AMOUNT),
  pointsPerYen: z.int().min(1).max(MAX_POINTS_PER_YEN),
  budgetYen: z.int().min(0).max(MAX_YEN),
  defaultTargetYen: targetYenSchema.nullable(),
  /** A school that is omitted, or whose `targetYen` is null, has `defaultTargetYen`. */
  targets: z
    .array(
      z.object({schoolId: idSchema, targetYen: targetYenSchema.nullable()}),
    )
    .max(MAX_TARGET_COUNT)
    .refine(
      targets => hasUniqueValues(targets.map(target => target.schoolId)),
      'schoolId must be unique',
    ),
});
export type PlanInput = z.infer<typeof planInputSchema>;

const termsFields = {pointsPerYen: z.int(), budgetYen: z.int().nullable()};

const planSchema = z.object({
  ...termsFields,
  version: z.int(),
  defaultTargetYen: z.int().nullable(),
  /** One per school that is active or has its own target. */
  targets: z.array(
    z.object({
      schoolId: z.string(),
      schoolName: z.string(),
      targetYen: z.int().nullable(),
    }),
  ),
});
export type Plan = z.infer<typeof planSchema>;

/** A year is `closing` from midnight on 1 April until the expiry job finishes, and then `ready` for approval. */
const statusSchema = z.enum([
  'upcoming',
  'open',
  'closing',
  'ready',
  'approved',
]);
export type SettlementStatus = z.infer<typeof statusSchema>;

const settlementLineSchema = z.object({
  schoolId: z.string(),
  schoolCode: z.string().nullable(),
  schoolName: z.string(),
  isActive: z.boolean(),
  /** Donated to the school by name, including `standingPoints`. */
  points: z.int(),
  /** From standing donations, made or still to be made by the expiry job. */
  standingPoints: z.int(),
  supporterCount: z.int(),
  targetYen: z.int().nullable(),
  yen: z.int(),
});
export type SettlementLine = z.infer<typeof settlementLineSchema>;

const settlementFiguresSchema = z.object({
  ...termsFields,
  fiscalYear: z.int(),
  /** Includes `undesignatedPoints` and `standingPoints`. */
  totalPoints: z.int(),
  /** Donated with no school. */
  undesignatedPoints: z.int(),
  standingPoints: z.int(),
  /** Expired, or still to be expired by the expiry job. */
  expiringPoints: z.int(),
  uncappedYen: z.int(),
  totalYen: z.int(),
  lines: z.array(settlementLineSchema),
});
export type SettlementFigures = z.infer<typeof settlementFiguresSchema>;

const settlementSchema = settlementFiguresSchema.extend({
  status: statusSchema,
  /** Identifies these figures. Approval sends it back. */
  previewHash: z.string(),
  approval: z
    .object({approvedAt: z.string(), staffName: z.string()})
    .nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

/** No amount here is capped by the budget. */
const forecastSchema = z.object({
  ...termsFields,
  donatedPoints: z.int(),
  donatedYen: z.int(),
  /** Adds the current balances of walkers with a standing donation. */
  committedYen: z.int(),
  /** Adds every current balance. */
  potentialYen: z.int(),
  /** `committedYen` extended to 31 March at the same daily rate. */
  projectedYen: z.int(),
  /** Cumulative donations at the end of each month so far; `month` is its first date. */
  months: z.array(z.object({month: z.string(), yen: z.int()})),
});
export type Forecast = z.infer<typeof forecastSchema>;

const yearRoute = {
  access: ADMINISTRATOR_ROLES,
  params: z.object({fiscalYear: fiscalYearSchema}),
};

export const settlementRoutes = defineRoutes({
  listYears: {
    method: 'GET',
    path: '/v1/staff/settlements',
    summary: 'Every fiscal year from the first to the next, newest first',
    access: ADMINISTRATOR_ROLES,
    response: z.object({
      years: z.array(z.object({fiscalYear: z.int(), status: statusSchema})),
    }),
  },
  getPlan: {
    ...yearRoute,
    method: 'GET',
    path: '/v1/staff/settlements/:fiscalYear/plan',
    summary: "A fiscal year's rate, budget and targets",
    response: planSchema,
  },
  savePlan: {
    ...yearRoute,
    method: 'PUT',
    path: '/v1/staff/settlements/:fiscalYear/plan',
    summary: 'Replace the rate, budget and targets of an unapproved year',
    body: planInputSchema,
    response: planSchema,
  },
  getForecast: {
    ...yearRoute,
    method: 'GET',
    path: '/v1/staff/settlements/:fiscalYear/forecast',
    summary: "A fiscal year's donations so far and their projection",
    response: forecastSchema,
  },
  getSettlement: {
    ...yearRoute,
    method: 'GET',
    path: '/v1/staff/settlements/:fiscalYear',
    summary:
      'The approved settlement, or a preview as if the year ended now. Changes nothing',
    response: settlementSchema,
  },
  approveSettlement: {
    ...yearRoute,
    method: 'POST',
    path: '/v1/staff/settlements/:fiscalYear/approval',
    summary: 'Approve and freeze the figures that `previewHash` identifies',
    body: z.object({previewHash: createLineSchema(64)}),
    response: settlementSchema,
  },
  exportCsv: {
    ...yearRoute,
    method: 'GET',
    path: '/v1/staff/settlements/:fiscalYear/csv',
    summary: 'The settlement or its preview as CSV, one row per school',
    query: z.object({language: languageSchema.default('ja')}),
  },
});
