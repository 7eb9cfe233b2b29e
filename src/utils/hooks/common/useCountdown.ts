import {useEffect, useState} from 'react';
import {useRuntime} from './useRuntime';

const SECOND_MS = 1000;

/** Reads the clock on each tick, because timers stop while the walker is in another app. */
export function useCountdown(durationSeconds: number) {
  const {clock} = useRuntime();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds >= 0 && elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => {
      const elapsedMs = clock.now().getTime() - startedAt.getTime();
      setElapsedSeconds(Math.round(elapsedMs / SECOND_MS));
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, startedAt, isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown() {
      setStartedAt(clock.now());
      setElapsedSeconds(0);
    },
  };
}
