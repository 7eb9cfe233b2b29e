import {rm} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'vite';
import {runCommand} from '../server/src/setupError';
import {bundleServer} from './serverBuild/bundleServer';
import {writePackageFiles} from './serverBuild/writePackageFiles';

const OUTPUT_DIRECTORY = path.resolve('dist/server');

runCommand(async () => {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await bundleServer(OUTPUT_DIRECTORY);
  await writePackageFiles(OUTPUT_DIRECTORY);
  await build({
    configFile: 'backoffice/vite.config.ts',
    build: {outDir: path.join(OUTPUT_DIRECTORY, 'backoffice')},
  });
  console.log(
    `Built ${OUTPUT_DIRECTORY}. Start it with "npm run serve", or copy it to a server and run "npm ci && npm start" there.`,
  );
});
