import {ESLint} from 'eslint';
import {expect, inject, test} from 'vitest';
import {runSimulation} from './runSimulation';

const TIMEOUT_MS = 300_000;

function runShortSimulation(plantedFault = undefined) {
  return runSimulation(inject('templateDatabaseName'), {
    seed: 1,
    walkerCount: 12,
    activity: 8,
    plantedFault,
  });
}

/** The audit finds planted faults too, but these tests are about the model. */
function listStateMismatches({mismatches}) {
  return mismatches
    .filter(({check}) => check === 'state')
    .map(({message}) => message);
}

test(
  'the server agrees with the model through two year ends',
  {timeout: TIMEOUT_MS},
  async () => {
    const report = await runShortSimulation();
    expect(report.mismatches).toEqual([]);
    expect(report.settlements).toMatchObject([
      {fiscalYear: 2026},
      {fiscalYear: 2027},
    ]);
    expect(Object.keys(report.faultCounts).sort()).toEqual([
      'delayed',
      'offline',
      'repeated',
      'replyLost',
      'requestLost',
    ]);
  },
);

test('the model catches a planted double award', async () => {
  const report = await runShortSimulation('double-award');
  expect(listStateMismatches(report)).toContainEqual(
    expect.stringMatching(/^steps points of walker/),
  );
});

test('the model catches a planted lost donation', async () => {
  const report = await runShortSimulation('lost-donation');
  expect(listStateMismatches(report)).toContainEqual(
    expect.stringMatching(/^donations to school/),
  );
});

test.for([
  '@michikusa/core/rules/steps',
  '../../../server/src/ledger/balances',
  '../timeline',
])('lint forbids the model to import %s', async specifier => {
  const [{messages}] = await new ESLint().lintText(`import '${specifier}';`, {
    filePath: 'test/simulation/model/steps.ts',
  });
  expect(messages).toMatchObject([{ruleId: 'no-restricted-imports'}]);
});
