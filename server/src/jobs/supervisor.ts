import {setTimeout} from 'node:timers/promises';
import type {ServerContext} from '../context';
import {describeError} from '../http/requestLog';
import {startJobRunner} from './runner';

const RESTART_DELAY_MS = 3000;

/**
 * Runs jobs until `stopSignal` resolves. graphile-worker stops for good when it
 * cannot record a job's result during a database outage, so it is started again.
 */
export async function superviseJobRunner(
  context: ServerContext,
  stopSignal: Promise<void>,
): Promise<void> {
  let isStopping = false;
  const stopRequest = stopSignal.then(() => {
    isStopping = true;
  });

  async function runUntilStopped(): Promise<void> {
    const runner = await startJobRunner(context);
    await Promise.race([runner.promise, stopRequest]);
    if (isStopping) {
      await runner.stop();
    }
  }

  while (!isStopping) {
    await runUntilStopped().catch((error: Error) =>
      context.logger.error(describeError(error), 'Job runner failed'),
    );
    await Promise.race([
      setTimeout(RESTART_DELAY_MS, undefined, {ref: false}),
      stopRequest,
    ]);
  }
}
