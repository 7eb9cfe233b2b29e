import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished} from 'vitest';
import {
  buildGpx,
  buildGpxTrack,
  buildNationalList,
  buildPosition,
  buildTextFile,
} from '../support/importFiles';
import {insertEmptyRally, listTableRows} from '../support/importRecords';
import {test} from '../support/serverTest';

const SPOTS = buildTextFile('名称,緯度,経度', '桜台公園,35.5,139.5', '石碑,,');

async function runImport(kind, content, flags, databaseUrl = '') {
  const directory = await mkdtemp(path.join(tmpdir(), 'michikusa-import-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const filePath = path.join(directory, 'input');
  await writeFile(filePath, content);
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/cli.ts', 'import', kind, filePath, ...flags],
    {env: {...process.env, DATABASE_URL: databaseUrl}},
  );
  return stdout;
}

test('a dry run of schools needs no database and prints counts', async () => {
  const output = await runImport('schools', buildNationalList(), [
    '--dry-run',
    '--json',
    '--city',
    'テスト市',
  ]);

  expect(JSON.parse(output)).toMatchObject({
    accepted: 2,
    skipped: 5,
    saved: null,
  });
});

test("a dry run of a course prints the length of all the file's lines", async () => {
  const gpx = buildGpx(
    buildGpxTrack('海の道', [buildPosition(0), buildPosition(1000)]),
    buildGpxTrack('山の道', [buildPosition(5000), buildPosition(5200)]),
  );

  const output = await runImport('course', gpx, ['--dry-run', '--json']);

  expect(JSON.parse(output)).toMatchObject({lengthM: 1200, accepted: 2});
});

test('--rows says why each row is skipped', async () => {
  const output = await runImport('spots', SPOTS, ['--dry-run', '--rows']);

  expect(output).toContain('Row 3: 石碑 (skipped: no latitude or longitude)');
});

test('without --dry-run the spots are saved into the named rally', async ({
  server,
}) => {
  const rally = await insertEmptyRally(server.db);

  await runImport('spots', SPOTS, ['--rally', rally.title], server.databaseUrl);

  expect(await listTableRows(server.db, 'rallySpots')).toMatchObject([
    {eventId: rally.id, name: '桜台公園'},
  ]);
});

test('saving spots without --rally fails and lists the rallies', async ({
  server,
}) => {
  const rally = await insertEmptyRally(server.db);

  await expect(
    runImport('spots', SPOTS, [], server.databaseUrl),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(rally.id),
  });
});

test('an unreadable file fails with one line and no stack trace', async () => {
  await expect(runImport('course', SPOTS, ['--dry-run'])).rejects.toMatchObject(
    {
      code: 1,
      stderr: expect.stringMatching(
        /Expected a GPX, KML, KMZ or GeoJSON file\n$/,
      ),
    },
  );
});
