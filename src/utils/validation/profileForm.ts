import {profileInputSchema} from '@michikusa/core/contract/profile';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';
import {typedDecimalSchema, typedIntegerSchema} from './typedNumbers';

export function createProfileFormSchema(currentYear: number) {
  const {birthYear, heightCm} = profileInputSchema.shape;
  return profileInputSchema.omit({termsVersion: true}).extend({
    birthYear: typedIntegerSchema.pipe(birthYear.max(currentYear)),
    heightCm: typedDecimalSchema.pipe(heightCm),
  });
}

type ProfileFormSchema = ReturnType<typeof createProfileFormSchema>;
export type ProfileFormOutput = z.output<ProfileFormSchema>;
export type ProfileFormControl = Control<
  z.input<ProfileFormSchema>,
  unknown,
  ProfileFormOutput
>;
