import {z} from 'zod';

export const SESSION_END_CODES = [
  'unauthenticated',
  'signed_in_elsewhere',
  'transferred',
] as const;
export type SessionEndCode = (typeof SESSION_END_CODES)[number];

export const sessionStateSchema = z.object({
  walkerId: z.string().nullable().catch(null),
  hasProfile: z.boolean().catch(false),
  hasSeenPermissionPrompts: z.boolean().catch(false),
  /** Why the server ended the last session. Welcome shows it. */
  endCode: z.enum(SESSION_END_CODES).nullable().catch(null),
});
export type SessionState = z.infer<typeof sessionStateSchema>;
