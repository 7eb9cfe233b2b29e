import {createScratchDatabase} from '../../dev/database/databases';
import {runCommand} from '../../server/src/setupError';
import {findChromium} from './findChromium';

runCommand(async () => {
  findChromium();
  const database = await createScratchDatabase('probe');
  await database.drop();
});
