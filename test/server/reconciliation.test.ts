import {
  MAX_STORED_DIFFERENCES,
  reconciliationRoutes,
} from '@michikusa/core/contract/staff/reconciliation';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {expect, vi} from 'vitest';
import {runDueJobs} from '../../dev/server/dueJobs';
import {buildProgram} from '../../server/src/cli/buildProgram';
import {runReconciliation} from '../../server/src/modules/reconciliation/runReconciliation';
import {syncDay} from '../support/helpDeskRecords';
import {corruptData, listDifferences} from '../support/reconciliationRecords';
import {test} from '../support/serverTest';
import {listAuditEvents} from '../support/staffRecords';

async function deleteStepAward(server, walker) {
  await syncDay(walker, 2000);
  await corruptData(server, 'delete from ledger_entries');
}

async function runAuditCommand(server, ...options) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await buildProgram(action => action(server.context)).parseAsync(
      ['audit', ...options],
      {from: 'user'},
    );
    return {lines: log.mock.calls.flat(), exitCode: process.exitCode ?? 0};
  } finally {
    log.mockRestore();
    process.exitCode = 0;
  }
}

async function sendRequest(server, routeName, role = 'administrator') {
  const staff = await server.createStaff(role);
  return staff.sendRequest(reconciliationRoutes[routeName]);
}

function insertWalkersWithWrongBalances(server, walkerCount) {
  return corruptData(
    server,
    `insert into walkers (contact, created_at) select number || '@example.com', '2026-10-01' from generate_series(1, ${walkerCount}) as number;
    insert into point_balances select id, 2026, 1 from walkers`,
  );
}

test('the command exits with 0 when everything agrees', async ({
  server,
  walker,
}) => {
  await syncDay(walker, 2000);
  expect(await runAuditCommand(server)).toEqual({
    lines: ['Walkers recounted: 1. Differences: 0.'],
    exitCode: 0,
  });
});

test('the command names a difference and exits with 1', async ({
  server,
  walker,
}) => {
  await deleteStepAward(server, walker);
  expect(await runAuditCommand(server)).toEqual({
    lines: [
      `steps, walker ${walker.id}, fiscal year 2026, "2026-10-14": expected 5, found 0`,
      'Walkers recounted: 1. Differences: 1.',
    ],
    exitCode: 1,
  });
});

test('--json prints one JSON document', async ({server, walker}) => {
  await deleteStepAward(server, walker);
  const {lines} = await runAuditCommand(server, '--json');
  expect(JSON.parse(lines.join('\n'))).toMatchObject({
    walkerCount: 1,
    differenceCount: 1,
    differences: [{kind: 'steps', walkerId: walker.id, expected: 5, actual: 0}],
  });
});

test('every walker is recounted once, also at the ends of an id range', async ({
  server,
}) => {
  const boundaryIds = [...'0123456789abcdef'].flatMap(digit => [
    digit.padEnd(32, '0'),
    digit.padEnd(32, 'f'),
  ]);
  await server.db
    .insertInto('walkers')
    .values(
      boundaryIds.map(id => ({
        id,
        contact: `${id}@example.com`,
        createdAt: server.clock.now(),
      })),
    )
    .execute();
  await insertWalkersWithWrongBalances(server, 200);
  const walkers = await server.db
    .selectFrom('walkers')
    .select('id as walkerId')
    .orderBy('id')
    .execute();
  expect(await listDifferences(server)).toMatchObject(walkers);
});

test('differences beyond the stored ones are still counted', async ({
  server,
}) => {
  await insertWalkersWithWrongBalances(server, MAX_STORED_DIFFERENCES + 1);
  await runReconciliation(server.context);
  const {result} = await sendRequest(server, 'getLatestResult');
  const {differences} = await sendRequest(server, 'listDifferences');
  expect(result.differenceCount).toBe(MAX_STORED_DIFFERENCES + 1);
  expect(differences).toHaveLength(MAX_STORED_DIFFERENCES);
});

test('the nightly job saves a result for the dashboard', async ({server}) => {
  expect(await sendRequest(server, 'getLatestResult')).toEqual({result: null});
  server.clock.setTime('2026-10-15T02:40:00+09:00');
  await runDueJobs(server.context, new Date('2026-10-15T02:39:00+09:00'));
  expect(
    (await sendRequest(server, 'getLatestResult', 'editor')).result,
  ).toEqual({
    finishedAt: server.clock.now().toISOString(),
    walkerCount: 0,
    differenceCount: 0,
    isOverdue: false,
  });
});

test('a result is overdue after a missed night', async ({server}) => {
  await runReconciliation(server.context);
  server.clock.advanceTime(2 * DAY_MS);
  expect((await sendRequest(server, 'getLatestResult')).result.isOverdue).toBe(
    true,
  );
});

test('a clean run replaces the earlier differences', async ({server}) => {
  await insertWalkersWithWrongBalances(server, 1);
  await runReconciliation(server.context);
  await server.db.deleteFrom('pointBalances').execute();
  await runReconciliation(server.context);
  expect(await sendRequest(server, 'listDifferences')).toEqual({
    differences: [],
  });
});

test("reading a walker's differences is recorded in the audit log", async ({
  server,
  walker,
}) => {
  await deleteStepAward(server, walker);
  await runReconciliation(server.context);
  await sendRequest(server, 'listDifferences');
  expect(await listAuditEvents(server.db)).toMatchObject([
    {action: 'reconciliation.view'},
  ]);
});

test('an editor cannot read the differences', async ({server}) => {
  await expect(
    sendRequest(server, 'listDifferences', 'editor'),
  ).rejects.toMatchObject({code: 'forbidden'});
});

test("deleting an account deletes the account's differences", async ({
  server,
  walker,
}) => {
  await deleteStepAward(server, walker);
  await runReconciliation(server.context);
  await walker.api.account.deleteAccount();
  expect(await sendRequest(server, 'listDifferences')).toEqual({
    differences: [],
  });
});
