import {expect} from 'vitest';
import {TEST_NOW} from '../fakes/manualClock';
import {lockRows, startRequests} from '../support/concurrency';
import {insertNotice} from '../support/noticeRecords';
import {PUBLISHED_AT} from '../support/records';
import {test} from '../support/serverTest';

const MARKED_AT = '2026-10-15T08:00:00+09:00';
const SCHEDULED_AT = '2026-10-15T09:00:00+09:00';

function listNotices(walker, query = {}) {
  return walker.api.notices.listNotices({query});
}

test('notices are listed newest first with a one-line excerpt', async ({
  server,
  walker,
}) => {
  await insertNotice(server.db, {title: '古い', publishAt: PUBLISHED_AT});
  await insertNotice(server.db, {
    body: '一行目\n\n二行目',
    publishAt: TEST_NOW,
  });
  expect((await listNotices(walker)).notices).toMatchObject([
    {excerpt: '一行目 二行目', isRead: false},
    {title: '古い'},
  ]);
});

test.for([null, SCHEDULED_AT])(
  'a notice with publishAt %s is hidden',
  async (publishAt, {server, walker}) => {
    const {id} = await insertNotice(server.db, {publishAt});
    expect(await listNotices(walker)).toMatchObject({
      notices: [],
      unreadCount: 0,
    });
    await expect(
      walker.api.notices.getNotice({params: {id}}),
    ).rejects.toMatchObject({code: 'not_found'});
  },
);

test('paging neither repeats nor skips notices that share a time', async ({
  server,
  walker,
}) => {
  await Promise.all(
    startRequests(25, () => insertNotice(server.db, {publishAt: PUBLISHED_AT})),
  );
  const firstPage = await listNotices(walker);
  await insertNotice(server.db, {publishAt: TEST_NOW});
  const secondPage = await listNotices(walker, firstPage.nextCursor);

  const ids = [...firstPage.notices, ...secondPage.notices].map(({id}) => id);
  expect([ids.length, new Set(ids).size]).toEqual([25, 25]);
  expect(secondPage.nextCursor).toBeNull();
});

test('a read mark survives a change of phone', async ({server, walker}) => {
  const {id} = await insertNotice(server.db);
  await walker.api.notices.markNoticeRead({params: {id}});
  server.clock.advanceTime(3_600_000);
  const {api} = await server.signIn(walker.contact);
  expect((await api.notices.getNotice({params: {id}})).isRead).toBe(true);
  expect((await api.home.getHome()).unreadNoticeCount).toBe(0);
});

test("a read mark does not affect another walker's count", async ({
  server,
  walker,
}) => {
  const {id} = await insertNotice(server.db);
  await walker.api.notices.markNoticeRead({params: {id}});
  expect((await listNotices(await server.createWalker())).unreadCount).toBe(1);
});

test.for([
  ['published after the list was loaded', MARKED_AT, TEST_NOW],
  ['that is still scheduled', SCHEDULED_AT, '2030-01-01T00:00:00Z'],
])(
  'marking all as read spares a notice %s',
  async ([, publishAt, publishedUntil], {server, walker}) => {
    const {id} = await insertNotice(server.db);
    await insertNotice(server.db);
    await insertNotice(server.db, {publishAt});
    server.clock.setTime(MARKED_AT);
    await walker.api.notices.markNoticeRead({params: {id}});
    await walker.api.notices.markAllNoticesRead({body: {publishedUntil}});
    server.clock.setTime(SCHEDULED_AT);
    expect((await listNotices(walker)).unreadCount).toBe(1);
  },
);

test('a notice from before the account was created is listed as read', async ({
  server,
  walker,
}) => {
  await insertNotice(server.db, {publishAt: PUBLISHED_AT});
  expect(await listNotices(walker)).toMatchObject({
    notices: [{isRead: true}],
    unreadCount: 0,
  });
  expect((await walker.api.home.getHome()).unreadNoticeCount).toBe(0);
});

test('marking a notice that staff are deleting succeeds without effect', async ({
  server,
  walker,
}) => {
  const {id} = await insertNotice(server.db);
  const deletion = await lockRows(server.databaseUrl, 'notices');
  await deletion.runQuery('delete from notices');

  const request = walker.api.notices.markNoticeRead({params: {id}});
  await deletion.waitForBlockedQuery();
  await deletion.commit();

  expect(await request).toEqual({});
});
