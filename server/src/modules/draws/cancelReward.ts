import type {ServerContext} from '../../context';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {finalizeReward} from './finalizeReward';

/** Ticket balances leave out refunded entries, so marking them returns the tickets. */
export function cancelReward(
  context: Pick<ServerContext, 'db' | 'clock'>,
  staffId: string | null,
  rewardId: string,
  reason: string,
): Promise<void> {
  return finalizeReward(
    context,
    rewardId,
    'cancelled',
    async (trx, reward, now) => {
      await trx
        .updateTable('rewardEntrants')
        .set({result: 'refunded'})
        .where('rewardId', '=', rewardId)
        .execute();
      await recordAuditEvent(
        trx,
        {
          staffId,
          action: 'draws.cancel',
          targetId: rewardId,
          targetLabel: reward.title,
          details: {reason, entrantCount: reward.entrantCount},
        },
        now,
      );
    },
  );
}
