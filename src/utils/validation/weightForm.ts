import {dateSchema} from '@michikusa/core/contract/fields';
import {weightKgSchema} from '@michikusa/core/contract/weight';
import {z} from 'zod';
import {typedDecimalSchema} from './typedNumbers';

export const weightFormSchema = z.object({
  date: dateSchema,
  weightKg: typedDecimalSchema.pipe(weightKgSchema),
});
