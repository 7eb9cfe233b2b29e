import {z} from 'zod';
import {normalizeCode} from '../rules/typedText';
import {createLineSchema, emptyResponseSchema, languageSchema} from './fields';
import {defineRoutes} from './route';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

/** A mail address or a Japanese mobile number, as typed. The server normalises it. */
export const contactSchema = createLineSchema(254);

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite(normalizeCode)
  .regex(/^\d+$/)
  .length(SIGN_IN_CODE_LENGTH);

export const sessionSchema = z.object({
  token: z.string(),
  walkerId: z.string(),
  hasProfile: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const signInRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/v1/sign-in/code',
    summary:
      'Send a sign-in code. The reply is the same whether or not an account exists',
    access: 'public',
    body: z.object({
      contact: contactSchema,
      language: languageSchema.default('ja'),
    }),
    response: emptyResponseSchema,
  },
  createSession: {
    method: 'POST',
    path: '/v1/sign-in',
    summary:
      "Exchange a sign-in code for a bearer token, signing out the account's other phone",
    access: 'public',
    body: z.object({
      contact: contactSchema,
      code: signInCodeSchema,
      language: languageSchema.default('ja'),
    }),
    response: sessionSchema,
  },
  deleteSession: {
    method: 'DELETE',
    path: '/v1/session',
    summary: 'Sign out',
    access: 'account',
    response: emptyResponseSchema,
  },
});
