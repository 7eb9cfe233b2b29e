import {ApiError} from '@michikusa/core/contract/errors';
import type {
  MemberUpdate,
  StaffMember,
} from '@michikusa/core/contract/staff/members';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {assertCurrentVersion} from '../../http/assertCurrentVersion';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {getMember, selectMembers} from './memberQueries';

function isActiveAdministrator(
  member: Pick<StaffMember, 'role' | 'isActive'>,
): boolean {
  return member.isActive && member.role === 'administrator';
}

/** An invited administrator does not count, because the invitation may never be accepted. */
async function assertOtherAdministrator(
  trx: DatabaseTransaction,
  memberId: string,
): Promise<void> {
  const others = await selectMembers(trx).where('id', '<>', memberId).execute();
  if (
    !others.some(other => isActiveAdministrator(other) && other.hasPassword)
  ) {
    throw new ApiError(
      'last_administrator',
      `Staff member ${memberId} is the only administrator who can sign in`,
    );
  }
}

export function updateMember(
  {db, clock}: ServerContext,
  staffId: string,
  memberId: string,
  update: MemberUpdate,
): Promise<StaffMember> {
  return db.transaction().execute(async trx => {
    // Serialises updates, so that two administrators cannot demote each other at once.
    await sql`select pg_advisory_xact_lock(hashtext('staff_members'))`.execute(
      trx,
    );
    const previous = await getMember(trx, memberId);
    assertCurrentVersion(previous.version, update.version);
    if (isActiveAdministrator(previous) && !isActiveAdministrator(update)) {
      await assertOtherAdministrator(trx, memberId);
    }

    if (!update.isActive) {
      for (const table of ['staffPasswordLinks', 'staffSessions'] as const) {
        await trx.deleteFrom(table).where('staffId', '=', memberId).execute();
      }
    }
    await trx
      .updateTable('staffMembers')
      .set({...update, version: update.version + 1})
      .where('id', '=', memberId)
      .execute();
    await recordAuditEvent(
      trx,
      {
        staffId,
        action: 'staff.update',
        targetId: memberId,
        targetLabel: update.name,
        details: {role: update.role, canSignIn: update.isActive},
      },
      clock.now(),
    );
    return getMember(trx, memberId);
  });
}
