// Entry point of the process that main.ts starts for staff routes and jobs.
import {createAdapters} from './adapters/createAdapters';
import {createLogger} from './process/createLogger';
import {resolveBuildPath} from './process/resolveBuildPath';
import {waitForStopSignal} from './process/waitForStopSignal';
import {readSettings} from './settings';
import {buildServer} from './src/buildServer';
import type {ServerContext} from './src/context';
import {countConnections} from './src/db/database';
import {openWorkloadDatabases} from './src/db/workloads';
import {superviseJobRunner} from './src/jobs/runner';
import type {StaffProcessStatus} from './src/ports/staffProcess';
import {runCommand} from './src/setupError';

const LOOPBACK_HOST = '127.0.0.1';
const STATUS_INTERVAL_MS = 1000;

function startStatusReports(url: string, {pool}: ServerContext): void {
  function sendStatus(): void {
    const status: StaffProcessStatus = {
      url,
      connectionCounts: countConnections(pool),
    };
    process.send?.(status);
  }
  sendStatus();
  setInterval(sendStatus, STATUS_INTERVAL_MS);
}

runCommand(async () => {
  // The channel closes when the parent is killed.
  process.on('disconnect', () => process.exit(1));

  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const {staff, jobs} = openWorkloadDatabases(
    settings.databaseUrl,
    logger,
    settings.databasePoolSize,
  );
  const context: ServerContext = {
    ...staff,
    ...createAdapters(settings),
    logger,
    settings: {
      ...settings.server,
      importParserPath: resolveBuildPath('importParser.js'),
      trustedProxies: [LOOPBACK_HOST],
      loadLimits: undefined,
    },
  };
  const app = await buildServer(context);

  const stopSignal = waitForStopSignal();
  const url = await app.listen({
    host: LOOPBACK_HOST,
    port: 0,
    listenTextResolver: address => `Staff process listening at ${address}`,
  });
  startStatusReports(url, context);
  const jobsStopped = superviseJobRunner({...context, ...jobs}, stopSignal);

  await stopSignal;
  await Promise.all([app.close(), jobsStopped]);
  await Promise.all([staff.pool.end(), jobs.pool.end()]);
  // The open channel would keep the process alive.
  process.exit(0);
});
