import {sql} from 'kysely';
import type {Database} from '../../db/database';
import type {AuditEvent} from '../auditLog/recordAuditEvent';
import {selectPrizes} from './prizeQueries';

/** Records one event per prize, so that the log of a walker shows everyone who saw their address. */
export async function auditPrizes(
  db: Database,
  {staffId, action}: Pick<AuditEvent, 'staffId' | 'action'>,
  prizeIds: string[],
  now: Date,
): Promise<void> {
  const events = selectPrizes(db)
    .select(eb => [
      eb.val(staffId).as('staffId'),
      eb.val(action).as('action'),
      eb.val(now).as('createdAt'),
      'prizes.id',
      'title',
      'entrant.walkerId',
      sql`jsonb_build_object('entryNumber', prizes.entry_number)`.as('details'),
    ])
    .where(eb => eb('prizes.id', '=', eb.fn.any(eb.val(prizeIds))));
  await db
    .insertInto('auditEvents')
    .columns([
      'staffId',
      'action',
      'createdAt',
      'targetId',
      'targetLabel',
      'walkerId',
      'details',
    ])
    .expression(events)
    .execute();
}
