import {languageSchema} from '@michikusa/core/contract/fields';
import {z} from 'zod';

export const messageLanguageStateSchema = z.object({
  /** The language of mail and SMS that the server last accepted from this phone. */
  confirmedLanguage: languageSchema.nullable().catch(null),
});
