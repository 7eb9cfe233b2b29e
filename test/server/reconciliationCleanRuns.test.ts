import {addDays, HOUR_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {loadDemoCity} from '../../dev/demo/loadDemoCity';
import {TEST_NOW, TEST_TODAY} from '../fakes/manualClock';
import {donatePoints} from '../support/givingRecords';
import {createHelpDesk, NEW_CONTACT, syncDay} from '../support/helpDeskRecords';
import {
  createActiveWalker,
  listDifferences,
} from '../support/reconciliationRecords';
import {startTestServer, test} from '../support/serverTest';
import {
  endFiscalYear,
  saveStandingDonation,
  settleYear,
  updateSchool,
  YEAR_END,
} from '../support/settlementRecords';

async function recoverAccount(server, walker) {
  const request = await (await createHelpDesk(server)).requestRecovery(walker);
  await (await createHelpDesk(server)).recoveries.approveRecovery(request);
}

test('editing the points of content afterwards is no difference', async ({
  server,
}) => {
  await createActiveWalker(server);
  for (const table of ['courses', 'events', 'rallySpots', 'surveys']) {
    await server.db.updateTable(table).set({points: 99}).execute();
  }
  await server.db.updateTable('citySettings').set({welcomePoints: 0}).execute();
  expect(await listDifferences(server)).toEqual([]);
});

test('a day raised, added or corrected after its year ended is no difference', async ({
  server,
  walker,
}) => {
  await syncDay(walker, 2000);
  await endFiscalYear(server);
  await syncDay(walker, 5000);
  await syncDay(walker, 8000);
  await syncDay(walker, 8000, '2027-03-31');
  await (await createHelpDesk(server)).correctSteps(walker, 0);
  expect(await listDifferences(server)).toEqual([]);
});

test('a correction that the balance could not cover is no difference', async ({
  server,
  walker,
}) => {
  const desk = await createHelpDesk(server);
  await syncDay(walker, 8000);
  await donatePoints(walker, 17);
  await desk.correctSteps(walker, 0);
  await desk.correctSteps(walker, 8000);
  expect(await listDifferences(server)).toEqual([]);
});

test('a year that expiry has cleared for only some walkers is no difference', async ({
  server,
  walker,
}) => {
  await syncDay(walker, 8000);
  await syncDay(await server.createWalker(), 8000);
  server.clock.setTime(YEAR_END);
  await saveStandingDonation(walker);
  expect(await listDifferences(server)).toEqual([]);
});

test('deleting an account and signing up again is no difference', async ({
  server,
}) => {
  const {walker} = await createActiveWalker(server);
  await walker.api.account.deleteAccount();
  const newWalker = await server.createWalker({contact: walker.contact});
  await syncDay(newWalker, 9000);
  await newWalker.api.account.claimShareAward();
  await (await createHelpDesk(server)).correctSteps(newWalker, 8000);
  expect(await listDifferences(server)).toEqual([]);
});

test("recovering an account to a deleted account's contact is no difference", async ({
  server,
}) => {
  const {walker} = await createActiveWalker(server);
  const deletedWalker = await server.createWalker({contact: NEW_CONTACT});
  await syncDay(deletedWalker, 2000);
  await deletedWalker.api.account.deleteAccount();
  await recoverAccount(server, walker);
  server.clock.advanceTime(HOUR_MS);
  await syncDay(await server.signIn(NEW_CONTACT), 12_000);
  expect(await listDifferences(server)).toEqual([]);
});

test('recovering an account whose correction could not earn is no difference', async ({
  server,
  walker,
}) => {
  await syncDay(walker, 2000);
  await walker.api.account.deleteAccount();
  const newWalker = await server.createWalker({contact: walker.contact});
  await (await createHelpDesk(server)).correctSteps(newWalker, 8000);
  await recoverAccount(server, newWalker);
  expect(await listDifferences(server)).toEqual([]);
});

test('closing a school after the settlement is no difference', async ({
  server,
}) => {
  const {walker, school} = await createActiveWalker(server);
  await saveStandingDonation(walker);
  await settleYear(server);
  await updateSchool(server, school, {isActive: false});
  expect(await listDifferences(server)).toEqual([]);
});

test('walkers who earn, donate and leave during a run cause no difference', async ({
  server,
}) => {
  async function simulateWalker() {
    const walker = await server.createWalker();
    for (let daysAgo = 0; daysAgo < 20; daysAgo++) {
      await syncDay(walker, 8000, addDays(TEST_TODAY, -daysAgo));
      await donatePoints(walker, 15);
    }
    await walker.api.account.deleteAccount();
  }
  let isActive = true;
  const activity = Promise.all(Array.from({length: 4}, simulateWalker)).finally(
    () => (isActive = false),
  );
  while (isActive) {
    expect(await listDifferences(server)).toEqual([]);
  }
  await activity;
});

test.for([TEST_NOW, '2027-04-02T08:00:00+09:00'])(
  'the demo city of %s has no difference',
  {timeout: 180_000},
  async time => {
    const server = await startTestServer({hasCity: false});
    server.clock.setTime(time);
    await loadDemoCity(server.context);
    expect(await listDifferences(server)).toEqual([]);
  },
);
