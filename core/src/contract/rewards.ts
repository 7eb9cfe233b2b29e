import {z} from 'zod';
import {DRAW_ELIGIBILITIES} from '../rules/eligibility';
import {amountSchema, idParamsSchema, idSchema} from './fields';
import {defineRoutes} from './route';

export const REWARD_STATUSES = [
  'open',
  'closed',
  'drawn',
  'cancelled',
] as const;
export type RewardStatus = (typeof REWARD_STATUSES)[number];

export const ENTRY_RESULTS = ['pending', 'won', 'lost', 'refunded'] as const;
export type EntryResult = (typeof ENTRY_RESULTS)[number];

export const rewardSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable(),
  drawAt: z.string(),
  winnerCount: z.int(),
  status: z.enum(REWARD_STATUSES),
  /** SHA-256 of the draw's secret seed, in hexadecimal. */
  seedHash: z.string(),
  eligibility: z.enum(DRAW_ELIGIBILITIES),
  /** All of the walker's entries in one reward share one entry number. */
  entry: z
    .object({
      entryNumber: z.int(),
      tickets: z.int(),
      result: z.enum(ENTRY_RESULTS),
    })
    .nullable(),
});
export type Reward = z.infer<typeof rewardSchema>;

export const entryRequestSchema = z.object({
  /** Generated on the phone and reused on every retry. */
  id: idSchema,
  rewardId: idSchema,
  tickets: amountSchema,
  /** Required where the birth year gives exactly the minimum age. */
  isAgeConfirmed: z.boolean().default(false),
});
export type EntryRequest = z.infer<typeof entryRequestSchema>;

export const entryReceiptSchema = entryRequestSchema.extend({
  entryNumber: z.int(),
  ticketsRemaining: z.int(),
});
export type EntryReceipt = z.infer<typeof entryReceiptSchema>;

const rewardListSchema = z.object({rewards: z.array(rewardSchema)});

export const rewardRoutes = defineRoutes({
  listRewards: {
    method: 'GET',
    path: '/v1/rewards',
    summary: 'Open rewards by draw date, then recently closed ones',
    access: 'walker',
    response: rewardListSchema,
  },
  getReward: {
    method: 'GET',
    path: '/v1/rewards/:id',
    summary: "A reward with the walker's eligibility and entry",
    access: 'walker',
    params: idParamsSchema,
    response: rewardSchema,
  },
  listEnteredRewards: {
    method: 'GET',
    path: '/v1/entries',
    summary: 'Every reward that the walker has entered, latest draw first',
    access: 'walker',
    response: rewardListSchema,
  },
  createEntry: {
    method: 'POST',
    path: '/v1/entries',
    summary:
      'Enter tickets in a draw. Repeating an `id` returns the first reply and has no further effect',
    access: 'walker',
    body: entryRequestSchema,
    response: entryReceiptSchema,
  },
});
