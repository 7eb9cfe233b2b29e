import type {Database} from '../../db/database';

export interface AuditEvent {
  /** Null for operator commands. */
  staffId: string | null;
  /** `<resource>.<verb>`, such as `notices.update` or `walkers.view`. */
  action: `${string}.${string}`;
  targetId?: string;
  /** The record's title. Never a walker's name or contact, because the log outlives the account. */
  targetLabel?: string;
  walkerId?: string;
  details?: Record<string, string | number | boolean | null>;
}

/** Pass the transaction that makes the change, so that neither is stored without the other. */
export async function recordAuditEvent(
  db: Database,
  event: AuditEvent,
  now: Date,
): Promise<void> {
  await db
    .insertInto('auditEvents')
    .values({...event, createdAt: now})
    .execute();
}
