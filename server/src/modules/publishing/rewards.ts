import {ApiError} from '@michikusa/core/contract/errors';
import {
  staffRewardRoutes,
  type RewardDetail,
  type RewardInput,
} from '@michikusa/core/contract/staff/rewards';
import type {FastifyInstance} from 'fastify';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import type {DB} from '../../db/schema';
import {generateDrawSeed} from '../rewards/seed';
import {getRewardStatus} from '../rewards/status';
import {addContentRoutes} from './addContentRoutes';
import {
  createPublicationList,
  resolvePublishAt,
  withPublication,
} from './publication';

function selectRewards(db: Database) {
  return db.selectFrom('rewards').selectAll();
}

// Whoever knew the seed could compute the winners before entries close.
function toReward(
  {seed, ...row}: Selectable<DB['rewards']>,
  now: Date,
): RewardDetail {
  return {
    ...withPublication(row, now),
    drawAt: row.drawAt.toISOString(),
    drawStatus: getRewardStatus(row, now),
    usageCount: row.entrantCount,
  };
}

function toColumns(input: RewardInput, now: Date, previous?: RewardDetail) {
  const {status, ...columns} = input;
  return {
    ...columns,
    publishAt: resolvePublishAt({input, previous, endsAt: input.drawAt}, now),
  };
}

function assertEditable(previous: RewardDetail, input: RewardInput): void {
  if (previous.drawStatus === 'drawn' || previous.drawStatus === 'cancelled') {
    throw new ApiError(
      'reward_finalized',
      `Reward ${previous.id} is ${previous.drawStatus}`,
    );
  }
  const hasSameTerms =
    input.status === 'published' &&
    input.title === previous.title &&
    input.winnerCount === previous.winnerCount &&
    Date.parse(input.drawAt) === Date.parse(previous.drawAt);
  if (previous.usageCount > 0 && !hasSameTerms) {
    throw new ApiError(
      'reward_has_entries',
      `status, title, winnerCount and drawAt cannot change: reward ${previous.id} has entries`,
    );
  }
}

export function addRewardRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(app, context, staffRewardRoutes, {
    resource: 'rewards',
    table: 'rewards',
    list: createPublicationList(selectRewards, toReward),

    async find(db, id, now) {
      const row = await selectRewards(db)
        .where('id', '=', id)
        .executeTakeFirst();
      return row && toReward(row, now);
    },

    async insert(trx, id, input, now) {
      await trx
        .insertInto('rewards')
        .values({...toColumns(input, now), id, seed: generateDrawSeed()})
        .execute();
    },

    async update(trx, previous, input, now) {
      assertEditable(previous, input);
      await trx
        .updateTable('rewards')
        .set(toColumns(input, now, previous))
        .where('id', '=', previous.id)
        .execute();
    },
  });
}
