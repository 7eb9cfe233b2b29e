import {randomUUID} from 'node:crypto';
import {staffNoticeRoutes} from '@michikusa/core/contract/staff/notices';
import {staffSchoolReportRoutes} from '@michikusa/core/contract/staff/schoolReports';
import {QueryClient} from '@tanstack/react-query';
import {expect} from 'vitest';
import {purgeUnusedImages} from '../../server/src/modules/images/purgeUnusedImages';
import {notifyNewNotices} from '../../src/services/noticeNotifications';
import {createRecordingNotifier} from '../fakes/recordingNotifier';
import {insertNotice} from '../support/noticeRecords';
import {insertSchool} from '../support/records';
import {test as serverTest} from '../support/serverTest';
import {
  grantAndDonate,
  insertPhoto,
  publishReport,
} from '../support/settlementRecords';
import {startSyncPhone} from '../support/syncPhone';

const test = serverTest.extend({
  school: async ({server}, provide) => provide(await insertSchool(server.db)),
});

function getReport(walker, {id}) {
  return walker.api.impact.getSchoolReport({params: {id}});
}

async function expectUnreadCount(walker, expected) {
  expect((await walker.api.home.getHome()).unreadNoticeCount).toBe(expected);
  expect((await walker.api.notices.listNotices({query: {}})).unreadCount).toBe(
    expected,
  );
}

test('any walker can read a published report with its photos', async ({
  server,
  walker,
  school,
}) => {
  const photos = [
    await insertPhoto(server, 'bookshelf', '本棚'),
    await insertPhoto(server, 'openBook', '絵本'),
  ];
  const report = await publishReport(server, school, {photos});
  expect(await getReport(walker, report)).toMatchObject({
    schoolName: school.name,
    imageUrl: `/v1/images/${photos[0].imageId}`,
    photos,
  });
});

test.for([
  {status: 'draft'},
  {status: 'scheduled', publishAt: '2026-12-01T00:00:00+09:00'},
])(
  'a $status report is hidden from donors',
  async (publication, {server, walker, school}) => {
    await grantAndDonate(server, walker, 100, school);
    const report = await publishReport(server, school, publication);
    await expect(getReport(walker, report)).rejects.toMatchObject({
      code: 'not_found',
    });
    await expectUnreadCount(walker, 0);
  },
);

test("only the school's donors get a notice", async ({
  server,
  walker,
  school,
}) => {
  const otherDonor = await server.createWalker();
  await grantAndDonate(server, otherDonor, 100);
  await grantAndDonate(server, walker, 100, school);
  await grantAndDonate(server, walker, 100, school);
  await publishReport(server, school);
  await expectUnreadCount(walker, 1);
  await expectUnreadCount(otherDonor, 0);
});

test('a new donor gets no notice of earlier reports', async ({
  server,
  walker,
  school,
}) => {
  await publishReport(server, school);
  server.clock.setTime('2026-12-01T00:00:00+09:00');
  await grantAndDonate(server, walker, 100, school);
  await expectUnreadCount(walker, 0);
});

test("reading a report's notice clears it", async ({
  server,
  walker,
  school,
}) => {
  await grantAndDonate(server, walker, 100, school);
  const {id} = await publishReport(server, school);
  await walker.api.notices.markNoticeRead({params: {id}});
  await expectUnreadCount(walker, 0);
});

test('a donor is notified once, with a link to the report', async ({
  server,
  walker,
  school,
}) => {
  await grantAndDonate(server, walker, 100, school);
  const runtime = {
    ...(await startSyncPhone({api: walker.api, walkerId: walker.id})),
    notifier: createRecordingNotifier(),
    queryClient: new QueryClient(),
  };
  await notifyNewNotices(runtime);
  const {id, body} = await publishReport(server, school);
  await notifyNewNotices(runtime);
  await notifyNewNotices(runtime);
  expect(runtime.notifier.shownNotifications).toEqual([
    {
      title: '【桜台小学校】絵本を買いました',
      body,
      linkPath: `school-reports/${id}`,
    },
  ]);
});

test.for([
  ['school', {schoolId: randomUUID()}],
  ['photo', {photos: [{imageId: randomUUID(), caption: '本棚'}]}],
])(
  'refuses a report with an unknown %s',
  async ([, overrides], {server, school}) => {
    await expect(
      publishReport(server, school, overrides),
    ).rejects.toMatchObject({code: 'unknown_reference'});
  },
);

test("the staff list of reports leaves out the city's notices", async ({
  server,
  school,
}) => {
  await insertNotice(server.db);
  const {id} = await publishReport(server, school);
  const editor = await server.createStaff('editor');
  expect(
    await editor.sendRequest(staffSchoolReportRoutes.list, {query: {}}),
  ).toMatchObject({
    total: 1,
    items: [{id, schoolName: school.name}],
  });
});

test('the staff list of notices leaves out reports', async ({
  server,
  school,
}) => {
  await publishReport(server, school);
  const editor = await server.createStaff('editor');
  expect(await editor.sendRequest(staffNoticeRoutes.list, {query: {}})).toEqual(
    {items: [], total: 0},
  );
});

test("purging unused images keeps all of a report's photos", async ({
  server,
  school,
}) => {
  const photos = [
    await insertPhoto(server, 'bookshelf', '本棚'),
    await insertPhoto(server, 'openBook', '絵本'),
  ];
  await publishReport(server, school, {photos});
  await purgeUnusedImages(server.db, new Date('2027-01-01'));
  expect(
    await server.db.selectFrom('images').select('id').execute(),
  ).toHaveLength(2);
});
