import {runCommand} from '../server/src/setupError';
import {dropDevDatabase} from './database/devDatabase';
import {createDevContext} from './server/devContext';

runCommand(async () => {
  await dropDevDatabase();
  const {pool} = await createDevContext();
  await pool.end();
  console.log('The demo city is fresh, at the real time.');
});
