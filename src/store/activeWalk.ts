import {polylinesSchema} from '@michikusa/core/contract/courseContent';
import {
  checkpointPassSchema,
  courseRunSchema,
} from '@michikusa/core/contract/courses';
import {z} from 'zod';
import {createTolerantArraySchema} from './tolerantArray';

/** Holds all that a walk needs, so that it goes on without a network or a published course. */
const activeWalkSchema = z.object({
  /** The server's latest reply. */
  run: courseRunSchema,
  title: z.string(),
  polylines: polylinesSchema.catch([]),
  /** The server's clock minus the phone's. */
  clockOffsetMs: z.number().catch(0),
  unsentPasses: createTolerantArraySchema(checkpointPassSchema),
  endReason: z.enum(['gaveUp', 'timedOut']).nullable().catch(null),
});
export type ActiveWalk = z.infer<typeof activeWalkSchema>;

export const activeWalkStateSchema = z.object({
  walk: activeWalkSchema.nullable().catch(null),
});
