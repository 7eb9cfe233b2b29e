import type {Prize} from '@michikusa/core/contract/draws';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import {sql, type InferResult} from 'kysely';
import type {Database} from '../../db/database';

export const DELIVERY_COLUMNS = [
  'name',
  'postalCode',
  'address',
  'phone',
] as const;

export function selectPrizes(db: Database) {
  return db
    .selectFrom('prizes')
    .innerJoin('rewards', 'rewards.id', 'prizes.rewardId')
    .innerJoin('rewardEntrants as entrant', join =>
      join
        .onRef('entrant.rewardId', '=', 'prizes.rewardId')
        .onRef('entrant.entryNumber', '=', 'prizes.entryNumber'),
    )
    .leftJoin('prizeAddresses', 'prizeAddresses.prizeId', 'prizes.id');
}

/**
 * An expression over `prizes` and `entrant`. A missed deadline or a deleted account forfeits
 * a prize at once, before the job stores that status and offers the prize to an alternate.
 * Once staff have the address the prize may be in the post, so it waits for them instead.
 */
export function buildPrizeStatusSql(now: Date) {
  return sql<Prize['status']>`case
    when prizes.status = 'unclaimed' and last_claim_date < ${toJapanDate(now)} then 'forfeited'
    when prizes.status <> 'dispatched' and entrant.walker_id is null and not is_address_disclosed then 'forfeited'
    else prizes.status
  end`;
}

export function selectPrizeProgress(db: Database, now: Date) {
  return selectPrizes(db).select([
    'prizes.id',
    'prizes.rewardId',
    'title',
    buildPrizeStatusSql(now).as('status'),
    'lastClaimDate',
    'claimedAt',
    'dispatchedAt',
    'trackingNumber',
    'isAddressLocked',
  ]);
}

type PrizeRow = InferResult<ReturnType<typeof selectPrizeProgress>>[number];

export function toPrize(row: PrizeRow): Prize {
  return {
    ...row,
    claimedAt: row.claimedAt?.toISOString() ?? null,
    dispatchedAt: row.dispatchedAt?.toISOString() ?? null,
  };
}

export function selectOwnPrizes(db: Database, walkerId: string, now: Date) {
  return selectPrizeProgress(db, now)
    .where('entrant.walkerId', '=', walkerId)
    .orderBy('offeredAt')
    .orderBy('prizes.id');
}

export function findDelivery(db: Database, prizeId: string) {
  return db
    .selectFrom('prizeAddresses')
    .select(DELIVERY_COLUMNS)
    .where('prizeId', '=', prizeId)
    .executeTakeFirst();
}
