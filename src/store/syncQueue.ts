import {dateSchema} from '@michikusa/core/contract/fields';
import {syncedDaySchema} from '@michikusa/core/contract/steps';
import {weightEditSchema} from '@michikusa/core/contract/weight';
import {z} from 'zod';
import {createTolerantArraySchema} from './tolerantArray';

const refusalSchema = z.enum([
  'futureDate',
  'tooManySteps',
  'superseded',
  'invalidRecord',
]);
export type Refusal = z.infer<typeof refusalSchema>;

const recordFields = {
  id: z.string(),
  walkerId: z.string(),
  /** Why the server refused the record. A refused record is shown and not sent again. */
  refusal: refusalSchema.optional(),
};

const queuedStepsSchema = syncedDaySchema.extend({
  ...recordFields,
  kind: z.literal('steps'),
  /** Recent days are read again, so a dismissed refusal is remembered or it would return. */
  isDismissed: z.boolean().optional(),
});
export type QueuedSteps = z.infer<typeof queuedStepsSchema>;

const queuedWeightSchema = weightEditSchema.omit({ageMs: true}).extend({
  ...recordFields,
  kind: z.literal('weight'),
  /** By the phone's clock. */
  editedAtMs: z.int(),
});
export type QueuedWeight = z.infer<typeof queuedWeightSchema>;

export type QueuedRecord = QueuedSteps | QueuedWeight;

const stepCursorSchema = z.object({
  walkerId: z.string(),
  /** Days up to this one belong to the account, and are never sent for another. */
  lastQueuedDate: dateSchema,
  /** The latest day that the server accepted. The next read starts there. */
  lastAcceptedDate: dateSchema.optional(),
});
export type StepCursor = z.infer<typeof stepCursorSchema>;

export const syncQueueStateSchema = z.object({
  records: createTolerantArraySchema(
    z.discriminatedUnion('kind', [queuedStepsSchema, queuedWeightSchema]),
  ),
  /** One per account that has used this phone. */
  stepCursors: createTolerantArraySchema(stepCursorSchema),
  /** Numbers this phone's weight edits. Null starts a counter with a new id. */
  editCounter: weightEditSchema
    .pick({counterId: true, sequence: true})
    .nullable()
    .catch(null),
  /** When the server last accepted a record. */
  lastSync: z
    .object({walkerId: z.string(), confirmedAt: z.iso.datetime()})
    .nullable()
    .catch(null),
});
export type SyncQueueState = z.infer<typeof syncQueueStateSchema>;
