import {HOUR_MS, MINUTE_MS} from '@michikusa/core/rules/calendar';
import {expect, onTestFinished, test, vi} from 'vitest';
import {
  calculateRetryDelayMs,
  startSyncSchedule,
} from '../../../src/services/sync/schedule';
import {TEST_TODAY} from '../../fakes/manualClock';
import {createSyncApi} from '../../fakes/syncApi';
import {startSyncPhone} from '../../support/syncPhone';

/** A scheduled phone whose first send has just failed. */
async function startOfflinePhone() {
  vi.useFakeTimers();
  const randomSpy = vi.spyOn(Math, 'random').mockReturnValue(0);
  onTestFinished(() => {
    randomSpy.mockRestore();
    vi.useRealTimers();
  });
  const phone = await startSyncPhone({
    api: createSyncApi(),
    stepsByDate: {[TEST_TODAY]: 2000},
  });
  const stopSchedule = startSyncSchedule(phone, phone);
  phone.api.errorCode = 'unavailable';
  await phone.synchronize();
  return {...phone, stopSchedule};
}

test('the retry delay doubles from 10 seconds up to 15 minutes', () => {
  const delays = [1, 2, 3, 8, 5000].map(attemptCount =>
    calculateRetryDelayMs(attemptCount, 0),
  );
  expect(delays).toEqual([10_000, 20_000, 40_000, 900_000, 900_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(calculateRetryDelayMs(2, 1)).toBe(10_000);
});

test('an hour offline costs 10 attempts', async () => {
  const phone = await startOfflinePhone();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(phone.api.attemptCount).toBe(10);
});

test('steps are still queued between retries', async () => {
  const phone = await startOfflinePhone();
  phone.stepSource.setSteps(TEST_TODAY, 3000);
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.listPending()).toMatchObject([{steps: 3000}]);
  expect(phone.api.attemptCount).toBe(1);
});

test('a retry drains the queue once the server is back', async () => {
  const phone = await startOfflinePhone();
  phone.api.errorCode = null;
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(phone.listPending()).toEqual([]);
  expect(phone.stores.syncStatus.getState().sendFailure).toBeNull();
});

test('a stopped schedule makes no further attempt', async () => {
  const phone = await startOfflinePhone();
  phone.stopSchedule();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(phone.api.attemptCount).toBe(1);
});
