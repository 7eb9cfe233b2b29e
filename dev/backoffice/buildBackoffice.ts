import {once} from 'node:events';
import path from 'node:path';
import {Worker} from 'node:worker_threads';

/** Resolves after the first build. A worker thread keeps Vite from blocking the API and from setting NODE_ENV. */
export async function buildBackoffice(
  outputDirectory: string,
  {watch}: {watch: boolean},
): Promise<void> {
  const worker = new Worker(path.resolve('dev/backoffice/buildWorker.mjs'), {
    workerData: {outputDirectory: path.resolve(outputDirectory), watch},
    execArgv: [],
  });
  await once(worker, 'message');
}
