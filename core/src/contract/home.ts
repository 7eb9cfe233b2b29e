import {z} from 'zod';
import {pointSummarySchema} from './points';
import {defineRoutes} from './route';

const activitySchema = z.object({
  steps: z.int(),
  distanceM: z.int(),
  kcal: z.int(),
});

export const homeSchema = pointSummarySchema.extend({
  /** Today by the server's clock. */
  date: z.string(),
  nickname: z.string(),
  dailyGoal: z.int(),
  heightCm: z.number(),
  latestWeightKg: z.number().nullable(),
  today: activitySchema.extend({
    thresholdsAwarded: z.array(z.int()),
    isCorrected: z.boolean(),
  }),
  month: activitySchema,
  unreadNoticeCount: z.int(),
});
export type Home = z.infer<typeof homeSchema>;

export const homeRoutes = defineRoutes({
  getHome: {
    method: 'GET',
    path: '/v1/home',
    summary: "The walker's figures for the Home screen",
    access: 'walker',
    response: homeSchema,
  },
});
