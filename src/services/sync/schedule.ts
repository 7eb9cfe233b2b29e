import {MINUTE_MS} from '@michikusa/core/rules/calendar';
import type {Unsubscribe} from '../../ports/subscription';
import type {SyncDependencies} from './dependencies';
import type {Synchronizer} from './synchronizer';

const POLL_INTERVAL_MS = MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Exponential backoff. `jitter`, from 0 to 1, spreads out the phones that one outage hit together. */
export function calculateRetryDelayMs(
  attemptCount: number,
  jitter: number,
): number {
  const fullDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return fullDelayMs * (1 - jitter / 2);
}

/** Reads steps as they change and every minute, and retries failed sends, until unsubscribed. */
export function startSyncSchedule(
  {stepSource, stores}: Pick<SyncDependencies, 'stepSource' | 'stores'>,
  {pollSteps, synchronize}: Synchronizer,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const pollTimer = setInterval(pollSteps, POLL_INTERVAL_MS);
  const unsubscribeSteps = stepSource.subscribe(pollSteps);
  const unsubscribeStatus = stores.syncStatus.subscribe(
    ({sendFailure}, previousStatus) => {
      if (sendFailure === previousStatus.sendFailure) {
        return;
      }
      clearTimeout(retryTimer);
      if (sendFailure) {
        retryTimer = setTimeout(
          synchronize,
          calculateRetryDelayMs(sendFailure.attemptCount, Math.random()),
        );
      }
    },
  );

  return () => {
    clearTimeout(retryTimer);
    clearInterval(pollTimer);
    unsubscribeSteps();
    unsubscribeStatus();
  };
}
