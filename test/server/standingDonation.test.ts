import {expect} from 'vitest';
import {grantPoints, insertSchool} from '../support/records';
import {test} from '../support/serverTest';
import {
  endFiscalYear,
  FISCAL_YEAR,
  saveStandingDonation,
  updateSchool,
  YEAR_END,
} from '../support/settlementRecords';

async function listYearEndDonations(server, walker) {
  await endFiscalYear(server);
  const page = await walker.api.impact.listDonations({
    params: {fiscalYear: FISCAL_YEAR},
    query: {},
  });
  return page.donations;
}

test.beforeEach(async ({server, walker}) => {
  await grantPoints(server, walker.id, 250);
});

test('is off by default', async ({walker}) => {
  expect(await walker.api.impact.getStandingDonation()).toEqual({
    isEnabled: false,
    school: null,
  });
});

test('donates the balance to the last chosen school, dated 31 March', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await saveStandingDonation(walker);
  await saveStandingDonation(walker, school);
  expect(await listYearEndDonations(server, walker)).toMatchObject([
    {
      date: '2027-03-31',
      schoolName: school.name,
      points: 250,
      tickets: 2,
      isStanding: true,
    },
  ]);
});

test('donates nothing once it is turned off', async ({server, walker}) => {
  await saveStandingDonation(walker);
  await walker.api.impact.deleteStandingDonation();
  expect(await listYearEndDonations(server, walker)).toEqual([]);
});

test('refuses a closed school and keeps the setting', async ({
  server,
  walker,
}) => {
  const expected = await saveStandingDonation(walker);
  const closedSchool = await insertSchool(server.db, {isActive: false});
  await expect(
    saveStandingDonation(walker, closedSchool),
  ).rejects.toMatchObject({code: 'school_unavailable'});
  expect(await walker.api.impact.getStandingDonation()).toEqual(expected);
});

test('says when the chosen school has closed', async ({server, walker}) => {
  const school = await insertSchool(server.db);
  await saveStandingDonation(walker, school);
  await updateSchool(server, school, {isActive: false});
  expect(await walker.api.impact.getStandingDonation()).toMatchObject({
    isEnabled: true,
    school: {isActive: false},
  });
});

test('turning it on after midnight does not donate the old balance', async ({
  server,
  walker,
}) => {
  server.clock.setTime(YEAR_END);
  await saveStandingDonation(walker);
  expect(await listYearEndDonations(server, walker)).toEqual([]);
});

test('turning it off after midnight does not cancel the donation', async ({
  server,
  walker,
}) => {
  await saveStandingDonation(walker);
  server.clock.setTime(YEAR_END);
  await walker.api.impact.deleteStandingDonation();
  expect(await listYearEndDonations(server, walker)).toMatchObject([
    {points: 250},
  ]);
});

test('a change that races the expiry job donates once, to the earlier choice', async ({
  server,
  walker,
}) => {
  const school = await insertSchool(server.db);
  await saveStandingDonation(walker, school);
  await Promise.all([endFiscalYear(server), saveStandingDonation(walker)]);
  expect(await listYearEndDonations(server, walker)).toMatchObject([
    {schoolName: school.name, points: 250},
  ]);
});
