import {z} from 'zod';
import {
  createLineSchema,
  idParamsSchema,
  idSchema,
  MAX_AMOUNT,
  timestampSchema,
} from '../fields';
import {defineRoutes} from '../route';
import {describeRule, versionFieldSchema} from './fields';
import {createListQuerySchema, createPageSchema} from './lists';
import {PUBLISHING_ROLES} from './roles';

/** More than a year of step points, so a larger award is a typing error. */
const MAX_AWARD_POINTS = 10_000;

export const PUBLICATION_STATUSES = [
  'draft',
  'scheduled',
  'published',
] as const;
export type PublicationStatus = (typeof PUBLICATION_STATUSES)[number];
const statusSchema = z.enum(PUBLICATION_STATUSES);

export function createPointsSchema(minPoints: number) {
  return z.int().min(minPoints).max(MAX_AWARD_POINTS);
}

export const publicationInputSchema = z
  .object({
    title: createLineSchema(100),
    status: statusSchema,
    /** Read only when `status` is `scheduled`. The server's clock dates `published`. */
    publishAt: timestampSchema.nullable(),
  })
  .refine(
    input => input.status !== 'scheduled' || input.publishAt !== null,
    describeRule('required', 'publishAt'),
  );

export const imageField = {imageId: idSchema.nullable()};

export const contentRecordSchema = z.object({
  id: z.string(),
  version: z.int(),
  /** How many walkers' records depend on this one: reads, runs, answers, entries and so on. */
  usageCount: z.int(),
});
export type ContentRecord = z.infer<typeof contentRecordSchema>;

export const publicationRecordSchema = contentRecordSchema.extend({
  title: z.string(),
  status: statusSchema,
  publishAt: z.string().nullable(),
});
export type Publication = Pick<
  z.infer<typeof publicationRecordSchema>,
  'status' | 'publishAt'
>;

export const publicationQuerySchema = createListQuerySchema([
  'publishAt',
  'title',
]).extend({status: statusSchema.optional()});
export type PublicationQuery = z.infer<typeof publicationQuerySchema>;

interface ContentSchemas<Input, Detail, Summary, Query> {
  input: z.ZodType<Input>;
  detail: z.ZodType<Detail>;
  /** A row of the list. */
  summary: z.ZodType<Summary>;
  query: z.ZodType<Query>;
}

/** The five routes by which staff manage one kind of content, at `/v1/staff/<collection>`. */
export function defineContentRoutes<Input, Detail, Summary, Query>(
  collection: string,
  {
    input,
    detail,
    summary,
    query,
  }: ContentSchemas<Input, Detail, Summary, Query>,
) {
  const name = collection.replace('-', ' ');
  const collectionRoute = {
    path: `/v1/staff/${collection}`,
    access: PUBLISHING_ROLES,
  };
  const recordRoute = {
    path: `${collectionRoute.path}/:id`,
    access: PUBLISHING_ROLES,
    params: idParamsSchema,
    response: detail,
  };
  return defineRoutes({
    list: {
      ...collectionRoute,
      method: 'GET',
      summary: `List ${name}`,
      query,
      response: createPageSchema(summary),
    },
    create: {
      ...collectionRoute,
      method: 'POST',
      summary: `Add to ${name}`,
      body: input,
      response: detail,
    },
    get: {...recordRoute, method: 'GET', summary: `Read one of the ${name}`},
    update: {
      ...recordRoute,
      method: 'PUT',
      summary: `Replace one of the ${name}, if \`version\` is current`,
      body: input.and(versionFieldSchema),
    },
    delete: {
      ...recordRoute,
      method: 'DELETE',
      summary: `Delete one of the ${name}, unless walkers' records depend on it`,
      query: z.object({
        version: z.coerce.number<number>().int().min(1).max(MAX_AMOUNT),
      }),
    },
  });
}

export type ContentRoutes<Input, Detail, Summary, Query> = ReturnType<
  typeof defineContentRoutes<Input, Detail, Summary, Query>
>;
