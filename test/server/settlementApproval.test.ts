import {settlementRoutes} from '@michikusa/core/contract/staff/settlement';
import {sql} from 'kysely';
import {expect} from 'vitest';
import {closeFiscalYear} from '../../server/src/ledger/yearEnd';
import {deleteAccount} from '../../server/src/modules/account/deleteAccount';
import {countOutcomes, startRequests} from '../support/concurrency';
import {insertSchool} from '../support/records';
import {test} from '../support/serverTest';
import {
  approveSettlement,
  endFiscalYear,
  FISCAL_YEAR,
  getSettlement,
  grantAndDonate,
  savePlan,
  settleYear,
  updateSchool,
  YEAR_END,
} from '../support/settlementRecords';

test('over budget, every share shrinks in proportion', async ({
  server,
  walker,
}) => {
  await grantAndDonate(
    server,
    walker,
    2000,
    await insertSchool(server.db, {nameKana: 'あ'}),
  );
  await insertSchool(server.db, {nameKana: 'い'});
  await grantAndDonate(server, walker, 2000);
  expect(await settleYear(server, {budgetYen: 200})).toMatchObject({
    status: 'approved',
    uncappedYen: 400,
    totalYen: 200,
    lines: [{yen: 150}, {yen: 50}],
  });
});

test('refuses approval while the expiry job is running', async ({server}) => {
  await savePlan(server);
  server.clock.setTime(YEAR_END);
  await closeFiscalYear(server.db, FISCAL_YEAR, server.clock.now());
  await expect(approveSettlement(server)).rejects.toMatchObject({
    code: 'expiry_not_completed',
  });
});

test('refuses approval without a budget', async ({server}) => {
  await endFiscalYear(server);
  await expect(approveSettlement(server)).rejects.toMatchObject({
    code: 'budget_not_set',
  });
});

test('refuses approval of figures that changed after the preview', async ({
  server,
}) => {
  await savePlan(server);
  await endFiscalYear(server);
  const preview = await getSettlement(server);
  await insertSchool(server.db);
  await expect(approveSettlement(server, preview)).rejects.toMatchObject({
    code: 'settlement_changed',
  });
});

test.for(['editor', 'helpDesk'])(
  'refuses approval by the %s role',
  async (role, {server}) => {
    const staff = await server.createStaff(role);
    await expect(
      staff.sendRequest(settlementRoutes.approveSettlement, {
        params: {fiscalYear: FISCAL_YEAR},
        body: {previewHash: '0'},
      }),
    ).rejects.toMatchObject({code: 'forbidden'});
  },
);

test('concurrent approvals give one settlement', async ({server}) => {
  await insertSchool(server.db);
  await savePlan(server);
  await endFiscalYear(server);
  const preview = await getSettlement(server);
  const requests = startRequests(4, () => approveSettlement(server, preview));
  expect(await countOutcomes(requests)).toEqual({
    ok: 1,
    settlement_approved: 3,
  });
});

test('audits the plan and the approval', async ({server}) => {
  await settleYear(server);
  expect(
    await server.db
      .selectFrom('auditEvents')
      .select('action')
      .orderBy('id')
      .execute(),
  ).toEqual([
    {action: 'settlements.savePlan'},
    {action: 'settlements.approve'},
  ]);
});

test('refuses a change to the plan of an approved year', async ({server}) => {
  await settleYear(server);
  await expect(savePlan(server, {version: 1})).rejects.toMatchObject({
    code: 'settlement_approved',
  });
});

test('later changes to schools and accounts leave the settlement as approved', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 500, school);
  const expected = await settleYear(server);
  await updateSchool(server, school, {name: '統合小学校', isActive: false});
  await insertSchool(server.db);
  await deleteAccount(server.context, walker.id);
  expect(await getSettlement(server)).toEqual(expected);
});

test.for([
  'update settlements set total_yen = 1',
  'delete from settlements',
  'update settlement_lines set yen = 1',
  'delete from settlement_lines',
  'insert into settlement_lines select * from settlement_lines',
  'update settlement_plans set budget_yen = 1',
  'truncate settlements cascade',
])('after approval, the database refuses: %s', async (statement, {server}) => {
  await insertSchool(server.db);
  await settleYear(server);
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow(
    'An approved settlement is frozen',
  );
});
