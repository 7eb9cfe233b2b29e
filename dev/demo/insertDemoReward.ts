import {addMilliseconds} from '@michikusa/core/rules/calendar';
import {getDrawEligibility} from '@michikusa/core/rules/eligibility';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {createEntry} from '../../server/src/modules/rewards/createEntry';
import {generateDrawSeed} from '../../server/src/modules/rewards/seed';
import {fixClock, getRelativeTime, type DemoContext} from './demoContext';
import {insertIllustration} from './images';
import {getStableRandom, pickItem} from './random';
import {WALKER_LOGINS} from './walkerLogins';

const TICKET_COUNT_MIX = [1, 1, 1, 2, 2, 3, 5];

export interface DemoReward {
  title: string;
  description: string;
  /** One of `REWARD_ILLUSTRATIONS`. */
  illustration: string;
  winnerCount: number;
  /** Days from today; negative offsets are in the past. */
  publishDayOffset: number;
  drawDayOffset: number;
  /** The most walkers that enter, not counting the test login. */
  entrantCount: number;
  /** Tickets entered by the first test login, which then holds entry number 1. */
  testLoginTickets?: number;
}

/** Eligible walkers, other than the test logins, who still hold tickets that were issued before `publishAt`. */
async function chooseEntrants(
  {db, walkerIds}: DemoContext,
  {title, entrantCount}: DemoReward,
  publishAt: Date,
  drawAt: Date,
) {
  const walkers = await db
    .selectFrom('profiles')
    .select([
      'walkerId',
      'nickname',
      'birthYear',
      'affiliation',
      sql<number>`
        (select coalesce(sum(tickets_issued), 0) from donations
          where walker_id = profiles.walker_id and created_at <= ${publishAt})
        - (select coalesce(sum(tickets), 0) from reward_entrants where walker_id = profiles.walker_id)
      `.as('unusedTickets'),
    ])
    .where('walkerId', 'in', walkerIds.slice(WALKER_LOGINS.length))
    .execute();
  return walkers
    .filter(
      walker =>
        walker.unusedTickets > 0 &&
        getDrawEligibility(walker, drawAt) === 'eligible',
    )
    .map(({walkerId, nickname, unusedTickets}) => ({
      walkerId,
      tickets: Math.min(
        unusedTickets,
        pickItem(TICKET_COUNT_MIX, 'tickets', title, nickname),
      ),
      sortKey: getStableRandom(title, nickname),
    }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, entrantCount);
}

/** Inserts an undrawn reward with entries spread over the time that it has been open. Returns its id. */
export async function insertDemoReward(
  context: DemoContext,
  reward: DemoReward,
): Promise<string> {
  const {title, description, winnerCount, testLoginTickets} = reward;
  const publishAt = getRelativeTime(context, reward.publishDayOffset);
  const drawAt = getRelativeTime(context, reward.drawDayOffset, 12);
  const imageId = await insertIllustration(context, reward.illustration);
  const {id: rewardId} = await context.db
    .insertInto('rewards')
    .values({
      title,
      description,
      winnerCount,
      imageId,
      publishAt,
      drawAt,
      seed: generateDrawSeed(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const entrants = [
    ...(testLoginTickets
      ? [{walkerId: context.walkerIds[0], tickets: testLoginTickets}]
      : []),
    ...(await chooseEntrants(context, reward, publishAt, drawAt)),
  ];
  const openDurationMs =
    Math.min(drawAt.getTime(), context.clock.now().getTime()) -
    publishAt.getTime();
  for (const [index, {walkerId, tickets}] of entrants.entries()) {
    const enteredAt = addMilliseconds(
      publishAt,
      (openDurationMs * index) / entrants.length,
    );
    await createEntry(fixClock(context, enteredAt), walkerId, {
      id: randomUUID(),
      rewardId,
      tickets,
      isAgeConfirmed: false,
    });
  }
  return rewardId;
}
