import {z} from 'zod';
import {createParagraphSchema, timestampSchema} from '../fields';
import {REWARD_STATUSES} from '../rewards';
import {
  defineContentRoutes,
  imageField,
  publicationInputSchema,
  publicationQuerySchema,
  publicationRecordSchema,
} from './content';

const MAX_WINNER_COUNT = 10_000;

export const rewardInputSchema = publicationInputSchema.safeExtend({
  description: createParagraphSchema(2000),
  ...imageField,
  drawAt: timestampSchema,
  winnerCount: z.int().min(1).max(MAX_WINNER_COUNT),
});
export type RewardInput = z.infer<typeof rewardInputSchema>;

const rewardSummarySchema = publicationRecordSchema.extend({
  drawAt: z.string(),
  winnerCount: z.int(),
  drawStatus: z.enum(REWARD_STATUSES),
});

const rewardDetailSchema = rewardSummarySchema.extend({
  description: z.string(),
  ...imageField,
});
export type RewardDetail = z.infer<typeof rewardDetailSchema>;

export const staffRewardRoutes = defineContentRoutes('rewards', {
  input: rewardInputSchema,
  detail: rewardDetailSchema,
  summary: rewardSummarySchema,
  query: publicationQuerySchema,
});
