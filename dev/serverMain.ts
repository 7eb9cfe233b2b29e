import {runCommand} from '../server/src/setupError';
import {startBackofficeBuild, startDevServer} from './server/startDevServer';

runCommand(async () => {
  await startDevServer();
  await startBackofficeBuild();
});
