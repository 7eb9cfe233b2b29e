import {z} from 'zod';
import {MIN_COURSE_POINTS} from '../../rules/awards';
import {
  checkpointsSchema,
  MAX_COURSE_LENGTH_M,
  milestonesSchema,
  polylinesSchema,
} from '../courseContent';
import {createParagraphSchema, idSchema} from '../fields';
import {
  createPointsSchema,
  defineContentRoutes,
  imageField,
  publicationInputSchema,
  publicationQuerySchema,
  publicationRecordSchema,
} from './content';
import {describeRule} from './fields';

const sharedFields = {
  description: createParagraphSchema(2000, 0),
  ...imageField,
  isRecommended: z.boolean(),
};
const realFields = {
  areaId: idSchema.nullable(),
  isStepFree: z.boolean(),
  polylines: polylinesSchema,
  checkpoints: checkpointsSchema,
};
const virtualFields = {milestones: milestonesSchema};

const courseInputSchema = publicationInputSchema.safeExtend({
  ...sharedFields,
  lengthM: z.int().min(1).max(MAX_COURSE_LENGTH_M),
  points: createPointsSchema(MIN_COURSE_POINTS),
});

export const realCourseInputSchema = courseInputSchema
  .safeExtend(realFields)
  .refine(
    course => course.status === 'draft' || course.checkpoints.length > 0,
    describeRule('checkpointsRequired', 'checkpoints'),
  );
export type RealCourseInput = z.infer<typeof realCourseInputSchema>;

export const virtualCourseInputSchema = courseInputSchema
  .safeExtend(virtualFields)
  .refine(
    course => course.milestones.every(({atM}) => atM <= course.lengthM),
    describeRule('milestoneBeyondGoal', 'milestones'),
  );
export type VirtualCourseInput = z.infer<typeof virtualCourseInputSchema>;

const courseSummarySchema = publicationRecordSchema.extend({
  lengthM: z.int(),
  points: z.int(),
});

export const staffRealCourseRoutes = defineContentRoutes('courses', {
  input: realCourseInputSchema,
  detail: courseSummarySchema.extend({...sharedFields, ...realFields}),
  summary: courseSummarySchema,
  query: publicationQuerySchema,
});

export const staffVirtualCourseRoutes = defineContentRoutes('virtual-courses', {
  input: virtualCourseInputSchema,
  detail: courseSummarySchema.extend({...sharedFields, ...virtualFields}),
  summary: courseSummarySchema,
  query: publicationQuerySchema,
});
