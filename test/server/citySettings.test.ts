import {createRouteClient} from '@michikusa/core/contract/routeClient';
import {citySettingsRoutes} from '@michikusa/core/contract/staff/citySettings';
import {expect} from 'vitest';
import {countOutcomes, startRequests} from '../support/concurrency';
import {insertSchool} from '../support/records';
import {startTestServer, test} from '../support/serverTest';

const FIRST_SETTINGS = {
  name: '若葉市',
  nameEn: '',
  areas: [{id: null, name: '市内全域', nameEn: null}],
  contactDepartment: '健康課',
  contactPhone: '０４５－０００－００００',
  contactEmail: null,
  contactHours: null,
  terms: '規'.repeat(50_000),
  privacy: '約'.repeat(50_000),
  termsEn: null,
  privacyEn: null,
  appStoreUrl: 'https://example.com/app',
  playStoreUrl: null,
  welcomePoints: 100,
  minimumAppVersion: '１.２.０',
  version: 0,
};

async function createSettingsApi(server) {
  return createRouteClient(
    citySettingsRoutes,
    (await server.createStaff()).sendRequest,
  );
}

async function changeSettings(server, changes) {
  const api = await createSettingsApi(server);
  return api.saveSettings({body: {...(await api.getSettings()), ...changes}});
}

test('the first set-up is saved once and reaches the app', async () => {
  const server = await startTestServer({hasCity: false});
  const api = await createSettingsApi(server);
  expect(
    await countOutcomes(
      startRequests(2, () => api.saveSettings({body: FIRST_SETTINGS})),
    ),
  ).toEqual({ok: 1, version_conflict: 1});
  expect(await server.anonymous.api.city.getCity()).toMatchObject({
    name: '若葉市',
    nameEn: null,
    areas: [{name: '市内全域'}],
    contact: {phone: '045-000-0000'},
    minimumAppVersion: '1.2.0',
    termsVersion: 1,
  });
});

test('only a change to a legal text starts a new terms version', async ({
  server,
}) => {
  expect((await changeSettings(server, {welcomePoints: 50})).termsVersion).toBe(
    1,
  );
  expect((await changeSettings(server, {privacy: '改定後'})).termsVersion).toBe(
    2,
  );
  expect(
    await server.db
      .selectFrom('legalTexts')
      .select('privacy')
      .orderBy('termsVersion')
      .execute(),
  ).toEqual([{privacy: 'プライバシーポリシーの本文'}, {privacy: '改定後'}]);
});

test('wards can be added, reordered and removed', async ({server}) => {
  const {areas} = await changeSettings(server, {
    areas: [{id: null, name: '西区', nameEn: null}, server.areas[0]],
  });
  expect(areas).toMatchObject([{name: '西区'}, {id: server.areas[0].id}]);
});

test('wards can swap names, and their schools follow', async ({
  server,
  walker,
}) => {
  const [north, south] = server.areas;
  await insertSchool(server.db, {ward: north.name});
  await changeSettings(server, {
    areas: [
      {...north, name: south.name},
      {...south, name: north.name},
    ],
  });
  expect((await walker.api.schools.listSchools()).schools).toMatchObject([
    {ward: south.name},
  ]);
});

test('a ward with walkers cannot be removed, and nothing else is saved', async ({
  server,
  walker,
}) => {
  await expect(
    changeSettings(server, {name: '別の市', areas: [server.areas[1]]}),
  ).rejects.toMatchObject({code: 'area_in_use', details: {name: '北区'}});
  expect((await walker.api.city.getCity()).name).toBe('テスト市');
});

test('invalid settings are refused', async ({server}) => {
  const invalidChanges = [
    {areas: []},
    {areas: [server.areas[0], {...server.areas[0], id: null}]},
    {areas: [server.areas[0], {...server.areas[0], name: '別名'}]},
    {appStoreUrl: 'javascript:alert(1)'},
    {minimumAppVersion: '1.x'},
  ];
  expect(
    await countOutcomes(
      invalidChanges.map(changes => changeSettings(server, changes)),
    ),
  ).toEqual({invalid_request: invalidChanges.length});
});
