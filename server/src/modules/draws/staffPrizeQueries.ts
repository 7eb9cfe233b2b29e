import type {
  PrizeFilter,
  PrizeQuery,
  StaffPrize,
} from '@michikusa/core/contract/staff/draws';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {matchSearchText, selectPage} from '../../db/paging';
import {
  buildPrizeStatusSql,
  selectPrizeProgress,
  toPrize,
} from './prizeQueries';

export function selectMatchingPrizes(
  db: Database,
  {q, rewardId, status}: PrizeFilter,
  now: Date,
) {
  let prizes = selectPrizeProgress(db, now)
    .select('prizes.entryNumber')
    .where(matchSearchText(['title', 'prizes.entryNumber'], q));
  if (rewardId) {
    prizes = prizes.where('prizes.rewardId', '=', rewardId);
  }
  if (status) {
    prizes = prizes.where(buildPrizeStatusSql(now), '=', status);
  }
  return prizes.leftJoin('walkers', 'walkers.id', 'entrant.walkerId');
}

export async function listPrizes(db: Database, query: PrizeQuery, now: Date) {
  const prizes = selectMatchingPrizes(db, query, now).select([
    sql<number>`row_number() over (order by
      array_position(array['claimed', 'unclaimed'], prizes.status::text),
      draw_at desc, prizes.reward_id, prizes.entry_number
    )`.as('priority'),
    sql<boolean>`notified_at is not null`.as('isNotified'),
    sql<boolean>`address is not null`.as('hasAddress'),
    sql<StaffPrize['accountStatus']>`case
      when walkers.id is null then 'deleted'
      when suspended_at is not null then 'suspended'
      else 'active'
    end`.as('accountStatus'),
  ]);
  const {items, total} = await selectPage(db, prizes, query);
  return {items: items.map(row => ({...row, ...toPrize(row)})), total};
}
