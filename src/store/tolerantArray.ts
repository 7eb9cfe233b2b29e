import {z} from 'zod';

/** An array schema that drops invalid items instead of rejecting the whole array. */
export function createTolerantArraySchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform(items => items.filter((item): item is Item => item !== null));
}
