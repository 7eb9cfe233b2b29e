import {amountSchema} from '@michikusa/core/contract/fields';
import {z} from 'zod';
import {typedIntegerSchema} from './typedNumbers';

export function createAmountFormSchema(maxAmount: number) {
  return z.object({
    amount: typedIntegerSchema.pipe(amountSchema.max(maxAmount)),
  });
}
