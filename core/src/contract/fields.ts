import {z} from 'zod';

// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb; the `u` flag matches only unpaired ones.
/* eslint-disable no-control-regex */
const SINGLE_LINE_TEXT = /^[^\u0000-\u001f\u007f\ud800-\udfff]*$/u;
const MULTILINE_TEXT =
  /^[^\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]*$/u;
/* eslint-enable no-control-regex */

function createTextSchema(
  pattern: RegExp,
  maxLength: number,
  minLength: number,
) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(text => pattern.test(text), 'Control characters are not allowed');
}

export function createLineSchema(maxLength: number, minLength = 1) {
  return createTextSchema(SINGLE_LINE_TEXT, maxLength, minLength);
}

export function createParagraphSchema(maxLength: number, minLength = 1) {
  return createTextSchema(MULTILINE_TEXT, maxLength, minLength);
}

/** Bounds every amount far above real use and far below PostgreSQL's integer range. */
export const MAX_AMOUNT = 1_000_000;

const MIN_YEAR = 2000;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Year must be ${MIN_YEAR} to ${MAX_YEAR}`;
// ISO 8601 allows longer fractions and larger offsets than PostgreSQL reads.
const SUPPORTED_TIME_SUFFIX = /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):\d\d)$/;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});
export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timestampSchema = z.iso
  .datetime({offset: true})
  .regex(
    SUPPORTED_TIME_SUFFIX,
    'At most 9 decimal places and an offset under 15 hours are allowed',
  )
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const fiscalYearSchema = z.coerce
  .number<number>()
  .int()
  .min(MIN_YEAR)
  .max(MAX_YEAR);
export const amountSchema = z.int().min(1).max(MAX_AMOUNT);
export const languageSchema = z.enum(LANGUAGES);
export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export const emptyResponseSchema = z.object({});
