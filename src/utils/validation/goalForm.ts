import {dailyGoalSchema} from '@michikusa/core/contract/profile';
import {z} from 'zod';
import {typedIntegerSchema} from './typedNumbers';

export const goalFormSchema = z.object({
  dailyGoal: typedIntegerSchema.pipe(dailyGoalSchema),
});
