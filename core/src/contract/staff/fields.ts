import {z} from 'zod';
import {amountSchema} from '../fields';

/** The version that the editor loaded. A stale one is refused with `version_conflict`. */
export const versionFieldSchema = z.object({version: amountSchema});

/** Turns blank text into null, so that an empty field has one representation. */
export function createOptionalSchema(textSchema: z.ZodType<string, string>) {
  return z
    .string()
    .trim()
    .nullable()
    .overwrite(text => text || null)
    .pipe(textSchema.nullable());
}

/** Options for `refine`. The back office shows the message `validation.<rule>` at `path`. */
export function describeRule(rule: string, ...path: string[]) {
  return {params: {rule}, path};
}

export function hasUniqueValues(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** New rows have a null `id`; an existing row may appear only once. */
export function hasUniqueIds(rows: {id: string | null}[]): boolean {
  return hasUniqueValues(rows.flatMap(row => row.id ?? []));
}
