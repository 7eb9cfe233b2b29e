import {addDays, listDates} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {discardAccountRecords} from '../../../src/services/sync/queue';
import {TEST_NOW, TEST_TODAY} from '../../fakes/manualClock';
import {createSyncApi} from '../../fakes/syncApi';
import {startSyncPhone} from '../../support/syncPhone';

function startPhone(firstDate = TEST_TODAY, lastDate = TEST_TODAY) {
  const dates = listDates(firstDate, lastDate);
  return startSyncPhone({
    api: createSyncApi(),
    stepsByDate: Object.fromEntries(dates.map(date => [date, 8000])),
  });
}

function synchronizeOn(phone, date) {
  phone.clock.setTime(`${date}T12:00:00+09:00`);
  return phone.synchronize();
}

test('a first sync reaches back to 1 April', async () => {
  const phone = await startPhone('2026-03-20');
  await phone.synchronize();
  expect(phone.api.listLastSentDates()).toEqual(
    listDates('2026-04-01', TEST_TODAY),
  );
});

test('a later sync repeats the week up to the last confirmed day', async () => {
  const phone = await startPhone('2026-09-01');
  await synchronizeOn(phone, '2026-09-20');
  await synchronizeOn(phone, TEST_TODAY);
  expect(phone.api.listLastSentDates()).toEqual(
    listDates('2026-09-14', TEST_TODAY),
  );
});

test('every sync repeats the last 7 days', async () => {
  const phone = await startPhone('2026-09-01');
  await phone.synchronize();
  await phone.resendSteps();
  expect(phone.api.listLastSentDates()).toEqual(
    listDates('2026-10-08', TEST_TODAY),
  );
});

test('a request holds at most 400 days', async () => {
  const phone = await startPhone('2025-06-01');
  await synchronizeOn(phone, '2025-06-01');
  await synchronizeOn(phone, TEST_TODAY);
  expect(phone.api.stepRequests.map(days => days.length)).toEqual([
    1, 400, 101,
  ]);
});

test('unchanged totals cause no request', async () => {
  const phone = await startPhone();
  await phone.synchronize();
  await phone.synchronize();
  expect(phone.api.attemptCount).toBe(1);
});

test('a failed read is reported and sends nothing', async () => {
  const phone = await startPhone();
  phone.stepSource.readDailyTotals = () => Promise.reject(new Error('Locked'));
  await phone.synchronize();
  expect(phone.api.attemptCount).toBe(0);
  expect(phone.stores.syncStatus.getState().hasReadFailed).toBe(true);
});

test('a total of 0 is not sent', async () => {
  const phone = await startPhone();
  phone.stepSource.setSteps(TEST_TODAY, 0);
  await phone.synchronize();
  expect(phone.api.attemptCount).toBe(0);
});

test('denied access sends nothing', async () => {
  const phone = await startPhone();
  phone.stepSource.getAccess = async () => 'denied';
  await phone.synchronize();
  expect(phone.api.attemptCount).toBe(0);
});

test('offline reads of one day are sent as their maximum, never their sum', async () => {
  const totals = fc.array(fc.integer({min: 1, max: 200_000}), {minLength: 1});
  await fc.assert(
    fc.asyncProperty(totals, async readTotals => {
      const phone = await startPhone();
      phone.api.errorCode = 'unavailable';
      for (const steps of readTotals) {
        phone.stepSource.setSteps(TEST_TODAY, steps);
        await phone.synchronize();
      }
      phone.api.errorCode = null;
      await phone.synchronize();
      expect(phone.api.stepRequests).toMatchObject([
        [{steps: Math.max(...readTotals)}],
      ]);
    }),
  );
});

test("a new account receives only the days after the previous account's", async () => {
  const phone = await startPhone('2026-10-01');
  await synchronizeOn(phone, '2026-10-12');
  await discardAccountRecords(phone.stores.syncQueue, 'walker-a');
  await phone.signIn('walker-b');
  await synchronizeOn(phone, TEST_TODAY);
  expect(phone.api.listLastSentDates()).toEqual(['2026-10-13', TEST_TODAY]);
});

test('no day is sent for two accounts, whatever the clock and the network do', async () => {
  const action = fc.record({
    walkerId: fc.constantFrom('walker-a', 'walker-b', 'walker-c'),
    dayOffset: fc.integer({min: -20, max: 0}),
    errorCode: fc.constantFrom(null, 'unavailable'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(action, {minLength: 2}), async actions => {
      const phone = await startPhone('2026-09-20');
      const ownersByDate = new Map();
      for (const {walkerId, dayOffset, errorCode} of actions) {
        await phone.signIn(walkerId);
        phone.api.errorCode = errorCode;
        await synchronizeOn(phone, addDays(TEST_TODAY, dayOffset));
        for (const {date} of phone.api.stepRequests.splice(0).flat()) {
          expect(ownersByDate.get(date) ?? walkerId).toBe(walkerId);
          ownersByDate.set(date, walkerId);
        }
      }
    }),
  );
});

test('a refused future date does not keep the next account off the phone', async () => {
  const phone = await startPhone('2026-10-12', '2026-10-12');
  phone.stepSource.setSteps('2026-12-25', 500);
  await synchronizeOn(phone, '2026-12-25');
  await phone.signIn('walker-b');
  phone.stepSource.setSteps(TEST_TODAY, 3000);
  await synchronizeOn(phone, TEST_TODAY);
  expect(phone.api.listLastSentDates()).toEqual([TEST_TODAY]);
});

test('steps read during a sign-out are not queued', async () => {
  const phone = await startPhone();
  phone.stepSource.getAccess = async () => {
    await phone.stores.session.resetState();
    return 'granted';
  };
  await phone.synchronize();
  expect(phone.stores.syncQueue.getState().records).toEqual([]);
});

test('the time of the last sync advances only when the server confirms', async () => {
  const phone = await startPhone();
  await phone.synchronize();
  phone.clock.advanceTime(60_000);
  phone.api.errorCode = 'unavailable';
  await phone.resendSteps();
  expect(phone.stores.syncQueue.getState().lastSync).toEqual({
    walkerId: 'walker-a',
    confirmedAt: new Date(TEST_NOW).toISOString(),
  });
});
