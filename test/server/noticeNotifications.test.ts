import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import {QueryClient} from '@tanstack/react-query';
import {expect, vi} from 'vitest';
import {notifyNewNotices} from '../../src/services/noticeNotifications';
import {createRecordingNotifier} from '../fakes/recordingNotifier';
import {startRequests} from '../support/concurrency';
import {insertNotice} from '../support/noticeRecords';
import {test} from '../support/serverTest';
import {startSyncPhone} from '../support/syncPhone';

/** A phone that has made one check for notices. */
async function startRuntime({api, id}, storage = undefined) {
  const runtime = {
    ...(await startSyncPhone({api, walkerId: id, storage})),
    notifier: createRecordingNotifier(),
    queryClient: new QueryClient(),
  };
  await notifyNewNotices(runtime);
  return runtime;
}

test('notices older than the first check cause no notification', async ({
  server,
  walker,
}) => {
  await insertNotice(server.db);
  const runtime = await startRuntime(walker);
  await notifyNewNotices(runtime);
  expect(runtime.notifier.shownNotifications).toEqual([]);
});

test('concurrent checks show a new notice once, with its link', async ({
  server,
  walker,
}) => {
  const runtime = await startRuntime(walker);
  const {id} = await insertNotice(server.db, {title: '題名', body: '本文'});
  await Promise.all(startRequests(3, () => notifyNewNotices(runtime)));
  expect(runtime.notifier.shownNotifications).toEqual([
    {title: '題名', body: '本文', linkPath: `notices/${id}`},
  ]);
});

test('a restart repeats no notification', async ({server, walker}) => {
  const runtime = await startRuntime(walker);
  await insertNotice(server.db);
  await notifyNewNotices(runtime);
  const restarted = await startRuntime(walker, runtime.storage);
  expect(restarted.notifier.shownNotifications).toEqual([]);
});

test('a notice that was already read causes no notification', async ({
  server,
  walker,
}) => {
  const runtime = await startRuntime(walker);
  const {id} = await insertNotice(server.db);
  await walker.api.notices.markNoticeRead({params: {id}});
  await notifyNewNotices(runtime);
  expect(runtime.notifier.shownNotifications).toEqual([]);
});

test('an old notice that moves up to the first page causes no notification', async ({
  server,
  walker,
}) => {
  await insertNotice(server.db);
  server.clock.advanceTime(MINUTE_MS);
  const publishAt = server.clock.now();
  const [{id}] = await Promise.all(
    startRequests(20, () => insertNotice(server.db, {publishAt})),
  );
  const runtime = await startRuntime(walker);
  await server.db.deleteFrom('notices').where('id', '=', id).execute();
  await notifyNewNotices(runtime);
  expect(runtime.notifier.shownNotifications).toEqual([]);
});

test('a failed check leaves the notice for the next one', async ({
  server,
  walker,
}) => {
  const runtime = await startRuntime(walker);
  await insertNotice(server.db);
  vi.spyOn(walker.api.notices, 'listNotices').mockRejectedValueOnce(
    new Error('Network error'),
  );
  await notifyNewNotices(runtime);
  await notifyNewNotices(runtime);
  expect(runtime.notifier.shownNotifications).toHaveLength(1);
});
