import {z} from 'zod';
import {
  deliverySchema,
  drawSummarySchema,
  PRIZE_STATUSES,
  prizeSchema,
} from '../draws';
import {
  createLineSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
} from '../fields';
import {ENTRY_RESULTS, REWARD_STATUSES} from '../rewards';
import {defineRoutes, STAFF_ROLES} from '../route';
import {createListQuerySchema, createPageSchema} from './lists';
import {ADMINISTRATOR_ROLES, HELP_DESK_ROLES} from './roles';

const MAX_PRIZES_PER_DISPATCH = 1000;

const drawListItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(REWARD_STATUSES),
  drawAt: z.string(),
  winnerCount: z.int(),
  entrantCount: z.int(),
  ticketCount: z.int(),
  seedHash: z.string(),
});
export type DrawListItem = z.infer<typeof drawListItemSchema>;

const drawDetailSchema = drawListItemSchema.extend({
  /** Null until the draw has run. */
  summary: drawSummarySchema.nullable(),
});
export type DrawDetail = z.infer<typeof drawDetailSchema>;

// `priority` puts what waits for staff first, here and in the list of prizes.
const drawQuerySchema = createListQuerySchema(
  ['priority', 'drawAt', 'title', 'entrantCount'],
  'asc',
).extend({status: z.enum(REWARD_STATUSES).optional()});
export type DrawQuery = z.infer<typeof drawQuerySchema>;

const entrantSchema = z.object({
  /** The entry number. */
  id: z.int(),
  tickets: z.int(),
  /** As of the draw once it has run, and as of now before that. */
  isEligible: z.boolean(),
  drawPosition: z.int().nullable(),
  result: z.enum(ENTRY_RESULTS),
  prizeStatus: z.enum(PRIZE_STATUSES).nullable(),
});
export type Entrant = z.infer<typeof entrantSchema>;

const entrantQuerySchema = createListQuerySchema(
  ['id', 'tickets', 'drawPosition'],
  'asc',
).extend({rewardId: idSchema});
export type EntrantQuery = z.infer<typeof entrantQuerySchema>;

export const cancellationSchema = z.object({reason: createLineSchema(200)});

const staffPrizeSchema = prizeSchema.extend({
  id: z.string(),
  entryNumber: z.int(),
  isNotified: z.boolean(),
  accountStatus: z.enum(['active', 'suspended', 'deleted']),
  hasAddress: z.boolean(),
});
export type StaffPrize = z.infer<typeof staffPrizeSchema>;

const prizeQuerySchema = createListQuerySchema(
  ['priority', 'title', 'entryNumber'],
  'asc',
).extend({
  rewardId: idSchema.optional(),
  status: z.enum(PRIZE_STATUSES).optional(),
});
export type PrizeQuery = z.infer<typeof prizeQuerySchema>;
export type PrizeFilter = Pick<PrizeQuery, 'q' | 'rewardId' | 'status'>;

export const dispatchSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_PRIZES_PER_DISPATCH),
  trackingNumber: createLineSchema(60, 0).nullish(),
});
export type Dispatch = z.infer<typeof dispatchSchema>;

export const staffDrawRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/draws',
    summary: 'Published rewards with their entrant and ticket counts',
    access: STAFF_ROLES,
    query: drawQuerySchema,
    response: createPageSchema(drawListItemSchema),
  },
  get: {
    method: 'GET',
    path: '/v1/staff/draws/:id',
    summary: "A reward's draw, before or after it has run",
    access: STAFF_ROLES,
    params: idParamsSchema,
    response: drawDetailSchema,
  },
  listEntrants: {
    method: 'GET',
    path: '/v1/staff/entrants',
    summary: "A reward's entrants by entry number, with no personal data",
    access: STAFF_ROLES,
    query: entrantQuerySchema,
    response: createPageSchema(entrantSchema),
  },
  run: {
    method: 'POST',
    path: '/v1/staff/draws/:id/run',
    summary:
      'Run the draw after entries close. Repeating it returns the first result',
    access: ADMINISTRATOR_ROLES,
    params: idParamsSchema,
    response: drawDetailSchema,
  },
  cancel: {
    method: 'POST',
    path: '/v1/staff/draws/:id/cancel',
    summary: 'Cancel an undrawn reward and return its tickets',
    access: ADMINISTRATOR_ROLES,
    params: idParamsSchema,
    body: cancellationSchema,
    response: drawDetailSchema,
  },
});

export const staffPrizeRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/prizes',
    summary: 'Prizes and their progress, with no personal data',
    access: HELP_DESK_ROLES,
    query: prizeQuerySchema,
    response: createPageSchema(staffPrizeSchema),
  },
  getAddress: {
    method: 'GET',
    path: '/v1/staff/prizes/:id/address',
    summary: "A prize's delivery address. Each request is audited",
    access: HELP_DESK_ROLES,
    params: idParamsSchema,
    response: deliverySchema,
  },
  exportCsv: {
    method: 'POST',
    path: '/v1/staff/prizes/export',
    summary:
      'The addresses of prizes awaiting dispatch, as CSV. Audits and locks each address',
    access: HELP_DESK_ROLES,
    body: prizeQuerySchema
      .pick({q: true, rewardId: true})
      .extend({language: languageSchema.default('ja')}),
  },
  dispatch: {
    method: 'POST',
    path: '/v1/staff/prizes/dispatch',
    summary:
      'Mark claimed prizes as dispatched. Repeating it keeps the first dispatch time',
    access: HELP_DESK_ROLES,
    body: dispatchSchema,
    response: emptyResponseSchema,
  },
  release: {
    method: 'POST',
    path: '/v1/staff/prizes/:id/release',
    summary:
      "Record that a claimed prize was not sent. This unlocks its address, or passes a deleted account's prize on",
    access: HELP_DESK_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
});
