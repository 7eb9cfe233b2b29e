import {randomUUID} from 'node:crypto';
import {HOUR_MS} from '@michikusa/core/rules/calendar';
import fc from 'fast-check';
import {expect} from 'vitest';
import {TEST_NOW, TEST_TODAY} from '../fakes/manualClock';
import {test} from '../support/serverTest';
import {startSyncPhone} from '../support/syncPhone';
import {listWeights, sendWeightEdits} from '../support/weightRecords';

function startPhone({api, id}) {
  return startSyncPhone({api, walkerId: id});
}

async function saveWeight(phone, weightKg) {
  await phone.queueWeight(weightKg, TEST_TODAY);
  await phone.synchronize();
}

test('entries are listed newest first with their BMI', async ({walker}) => {
  const {entries} = await sendWeightEdits(
    walker,
    {date: '2026-10-01', weightKg: 66.3},
    {weightKg: 65},
  );
  expect(entries).toEqual([
    {date: TEST_TODAY, weightKg: 65, bmi: 22.5},
    {date: '2026-10-01', weightKg: 66.3, bmi: 22.9},
  ]);
});

test("another walker's entries are not listed", async ({server, walker}) => {
  await sendWeightEdits(walker, {});
  expect(await listWeights(await server.createWalker())).toEqual([]);
});

test('weights outside 20.0 to 300.0 or with two decimals are refused', async ({
  walker,
}) => {
  for (const weightKg of [19.9, 300.1, 65.05]) {
    await expect(sendWeightEdits(walker, {weightKg})).rejects.toMatchObject({
      code: 'invalid_request',
    });
  }
});

test('a date repeated in one request is refused', async ({walker}) => {
  await expect(sendWeightEdits(walker, {}, {})).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('a future date does not block the other edits', async ({walker}) => {
  const {statuses} = await sendWeightEdits(walker, {date: '2026-10-15'}, {});
  expect(statuses).toEqual(['futureDate', 'accepted']);
  expect(await listWeights(walker)).toEqual([65]);
});

test('the last edit or deletion wins in any order of delivery and replay', async ({
  server,
  walker,
}) => {
  const weights = fc.array(fc.option(fc.integer({min: 20, max: 300})), {
    minLength: 3,
    maxLength: 3,
  });
  const deliveries = fc.shuffledSubarray([0, 0, 1, 1, 2, 2], {minLength: 5});
  await fc.assert(
    fc.asyncProperty(weights, deliveries, async (values, indexes) => {
      const counterId = randomUUID();
      for (const index of indexes) {
        server.clock.advanceTime(1000);
        await sendWeightEdits(walker, {
          counterId,
          sequence: index + 1,
          weightKg: values[index],
        });
      }
      expect((await listWeights(walker))[0] ?? null).toBe(values[2]);
    }),
    {numRuns: 20},
  );
});

test("an old phone's unsent edit loses to a later one from another phone", async ({
  server,
  walker,
}) => {
  const oldPhone = await startPhone(walker);
  oldPhone.clock.setTime('2040-01-01T00:00:00Z');
  await oldPhone.queueWeight(70, TEST_TODAY);
  server.clock.advanceTime(HOUR_MS);
  oldPhone.clock.advanceTime(HOUR_MS);
  await saveWeight(await startPhone(walker), 65);

  await oldPhone.synchronize();
  expect(await listWeights(walker)).toEqual([65]);
  expect(oldPhone.listRefused()).toMatchObject([{refusal: 'superseded'}]);
});

test.for([
  ['2040-01-01T00:00:00Z', TEST_NOW],
  [TEST_NOW, '1970-01-01T00:00:00Z'],
])(
  "an entry can be edited after the phone's clock moves from %s to %s",
  async ([firstTime, secondTime], {walker}) => {
    const phone = await startPhone(walker);
    phone.clock.setTime(firstTime);
    await saveWeight(phone, 70);
    phone.clock.setTime(secondTime);
    await saveWeight(phone, 65);
    expect(await listWeights(walker)).toEqual([65]);
  },
);

test('a new phone can edit an entry from a phone whose clock ran ahead', async ({
  walker,
}) => {
  const oldPhone = await startPhone(walker);
  oldPhone.clock.setTime('2040-01-01T00:00:00Z');
  await saveWeight(oldPhone, 70);
  await saveWeight(await startPhone(walker), 65);
  expect(await listWeights(walker)).toEqual([65]);
});

test('a counter restored from a backup is refused once, then replaced', async ({
  walker,
}) => {
  const phone = await startPhone(walker);
  await saveWeight(phone, 68);
  const backup = phone.stores.syncQueue.getState();
  await saveWeight(phone, 69);
  await saveWeight(phone, 70);
  await phone.stores.syncQueue.saveState(backup);

  await saveWeight(phone, 65);
  expect(phone.listRefused()).toHaveLength(1);
  await saveWeight(phone, 65);
  expect(await listWeights(walker)).toEqual([65]);
});
