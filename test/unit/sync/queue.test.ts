import {ApiError} from '@michikusa/core/contract/errors';
import {listDates} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  discardAccountRecords,
  dismissRefusedRecords,
} from '../../../src/services/sync/queue';
import {resetAccountStores} from '../../../src/store/appStores';
import {STORAGE_REGISTRY} from '../../../src/store/storageRegistry';
import {TEST_TODAY} from '../../fakes/manualClock';
import {createSyncApi} from '../../fakes/syncApi';
import {startSyncPhone} from '../../support/syncPhone';

function startPhone(options = {}) {
  return startSyncPhone({api: createSyncApi(), ...options});
}

test('queued steps and weight survive a restart', async () => {
  const phone = await startPhone({stepsByDate: {[TEST_TODAY]: 5200}});
  phone.api.errorCode = 'unavailable';
  await phone.queueWeight(65);
  await phone.synchronize();

  const restarted = await startPhone({storage: phone.storage});
  await restarted.synchronize();
  expect(restarted.api.stepRequests).toMatchObject([[{steps: 5200}]]);
  expect(restarted.api.weightRequests).toMatchObject([[{weightKg: 65}]]);
  expect(restarted.listPending()).toEqual([]);
});

test('one damaged record does not discard the rest', async () => {
  const {storage, queueWeight} = await startPhone();
  await queueWeight(64, '2026-10-13');
  await queueWeight(65);
  const {key} = STORAGE_REGISTRY.syncQueue;
  const text = await storage.getItem(key);
  await storage.setItem(key, text.replace('2026-10-13', '2026-13-45'));

  const restarted = await startPhone({storage});
  expect(restarted.listPending()).toMatchObject([{weightKg: 65}]);
});

test('a deletion replaces the queued edit of its date', async () => {
  const phone = await startPhone();
  await phone.queueWeight(65);
  await phone.queueWeight(null);
  expect(phone.listPending()).toMatchObject([{weightKg: null, sequence: 2}]);
});

test('an edit made during a request is sent after it', async () => {
  const phone = await startPhone();
  await phone.queueWeight(65);
  phone.api.onRequest = ([edit]) =>
    edit.weightKg === 65 && phone.queueWeight(66);
  await phone.synchronize();
  expect(phone.api.weightRequests).toMatchObject([
    [{weightKg: 65}],
    [{weightKg: 66}],
  ]);
});

test('records wait for the account that made them', async () => {
  const phone = await startPhone();
  await phone.queueWeight(65);
  await resetAccountStores(phone.stores);
  await phone.signIn('walker-b');
  await phone.synchronize();
  expect(phone.api.attemptCount).toBe(0);

  await phone.signIn('walker-a');
  await phone.synchronize();
  expect(phone.api.weightRequests).toHaveLength(1);
});

test("discarding an account's records spares those of another", async () => {
  const phone = await startPhone();
  await phone.queueWeight(65);
  await phone.signIn('walker-b');
  await phone.queueWeight(50);
  await discardAccountRecords(phone.stores.syncQueue, 'walker-a');
  expect(phone.stores.syncQueue.getState().records).toMatchObject([
    {walkerId: 'walker-b'},
  ]);
});

test.for([
  'unavailable',
  'internal_error',
  'rate_limited',
  'unauthenticated',
  'account_suspended',
])('%s leaves the record pending', async errorCode => {
  const phone = await startPhone();
  phone.api.errorCode = errorCode;
  await phone.queueWeight(65);
  await phone.synchronize();
  expect(phone.listPending()).toHaveLength(1);
  expect(phone.stores.syncStatus.getState().sendFailure.code).toBe(errorCode);
});

test('a refused day is listed and blocks nothing', async () => {
  const phone = await startPhone({
    stepsByDate: {'2026-10-13': 250_000, [TEST_TODAY]: 5200},
  });
  await phone.synchronize();
  expect(phone.listPending()).toEqual([]);
  expect(phone.listRefused()).toMatchObject([
    {date: '2026-10-13', refusal: 'tooManySteps'},
  ]);
});

test('a dismissed refusal does not return when its day is read again', async () => {
  const phone = await startPhone({stepsByDate: {'2026-10-15': 500}});
  phone.clock.setTime('2026-10-15T12:00:00+09:00');
  await phone.synchronize();
  await dismissRefusedRecords(phone.stores.syncQueue, 'walker-a');
  await phone.resendSteps();
  expect(phone.api.stepRequests).toHaveLength(2);
  expect(phone.listRefused()).toEqual([]);
});

test('a total over the limit is sent again only once it has fallen', async () => {
  const phone = await startPhone({stepsByDate: {[TEST_TODAY]: 250_000}});
  await phone.synchronize();
  await phone.resendSteps();
  phone.stepSource.setSteps(TEST_TODAY, 6000);
  await phone.synchronize();
  expect(phone.api.stepRequests).toMatchObject([
    [{steps: 250_000}],
    [{steps: 6000}],
  ]);
  expect(phone.listRefused()).toEqual([]);
});

test('a dismissed weight refusal is removed from the phone', async () => {
  const phone = await startPhone();
  await phone.queueWeight(65, '2026-10-15');
  await phone.synchronize();
  expect(phone.listRefused()).toMatchObject([{refusal: 'futureDate'}]);
  await dismissRefusedRecords(phone.stores.syncQueue, 'walker-a');
  expect(phone.stores.syncQueue.getState().records).toEqual([]);
});

test('a refusal of the whole request marks only the records that cause it', async () => {
  const dates = listDates('2026-10-01', TEST_TODAY);
  await fc.assert(
    fc.asyncProperty(fc.subarray(dates), async invalidDates => {
      const phone = await startPhone({
        stepsByDate: Object.fromEntries(dates.map(date => [date, 8000])),
      });
      phone.api.onRequest = async days => {
        if (days.some(day => invalidDates.includes(day.date))) {
          throw new ApiError('invalid_request', 'days holds an invalid date');
        }
      };
      await phone.synchronize();
      expect(phone.listRefused().map(day => day.date)).toEqual(invalidDates);
      expect(phone.api.stepRequests.flat().map(day => day.date)).toEqual(
        dates.filter(date => !invalidDates.includes(date)),
      );
    }),
  );
});

test('a failing weight request does not hold up steps or their points', async () => {
  const phone = await startPhone({stepsByDate: {[TEST_TODAY]: 2000}});
  phone.api.weight.syncWeight = () =>
    Promise.reject(new ApiError('internal_error', 'Configured failure'));
  await phone.queueWeight(65);
  await phone.synchronize();
  expect(phone.drainResults).toEqual([
    {sentCount: 1, pointsAwarded: 5, errorCode: 'internal_error'},
  ]);
});

test('concurrent calls send a record once', async () => {
  const phone = await startPhone();
  await phone.queueWeight(65);
  await Promise.all([phone.synchronize(), phone.synchronize()]);
  expect(phone.api.attemptCount).toBe(1);
});
