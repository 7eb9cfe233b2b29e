import {contactSchema} from '@michikusa/core/contract/signIn';
import {z} from 'zod';

export const signInFormSchema = z.object({contact: contactSchema});
