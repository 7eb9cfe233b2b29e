import {z} from 'zod';
import {MIN_SPOT_POINTS} from '../../rules/awards';
import {normalizeCode} from '../../rules/typedText';
import {checkpointSchema, radiusSchema} from '../courseContent';
import {
  coordinateSchema,
  createLineSchema,
  createParagraphSchema,
  idSchema,
  timestampSchema,
} from '../fields';
import {
  createPointsSchema,
  defineContentRoutes,
  imageField,
  publicationInputSchema,
  publicationQuerySchema,
  publicationRecordSchema,
} from './content';
import {createOptionalSchema, describeRule, hasUniqueIds} from './fields';

export const MAX_RALLY_SPOTS = 500;

const spotInputSchema = checkpointSchema.extend({
  id: idSchema.nullable(),
  description: createParagraphSchema(1000, 0),
  points: createPointsSchema(MIN_SPOT_POINTS),
});
export type SpotInput = z.infer<typeof spotInputSchema>;

const placeSchema = coordinateSchema.extend({radiusM: radiusSchema}).nullable();

export const eventInputSchema = publicationInputSchema
  .safeExtend({
    body: createParagraphSchema(10_000),
    ...imageField,
    isRally: z.boolean(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    points: createPointsSchema(0),
    venueName: createOptionalSchema(createLineSchema(100)),
    /** `place` and `joinCode` are dropped for a rally, and `spots` for any other event. */
    place: placeSchema,
    joinCode: createOptionalSchema(
      createLineSchema(40).overwrite(normalizeCode).min(4).max(20),
    ),
    spots: z.array(spotInputSchema).max(MAX_RALLY_SPOTS).refine(hasUniqueIds),
  })
  .refine(
    event => Date.parse(event.endsAt) > Date.parse(event.startsAt),
    describeRule('endsBeforeStart', 'endsAt'),
  )
  .refine(
    event =>
      event.isRally ||
      event.points === 0 ||
      event.place !== null ||
      event.joinCode !== null,
    describeRule('placeOrCodeRequired', 'joinCode'),
  )
  .refine(
    event =>
      !event.isRally || event.status === 'draft' || event.spots.length > 0,
    describeRule('spotsRequired', 'spots'),
  );
export type EventInput = z.infer<typeof eventInputSchema>;

const eventSummarySchema = publicationRecordSchema.extend({
  isRally: z.boolean(),
  startsAt: z.string(),
  endsAt: z.string(),
  points: z.int(),
});

const eventDetailSchema = eventSummarySchema.extend({
  body: z.string(),
  ...imageField,
  venueName: z.string().nullable(),
  place: placeSchema,
  joinCode: z.string().nullable(),
  spots: z.array(spotInputSchema),
});

export const staffEventRoutes = defineContentRoutes('events', {
  input: eventInputSchema,
  detail: eventDetailSchema,
  summary: eventSummarySchema,
  query: publicationQuerySchema,
});
