import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect} from 'vitest';
import {TEST_TODAY} from '../fakes/manualClock';
import {startRequests} from '../support/concurrency';
import {donatePoints} from '../support/givingRecords';
import {
  CORRECTION_REASON,
  createHelpDesk,
  syncDay,
} from '../support/helpDeskRecords';
import {test} from '../support/helpDeskTest';
import {
  getBalance,
  insertVirtualCourse,
  listAwards,
} from '../support/walkRecords';

async function getStepDay(desk, walker, date = TEST_TODAY) {
  const {days} = await desk.walkers.listStepDays({
    params: {id: walker.id},
    query: {month: date},
  });
  return days.find(day => day.date === date);
}

test('49,000 corrected to 3,500 stays 3,500 when the phone sends 49,000 again', async ({
  desk,
  walker,
}) => {
  await syncDay(walker, 49_000);
  await desk.correctSteps(walker, 3500);
  expect(await syncDay(walker, 49_000)).toMatchObject({balance: 5});
  expect(await getStepDay(desk, walker)).toMatchObject({
    steps: 3500,
    originalSteps: 49_000,
    creditedPoints: 5,
    correctionReason: CORRECTION_REASON,
  });
});

test("the walker's ledger shows the reason for points taken back", async ({
  desk,
  walker,
}) => {
  await syncDay(walker, 9000, '2026-10-10');
  await desk.correctSteps(walker, 3500, {date: '2026-10-10'});
  const {entries} = await walker.api.points.listLedgerEntries({query: {}});
  expect(entries[0]).toMatchObject({
    kind: 'adjustment',
    amount: -15,
    date: '2026-10-10',
    label: CORRECTION_REASON,
  });
});

test('points are taken back as far as the balance allows, and tickets stand', async ({
  desk,
  walker,
}) => {
  await syncDay(walker, 9000);
  await desk.adjustPoints(walker, 84);
  await donatePoints(walker, 100);
  expect(await desk.correctSteps(walker, 0)).toEqual({
    amount: -4,
    shortfall: 16,
    balanceAfter: 0,
  });
  expect(await walker.api.points.getSummary()).toMatchObject({
    balance: 0,
    tickets: 1,
  });
});

test('undoing a correction returns only what was taken back', async ({
  desk,
  walker,
}) => {
  await syncDay(walker, 9000);
  await donatePoints(walker, 16);
  await desk.correctSteps(walker, 0);
  await desk.correctSteps(walker, 9000);
  expect(await getBalance(walker)).toBe(4);
});

test('repeated corrections leave the points of the latest total', async ({
  desk,
  walker,
}) => {
  await syncDay(walker, 2000);
  const balances = [];
  for (const steps of [8000, 1999, 5000, 5001, 200_000]) {
    await desk.correctSteps(walker, steps);
    balances.push(await getBalance(walker));
  }
  expect(balances).toEqual([20, 0, 10, 10, 20]);
});

test('a day entered by staff earns once, whatever the phone sends later', async ({
  desk,
  walker,
}) => {
  await desk.correctSteps(walker, 8000);
  expect(await syncDay(walker, 12_000)).toMatchObject({
    balance: 20,
    pointsAwarded: 0,
  });
});

test.for([0, 9000])(
  "correcting a closed year's day to %i steps moves no points",
  async (steps, {server, walker}) => {
    await syncDay(walker, 5000);
    server.clock.setTime('2027-04-01T00:00:00+09:00');
    await syncDay(walker, 8000, '2027-04-01');
    const desk = await createHelpDesk(server);
    expect(await desk.correctSteps(walker, steps)).toEqual({
      amount: 0,
      shortfall: 0,
      balanceAfter: 20,
    });
    expect(await getStepDay(desk, walker)).toMatchObject({
      steps,
      earningStatus: 'yearClosed',
    });
  },
);

test('a day that earned for a deleted account earns nothing', async ({
  server,
  desk,
  walker,
}) => {
  await syncDay(walker, 9000, '2026-10-13');
  await walker.api.account.deleteAccount();
  const newAccount = await server.createWalker({contact: walker.contact});
  expect(
    await desk.correctSteps(newAccount, 9000, {date: '2026-10-13'}),
  ).toMatchObject({amount: 0});
  expect(await desk.correctSteps(newAccount, 9000)).toMatchObject({amount: 20});
});

test('a future date is refused', async ({desk, walker}) => {
  await expect(
    desk.correctSteps(walker, 9000, {date: '2026-10-15'}),
  ).rejects.toMatchObject({code: 'correction_date_in_future'});
});

test('an upward correction completes a virtual course', async ({
  server,
  desk,
  walker,
}) => {
  const course = await insertVirtualCourse(server.db);
  await walker.api.courses.joinVirtualCourse({params: {id: course.id}});
  await desk.correctSteps(walker, 14_000);
  expect(await getBalance(walker)).toBe(20 + course.points);
});

const OPERATIONS = [
  {name: 'correctSteps', value: 8000, otherValue: 5000},
  {name: 'adjustPoints', value: 20, otherValue: 10},
];

test.for(OPERATIONS)(
  'concurrent repeats of $name have one effect and one reply',
  async ({name, value}, {desk, walker}) => {
    const id = randomUUID();
    const replies = await Promise.all(
      startRequests(5, () => desk[name](walker, value, {id})),
    );
    expect(replies).toMatchObject(
      Array(5).fill({amount: 20, balanceAfter: 20}),
    );
    expect(await getBalance(walker)).toBe(20);
  },
);

test.for(OPERATIONS)(
  '$name refuses a used id with another body or walker',
  async ({name, value, otherValue}, {server, desk, walker}) => {
    const id = randomUUID();
    await desk[name](walker, value, {id});
    const expectedError = {code: 'request_id_reused'};
    await expect(desk[name](walker, otherValue, {id})).rejects.toMatchObject(
      expectedError,
    );
    await expect(
      desk[name](await server.createWalker(), value, {id}),
    ).rejects.toMatchObject(expectedError);
  },
);

test('a replayed correction does not undo a later one', async ({
  desk,
  walker,
}) => {
  const id = randomUUID();
  await desk.correctSteps(walker, 9000, {id});
  await desk.correctSteps(walker, 3000);
  await desk.correctSteps(walker, 9000, {id});
  expect(await getStepDay(desk, walker)).toMatchObject({
    steps: 3000,
    creditedPoints: 5,
  });
});

test('an adjustment cannot overdraw the balance', async ({desk, walker}) => {
  await syncDay(walker, 9000);
  await expect(desk.adjustPoints(walker, -21)).rejects.toMatchObject({
    code: 'insufficient_points',
    details: {balance: 20},
  });
  expect(await desk.adjustPoints(walker, -20)).toEqual({
    amount: -20,
    balanceAfter: 0,
  });
});

test('an adjustment needs a bounded, non-zero amount and a reason', async ({
  desk,
  walker,
}) => {
  for (const overrides of [
    {amount: 0},
    {amount: 10_001},
    {amount: 1.5},
    {reason: '　'},
  ]) {
    await expect(desk.adjustPoints(walker, 1, overrides)).rejects.toMatchObject(
      {code: 'invalid_request'},
    );
  }
});

test('after racing changes, the source tables match the adjustments in the ledger', async ({
  server,
  desk,
  walker,
}) => {
  await Promise.allSettled(
    startRequests(8, index => [
      syncDay(walker, 1500 * index),
      desk.correctSteps(walker, (index * 7000) % 9000),
      desk.adjustPoints(walker, index % 2 === 0 ? 3 : -2),
      donatePoints(walker, 6),
    ]).flat(),
  );
  const {rows: sourceRecords} = await sql`
    select id::text as ref_id, amount, reason as label, fiscal_year from point_adjustments
    union all
    select 'correction:' || id, amount, reason, fiscal_year from step_corrections where amount <> 0`.execute(
    server.db,
  );
  expect(sourceRecords.length).toBeGreaterThan(4);
  expect(new Set(await listAwards(server.db, 'adjustment'))).toEqual(
    new Set(sourceRecords),
  );
});
