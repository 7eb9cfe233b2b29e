import type {CommandContext} from '../../cli/commandContext';
import {SetupError} from '../../setupError';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {selectMembers} from './memberQueries';
import {issuePasswordLink} from './passwordLinks';

interface AdministratorRequest {
  email: string;
  name: string;
  /** Allows `email` to be an existing member, who becomes an active administrator. */
  recover: boolean;
}

/** Returns the path of the link at which the administrator sets a password. */
export function createAdministrator(
  {db, clock}: CommandContext,
  {email, name, recover}: AdministratorRequest,
): Promise<string> {
  return db.transaction().execute(async trx => {
    const now = clock.now();
    const existing = await selectMembers(trx)
      .where('email', '=', email)
      .executeTakeFirst();
    if (existing && !recover) {
      throw new SetupError(
        `${email} is already a staff member. Add --recover to make them an active administrator with a new link.`,
      );
    }
    const columns = {
      role: 'administrator',
      isActive: true,
      version: (existing?.version ?? 0) + 1,
    } as const;
    const {id} = await trx
      .insertInto('staffMembers')
      .values({...columns, email, name, createdAt: now})
      .onConflict(conflict => conflict.column('email').doUpdateSet(columns))
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEvent(
      trx,
      {
        staffId: null,
        action: 'staff.createAdministrator',
        targetId: id,
        targetLabel: existing?.name ?? name,
      },
      now,
    );
    return issuePasswordLink(trx, existing ?? {id, hasPassword: false}, now);
  });
}
