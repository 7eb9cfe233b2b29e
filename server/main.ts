import {fileURLToPath} from 'node:url';
import {systemClock} from '@michikusa/core/clock';
import type {FastifyInstance} from 'fastify';
import {destination, pino, stdTimeFunctions, type Logger} from 'pino';
import {collectDefaultMetrics, Registry} from 'prom-client';
import {createSmsGateway} from './adapters/smsGateway';
import {createSmtpMailer} from './adapters/smtpMailer';
import {readSettings} from './settings';
import {buildServer} from './src/buildServer';
import type {ServerContext} from './src/context';
import {prepareDatabase} from './src/db/migrate';
import {openWorkloadDatabases} from './src/db/workloads';
import {buildMetricsServer} from './src/http/metrics';
import {superviseJobRunner} from './src/jobs/supervisor';
import {runCommand, SetupError} from './src/setupError';

const SHUTDOWN_TIMEOUT_MS = 120_000;
const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 250;

/** `name` is one of the outputs that scripts/buildServer.ts puts beside main.js. */
function resolveBuildPath(name: string): string {
  return fileURLToPath(new URL(name, import.meta.url));
}

/** Buffered, so that a request's log line costs no system call. pino flushes at exit. */
function createLogger(level: string): Logger {
  return pino(
    {level, timestamp: stdTimeFunctions.isoTime},
    destination({
      sync: false,
      minLength: LOG_BUFFER_BYTES,
      periodicFlush: LOG_FLUSH_INTERVAL_MS,
    }),
  );
}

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

function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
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

  const databases = openWorkloadDatabases(
    settings.databaseUrl,
    logger,
    settings.databasePoolSize,
  );
  const metricsRegistry = new Registry();
  const context: ServerContext = {
    ...databases.walkers,
    staffDatabase: databases.staff,
    clock: systemClock,
    mailer: createSmtpMailer(settings.smtp),
    smsSender: settings.smsGateway && createSmsGateway(settings.smsGateway),
    logger,
    metricsRegistry: settings.metricsAddress ? metricsRegistry : undefined,
    settings: {
      ...settings.server,
      backofficeDirectory: resolveBuildPath('backoffice'),
      importParserPath: resolveBuildPath('importParser.js'),
    },
  };
  const app = await buildServer(context);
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
  const jobsStopped = superviseJobRunner(
    {...context, ...databases.jobs},
    stopSignal,
  );

  await stopSignal;
  logger.info('Shutting down');
  startShutdownTimer(logger);
  await Promise.all([app.close(), metricsServer.close(), jobsStopped]);
  await Promise.all(Object.values(databases).map(({pool}) => pool.end()));
});
