import {ApiError} from '@michikusa/core/contract/errors';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import type {DB} from '../../db/schema';
import {requireFound} from '../../http/requireFound';
import {selectPublishedReward} from '../rewards/queries';
import {getRewardStatus} from '../rewards/status';

export type RewardRow = Selectable<DB['rewards']>;

/**
 * Moves a reward to `finalStatus` and runs `applyChanges`, in one transaction that holds the
 * reward's row lock. Does nothing if the reward already has that status.
 */
export function finalizeReward(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  rewardId: string,
  finalStatus: 'drawn' | 'cancelled',
  applyChanges: (
    trx: DatabaseTransaction,
    reward: RewardRow,
    now: Date,
  ) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async trx => {
    const row = await selectPublishedReward(trx, rewardId, clock.now())
      .forNoKeyUpdate()
      .executeTakeFirst();
    const reward = requireFound(row, `Reward ${rewardId}`);
    const now = clock.now();
    const status = getRewardStatus(reward, now);
    if (status === finalStatus) {
      return;
    }
    if (status === 'drawn' || status === 'cancelled') {
      throw new ApiError('reward_finalized', `Reward ${rewardId} is ${status}`);
    }
    await applyChanges(trx, reward, now);
    await trx
      .updateTable('rewards')
      .set(finalStatus === 'drawn' ? {drawnAt: now} : {cancelledAt: now})
      .where('id', '=', rewardId)
      .execute();
  });
}
