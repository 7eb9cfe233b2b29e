import {CLAIM_PERIOD_DAYS} from '@michikusa/core/rules/prizes';
import {hash} from 'node:crypto';
import {cancelReward} from '../../server/src/modules/draws/cancelReward';
import {claimPrize} from '../../server/src/modules/draws/claimPrize';
import {dispatchPrizes} from '../../server/src/modules/draws/dispatchPrizes';
import {computeDrawOrder} from '../../server/src/modules/draws/drawOrder';
import {eraseExpiredAddresses} from '../../server/src/modules/draws/eraseAddresses';
import {notifyWinnerJob} from '../../server/src/modules/draws/notifyWinner';
import {selectPrizes} from '../../server/src/modules/draws/prizeQueries';
import {reassignPrizes} from '../../server/src/modules/draws/reassignPrizes';
import {runDraw} from '../../server/src/modules/draws/runDraw';
import {fixClock, getRelativeTime, type DemoContext} from './demoContext';
import {insertDemoReward} from './insertDemoReward';
import {
  CANCELLED_REWARD,
  CLOSED_REWARD,
  DRAWN_REWARDS,
  type DrawnReward,
} from './pastRewards';

const TEST_LOGIN_ENTRY_NUMBER = 1;

/** Tries seeds until the real method gives the test login the result that `reward` asks for. */
async function chooseSeed(
  {db}: DemoContext,
  rewardId: string,
  reward: DrawnReward,
): Promise<void> {
  const entrants = await db
    .selectFrom('rewardEntrants')
    .select('tickets')
    .where('rewardId', '=', rewardId)
    .orderBy('entryNumber')
    .execute();
  const ticketCounts = entrants.map(entrant => entrant.tickets);
  for (let attempt = 0; attempt < 1000; attempt++) {
    const seed = hash('sha256', `${reward.title}:${attempt}`);
    const order = await computeDrawOrder(seed, ticketCounts);
    const isWinner =
      order.indexOf(TEST_LOGIN_ENTRY_NUMBER) < reward.winnerCount;
    if (isWinner === reward.isWonByTestLogin) {
      await db
        .updateTable('rewards')
        .set({seed})
        .where('id', '=', rewardId)
        .execute();
      return;
    }
  }
  throw new Error(`No seed gives the expected result for ${reward.title}`);
}

/** Claims all but the `unclaimedCount` lowest entry numbers, and returns the claimed prizes' ids. */
async function claimPrizes(
  context: DemoContext,
  rewardId: string,
  unclaimedCount: number,
): Promise<string[]> {
  const winners = await selectPrizes(context.db)
    .innerJoin('profiles', 'profiles.walkerId', 'entrant.walkerId')
    .innerJoin('areas', 'areas.id', 'profiles.areaId')
    .select([
      'prizes.id',
      'prizes.entryNumber',
      'profiles.walkerId',
      'nickname',
      'areas.name as areaName',
    ])
    .where('prizes.rewardId', '=', rewardId)
    .where('status', '=', 'unclaimed')
    .orderBy('prizes.entryNumber')
    .offset(unclaimedCount)
    .execute();
  for (const {walkerId, nickname, areaName, entryNumber} of winners) {
    await claimPrize(context, walkerId, rewardId, {
      name: nickname,
      postalCode: '000-0000',
      address: `凪原市${areaName}本町1丁目${entryNumber}番地`,
      phone: '09000000000',
    });
  }
  return winners.map(winner => winner.id);
}

async function loadDrawnReward(
  context: DemoContext,
  staffId: string,
  reward: DrawnReward,
): Promise<void> {
  const rewardId = await insertDemoReward(context, reward);
  const getContextAfter = (dayCount: number) =>
    fixClock(
      context,
      getRelativeTime(context, reward.drawDayOffset + dayCount, 14),
    );

  async function deliverPrizes(offerDay: number, unclaimedCount: number) {
    const ids = await claimPrizes(
      getContextAfter(offerDay + 1),
      rewardId,
      unclaimedCount,
    );
    if (reward.isDispatched && ids.length > 0) {
      await dispatchPrizes(getContextAfter(offerDay + 5), staffId, {ids});
    }
  }

  await chooseSeed(context, rewardId, reward);
  await runDraw(getContextAfter(0), staffId, rewardId);
  await deliverPrizes(0, reward.unclaimedCount);
  if (reward.isDispatched) {
    await reassignPrizes(getContextAfter(CLAIM_PERIOD_DAYS + 1));
    await deliverPrizes(CLAIM_PERIOD_DAYS + 1, 0);
  }
}

export async function loadDraws(context: DemoContext): Promise<void> {
  const {db} = context;
  const administrator = await db
    .selectFrom('staffMembers')
    .select('id')
    .where('role', '=', 'administrator')
    .executeTakeFirstOrThrow();

  await cancelReward(
    fixClock(
      context,
      getRelativeTime(context, CANCELLED_REWARD.drawDayOffset, 14),
    ),
    administrator.id,
    await insertDemoReward(context, CANCELLED_REWARD),
    '会場の改修により公演が中止となったため',
  );
  for (const reward of DRAWN_REWARDS) {
    await loadDrawnReward(context, administrator.id, reward);
  }
  await insertDemoReward(context, CLOSED_REWARD);
  await eraseExpiredAddresses(context);
  // Sent now, so that no winner's message lands on top of a sign-in code in the outbox.
  for (const prize of await db.selectFrom('prizes').select('id').execute()) {
    await notifyWinnerJob.run(context, prize);
  }
}
