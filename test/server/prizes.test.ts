import {DAY_MS} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import {pino} from 'pino';
import {describe, expect, vi} from 'vitest';
import {runDueJobs, runQueuedJobs} from '../../dev/server/dueJobs';
import {collectAccountData} from '../../server/src/modules/account/collectAccountData';
import {reassignPrizes} from '../../server/src/modules/draws/reassignPrizes';
import {countOutcomes, lockRows, startRequests} from '../support/concurrency';
import {
  claimPrize,
  createDrawnReward,
  DELIVERY,
  dispatchClaimedPrizes,
  listPrizes,
  suspendWalker,
} from '../support/drawRecords';
import {startTestServer, test} from '../support/serverTest';

// Every draw here runs on 1 December 2026.
const LAST_CLAIM_TIME = '2026-12-15T23:59:59.999+09:00';
const FORFEIT_TIME = '2026-12-16T00:00:00+09:00';

async function listPrizeStatuses(walkers) {
  const replies = await Promise.all(
    walkers.map(walker => walker.api.draws.listPrizes()),
  );
  return replies.map(({prizes}) => prizes[0]?.status ?? null);
}

function listWinnerMessages(server) {
  return server.outbox.messages.filter(({text}) => text.includes('新米5kg'));
}

function passDeadline(server) {
  server.clock.setTime(FORFEIT_TIME);
  return reassignPrizes(server.context);
}

describe('notifying winners', () => {
  test('only the winner gets a message, which names the deadline', async ({
    server,
  }) => {
    const {winner} = await createDrawnReward(server, [1, 1]);
    await runQueuedJobs(server.context);
    expect(listWinnerMessages(server)).toMatchObject([
      {
        to: winner.contact,
        text: expect.stringContaining('2026年12月15日までに'),
      },
    ]);
  });

  test('a winner with a mobile number gets an SMS in their language', async ({
    server,
  }) => {
    await createDrawnReward(server, [1]);
    await server.db
      .updateTable('walkers')
      .set({contact: '+819012345678', language: 'en'})
      .execute();
    await runQueuedJobs(server.context);
    expect(listWinnerMessages(server)).toEqual([
      {
        to: '+819012345678',
        text: expect.stringContaining('by December 15, 2026'),
      },
    ]);
  });

  test('a failed message is retried, and the other winner gets no duplicate', async () => {
    const server = await startTestServer({logger: pino({level: 'silent'})});
    const {walkers} = await createDrawnReward(server, [1, 1], {winnerCount: 2});
    vi.spyOn(server.outbox, 'sendMail').mockRejectedValueOnce(
      new Error('Connection refused'),
    );
    await runQueuedJobs(server.context);
    await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
      server.db,
    );
    await runQueuedJobs(server.context);
    expect(
      listWinnerMessages(server)
        .map(({to}) => to)
        .sort(),
    ).toEqual(walkers.map(({contact}) => contact).sort());
  });
});

describe('claiming', () => {
  test('an address is stored clean, however it was typed', async ({server}) => {
    const {reward, winner} = await createDrawnReward(server, [1]);
    const result = await claimPrize(winner, reward, {
      name: ' 髙﨑\u3000\ufa19 ',
      postalCode: '〒０１２ー３４５６',
      address: 'テスト市北区１－２\nコーポ101 ',
      phone: '０３（１２３４）５６７８',
    });
    expect(result).toMatchObject({
      prize: {status: 'claimed'},
      delivery: {
        name: '髙﨑 \ufa19',
        postalCode: '012-3456',
        address: 'テスト市北区１－２ コーポ101',
        phone: '03-1234-5678',
      },
    });
  });

  test.for([
    {name: '\u3000'},
    {postalCode: '123-456'},
    {address: 'a\u0000b'},
    {phone: '1234-5678'},
  ])('%j is refused', async (overrides, {server}) => {
    const {reward, winner} = await createDrawnReward(server, [1]);
    await expect(claimPrize(winner, reward, overrides)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('an entrant who lost cannot claim', async ({server}) => {
    const {reward, drawnWalkers} = await createDrawnReward(server, [1, 1]);
    await expect(claimPrize(drawnWalkers[1], reward)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('the winner can correct the address', async ({server}) => {
    const {reward, winner} = await createDrawnReward(server, [1]);
    await claimPrize(winner, reward);
    const {delivery} = await claimPrize(winner, reward, {address: '南区4-5'});
    expect(delivery).toEqual({...DELIVERY, address: '南区4-5'});
  });

  test('a claim in the last millisecond keeps the prize', async ({server}) => {
    const {reward, winner, drawnWalkers} = await createDrawnReward(
      server,
      [1, 1],
    );
    server.clock.setTime(LAST_CLAIM_TIME);
    await claimPrize(winner, reward);
    await passDeadline(server);
    expect(await listPrizeStatuses(drawnWalkers)).toEqual(['claimed', null]);
  });

  test('a claim that races the job leaves one holder of the prize', async ({
    server,
  }) => {
    const {reward, winner, drawnWalkers} = await createDrawnReward(
      server,
      [1, 1],
    );
    server.clock.setTime(LAST_CLAIM_TIME);
    const lock = await lockRows(server.databaseUrl, 'prizes');
    const outcomes = countOutcomes([claimPrize(winner, reward)]);
    await lock.waitForBlockedQuery();
    await Promise.all([passDeadline(server), lock.release()]);
    const expectedStatuses = (await outcomes).ok
      ? ['claimed', null]
      : ['forfeited', 'unclaimed'];
    expect(await listPrizeStatuses(drawnWalkers)).toEqual(expectedStatuses);
  });

  test('a late claim is refused even before the job has run', async ({
    server,
  }) => {
    const {reward, winner} = await createDrawnReward(server, [1]);
    server.clock.setTime(FORFEIT_TIME);
    await expect(claimPrize(winner, reward)).rejects.toMatchObject({
      code: 'claim_period_ended',
    });
  });

  test("the data export holds only the walker's own prizes", async ({
    server,
  }) => {
    const {reward, winner} = await createDrawnReward(server, [1, 1], {
      winnerCount: 2,
    });
    await claimPrize(winner, reward);
    const {prizes} = await collectAccountData(server.db, winner.id);
    expect(prizes).toMatchObject([
      {title: reward.title, status: 'claimed', ...DELIVERY},
    ]);
  });
});

describe('alternates', () => {
  test('the scheduled job offers an unclaimed prize to the next in order, for 14 days', async ({
    server,
  }) => {
    const {reward, drawnWalkers, params} = await createDrawnReward(
      server,
      [1, 2, 3],
    );
    server.clock.setTime('2026-12-16T09:00:00+09:00');
    await runDueJobs(server.context, reward.drawAt);
    expect(await listPrizeStatuses(drawnWalkers)).toEqual([
      'forfeited',
      'unclaimed',
      null,
    ]);
    expect(await drawnWalkers[1].api.draws.getResult({params})).toMatchObject({
      prize: {lastClaimDate: '2026-12-30'},
    });
    expect(listWinnerMessages(server)).toMatchObject([
      {to: drawnWalkers[1].contact},
    ]);
  });

  test('the result of the entry moves with the prize', async ({server}) => {
    await createDrawnReward(server, [1, 2, 3]);
    await passDeadline(server);
    const entrants = await server.db
      .selectFrom('rewardEntrants')
      .select('result')
      .orderBy('drawPosition')
      .execute();
    expect(entrants.map(({result}) => result)).toEqual(['lost', 'won', 'lost']);
  });

  test('deleted and suspended alternates are skipped', async ({server}) => {
    const {drawnWalkers, order} = await createDrawnReward(server, [1, 2, 3, 4]);
    await drawnWalkers[1].api.account.deleteAccount();
    await suspendWalker(server, drawnWalkers[2]);
    await passDeadline(server);
    expect(await listPrizes(server, {status: 'unclaimed'})).toMatchObject([
      {entryNumber: order[3]},
    ]);
  });

  test('concurrent jobs make one offer', async ({server}) => {
    const {drawnWalkers} = await createDrawnReward(server, [1, 2, 3]);
    await Promise.all(startRequests(3, () => passDeadline(server)));
    expect(await listPrizeStatuses(drawnWalkers)).toEqual([
      'forfeited',
      'unclaimed',
      null,
    ]);
  });

  test('nobody gets a second offer when the order runs out', async ({
    server,
  }) => {
    const {drawnWalkers} = await createDrawnReward(server, [1, 2]);
    await passDeadline(server);
    server.clock.advanceTime(15 * DAY_MS);
    await reassignPrizes(server.context);
    expect(await listPrizeStatuses(drawnWalkers)).toEqual([
      'forfeited',
      'forfeited',
    ]);
  });

  test.for([
    ['unclaimed', 'unclaimed'],
    ['claimed', 'unclaimed'],
    ['dispatched', null],
  ])(
    "deleting the account of a winner whose prize is %s makes the alternate's %s",
    async ([status, expectedStatus], {server}) => {
      const {reward, winner, drawnWalkers} = await createDrawnReward(
        server,
        [1, 2],
      );
      if (status !== 'unclaimed') {
        await claimPrize(winner, reward);
      }
      if (status === 'dispatched') {
        await dispatchClaimedPrizes(server);
      }
      await winner.api.account.deleteAccount();
      await reassignPrizes(server.context);
      expect(await listPrizeStatuses([drawnWalkers[1]])).toEqual([
        expectedStatus,
      ]);
    },
  );
});
