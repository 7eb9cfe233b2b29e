import {expect} from 'vitest';
import {buildGpx, buildGpxTrack, buildPosition} from '../support/importFiles';
import {createImportClient, listTableRows} from '../support/importRecords';
import {PUBLISHED_AT} from '../support/records';
import {test as serverTest} from '../support/serverTest';

const test = serverTest.extend({
  client: async ({server}, provide) => {
    const client = await createImportClient(server, 'courses');
    await client.importFile(buildCourseFile(0, 1000));
    await provide(client);
  },
});

function buildCourseFile(startM, endM) {
  return buildGpx(
    buildGpxTrack('川沿いコース', [buildPosition(startM), buildPosition(endM)]),
  );
}

test('a distant route of the same name becomes another draft', async ({
  server,
  client,
}) => {
  const result = await client.importFile(buildCourseFile(9000, 9800));

  const draft = {
    type: 'real',
    title: '川沿いコース',
    points: 30,
    publishAt: null,
  };
  expect(await listTableRows(server.db, 'courses')).toMatchObject([
    {...draft, lengthM: 1000, checkpoints: {length: 3}},
    {...draft, lengthM: 800, id: result.courses[0].id},
  ]);
});

test('importing again keeps the title and checkpoints that staff adjusted', async ({
  server,
  client,
}) => {
  const checkpoints = [{name: '橋', lat: 35, lng: 139, radiusM: 80}];
  await server.db
    .updateTable('courses')
    .set({title: '春の川辺', checkpoints: JSON.stringify(checkpoints)})
    .execute();

  await client.importFile(buildCourseFile(0, 1000));

  expect(await listTableRows(server.db, 'courses')).toMatchObject([
    {title: '春の川辺', checkpoints, version: 1},
  ]);
});

test('a revised route replaces the route of its draft', async ({
  server,
  client,
}) => {
  await client.importFile(buildCourseFile(0, 1500));

  expect(await listTableRows(server.db, 'courses')).toMatchObject([
    {lengthM: 1500, version: 2},
  ]);
});

test('a published course is never changed', async ({server, client}) => {
  await server.db
    .updateTable('courses')
    .set({publishAt: PUBLISHED_AT})
    .execute();

  const preview = await client.previewFile(buildCourseFile(0, 1500));
  await client.savePreview(preview);

  expect(preview.rows).toMatchObject([{action: 'skip', reason: 'published'}]);
  expect(await listTableRows(server.db, 'courses')).toMatchObject([
    {lengthM: 1000, version: 1},
  ]);
});
