import {staffDrawRoutes} from '@michikusa/core/contract/staff/draws';
import {sql} from 'kysely';
import {describe, expect} from 'vitest';
import {lockRows, startRequests} from '../support/concurrency';
import {
  createClosedReward,
  createDrawnReward,
  downloadRecord,
  DRAW_SEED,
  listPrizes,
  runDraw,
  sendAsAdministrator,
  suspendWalker,
} from '../support/drawRecords';
import {enterDraw, grantTickets} from '../support/givingRecords';
import {insertReward} from '../support/records';
import {recomputeOrder} from '../support/referenceDraw';
import {test} from '../support/serverTest';

async function listResults(walkers, params) {
  const rewards = await Promise.all(
    walkers.map(walker => walker.api.rewards.getReward({params})),
  );
  return rewards.map(reward => reward.entry.result);
}

function cancelReward(server, reward) {
  return sendAsAdministrator(server, staffDrawRoutes.cancel, {
    params: {id: reward.id},
    body: {reason: '賞品を用意できないため'},
  });
}

function updateProfile({db}, walker, changes) {
  return db
    .updateTable('profiles')
    .set(changes)
    .where('walkerId', '=', walker.id)
    .execute();
}

describe('running a draw', () => {
  test('the first entries of the drawn order win, and the others lose', async ({
    server,
  }) => {
    const {drawnWalkers, params} = await createDrawnReward(
      server,
      [3, 1, 5, 2],
      {winnerCount: 2},
    );
    expect(await listResults(drawnWalkers, params)).toEqual([
      'won',
      'won',
      'lost',
      'lost',
    ]);
  });

  test('a walker sees their own position in the drawn order', async ({
    server,
  }) => {
    const {drawnWalkers, order, params} = await createDrawnReward(
      server,
      [2, 2, 2],
    );
    expect(await drawnWalkers[2].api.draws.getResult({params})).toMatchObject({
      entryNumber: order[2],
      tickets: 2,
      position: 3,
      entrantCount: 3,
      prize: null,
    });
  });

  test('nobody wins twice when prizes outnumber entrants', async ({server}) => {
    await createDrawnReward(server, [9, 1], {winnerCount: 5});
    const prizes = await listPrizes(server, {
      sort: 'entryNumber',
      order: 'asc',
    });
    expect(prizes.map(prize => prize.entryNumber)).toEqual([1, 2]);
  });

  test('a reward without entrants is drawn with no winners', async ({
    server,
  }) => {
    const {reward} = await createClosedReward(server, []);
    expect(await runDraw(server, reward)).toMatchObject({
      status: 'drawn',
      summary: {entrantCount: 0, winners: []},
    });
  });

  test('it is refused until entries close', async ({server}) => {
    const reward = await insertReward(server.db);
    server.clock.setTime(new Date(reward.drawAt.getTime() - 1));
    await expect(runDraw(server, reward)).rejects.toMatchObject({
      code: 'entries_still_open',
    });
  });

  test.for(['editor', 'helpDesk'])(
    '%s staff can neither run nor cancel it',
    async (role, {server}) => {
      const {params} = await createClosedReward(server, [1]);
      const staff = await server.createStaff(role);
      for (const route of [staffDrawRoutes.run, staffDrawRoutes.cancel]) {
        await expect(
          staff.sendRequest(route, {params, body: {reason: '理由'}}),
        ).rejects.toMatchObject({code: 'forbidden'});
      }
    },
  );

  test('concurrent requests give one result', async ({server}) => {
    const {reward} = await createClosedReward(server, [3, 1, 5], {
      winnerCount: 2,
    });
    const replies = await Promise.all(
      startRequests(4, () => runDraw(server, reward)),
    );
    expect(replies).toEqual(Array(4).fill(replies[0]));
    expect(await listPrizes(server)).toHaveLength(2);
    expect(
      await server.db.selectFrom('auditEvents').select('action').execute(),
    ).toEqual([{action: 'draws.run'}]);
  });

  test('a connection lost midway leaves no result, and the next run completes', async ({
    server,
  }) => {
    const {reward, walkers, params} = await createClosedReward(server, [3, 1]);
    const lock = await lockRows(server.databaseUrl, 'reward_entrants');
    const interruptedRun = runDraw(server, reward).catch(error => error);
    await lock.waitForBlockedQuery();
    await lock.terminateBlockedConnections();
    expect(await interruptedRun).toMatchObject({code: 'unavailable'});
    await lock.release();

    expect(await listResults(walkers, params)).toEqual(['pending', 'pending']);
    await expect(downloadRecord(server, reward)).rejects.toMatchObject({
      code: 'not_found',
    });
    await runDraw(server, reward);
    expect(await listPrizes(server)).toHaveLength(1);
  });

  test('a late entry is refused without waiting for a running draw', async ({
    server,
  }) => {
    const {reward, walkers} = await createClosedReward(server, [1]);
    await grantTickets(server, walkers[0], 1);
    const lock = await lockRows(server.databaseUrl, 'reward_entrants');
    const run = runDraw(server, reward);
    await lock.waitForBlockedQuery();
    await expect(enterDraw(walkers[0], reward, 1)).rejects.toMatchObject({
      code: 'reward_closed',
    });
    await lock.release();
    await run;
  });

  test('stored positions match the record across several batches', async ({
    server,
  }) => {
    const entrantCount = 10_001;
    const {reward} = await createClosedReward(server, [], {entrantCount});
    await sql`
      with walker as (
        insert into walkers (contact, created_at)
        select index || '@example.com', ${reward.publishAt} from generate_series(1, ${entrantCount}) as index
        returning id
      ), profile as (
        insert into profiles (walker_id, nickname, birth_year, area_id, height_cm, affiliation, daily_goal, terms_version, terms_accepted_at)
        select id, 'さんぽ', 1955, ${server.areas[0].id}, 170, 'resident', 8000, 1, ${reward.publishAt} from walker
      )
      insert into reward_entrants (reward_id, entry_number, walker_id, tickets, is_age_confirmed)
      select ${reward.id}, row_number() over (), id, 2, false from walker
    `.execute(server.db);
    await runDraw(server, reward);
    const {order} = await downloadRecord(server, reward);
    const entrants = await server.db
      .selectFrom('rewardEntrants')
      .select(['entryNumber', 'drawPosition'])
      .orderBy('drawPosition')
      .execute();
    expect(entrants).toEqual(
      order.map((entryNumber, index) => ({
        entryNumber,
        drawPosition: index + 1,
      })),
    );
  });
});

describe('eligibility at the draw', () => {
  const DISQUALIFICATIONS = {
    'deleted the account': (_server, walker) =>
      walker.api.account.deleteAccount(),
    'is suspended': suspendWalker,
    'left the city': (server, walker) =>
      updateProfile(server, walker, {affiliation: 'none'}),
    'is 17': (server, walker) =>
      updateProfile(server, walker, {birthYear: 2009}),
    'turns 18 and has not confirmed it': (server, walker) =>
      updateProfile(server, walker, {birthYear: 2008}),
  };

  test.for(Object.keys(DISQUALIFICATIONS))(
    'an entrant who %s is excluded',
    async (name, {server}) => {
      const {reward, walkers} = await createClosedReward(server, [50, 1], {
        winnerCount: 2,
      });
      await DISQUALIFICATIONS[name](server, walkers[0]);
      const {summary} = await runDraw(server, reward);
      expect(summary).toMatchObject({
        entrantCount: 1,
        ticketCount: 1,
        excludedCount: 1,
        winners: [{entryNumber: 2}],
      });
      expect((await downloadRecord(server, reward)).entries).toEqual([
        [1, 0],
        [2, 1],
      ]);
    },
  );

  test('an entrant who confirmed turning 18 takes part', async ({server}) => {
    const reward = await insertReward(server.db);
    const walker = await server.createWalker({birthYear: 2008});
    await grantTickets(server, walker, 1);
    await enterDraw(walker, reward, 1, {isAgeConfirmed: true});
    server.clock.setTime(reward.drawAt);
    await runDraw(server, reward);
    expect(await listResults([walker], {id: reward.id})).toEqual(['won']);
  });
});

describe('the public record', () => {
  test('the documented method reproduces it from the committed seed', async ({
    server,
  }) => {
    const {reward, walkers, params} = await createClosedReward(
      server,
      [3, 1, 5, 2, 8],
    );
    const {seedHash} = await walkers[0].api.rewards.getReward({params});
    await runDraw(server, reward);
    const record = await downloadRecord(server, reward);
    expect(record).toMatchObject({
      seedHash,
      seed: DRAW_SEED,
      order: recomputeOrder(record),
    });
    expect(record.order).toHaveLength(5);
  });

  test('the seed is secret before the draw, from staff too', async ({
    server,
  }) => {
    const {params} = await createClosedReward(server, [1]);
    const replies = [
      await sendAsAdministrator(server, staffDrawRoutes.get, {params}),
      await sendAsAdministrator(server, staffDrawRoutes.list, {}),
    ];
    expect(JSON.stringify(replies)).not.toContain(DRAW_SEED);
    await expect(
      server.anonymous.api.draws.getSummary({params}),
    ).rejects.toMatchObject({code: 'not_found'});
  });

  test('deleting an account leaves it unchanged', async ({server}) => {
    const {reward, winner} = await createDrawnReward(server, [3, 1]);
    const record = await downloadRecord(server, reward);
    await winner.api.account.deleteAccount();
    expect(await downloadRecord(server, reward)).toEqual(record);
  });

  test('the database refuses to change it', async ({server}) => {
    await createDrawnReward(server, [1]);
    await expect(
      server.db.updateTable('draws').set({entriesHash: ''}).execute(),
    ).rejects.toThrow('append-only');
  });
});

describe('cancelling', () => {
  test('it returns the tickets once, however often it is sent', async ({
    server,
  }) => {
    const {reward, walkers, params} = await createClosedReward(server, [3]);
    await Promise.all(startRequests(2, () => cancelReward(server, reward)));
    expect(await listResults(walkers, params)).toEqual(['refunded']);
    expect(await walkers[0].api.points.getSummary()).toMatchObject({
      tickets: 3,
    });
  });

  test('a cancelled reward cannot be drawn', async ({server}) => {
    const {reward} = await createClosedReward(server, [1]);
    await cancelReward(server, reward);
    await expect(runDraw(server, reward)).rejects.toMatchObject({
      code: 'reward_finalized',
    });
  });

  test('a drawn reward cannot be cancelled', async ({server}) => {
    const {reward} = await createDrawnReward(server, [1]);
    await expect(cancelReward(server, reward)).rejects.toMatchObject({
      code: 'reward_finalized',
    });
  });
});
