import {sql} from 'kysely';
import {expect} from 'vitest';
import {
  FISCAL_YEAR_CLOSED_SQLSTATE,
  postLedgerEntry,
} from '../../server/src/ledger/postings';
import {countOutcomes, startRequests} from '../support/concurrency';
import {donatePoints} from '../support/givingRecords';
import {grantPoints} from '../support/records';
import {test} from '../support/serverTest';

const CHECK_VIOLATION_SQLSTATE = '23514';

function postEntry({db, clock}, walker, overrides = {}) {
  return postLedgerEntry(
    db,
    {
      walkerId: walker.id,
      kind: 'survey',
      refId: 'first',
      amount: 20,
      ...overrides,
    },
    clock.now(),
  );
}

async function grantAmounts(server, walker, amounts) {
  for (const amount of amounts) {
    await grantPoints(server, walker.id, amount);
  }
}

async function getPage(walker, query = {}) {
  const {entries, nextCursor} = await walker.api.points.listLedgerEntries({
    query,
  });
  return {amounts: entries.map(entry => entry.amount), nextCursor};
}

test('the first page holds the newest entries', async ({server, walker}) => {
  await grantAmounts(server, walker, [1, 2, 3]);
  expect(await getPage(walker, {limit: 2})).toEqual({
    amounts: [3, 2],
    nextCursor: expect.any(Number),
  });
});

test('an entry posted between pages does not shift the next page', async ({
  server,
  walker,
}) => {
  await grantAmounts(server, walker, [1, 2, 3, 4]);
  const {nextCursor} = await getPage(walker, {limit: 2});
  await grantPoints(server, walker.id, 5);
  expect(await getPage(walker, {limit: 2, cursor: nextCursor})).toEqual({
    amounts: [2, 1],
    nextCursor: null,
  });
});

test.for([
  ['earned', 20],
  ['donated', -5],
  ['expired', -15],
])(
  'the %s filter lists only its own kinds',
  async ([filter, expectedAmount], {server, walker}) => {
    await postEntry(server, walker);
    await donatePoints(walker, 5);
    await postEntry(server, walker, {kind: 'expiry', amount: -15});
    expect((await getPage(walker, {filter})).amounts).toEqual([expectedAmount]);
  },
);

test("the ledger holds no other walker's entries", async ({server, walker}) => {
  await postEntry(server, await server.createWalker());
  expect((await getPage(walker)).amounts).toEqual([]);
});

test('an invalid page query is refused', async ({walker}) => {
  const queries = [
    {cursor: 'x'},
    {cursor: '1e30'},
    {limit: 0},
    {limit: 101},
    {filter: 'spent'},
  ];
  expect(
    await countOutcomes(queries.map(query => getPage(walker, query))),
  ).toEqual({invalid_request: queries.length});
});

test('racing posts of one award have one effect', async ({server, walker}) => {
  const results = await Promise.all(
    startRequests(10, () => postEntry(server, walker)),
  );
  expect(results.filter(result => result.postedAmount > 0)).toHaveLength(1);
  expect(results.map(result => result.balance)).toEqual(Array(10).fill(20));
});

test.for([
  ['survey', 20],
  ['share', 0],
  ['welcome', 0],
])(
  'repeating a %s award in the next fiscal year posts %i points',
  async ([kind, postedAmount], {server, walker}) => {
    await postEntry(server, walker, {kind});
    server.clock.setTime('2027-04-01T00:00:00+09:00');
    expect(await postEntry(server, walker, {kind})).toEqual({
      postedAmount,
      balance: postedAmount,
    });
  },
);

test('the database refuses a negative balance', async ({server, walker}) => {
  await postEntry(server, walker);
  await expect(grantPoints(server, walker.id, -21)).rejects.toMatchObject({
    code: CHECK_VIOLATION_SQLSTATE,
  });
  expect((await getPage(walker)).amounts).toEqual([20]);
});

test('the database refuses an amount whose sign does not fit its kind', async ({
  server,
  walker,
}) => {
  await postEntry(server, walker);
  const postings = [
    {kind: 'steps', amount: -5},
    {kind: 'donation', amount: 5},
    {kind: 'expiry', amount: 5},
    {kind: 'adjustment', amount: 0},
  ];
  expect(
    await countOutcomes(
      postings.map(posting => postEntry(server, walker, posting)),
    ),
  ).toEqual({[CHECK_VIOLATION_SQLSTATE]: postings.length});
});

test.for([
  'update ledger_entries set amount = 1000',
  'delete from ledger_entries',
  'truncate ledger_entries',
])('the database refuses "%s"', async (statement, {server, walker}) => {
  await postEntry(server, walker);
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow(
    'append-only',
  );
});

test('deleting a walker deletes their entries', async ({server, walker}) => {
  await postEntry(server, walker);
  await server.db.deleteFrom('walkers').execute();
  expect(
    await server.db.selectFrom('ledgerEntries').selectAll().execute(),
  ).toEqual([]);
});

test('the database refuses a posting to a closed fiscal year', async ({
  server,
  walker,
}) => {
  await sql`select close_fiscal_year(2026, ${server.clock.now()})`.execute(
    server.db,
  );
  await expect(postEntry(server, walker)).rejects.toMatchObject({
    code: FISCAL_YEAR_CLOSED_SQLSTATE,
  });
});
