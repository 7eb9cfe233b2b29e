import {staffPrizeRoutes} from '@michikusa/core/contract/staff/draws';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {describe, expect} from 'vitest';
import {eraseExpiredAddresses} from '../../server/src/modules/draws/eraseAddresses';
import {reassignPrizes} from '../../server/src/modules/draws/reassignPrizes';
import {countOutcomes} from '../support/concurrency';
import {
  claimPrize,
  createDrawnReward,
  DELIVERY,
  dispatchClaimedPrizes,
  listPrizes,
  sendAsAdministrator,
  suspendWalker,
} from '../support/drawRecords';
import {test as serverTest} from '../support/serverTest';

const CSV_HEADER = '\ufeff賞品,応募番号,氏名,郵便番号,住所,電話番号\r\n';

const test = serverTest.extend({
  /** Two winners, of whom the first has claimed. */
  async draw({server}, provide) {
    const draw = await createDrawnReward(server, [1, 1], {winnerCount: 2});
    await claimPrize(draw.winner, draw.reward);
    const [claimedPrize, unclaimedPrize] = await listPrizes(server);
    await provide({...draw, claimedPrize, unclaimedPrize});
  },
});

async function exportCsv(server) {
  const response = await sendAsAdministrator(
    server,
    staffPrizeRoutes.exportCsv,
    {body: {}},
  );
  return response.body;
}

function releasePrize(server, {id}) {
  return sendAsAdministrator(server, staffPrizeRoutes.release, {params: {id}});
}

function listAddresses({db}) {
  return db.selectFrom('prizeAddresses').selectAll().execute();
}

function listAuditEvents({db}, action) {
  return db
    .selectFrom('auditEvents')
    .selectAll()
    .where('action', '=', action)
    .execute();
}

test('the list of prizes holds no part of an address', ({draw}) => {
  for (const text of Object.values(DELIVERY)) {
    expect(JSON.stringify(draw.claimedPrize)).not.toContain(text);
  }
});

test('an editor is refused by every prize route', async ({server, draw}) => {
  const editor = await server.createStaff('editor');
  for (const route of Object.values(staffPrizeRoutes)) {
    await expect(
      editor.sendRequest(route, {params: {id: draw.claimedPrize.id}}),
    ).rejects.toMatchObject({code: 'forbidden'});
  }
});

test('each look at an address is audited against the walker', async ({
  server,
  draw,
}) => {
  const staff = await server.createStaff('helpDesk');
  const request = {params: {id: draw.claimedPrize.id}};
  expect(await staff.sendRequest(staffPrizeRoutes.getAddress, request)).toEqual(
    DELIVERY,
  );
  await staff.sendRequest(staffPrizeRoutes.getAddress, request);
  const expectedEvent = {
    staffId: staff.id,
    walkerId: draw.winner.id,
    targetLabel: '新米5kg',
  };
  expect(await listAuditEvents(server, 'prizes.viewAddress')).toMatchObject([
    expectedEvent,
    expectedEvent,
  ]);
});

test('the export lists claimed prizes, with formulas escaped', async ({
  server,
  draw,
}) => {
  await claimPrize(draw.winner, draw.reward, {name: '髙橋', address: '=1+1'});
  expect(await exportCsv(server)).toBe(
    `${CSV_HEADER}新米5kg,${draw.order[0]},髙橋,012-3456,"\t=1+1",090-1234-5678\r\n`,
  );
});

test('the export leaves out a suspended winner', async ({server, draw}) => {
  await suspendWalker(server, draw.winner);
  expect(await exportCsv(server)).toBe(CSV_HEADER);
});

test('the export is audited against each walker in it', async ({
  server,
  draw,
}) => {
  await exportCsv(server);
  expect(await listAuditEvents(server, 'prizes.export')).toMatchObject([
    {walkerId: draw.winner.id},
  ]);
});

test('an exported address can no longer be changed', async ({server, draw}) => {
  await exportCsv(server);
  await expect(
    claimPrize(draw.winner, draw.reward, {address: '南区4-5'}),
  ).rejects.toMatchObject({code: 'address_locked'});
});

test('a retried claim succeeds after the export', async ({server, draw}) => {
  await exportCsv(server);
  expect(await claimPrize(draw.winner, draw.reward)).toMatchObject({
    delivery: DELIVERY,
  });
});

test('a batch with an unclaimed prize dispatches nothing', async ({
  server,
  draw,
}) => {
  const body = {ids: [draw.claimedPrize.id, draw.unclaimedPrize.id]};
  await expect(
    sendAsAdministrator(server, staffPrizeRoutes.dispatch, {body}),
  ).rejects.toMatchObject({code: 'prize_not_claimed'});
  expect(await listPrizes(server, {status: 'dispatched'})).toEqual([]);
});

test('a repeated dispatch keeps its time and replaces the tracking number', async ({
  server,
  draw,
}) => {
  await dispatchClaimedPrizes(server, {trackingNumber: '1111'});
  const dispatchedAt = server.clock.now().toISOString();
  server.clock.advanceTime(DAY_MS);
  await sendAsAdministrator(server, staffPrizeRoutes.dispatch, {
    body: {ids: [draw.claimedPrize.id], trackingNumber: '2222'},
  });
  expect(await draw.winner.api.draws.listPrizes()).toMatchObject({
    prizes: [{status: 'dispatched', dispatchedAt, trackingNumber: '2222'}],
  });
});

test('the address and tracking number are erased 90 days after dispatch', async ({
  server,
  draw,
}) => {
  await dispatchClaimedPrizes(server, {trackingNumber: '1111'});
  server.clock.advanceTime(90 * DAY_MS - 1);
  await eraseExpiredAddresses(server.context);
  expect(await listAddresses(server)).toHaveLength(1);

  server.clock.advanceTime(1);
  await eraseExpiredAddresses(server.context);
  expect(
    await draw.winner.api.draws.getResult({params: draw.params}),
  ).toMatchObject({
    prize: {status: 'dispatched', trackingNumber: null},
    delivery: null,
  });
});

test('the address is erased with the account', async ({server, draw}) => {
  await draw.winner.api.account.deleteAccount();
  expect(await listAddresses(server)).toEqual([]);
});

test('a released address can be changed again', async ({server, draw}) => {
  await exportCsv(server);
  await releasePrize(server, draw.claimedPrize);
  expect(
    await claimPrize(draw.winner, draw.reward, {address: '南区4-5'}),
  ).toMatchObject({delivery: {address: '南区4-5'}});
});

test('a dispatched prize cannot be released', async ({server, draw}) => {
  await dispatchClaimedPrizes(server);
  await expect(releasePrize(server, draw.claimedPrize)).rejects.toMatchObject({
    code: 'prize_not_claimed',
  });
});

const DISCLOSING_STEPS = {
  exported: exportCsv,
  viewed: (server, {id}) =>
    sendAsAdministrator(server, staffPrizeRoutes.getAddress, {params: {id}}),
};

describe.for(Object.keys(DISCLOSING_STEPS))(
  'an account deleted after its address was %s',
  disclosure => {
    async function deleteWinner(server) {
      const {reward, winner, drawnWalkers} = await createDrawnReward(
        server,
        [1, 1],
      );
      await claimPrize(winner, reward);
      const [prize] = await listPrizes(server);
      await DISCLOSING_STEPS[disclosure](server, prize);
      await winner.api.account.deleteAccount();
      await reassignPrizes(server.context);
      return {prize, alternate: drawnWalkers[1]};
    }

    test('passes its prize to nobody', async ({server}) => {
      await deleteWinner(server);
      expect(await listPrizes(server)).toMatchObject([
        {status: 'claimed', accountStatus: 'deleted', hasAddress: false},
      ]);
    });

    test('is left out of the next export', async ({server}) => {
      await deleteWinner(server);
      expect(await exportCsv(server)).toBe(CSV_HEADER);
    });

    test('can have its prize marked as dispatched', async ({server}) => {
      await deleteWinner(server);
      await dispatchClaimedPrizes(server);
      await reassignPrizes(server.context);
      expect(await listPrizes(server)).toMatchObject([{status: 'dispatched'}]);
    });

    test('passes its prize to the alternate once staff release it', async ({
      server,
    }) => {
      const {prize, alternate} = await deleteWinner(server);
      await releasePrize(server, prize);
      await reassignPrizes(server.context);
      expect(await alternate.api.draws.listPrizes()).toMatchObject({
        prizes: [{status: 'unclaimed'}],
      });
    });

    test('has its prize either dispatched or released when the two race', async ({
      server,
    }) => {
      const {prize} = await deleteWinner(server);
      expect(
        await countOutcomes([
          releasePrize(server, prize),
          sendAsAdministrator(server, staffPrizeRoutes.dispatch, {
            body: {ids: [prize.id]},
          }),
        ]),
      ).toEqual({ok: 1, prize_not_claimed: 1});
    });
  },
);
