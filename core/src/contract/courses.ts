import {z} from 'zod';
import {
  checkpointsSchema,
  MAX_CHECKPOINTS,
  polylinesSchema,
} from './courseContent';
import {
  coordinateSchema,
  emptyResponseSchema,
  idParamsSchema,
  timestampSchema,
} from './fields';
import {defineRoutes} from './route';

/** A position is checked against its target and never stored. */
export const reportedFixSchema = coordinateSchema.extend({
  accuracyM: z.number(),
  isSimulated: z.boolean(),
});

const courseBaseSchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  lengthM: z.int(),
  points: z.int(),
  isRecommended: z.boolean(),
  /** The course has earned its points in this fiscal year, so walking it again earns nothing. */
  hasEarned: z.boolean(),
});

const courseSummarySchema = courseBaseSchema.extend({
  areaId: z.string().nullable(),
  isStepFree: z.boolean(),
  /** The first checkpoint. */
  start: coordinateSchema.nullable(),
});
export type CourseSummary = z.infer<typeof courseSummarySchema>;

const courseSchema = courseSummarySchema.extend({
  description: z.string(),
  polylines: polylinesSchema,
  checkpoints: checkpointsSchema,
});
export type Course = z.infer<typeof courseSchema>;

export const courseRunSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  state: z.enum(['active', 'completed', 'abandoned']),
  startedAt: z.string(),
  /** As they were at the start. */
  checkpoints: checkpointsSchema,
  passedIndexes: z.array(z.int()),
  /** What completing this run earned. */
  pointsAwarded: z.int(),
});

const runReplySchema = z.object({
  run: courseRunSchema,
  /** Lets a phone whose clock is wrong time its checkpoints by the server's. */
  serverTime: z.string(),
});
export type RunReply = z.infer<typeof runReplySchema>;

export const checkpointPassSchema = reportedFixSchema.extend({
  checkpointIndex: z.int().min(0),
  passedAt: timestampSchema,
});
export type CheckpointPass = z.infer<typeof checkpointPassSchema>;

const PASS_STATUSES = [
  'accepted',
  'unknownCheckpoint',
  'outsideRun',
  'unusableFix',
  'tooFar',
] as const;
export type PassStatus = (typeof PASS_STATUSES)[number];

const passReplySchema = runReplySchema.extend({
  /** One per submitted pass, in the submitted order. */
  statuses: z.array(z.enum(PASS_STATUSES)),
});
export type PassReply = z.infer<typeof passReplySchema>;

/** While there is a `run`, `lengthM` is the run's own; so is `points` while it is active. */
const virtualCourseSummarySchema = courseBaseSchema.extend({
  /** The active run, or else the last completed one. */
  run: z
    .object({
      id: z.string(),
      state: z.enum(['active', 'completed']),
      joinedOn: z.string(),
      /** Not capped at the length. */
      progressM: z.int(),
      pointsAwarded: z.int(),
    })
    .nullable(),
});
export type VirtualCourseSummary = z.infer<typeof virtualCourseSummarySchema>;

const virtualCourseSchema = virtualCourseSummarySchema.extend({
  description: z.string(),
  /** False once the city has withdrawn the course. */
  isJoinable: z.boolean(),
  /** A milestone's description and picture are withheld until it is reached. */
  milestones: z.array(
    z.object({
      atM: z.int(),
      title: z.string(),
      isReached: z.boolean(),
      description: z.string(),
      imageUrl: z.string().nullable(),
    }),
  ),
});
export type VirtualCourse = z.infer<typeof virtualCourseSchema>;

export const courseRoutes = defineRoutes({
  listCourses: {
    method: 'GET',
    path: '/v1/courses',
    summary: 'Published real courses, recommended ones first, then by length',
    access: 'walker',
    response: z.object({courses: z.array(courseSummarySchema)}),
  },
  getCourse: {
    method: 'GET',
    path: '/v1/courses/:id',
    summary: 'A real course with its route and checkpoints',
    access: 'walker',
    params: idParamsSchema,
    response: courseSchema,
  },
  startRun: {
    method: 'POST',
    path: '/v1/courses/:id/runs',
    summary:
      "Start a real course, or resume the walker's run of it. Any other active real run is abandoned",
    access: 'walker',
    params: idParamsSchema,
    response: runReplySchema,
  },
  reportPasses: {
    method: 'POST',
    path: '/v1/course-runs/:id/passes',
    summary:
      'Report passed checkpoints, in any order and however late. The last one completes the run. Safe to repeat',
    access: 'walker',
    params: idParamsSchema,
    body: z.object({
      passes: z.array(checkpointPassSchema).min(1).max(MAX_CHECKPOINTS),
    }),
    response: passReplySchema,
  },
  abandonRun: {
    method: 'DELETE',
    path: '/v1/course-runs/:id',
    summary:
      'Give up a real course or leave a virtual one. Has no effect on a run that has ended',
    access: 'walker',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  listVirtualCourses: {
    method: 'GET',
    path: '/v1/virtual-courses',
    summary: "Virtual courses with the walker's progress, joined ones first",
    access: 'walker',
    response: z.object({courses: z.array(virtualCourseSummarySchema)}),
  },
  getVirtualCourse: {
    method: 'GET',
    path: '/v1/virtual-courses/:id',
    summary: "A virtual course with its milestones and the walker's progress",
    access: 'walker',
    params: idParamsSchema,
    response: virtualCourseSchema,
  },
  joinVirtualCourse: {
    method: 'POST',
    path: '/v1/virtual-courses/:id/runs',
    summary:
      'Join a virtual course. Steps count from the start of today. Has no effect while joined',
    access: 'walker',
    params: idParamsSchema,
    response: virtualCourseSchema,
  },
});
