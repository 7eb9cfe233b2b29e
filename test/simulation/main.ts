import {Command, InvalidArgumentError, Option} from 'commander';
import {createMigratedScratchDatabase} from '../../dev/database/databases';
import {runCommand} from '../../server/src/setupError';
import {PLANTED_FAULTS} from './plantedFaults';
import {runSimulation} from './runSimulation';
import {DATES} from './timeline';

const MAX_PRINTED_MISMATCHES = 20;
/** More would exceed the sign-in limit of one address on the first day. */
const MAX_WALKER_COUNT = 1000;

function createIntegerParser(min, max) {
  return text => {
    if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
      throw new InvalidArgumentError(
        `Expected an integer from ${min} to ${max}.`,
      );
    }
    return Number(text);
  };
}

function formatCounts(title, counts) {
  const entries = Object.entries(counts).sort();
  const total = entries.reduce((sum, [, count]) => sum + count, 0);
  return `${title}: ${total}\n  ${entries.map(entry => entry.join(' ')).join(', ')}`;
}

function formatReport(report) {
  return [
    `Simulated ${DATES[0]} to ${report.lastDate}`,
    formatCounts('Operations', report.operationCounts),
    formatCounts('Network faults', report.faultCounts),
    formatCounts('HTTP requests', report.outcomeCounts),
    ...report.settlements.map(
      ({fiscalYear, totalPoints, totalYen, uncappedYen}) =>
        `Settlement of ${fiscalYear}: ${totalPoints} points, worth ${uncappedYen} yen; ${totalYen} yen paid`,
    ),
    `Figures compared: ${report.comparedFigureCount}`,
    `Mismatches: ${report.mismatches.length}`,
    ...report.mismatches
      .slice(0, MAX_PRINTED_MISMATCHES)
      .map(({date, check, message}) => `  ${date} ${check}: ${message}`),
  ].join('\n');
}

const parseSeed = createIntegerParser(0, 10 ** 15);
const {
  seed: firstSeed,
  runs,
  walkers,
  activity,
  plant,
} = new Command('simulate')
  .description(
    'Runs a city through two year ends on a scratch database, and compares it with an independent model',
  )
  .option('--seed <number>', 'decides every action and fault', parseSeed, 1)
  .option(
    '--runs <count>',
    'the number of consecutive seeds',
    createIntegerParser(1, 10_000),
    1,
  )
  .option(
    '--walkers <count>',
    'the number of walkers',
    createIntegerParser(1, MAX_WALKER_COUNT),
    200,
  )
  .option(
    '--activity <factor>',
    'multiplies how often walkers open the app',
    createIntegerParser(1, 100),
    1,
  )
  .addOption(
    new Option('--plant <fault>', 'break the server on purpose').choices(
      Object.keys(PLANTED_FAULTS),
    ),
  )
  .parse()
  .opts();

runCommand(async () => {
  const template = await createMigratedScratchDatabase('simulation');
  try {
    for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
      console.log(`Seed ${seed}, ${walkers} walkers`);
      const report = await runSimulation(template.name, {
        seed,
        walkerCount: walkers,
        activity,
        plantedFault: plant,
      });
      console.log(formatReport(report));
      if (report.mismatches.length > 0) {
        process.exitCode = 1;
      }
    }
  } finally {
    await template.drop();
  }
});
