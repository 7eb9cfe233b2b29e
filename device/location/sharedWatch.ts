import type {
  LocationFailure,
  LocationSource,
  PositionFix,
} from '../../src/ports/locationSource';
import type {Unsubscribe} from '../../src/ports/subscription';
import {isInForeground, subscribeToForeground} from '../foreground';
import {startNativeWatch} from './nativeWatch';

/** The native watch has no timeout of its own. */
export const FIX_TIMEOUT_MS = 30_000;

interface Subscriber {
  onFix: (fix: PositionFix) => void;
  onFailure: (failure: LocationFailure) => void;
}

interface SharedWatch {
  subscribe: LocationSource['watchPosition'];
  /** Replaces a running native watch with a new one. */
  restartWatch(): Promise<void>;
}

/** One native watch for all subscribers: the library applies only its first watcher's options. */
export function createSharedWatch(
  hasPermission: () => Promise<boolean>,
): SharedWatch {
  const subscribers = new Set<Subscriber>();
  let stopNativeWatch: Unsubscribe | null = null;
  let currentFailure: LocationFailure | null = null;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function resetTimeout(): void {
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(() => {
      reportFailure(currentFailure ?? 'timeout');
      recoverFromFailure();
    }, FIX_TIMEOUT_MS);
  }

  function reportFix(fix: PositionFix): void {
    currentFailure = null;
    resetTimeout();
    [...subscribers].forEach(({onFix}) => onFix(fix));
  }

  function reportFailure(failure: LocationFailure): void {
    currentFailure = failure;
    [...subscribers].forEach(({onFailure}) => onFailure(failure));
  }

  function stopWatch(): void {
    clearTimeout(timeoutTimer);
    stopNativeWatch?.();
    stopNativeWatch = null;
    currentFailure = null;
  }

  async function restartWatch(): Promise<void> {
    // Android's fused provider throws on the main thread when it starts without permission.
    const isPermitted = await hasPermission().catch(() => false);
    stopWatch();
    if (subscribers.size === 0) {
      return;
    }
    resetTimeout();
    if (isPermitted) {
      stopNativeWatch = startNativeWatch(reportFix, reportFailure);
    } else {
      reportFailure('denied');
    }
  }

  // A watch that started with location turned off never resumes, and neither system lets one start in the background.
  function recoverFromFailure(): void {
    if (currentFailure && isInForeground()) {
      void restartWatch();
    }
  }

  subscribeToForeground(recoverFromFailure);

  return {
    restartWatch,
    subscribe(onFix, onFailure) {
      const subscriber = {onFix, onFailure};
      subscribers.add(subscriber);
      if (subscribers.size === 1) {
        void restartWatch();
      } else {
        recoverFromFailure();
      }
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
