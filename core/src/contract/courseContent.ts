import {z} from 'zod';
import {
  coordinateSchema,
  createLineSchema,
  createParagraphSchema,
  idSchema,
} from './fields';

export const MAX_COURSE_LENGTH_M = 5_000_000;
export const MAX_POLYLINES = 100;
const MAX_POLYLINE_POINTS = 5000;
export const MAX_CHECKPOINTS = 50;
const MAX_MILESTONES = 100;

export const radiusSchema = z.int().min(10).max(1000);

/** The format of `courses.polylines`. */
export const polylinesSchema = z
  .array(z.array(coordinateSchema).min(2).max(MAX_POLYLINE_POINTS))
  .max(MAX_POLYLINES);

export const checkpointSchema = coordinateSchema.extend({
  name: createLineSchema(100),
  radiusM: radiusSchema,
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** The format of `courses.checkpoints` and `course_runs.checkpoints`. */
export const checkpointsSchema = z.array(checkpointSchema).max(MAX_CHECKPOINTS);

const milestoneSchema = z.object({
  atM: z.int().min(0).max(MAX_COURSE_LENGTH_M),
  title: createLineSchema(100),
  description: createParagraphSchema(500, 0),
  imageId: idSchema.nullable(),
});

/** The format of `courses.milestones`. */
export const milestonesSchema = z.array(milestoneSchema).max(MAX_MILESTONES);
