import {z} from 'zod';
import {emptyResponseSchema, languageSchema} from '../fields';
import {defineRoutes, STAFF_ROLES} from '../route';
import {signInCodeSchema} from '../signIn';

export const CSRF_HEADER = 'x-csrf-token';
export const MAX_PASSWORD_LENGTH = 128;

/** Folds width and case, so that an address is one account however it is typed. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .check(z.email());

export const typedPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: typedPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const staffSessionSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(STAFF_ROLES),
  /** Sent back in the `x-csrf-token` header of every request but GET. */
  csrfToken: z.string(),
  /** Null until the first set-up is complete. */
  city: z.object({name: z.string(), nameEn: z.string().nullable()}).nullable(),
});
export type StaffSession = z.infer<typeof staffSessionSchema>;

export const staffSessionRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/v1/staff/sign-in/code',
    summary: "Check a staff member's password and mail a one-time code",
    access: 'public',
    body: credentialsSchema.extend({language: languageSchema.default('ja')}),
    response: emptyResponseSchema,
  },
  createSession: {
    method: 'POST',
    path: '/v1/staff/sign-in',
    summary: 'Exchange the password and the one-time code for a session cookie',
    access: 'public',
    body: credentialsSchema.extend({code: signInCodeSchema}),
    response: emptyResponseSchema,
  },
  getSession: {
    method: 'GET',
    path: '/v1/staff/session',
    summary: 'The signed-in staff member and the CSRF token',
    access: STAFF_ROLES,
    response: staffSessionSchema,
  },
  deleteSession: {
    method: 'DELETE',
    path: '/v1/staff/session',
    summary: 'Sign out',
    access: STAFF_ROLES,
    response: emptyResponseSchema,
  },
});
