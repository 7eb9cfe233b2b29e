import type {ServerContext} from '../../context';
import type {Database, DatabaseTransaction} from '../../db/database';
import {isEntrantEligible, selectEntrants} from './entrants';
import {offerPrizes} from './offerPrizes';
import {buildPrizeStatusSql, selectPrizes} from './prizeQueries';

const CANDIDATE_BATCH_SIZE = 500;

function selectNewlyForfeitedPrizes(db: Database, now: Date) {
  return selectPrizes(db)
    .where('prizes.status', 'in', ['unclaimed', 'claimed'])
    .where(buildPrizeStatusSql(now), '=', 'forfeited');
}

/** Up to `count` entry numbers that follow the last offer in the drawn order and are still eligible. */
async function findAlternates(
  trx: DatabaseTransaction,
  reward: {id: string; drawAt: Date; entrantCount: number},
  count: number,
): Promise<number[]> {
  const {lastPosition} = await selectPrizes(trx)
    .select(eb => eb.fn.max<number>('drawPosition').as('lastPosition'))
    .where('prizes.rewardId', '=', reward.id)
    .executeTakeFirstOrThrow();
  const entryNumbers: number[] = [];
  for (
    let offset = lastPosition;
    offset < reward.entrantCount && entryNumbers.length < count;
    offset += CANDIDATE_BATCH_SIZE
  ) {
    const candidates = await selectEntrants(trx, reward.id)
      .where('drawPosition', '>', offset)
      .where('drawPosition', '<=', offset + CANDIDATE_BATCH_SIZE)
      .orderBy('drawPosition')
      .execute();
    entryNumbers.push(
      ...candidates
        .filter(candidate => isEntrantEligible(candidate, reward.drawAt))
        .map(candidate => candidate.entryNumber),
    );
  }
  return entryNumbers.slice(0, count);
}

async function setEntrantResults(
  trx: DatabaseTransaction,
  rewardId: string,
  entryNumbers: number[],
  result: 'won' | 'lost',
): Promise<void> {
  await trx
    .updateTable('rewardEntrants')
    .set({result})
    .where('rewardId', '=', rewardId)
    .where(eb => eb('entryNumber', '=', eb.fn.any(eb.val(entryNumbers))))
    .execute();
}

async function reassignRewardPrizes(
  trx: DatabaseTransaction,
  rewardId: string,
  now: Date,
): Promise<void> {
  const reward = await trx
    .selectFrom('rewards')
    .select(['id', 'drawAt', 'entrantCount'])
    .where('id', '=', rewardId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const forfeitedIds = selectNewlyForfeitedPrizes(trx, now)
    .select('prizes.id')
    .where('prizes.rewardId', '=', rewardId)
    .orderBy('prizes.id')
    .forNoKeyUpdate('prizes');
  const forfeitedPrizes = await trx
    .updateTable('prizes')
    .set({status: 'forfeited'})
    .where('id', 'in', forfeitedIds)
    .returning('entryNumber')
    .execute();
  const formerWinners = forfeitedPrizes.map(prize => prize.entryNumber);
  const alternates = await findAlternates(trx, reward, formerWinners.length);
  await setEntrantResults(trx, rewardId, formerWinners, 'lost');
  await setEntrantResults(trx, rewardId, alternates, 'won');
  await offerPrizes(trx, rewardId, alternates, now);
}

/** Offers each forfeited prize to the next in the drawn order, who gets a full claim period. */
export async function reassignPrizes({
  db,
  clock,
}: Pick<ServerContext, 'db' | 'clock'>): Promise<void> {
  const rewards = await selectNewlyForfeitedPrizes(db, clock.now())
    .select('prizes.rewardId')
    .distinct()
    .execute();
  for (const {rewardId} of rewards) {
    await db
      .transaction()
      .execute(trx => reassignRewardPrizes(trx, rewardId, clock.now()));
  }
}
