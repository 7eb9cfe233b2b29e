import {z} from 'zod';
import {
  createLineSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from '../fields';
import {defineRoutes} from '../route';
import {signInCodeSchema} from '../signIn';
import {reasonSchema} from './helpDesk';
import {createListQuerySchema, createPageSchema} from './lists';
import {HELP_DESK_ROLES} from './roles';

export const RECOVERY_LIFETIME_HOURS = 24;
export const RECOVERY_NOTICE_RETRY_DAYS = 3;

const recoveryCodeRequestSchema = z.object({
  walkerId: idSchema,
  newContact: createLineSchema(254),
});
export type RecoveryCodeRequest = z.infer<typeof recoveryCodeRequestSchema>;

export const recoveryRequestSchema = recoveryCodeRequestSchema.extend({
  id: idSchema,
  /** The code that `sendCode` delivered to `newContact`. */
  code: signInCodeSchema,
  /** How the walker's identity was checked, for the approver to read. */
  identityCheck: reasonSchema,
});
export type RecoveryRequest = z.infer<typeof recoveryRequestSchema>;

const recoverySchema = z.object({
  id: z.string(),
  walkerId: z.string(),
  nickname: z.string().nullable(),
  oldContact: z.string(),
  newContact: z.string(),
  identityCheck: z.string(),
  status: z.enum(['pending', 'approved', 'cancelled', 'expired']),
  createdAt: z.string(),
  requestedBy: z.string(),
  requesterName: z.string(),
  deciderName: z.string().nullable(),
  isOldContactNotified: z.boolean(),
});
export type Recovery = z.infer<typeof recoverySchema>;

const recoveryQuerySchema = createListQuerySchema(['createdAt']).omit({
  q: true,
});
export type RecoveryQuery = z.infer<typeof recoveryQuerySchema>;

export const recoveryRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/v1/staff/recoveries',
    summary: 'List account recoveries',
    access: HELP_DESK_ROLES,
    query: recoveryQuerySchema,
    response: createPageSchema(recoverySchema),
  },
  sendCode: {
    method: 'POST',
    path: '/v1/staff/recoveries/codes',
    summary:
      "Send a code to a walker's new contact, to prove that it is theirs",
    access: HELP_DESK_ROLES,
    body: recoveryCodeRequestSchema,
    response: emptyResponseSchema,
  },
  requestRecovery: {
    method: 'POST',
    path: '/v1/staff/recoveries',
    summary:
      "Ask to move an account to a new contact, cancelling the account's earlier request",
    access: HELP_DESK_ROLES,
    body: recoveryRequestSchema,
    response: emptyResponseSchema,
  },
  approveRecovery: {
    method: 'POST',
    path: '/v1/staff/recoveries/:id/approval',
    summary:
      'As a second staff member, move the account, end its sessions and tell the old contact',
    access: HELP_DESK_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  cancelRecovery: {
    method: 'POST',
    path: '/v1/staff/recoveries/:id/cancellation',
    summary: 'Withdraw or refuse a pending recovery',
    access: HELP_DESK_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
});
