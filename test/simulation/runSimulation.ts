import {getDateParts} from '@michikusa/core/rules/calendar';
import {purgeExpiredJob} from '../../server/src/jobs/purgeExpired';
import {runReconciliation} from '../../server/src/modules/reconciliation/runReconciliation';
import {expirePointsJob} from '../../server/src/modules/yearEnd/jobs';
import {createTestServer} from '../support/testServer';
import {createAdministrator, runAdministratorTurn} from './administrator';
import {checkPhone} from './checkPhone';
import {compareState} from './compareState';
import {insertContent} from './content';
import {createModel} from './model/createModel';
import {PLANTED_FAULTS} from './plantedFaults';
import {createRandom} from './random';
import {createReport, recordMismatch} from './report';
import {listTicks} from './timeline';
import {createWalker, runWalkerTurn} from './walker';

const CONCURRENT_WALKER_COUNT = 8;
const COMPARISON_INTERVAL_DAYS = 30;
const AUDIT_INTERVAL_DAYS = 120;

async function runConcurrently(walkers, runTurn) {
  const queue = walkers.values();
  async function drainQueue() {
    for (const walker of queue) {
      await runTurn(walker);
    }
  }
  await Promise.all(Array.from({length: CONCURRENT_WALKER_COUNT}, drainQueue));
}

function runAudit(simulation) {
  return runReconciliation(simulation.server.context, difference =>
    recordMismatch(simulation, 'audit', JSON.stringify(difference)),
  );
}

/** The job runner is down for the first days of April. */
async function runJobs({server, model, tick, jobOutageDays}) {
  const {month, day} = getDateParts(tick.date);
  if (month === 4 && day <= jobOutageDays) {
    return;
  }
  await expirePointsJob.run(server.context, {});
  model.runExpiryJob();
  if (day % 10 === 0) {
    await purgeExpiredJob.run(server.context, {});
  }
}

async function runTick(simulation, administrator, walkers) {
  const {time, dayIndex, isYearBoundary} = simulation.tick;
  const isDue = intervalDays => isYearBoundary || dayIndex % intervalDays === 0;
  simulation.server.clock.setTime(time);
  await runJobs(simulation);
  await runAdministratorTurn(administrator);
  await Promise.all([
    runConcurrently(walkers, runWalkerTurn),
    isDue(AUDIT_INTERVAL_DAYS) && runAudit(simulation),
  ]);
  if (isDue(COMPARISON_INTERVAL_DAYS)) {
    await compareState(simulation);
  }
}

async function simulateCity(server, {seed, walkerCount, activity = 1}) {
  const random = createRandom(seed, 'city');
  const model = createModel(server.clock);
  const report = createReport();
  const simulation = {
    seed,
    walkerCount,
    server,
    model,
    report,
    serverUrl: await server.app.listen({host: '127.0.0.1', port: 0}),
    content: await insertContent(server.db, model, random),
    jobOutageDays: random.drawInteger(3, 8),
  };
  const administrator = createAdministrator(simulation);
  const walkers = await Promise.all(
    Array.from({length: walkerCount}, (_value, index) =>
      createWalker(simulation, index, activity),
    ),
  );

  for (const tick of listTicks(random)) {
    simulation.tick = tick;
    await runTick(simulation, administrator, walkers);
    // Later mismatches would mostly be consequences of the first.
    if (report.mismatches.length > 0) {
      break;
    }
  }
  await runConcurrently(walkers, checkPhone);
  await compareState(simulation);
  await runAudit(simulation);

  const settlements = await server.db
    .selectFrom('settlements')
    .selectAll()
    .orderBy('fiscalYear')
    .execute();
  return {...report, settlements, lastDate: simulation.tick.date};
}

/** Runs on a clone of the migrated database `templateDatabaseName`, and drops the clone. */
export async function runSimulation(
  templateDatabaseName,
  {plantedFault = undefined, ...options},
) {
  const server = await createTestServer(templateDatabaseName, {
    settings: {maxAnonymousRequestsPerMinute: 1_000_000},
    // A scratch database need not survive a crash.
    poolConfig: {
      options: '-c timezone=America/New_York -c synchronous_commit=off',
    },
  });
  try {
    if (plantedFault) {
      await server.context.pool.query(PLANTED_FAULTS[plantedFault]);
    }
    return await simulateCity(server, options);
  } finally {
    await server.close();
  }
}
