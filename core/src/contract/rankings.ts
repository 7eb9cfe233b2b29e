import {z} from 'zod';
import {GROUP_KINDS, type GroupKind} from '../rules/groups';
import {RANKING_PERIODS} from '../rules/rankings';
import {emptyResponseSchema, idSchema} from './fields';
import {defineRoutes} from './route';

export const WALKER_SCOPES = ['overall', 'ageBand', 'area'] as const;
export type WalkerScope = (typeof WALKER_SCOPES)[number];

export const RANKING_SCOPES = [...WALKER_SCOPES, ...GROUP_KINDS] as const;
export type RankingScope = (typeof RANKING_SCOPES)[number];

export function isGroupScope(scope: RankingScope): scope is GroupKind {
  return GROUP_KINDS.some(kind => kind === scope);
}

export const periodQuerySchema = z.object({
  period: z.enum(RANKING_PERIODS).default('week'),
});

export const rankingQuerySchema = periodQuerySchema.extend({
  scope: z.enum(RANKING_SCOPES).default('overall'),
});
export type RankingQuery = z.infer<typeof rankingQuerySchema>;

export const rankedPeriodSchema = z.object({
  firstDate: z.string(),
  lastDate: z.string(),
  /** Null until the period's first hourly run. */
  computedAt: z.string().nullable(),
});
export type RankedPeriod = z.infer<typeof rankedPeriodSchema>;

export const rankingEntrySchema = z.object({
  /** The walker's or the group's. `id` and `name` are null for a walker who appears unnamed. */
  id: z.string().nullable(),
  name: z.string().nullable(),
  rank: z.int(),
  /** For a group or company, the average of its members with steps. */
  steps: z.int(),
  isOwn: z.boolean(),
  groupTotals: z.object({steps: z.int(), walkerCount: z.int()}).optional(),
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const ownEntrySchema = rankingEntrySchema.extend({
  /** The steps that would draw level with the next place up. Null at rank 1. */
  stepsToNextRank: z.int().nullable(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;

export const rankingSchema = rankedPeriodSchema.extend({
  /** The age band and area whose lists the walker sees. */
  ageBand: z.int(),
  areaId: z.string(),
  /** Staff have taken the walker out of the rankings. */
  isExcluded: z.boolean(),
  rankedCount: z.int(),
  entries: z.array(rankingEntrySchema),
  /** The walker's own entry, or one for each of their ranked groups. */
  ownEntries: z.array(ownEntrySchema),
});
export type Ranking = z.infer<typeof rankingSchema>;

export const nameReportSchema = z.object({
  subject: z.enum(['walker', 'group']),
  id: idSchema,
});
export type NameReport = z.infer<typeof nameReportSchema>;

export const rankingRoutes = defineRoutes({
  getRanking: {
    method: 'GET',
    path: '/v1/rankings',
    summary: "The top 100 and the walker's own rank, as of the last hourly run",
    access: 'walker',
    query: rankingQuerySchema,
    response: rankingSchema,
  },
  reportName: {
    method: 'POST',
    path: '/v1/name-reports',
    summary:
      "Ask staff to review a nickname or a group's name. A repeat has no further effect",
    access: 'walker',
    body: nameReportSchema,
    response: emptyResponseSchema,
  },
});
