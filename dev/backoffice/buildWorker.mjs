import {parentPort, workerData} from 'node:worker_threads';
import {build} from 'vite';

const {outputDirectory, watch} = workerData;
const result = await build({
  configFile: 'backoffice/vite.config.ts',
  build: {outDir: outputDirectory, minify: !watch, watch: watch ? {} : null},
});

if (watch) {
  await new Promise(resolve =>
    result.on('event', event => event.code === 'END' && resolve()),
  );
}
parentPort.postMessage('built');
