import {z} from 'zod';
import {
  createLineSchema,
  emptyResponseSchema,
  idParamsSchema,
  languageSchema,
} from '../fields';
import {defineRoutes, STAFF_ROLES} from '../route';
import {versionFieldSchema} from './fields';
import {createListQuerySchema, createPageSchema} from './lists';
import {ADMINISTRATOR_ROLES} from './roles';
import {emailSchema} from './session';

const memberFields = {name: createLineSchema(50), role: z.enum(STAFF_ROLES)};
const languageField = {language: languageSchema.default('ja')};

export const invitationSchema = z.object({
  email: emailSchema,
  ...memberFields,
  ...languageField,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const memberUpdateSchema = versionFieldSchema.extend({
  ...memberFields,
  isActive: z.boolean(),
});
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

const staffMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  isActive: z.boolean(),
  /** False until the invitation is accepted. */
  hasPassword: z.boolean(),
  lastSignedInAt: z.string().nullable(),
  version: z.int(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const memberQuerySchema = createListQuerySchema(
  ['name', 'email', 'role', 'lastSignedInAt'],
  'asc',
);
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const staffMemberRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/members',
    summary: 'List staff members',
    access: ADMINISTRATOR_ROLES,
    query: memberQuerySchema,
    response: createPageSchema(staffMemberSchema),
  },
  get: {
    method: 'GET',
    path: '/v1/staff/members/:id',
    summary: 'A staff member',
    access: ADMINISTRATOR_ROLES,
    params: idParamsSchema,
    response: staffMemberSchema,
  },
  create: {
    method: 'POST',
    path: '/v1/staff/members',
    summary: 'Add a staff member and mail the invitation',
    access: ADMINISTRATOR_ROLES,
    body: invitationSchema,
    response: staffMemberSchema,
  },
  update: {
    method: 'PUT',
    path: '/v1/staff/members/:id',
    summary:
      'Rename, deactivate or reactivate a staff member, or change the role',
    access: ADMINISTRATOR_ROLES,
    params: idParamsSchema,
    body: memberUpdateSchema,
    response: staffMemberSchema,
  },
  sendPasswordLink: {
    method: 'POST',
    path: '/v1/staff/members/:id/password-link',
    summary:
      'Mail the invitation again, or a reset link once a password is set',
    access: ADMINISTRATOR_ROLES,
    params: idParamsSchema,
    body: z.object(languageField),
    response: emptyResponseSchema,
  },
});
