import {z} from 'zod';
import {MAX_WEIGHT_KG, MIN_WEIGHT_KG} from '../rules/body';
import {DAY_MS} from '../rules/calendar';
import {MAX_SYNC_DAYS} from '../rules/steps';
import {amountSchema, dateSchema, idSchema} from './fields';
import {defineRoutes} from './route';

export const MAX_LISTED_WEIGHT_ENTRIES = 400;
export const MAX_EDIT_AGE_MS = 3650 * DAY_MS;

export const weightKgSchema = z
  .number()
  .min(MIN_WEIGHT_KG)
  .max(MAX_WEIGHT_KG)
  .multipleOf(0.1);

/**
 * Edits are ordered without the phone's time of day, which can be wrong: those of
 * one `counterId` by `sequence`, and those of different counters by `ageMs`.
 */
export const weightEditSchema = z.object({
  date: dateSchema,
  /** Null deletes the entry. */
  weightKg: weightKgSchema.nullable(),
  /** A random id of the phone's edit counter. */
  counterId: idSchema,
  sequence: amountSchema,
  /** The time between the edit and this request. */
  ageMs: z.int().min(0).max(MAX_EDIT_AGE_MS),
});
export type WeightEdit = z.infer<typeof weightEditSchema>;

const weightEntrySchema = z.object({
  date: z.string(),
  weightKg: z.number(),
  bmi: z.number(),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

const weightListSchema = z.object({entries: z.array(weightEntrySchema)});

const editStatusSchema = z.enum(['accepted', 'futureDate', 'superseded']);
export type WeightEditStatus = z.infer<typeof editStatusSchema>;

export const weightRoutes = defineRoutes({
  listWeightEntries: {
    method: 'GET',
    path: '/v1/weight',
    summary: `The latest ${MAX_LISTED_WEIGHT_ENTRIES} weight entries, newest first`,
    access: 'walker',
    response: weightListSchema,
  },
  syncWeight: {
    method: 'POST',
    path: '/v1/weight',
    summary: 'Save or delete entries. Safe to repeat; the later edit wins',
    access: 'walker',
    body: z.object({
      edits: z
        .array(weightEditSchema)
        .max(MAX_SYNC_DAYS)
        .refine(
          edits => new Set(edits.map(edit => edit.date)).size === edits.length,
          'Each date may occur once',
        ),
    }),
    response: weightListSchema.extend({
      /** One status per submitted edit, in the submitted order. */
      statuses: z.array(editStatusSchema),
    }),
  },
});
