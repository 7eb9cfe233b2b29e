import {dateSchema} from '@michikusa/core/contract/fields';
import {syncedDaySchema} from '@michikusa/core/contract/steps';
import {z} from 'zod';
import {createTolerantArraySchema} from './tolerantArray';

const queuedRecordSchema = syncedDaySchema.extend({
  kind: z.literal('steps'),
  id: z.string(),
  walkerId: z.string(),
  /** Why the server refused the record. A refused record is shown and not sent again. */
  refusal: z.string().optional(),
});
export type QueuedRecord = z.infer<typeof queuedRecordSchema>;

const stepCursorSchema = z.object({
  walkerId: z.string(),
  lastQueuedDate: dateSchema,
});
export type StepCursor = z.infer<typeof stepCursorSchema>;

export const syncQueueStateSchema = z.object({
  records: createTolerantArraySchema(queuedRecordSchema),
  /** One per account that has used this phone. */
  stepCursors: createTolerantArraySchema(stepCursorSchema),
});
