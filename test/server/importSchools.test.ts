import {
  BYTES_PER_MB,
  importRoutes,
  MAX_IMPORT_FILE_MB,
  MAX_IMPORT_RECORDS,
  MAX_LISTED_ROWS_PER_REASON,
} from '@michikusa/core/contract/staff/imports';
import {sql} from 'kysely';
import {expect} from 'vitest';
import {buildNationalList, buildTextFile} from '../support/importFiles';
import {createImportClient, listTableRows} from '../support/importRecords';
import {insertSchool} from '../support/records';
import {test as serverTest} from '../support/serverTest';

const test = serverTest.extend({
  client: async ({server}, provide) =>
    provide(await createImportClient(server, 'schools', {city: 'テスト市'})),
});

test('a preview lists additions, changes and skipped rows, and saves nothing', async ({
  server,
  client,
}) => {
  const school = await insertSchool(server.db, {
    code: 'B114299000011',
    name: 'テスト市立桜台小学校',
    ward: '南区',
  });

  const preview = await client.previewFile(buildNationalList());

  expect(preview.rows).toMatchObject([
    {
      rowNumber: 3,
      action: 'change',
      changes: [
        {field: 'ward', before: '南区', after: '北区'},
        {field: 'address'},
      ],
    },
    {rowNumber: 4, action: 'add'},
  ]);
  expect(preview.skippedRows).toContainEqual({
    rowNumber: 5,
    name: 'テスト市立谷戸小学校',
    reason: 'closed',
  });
  expect(await listTableRows(server.db, 'schools')).toEqual([school]);
});

test('only the selected rows reach walkers', async ({client, walker}) => {
  await client.savePreview(await client.previewFile(buildNationalList()), [1]);

  const {schools} = await walker.api.schools.listSchools();
  expect(schools).toMatchObject([
    {name: 'テスト市立ひびき学園', type: 'special', ward: '南区'},
  ]);
});

test('importing again changes nothing', async ({server, client}) => {
  await client.importFile(buildNationalList());

  expect(await client.importFile(buildNationalList())).toEqual({
    added: 0,
    changed: 0,
  });
  expect(await listTableRows(server.db, 'schools')).toMatchObject([
    {version: 1},
    {version: 1},
  ]);
});

test('a change bumps the version and keeps the values that the file lacks', async ({
  server,
  client,
}) => {
  const school = await insertSchool(server.db, {isActive: false});

  await client.savePreview(await client.previewFile(buildNationalList()), [0]);

  expect(await listTableRows(server.db, 'schools')).toMatchObject([
    {
      id: school.id,
      code: 'B114299000011',
      nameKana: school.nameKana,
      isActive: false,
      version: 2,
    },
  ]);
});

test('a school with the same name and another code is another school', async ({
  server,
  client,
}) => {
  await insertSchool(server.db, {
    code: 'B114299000099',
    name: 'テスト市立桜台小学校',
  });

  expect(await client.importFile(buildNationalList())).toEqual({
    added: 2,
    changed: 0,
  });
});

test('a row that repeats an earlier one is skipped', async ({client}) => {
  const preview = await client.previewFile(
    buildTextFile('学校名', '第1小学校', '第１小学校'),
  );

  expect(preview.rows).toMatchObject([
    {action: 'add'},
    {action: 'skip', reason: 'duplicate'},
  ]);
});

test('a save is audited', async ({server, client}) => {
  await client.importFile(buildNationalList());

  expect(await listTableRows(server.db, 'auditEvents')).toMatchObject([
    {
      staffId: client.staff.id,
      action: 'imports.schools',
      targetLabel: '一覧.csv',
      details: {addedCount: 2, changedCount: 0},
    },
  ]);
});

test('a save that fails at its last statement stores nothing', async ({
  server,
  client,
}) => {
  await sql`alter table audit_events add check (false)`.execute(server.db);
  server.app.log.level = 'silent';

  await expect(client.importFile(buildNationalList())).rejects.toMatchObject({
    code: 'internal_error',
  });
  expect(await listTableRows(server.db, 'schools')).toEqual([]);
});

test('a save is refused after someone edits a previewed school', async ({
  server,
  client,
}) => {
  await insertSchool(server.db);
  const preview = await client.previewFile(buildNationalList());
  await server.db.updateTable('schools').set({address: '北区桜台9'}).execute();

  await expect(client.savePreview(preview)).rejects.toMatchObject({
    code: 'import_outdated',
  });
});

test('concurrent saves of one preview add each school once', async ({
  server,
  client,
}) => {
  const preview = await client.previewFile(
    buildTextFile('学校名', '桜台小学校'),
  );

  await Promise.allSettled(
    Array.from({length: 5}, () => client.savePreview(preview)),
  );

  expect(await listTableRows(server.db, 'schools')).toHaveLength(1);
});

test('a national list of 60,000 rows fits, and its preview stays small', async ({
  client,
}) => {
  const preview = await client.previewFile(buildNationalList(60_000));

  expect(preview.rows).toHaveLength(2);
  expect(preview.skippedByReason).toEqual({
    otherCity: 60_000,
    otherKind: 1,
    closed: 1,
    notCityRun: 2,
  });
  expect(preview.skippedRows).toHaveLength(MAX_LISTED_ROWS_PER_REASON + 4);
});

test('an unfiltered national list is refused', async ({server}) => {
  const client = await createImportClient(server, 'schools');

  await expect(
    client.previewFile(buildNationalList(MAX_IMPORT_RECORDS.schools)),
  ).rejects.toMatchObject({
    code: 'import_too_many_records',
  });
});

test.for([
  [0, 'import_file_empty'],
  [1000, 'import_name_column_missing'],
  [MAX_IMPORT_FILE_MB.schools * BYTES_PER_MB + 1, 'payload_too_large'],
])(
  'an upload of %i zero bytes is refused with %s',
  async ([byteCount, code], {client}) => {
    await expect(
      client.previewFile(Buffer.alloc(byteCount)),
    ).rejects.toMatchObject({code});
  },
);

test('the help desk cannot call any import route', async ({server}) => {
  const helpDesk = await server.createStaff('helpDesk');

  for (const route of Object.values(importRoutes)) {
    await expect(helpDesk.sendRequest(route)).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});
