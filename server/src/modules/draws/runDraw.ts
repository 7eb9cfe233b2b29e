import {ApiError} from '@michikusa/core/contract/errors';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {getRewardStatus} from '../rewards/status';
import {compressDrawRecord, type DrawOutcome} from './compressDrawRecord';
import {computeDrawOrder, hashEntries} from './drawOrder';
import {isEntrantEligible, selectEntrants} from './entrants';
import {finalizeReward, type RewardRow} from './finalizeReward';
import {offerPrizes} from './offerPrizes';

const BATCH_SIZE = 5000;

/** Tickets by entry number, starting with number 1. An ineligible entrant has 0. */
async function listEligibleTicketCounts(
  trx: DatabaseTransaction,
  reward: RewardRow,
): Promise<number[]> {
  const ticketCounts = new Array<number>(reward.entrantCount).fill(0);
  for await (const entrant of selectEntrants(trx, reward.id).stream(
    BATCH_SIZE,
  )) {
    if (isEntrantEligible(entrant, reward.drawAt)) {
      ticketCounts[entrant.entryNumber - 1] = entrant.tickets;
    }
  }
  return ticketCounts;
}

async function saveRecord(
  trx: DatabaseTransaction,
  outcome: DrawOutcome,
): Promise<void> {
  const {reward, ticketCounts, entriesHash, order} = outcome;
  await trx
    .insertInto('draws')
    .values({
      rewardId: reward.id,
      entriesHash,
      entrantCount: order.length,
      excludedCount: ticketCounts.length - order.length,
      ticketCount: ticketCounts.reduce((sum, tickets) => sum + tickets, 0),
      recordGzip: await compressDrawRecord(outcome),
    })
    .execute();
}

async function saveEntrantResults(
  trx: DatabaseTransaction,
  {reward: {id: rewardId, winnerCount}, ticketCounts, order}: DrawOutcome,
): Promise<void> {
  const positions = new Int32Array(ticketCounts.length);
  order.forEach((entryNumber, index) => {
    positions[entryNumber - 1] = index + 1;
  });
  for (let offset = 0; offset < positions.length; offset += BATCH_SIZE) {
    const batch = [...positions.subarray(offset, offset + BATCH_SIZE)];
    await sql`
      update reward_entrants set (draw_position, result) = (
        select position, (case when position <= ${winnerCount} then 'won' else 'lost' end)::entry_result
        from nullif((${batch}::integer[])[entry_number - ${offset}], 0) as position
      )
      where reward_id = ${rewardId} and entry_number between ${offset + 1} and ${offset + batch.length}
    `.execute(trx);
  }
}

/** Draws a closed reward. A crash rolls all of it back, and a repeat changes nothing. */
export function runDraw(
  context: Pick<ServerContext, 'db' | 'clock'>,
  staffId: string | null,
  rewardId: string,
): Promise<void> {
  return finalizeReward(
    context,
    rewardId,
    'drawn',
    async (trx, reward, now) => {
      if (getRewardStatus(reward, now) === 'open') {
        throw new ApiError(
          'entries_still_open',
          `Reward ${rewardId} takes entries until ${reward.drawAt.toISOString()}`,
        );
      }
      const ticketCounts = await listEligibleTicketCounts(trx, reward);
      const order = await computeDrawOrder(reward.seed, ticketCounts);
      const entriesHash = hashEntries(ticketCounts);
      const outcome = {reward, ticketCounts, entriesHash, order, drawnAt: now};
      await saveRecord(trx, outcome);
      await saveEntrantResults(trx, outcome);
      await offerPrizes(trx, rewardId, order.slice(0, reward.winnerCount), now);
      await recordAuditEvent(
        trx,
        {
          staffId,
          action: 'draws.run',
          targetId: rewardId,
          targetLabel: reward.title,
          details: {entrantCount: order.length, entriesHash},
        },
        now,
      );
    },
  );
}
