import {z} from 'zod';
import {normalizeCode} from '../rules/typedText';
import {reportedFixSchema} from './courses';
import {coordinateSchema, createLineSchema, idParamsSchema} from './fields';
import {defineRoutes} from './route';

export const EVENT_STATUSES = ['running', 'upcoming', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

const placeSchema = coordinateSchema.extend({radiusM: z.int()});

const eventSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.string().nullable(),
  isRally: z.boolean(),
  status: z.enum(EVENT_STATUSES),
  startsAt: z.string(),
  endsAt: z.string(),
  /** For joining, or for a rally's last stamp. */
  points: z.int(),
  venueName: z.string().nullable(),
  /** Set once the walker has joined the event or completed the rally. */
  participation: z.object({points: z.int()}).nullable(),
  spotCount: z.int(),
  stampCount: z.int(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const rallySpotSchema = placeSchema.extend({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  points: z.int(),
  /** The date of the walker's latest stamp, in any fiscal year. */
  stampedOn: z.string().nullable(),
  /** The spot has earned its points in this fiscal year. */
  hasEarned: z.boolean(),
});
export type RallySpot = z.infer<typeof rallySpotSchema>;

const cityEventSchema = eventSummarySchema.extend({
  body: z.string(),
  /** Where walkers can check in. */
  place: placeSchema.nullable(),
  hasCode: z.boolean(),
  spots: z.array(rallySpotSchema),
});
export type CityEvent = z.infer<typeof cityEventSchema>;

export const eventCodeRequestSchema = z.object({
  code: createLineSchema(60).overwrite(normalizeCode).min(1),
});

const joinResultSchema = z.object({
  /** 0 on a repeat. */
  pointsAwarded: z.int(),
});
export type JoinResult = z.infer<typeof joinResultSchema>;

const stampResultSchema = z.object({
  /** Both amounts are 0 on a repeat. */
  spotPointsAwarded: z.int(),
  rallyPointsAwarded: z.int(),
  remainingSpotCount: z.int(),
});
export type StampResult = z.infer<typeof stampResultSchema>;

export const eventRoutes = defineRoutes({
  listEvents: {
    method: 'GET',
    path: '/v1/events',
    summary: 'Events and stamp rallies: running, upcoming, then ended',
    access: 'walker',
    response: z.object({events: z.array(eventSummarySchema)}),
  },
  getEvent: {
    method: 'GET',
    path: '/v1/events/:id',
    summary: "An event, or a rally with its spots and the walker's stamps",
    access: 'walker',
    params: idParamsSchema,
    response: cityEventSchema,
  },
  joinByCheckIn: {
    method: 'POST',
    path: '/v1/events/:id/check-in',
    summary: 'Join a running event from within its radius. Safe to repeat',
    access: 'walker',
    params: idParamsSchema,
    body: reportedFixSchema,
    response: joinResultSchema,
  },
  joinByCode: {
    method: 'POST',
    path: '/v1/events/:id/code',
    summary:
      'Join a running event with the code given out there. Safe to repeat',
    access: 'walker',
    params: idParamsSchema,
    body: eventCodeRequestSchema,
    response: joinResultSchema,
  },
  stampSpot: {
    method: 'POST',
    path: '/v1/rally-spots/:id/stamp',
    summary:
      "Stamp a spot of a running rally from within its radius. The last stamp also earns the rally's points. Safe to repeat",
    access: 'walker',
    params: idParamsSchema,
    body: reportedFixSchema,
    response: stampResultSchema,
  },
});
