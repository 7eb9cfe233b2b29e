import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import {describe, expect} from 'vitest';
import {countOutcomes, startRequests} from '../support/concurrency';
import {CONTENT_KINDS, createContentClient} from '../support/publishingRecords';
import {test} from '../support/serverTest';
import {listAuditEvents} from '../support/staffRecords';

const SCHEDULED_AT = '2026-10-14T18:00:00+09:00';

describe.each(Object.keys(CONTENT_KINDS))('%s', kind => {
  test('reads back what was saved', async ({server}) => {
    const client = await createContentClient(server, kind);
    const record = await client.create();
    const {publishAt, ...expected} = CONTENT_KINDS[kind].input;
    expect(await client.get(record)).toMatchObject(expected);
    expect(await client.list()).toMatchObject({
      total: 1,
      items: [{id: record.id, usageCount: 0}],
    });
  });

  test('refuses the help desk', async ({server}) => {
    const {routes, input} = CONTENT_KINDS[kind];
    const helpDesk = await server.createStaff('helpDesk');
    await expect(
      helpDesk.sendRequest(routes.create, {body: input}),
    ).rejects.toMatchObject({code: 'forbidden'});
  });

  test('accepts one of several edits of the same version', async ({server}) => {
    const client = await createContentClient(server, kind);
    const record = await client.create();
    expect(
      await countOutcomes(startRequests(3, () => client.update(record))),
    ).toEqual({ok: 1, version_conflict: 2});
  });

  test('audits creation, change and deletion', async ({server}) => {
    const client = await createContentClient(server, kind);
    const record = await client.delete(
      await client.update(await client.create()),
    );
    expect(await listAuditEvents(server.db)).toMatchObject(
      ['create', 'update', 'delete'].map(verb => ({
        action: `${kind}.${verb}`,
        staffId: client.editor.id,
        targetId: record.id,
      })),
    );
    await expect(client.get(record)).rejects.toMatchObject({code: 'not_found'});
  });
});

test('a stale version cannot delete', async ({server}) => {
  const notices = await createContentClient(server, 'notices');
  const notice = await notices.create();
  await notices.update(notice, {title: '変更後'});
  await expect(notices.delete(notice)).rejects.toMatchObject({
    code: 'version_conflict',
  });
});

test('the audit log names the changed fields', async ({server}) => {
  const notices = await createContentClient(server, 'notices');
  await notices.update(await notices.create(), {body: '変更後'});
  expect((await listAuditEvents(server.db)).at(-1).details).toEqual({
    publicationStatus: 'published',
    changedFields: 'body',
  });
});

test('scheduled content reaches walkers at its time', async ({
  server,
  walker,
}) => {
  const rewards = await createContentClient(server, 'rewards');
  const reward = await rewards.create({
    status: 'scheduled',
    publishAt: SCHEDULED_AT,
  });
  expect((await walker.api.rewards.listRewards()).rewards).toEqual([]);
  server.clock.setTime(SCHEDULED_AT);
  expect((await walker.api.rewards.listRewards()).rewards).toMatchObject([
    {id: reward.id},
  ]);
  expect((await rewards.get(reward)).status).toBe('published');
});

test('editing published content keeps its publication time', async ({
  server,
}) => {
  const notices = await createContentClient(server, 'notices');
  const publishedAt = server.clock.now().toISOString();
  const notice = await notices.create();
  server.clock.advanceTime(DAY_MS / 4);
  expect((await notices.update(notice, {body: '訂正'})).publishAt).toBe(
    publishedAt,
  );
});

test('a form opened before its scheduled time can be saved after it', async ({
  server,
}) => {
  const notices = await createContentClient(server, 'notices');
  const notice = await notices.create({
    status: 'scheduled',
    publishAt: '2026-10-14T13:00:00+09:00',
  });
  server.clock.setTime('2026-10-14T13:05:00+09:00');
  expect(await notices.update(notice)).toMatchObject({
    status: 'published',
    publishAt: notice.publishAt,
  });
});

test('lists filter by status', async ({server}) => {
  const notices = await createContentClient(server, 'notices');
  const statuses = ['draft', 'scheduled', 'published'];
  for (const status of statuses) {
    await notices.create({title: status, status, publishAt: SCHEDULED_AT});
  }
  for (const status of statuses) {
    expect(await notices.list({status})).toMatchObject({
      total: 1,
      items: [{title: status, status}],
    });
  }
});

test('lists are sorted and paged', async ({server}) => {
  const notices = await createContentClient(server, 'notices');
  for (const title of ['c', 'a', 'b']) {
    await notices.create({title});
  }
  expect(
    await notices.list({sort: 'title', order: 'asc', perPage: 2, page: 2}),
  ).toMatchObject({total: 3, items: [{title: 'c'}]});
});

test('search ignores width and case and has no wildcards', async ({server}) => {
  const notices = await createContentClient(server, 'notices');
  await notices.create({title: 'ＷＡＬＫ 100%達成'});
  await notices.create({title: 'Walk 1000歩'});
  expect((await notices.list({q: 'walk'})).total).toBe(2);
  expect((await notices.list({q: '0%\u3000walk'})).items).toMatchObject([
    {title: 'ＷＡＬＫ 100%達成'},
  ]);
});

test.for([
  [
    'notices',
    'a schedule in the past',
    {status: 'scheduled', publishAt: '2026-10-14T11:59:00+09:00'},
    'publish_time_passed',
  ],
  [
    'notices',
    'a schedule without a time',
    {status: 'scheduled'},
    'invalid_request',
  ],
  ['notices', 'an unknown image', {imageId: randomUUID()}, 'unknown_reference'],
  ['notices', 'a NUL character', {body: 'a\u0000'}, 'invalid_request'],
  [
    'events',
    'an end before the start',
    {startsAt: '2026-12-01T00:00:00Z'},
    'invalid_request',
  ],
  [
    'events',
    'points that cannot be earned',
    {place: null, joinCode: ' '},
    'invalid_request',
  ],
  [
    'events',
    'a published rally without spots',
    {isRally: true},
    'invalid_request',
  ],
  ['courses', 'fewer than 30 points', {points: 29}, 'invalid_request'],
  [
    'courses',
    'publication without checkpoints',
    {checkpoints: []},
    'invalid_request',
  ],
  ['courses', 'an unknown area', {areaId: randomUUID()}, 'unknown_reference'],
  [
    'virtualCourses',
    'a milestone beyond the end',
    {lengthM: 999},
    'invalid_request',
  ],
  [
    'virtualCourses',
    'an unknown milestone image',
    {
      milestones: [
        {atM: 1, title: '峠', description: '', imageId: randomUUID()},
      ],
    },
    'unknown_reference',
  ],
  [
    'surveys',
    'closing before publication',
    {closesAt: '2026-10-01T00:00:00Z'},
    'ends_before_publication',
  ],
  [
    'rewards',
    'a draw before publication',
    {status: 'scheduled', publishAt: '2026-12-02T00:00:00Z'},
    'ends_before_publication',
  ],
])('%s refuse %s', async ([kind, _description, overrides, code], {server}) => {
  const client = await createContentClient(server, kind);
  await expect(client.create(overrides)).rejects.toMatchObject({code});
  expect((await client.list()).total).toBe(0);
});
