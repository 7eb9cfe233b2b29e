import {useEffect, useState} from 'react';

export function useCountdown(durationSeconds: number) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    if (remainingSeconds === 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => setRemainingSeconds(remainingSeconds - 1),
      1000,
    );
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    restartCountdown: () => setRemainingSeconds(durationSeconds),
  };
}
