import {ApiError} from '@michikusa/core/contract/errors';
import type {Language} from '@michikusa/core/contract/fields';
import type {
  Invitation,
  StaffMember,
} from '@michikusa/core/contract/staff/members';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {sendMessage} from '../../messaging/sendMessage';
import {consumeRateLimit, type RateLimit} from '../../security/rateLimit';
import {recordAuditEvent, type AuditEvent} from '../auditLog/recordAuditEvent';
import {getMember} from './memberQueries';
import {issuePasswordMessage} from './passwordLinks';

const LINKS_PER_ADMINISTRATOR: RateLimit = {
  name: 'staffLinksPerAdministrator',
  maxRequests: 100,
  windowMs: HOUR_MS,
};

interface LinkRequest {
  staffId: string;
  action: AuditEvent['action'];
  language: Language;
}

/** The mail is sent inside the transaction, so that a delivery failure changes nothing. */
async function mailPasswordLink(
  context: ServerContext,
  {staffId, action, language}: LinkRequest,
  getRecipient: (trx: DatabaseTransaction) => Promise<StaffMember>,
): Promise<StaffMember> {
  await consumeRateLimit(context, LINKS_PER_ADMINISTRATOR, staffId);
  return context.db.transaction().execute(async trx => {
    const member = await getRecipient(trx);
    if (!member.isActive) {
      throw new ApiError(
        'staff_inactive',
        `Staff member ${member.id} is deactivated`,
      );
    }
    await recordAuditEvent(
      trx,
      {
        staffId,
        action,
        targetId: member.id,
        targetLabel: member.name,
        details: {role: member.role},
      },
      context.clock.now(),
    );
    const message = await issuePasswordMessage(context, trx, member, language);
    await sendMessage(context, member.email, message);
    return member;
  });
}

export function inviteMember(
  context: ServerContext,
  staffId: string,
  {language, ...member}: Invitation,
) {
  return mailPasswordLink(
    context,
    {staffId, action: 'staff.invite', language},
    async trx => {
      const {id} = await trx
        .insertInto('staffMembers')
        .values({...member, createdAt: context.clock.now()})
        .onConflict(conflict => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(
          () =>
            new ApiError(
              'staff_email_taken',
              'email belongs to another staff member',
            ),
        );
      return getMember(trx, id);
    },
  );
}

export function resendPasswordLink(
  context: ServerContext,
  staffId: string,
  memberId: string,
  language: Language,
) {
  return mailPasswordLink(
    context,
    {staffId, action: 'staff.sendPasswordLink', language},
    trx => getMember(trx, memberId),
  );
}
