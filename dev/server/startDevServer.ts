import {buildServer} from '../../server/src/buildServer';
import {superviseJobRunner} from '../../server/src/jobs/runner';
import {SetupError} from '../../server/src/setupError';
import {buildBackoffice} from '../backoffice/buildBackoffice';
import {
  BACKOFFICE_DIRECTORY,
  createDevContext,
  LOOPBACK_HOST,
  SERVER_PORT,
  SERVER_URL,
} from './devContext';
import {registerDevRoutes} from './devRoutes';

export async function startDevServer(): Promise<void> {
  const context = await createDevContext();
  const app = await buildServer(context);
  registerDevRoutes(app, context);
  await app
    .listen({host: LOOPBACK_HOST, port: SERVER_PORT})
    .catch((error: Error) => {
      throw new SetupError(
        `The server cannot listen (${error.message}). Set PORT to a free port.`,
      );
    });
  // The dev server has no orderly shutdown, so its stop signal never resolves.
  void superviseJobRunner(context, new Promise(() => undefined));
  console.log(`API          ${SERVER_URL}/v1/openapi.json`);
}

export async function startBackofficeBuild(): Promise<void> {
  await buildBackoffice(BACKOFFICE_DIRECTORY, {watch: true});
  console.log(`Back office  ${SERVER_URL}/admin/`);
}
