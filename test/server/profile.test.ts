import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';
import {hashSecret} from '../../server/src/security/secrets';
import {TEST_NOW, TEST_TODAY} from '../fakes/manualClock';
import {countOutcomes, startRequests} from '../support/concurrency';
import {buildProfileInput, insertRow} from '../support/records';
import {test} from '../support/serverTest';

const DELETED_CONTACT = 'deleted@example.com';
const NEXT_FISCAL_YEAR_START = '2027-04-01T00:00:00+09:00';

function saveProfile(server, walker, overrides = {}) {
  return walker.api.profile.saveProfile({
    body: buildProfileInput(server.areas[0].id, overrides),
  });
}

async function reviseTerms({db, clock}) {
  clock.setTime('2026-11-01T09:00:00+09:00');
  await insertRow(db, 'legalTexts', {
    termsVersion: 2,
    terms: '改定後の規約',
    privacy: '改定後の方針',
    createdAt: clock.now(),
  });
}

function getConsent({db}) {
  return db
    .selectFrom('profiles')
    .select(['termsVersion', 'termsAcceptedAt'])
    .executeTakeFirstOrThrow();
}

function setWelcomePoints({db}, welcomePoints) {
  return db.updateTable('citySettings').set({welcomePoints}).execute();
}

function insertDeletedAccount({db, context}) {
  return insertRow(db, 'deletedAccounts', {
    contactHash: hashSecret(context.settings, DELETED_CONTACT),
    lastStepDate: TEST_TODAY,
    expiresAt: NEXT_FISCAL_YEAR_START,
  });
}

test('walker routes require a profile', async ({server}) => {
  const account = await server.signIn();
  await expect(account.api.home.getHome()).rejects.toMatchObject({
    code: 'profile_required',
  });
});

test('a new profile has the default preferences', async ({server, walker}) => {
  expect((await walker.api.profile.getAccount()).profile).toEqual({
    ...buildProfileInput(server.areas[0].id),
    gender: null,
    dailyGoal: 8000,
    isNameHidden: false,
  });
});

test('saving replaces the profile', async ({server, walker}) => {
  const changes = {
    nickname: '𠮷<b>髙',
    gender: 'female',
    area: server.areas[1].id,
    heightCm: 166.7,
    affiliation: 'worker',
  };
  expect((await saveProfile(server, walker, changes)).profile).toMatchObject(
    changes,
  );
});

test('omitting the gender clears it', async ({server}) => {
  const walker = await server.createWalker({gender: 'male'});
  expect((await saveProfile(server, walker)).profile.gender).toBeNull();
});

test('saving the profile keeps the preferences', async ({server, walker}) => {
  const preferences = {dailyGoal: 5000, isNameHidden: true};
  await walker.api.profile.updatePreferences({body: preferences});
  expect((await saveProfile(server, walker)).profile).toMatchObject(
    preferences,
  );
});

test('the language of messages can be changed on its own', async ({
  server,
  walker,
}) => {
  await walker.api.profile.updatePreferences({body: {language: 'en'}});
  expect(
    await server.db.selectFrom('walkers').select('language').execute(),
  ).toEqual([{language: 'en'}]);
});

test('the daily goal must be 1,000 to 50,000', async ({walker}) => {
  const setDailyGoal = dailyGoal =>
    walker.api.profile.updatePreferences({body: {dailyGoal}});
  expect(await countOutcomes([1000, 50_000].map(setDailyGoal))).toEqual({
    ok: 2,
  });
  expect(await countOutcomes([999, 50_001].map(setDailyGoal))).toEqual({
    invalid_request: 2,
  });
});

test('each invalid field is refused with its code', async ({
  server,
  walker,
}) => {
  const cases = [
    [{nickname: '\u3000'}, 'invalid_request'],
    [{nickname: 'あ'.repeat(21)}, 'invalid_request'],
    [{nickname: 'a\u0000b'}, 'invalid_request'],
    [{heightCm: 166.75}, 'invalid_request'],
    [{heightCm: 1.7}, 'invalid_request'],
    [{birthYear: 30}, 'invalid_request'],
    [{birthYear: 2027}, 'invalid_birth_year'],
    [{birthYear: Number.MAX_SAFE_INTEGER}, 'invalid_birth_year'],
    [{area: randomUUID()}, 'unknown_area'],
    [{termsVersion: 2}, 'terms_outdated'],
  ];
  for (const [overrides, code] of cases) {
    await expect(
      saveProfile(server, walker, overrides),
      JSON.stringify(overrides),
    ).rejects.toMatchObject({code});
  }
});

test('a suspended walker cannot change the profile', async ({
  server,
  walker,
}) => {
  await server.db.updateTable('walkers').set({suspendedAt: TEST_NOW}).execute();
  await expect(saveProfile(server, walker)).rejects.toMatchObject({
    code: 'account_suspended',
  });
});

test('a new profile must consent to the current terms', async ({server}) => {
  await reviseTerms(server);
  await expect(server.createWalker({termsVersion: 1})).rejects.toMatchObject({
    code: 'terms_outdated',
  });
});

test('consent to revised terms is recorded with its time', async ({
  server,
  walker,
}) => {
  await reviseTerms(server);
  await saveProfile(server, walker, {termsVersion: 2});
  expect(await getConsent(server)).toEqual({
    termsVersion: 2,
    termsAcceptedAt: server.clock.now(),
  });
});

test('editing the profile keeps the earlier consent', async ({
  server,
  walker,
}) => {
  await reviseTerms(server);
  await saveProfile(server, walker, {heightCm: 169});
  expect(await getConsent(server)).toEqual({
    termsVersion: 1,
    termsAcceptedAt: new Date(TEST_NOW),
  });
});

test('there are no welcome points by default', async ({walker}) => {
  expect((await walker.api.points.listLedgerEntries()).entries).toEqual([]);
});

test('racing first saves award the welcome points once', async ({server}) => {
  await setWelcomePoints(server, 50);
  const account = await server.signIn();
  await Promise.all(startRequests(6, () => saveProfile(server, account)));
  expect((await account.api.points.listLedgerEntries()).entries).toMatchObject([
    {kind: 'welcome', amount: 50},
  ]);
});

test('welcome points introduced later do not go to existing walkers', async ({
  server,
  walker,
}) => {
  await setWelcomePoints(server, 50);
  await saveProfile(server, walker);
  expect(await walker.api.points.getSummary()).toMatchObject({balance: 0});
});

test.for([
  [TEST_NOW, 0],
  [NEXT_FISCAL_YEAR_START, 50],
])(
  'signing up at %s after a deletion gives %i welcome points',
  async ([time, balance], {server}) => {
    await setWelcomePoints(server, 50);
    await insertDeletedAccount(server);
    server.clock.setTime(time);
    const walker = await server.createWalker({contact: DELETED_CONTACT});
    expect(await walker.api.points.getSummary()).toMatchObject({balance});
  },
);

test('signing up after a deletion earns nothing for the days already sent', async ({
  server,
}) => {
  await insertDeletedAccount(server);
  const walker = await server.createWalker({contact: DELETED_CONTACT});
  await walker.api.steps.syncSteps({
    body: {days: [{date: TEST_TODAY, steps: 8000}]},
  });
  expect(await walker.api.home.getHome()).toMatchObject({
    balance: 0,
    today: {steps: 8000, thresholdsAwarded: []},
  });
});
