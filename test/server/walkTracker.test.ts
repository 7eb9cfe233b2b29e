import {DAY_MS, HOUR_MS} from '@michikusa/core/rules/calendar';
import {expect, onTestFinished, vi} from 'vitest';
import {RETRY_INTERVAL_MS} from '../../src/services/walks/walkTracker';
import {resetAccountStores} from '../../src/store/appStores';
import {test as serverTest} from '../support/serverTest';
import {CHECKPOINTS, getBalance, insertCourse} from '../support/walkRecords';
import {createTrackingPhone} from '../support/walkTracker';

async function createWalkingPhone(server, walker, conditions = {}) {
  const phone = await createTrackingPhone(server, walker);
  Object.assign(phone.conditions, conditions);
  await phone.startWalk(await insertCourse(server.db));
  return phone;
}

const test = serverTest.extend({
  phone: async ({server, walker}, provide) =>
    provide(await createWalkingPhone(server, walker)),
});

function visitCheckpoints(phone) {
  CHECKPOINTS.forEach(checkpoint => phone.emitFix(checkpoint));
}

function listRuns(server) {
  return server.db
    .selectFrom('courseRuns')
    .select(['state', 'passedIndexes'])
    .execute();
}

test('a checkpoint is announced once, at 49 m and not at 51 m', async ({
  phone,
}) => {
  phone.emitFix(CHECKPOINTS[1], 51);
  expect(phone.announcer.announcePasses).not.toHaveBeenCalled();
  phone.emitFix(CHECKPOINTS[1], 49);
  expect(phone.announcer.announcePasses).toHaveBeenCalledOnce();
  await phone.tracker.sendProgress();
  phone.emitFix(CHECKPOINTS[1]);
  expect(phone.announcer.announcePasses).toHaveBeenCalledOnce();
});

test.for([
  ['position_simulated', {isSimulated: true}],
  ['position_inaccurate', {accuracyM: 101}],
  ['position_stale', {capturedAt: new Date('2026-10-14T11:59:00+09:00')}],
])('a fix that does not count reports %s', ([problem, overrides], {phone}) => {
  phone.emitFix(CHECKPOINTS[0], 0, overrides);
  expect(phone.tracker.statusStore.getState()).toMatchObject({problem});
  expect(phone.announcer.announcePasses).not.toHaveBeenCalled();
});

test('the last checkpoint stops the tracking even offline', ({phone}) => {
  phone.conditions.isOffline = true;
  expect(phone.locationSource.isTrackingInBackground).toBe(true);
  visitCheckpoints(phone);
  expect(phone.getPhase()).toBe('unconfirmed');
  expect(phone.locationSource.isTrackingInBackground).toBe(false);
});

test('a walk finished offline earns after a restart five days later', async ({
  server,
  walker,
  phone,
}) => {
  phone.conditions.isOffline = true;
  visitCheckpoints(phone);
  await phone.stores.activeWalk.saveState({});
  server.clock.advanceTime(5 * DAY_MS);
  const restartedPhone = await createTrackingPhone(
    server,
    walker,
    phone.storage,
  );
  await restartedPhone.tracker.resumeTracking();
  expect(restartedPhone.getPhase()).toBe('completed');
  expect(await getBalance(walker)).toBe(30);
});

test('unsent checkpoints are retried on a timer', async ({server, walker}) => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
  onTestFinished(() => void vi.useRealTimers());
  const phone = await createWalkingPhone(server, walker);
  phone.conditions.isOffline = true;
  visitCheckpoints(phone);
  await phone.tracker.resumeTracking();
  phone.conditions.isOffline = false;
  const completion = new Promise(resolve =>
    phone.announcer.announceCompletion.mockImplementation(resolve),
  );
  vi.advanceTimersByTime(RETRY_INTERVAL_MS);
  expect(await completion).toMatchObject({run: {pointsAwarded: 30}});
});

test('a lost reply still ends with the points shown once', async ({
  walker,
  phone,
}) => {
  phone.conditions.onReply = vi
    .fn()
    .mockRejectedValueOnce(new Error('The reply was lost'));
  visitCheckpoints(phone);
  await phone.tracker.sendProgress();
  expect(phone.announcer.announceCompletion.mock.calls).toMatchObject([
    [{run: {pointsAwarded: 30}}],
  ]);
  expect(await getBalance(walker)).toBe(30);
});

test('another course cannot replace a walk whose checkpoints are unsent', async ({
  server,
  phone,
}) => {
  phone.conditions.isOffline = true;
  visitCheckpoints(phone);
  await expect(
    phone.startWalk(await insertCourse(server.db)),
  ).rejects.toMatchObject({code: 'unavailable'});
  expect(phone.getPhase()).toBe('unconfirmed');
});

test.for([-DAY_MS, DAY_MS])(
  'a phone whose clock is off by %i ms earns',
  async (clockErrorMs, {server, walker}) => {
    const phone = await createWalkingPhone(server, walker, {clockErrorMs});
    visitCheckpoints(phone);
    await phone.tracker.sendProgress();
    expect(await getBalance(walker)).toBe(30);
  },
);

test('a checkpoint refused after a clock change counts at the next fix', async ({
  server,
  phone,
}) => {
  phone.conditions.clockErrorMs = -HOUR_MS;
  for (const expectedIndexes of [[], [0]]) {
    phone.emitFix(CHECKPOINTS[0]);
    await phone.tracker.sendProgress();
    expect(await listRuns(server)).toMatchObject([
      {passedIndexes: expectedIndexes},
    ]);
  }
});

test('tracking stops after 12 hours', ({server, phone}) => {
  server.clock.advanceTime(12 * HOUR_MS);
  phone.emitFix(CHECKPOINTS[0]);
  expect(phone.getPhase()).toBe('timedOut');
  expect(phone.locationSource.isTrackingInBackground).toBe(false);
  expect(phone.announcer.announcePasses).not.toHaveBeenCalled();
});

test('giving up offline stops the tracking at once and reaches the server later', async ({
  server,
  phone,
}) => {
  phone.conditions.isOffline = true;
  await phone.tracker.giveUpWalk();
  expect(phone.locationSource.isTrackingInBackground).toBe(false);
  phone.conditions.isOffline = false;
  await phone.tracker.resumeTracking();
  expect(phone.getPhase()).toBeNull();
  expect(await listRuns(server)).toMatchObject([{state: 'abandoned'}]);
});

test('a sign-out during a request stops the tracking and leaves no walk', async ({
  phone,
}) => {
  phone.conditions.onReply = () => resetAccountStores(phone.stores);
  phone.emitFix(CHECKPOINTS[0]);
  await phone.tracker.sendProgress();
  expect(phone.getPhase()).toBeNull();
  expect(phone.locationSource.isTrackingInBackground).toBe(false);
});

test('a sign-out during the start leaves no walk', async ({server, walker}) => {
  const phone = await createTrackingPhone(server, walker);
  phone.conditions.onReply = () => resetAccountStores(phone.stores);
  await phone.startWalk(await insertCourse(server.db));
  expect(phone.getPhase()).toBeNull();
});

test('tracking pauses while location is approximate', async ({phone}) => {
  for (const access of ['approximate', 'precise']) {
    phone.locationSource.access = access;
    await phone.tracker.resumeTracking();
    expect(phone.locationSource.isTrackingInBackground).toBe(
      access === 'precise',
    );
  }
});

test('a walk that the server does not know is discarded with a message', async ({
  server,
  phone,
}) => {
  await server.db.deleteFrom('courseRuns').execute();
  phone.emitFix(CHECKPOINTS[0]);
  await phone.tracker.sendProgress();
  expect(phone.getPhase()).toBeNull();
  expect(phone.announcer.announceRefusal).toHaveBeenCalledOnce();
});
