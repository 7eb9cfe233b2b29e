import {setTimeout} from 'node:timers/promises';
import type {Logger} from 'pino';
import {describeError} from './http/requestLog';

const RESTART_DELAY_MS = 3000;

export interface Service {
  /** Settles when the service has ended. */
  promise: Promise<unknown>;
  stop(): Promise<unknown>;
}

interface SupervisionOptions {
  name: string;
  startService: () => Promise<Service>;
  stopSignal: Promise<void>;
  logger: Logger;
}

/** Starts a service again whenever it ends, until `stopSignal` resolves. Resolves once it has stopped. */
export async function superviseService({
  name,
  startService,
  stopSignal,
  logger,
}: SupervisionOptions): Promise<void> {
  let isStopping = false;
  const stopRequest = stopSignal.then(() => {
    isStopping = true;
  });

  async function runUntilStopped(): Promise<void> {
    const service = await startService();
    await Promise.race([service.promise, stopRequest]);
    if (isStopping) {
      await service.stop();
    }
  }

  while (!isStopping) {
    await runUntilStopped().catch((error: Error) =>
      logger.error(describeError(error), `${name} failed`),
    );
    await Promise.race([
      setTimeout(RESTART_DELAY_MS, undefined, {ref: false}),
      stopRequest,
    ]);
  }
}
