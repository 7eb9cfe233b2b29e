import {expect} from 'vitest';
import {runDueJobs} from '../../dev/server/dueJobs';
import {
  findRowsContaining,
  listColumns,
  listReferringColumns,
  readAllRows,
} from '../support/catalog';
import {downloadRecord} from '../support/drawRecords';
import {
  DISPLAYED_TEXTS,
  PRIVATE_TEXTS,
} from '../support/populatedCity/personalData';
import {
  SETTLED_YEAR,
  UNSETTLED_YEAR,
} from '../support/populatedCity/populateCity';
import {test} from '../support/populatedCity/populatedTest';
import {getGroup} from '../support/rankingRecords';
import {listDifferences} from '../support/reconciliationRecords';
import {sendSettlementRequest} from '../support/settlementRecords';

const PERSONAL_TEXTS = Object.values({...PRIVATE_TEXTS, ...DISPLAYED_TEXTS});

async function readPublicTotals({server, friend, content}) {
  const drawnRewards = [content.claimedReward, content.dispatchedReward];
  return {
    schools: await friend.api.schools.listSchoolProgress(),
    schoolPage: await friend.api.impact.getSchoolPage({params: content.school}),
    settlements: await Promise.all(
      [SETTLED_YEAR, UNSETTLED_YEAR].map(fiscalYear =>
        sendSettlementRequest(server, 'getSettlement', {params: {fiscalYear}}),
      ),
    ),
    draws: await Promise.all(
      drawnRewards.map(reward => downloadRecord(server, reward)),
    ),
  };
}

test('the populated city has a row for every column that refers to a walker', async ({
  city,
  pool,
}) => {
  const rowsByTable = await readAllRows(pool);
  const columns = await listReferringColumns(pool, 'walkers');
  const unusedColumns = columns.filter(
    ({table, column}) =>
      !rowsByTable[table].some(row => row[column] === city.walker.id),
  );
  expect(columns.map(({name}) => name)).toContain('groups.owner_id');
  expect(unusedColumns.map(({name}) => name)).toEqual([]);
});

test('the populated city stores every personal text', async ({city}) => {
  const storedText = JSON.stringify(
    await readAllRows(city.server.context.pool),
  );
  expect(PERSONAL_TEXTS.filter(text => !storedText.includes(text))).toEqual([]);
});

test('every walker_id column has a foreign key', async ({pool}) => {
  const columns = await listColumns(pool);
  expect(
    columns.filter(
      ({name, referencedTable}) =>
        name.endsWith('walker_id') && referencedTable !== 'walkers',
    ),
  ).toEqual([]);
});

test('every column that refers to a walker has an index', async ({pool}) => {
  const columns = await listReferringColumns(pool, 'walkers');
  expect(columns.filter(column => !column.isIndexed)).toEqual([]);
});

test("deletion leaves neither the walker's id nor a personal text in any table", async ({
  city: {walker},
  pool,
}) => {
  await walker.api.account.deleteAccount();
  expect(
    await findRowsContaining(pool, [walker.id, ...PERSONAL_TEXTS]),
  ).toEqual([]);
});

test('deletion changes no school total, settlement or draw', async ({city}) => {
  const expectedTotals = await readPublicTotals(city);
  await city.walker.api.account.deleteAccount();
  expect(await readPublicTotals(city)).toEqual(expectedTotals);
});

test('the recount finds no difference after a deletion', async ({
  city: {walker},
  server,
}) => {
  await walker.api.account.deleteAccount();
  expect(await listDifferences(server)).toEqual([]);
});

test("a deleted walker's group passes to its other member", async ({
  city: {walker, friend, group},
}) => {
  await walker.api.account.deleteAccount();
  expect(await getGroup(friend, group)).toMatchObject({
    isOwner: true,
    memberCount: 1,
  });
});

test('no job sends a message to a deleted walker', async ({
  city: {walker},
  server,
}) => {
  await walker.api.account.deleteAccount();
  server.outbox.messages.length = 0;
  await runDueJobs(server.context, new Date(0));
  expect(server.outbox.messages).toEqual([]);
});
