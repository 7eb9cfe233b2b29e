import {
  drawRoutes,
  MAX_LISTED_WINNERS,
  type DrawResult,
  type DrawSummary,
} from '@michikusa/core/contract/draws';
import {getImageUrl} from '@michikusa/core/contract/images';
import {buildPath} from '@michikusa/core/contract/routeClient';
import type {NotNull} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {hashDrawSeed} from '../rewards/seed';
import {
  buildPrizeStatusSql,
  findDelivery,
  selectOwnPrizes,
  selectPrizes,
  toPrize,
} from './prizeQueries';

function selectDraw(db: Database, rewardId: string) {
  return db
    .selectFrom('draws')
    .innerJoin('rewards', 'rewards.id', 'draws.rewardId')
    .select(['title', 'winnerCount', 'draws.entrantCount'])
    .where('draws.rewardId', '=', rewardId);
}

export async function getDrawSummary(
  {db, clock, settings}: ServerContext,
  rewardId: string,
): Promise<DrawSummary> {
  const row = await selectDraw(db, rewardId)
    .select(['drawnAt', 'ticketCount', 'excludedCount', 'seed', 'entriesHash'])
    .$narrowType<{drawnAt: NotNull}>()
    .executeTakeFirst();
  const draw = requireFound(row, `Draw ${rewardId}`);
  const winners = await selectPrizes(db)
    .select([
      'drawPosition as position',
      'prizes.entryNumber',
      buildPrizeStatusSql(clock.now()).as('status'),
    ])
    .where('prizes.rewardId', '=', rewardId)
    .orderBy('drawPosition')
    .limit(MAX_LISTED_WINNERS)
    .$narrowType<{position: NotNull}>()
    .execute();
  const recordPath = buildPath(drawRoutes.downloadRecord, {id: rewardId});
  return {
    ...draw,
    drawnAt: draw.drawnAt.toISOString(),
    seedHash: hashDrawSeed(draw.seed),
    recordUrl: new URL(recordPath, settings.publicUrl).href,
    winners: winners.map(({status, ...winner}) => ({
      ...winner,
      isForfeited: status === 'forfeited',
    })),
  };
}

export async function getCompressedRecord(
  db: Database,
  rewardId: string,
): Promise<Buffer> {
  const row = await db
    .selectFrom('draws')
    .select('recordGzip')
    .where('rewardId', '=', rewardId)
    .executeTakeFirst();
  return requireFound(row, `Draw ${rewardId}`).recordGzip;
}

export async function getDrawResult(
  {db, clock}: ServerContext,
  walkerId: string,
  rewardId: string,
): Promise<DrawResult> {
  const row = await selectDraw(db, rewardId)
    .innerJoin('rewardEntrants', 'rewardEntrants.rewardId', 'draws.rewardId')
    .select(['imageId', 'entryNumber', 'tickets', 'drawPosition as position'])
    .where('walkerId', '=', walkerId)
    .executeTakeFirst();
  const {imageId, ...entry} = requireFound(row, `Result of draw ${rewardId}`);
  const prize = await selectOwnPrizes(db, walkerId, clock.now())
    .where('prizes.rewardId', '=', rewardId)
    .executeTakeFirst();
  const delivery = prize && (await findDelivery(db, prize.id));
  return {
    ...entry,
    imageUrl: getImageUrl(imageId),
    prize: prize ? toPrize(prize) : null,
    delivery: delivery ?? null,
  };
}
