import {z} from 'zod';
import {MAX_HEIGHT_CM, MIN_HEIGHT_CM} from '../rules/body';
import {AFFILIATIONS} from '../rules/eligibility';
import {MAX_DAILY_GOAL, MIN_DAILY_GOAL} from '../rules/steps';
import {
  amountSchema,
  createLineSchema,
  idSchema,
  languageSchema,
} from './fields';
import {defineRoutes} from './route';

export const GENDERS = ['female', 'male', 'other'] as const;
export const MAX_NICKNAME_LENGTH = 20;
export const MIN_BIRTH_YEAR = 1900;

export const profileInputSchema = z.object({
  nickname: createLineSchema(MAX_NICKNAME_LENGTH),
  /** The server also refuses a year after the current one. */
  birthYear: z.int().min(MIN_BIRTH_YEAR),
  gender: z.enum(GENDERS).nullish(),
  area: idSchema,
  heightCm: z.number().min(MIN_HEIGHT_CM).max(MAX_HEIGHT_CM).multipleOf(0.1),
  affiliation: z.enum(AFFILIATIONS),
  termsVersion: amountSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const dailyGoalSchema = z.int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL);

export const preferencesSchema = z
  .object({
    dailyGoal: dailyGoalSchema,
    isNameHidden: z.boolean(),
    language: languageSchema,
  })
  .partial();
export type Preferences = z.infer<typeof preferencesSchema>;

export const profileSchema = z.object({
  nickname: z.string(),
  birthYear: z.int(),
  gender: z.enum(GENDERS).nullable(),
  area: z.string(),
  heightCm: z.number(),
  affiliation: z.enum(AFFILIATIONS),
  termsVersion: z.int(),
  dailyGoal: z.int(),
  isNameHidden: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const accountSchema = z.object({
  id: z.string(),
  contact: z.string(),
  createdAt: z.string(),
  profile: profileSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const profileRoutes = defineRoutes({
  getAccount: {
    method: 'GET',
    path: '/v1/me',
    summary: 'The signed-in account; `profile` is null before onboarding',
    access: 'account',
    response: accountSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/v1/me',
    summary:
      'Create or replace the profile, recording consent to `termsVersion`',
    access: 'account',
    body: profileInputSchema,
    response: accountSchema,
  },
  updatePreferences: {
    method: 'PATCH',
    path: '/v1/me/preferences',
    summary:
      'Change the daily goal, ranking anonymity or the language of messages',
    access: 'walker',
    body: preferencesSchema,
    response: accountSchema,
  },
});
