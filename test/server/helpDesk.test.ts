import {randomUUID} from 'node:crypto';
import {
  helpDeskRoutes,
  MAX_WALKER_MATCHES,
} from '@michikusa/core/contract/staff/helpDesk';
import {
  reportedNameRoutes,
  reviewRoutes,
} from '@michikusa/core/contract/staff/moderation';
import {recoveryRoutes} from '@michikusa/core/contract/staff/recoveries';
import {expect} from 'vitest';
import {computeRankings} from '../../server/src/modules/rankings/computeRankings';
import {TEST_TODAY} from '../fakes/manualClock';
import {syncDay} from '../support/helpDeskRecords';
import {test} from '../support/helpDeskTest';
import {getRanking, insertWalkers} from '../support/rankingRecords';
import {insertRow} from '../support/records';
import {listAuditEvents} from '../support/staffRecords';

async function findNicknames(desk, text, birthYear = undefined) {
  const {items} = await desk.walkers.searchWalkers({body: {text, birthYear}});
  return items.map(item => item.nickname);
}

async function readWalker(desk, {id}) {
  return [
    await desk.walkers.getWalker({params: {id}}),
    await desk.walkers.listStepDays({params: {id}, query: {month: TEST_TODAY}}),
    await desk.walkers.listLedgerEntries({params: {id}, query: {}}),
  ];
}

test('a contact is found however it is typed', async ({server, desk}) => {
  await server.createWalker({contact: '+819012345678', nickname: '電話'});
  await server.createWalker({contact: 'aruku@example.com', nickname: 'メール'});
  expect(await findNicknames(desk, '０９０ー１２３４ー５６７８')).toEqual([
    '電話',
  ]);
  expect(await findNicknames(desk, ' Aruku＠Example.com')).toEqual(['メール']);
});

test('a nickname is found by its start in any width or kana, exact match first', async ({
  server,
  desk,
}) => {
  await insertWalkers(server, [
    {nickname: 'サンポ 好き'},
    {nickname: 'さんぽ'},
    {nickname: 'ねこ'},
  ]);
  expect(await findNicknames(desk, 'ｻﾝﾎﾟ')).toEqual(['さんぽ', 'サンポ 好き']);
});

test('wildcard characters are searched as text', async ({server, desk}) => {
  await insertWalkers(server, [{nickname: '%歩'}, {nickname: '散歩'}]);
  expect(await findNicknames(desk, '%')).toEqual(['%歩']);
});

test('matches are capped, and the birth year narrows them', async ({
  server,
  desk,
}) => {
  await insertWalkers(server, [
    ...Array(MAX_WALKER_MATCHES).fill({}),
    {nickname: 'さんぽ道', birthYear: 1948},
  ]);
  const {items, hasMore} = await desk.walkers.searchWalkers({
    body: {text: 'さんぽ'},
  });
  expect([items.length, hasMore]).toEqual([MAX_WALKER_MATCHES, true]);
  expect(await findNicknames(desk, 'さんぽ', 1948)).toEqual(['さんぽ道']);
});

test("the detail shows the phone's last sync, not a day entered by staff", async ({
  server,
  desk,
  walker,
}) => {
  await syncDay(walker, 5000, '2026-10-13');
  const syncedAt = server.clock.now().toISOString();
  server.clock.advanceTime(1000);
  await desk.correctSteps(walker, 2000);
  expect(await desk.walkers.getWalker({params: {id: walker.id}})).toMatchObject(
    {
      contact: walker.contact,
      isSignedIn: true,
      lastSync: {syncedAt, source: 'healthKit'},
      points: {balance: 15},
    },
  );
});

test('no reply holds weight or a figure derived from it', async ({
  server,
  desk,
  walker,
}) => {
  await insertRow(server.db, 'weightEntries', {
    walkerId: walker.id,
    date: TEST_TODAY,
    weightKg: 73.4,
    editedAt: server.clock.now(),
  });
  await syncDay(walker, 5000);
  expect(JSON.stringify(await readWalker(desk, walker))).not.toMatch(
    /73\.4|weight|bmi|kcal/i,
  );
});

test('every search and look is audited, without the contact', async ({
  server,
  desk,
  walker,
}) => {
  await findNicknames(desk, walker.contact);
  await readWalker(desk, walker);
  const events = await listAuditEvents(server.db);
  expect(
    events.map(event => [event.action, event.staffId, event.walkerId]),
  ).toEqual([
    ['walkers.search', desk.id, null],
    ['walkers.view', desk.id, walker.id],
    ['walkers.viewSteps', desk.id, walker.id],
    ['walkers.viewLedger', desk.id, walker.id],
  ]);
  expect(JSON.stringify(events)).not.toContain(walker.contact);
});

test('an unknown walker is not found', async ({desk}) => {
  const request = {params: {id: randomUUID()}, query: {month: TEST_TODAY}};
  for (const name of [
    'getWalker',
    'listStepDays',
    'listLedgerEntries',
    'reinstateWalker',
  ]) {
    await expect(desk.walkers[name](request)).rejects.toMatchObject({
      code: 'not_found',
    });
  }
});

test('an editor is refused by every help-desk route', async ({
  server,
  walker,
}) => {
  const editor = await server.createStaff('editor');
  const routes = [
    helpDeskRoutes,
    recoveryRoutes,
    reportedNameRoutes,
    reviewRoutes,
  ].flatMap(Object.values);
  for (const route of routes) {
    await expect(
      editor.sendRequest(route, {params: {id: walker.id}}),
    ).rejects.toMatchObject({code: 'forbidden'});
  }
});

test('exclusion removes a walker from the rankings until it is lifted', async ({
  server,
  desk,
  walker,
}) => {
  const params = {id: walker.id};
  await syncDay(walker, 9000);
  await computeRankings(server.context);
  await desk.walkers.setRankingExclusion({params, body: {isExcluded: true}});
  expect((await getRanking(walker)).entries).toEqual([]);
  await desk.walkers.setRankingExclusion({params, body: {isExcluded: false}});
  expect((await getRanking(walker)).entries).toHaveLength(1);
});

test('a suspended walker cannot sync until reinstated', async ({
  desk,
  walker,
}) => {
  const params = {id: walker.id};
  await desk.walkers.suspendWalker({params, body: {reason: '複数アカウント'}});
  await expect(syncDay(walker, 9000)).rejects.toMatchObject({
    code: 'account_suspended',
  });
  await desk.walkers.reinstateWalker({params});
  expect(await syncDay(walker, 9000)).toMatchObject({balance: 20});
});

test('deleting an account removes its help-desk records', async ({
  server,
  desk,
  walker,
}) => {
  await desk.correctSteps(walker, 9000);
  await desk.adjustPoints(walker, 5);
  await desk.requestRecovery(walker);
  await walker.api.account.deleteAccount();
  for (const table of [
    'stepCorrections',
    'pointAdjustments',
    'accountRecoveries',
  ]) {
    expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
  }
  expect(JSON.stringify(await listAuditEvents(server.db))).not.toContain(
    walker.id,
  );
});
