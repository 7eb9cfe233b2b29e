import {z} from 'zod';
import {
  createLineSchema,
  dateSchema,
  idSchema,
  languageSchema,
} from '../fields';
import {defineRoutes} from '../route';
import {createListQuerySchema, createPageSchema} from './lists';
import {ADMINISTRATOR_ROLES} from './roles';

const auditQuerySchema = createListQuerySchema(['createdAt']).extend({
  action: createLineSchema(100).optional(),
  walkerId: idSchema.optional(),
  firstDate: dateSchema.optional(),
  lastDate: dateSchema.optional(),
});

const auditFilterSchema = auditQuerySchema.omit({
  page: true,
  perPage: true,
  sort: true,
  order: true,
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

const auditRecordSchema = z.object({
  id: z.int(),
  createdAt: z.string(),
  /** Null for operator commands. */
  staffName: z.string().nullable(),
  staffEmail: z.string().nullable(),
  action: z.string(),
  targetLabel: z.string().nullable(),
  walkerId: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const auditLogRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/audit-events',
    summary: 'Search the audit log',
    access: ADMINISTRATOR_ROLES,
    query: auditQuerySchema,
    response: createPageSchema(auditRecordSchema),
  },
  listActions: {
    method: 'GET',
    path: '/v1/staff/audit-events/actions',
    summary: 'The actions that occur in the audit log',
    access: ADMINISTRATOR_ROLES,
    response: z.object({actions: z.array(z.string())}),
  },
  exportCsv: {
    method: 'GET',
    path: '/v1/staff/audit-events/export',
    summary: 'The matching audit events as CSV',
    access: ADMINISTRATOR_ROLES,
    query: auditFilterSchema.extend({language: languageSchema.default('ja')}),
  },
});
