import {DAY_MS} from '@michikusa/core/rules/calendar';
import {expect} from 'vitest';
import {purgeExpiredJob} from '../../server/src/jobs/purgeExpired';
import {listColumns, readAllRows} from '../support/catalog';
import {insertContent} from '../support/populatedCity/content';
import {test} from '../support/populatedCity/populatedTest';

// No foreign key protects an image that only JSON refers to.
const JSON_COLUMNS_WITHOUT_IMAGES = [
  'audit_events.details',
  'course_runs.checkpoints',
  'courses.checkpoints',
  'courses.polylines',
  'report_snapshots.figures',
  'review_flags.evidence',
  'survey_answers.answers',
  'surveys.questions',
];

test('the test content uses every column that can refer to an image', async ({
  server,
  pool,
}) => {
  await insertContent(server);
  const rowsByTable = await readAllRows(pool);
  const hasImageId = value =>
    rowsByTable.images.some(({id}) => JSON.stringify(value).includes(id));
  const unusedColumns = (await listColumns(pool))
    .filter(
      ({type, referencedTable}) =>
        type === 'jsonb' || referencedTable === 'images',
    )
    .filter(
      ({table, column}) =>
        !rowsByTable[table].some(row => hasImageId(row[column])),
    );
  expect(unusedColumns.map(({name}) => name)).toEqual(
    JSON_COLUMNS_WITHOUT_IMAGES,
  );
});

test('the purge keeps every image that content uses', async ({
  server,
  pool,
}) => {
  await insertContent(server);
  const {images} = await readAllRows(pool);
  await purgeExpiredJob.run(server.context);
  expect((await readAllRows(pool)).images).toEqual(images);
});

test('of the rows that expire, the purge keeps only the history of recoveries', async ({
  city: {server, friend},
  pool,
}) => {
  await friend.api.account.deleteAccount();
  server.clock.advanceTime(3650 * DAY_MS);
  await purgeExpiredJob.run(server.context);
  const rowsByTable = await readAllRows(pool);
  const unpurgedColumns = (await listColumns(pool)).filter(
    ({table, column}) =>
      column === 'expires_at' && rowsByTable[table].length > 0,
  );
  expect(unpurgedColumns.map(({table}) => table)).toEqual([
    'account_recoveries',
  ]);
});
