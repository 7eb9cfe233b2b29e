import type {
  DrawDetail,
  DrawListItem,
  DrawQuery,
  EntrantQuery,
} from '@michikusa/core/contract/staff/draws';
import {parseTypedInteger} from '@michikusa/core/rules/typedText';
import {sql, type InferResult} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {matchSearchText, selectPage} from '../../db/paging';
import {requireFound} from '../../http/requireFound';
import {selectPublishedReward} from '../rewards/queries';
import {hashDrawSeed} from '../rewards/seed';
import {buildRewardStatusSql} from '../rewards/status';
import {getDrawSummary} from './drawQueries';
import {isEntrantEligible, selectEntrants} from './entrants';

function selectDraws(db: Database, now: Date) {
  return db
    .selectFrom('rewards')
    .select([
      'id',
      'title',
      'drawAt',
      'winnerCount',
      'entrantCount',
      'seed',
      buildRewardStatusSql(now).as('status'),
    ])
    .where('publishAt', '<=', now);
}

type DrawRow = InferResult<ReturnType<typeof selectDraws>>[number];

// A separate query, so that only the rewards on the page have their tickets summed.
async function toDrawListItems(
  db: Database,
  rows: DrawRow[],
): Promise<DrawListItem[]> {
  const sums = await db
    .selectFrom('rewardEntrants')
    .select(eb => ['rewardId', eb.fn.sum<number>('tickets').as('ticketCount')])
    .where(eb =>
      eb('rewardId', '=', eb.fn.any(eb.val(rows.map(row => row.id)))),
    )
    .groupBy('rewardId')
    .execute();
  return rows.map(({seed, drawAt, ...row}) => ({
    ...row,
    drawAt: drawAt.toISOString(),
    seedHash: hashDrawSeed(seed),
    ticketCount: sums.find(sum => sum.rewardId === row.id)?.ticketCount ?? 0,
  }));
}

export async function listDraws(db: Database, query: DrawQuery, now: Date) {
  const priority = sql<number>`row_number() over (order by
    array_position(array['closed', 'open'], ${buildRewardStatusSql(now)}),
    abs(extract(epoch from draw_at - ${now})), id
  )`;
  let draws = selectDraws(db, now)
    .select(priority.as('priority'))
    .where(matchSearchText(['title'], query.q));
  if (query.status) {
    draws = draws.where(buildRewardStatusSql(now), '=', query.status);
  }
  const {items, total} = await selectPage(db, draws, query);
  return {items: await toDrawListItems(db, items), total};
}

export async function getDrawDetail(
  context: ServerContext,
  rewardId: string,
): Promise<DrawDetail> {
  const {db, clock} = context;
  const rows = await selectDraws(db, clock.now())
    .where('id', '=', rewardId)
    .execute();
  const [item] = await toDrawListItems(db, rows);
  const draw = requireFound(item, `Reward ${rewardId}`);
  const isDrawn = draw.status === 'drawn';
  return {
    ...draw,
    summary: isDrawn ? await getDrawSummary(context, rewardId) : null,
  };
}

/** `query.q` is an entry number. */
export async function listEntrants(
  db: Database,
  query: EntrantQuery,
  now: Date,
) {
  const {drawAt, drawnAt} = requireFound(
    await selectPublishedReward(db, query.rewardId, now).executeTakeFirst(),
    `Reward ${query.rewardId}`,
  );
  let entrants = selectEntrants(db, query.rewardId)
    .leftJoin('prizes', join =>
      join
        .on('prizes.rewardId', '=', query.rewardId)
        .onRef('prizes.entryNumber', '=', 'entrant.entryNumber'),
    )
    .select(['entrant.entryNumber as id', 'result', 'status as prizeStatus']);
  if (query.q !== '') {
    // The cast admits a number beyond the integer range, which matches nothing.
    const entryNumber = sql<number>`${parseTypedInteger(query.q)}::numeric`;
    entrants = entrants.where('entrant.entryNumber', '=', entryNumber);
  }
  const {items, total} = await selectPage(db, entrants, query);
  return {
    total,
    items: items.map(entrant => ({
      id: entrant.id,
      tickets: entrant.tickets,
      drawPosition: entrant.drawPosition,
      result: entrant.result,
      prizeStatus: entrant.prizeStatus,
      isEligible: drawnAt
        ? entrant.drawPosition !== null
        : isEntrantEligible(entrant, drawAt),
    })),
  };
}
