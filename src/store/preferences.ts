import {languageSchema} from '@michikusa/core/contract/fields';
import {z} from 'zod';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const preferencesStateSchema = z.object({
  /** Null follows the phone's language. */
  language: languageSchema.nullable().catch(null),
  theme: z.enum(THEME_PREFERENCES).catch('system'),
});
