import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {deleteAccount} from '../../server/src/modules/account/deleteAccount';
import {startRequests} from '../support/concurrency';
import {grantPoints, insertSchool} from '../support/records';
import {test} from '../support/serverTest';
import {
  grantAndDonate,
  savePlan,
  saveStandingDonation,
  settleYear,
} from '../support/settlementRecords';

function getSchoolPage(walker, {id}) {
  return walker.api.impact.getSchoolPage({params: {id}});
}

test('the estimate includes an even share of donations with no school', async ({
  server,
  walker,
}) => {
  const first = await insertSchool(server.db, {nameKana: 'あ'});
  const second = await insertSchool(server.db, {nameKana: 'い'});
  await insertSchool(server.db, {isActive: false});
  await savePlan(server, {defaultTargetYen: 500});
  await grantAndDonate(server, walker, 1000, first);
  await grantAndDonate(server, walker, 400);
  expect((await walker.api.schools.listSchoolProgress()).schools).toEqual([
    {id: first.id, estimatedYen: 120, targetYen: 500},
    {id: second.id, estimatedYen: 20, targetYen: 500},
  ]);
});

test('the estimate shrinks when the city is over budget', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await savePlan(server, {budgetYen: 30});
  await grantAndDonate(server, walker, 1000, school);
  expect(await getSchoolPage(walker, school)).toMatchObject({
    estimatedYen: 30,
    isOverBudget: true,
  });
});

test('concurrent donations count every point, and each supporter once', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  const donors = [
    walker,
    await server.createWalker(),
    await server.createWalker(),
  ];
  await Promise.all(
    startRequests(12, index =>
      grantAndDonate(server, donors[index % 3], 50, school),
    ),
  );
  expect(await getSchoolPage(walker, school)).toMatchObject({
    points: 600,
    ownPoints: 200,
    supporterCount: 3,
  });
});

test('standing donations add only new supporters', async ({server, walker}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 100, school);
  for (const donor of [walker, await server.createWalker()]) {
    await grantPoints(server, donor.id, 100);
    await saveStandingDonation(donor, school);
  }
  expect((await settleYear(server)).lines).toMatchObject([
    {points: 300, supporterCount: 2},
  ]);
});

test("a deleted account stays in the school's totals", async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  const donor = await server.createWalker();
  await grantAndDonate(server, donor, 300, school);
  await deleteAccount(server.context, donor.id);
  expect(await getSchoolPage(walker, school)).toMatchObject({
    points: 300,
    ownPoints: 0,
    supporterCount: 1,
  });
});

test('a new year starts at zero and lists the settled amount', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await grantAndDonate(server, walker, 300, school);
  await settleYear(server);
  expect(await getSchoolPage(walker, school)).toMatchObject({
    fiscalYear: 2027,
    estimatedYen: 0,
    supporterCount: 0,
    settledYears: [{fiscalYear: 2026, yen: 30}],
  });
});

test('an unknown school is not found', async ({walker}) => {
  await expect(getSchoolPage(walker, {id: randomUUID()})).rejects.toMatchObject(
    {code: 'not_found'},
  );
});
