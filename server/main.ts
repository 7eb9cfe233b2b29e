import type {FastifyInstance} from 'fastify';
import type {Logger} from 'pino';
import {collectDefaultMetrics, Registry} from 'prom-client';
import {createAdapters} from './adapters/createAdapters';
import {createStaffProcess} from './adapters/staffProcess';
import {createLogger} from './process/createLogger';
import {resolveBuildPath} from './process/resolveBuildPath';
import {waitForStopSignal} from './process/waitForStopSignal';
import {readSettings} from './settings';
import {buildServer} from './src/buildServer';
import {prepareDatabase} from './src/db/migrate';
import {openWorkloadDatabases} from './src/db/workloads';
import {buildMetricsServer} from './src/http/metrics';
import {runCommand, SetupError} from './src/setupError';
import {superviseService} from './src/superviseService';

const SHUTDOWN_TIMEOUT_MS = 120_000;

function startListening(
  app: FastifyInstance,
  address: {host: string; port: number},
): Promise<string> {
  return app.listen(address).catch((error: Error) => {
    throw new SetupError(
      `Cannot listen on ${address.host}:${address.port} (${error.message}).`,
    );
  });
}

function startShutdownTimer(logger: Logger): void {
  setTimeout(() => {
    logger.error({timeoutMs: SHUTDOWN_TIMEOUT_MS}, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

runCommand(async () => {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  await prepareDatabase(settings.databaseUrl, logger);

  const {walkers} = openWorkloadDatabases(
    settings.databaseUrl,
    logger,
    settings.databasePoolSize,
  );
  const staffProcess = createStaffProcess(resolveBuildPath('staffMain.js'));
  const metricsRegistry = new Registry();
  const app = await buildServer({
    ...walkers,
    ...createAdapters(settings),
    staffProcess,
    logger,
    metricsRegistry: settings.metricsAddress ? metricsRegistry : undefined,
    settings: {
      ...settings.server,
      backofficeDirectory: resolveBuildPath('backoffice'),
    },
  });
  const metricsServer = buildMetricsServer(metricsRegistry);

  const stopSignal = waitForStopSignal();
  if (settings.metricsAddress) {
    collectDefaultMetrics({register: metricsRegistry});
    logger.info(
      `Metrics listening at ${await startListening(metricsServer, settings.metricsAddress)}`,
    );
  }
  // Listening comes first: exiting over a port in use must not leave a job locked.
  await startListening(app, settings.address);
  const staffProcessStopped = superviseService({
    name: 'Staff process',
    startService: staffProcess.startProcess,
    stopSignal,
    logger,
  });

  await stopSignal;
  logger.info('Shutting down');
  startShutdownTimer(logger);
  await Promise.all([app.close(), metricsServer.close(), staffProcessStopped]);
  await walkers.pool.end();
});
