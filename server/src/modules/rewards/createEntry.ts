import {ApiError} from '@michikusa/core/contract/errors';
import type {
  EntryReceipt,
  EntryRequest,
} from '@michikusa/core/contract/rewards';
import {
  getDrawEligibility,
  MIN_DRAW_AGE,
  type DrawEligibility,
} from '@michikusa/core/rules/eligibility';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {DatabaseTransaction} from '../../db/database';
import {createIdReusedError, findEarlierAttempt} from '../../http/idempotency';
import {requireFound} from '../../http/requireFound';
import {getPointSummary} from '../../ledger/balances';
import {lockWalker} from '../../ledger/postings';
import {getProfile} from '../profile/queries';
import {selectPublishedReward} from './queries';
import {getRewardStatus, type RewardTimes} from './status';

function requireOpen(
  row: RewardTimes | undefined,
  rewardId: string,
  now: Date,
): RewardTimes {
  const reward = requireFound(row, `Reward ${rewardId}`);
  if (getRewardStatus(reward, now) !== 'open') {
    throw new ApiError(
      'reward_closed',
      `Reward ${rewardId} no longer takes entries`,
    );
  }
  return reward;
}

function assertEligible(
  eligibility: DrawEligibility,
  isAgeConfirmed: boolean,
): void {
  if (eligibility === 'underAge') {
    throw new ApiError(
      'under_age',
      `The walker is under ${MIN_DRAW_AGE} in the year of the draw`,
    );
  }
  if (eligibility === 'notAffiliated') {
    throw new ApiError('not_affiliated', "The walker's affiliation is none");
  }
  if (eligibility === 'needsAgeConfirmation' && !isAgeConfirmed) {
    throw new ApiError(
      'age_confirmation_required',
      `isAgeConfirmed must be true for a walker who turns ${MIN_DRAW_AGE} in the year of the draw`,
    );
  }
}

/** Adds the tickets under the walker's entry number, allocating one on the first entry. */
async function addEntrantTickets(
  trx: DatabaseTransaction,
  walkerId: string,
  request: EntryRequest,
): Promise<number> {
  const {rewardId, tickets, isAgeConfirmed} = request;
  const entrant = await trx
    .updateTable('rewardEntrants')
    .set({
      tickets: sql`tickets + ${tickets}`,
      isAgeConfirmed: sql`is_age_confirmed or ${isAgeConfirmed}`,
    })
    .where('walkerId', '=', walkerId)
    .where('rewardId', '=', rewardId)
    .returning('entryNumber')
    .executeTakeFirst();
  if (entrant) {
    return entrant.entryNumber;
  }
  const {entryNumber} = await trx
    .updateTable('rewards')
    .set(eb => ({entrantCount: eb('entrantCount', '+', 1)}))
    .where('id', '=', rewardId)
    .returning('entrantCount as entryNumber')
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('rewardEntrants')
    .values({rewardId, entryNumber, walkerId, tickets, isAgeConfirmed})
    .execute();
  return entryNumber;
}

export function createEntry(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  walkerId: string,
  request: EntryRequest,
): Promise<EntryReceipt> {
  const {id, rewardId, tickets} = request;
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    const stored = await findEarlierAttempt(trx, 'rewardEntries', {
      ...request,
      walkerId,
    });
    if (stored) {
      return {
        ...request,
        entryNumber: stored.entryNumber,
        ticketsRemaining: stored.ticketsRemaining,
      };
    }

    const rewardQuery = selectPublishedReward(trx, rewardId, clock.now());
    // Checked before locking too, so that a late entry does not wait for a running draw.
    requireOpen(await rewardQuery.executeTakeFirst(), rewardId, clock.now());
    // A draw and a cancellation take the same lock, so no entry lands after either.
    const row = await rewardQuery.forNoKeyUpdate().executeTakeFirst();
    const now = clock.now();
    const reward = requireOpen(row, rewardId, now);
    assertEligible(
      getDrawEligibility(await getProfile(trx, walkerId), reward.drawAt),
      request.isAgeConfirmed,
    );

    const summary = await getPointSummary(trx, walkerId, now);
    const ticketsRemaining = summary.tickets - tickets;
    if (ticketsRemaining < 0) {
      throw new ApiError(
        'insufficient_tickets',
        `tickets ${tickets} exceeds the ${summary.tickets} held`,
        {tickets: summary.tickets},
      );
    }

    const entryNumber = await addEntrantTickets(trx, walkerId, request);
    await trx
      .insertInto('rewardEntries')
      .values({
        ...request,
        walkerId,
        entryNumber,
        ticketsRemaining,
        createdAt: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => createIdReusedError(id));
    return {...request, entryNumber, ticketsRemaining};
  });
}
