import {getImageUrl} from '@michikusa/core/contract/images';
import type {Reward} from '@michikusa/core/contract/rewards';
import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import {getDrawEligibility} from '@michikusa/core/rules/eligibility';
import {jsonObjectFrom} from 'kysely/helpers/postgres';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {getProfile} from '../profile/queries';
import {hashDrawSeed} from './seed';
import {getRewardStatus} from './status';

const CLOSED_REWARD_LISTING_MS = 60 * DAY_MS;

export function selectPublishedReward(db: Database, id: string, now: Date) {
  return db
    .selectFrom('rewards')
    .selectAll()
    .where('id', '=', id)
    .where('publishAt', '<=', now);
}

function selectRewardsWithEntry(db: Database, walkerId: string, now: Date) {
  return db
    .selectFrom('rewards')
    .selectAll()
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('rewardEntrants')
          .select(['entryNumber', 'tickets', 'result'])
          .whereRef('rewardId', '=', 'rewards.id')
          .where('walkerId', '=', walkerId),
      ).as('entry'),
    )
    .where('publishAt', '<=', now);
}

type RewardQuery = ReturnType<typeof selectRewardsWithEntry>;

async function loadRewards(
  db: Database,
  walkerId: string,
  now: Date,
  refineQuery: (query: RewardQuery) => RewardQuery,
): Promise<Reward[]> {
  const profile = await getProfile(db, walkerId);
  const rows = await refineQuery(
    selectRewardsWithEntry(db, walkerId, now),
  ).execute();
  return rows.map(row => ({
    id: row.id,
    title: row.title,
    description: row.description,
    imageUrl: getImageUrl(row.imageId),
    drawAt: row.drawAt.toISOString(),
    winnerCount: row.winnerCount,
    status: getRewardStatus(row, now),
    seedHash: hashDrawSeed(row.seed),
    eligibility: getDrawEligibility(profile, row.drawAt),
    entry: row.entry,
  }));
}

export async function listRewards(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<Reward[]> {
  const rewards = await loadRewards(db, walkerId, now, query =>
    query
      .where('cancelledAt', 'is', null)
      .where('drawAt', '>', addMilliseconds(now, -CLOSED_REWARD_LISTING_MS))
      .orderBy('drawAt')
      .orderBy('id'),
  );
  const openRewards = rewards.filter(reward => reward.status === 'open');
  const closedRewards = rewards.filter(reward => reward.status !== 'open');
  return [...openRewards, ...closedRewards.reverse()];
}

export function listEnteredRewards(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<Reward[]> {
  const enteredRewardIds = db
    .selectFrom('rewardEntrants')
    .select('rewardId')
    .where('walkerId', '=', walkerId);
  return loadRewards(db, walkerId, now, query =>
    query
      .where('id', 'in', enteredRewardIds)
      .orderBy('drawAt', 'desc')
      .orderBy('id'),
  );
}

export async function getReward(
  db: Database,
  walkerId: string,
  rewardId: string,
  now: Date,
): Promise<Reward> {
  const [reward] = await loadRewards(db, walkerId, now, query =>
    query.where('id', '=', rewardId),
  );
  return requireFound(reward, `Reward ${rewardId}`);
}
