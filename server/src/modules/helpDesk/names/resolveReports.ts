import {ApiError} from '@michikusa/core/contract/errors';
import type {NamedSubject} from '@michikusa/core/contract/staff/moderation';
import type {ServerContext} from '../../../context';
import type {DatabaseTransaction} from '../../../db/database';
import {requireFound} from '../../../http/requireFound';
import {lockWalker} from '../../../ledger/postings';
import {DIGIT_ALPHABET, generateCode} from '../../../security/secrets';
import {
  recordAuditEvent,
  type AuditEvent,
} from '../../auditLog/recordAuditEvent';
import {lockGroup} from '../../groups/membership';
import {findProfile} from '../../profile/queries';
import {sendResetNotice} from './sendResetNotice';

const NEUTRAL_NAME_PREFIXES = {walker: 'ウォーカー', group: 'グループ'};
const NEUTRAL_NAME_DIGIT_COUNT = 4;

async function lockCurrentName(
  trx: DatabaseTransaction,
  {subject, id}: NamedSubject,
): Promise<string | undefined> {
  if (subject === 'group') {
    return (await lockGroup(trx, id))?.name;
  }
  await lockWalker(trx, id);
  return (await findProfile(trx, id))?.nickname;
}

/** Locks `target`, checks that it still has the name that staff saw, and closes its reports. */
async function closeReports(
  trx: DatabaseTransaction,
  target: NamedSubject,
  event: AuditEvent,
  now: Date,
): Promise<void> {
  const {subject, id} = target;
  const currentName = requireFound(
    await lockCurrentName(trx, target),
    `Reported ${subject} ${id}`,
  );
  if (currentName !== target.name) {
    throw new ApiError(
      'version_conflict',
      `name is not the current name of ${subject} ${id}`,
    );
  }
  await trx
    .updateTable('nameReports')
    .set({resolvedAt: now})
    .where(subject === 'group' ? 'groupId' : 'walkerId', '=', id)
    .where('resolvedAt', 'is', null)
    .execute();
  const auditTarget =
    subject === 'group'
      ? {targetId: id, targetLabel: currentName}
      : {walkerId: id};
  await recordAuditEvent(trx, {...event, ...auditTarget}, now);
}

export function dismissReports(
  {db, clock}: ServerContext,
  staffId: string,
  target: NamedSubject,
): Promise<void> {
  return db
    .transaction()
    .execute(trx =>
      closeReports(
        trx,
        target,
        {staffId, action: 'reportedNames.dismiss'},
        clock.now(),
      ),
    );
}

export async function resetName(
  context: ServerContext,
  staffId: string,
  target: NamedSubject,
): Promise<void> {
  const {db, clock} = context;
  const {subject, id} = target;
  const name =
    NEUTRAL_NAME_PREFIXES[subject] +
    generateCode(DIGIT_ALPHABET, NEUTRAL_NAME_DIGIT_COUNT);
  await db.transaction().execute(async trx => {
    await closeReports(
      trx,
      target,
      {staffId, action: 'reportedNames.reset'},
      clock.now(),
    );
    if (subject === 'group') {
      await trx
        .updateTable('groups')
        .set({name})
        .where('id', '=', id)
        .execute();
    } else {
      await trx
        .updateTable('profiles')
        .set({nickname: name})
        .where('walkerId', '=', id)
        .execute();
    }
  });
  await sendResetNotice(context, {...target, name});
}
