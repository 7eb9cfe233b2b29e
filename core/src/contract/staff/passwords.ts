import {z} from 'zod';
import {emptyResponseSchema, languageSchema} from '../fields';
import {defineRoutes, STAFF_ROLES} from '../route';
import {describeRule} from './fields';
import {emailSchema, MAX_PASSWORD_LENGTH, typedPasswordSchema} from './session';

export const MIN_PASSWORD_LENGTH = 12;
export const INVITATION_LIFETIME_DAYS = 7;
export const RESET_LINK_LIFETIME_MINUTES = 60;
const MIN_DISTINCT_CHARACTERS = 5;

export const newPasswordFieldSchema = z.object({
  newPassword: z
    .string()
    .min(MIN_PASSWORD_LENGTH)
    .max(MAX_PASSWORD_LENGTH)
    .refine(
      password => new Set(password).size >= MIN_DISTINCT_CHARACTERS,
      describeRule('repetitivePassword'),
    ),
});

export const staffPasswordRoutes = defineRoutes({
  requestReset: {
    method: 'POST',
    path: '/v1/staff/password-reset',
    summary:
      'Mail a reset link. The reply is the same whether or not the account exists',
    access: 'public',
    body: z.object({
      email: emailSchema,
      language: languageSchema.default('ja'),
    }),
    response: emptyResponseSchema,
  },
  setPassword: {
    method: 'POST',
    path: '/v1/staff/password',
    summary:
      'Set a password with the token of an invitation or a reset link, ending every session',
    access: 'public',
    body: newPasswordFieldSchema.extend({token: z.string().max(100)}),
    response: emptyResponseSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/v1/staff/password',
    summary: "Change the caller's password, ending their other sessions",
    access: STAFF_ROLES,
    body: newPasswordFieldSchema.extend({currentPassword: typedPasswordSchema}),
    response: emptyResponseSchema,
  },
});
