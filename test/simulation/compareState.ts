import {getPointSummary} from '../../server/src/ledger/balances';
import {recordMismatch} from './report';

function sumColumn(db, table, column, groupColumns) {
  return db
    .selectFrom(table)
    .select(({fn}) => [...groupColumns, fn.sum(column).as('points')])
    .groupBy(groupColumns)
    .execute();
}

async function getServerTotals({db, clock}) {
  const listRows = table => db.selectFrom(table).selectAll().execute();
  const walkers = await listRows('walkers');
  return {
    accounts: await Promise.all(
      walkers.map(async ({id}) => ({
        id,
        ...(await getPointSummary(db, id, clock.now())),
      })),
    ),
    balances: await listRows('pointBalances'),
    ledgerSums: await sumColumn(db, 'ledgerEntries', 'amount', [
      'walkerId',
      'fiscalYear',
      'kind',
    ]),
    donations: await sumColumn(db, 'donations', 'points', [
      'fiscalYear',
      'schoolId',
    ]),
    runningTotals: await listRows('donationTotals'),
    settlementLines: await listRows('settlementLines'),
  };
}

function sumFiguresByName(totals) {
  const figures = [
    ...totals.accounts.map(row => [`accounts with id ${row.id}`, 1]),
    ...totals.accounts.map(row => [`tickets of walker ${row.id}`, row.tickets]),
    ...totals.balances.map(row => [
      `balance of walker ${row.walkerId} in ${row.fiscalYear}`,
      row.balance,
    ]),
    ...totals.ledgerSums.map(row => [
      `${row.kind} points of walker ${row.walkerId} in ${row.fiscalYear}`,
      row.points,
    ]),
    ...totals.donations.map(row => [
      `donations to school ${row.schoolId} in ${row.fiscalYear}`,
      row.points,
    ]),
    ...totals.runningTotals.map(row => [
      `running total of school ${row.schoolId} in ${row.fiscalYear}`,
      row.points,
    ]),
    ...totals.settlementLines.map(row => [
      `settled yen of school ${row.schoolId} in ${row.fiscalYear}`,
      row.yen,
    ]),
  ];
  const sums = new Map();
  for (const [name, value] of figures) {
    sums.set(name, (sums.get(name) ?? 0) + value);
  }
  return sums;
}

/** Compares every figure in the database with the model's. No request may be in progress. */
export async function compareState(simulation) {
  const expectedFigures = sumFiguresByName(simulation.model.getTotals());
  const actualFigures = sumFiguresByName(
    await getServerTotals(simulation.server),
  );
  for (const name of new Set([
    ...expectedFigures.keys(),
    ...actualFigures.keys(),
  ])) {
    const expected = expectedFigures.get(name) ?? 0;
    const actual = actualFigures.get(name) ?? 0;
    simulation.report.comparedFigureCount += 1;
    if (expected !== actual) {
      recordMismatch(
        simulation,
        'state',
        `${name}: expected ${expected}, found ${actual}`,
      );
    }
  }
}
