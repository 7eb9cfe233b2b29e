import {z} from 'zod';
import {createLineSchema} from '../fields';

export const DEFAULT_PAGE_SIZE = 25;
export const MAX_PAGE_SIZE = 100;
export const MAX_SEARCH_LENGTH = 254;
const MAX_PAGE_NUMBER = 100_000;

export type SortOrder = 'asc' | 'desc';

/** The query of every paged list. The first of `sortFields` is the default; add filters with `extend`. */
export function createListQuerySchema<
  const SortFields extends readonly [string, ...string[]],
>(sortFields: SortFields, defaultOrder: SortOrder = 'desc') {
  const positiveInteger = z.coerce.number<number>().int().min(1);
  return z.object({
    page: positiveInteger.max(MAX_PAGE_NUMBER).default(1),
    perPage: positiveInteger.max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    sort: z.literal(sortFields).prefault(sortFields[0]),
    order: z.enum(['asc', 'desc']).default(defaultOrder),
    q: createLineSchema(MAX_SEARCH_LENGTH, 0).default(''),
  });
}

/** The reply of every paged list. Each item needs an `id`. */
export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), total: z.int()});
}
