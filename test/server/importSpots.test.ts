import {MAX_RALLY_SPOTS} from '@michikusa/core/contract/staff/events';
import {importRoutes} from '@michikusa/core/contract/staff/imports';
import {expect} from 'vitest';
import {buildTextFile} from '../support/importFiles';
import {
  createImportClient,
  insertEmptyRally,
  listTableRows,
} from '../support/importRecords';
import {test as serverTest} from '../support/serverTest';

const HEADER = '名称,緯度,経度,説明';
const PARKS = buildTextFile(
  HEADER,
  '桜台公園,35.5,139.5,桜の名所',
  '港公園,35.4,139.6,',
);

const test = serverTest.extend({
  rally: async ({server}, provide) =>
    provide(await insertEmptyRally(server.db)),
  client: async ({server, rally}, provide) =>
    provide(await createImportClient(server, 'spots', {rallyId: rally.id})),
});

test('spots go into the chosen rally in file order, with default radius and points', async ({
  server,
  client,
  rally,
}) => {
  await client.importFile(PARKS);

  expect(await listTableRows(server.db, 'rallySpots')).toMatchObject([
    {eventId: rally.id, name: '桜台公園', radiusM: 50, points: 1, sortOrder: 0},
    {eventId: rally.id, name: '港公園', lat: 35.4, lng: 139.6, sortOrder: 1},
  ]);
});

test("the rally's version is bumped only by an import that changes it", async ({
  server,
  client,
}) => {
  await client.importFile(PARKS);

  expect(await client.importFile(PARKS)).toEqual({added: 0, changed: 0});
  expect(await listTableRows(server.db, 'events')).toMatchObject([
    {version: 2},
  ]);
});

test('a corrected position moves the spot and keeps what staff set', async ({
  server,
  client,
}) => {
  await client.savePreview(await client.previewFile(PARKS), [0]);
  await server.db.updateTable('rallySpots').set({points: 5}).execute();

  await client.importFile(buildTextFile(HEADER, '桜台公園,35.501,139.5,'));

  expect(await listTableRows(server.db, 'rallySpots')).toMatchObject([
    {lat: 35.501, points: 5, description: '桜の名所'},
  ]);
});

test.for([
  ['a distant place of the same name', ['桜台公園,35.6,139.5,'], ['add']],
  ['a renamed place', ['桜台中央公園,35.5,139.5,'], ['change']],
  [
    'a second place at the same position',
    ['記念碑,35.5,139.5,', '桜台公園,35.5,139.5,'],
    ['add', 'unchanged'],
  ],
])(
  'the preview recognises %s',
  async ([, lines, expectedActions], {client}) => {
    await client.importFile(PARKS);

    const {rows} = await client.previewFile(buildTextFile(HEADER, ...lines));

    expect(rows.map(row => row.action)).toEqual(expectedActions);
  },
);

test('more spots than a rally holds are refused together', async ({
  server,
  client,
}) => {
  const lines = Array.from(
    {length: MAX_RALLY_SPOTS + 1},
    (_value, index) => `公園${index},35.5,139.5,`,
  );

  await expect(
    client.importFile(buildTextFile(HEADER, ...lines)),
  ).rejects.toMatchObject({code: 'import_rally_full'});
  expect(await listTableRows(server.db, 'rallySpots')).toEqual([]);
});

test('an event that is not a rally takes no spots', async ({server}) => {
  const event = await insertEmptyRally(server.db, {isRally: false});
  const client = await createImportClient(server, 'spots', {rallyId: event.id});

  await expect(client.previewFile(PARKS)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('the rally list holds rallies only, with their spot counts', async ({
  server,
  client,
  rally,
}) => {
  await insertEmptyRally(server.db, {isRally: false});
  await client.importFile(PARKS);

  const {rallies} = await client.staff.sendRequest(importRoutes.listRallies);

  expect(rallies).toMatchObject([{id: rally.id, spotCount: 2}]);
});
