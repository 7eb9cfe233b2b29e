import {z} from 'zod';
import {MAX_SYNC_DAYS} from '../rules/steps';
import {dateSchema} from './fields';
import {defineRoutes} from './route';

export const STEP_SOURCE_NAMES = [
  'healthKit',
  'healthConnect',
  'motionSensor',
] as const;
export type StepSourceName = (typeof STEP_SOURCE_NAMES)[number];

export const syncedDaySchema = z.object({
  date: dateSchema,
  steps: z.int().min(0),
  source: z.enum(STEP_SOURCE_NAMES).optional(),
});
export type SyncedDay = z.infer<typeof syncedDaySchema>;

export const DAY_STATUSES = ['accepted', 'futureDate', 'tooManySteps'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const stepSyncResultSchema = z.object({
  balance: z.int(),
  pointsAwarded: z.int(),
  /** One result per submitted day, in the submitted order. */
  days: z.array(z.object({date: z.string(), status: z.enum(DAY_STATUSES)})),
});
export type StepSyncResult = z.infer<typeof stepSyncResultSchema>;

export const stepRoutes = defineRoutes({
  syncSteps: {
    method: 'POST',
    path: '/v1/steps',
    summary:
      'Store daily totals and award their points. Safe to repeat; a stored total never falls',
    access: 'walker',
    body: z.object({days: z.array(syncedDaySchema).max(MAX_SYNC_DAYS)}),
    response: stepSyncResultSchema,
  },
});
