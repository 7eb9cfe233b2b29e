import {z} from 'zod';
import {countDaysBetween} from '../rules/calendar';
import {dateSchema} from './fields';
import {defineRoutes} from './route';
import {STEP_SOURCE_NAMES} from './steps';

export const MAX_HISTORY_DAYS = 200;

export const dateRangeSchema = z
  .object({firstDate: dateSchema, lastDate: dateSchema})
  .refine(
    ({firstDate, lastDate}) =>
      firstDate <= lastDate &&
      countDaysBetween(firstDate, lastDate) < MAX_HISTORY_DAYS,
    `firstDate to lastDate must span 1 to ${MAX_HISTORY_DAYS} days`,
  );
/** Both bounds are inclusive. */
export type DateRange = z.infer<typeof dateRangeSchema>;

const stepDaySchema = z.object({
  date: z.string(),
  steps: z.int(),
  source: z.enum(STEP_SOURCE_NAMES).nullable(),
  /** When a sync last raised the total. */
  syncedAt: z.string(),
  /** The step points that the ledger holds for this day. */
  points: z.int(),
  /** The sum of staff adjustments dated this day. */
  adjustedPoints: z.int(),
  correctionReason: z.string().nullable(),
});
export type StepDay = z.infer<typeof stepDaySchema>;

const stepHistorySchema = z.object({
  /** Oldest first. Days without a record are omitted. */
  days: z.array(stepDaySchema),
  /** The walker's oldest record, inside the range or not. */
  earliestDate: z.string().nullable(),
  dailyGoal: z.int(),
  heightCm: z.number(),
  latestWeightKg: z.number().nullable(),
});
export type StepHistory = z.infer<typeof stepHistorySchema>;

export const stepHistoryRoutes = defineRoutes({
  getStepHistory: {
    method: 'GET',
    path: '/v1/steps',
    summary: `Stored daily totals, for at most ${MAX_HISTORY_DAYS} days`,
    access: 'walker',
    query: dateRangeSchema,
    response: stepHistorySchema,
  },
});
